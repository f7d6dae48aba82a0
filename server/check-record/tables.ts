import type { CheckStatus, Country } from "@bidcheck/contract";
import type { HistoryAction } from "@bidcheck/contract/desk/history";
import { sql } from "drizzle-orm";
import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { Actor } from "../infra/actor";
import { bytes, instant } from "../infra/database/sql";

export const checks = pgTable(
  "checks",
  {
    id: uuid().primaryKey(),
    orderRef: text().notNull().unique(),
    /** Both null on a record that is kept by law after its owner's deletion. */
    emailHash: text(),
    sealedEmail: bytes(),
    country: text().$type<Country>().notNull(),
    tenderTitle: text().notNull(),
    authority: text().notNull(),
    tenderRef: text().notNull(),
    submissionDeadline: instant().notNull(),
    previousDeadline: instant(),
    /** The reminder of this deadline has gone to this address. */
    reminded: boolean().notNull().default(false),
    /** Made for trying the product out, so it sends no mail. */
    sample: boolean().notNull().default(false),
    status: text().$type<CheckStatus>().notNull(),
    estimatedReadyAt: instant(),
    retainUntil: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.emailHash),
    index().on(table.status, table.id),
    index().on(table.submissionDeadline),
    index().on(table.retainUntil).where(sql`${table.emailHash} is null`),
  ],
);
export type CheckRow = typeof checks.$inferSelect;

export const statusChanges = pgTable(
  "status_changes",
  {
    position: bigserial({ mode: "number" }).primaryKey(),
    checkId: uuid()
      .notNull()
      .references(() => checks.id, { onDelete: "cascade" }),
    status: text().$type<CheckStatus>().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.checkId)],
);

export const documentRequests = pgTable(
  "document_requests",
  {
    id: uuid().primaryKey(),
    checkId: uuid()
      .notNull()
      .references(() => checks.id, { onDelete: "cascade" }),
    /** The label and the note, under the check's key. */
    sealedText: bytes().notNull(),
    fulfilled: boolean().notNull().default(false),
    /** The provider closed it, or the check moved on without it. That is final. */
    closed: boolean().notNull().default(false),
    requestedAt: instant().notNull(),
  },
  (table) => [index().on(table.checkId)],
);
export type RequestRow = typeof documentRequests.$inferSelect;

/** What was deleted, and by whom. Of the bidder it has only ids and hashes, and is kept for good. */
export const deletions = pgTable("deletions", {
  position: bigserial({ mode: "number" }).primaryKey(),
  id: uuid().notNull().unique(),
  kind: text().$type<"check" | "document">().notNull(),
  checkId: uuid().notNull(),
  orderHash: text().unique(),
  deletedAt: instant().notNull(),
  actorKind: text().$type<Actor["kind"]>().notNull().default("bidder"),
  actorName: text(),
});

/** Who did what with a check. Entries outlast their actor and their file, so neither is a foreign key. */
export const history = pgTable(
  "history",
  {
    id: uuid().primaryKey(),
    checkId: uuid()
      .notNull()
      .references(() => checks.id, { onDelete: "cascade" }),
    at: instant().notNull(),
    actorKind: text().$type<Actor["kind"]>().notNull(),
    actorId: uuid(),
    actorName: text(),
    action: text().$type<HistoryAction>().notNull(),
    documentId: uuid(),
  },
  (table) => [index().on(table.checkId, table.documentId)],
);

/** The staff member who has taken a check. */
export const assignments = pgTable("assignments", {
  checkId: uuid()
    .primaryKey()
    .references(() => checks.id, { onDelete: "cascade" }),
  /** No foreign key, as a restore may lose the staff. An id that names nobody counts for nothing. */
  staffId: uuid().notNull(),
});

/** See storeNotes.ts. */
export const storeNotes = pgTable(
  "store_notes",
  {
    storageKey: text().primaryKey(),
    checkId: uuid()
      .notNull()
      .references(() => checks.id, { onDelete: "cascade" }),
    kind: text().$type<"owner" | "removed">().notNull(),
    /** A keyed hash of the check's address, or the id of a file that the provider removed. */
    value: text().notNull(),
    /** Of a removed file, to answer a repeat of its upload or its removal. The object store has neither. */
    idempotencyHash: text(),
    citedBy: integer().array(),
  },
  (table) => [index().on(table.checkId)],
);
export type StoreNote = typeof storeNotes.$inferInsert;

/** A report, or a correction of one, that staff are still writing. See drafts/storedDraft.ts. */
export const drafts = pgTable("drafts", {
  checkId: uuid()
    .primaryKey()
    .references(() => checks.id, { onDelete: "cascade" }),
  /** New with each save, and random, so that it does not repeat after a restore. */
  saveId: uuid().notNull(),
  sealed: bytes().notNull(),
});
