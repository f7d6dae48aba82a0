// The provider takes back a file that the bidder should never have seen.

import type { FileRemoval } from "@bidcheck/contract/desk/fileRemoval";
import { eq } from "drizzle-orm";
import { findCheck, found, lockCheck } from "../check-record/access";
import { recordDeletions } from "../check-record/deletionRecord";
import { filesReadBy } from "../check-record/history";
import { withNote } from "../check-record/storeNotes";
import { storeNotes } from "../check-record/tables";
import { findDocument, nameOf, recordFileChange } from "../documents/records";
import { removeDocuments } from "../documents/removal";
import { type DocumentRow, documents } from "../documents/tables";
import { takeFileOutOfDraft } from "../drafts/fileRemoval";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isNotFound, notFound } from "../infra/errors";
import { recordEvent } from "../notifications/events";
import { findingsCiting, takeFileOutOfReport } from "../reports/takeOut";

/** Also for a restore, which repeats it. The check is locked in `tx`. Returns the findings that cited the file. */
export async function takeFileAway(
  context: Context,
  tx: Queries,
  actor: Actor,
  key: Uint8Array,
  row: DocumentRow,
): Promise<number[]> {
  const file = { id: row.id, fileName: nameOf(key, row) };
  const { checkId } = row;
  const citedBy = await takeFileOutOfReport(context, tx, key, checkId, file);
  await takeFileOutOfDraft(context, tx, key, checkId, file);
  const thisFile = eq(documents.id, row.id);
  await removeDocuments(context, tx, thisFile, "provider");
  // A bidder's own upload stays listed. It may have been gone already, for another reason.
  if (row.requestId)
    await tx
      .update(documents)
      .set({ removalReason: "provider" })
      .where(thisFile);
  else await tx.delete(documents).where(thisFile);
  await recordDeletions(context, tx, actor, { documents: [row] });
  return citedBy;
}

async function outcomeOf(
  db: Queries,
  { id, checkId }: Pick<DocumentRow, "id" | "checkId">,
  citedBy: number[],
): Promise<FileRemoval> {
  const fetched = await filesReadBy(db, checkId, "bidder");
  return { citedBy, openedByBidder: fetched.includes(id) };
}

async function findUnremoved(
  db: Queries,
  actor: Actor,
  id: string,
): Promise<DocumentRow> {
  const row = await findDocument(db, actor, id);
  if (row.removalReason === "provider") throw notFound();
  return row;
}

async function removeOnce(
  context: Context,
  actor: Actor,
  id: string,
  dryRun = false,
): Promise<FileRemoval> {
  const { db, checkKeys, jobs } = context;
  const seen = await findUnremoved(db, actor, id);
  const { checkId } = seen;
  const key = await checkKeys.get(checkId);
  if (dryRun) {
    const file = { id: seen.id, fileName: nameOf(key, seen) };
    const { orderRef } = await findCheck(db, actor, checkId);
    const citedBy = await findingsCiting(db, key, checkId, file);
    return {
      ...(await outcomeOf(db, seen, citedBy)),
      fileName: file.fileName,
      orderRef,
    };
  }

  const fact = { checkId, kind: "removed", value: seen.id } as const;
  const outcome = await withNote(context, fact, async (tx, keep) => {
    const check = await lockCheck(tx, actor, checkId);
    const row = await findUnremoved(tx, actor, id);
    const citedBy = await takeFileAway(context, tx, actor, key, row);
    await keep({ citedBy, idempotencyHash: row.idempotencyHash });
    await recordFileChange(context, tx, actor, "document_removed", row);
    if (citedBy.length > 0 && check.status === "report_ready")
      await recordEvent(context, tx, check, "report_corrected");
    return outcomeOf(tx, row, citedBy);
  });
  jobs.wake("remove-objects");
  return outcome;
}

/** Safe to repeat: a caller whose answer was lost still learns which findings to read again. */
export async function removeFile(
  context: Context,
  actor: Actor,
  id: string,
  { dryRun }: { dryRun?: boolean },
): Promise<FileRemoval> {
  const { db } = context;
  try {
    return await removeOnce(context, actor, id, dryRun);
  } catch (error) {
    if (!isNotFound(error)) throw error;
    const { checkId, citedBy } = found(
      await db.select().from(storeNotes).where(eq(storeNotes.value, id)),
    );
    return outcomeOf(db, { id, checkId }, citedBy ?? []);
  }
}
