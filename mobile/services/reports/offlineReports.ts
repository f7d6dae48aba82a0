import type { Check } from "@bidcheck/contract";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { serverNow } from "@/lib/serverClock";
import { wordsStore } from "@/lib/wordsStore";
import { cachedDetail, detailQuery } from "@/services/checks/queries";
import type { LocalData } from "@/services/localData/types";
import { queryClient } from "@/services/queryClient";
import { refreshSavedPdfs, withdrawSavedPdf } from "@/services/reportPdf";
import { tickQueue } from "@/services/ticks";
import { cachedReport, reportQuery } from "./query";

let wipes = 0;

const deadlineOf = ({ submissionDeadline }: Check): number =>
  Date.parse(submissionDeadline);

/** A report is wanted while its deadline is ahead; one that is here must agree with its summary. */
function needsLoading(check: Check): boolean {
  const { id, report } = check;
  const cached = cachedReport(id);
  if (cached) {
    // Not only when the summary is ahead: a restored backup takes the server back.
    return (
      cached.id !== report?.id || cached.tickVersion !== report.tickVersion
    );
  }
  if (!report) return false;
  const changes = [...tickQueue.changes.getState().values()];
  return (
    deadlineOf(check) > serverNow() ||
    changes.some(({ checkId }) => checkId === id)
  );
}

/** One at a time and nearest deadline first, to leave a poor signal to what the user is doing. */
async function loadReports(checks: Check[]): Promise<void> {
  const wipesBefore = wipes;
  const soonestFirst = [...checks].sort(
    (a, b) => deadlineOf(a) - deadlineOf(b),
  );
  for (const check of soonestFirst) {
    if (wipes !== wipesBefore) return;
    if (needsLoading(check)) {
      await queryClient.prefetchQuery(reportQuery(check.id));
    }
  }
}

const versionOf = ({ updatedAt, report }: Check): string =>
  `${updatedAt} ${report?.tickVersion}`;

/** A saved detail that differs may name a file that has been removed, or that a restore has lost. */
function refreshDetails(checks: Check[]): void {
  for (const check of checks) {
    const saved = cachedDetail(check.id);
    if (saved && versionOf(saved) !== versionOf(check))
      void queryClient.prefetchQuery(detailQuery(check.id));
  }
}

wordsStore.subscribe(() => {
  const checks = queryClient.getQueryData<Check[]>(checkKeys.list);
  if (checks) refreshSavedPdfs(checks).catch(() => {});
});

/** Keeps details, reports and saved PDFs current before they are opened, so that they open offline. */
export const offlineReports: LocalData = {
  async checksChanged(checks) {
    refreshDetails(checks);
    await Promise.all([loadReports(checks), refreshSavedPdfs(checks)]);
  },

  fileTakenBack: withdrawSavedPdf,

  wipe() {
    wipes += 1;
  },
};
