import type { Tick, TickAnswer } from "@bidcheck/contract";
import { min } from "date-fns/min";
import { and, eq, sql } from "drizzle-orm";
import { found, visibleTo } from "../check-record/access";
import { checks } from "../check-record/tables";
import type { Context } from "../infra/context";
import { invalidField } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { nextTickVersion } from "./findingRows";
import { refuseRefunded } from "./read";
import { findings, reports, ticks } from "./tables";

const OPEN_COUNTS = {
  rejection_risk: "openRejection",
  to_check: "openToCheck",
  in_order: null,
} as const;

function answer({
  findingId,
  fixed,
  updatedAt,
  source,
}: typeof ticks.$inferSelect): TickAnswer {
  return { findingId, fixed, updatedAt: updatedAt.toISOString(), source };
}

/** The later stamp wins, and on a tie the stored value stays. */
export async function putTick(
  { database, now }: Context,
  bidder: Bidder,
  findingId: string,
  sent: Tick,
): Promise<TickAnswer> {
  if (Date.parse(sent.updatedAt) < 0)
    throw invalidField("updatedAt", "Must not lie before 1970");
  // Capped, so that a clock set ahead cannot win every later change.
  const updatedAt = min([sent.updatedAt, now()]);

  return database.transaction(async (tx) => {
    const { status } = found(
      await tx
        .select({ status: checks.status })
        .from(findings)
        .innerJoin(reports, eq(reports.id, findings.reportId))
        .innerJoin(checks, eq(checks.id, reports.checkId))
        .where(and(eq(findings.id, findingId), visibleTo(bidder)))
        .for("update", { of: checks }),
    );
    refuseRefunded(status);
    // Read under the lock: a correction that held it may have replaced the finding or its category.
    const { finding, stored } = found(
      await tx
        .select({ finding: findings, stored: ticks })
        .from(findings)
        .leftJoin(ticks, eq(ticks.findingId, findings.id))
        .where(eq(findings.id, findingId)),
    );
    if (stored && stored.updatedAt >= updatedAt) return answer(stored);

    const change = { fixed: sent.fixed, updatedAt, source: sent.source };
    const winner = {
      findingId,
      reportId: finding.reportId,
      ...change,
    };
    await tx
      .insert(ticks)
      .values(winner)
      .onConflictDoUpdate({ target: ticks.findingId, set: change });
    const newlyFixed = Number(sent.fixed) - Number(stored?.fixed ?? false);
    const open = OPEN_COUNTS[finding.category];
    await tx
      .update(reports)
      .set({
        ...(open && { [open]: sql`${reports[open]} - ${newlyFixed}` }),
        tickVersion: nextTickVersion(now()),
      })
      .where(eq(reports.id, finding.reportId));
    return answer(winner);
  });
}
