import { useIsFocused } from "@react-navigation/native";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { LoadedReport } from "@/api/endpoints/reports";
import { hasCode } from "@/api/errors";
import { reportQuery } from "@/services/reports/query";

const POLL_MS = 15_000;

/** The report, refreshed for as long as the calling screen is the visible one. */
export function useReport(checkId: string): UseQueryResult<LoadedReport> {
  const visible = useIsFocused();
  return useQuery({
    ...reportQuery(checkId),
    refetchInterval: ({ state }) =>
      visible && !hasCode(state.error, "refunded") ? POLL_MS : false,
  });
}
