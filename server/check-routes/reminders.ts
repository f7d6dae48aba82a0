import { and, eq, gt, isNotNull, lte, not, type SQL, sql } from "drizzle-orm";
import { lockCheckIfThere } from "../check-record/access";
import { checks, documentRequests } from "../check-record/tables";
import { isOpen } from "../check-status/requests";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { HOUR_MS, later } from "../infra/time";
import { recordEvent } from "../notifications/events";
import { reports } from "../reports/tables";

const LEAD_MS = 48 * HOUR_MS;

const hasOpenItems = sql`(
  exists (select from ${documentRequests} where ${and(eq(documentRequests.checkId, checks.id), isOpen)})
  or (${eq(checks.status, "report_ready")} and exists (
    select from ${reports} where ${and(eq(reports.checkId, checks.id), gt(reports.openRejection, 0))})))`;

function isUrgent(now: Date): SQL | undefined {
  return and(
    gt(checks.submissionDeadline, now),
    lte(checks.submissionDeadline, later(now, LEAD_MS)),
    isNotNull(checks.emailHash),
    hasOpenItems,
  );
}

function needsReminder(now: Date): SQL | undefined {
  return and(not(checks.reminded), isUrgent(now));
}

/** Whether a reminder's sentence is still true when its mail comes to be sent. */
export async function isReminderDue(
  tx: Queries,
  checkId: string,
  now: Date,
): Promise<boolean> {
  return (
    (await tx.$count(checks, and(eq(checks.id, checkId), isUrgent(now)))) > 0
  );
}

/** Once a deadline, as soon as its last 48 hours find a request or a rejection risk open. */
export async function remindOfDeadlines(context: Context): Promise<void> {
  const { db, database, now } = context;
  const due = await db
    .select({ id: checks.id })
    .from(checks)
    .where(needsReminder(now()));
  for (const { id } of due) {
    await database.transaction(async (tx) => {
      // Locked first, so that the next statement sees what another writer has just done.
      await lockCheckIfThere(tx, id);
      const [check] = await tx
        .update(checks)
        .set({ reminded: true })
        .where(and(eq(checks.id, id), needsReminder(now())))
        .returning();
      if (check) await recordEvent(context, tx, check, "deadline_near");
    });
  }
}
