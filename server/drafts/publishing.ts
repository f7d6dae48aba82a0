import type { Language } from "@bidcheck/contract";
import {
  findingsToPublish,
  type Preview,
} from "@bidcheck/contract/desk/drafts";
import { isSame } from "@bidcheck/contract/desk/mergeDrafts";
import { filesReadBy, recordReading } from "../check-record/history";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { ReportCorrection } from "../provider-api/reports";
import { correctReport } from "../reports/correct";
import { tryCorrecting, tryPublishing } from "../reports/dryRuns";
import { publishReport } from "../reports/publish";
import { type DraftWithReport, discardDraft, readDraft } from "./editing";
import { contentOfReport, toRequest } from "./reportForms";
import { deleteStored, requireVersion } from "./storedDraft";

async function requestOf(
  context: Context,
  actor: Actor,
  checkId: string,
  version: string,
): Promise<DraftWithReport & { request: ReportCorrection }> {
  const draft = await readDraft(context, actor, checkId);
  requireVersion(draft.version, version);
  return { ...draft, request: toRequest(draft.content, draft.revision) };
}

export async function previewDraft(
  context: Context,
  actor: Actor,
  checkId: string,
  version: string,
  language: Language,
): Promise<Preview> {
  const { request, content, report } = await requestOf(
    context,
    actor,
    checkId,
    version,
  );
  await recordReading(context, { actor, checkId, action: "report_read" });
  const opened = await filesReadBy(context.db, checkId, "staff");
  const tryOut = request.revision === 0 ? tryPublishing : tryCorrecting;
  const outcome: Omit<Preview, "opened" | "ticksLost" | "reworded"> =
    await tryOut(context, actor, checkId, request, language);
  const cleared = new Set(outcome.changes?.ticksCleared);
  const published = new Map(
    contentOfReport(report).findings.map((one) => [one.number, one]),
  );
  return {
    ...outcome,
    opened,
    ticksLost: (report?.findings ?? [])
      .filter(({ number, tick }) => tick?.fixed && cleared.has(number))
      .map(({ number }) => number),
    reworded: findingsToPublish(content)
      .filter(
        (one) =>
          !isSame({ ...one, keepTick: false }, published.get(one.number)),
      )
      .flatMap(({ number }) => number ?? []),
  };
}

/** Publishes just the version that the reviewer saw, and deletes it in the same transaction. */
export async function publishDraft(
  context: Context,
  actor: Actor,
  checkId: string,
  version: string,
): Promise<void> {
  const { request } = await requestOf(context, actor, checkId, version);
  const publish = request.revision === 0 ? publishReport : correctReport;
  const { revision } = await publish(context, actor, checkId, request, (tx) =>
    deleteStored(tx, checkId, version),
  );
  // A correction that says nothing new has no transaction.
  if (revision === request.revision)
    await discardDraft(context, actor, checkId, version);
}
