import { randomUUID } from "node:crypto";
import type { Report } from "@bidcheck/contract";
import { findCheck } from "../check-record/access";
import type { CheckRow } from "../check-record/tables";
import { lockAndMove, requireMove } from "../check-status/moves";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { NewFinding, UnverifiedQuote } from "../provider-api/schemas";
import { gatherEvidence } from "./evidence";
import { countsOf, writeFindingRows } from "./findingRows";
import { revise } from "./revise";
import { UNCORRECTED } from "./storedCorrection";
import { type StoredFinding, sealFindings } from "./storedFindings";
import { reports } from "./tables";

/** Everything that publishing checks, with nothing written. */
export async function checkFindings(
  context: Context,
  checkId: string,
  drafts: NewFinding[],
): Promise<{
  check: CheckRow;
  findings: StoredFinding[];
  unverified: UnverifiedQuote[];
}> {
  const check = await findCheck(context.db, SYSTEM, checkId);
  requireMove(check, "report_ready");
  const { evidence, unverified } = await gatherEvidence(
    context,
    checkId,
    drafts,
  );
  const { findings } = revise(
    { revision: 0, findings: [], withdrawn: [] },
    drafts.map((draft) => ({ draft })),
    evidence,
  );
  return { check, findings, unverified };
}

export async function publishReport(
  context: Context,
  checkId: string,
  findings: StoredFinding[],
): Promise<Report> {
  const id = randomUUID();
  const publishedAt = context.now();
  const head = {
    id,
    checkId,
    ...countsOf(findings),
    tickVersion: publishedAt.getTime(),
  };
  const sealed = sealFindings(
    await context.checkKeys.get(checkId),
    id,
    findings,
  );

  await context.database.transaction(async (tx) => {
    await lockAndMove(context, tx, checkId, "report_ready");
    await tx.insert(reports).values({
      ...head,
      publishedAt,
      openRejection: head.countRejection,
      openToCheck: head.countToCheck,
      ...sealed,
    });
    await writeFindingRows(tx, id, findings);
  });
  return {
    ...head,
    ...UNCORRECTED,
    publishedAt: publishedAt.toISOString(),
    findings: findings.map((finding) => ({ ...finding, tick: null })),
  };
}
