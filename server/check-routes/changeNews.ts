import type { NotificationType } from "@bidcheck/contract";
import type { CheckRow } from "../check-record/tables";
import { hasOpenRequest } from "../check-status/requests";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { forgetEventsOf, recordEvent } from "../notifications/events";

export interface CheckEdit {
  deadlineMoved: boolean;
  ownerChanged: boolean;
}

async function whatIsWaiting(
  tx: Queries,
  check: CheckRow,
): Promise<NotificationType[]> {
  if (check.status === "report_ready") return ["report_ready"];
  return (await hasOpenRequest(tx, check.id)) ? ["documents_needed"] : [];
}

/** Tells the owner of a corrected check, which is locked in `tx`, what that means for them. */
export async function announceChange(
  context: Context,
  tx: Queries,
  check: CheckRow,
  { deadlineMoved, ownerChanged }: CheckEdit,
): Promise<void> {
  // What the old address was told is no news for the new one.
  if (ownerChanged) await forgetEventsOf(tx, check.id);
  if (check.status === "refunded" || !check.emailHash) return;

  const news = ownerChanged ? await whatIsWaiting(tx, check) : [];
  if (deadlineMoved) news.unshift("deadline_changed");
  for (const type of news)
    await recordEvent(context, tx, check.emailHash, {
      checkId: check.id,
      type,
    });
}
