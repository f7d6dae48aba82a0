import type { Check, Report } from "@bidcheck/contract";
import { useQuery } from "@tanstack/react-query";
import { reportQuery } from "@/services/reports/query";
import { useCachedReport } from "./useReport";

type Remarks = Pick<Report, "revisedAt" | "note" | "summary" | "reviewer">;

/** A check says when its report was corrected. The reviewer's words come only with the report, so that is loaded. */
export function useRemarks(check: Check): Remarks {
  const { data: report } = useCachedReport(check.id);
  const { revision = 0, revisedAt = null } = check.report ?? {};
  const behind = (report?.revision ?? 0) < revision;
  useQuery({ ...reportQuery(check.id), enabled: behind });
  return report && !behind
    ? report
    : { revisedAt, note: null, summary: null, reviewer: null };
}
