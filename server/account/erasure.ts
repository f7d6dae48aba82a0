import { and, inArray, isNull, lte, sql } from "drizzle-orm";
import { recordDeletions } from "../check-record/deletionRecord";
import { type CheckRow, checks } from "../check-record/tables";
import { removeExtracts } from "../documents/extracts";
import { documents } from "../documents/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import { rowsOf } from "../infra/database/catalog";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { queueRemoval } from "../infra/objects/removals";
import { findings, reports } from "../reports/tables";
import { isRetained } from "./holdings";
import { tablesThatAre } from "./tableFates";

/** Returns the objects that the rows pointed to. */
async function eraseDeclaredRows(
  tx: Queries,
  checkIds: string[],
): Promise<string[]> {
  const theirRows = tablesThatAre("erased").map(
    (table) =>
      sql`from ${sql.identifier(table)} where check_id = any(${sql.param(checkIds)})`,
  );
  const objects: string[] = [];
  // All are read first, since deleting from one table may empty another.
  for (const rows of theirRows) {
    const named = await rowsOf<{ value: string }>(
      tx,
      sql`
        select field.value from (select * ${rows}) one, json_each_text(row_to_json(one)) field
        where field.key like '%storage_key' and field.value is not null`,
    );
    for (const { value } of named) objects.push(value);
  }
  for (const rows of theirRows) await tx.execute(sql`delete ${rows}`);
  return objects;
}

/** Removes checks that are locked in `tx`, down to the bare record where the law asks for one. */
export async function eraseChecks(
  context: Context,
  tx: Queries,
  actor: Actor,
  owned: CheckRow[],
  now: Date,
): Promise<void> {
  const ids = owned.map(({ id }) => id);
  const theirReports = isAnyOf(reports.checkId, ids);

  await removeExtracts(context, tx, isAnyOf(documents.checkId, ids));
  const files = await tx
    .select()
    .from(documents)
    .where(isAnyOf(documents.checkId, ids));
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
  const objects = await eraseDeclaredRows(tx, ids);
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
    ...objects,
    ...pdfs.flatMap(({ storageKey }) => storageKey ?? []),
  ]);
  await recordDeletions(context, tx, actor, {
    checks: owned,
    documents: files,
  });
}

export async function removeLapsedRecords({ db, now }: Context): Promise<void> {
  await db
    .delete(checks)
    .where(and(isNull(checks.emailHash), lte(checks.retainUntil, now())));
}
