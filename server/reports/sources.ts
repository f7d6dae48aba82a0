// The pages and excerpts that a report cites are made before its bidder asks. As in reading ahead, each
// job works for a moment and then queues the next, so reports take turns and a restart loses little.
import {
  categorySchema,
  citationsOf,
  citedPages,
  hasExcerpt,
  type Report,
} from "@bidcheck/contract";
import { findOwnedCheck } from "../check-record/access";
import { findWanted, TURN_MS } from "../contents/readAhead";
import { prepareCitedPage } from "../documents/pages";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isRefusal } from "../infra/errors";
import type { PreparingJob } from "../infra/jobs";
import { logError } from "../infra/log";
import { aheadOfNeed } from "../infra/workers/callers";
import { makeExcerpts } from "./excerpts";
import { readReportOf } from "./read";

/** A page takes about half a megabyte. Any further ones are drawn when they are opened. */
const MAX_SOURCES = 1_000;

interface Source {
  documentId: string;
  /** Null for all the excerpts of the file. */
  page: number | null;
}

/** Each once, in the order in which a bidder meets them. */
function sourcesOf({ findings }: Report): Source[] {
  const sources = new Map<string, Source>();
  const inTabOrder = categorySchema.options.flatMap((wanted) =>
    findings.filter(({ category }) => category === wanted),
  );
  for (const citation of inTabOrder.flatMap(citationsOf)) {
    const { evidence } = citation;
    if (!evidence) continue;
    const { documentId } = evidence;
    for (const page of hasExcerpt(evidence) ? [null] : citedPages(citation))
      sources.set(`${documentId}/${page}`, { documentId, page });
  }
  return [...sources.values()].slice(0, MAX_SOURCES);
}

/** Call `jobs.wake("prepare-sources")` after the commit. */
export async function queueSources(
  { jobs, settings }: Context,
  tx: Queries,
  checkId: string,
  revision: number,
): Promise<void> {
  if (settings.readAhead)
    await jobs.enqueue(tx, "prepare-sources", { checkId, revision, done: 0 });
}

export async function prepareSources(
  context: Context,
  { checkId, revision, done }: PreparingJob,
): Promise<void> {
  const { db, jobs, log, workers } = context;
  // Other reports may be waiting.
  jobs.wake("prepare-sources");
  const check = await findOwnedCheck(db, checkId);
  if (check?.status !== "report_ready") return;
  const report = await readReportOf(context, check);
  // A later revision has jobs of its own.
  if (report.revision !== revision) return;

  const sources = sourcesOf(report);
  const ahead = aheadOfNeed(context);
  const end = performance.now() + TURN_MS;
  let next = done;
  for (const { documentId, page } of sources.slice(done)) {
    try {
      const file = await findWanted(context, documentId);
      if (file && page) await prepareCitedPage(ahead, file, page);
      else if (file) await makeExcerpts(ahead, check, report, file);
    } catch (error) {
      const isShuttingDown = workers.caller.signal.aborted;
      if (isShuttingDown) break;
      // It is tried again when it is opened, and must not hold up the rest.
      if (!isRefusal(error))
        logError(log, "A cited page or excerpt could not be prepared", error);
    }
    next++;
    if (performance.now() > end) break;
  }
  if (next < sources.length)
    await jobs.enqueue(db, "prepare-sources", {
      checkId,
      revision,
      done: next,
    });
}
