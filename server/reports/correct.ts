import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Citation, Report } from "@bidcheck/contract";
import { eq, getTableColumns } from "drizzle-orm";
import {
  findCheck,
  found,
  lockCheck,
  requireLinked,
} from "../check-record/access";
import { recordChange } from "../check-record/history";
import type { CheckRow } from "../check-record/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { recordEvent } from "../notifications/events";
import type {
  CorrectionOutcome,
  ReportCorrection,
} from "../provider-api/schemas";
import { READING_VERSION } from "../reading/version";
import { checkAdvice } from "./advice";
import { refuseRemovedFiles } from "./files";
import { readReportOf } from "./read";
import { pairByNumber, revise } from "./revise";
import type { StoredFinding } from "./storedFindings";
import { type Revision, storedReceipt } from "./storedPreface";
import { type ReportRow, reports } from "./tables";
import { writeRevision } from "./writeRevision";

type Correctable = Omit<ReportRow, "sealedFindings">;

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
): Promise<Correctable> {
  if (requireLinked(check).status !== "report_ready") {
    throw new ApiError(
      "invalid_transition",
      `A check that is ${check.status} has no report to correct.`,
    );
  }
  const { sealedFindings: _, ...columns } = getTableColumns(reports);
  return found(
    await db.select(columns).from(reports).where(eq(reports.checkId, check.id)),
  );
}

/** What a retry was answered the first time. Any other request for a past revision is refused. */
function outcomeOfRetry(
  key: Uint8Array,
  { id, revision, sealedReceipt }: Correctable,
  request: ReportCorrection,
): CorrectionOutcome {
  const receipt = sealedReceipt && storedReceipt.open(key, id, sealedReceipt);
  if (receipt?.requestHash === hashOf(request)) return receipt.outcome;
  throw new ApiError(
    "stale_revision",
    `Nothing was changed: this corrects revision ${request.revision}, but the report is at revision ${revision}. Read the report again and correct that.`,
  );
}

/** Without the highlights: one that a second check has moved a little is no reason to tell the bidder. */
function substanceOf(finding: StoredFinding): object {
  const plain = ({ evidence, ...citation }: Citation): object => ({
    ...citation,
    evidence: [evidence?.documentId, evidence?.verified],
  });
  return { ...plain(finding), references: finding.references.map(plain) };
}

export async function checkCorrection(
  context: Context,
  actor: Actor,
  checkId: string,
  request: ReportCorrection,
): Promise<CheckedCorrection> {
  const { db, checkKeys, now } = context;
  const check = await findCheck(db, actor, checkId);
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
  const { advised, unverified } = await checkAdvice(
    context,
    actor,
    checkId,
    pairByNumber({ ...current, findings }, request.findings),
    row.readingVersion < READING_VERSION,
  );
  const { changes, ...revised } = revise({ ...current, findings }, advised);
  const { note, summary = current.summary } = request;
  const saysNothingNew =
    (note === null || note === current.note) &&
    summary === current.summary &&
    isDeepStrictEqual(
      revised.findings.map(substanceOf),
      findings.map(substanceOf),
    );
  const pdfDropped = !saysNothingNew && row.pdfStorageKey !== null;
  const { reviewer } = current;
  const revisedAt = now().toISOString();
  return {
    check,
    current,
    next: saysNothingNew
      ? null
      : { ...revised, revisedAt, note, summary, reviewer },
    outcome: { unverified, changes, pdfDropped },
  };
}

/** `alongside` runs in the transaction that stores a new revision, once the check is locked. */
export async function correctReport(
  context: Context,
  actor: Actor,
  checkId: string,
  request: ReportCorrection,
  alongside?: (tx: Queries) => Promise<void>,
): Promise<Report & CorrectionOutcome> {
  const checked = await checkCorrection(context, actor, checkId, request);
  const { next } = checked;
  if (!next) return { ...checked.current, ...checked.outcome };
  const key = await context.checkKeys.get(checkId);
  const requestHash = hashOf(request);

  const outcome = await context.database.transaction(async (tx) => {
    // Checking may have taken minutes, so the revision is compared again under the lock.
    const check = await lockCheck(tx, actor, checkId);
    const row = await findCorrectable(tx, check);
    if (row.revision !== request.revision)
      return outcomeOfRetry(key, row, request);
    await alongside?.(tx);
    await refuseRemovedFiles(tx, next.findings);

    const outcome = {
      ...checked.outcome,
      pdfDropped: row.pdfStorageKey !== null,
    };
    await writeRevision(context, tx, key, row, next, {
      readingVersion: READING_VERSION,
      sealedReceipt: storedReceipt.seal(key, row.id, { requestHash, outcome }),
    });
    await recordEvent(context, tx, check, "report_corrected");
    await recordChange(context, tx, {
      actor,
      checkId,
      action: "report_corrected",
    });
    return outcome;
  });
  context.jobs.wake("prepare-sources");
  return { ...(await readReportOf(context, checked.check)), ...outcome };
}
