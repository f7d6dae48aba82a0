import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Report } from "@bidcheck/contract";
import { and, count, eq } from "drizzle-orm";
import {
  findCheck,
  found,
  lockCheck,
  requireLinked,
} from "../check-record/access";
import { type CheckRow, checks } from "../check-record/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { queueRemoval } from "../infra/objects/removals";
import { recordEvent } from "../notifications/events";
import type {
  CorrectionOutcome,
  ReportCorrection,
  UnverifiedQuote,
} from "../provider-api/schemas";
import { type GatheredEvidence, gatherEvidence } from "./evidence";
import { countsOf, nextTickVersion, writeFindingRows } from "./findingRows";
import { readReportOf } from "./read";
import {
  keepsEvidence,
  type Pair,
  pairByNumber,
  type Revision,
  revise,
} from "./revise";
import { storedCorrection, storedReceipt } from "./storedCorrection";
import { type StoredFinding, sealFindings } from "./storedFindings";
import { findings as findingsTable, reports, ticks } from "./tables";

type ReportRow = Pick<
  typeof reports.$inferSelect,
  "id" | "revision" | "pdfStorageKey" | "sealedReceipt"
>;

/** A correction that has passed every check, with nothing written yet. */
export interface CheckedCorrection {
  check: CheckRow;
  current: Report;
  /** Null where the report already is what the reviewer asks for. */
  next: Revision | null;
  outcome: CorrectionOutcome;
}

function hashOf(request: ReportCorrection): string {
  return createHash("sha256").update(JSON.stringify(request)).digest("hex");
}

async function findCorrectable(
  db: Queries,
  check: CheckRow,
): Promise<ReportRow> {
  if (requireLinked(check).status !== "report_ready") {
    throw new ApiError(
      "invalid_transition",
      `A check that is ${check.status} has no report to correct.`,
    );
  }
  const { id, revision, pdfStorageKey, sealedReceipt } = reports;
  return found(
    await db
      .select({ id, revision, pdfStorageKey, sealedReceipt })
      .from(reports)
      .where(eq(reports.checkId, check.id)),
  );
}

/** What a retry was answered the first time. Any other request for a past revision is refused. */
function outcomeOfRetry(
  key: Uint8Array,
  { id, revision, sealedReceipt }: ReportRow,
  request: ReportCorrection,
): CorrectionOutcome {
  const receipt = sealedReceipt && storedReceipt.open(key, id, sealedReceipt);
  if (receipt?.requestHash === hashOf(request)) return receipt.outcome;
  throw new ApiError(
    "stale_revision",
    `Nothing was changed: this corrects revision ${request.revision}, but the report is at revision ${revision}. Read the report again and correct that.`,
  );
}

async function evidenceFor(
  context: Context,
  checkId: string,
  pairs: Pair[],
): Promise<GatheredEvidence> {
  const kept = pairs.map((pair) =>
    keepsEvidence(pair) ? pair.earlier : undefined,
  );
  // One that cites nothing needs no check, and keeps the others at the index that a refusal names.
  const citingNothing = { documentId: null, page: null, quote: null };
  const gathered = await gatherEvidence(
    context,
    checkId,
    pairs.map(({ draft }, index) =>
      kept[index] ? { ...draft, ...citingNothing } : draft,
    ),
  );
  const carriedOver = kept.flatMap((earlier, index): UnverifiedQuote[] =>
    earlier?.quote && !earlier.evidence?.verified
      ? [{ index, reference: null, closest: null, reason: "carried_over" }]
      : [],
  );
  return {
    evidence: gathered.evidence.map((fresh, index) =>
      kept[index] ? kept[index].evidence : fresh,
    ),
    unverified: [...gathered.unverified, ...carriedOver].sort(
      (a, b) => a.index - b.index,
    ),
  };
}

export async function checkCorrection(
  context: Context,
  checkId: string,
  request: ReportCorrection,
): Promise<CheckedCorrection> {
  const { db, checkKeys } = context;
  const check = await findCheck(db, SYSTEM, checkId);
  let row = await findCorrectable(db, check);
  const current = await readReportOf(context, check);
  if (current.revision !== row.revision) row = await findCorrectable(db, check);
  if (request.revision !== current.revision) {
    const outcome = outcomeOfRetry(await checkKeys.get(checkId), row, request);
    return { check, current, next: null, outcome };
  }

  const findings = current.findings.map(
    ({ tick: _, ...stored }): StoredFinding => stored,
  );
  const pairs = pairByNumber({ ...current, findings }, request.findings);
  const { evidence, unverified } = await evidenceFor(context, checkId, pairs);
  const { changes, ...next } = revise(
    { ...current, findings },
    pairs,
    evidence,
  );
  const saysNothingNew =
    (request.note === null || request.note === current.note) &&
    isDeepStrictEqual(next.findings, findings);
  const pdfDropped = !saysNothingNew && row.pdfStorageKey !== null;
  return {
    check,
    current,
    next: saysNothingNew ? null : next,
    outcome: { unverified, changes, pdfDropped },
  };
}

async function countFixedRejections(
  tx: Queries,
  reportId: string,
): Promise<number> {
  const { fixed } = found(
    await tx
      .select({ fixed: count() })
      .from(ticks)
      .innerJoin(findingsTable, eq(findingsTable.id, ticks.findingId))
      .where(
        and(
          eq(ticks.reportId, reportId),
          eq(ticks.fixed, true),
          eq(findingsTable.category, "rejection_risk"),
        ),
      ),
  );
  return fixed;
}

/** Checking may have taken minutes, so the revision is compared again under the check's lock. */
async function storeCorrection(
  context: Context,
  {
    check: { id: checkId },
    current: { id },
    outcome: expected,
  }: CheckedCorrection,
  { revision, findings, withdrawn }: Revision,
  request: ReportCorrection,
): Promise<CorrectionOutcome> {
  const key = await context.checkKeys.get(checkId);
  const sealedFindings = sealFindings(key, id, findings);
  const requestHash = hashOf(request);
  const counts = countsOf(findings);

  return context.database.transaction(async (tx) => {
    const check = await lockCheck(tx, SYSTEM, checkId);
    const row = await findCorrectable(tx, check);
    if (row.revision !== request.revision)
      return outcomeOfRetry(key, row, request);

    const now = context.now();
    const outcome = { ...expected, pdfDropped: row.pdfStorageKey !== null };
    await writeFindingRows(tx, id, findings);
    await tx
      .update(reports)
      .set({
        ...sealedFindings,
        ...counts,
        openRejection:
          counts.countRejection - (await countFixedRejections(tx, id)),
        tickVersion: nextTickVersion(now),
        revision,
        revisedAt: now,
        sealedCorrection: storedCorrection.seal(key, id, {
          revision,
          revisedAt: now.toISOString(),
          note: request.note,
          withdrawn,
          summary: null,
          reviewer: null,
        }),
        sealedReceipt: storedReceipt.seal(key, id, { requestHash, outcome }),
        pdfStorageKey: null,
        pdfCipherHeader: null,
      })
      .where(eq(reports.id, id));
    await queueRemoval(
      context,
      tx,
      row.pdfStorageKey ? [row.pdfStorageKey] : [],
    );
    await tx
      .update(checks)
      .set({ updatedAt: now })
      .where(eq(checks.id, checkId));
    await recordEvent(context, tx, check, "report_corrected");
    return outcome;
  });
}

export async function correctReport(
  context: Context,
  checkId: string,
  request: ReportCorrection,
): Promise<Report & CorrectionOutcome> {
  const checked = await checkCorrection(context, checkId, request);
  if (!checked.next) return { ...checked.current, ...checked.outcome };
  const outcome = await storeCorrection(
    context,
    checked,
    checked.next,
    request,
  );
  return { ...(await readReportOf(context, checked.check)), ...outcome };
}
