import type { DocumentRequest } from "@bidcheck/contract";
import { and, eq, ne, not, type SQL, sql } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import {
  findCheck,
  found,
  lockCheck,
  requireLinked,
} from "../check-record/access";
import { markChanged } from "../check-record/changeTime";
import { recordChange } from "../check-record/history";
import {
  type CheckRow,
  checks,
  documentRequests,
  type RequestRow,
} from "../check-record/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import { seal, unseal } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { tellStaff } from "../notifications/staffMail";
import type { NewRequest } from "../provider-api/schemas";
import { lockAndMove, moveCheck } from "./moves";

/** Only a waiting check has such requests: `moveCheck` closes them. */
export const isOpen = and(
  not(documentRequests.fulfilled),
  not(documentRequests.closed),
);

export async function hasOpenRequest(
  db: Queries,
  checkId: string,
): Promise<boolean> {
  const open = and(eq(documentRequests.checkId, checkId), isOpen);
  return (await db.$count(documentRequests, open)) > 0;
}

export function presentRequest(
  key: Uint8Array,
  row: RequestRow,
): DocumentRequest {
  const text = JSON.parse(
    unseal(key, row.id, row.sealedText).toString(),
  ) as NewRequest;
  return {
    id: row.id,
    ...text,
    fulfilled: row.fulfilled,
    open: !row.fulfilled && !row.closed,
    closed: row.closed,
    requestedAt: row.requestedAt.toISOString(),
  };
}

export async function requestDocument(
  context: Context,
  actor: Actor,
  checkId: string,
  text: NewRequest,
): Promise<DocumentRequest> {
  requireLinked(await findCheck(context.db, actor, checkId));
  const key = await context.checkKeys.get(checkId);
  const id = timeOrderedId();
  const row = {
    id,
    checkId,
    sealedText: seal(key, id, JSON.stringify(text)),
    fulfilled: false,
    closed: false,
    requestedAt: context.now(),
  };
  await context.database.transaction(async (tx) => {
    await lockAndMove(context, tx, checkId, "waiting_for_documents");
    await tx.insert(documentRequests).values(row);
    await recordChange(context, tx, {
      actor,
      checkId,
      action: "document_requested",
    });
  });
  return presentRequest(key, row);
}

export async function findRequest(
  db: Queries,
  check: CheckRow,
  id: string,
): Promise<RequestRow> {
  return found(
    await db
      .select()
      .from(documentRequests)
      .where(
        and(
          eq(documentRequests.id, id),
          eq(documentRequests.checkId, check.id),
        ),
      ),
  );
}

export function requireWaiting(check: CheckRow, request: RequestRow): void {
  const movedOn = check.status !== "waiting_for_documents";
  if (movedOn || request.closed) {
    throw new ApiError(
      "not_waiting",
      "This check is no longer waiting for this document.",
      { detail: movedOn ? "check_moved_on" : "request_closed" },
    );
  }
}

/** Ending the last open request starts the check. `check` is locked in `tx`. */
export async function endRequest(
  context: Context,
  tx: Queries,
  check: CheckRow,
  id: string,
  how: "fulfilled" | "closed",
): Promise<void> {
  await tx
    .update(documentRequests)
    .set({ [how]: true })
    .where(eq(documentRequests.id, id));
  await markChanged(tx, [check.id], context.now());
  if (check.status !== "waiting_for_documents") return;
  if (await hasOpenRequest(tx, check.id)) return;
  await moveCheck(context, tx, check, "being_checked");
  if (how === "fulfilled")
    await tellStaff(context, tx, check.id, "documents_arrived");
}

/** Safe to repeat, whatever the status is by then. */
export function closeRequest(
  context: Context,
  actor: Actor,
  checkId: string,
  id: string,
): Promise<void> {
  return context.database.transaction(async (tx) => {
    const check = requireLinked(await lockCheck(tx, actor, checkId));
    if ((await findRequest(tx, check, id)).closed) return;
    await endRequest(context, tx, check, id, "closed");
    await recordChange(context, tx, {
      actor,
      checkId,
      action: "request_closed",
    });
  });
}

/** For requests that have lost their last file. Each opens again only if its check is still waiting. */
export async function unfulfilRequests(
  tx: Queries,
  which: SQL | undefined,
): Promise<void> {
  const movedOn = ne(checks.status, "waiting_for_documents");
  await tx
    .update(documentRequests)
    .set({
      fulfilled: false,
      closed: sql`${documentRequests.closed} or ${movedOn}`,
    })
    .from(checks)
    .where(and(eq(checks.id, documentRequests.checkId), which));
}
