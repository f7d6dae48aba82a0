import {
  type CheckStatus,
  canMove,
  type NotificationType,
} from "@bidcheck/contract";
import { and, eq } from "drizzle-orm";
import { lockCheck, requireLinked } from "../check-record/access";
import { nextUpdatedAt } from "../check-record/changeTime";
import { recordChange } from "../check-record/history";
import {
  type CheckRow,
  checks,
  documentRequests,
  drafts,
  statusChanges,
} from "../check-record/tables";
import { type Actor, SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { recordEvent } from "../notifications/events";

const NOTIFICATION_ON: Partial<Record<CheckStatus, NotificationType>> = {
  waiting_for_documents: "documents_needed",
  report_ready: "report_ready",
  refunded: "refunded",
};

export function requireMove(check: CheckRow, to: CheckStatus): void {
  if (to !== "refunded") requireLinked(check);
  if (!canMove(check.status, to)) {
    throw new ApiError(
      "invalid_transition",
      `A check that is ${check.status} cannot move to ${to}.`,
    );
  }
}

/** The one place where a status changes. `check` is locked in `tx`. */
export async function moveCheck(
  context: Context,
  tx: Queries,
  check: CheckRow,
  to: CheckStatus,
): Promise<void> {
  requireMove(check, to);
  if (check.status === "refunded") return;

  const at = context.now();
  await tx
    .update(checks)
    .set({ status: to, updatedAt: nextUpdatedAt(at) })
    .where(eq(checks.id, check.id));
  if (check.status !== to)
    await tx
      .insert(statusChanges)
      .values({ checkId: check.id, status: to, at });
  if (check.status === "waiting_for_documents" && to !== check.status)
    await tx
      .update(documentRequests)
      .set({ closed: true })
      .where(
        and(
          eq(documentRequests.checkId, check.id),
          eq(documentRequests.fulfilled, false),
        ),
      );
  if (to === "refunded")
    await tx.delete(drafts).where(eq(drafts.checkId, check.id));
  const type = NOTIFICATION_ON[to];
  if (type) await recordEvent(context, tx, check, type);
}

export async function lockAndMove(
  context: Context,
  tx: Queries,
  id: string,
  to: CheckStatus,
): Promise<void> {
  await moveCheck(context, tx, await lockCheck(tx, SYSTEM, id), to);
}

export function startOrRefund(
  context: Context,
  actor: Actor,
  checkId: string,
  to: "being_checked" | "refunded",
): Promise<void> {
  const action = to === "refunded" ? "check_refunded" : "check_started";
  return context.database.transaction(async (tx) => {
    const check = await lockCheck(tx, actor, checkId);
    await moveCheck(context, tx, check, to);
    if (check.status !== to)
      await recordChange(context, tx, { actor, checkId, action });
  });
}
