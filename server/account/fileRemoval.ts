// The provider takes back a file that the bidder should never have seen.

import type { FileRemoval } from "@bidcheck/contract/desk/fileRemoval";
import { eq } from "drizzle-orm";
import { findCheck, lockCheck } from "../check-record/access";
import { recordDeletions } from "../check-record/deletionRecord";
import { filesReadBy } from "../check-record/history";
import { withNote } from "../check-record/storeNotes";
import { findDocument, nameOf, recordFileChange } from "../documents/records";
import { removeDocuments } from "../documents/removal";
import { type DocumentRow, documents } from "../documents/tables";
import { takeFileOutOfDraft } from "../drafts/fileRemoval";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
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
  const check = { id: row.checkId };
  const citedBy = await takeFileOutOfReport(context, tx, key, check, file);
  await takeFileOutOfDraft(context, tx, key, check.id, file);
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
  row: DocumentRow,
  citedBy: number[],
): Promise<FileRemoval> {
  const fetched = await filesReadBy(db, row.checkId, "bidder");
  return { citedBy, openedByBidder: fetched.includes(row.id) };
}

export async function removeFile(
  context: Context,
  actor: Actor,
  id: string,
  { dryRun }: { dryRun?: boolean },
): Promise<FileRemoval> {
  const { db, checkKeys, jobs } = context;
  const seen = await findDocument(db, actor, id);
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
    const row = await findDocument(tx, actor, id);
    if (row.removalReason === "provider") return outcomeOf(tx, row, []);
    const citedBy = await takeFileAway(context, tx, actor, key, row);
    await keep();
    await recordFileChange(context, tx, actor, "document_removed", row);
    if (citedBy.length > 0 && check.status === "report_ready")
      await recordEvent(context, tx, check, "report_corrected");
    return outcomeOf(tx, row, citedBy);
  });
  jobs.wake("remove-objects");
  return outcome;
}
