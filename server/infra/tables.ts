import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./database/sql";

/** One row, twinned by a marker in the object store. */
export const installation = pgTable("installation", {
  id: uuid().primaryKey(),
  keyCheck: text().notNull(),
});

/** The only objects that are ever removed from the store. */
export const objectRemovals = pgTable(
  "object_removals",
  { key: text().primaryKey(), dueAt: instant().notNull() },
  (table) => [index().on(table.dueAt)],
);
