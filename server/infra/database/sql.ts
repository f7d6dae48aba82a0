import { type Column, type SQL, sql } from "drizzle-orm";
import {
  customType,
  type PgTimestampBuilderInitial,
  timestamp,
} from "drizzle-orm/pg-core";
import type { Queries } from "./database";

export const bytes = customType<{ data: Uint8Array }>({
  dataType: () => "bytea",
});

export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** One parameter however long the list, where `inArray` would run into the limit on parameters. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** So that rows written under one name become visible in the order of their ids. */
export async function lockUntilCommit(
  tx: Queries,
  name: string,
): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}
