import { createHash } from "node:crypto";
import { type Holdings, isUnfinished } from "@bidcheck/contract";
import { and, asc, count, eq, type SQL } from "drizzle-orm";
import { accountDeleted } from "../auth/sessions";
import { users } from "../auth/tables";
import { visibleTo } from "../check-record/access";
import { type CheckRow, checks } from "../check-record/tables";
import { writeDeadline } from "../check-record/tenderTime";
import { isStillHeld } from "../documents/records";
import { documents } from "../documents/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { notFound } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { reports, ticks } from "../reports/tables";

/** A printed report is mostly its embedded fonts. */
const USUAL_REPORT_BYTES = 60_000;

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
): Promise<Omit<Holdings, "accountCreatedAt">> {
  const ids = owned.map(({ id }) => id);
  const [ticked] = await db
    .select({ total: count() })
    .from(ticks)
    .innerJoin(reports, eq(reports.id, ticks.reportId))
    .where(and(isAnyOf(reports.checkId, ids), eq(ticks.fixed, true)));
  const files = await db
    .select({ id: documents.id, sizeBytes: documents.sizeBytes })
    .from(documents)
    .where(and(isAnyOf(documents.checkId, ids), isStillHeld(now)))
    .orderBy(asc(documents.id));
  const counts = {
    checks: owned.length,
    unfinishedChecks: owned.filter(({ status }) => isUnfinished(status)).length,
    documents: files.length,
    ticks: ticked?.total ?? 0,
    retained: owned
      .filter((check) => isRetained(check, now))
      .map(({ orderRef, retainUntil, country }) => ({
        orderRef,
        until: retainUntil.toISOString(),
        untilDay: writeDeadline(retainUntil, country).submissionDeadline.slice(
          0,
          10,
        ),
      })),
  };
  const standings = owned.map(({ id, status, submissionDeadline }) => [
    id,
    status,
    submissionDeadline,
  ]);
  const ready = owned.filter(({ status }) => status === "report_ready");
  return {
    ...counts,
    version: createHash("sha256")
      .update(JSON.stringify([counts, files, standings]))
      .digest("base64url"),
    exportBytes: files.reduce(
      (sum, { sizeBytes }) => sum + sizeBytes,
      ready.length * USUAL_REPORT_BYTES,
    ),
  };
}

/** A deletion holds this lock, so a summary waits for one that is under way and then tells the truth. */
export async function lockAccount(
  tx: Queries,
  { userId }: Bidder,
  strength: "update" | "share",
): Promise<{ createdAt: Date }> {
  const [user] = await tx
    .select({ createdAt: users.createdAt })
    .from(users)
    .where(eq(users.id, userId))
    .for(strength);
  if (!user) throw accountDeleted();
  return user;
}

/** All of the checks that the actor reaches, or the one named. */
export function ownChecks(actor: Actor, checkId?: string): SQL | undefined {
  return and(visibleTo(actor), checkId ? eq(checks.id, checkId) : undefined);
}

export function readHoldings(
  { database, now }: Context,
  bidder: Bidder,
  checkId?: string,
): Promise<Holdings> {
  return database.transaction(async (tx) => {
    const { createdAt } = await lockAccount(tx, bidder, "share");
    const owned = await tx
      .select()
      .from(checks)
      .where(ownChecks(bidder, checkId))
      .orderBy(asc(checks.id));
    if (checkId && owned.length === 0) throw notFound();
    const counted = await countHoldings(tx, owned, now());
    return { ...counted, accountCreatedAt: createdAt.toISOString() };
  });
}
