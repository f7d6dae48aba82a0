import type { Check, Report } from "@bidcheck/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getReport } from "@/api/endpoints/drafts";
import { queryKeys } from "@/constants/queryKeys";

/** The published report, loaded again whenever the check shows that a tick has changed. */
export function useReport({ id, report }: Check): Report | undefined {
  return useQuery({
    queryKey: queryKeys.report(id, report?.tickVersion),
    queryFn: () => getReport(id),
    enabled: report !== null,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/** The numbers of the findings that the bidder has marked fixed. */
export function tickedIn(report: Report | undefined): Set<number | null> {
  return new Set(
    report?.findings
      .filter(({ tick }) => tick?.fixed)
      .map(({ number }) => number),
  );
}
