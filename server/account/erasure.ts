import { and, inArray, isNull, lte } from "drizzle-orm";
import { recordDeletions } from "../check-record/deletionRecord";
import {
  type CheckRow,
  checks,
  documentRequests,
} from "../check-record/tables";
import { removeExtracts } from "../documents/extracts";
import { documents } from "../documents/tables";
import type { Context } from "../infra/context";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { queueRemoval } from "../infra/objects/removals";
import { notificationEvents } from "../notifications/tables";
import { findings, reports } from "../reports/tables";
import { isRetained } from "./holdings";

/** Removes checks that are locked in `tx`, down to the bare record where the law asks for one. */
export async function eraseChecks(
  context: Context,
  tx: Queries,
  owned: CheckRow[],
  now: Date,
): Promise<void> {
  const ids = owned.map(({ id }) => id);
  const theirReports = isAnyOf(reports.checkId, ids);

  await removeExtracts(context, tx, isAnyOf(documents.checkId, ids));
  const files = await tx
    .delete(documents)
    .where(isAnyOf(documents.checkId, ids))
    .returning();
  const pdfs = await tx
    .select({ storageKey: reports.pdfStorageKey })
    .from(reports)
    .where(theirReports);
  await tx
    .delete(findings)
    .where(
      inArray(
        findings.reportId,
        tx.select({ id: reports.id }).from(reports).where(theirReports),
      ),
    );
  await tx
    .delete(documentRequests)
    .where(isAnyOf(documentRequests.checkId, ids));
  await tx
    .delete(notificationEvents)
    .where(isAnyOf(notificationEvents.checkId, ids));
  await tx.delete(checks).where(
    isAnyOf(
      checks.id,
      owned.filter((check) => !isRetained(check, now)).map(({ id }) => id),
    ),
  );

  // What is left is kept by law. The ticks' traces go too.
  await tx
    .update(reports)
    .set({
      sealedFindings: null,
      sealedCorrection: null,
      sealedReceipt: null,
      pdfStorageKey: null,
      pdfCipherHeader: null,
      openRejection: reports.countRejection,
      openToCheck: reports.countToCheck,
      tickVersion: 0,
    })
    .where(theirReports);
  await tx
    .update(checks)
    .set({ emailHash: null, sealedEmail: null, updatedAt: now })
    .where(isAnyOf(checks.id, ids));

  await queueRemoval(context, tx, [
    ...ids.map(keyObjectOf),
    ...[...files, ...pdfs].flatMap(({ storageKey }) => storageKey ?? []),
  ]);
  await recordDeletions(context, tx, { checks: owned, documents: files });
}

export async function removeLapsedRecords({ db, now }: Context): Promise<void> {
  await db
    .delete(checks)
    .where(and(isNull(checks.emailHash), lte(checks.retainUntil, now())));
}
