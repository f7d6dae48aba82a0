import { type RemovalReason, removalReasonOf } from "@bidcheck/contract";
import {
  and,
  eq,
  inArray,
  isNull,
  lte,
  notExists,
  type SQL,
} from "drizzle-orm";
import { lockCheck } from "../check-record/access";
import { recordDeletions } from "../check-record/deletionRecord";
import { documentRequests } from "../check-record/tables";
import { unfulfilRequests } from "../check-status/requests";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { assertInTime, type Call } from "../infra/http/actBefore";
import type { Bidder } from "../infra/http/routes";
import { queueRemoval } from "../infra/objects/removals";
import { removeExtracts } from "./extracts";
import { findDocument, isStillHeld } from "./records";
import { type DocumentRow, documents } from "./tables";

const BATCH = 1_000;

/** The requests that these files were the last ones of. */
function emptiedBy(
  tx: Queries,
  removed: DocumentRow[],
  now: Date,
): SQL | undefined {
  const ids = removed.flatMap(({ requestId }) => requestId ?? []);
  const stillHeld = tx
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.requestId, documentRequests.id), isStillHeld(now)));
  return and(isAnyOf(documentRequests.id, ids), notExists(stillHeld));
}

/** The rows stay, to tell the bidder what became of each file. */
export async function removeDocuments(
  context: Context,
  tx: Queries,
  which: SQL,
  removalReason: RemovalReason,
): Promise<DocumentRow[]> {
  const removed = await tx
    .update(documents)
    .set({ deletedAt: context.now(), removalReason })
    .where(and(which, isNull(documents.deletedAt)))
    .returning();
  await queueRemoval(
    context,
    tx,
    removed.map(({ storageKey }) => storageKey),
  );
  await removeExtracts(
    context,
    tx,
    isAnyOf(
      documents.id,
      removed.map(({ id }) => id),
    ),
  );
  if (removalReason === "request")
    await unfulfilRequests(tx, emptiedBy(tx, removed, context.now()));
  return removed;
}

export async function deleteOwnDocument(
  context: Context,
  call: Call & { bidder: Bidder },
  id: string,
): Promise<void> {
  const file = await findDocument(context.db, call.bidder, id);
  await context.database.transaction(async (tx) => {
    await lockCheck(tx, call.bidder, file.checkId);
    assertInTime(call, context.now());
    const reason = removalReasonOf(file, context.now()) ?? "request";
    const removed = await removeDocuments(
      context,
      tx,
      eq(documents.id, id),
      reason,
    );
    if (reason !== "request") return;
    await recordDeletions(context, tx, { checks: [], documents: removed });
  });
  context.jobs.wake("remove-objects");
}

export async function removeExpiredDocuments(context: Context): Promise<void> {
  for (let removed = BATCH; removed === BATCH; ) {
    removed = await context.database.transaction(async (tx) => {
      const expired = tx
        .select({ id: documents.id })
        .from(documents)
        .where(
          and(
            lte(documents.deleteAfter, context.now()),
            isNull(documents.deletedAt),
          ),
        )
        .limit(BATCH);
      return (
        await removeDocuments(
          context,
          tx,
          inArray(documents.id, expired),
          "retention",
        )
      ).length;
    });
  }
}
