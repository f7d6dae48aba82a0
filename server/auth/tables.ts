import type { Language, SessionClient } from "@bidcheck/contract";
import type { StaffRole } from "@bidcheck/contract/desk/staff";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { bytes, instant } from "../infra/database/sql";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  emailHash: text().notNull().unique(),
  sealedEmail: bytes().notNull(),
  pushEnabled: boolean().notNull().default(true),
  /** Events from while notifications were off are not shown later. */
  pushResumedAt: instant(),
  language: text().$type<Language>(),
  createdAt: instant().notNull(),
});

/** Removing a member deletes the row, and with it their sessions. */
export const staff = pgTable("staff", {
  id: uuid().primaryKey(),
  /** Differs from the hash that the same address has as a bidder. */
  emailHash: text().notNull().unique(),
  sealedEmail: bytes().notNull(),
  name: text().notNull(),
  role: text().$type<StaffRole>().notNull(),
  language: text().$type<Language>(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Both null once the account is deleted, which is what the session's tokens then answer. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    staffId: uuid().references(() => staff.id, { onDelete: "cascade" }),
    /** Null for a session from 1.0, until its next refresh. */
    client: text().$type<SessionClient>(),
    browser: text(),
    system: text(),
    lastUsedRefreshHash: text(),
    refreshedAt: instant(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const tokens = pgTable(
  "tokens",
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    /** Refresh tokens: the one that was exchanged for this one. */
    predecessorHash: text(),
    /** Access tokens. A refresh token lasts as long as its session. */
    expiresAt: instant(),
  },
  (table) => [index().on(table.sessionId)],
);

/** An address's current code and recent history, in one row so that one update judges a try. */
export const signInStates = pgTable("sign_in_states", {
  emailHash: text().primaryKey(),
  codeHash: text(),
  codeExpiresAt: instant(),
  tries: integer().notNull().default(0),
  /** Once the code is used: the code, its Idempotency-Key and the session, for a repeat of that call. */
  usedCodeHash: text(),
  usedWithKeyHash: text(),
  sessionId: uuid(),
  sentAt: instant().array().notNull(),
  wrongAt: instant().array().notNull().default(sql`'{}'`),
  /** The network hash of each entry in `wrongAt`. */
  wrongFrom: text().array().notNull().default(sql`'{}'`),
  forgetAt: instant().notNull(),
});

export const networkAllowances = pgTable("network_allowances", {
  networkHash: text().primaryKey(),
  codesSent: integer().notNull(),
  windowEndsAt: instant().notNull(),
});
