import type { Finding } from "@bidcheck/contract";
import { useIsFocused } from "@react-navigation/native";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { LoadedReport } from "@/api/endpoints/reports";
import { hasCode } from "@/api/errors";
import type { FindingAddress } from "@/constants/routes";
import { REPORT_POLL_MS } from "@/constants/syncTimes";
import { reportQuery } from "@/services/reports/query";

type ReportResult = UseQueryResult<LoadedReport>;

/** The report, refreshed for as long as the calling screen is the visible one. */
export function useReport(checkId: string): ReportResult {
  const visible = useIsFocused();
  return useQuery({
    ...reportQuery(checkId),
    refetchInterval: ({ state }) =>
      visible && !hasCode(state.error, "refunded") ? REPORT_POLL_MS : false,
  });
}

/** Follows the report without asking for it. */
export function useCachedReport(checkId: string): ReportResult {
  return useQuery({ ...reportQuery(checkId), enabled: false });
}

export function useFinding({ checkId, finding: named }: FindingAddress): {
  query: ReportResult;
  finding: Finding | undefined;
} {
  const query = useReport(checkId);
  const finding = query.data?.findings.find(
    ({ number }) => named === String(number),
  );
  return { query, finding };
}
