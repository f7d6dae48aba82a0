import { type Holdings, isUnfinished } from "@bidcheck/contract";
import { and, count, eq } from "drizzle-orm";
import type { CheckRow } from "../checks/tables";
import { isStillHeld } from "../documents/records";
import { documents } from "../documents/tables";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { reports, ticks } from "../reports/tables";

export function isRetained(
  check: CheckRow,
  now: Date,
): check is CheckRow & { retainUntil: Date } {
  return check.retainUntil !== null && check.retainUntil > now;
}

/** Counted in one place, so that what is announced is what the receipt reports. */
export async function countHoldings(
  db: Queries,
  owned: CheckRow[],
  now: Date,
): Promise<Holdings> {
  const ids = owned.map(({ id }) => id);
  const [ticked] = await db
    .select({ total: count() })
    .from(ticks)
    .innerJoin(reports, eq(reports.id, ticks.reportId))
    .where(isAnyOf(reports.checkId, ids));
  return {
    checks: owned.length,
    unfinishedChecks: owned.filter(({ status }) => isUnfinished(status)).length,
    documents: await db.$count(
      documents,
      and(isAnyOf(documents.checkId, ids), isStillHeld(now)),
    ),
    ticks: ticked?.total ?? 0,
    retained: owned
      .filter((check) => isRetained(check, now))
      .map(({ orderRef, retainUntil }) => ({
        orderRef,
        until: retainUntil.toISOString(),
      })),
  };
}
