import type { Check } from "@bidcheck/contract";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { checksApi } from "@/api/endpoints/checks";
import { type LoadedReport, reportsApi } from "@/api/endpoints/reports";
import { ApiError } from "@/api/errors";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { reportKeys } from "@/constants/queryKeys/reportKeys";
import { queryClient } from "@/services/queryClient";

export function cachedReport(checkId: string): LoadedReport | undefined {
  return queryClient.getQueryData(reportKeys.report(checkId));
}

/** A link or a notification can name a report before the list knows of it. */
async function reportIdOf(checkId: string): Promise<string> {
  const listed = queryClient
    .getQueryData<Check[]>(checkKeys.list)
    ?.find(({ id }) => id === checkId);
  const { report, status } = listed?.report
    ? listed
    : await checksApi.detail(checkId);
  if (report) return report.id;
  throw new ApiError(status === "refunded" ? "refunded" : "not_found");
}

export function reportQuery(checkId: string): FetchQueryOptions<LoadedReport> {
  return {
    queryKey: reportKeys.report(checkId),
    async queryFn() {
      const known = cachedReport(checkId);
      return reportsApi.get(known?.id ?? (await reportIdOf(checkId)), known);
    },
    meta: { persist: true },
  };
}
