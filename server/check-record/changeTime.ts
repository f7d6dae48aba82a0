import { type SQL, sql } from "drizzle-orm";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { checks } from "./tables";

/** Always later than before, also within one millisecond or on a server whose clock is behind. */
export function nextUpdatedAt(now: Date): SQL {
  return sql`greatest(${checks.updatedAt} + interval '1 millisecond', ${now.toISOString()}::timestamptz)`;
}

/**
 * For every write but a tick that changes what a check's detail shows: devices learn of it from the
 * list's `updatedAt`. The checks are locked in `tx`.
 */
export async function markChanged(
  tx: Queries,
  ids: string[],
  now: Date,
): Promise<void> {
  await tx
    .update(checks)
    .set({ updatedAt: nextUpdatedAt(now) })
    .where(isAnyOf(checks.id, ids));
}
