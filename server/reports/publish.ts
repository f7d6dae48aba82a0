import { randomUUID } from "node:crypto";
import type { Report } from "@bidcheck/contract";
import { findCheck } from "../check-record/access";
import { recordChange } from "../check-record/history";
import type { CheckRow } from "../check-record/tables";
import { lockAndMove, requireMove } from "../check-status/moves";
import { type Actor, nameOfActor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import type { NewReport, UnverifiedQuote } from "../provider-api/schemas";
import { READING_VERSION } from "../reading/version";
import { checkAdvice } from "./advice";
import { refuseRemovedFiles } from "./files";
import { countsOf, writeFindingRows } from "./findingRows";
import { revise } from "./revise";
import { queueSources } from "./sources";
import { sealFindings } from "./storedFindings";
import { EMPTY_PREFACE, type Revision, storedPreface } from "./storedPreface";
import { reports } from "./tables";

/** Everything that publishing checks, with nothing written. */
export async function checkReport(
  context: Context,
  actor: Actor,
  checkId: string,
  { findings: drafts, summary = null }: NewReport,
): Promise<{
  check: CheckRow;
  first: Revision;
  unverified: UnverifiedQuote[];
}> {
  const check = await findCheck(context.db, actor, checkId);
  requireMove(check, "report_ready");
  const { advised, unverified } = await checkAdvice(
    context,
    actor,
    checkId,
    drafts.map((draft) => ({ draft })),
  );
  const { findings } = revise(
    { revision: 0, findings: [], withdrawn: [] },
    advised,
  );
  const reviewer = nameOfActor(actor);
  const first = { ...EMPTY_PREFACE, summary, reviewer, findings };
  return { check, first, unverified };
}

/** `alongside` runs in its transaction, once the check is locked. */
export async function publishReport(
  context: Context,
  actor: Actor,
  checkId: string,
  request: NewReport,
  alongside?: (tx: Queries) => Promise<void>,
): Promise<Report & { unverified: UnverifiedQuote[] }> {
  const { first, unverified } = await checkReport(
    context,
    actor,
    checkId,
    request,
  );
  const { findings, ...preface } = first;
  const id = randomUUID();
  const publishedAt = context.now();
  const head = {
    id,
    checkId,
    ...countsOf(findings),
    tickVersion: publishedAt.getTime(),
  };
  const key = await context.checkKeys.get(checkId);
  const sealed = sealFindings(key, id, findings);
  // An empty one would cost every read a decryption.
  const hasPreface = preface.summary !== null || preface.reviewer !== null;

  await context.database.transaction(async (tx) => {
    await lockAndMove(context, tx, checkId, "report_ready");
    await alongside?.(tx);
    await refuseRemovedFiles(tx, findings);
    await tx.insert(reports).values({
      ...head,
      publishedAt,
      openRejection: head.countRejection,
      openToCheck: head.countToCheck,
      readingVersion: READING_VERSION,
      ...sealed,
      sealedCorrection: hasPreface
        ? storedPreface.seal(key, id, preface)
        : null,
    });
    await writeFindingRows(tx, id, findings);
    await queueSources(context, tx, checkId, preface.revision);
    await recordChange(context, tx, {
      actor,
      checkId,
      action: "report_published",
    });
  });
  context.jobs.wake("prepare-sources");
  return {
    ...head,
    ...preface,
    publishedAt: publishedAt.toISOString(),
    findings: findings.map((finding) => ({ ...finding, tick: null })),
    unverified,
  };
}
