import type { NotificationType } from "@bidcheck/contract";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { sessions, users } from "../auth/tables";
import { checks } from "../check-record/tables";
import { bytes, instant } from "../infra/database/sql";

export const devices = pgTable(
  "devices",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    sessionId: uuid()
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique(),
    sealedToken: bytes().notNull(),
    platform: text().$type<"ios">().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** An event belongs to whoever holds its check, who may not have signed in yet. */
export const notificationEvents = pgTable(
  "notification_events",
  {
    /** Rises with each event of one address, so it serves as a cursor even when its row is gone. */
    id: uuid().primaryKey(),
    checkId: uuid()
      .notNull()
      .references(() => checks.id, { onDelete: "cascade" }),
    type: text().$type<NotificationType>().notNull(),
    sentAt: instant().notNull(),
    awaitsMail: boolean().notNull().default(false),
    /** The event whose mail job has taken this one on. */
    mailedWith: uuid(),
  },
  (table) => [index().on(table.checkId)],
);
