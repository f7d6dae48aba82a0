import type { FetchQueryOptions } from "@tanstack/react-query";
import { type LoadedReport, reportsApi } from "@/api/endpoints/reports";
import { ApiError, hasCode } from "@/api/errors";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { cachedCheck, detailQuery, listQuery } from "@/services/checks/queries";
import { reloadCheck } from "@/services/checks/updates";
import { queryClient } from "@/services/queryClient";
import {
  afterReportLoad,
  beforeReportLoad,
} from "@/services/ticks/reportLoads";

export function cachedReport(checkId: string): LoadedReport | undefined {
  return queryClient.getQueryData(reportKeys.report(checkId));
}

function discardReport(checkId: string): void {
  queryClient
    .getQueryCache()
    .find({ queryKey: reportKeys.report(checkId) })
    ?.setState({ data: undefined, status: "pending" });
}

/**
 * The id that the device knows is only a shortcut, and the check has the last word: a link can come
 * before the list, and a restored backup can take a report away or lead to another.
 */
async function loadReport(checkId: string): Promise<LoadedReport> {
  const cached = cachedReport(checkId);
  const knownId = cached?.id ?? cachedCheck(checkId)?.report?.id;
  if (knownId) {
    try {
      return await reportsApi.get(knownId, cached);
    } catch (error) {
      if (!hasCode(error, "not_found")) throw error;
    }
  }
  const { report, status } = await queryClient.fetchQuery(detailQuery(checkId));
  if (cached && cached.id !== report?.id) discardReport(checkId);
  if (report) return reportsApi.get(report.id);
  throw new ApiError(status === "refunded" ? "refunded" : "not_found");
}

function onLoaded(report: LoadedReport): void {
  void afterReportLoad(report);
  // The report's poll may be the first to hear of a correction, which changes the summary's counts.
  const summary = cachedCheck(report.checkId)?.report;
  if (summary && summary.revision < report.revision)
    void reloadCheck(report.checkId);
}

export function reportQuery(checkId: string): FetchQueryOptions<LoadedReport> {
  return {
    queryKey: reportKeys.report(checkId),
    queryFn() {
      beforeReportLoad(checkId);
      return loadReport(checkId);
    },
    meta: {
      onLoaded,
      onFailed(error) {
        // It may also be the first to hear of a refund, while the check still says that its report is ready.
        if (hasCode(error, "refunded") && cachedReport(checkId))
          void queryClient.prefetchQuery(listQuery);
      },
    },
  };
}
