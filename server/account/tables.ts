import { bigserial, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../infra/database/sql";

/** What owners have deleted. Ids and hashes only, kept for good. */
export const deletions = pgTable("deletions", {
  position: bigserial({ mode: "number" }).primaryKey(),
  id: uuid().notNull().unique(),
  kind: text().$type<"check" | "document">().notNull(),
  checkId: uuid().notNull(),
  orderHash: text().unique(),
  deletedAt: instant().notNull(),
});
