import type { Category } from "@bidcheck/contract";
import { and, count, eq } from "drizzle-orm";
import { markChanged } from "../check-record/changeTime";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { queueRemoval } from "../infra/objects/removals";
import { countsOf, nextTickVersion, writeFindingRows } from "./findingRows";
import { queueSources } from "./sources";
import { sealFindings } from "./storedFindings";
import { type Revision, storedPreface } from "./storedPreface";
import {
  findings as findingsTable,
  type ReportRow,
  reports,
  ticks,
} from "./tables";

/** Replaces a report whose check is locked in `tx`. The provider's own PDF goes, as it is of the old revision. */
export async function writeRevision(
  context: Context,
  tx: Queries,
  key: Uint8Array,
  {
    id,
    checkId,
    pdfStorageKey,
  }: Pick<ReportRow, "id" | "checkId" | "pdfStorageKey">,
  { findings, ...preface }: Revision,
  columns: Partial<ReportRow>,
): Promise<void> {
  const now = context.now();
  await writeFindingRows(tx, id, findings);
  await queueSources(context, tx, checkId, preface.revision);
  const fixed = await tx
    .select({ category: findingsTable.category, count: count() })
    .from(ticks)
    .innerJoin(findingsTable, eq(findingsTable.id, ticks.findingId))
    .where(and(eq(ticks.reportId, id), eq(ticks.fixed, true)))
    .groupBy(findingsTable.category);
  const fixedIn = (wanted: Category): number =>
    fixed.find(({ category }) => category === wanted)?.count ?? 0;
  const counts = countsOf(findings);
  await tx
    .update(reports)
    .set({
      ...sealFindings(key, id, findings),
      ...counts,
      openRejection: counts.countRejection - fixedIn("rejection_risk"),
      openToCheck: counts.countToCheck - fixedIn("to_check"),
      tickVersion: nextTickVersion(now),
      revision: preface.revision,
      revisedAt: now,
      sealedCorrection: storedPreface.seal(key, id, {
        ...preface,
        revisedAt: now.toISOString(),
      }),
      pdfStorageKey: null,
      pdfCipherHeader: null,
      ...columns,
    })
    .where(eq(reports.id, id));
  await queueRemoval(context, tx, pdfStorageKey ? [pdfStorageKey] : []);
  await markChanged(tx, [checkId], now);
}
