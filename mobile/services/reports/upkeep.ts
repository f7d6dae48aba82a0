import type { Check, Report } from "@bidcheck/contract";
import { hashKey, type QueryCacheNotifyEvent } from "@tanstack/react-query";
import { checkKeys, isDetailKey } from "@/constants/queryKeys/checkKeys";
import { reportedCheckOf } from "@/constants/queryKeys/reportKeys";
import { serverNow } from "@/lib/serverClock";
import { saveCachedQueries } from "@/services/localData/cachedQueries";
import type { LocalData } from "@/services/localData/types";
import { queryClient } from "@/services/queryClient";
import { tickQueue } from "@/services/ticks";
import { noteReport } from "@/services/ticks/overrides";
import { cachedReport, reportQuery } from "./query";

/** By check: the changes that were answered before its report was asked for, so the report holds them. */
const overtaken = new Map<string, Set<string>>();
let unsubscribe: (() => void) | undefined;

/** A report is wanted while its deadline is ahead; one that is here must keep up with its summary. */
function needsLoading({ id, report, submissionDeadline }: Check): boolean {
  if (!report) return false;
  const cached = cachedReport(id);
  if (cached) return cached.tickVersion < report.tickVersion;
  const changes = [...tickQueue.changes.getState().values()];
  return (
    Date.parse(submissionDeadline) > serverNow() ||
    changes.some(({ checkId }) => checkId === id)
  );
}

/** One at a time and nearest deadline first, to leave a poor signal to what the user is doing. */
async function loadAhead(checks: Check[]): Promise<void> {
  const session = unsubscribe;
  const due = ({ submissionDeadline }: Check): number =>
    Date.parse(submissionDeadline);
  for (const check of [...checks].sort((a, b) => due(a) - due(b))) {
    if (session !== unsubscribe) return;
    if (needsLoading(check)) {
      await queryClient.prefetchQuery(reportQuery(check.id));
    }
  }
}

function noteAnswered(checkId: string): void {
  const answered = [...tickQueue.changes.getState().values()].filter(
    (change) => change.checkId === checkId && change.answer,
  );
  overtaken.set(checkId, new Set(answered.map(({ id }) => id)));
}

async function retireAnswered(checkId: string): Promise<void> {
  const ids = overtaken.get(checkId);
  overtaken.delete(checkId);
  if (!ids?.size) return;
  await saveCachedQueries();
  await tickQueue.remove(({ id }) => ids.has(id)).catch(() => {});
}

function follow(event: QueryCacheNotifyEvent): void {
  if (event.type !== "updated") return;
  const { action, query } = event;
  const checkId = reportedCheckOf(query.queryKey);
  if (checkId && action.type === "fetch") noteAnswered(checkId);
  if (action.type !== "success" || action.manual) return;

  if (checkId) {
    noteReport(action.data as Report, tickQueue.changes.getState());
    void retireAnswered(checkId);
  } else if (isDetailKey(query.queryKey)) {
    void loadAhead([action.data as Check]);
  } else if (query.queryHash === hashKey(checkKeys.list)) {
    void loadAhead(action.data as Check[]);
  }
}

/** Keeps the cached reports in step with the list of checks, and the tick queue with the reports. */
export const reportUpkeep: LocalData = {
  load() {
    unsubscribe = queryClient.getQueryCache().subscribe(follow);
  },

  wipe() {
    unsubscribe?.();
    unsubscribe = undefined;
    overtaken.clear();
  },
};
