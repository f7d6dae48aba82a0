// These also run on a database that is not migrated yet, so they name few columns.
import { isNotNull, lte, sql } from "drizzle-orm";
import { checks } from "../check-record/tables";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import { describeTables, rowsOf } from "../infra/database/catalog";
import type { Queries } from "../infra/database/database";
import { objectRemovals } from "../infra/tables";

/**
 * The objects that rows point to: each check's key, and the value of every column whose name ends
 * in `storage_key`, unless its row has a `deleted_at`.
 */
export async function keysInUse(db: Queries): Promise<Set<string>> {
  const linked = await db
    .select({ id: checks.id })
    .from(checks)
    .where(isNotNull(checks.emailHash));
  const keys = new Set<string>(linked.map(({ id }) => keyObjectOf(id)));
  for (const { name, columns } of await describeTables(db)) {
    const isHeld = columns.includes("deleted_at")
      ? sql`deleted_at is null`
      : sql`true`;
    for (const column of columns.filter((one) => one.endsWith("storage_key"))) {
      const rows = await rowsOf<{ key: string }>(
        db,
        sql`
          select ${sql.identifier(column)} as key from ${sql.identifier(name)}
          where ${sql.identifier(column)} is not null and ${isHeld}`,
      );
      for (const { key } of rows) keys.add(key);
    }
  }
  return keys;
}

/** The objects that are recorded for removal, or only those that are due by a time. */
export async function keysToRemove(
  db: Queries,
  dueBy?: Date,
): Promise<Set<string>> {
  const recorded = await db
    .select({ key: objectRemovals.key })
    .from(objectRemovals)
    .where(dueBy && lte(objectRemovals.dueAt, dueBy));
  return new Set(recorded.map(({ key }) => key));
}
