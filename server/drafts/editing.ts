import type { Report } from "@bidcheck/contract";
import type { Draft } from "@bidcheck/contract/desk/drafts";
import { mergeDrafts } from "@bidcheck/contract/desk/mergeDrafts";
import { findCheck, lockCheck } from "../check-record/access";
import { recordChange, recordUnlessRepeat } from "../check-record/history";
import type { CheckRow } from "../check-record/tables";
import { type Actor, nameOfActor } from "../infra/actor";
import type { Context } from "../infra/context";
import { ApiError, notFound } from "../infra/errors";
import { readReportOf } from "../reports/read";
import { withoutRemovedFiles } from "./fileRemoval";
import { contentOfReport } from "./reportForms";
import {
  deleteStored,
  readStored,
  requireVersion,
  versionOf,
  writeStored,
} from "./storedDraft";

export function requireReviewable(check: CheckRow): CheckRow {
  if (!check.emailHash) throw notFound();
  if (check.status === "refunded")
    throw new ApiError("refunded", "A refunded check has no draft.");
  return check;
}

export type DraftWithReport = Draft & { report: Report | null };

export async function readDraft(
  context: Context,
  actor: Actor,
  checkId: string,
): Promise<DraftWithReport> {
  const { db, checkKeys } = context;
  const version = await versionOf(db, checkId);
  const check = requireReviewable(await findCheck(db, actor, checkId));
  const stored = await readStored(db, await checkKeys.get(checkId), checkId);
  const report =
    check.status === "report_ready" ? await readReportOf(context, check) : null;
  // Otherwise the parts might be of different moments.
  if (version !== (await versionOf(db, checkId)))
    return readDraft(context, actor, checkId);

  const revision = report?.revision ?? 0;
  const origin = contentOfReport(report);
  const overtaken = stored !== undefined && stored.revision !== revision;
  return {
    version,
    revision,
    report,
    overtaken,
    stored: stored !== undefined,
    savedBy: stored?.savedBy ?? null,
    content: overtaken
      ? mergeDrafts(stored.origin, stored.content, origin, `${revision}`)
      : (stored?.content ?? origin),
  };
}

export async function saveDraft(
  context: Context,
  actor: Actor,
  checkId: string,
  sent: Pick<Draft, "version" | "content">,
): Promise<Draft> {
  const { version, revision, report } = await readDraft(
    context,
    actor,
    checkId,
  );
  requireVersion(version, sent.version);
  const key = await context.checkKeys.get(checkId);

  return context.database.transaction(async (tx) => {
    requireReviewable(await lockCheck(tx, actor, checkId));
    requireVersion(await versionOf(tx, checkId), version);
    const content = await withoutRemovedFiles(tx, checkId, sent.content);
    const saved = { content, revision, savedBy: nameOfActor(actor) };
    await writeStored(tx, key, checkId, {
      ...saved,
      origin: contentOfReport(report),
    });
    await recordUnlessRepeat(context, tx, {
      actor,
      checkId,
      action: "draft_saved",
    });
    return {
      ...saved,
      version: await versionOf(tx, checkId),
      stored: true,
      overtaken: false,
    };
  });
}

export function discardDraft(
  context: Context,
  actor: Actor,
  checkId: string,
  version: string,
): Promise<void> {
  return context.database.transaction(async (tx) => {
    requireReviewable(await lockCheck(tx, actor, checkId));
    await deleteStored(tx, checkId, version);
    await recordChange(context, tx, {
      actor,
      checkId,
      action: "draft_discarded",
    });
  });
}
