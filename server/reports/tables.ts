import type { Category, TickSource } from "@bidcheck/contract";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { checks } from "../check-record/tables";
import { bytes, instant } from "../infra/database/sql";

export const reports = pgTable("reports", {
  id: uuid().primaryKey(),
  checkId: uuid()
    .notNull()
    .unique()
    .references(() => checks.id, { onDelete: "cascade" }),
  publishedAt: instant().notNull(),
  countRejection: integer().notNull(),
  countToCheck: integer().notNull(),
  countInOrder: integer().notNull(),
  openRejection: integer().notNull(),
  openToCheck: integer().notNull().default(0),
  /** Follows the clock, so that it does not repeat after a restore from backup. */
  tickVersion: bigint({ mode: "number" }).notNull(),
  /** Every finding's text, under the check's key. Null on a record kept by law. */
  sealedFindings: bytes(),
  /** See storedFindings.ts. */
  findingsFormat: integer().notNull().default(1),
  /** The READING_VERSION that its quotes were last checked with. */
  readingVersion: integer().notNull().default(1),
  revision: integer().notNull().default(1),
  revisedAt: instant(),
  /** The preface and the receipt of storedPreface.ts. Null while there is none, and on a record kept by law. */
  sealedCorrection: bytes(),
  sealedReceipt: bytes(),
  /** The provider's own PDF. Without one it is generated for each download. */
  pdfStorageKey: text(),
  pdfCipherHeader: bytes(),
});
export type ReportRow = typeof reports.$inferSelect;

export interface ExcerptSources {
  number: number;
  revision: number;
  /** For each citation its file, or null if it has no excerpt. */
  documentIds: (string | null)[];
}

/** What a tick or an excerpt needs to know of a finding. */
export const findings = pgTable(
  "findings",
  {
    id: uuid().primaryKey(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: "cascade" }),
    category: text().$type<Category>().notNull(),
    /** Null for a finding without excerpts, and for one that an earlier release wrote. */
    excerptSources: jsonb().$type<ExcerptSources>(),
  },
  (table) => [index().on(table.reportId)],
);

export const ticks = pgTable(
  "ticks",
  {
    findingId: uuid()
      .primaryKey()
      .references(() => findings.id, { onDelete: "cascade" }),
    // Repeated from the finding, so that a report's ticks are one index scan.
    reportId: uuid().notNull(),
    fixed: boolean().notNull(),
    updatedAt: instant().notNull(),
    source: text().$type<TickSource>().notNull(),
  },
  (table) => [index().on(table.reportId)],
);
