import { type RemovalReason, removalReasonOf } from "@bidcheck/contract";
import { and, eq, isNull, lte, notExists, type SQL, sql } from "drizzle-orm";
import { lockCheck, lockCheckIfThere } from "../check-record/access";
import { markChanged } from "../check-record/changeTime";
import { recordDeletions } from "../check-record/deletionRecord";
import { recordChange } from "../check-record/history";
import { documentRequests } from "../check-record/tables";
import { unfulfilRequests } from "../check-status/requests";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { assertInTime, type Call } from "../infra/http/actBefore";
import type { Bidder } from "../infra/http/routes";
import { queueRemoval } from "../infra/objects/removals";
import { tellStaff } from "../notifications/staffMail";
import { removeExtracts } from "./extracts";
import { findDocument, isStillHeld, recordFileChange } from "./records";
import { type DocumentRow, documents } from "./tables";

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

/** Their checks are locked in `tx`. The rows stay, to tell the bidder what became of each file. */
export async function removeDocuments(
  context: Context,
  tx: Queries,
  which: SQL,
  removalReason: RemovalReason,
): Promise<DocumentRow[]> {
  const removed = await tx
    .update(documents)
    .set({ deletedAt: context.now(), removalReason, sealedSignatures: null })
    .where(and(which, isNull(documents.deletedAt)))
    .returning();
  await queueRemoval(
    context,
    tx,
    removed.flatMap((row) =>
      [row.storageKey, row.envelopeStorageKey ?? []].flat(),
    ),
  );
  await removeExtracts(
    context,
    tx,
    isAnyOf(
      documents.id,
      removed.map(({ id }) => id),
    ),
  );
  if (removalReason !== "retention")
    await unfulfilRequests(tx, emptiedBy(tx, removed, context.now()));
  await markChanged(
    tx,
    removed.map(({ checkId }) => checkId),
    context.now(),
  );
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
    if (removed.length === 0) return;
    await recordFileChange(context, tx, call.bidder, "document_removed", file);
    if (reason !== "request") return;
    await recordDeletions(context, tx, call.bidder, { documents: removed });
    await tellStaff(context, tx, file.checkId, "file_deleted");
  });
  context.jobs.wake("remove-objects");
}

export async function removeExpiredDocuments(context: Context): Promise<void> {
  const isExpired = lte(documents.deleteAfter, context.now());
  const due = await context.db
    .selectDistinct({ checkId: documents.checkId })
    .from(documents)
    .where(and(isExpired, isNull(documents.deletedAt)));
  for (const { checkId } of due)
    await context.database.transaction(async (tx) => {
      await lockCheckIfThere(tx, checkId);
      const its = sql`${eq(documents.checkId, checkId)} and ${isExpired}`;
      for (const { id } of await removeDocuments(context, tx, its, "retention"))
        await recordChange(context, tx, {
          actor: SYSTEM,
          checkId,
          action: "document_removed",
          documentId: id,
        });
    });
}
