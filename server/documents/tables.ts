import type {
  DocumentRole,
  FileProblem,
  RemovalReason,
} from "@bidcheck/contract";
import { sql } from "drizzle-orm";
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { checks, documentRequests } from "../check-record/tables";
import { bytes, instant } from "../infra/database/sql";

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    checkId: uuid()
      .notNull()
      .references(() => checks.id, { onDelete: "cascade" }),
    /** Null for a file that came with the order. */
    requestId: uuid().references(() => documentRequests.id, {
      onDelete: "cascade",
    }),
    sealedName: bytes().notNull(),
    role: text().$type<DocumentRole>().notNull().default("bid"),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    pageCount: integer().notNull(),
    problem: text().$type<FileProblem>(),
    storageKey: text().notNull(),
    /** The nonce and tag of the stored object. */
    cipherHeader: bytes().notNull(),
    /** The signed envelope that the document came in, and its signers. All three are null without one. */
    envelopeStorageKey: text(),
    envelopeCipherHeader: bytes(),
    sealedSignatures: bytes(),
    idempotencyHash: text().unique(),
    uploadedAt: instant().notNull(),
    deleteAfter: instant().notNull(),
    deletedAt: instant(),
    removalReason: text().$type<RemovalReason>(),
  },
  (table) => [
    index().on(table.checkId),
    index().on(table.requestId),
    index().on(table.deleteAfter).where(sql`${table.deletedAt} is null`),
  ],
);
export type DocumentRow = typeof documents.$inferSelect;

/** What was derived from a file. */
export const extracts = pgTable(
  "extracts",
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: "cascade" }),
    /** Keyed, since a name may be made from the document's text. */
    nameHash: text().notNull(),
    storageKey: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.nameHash] })],
);
