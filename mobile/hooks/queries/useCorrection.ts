import type { Check, Report } from "@bidcheck/contract";
import { useQuery } from "@tanstack/react-query";
import { reportQuery } from "@/services/reports/query";
import { useCachedReport } from "./useReport";

/** A summary says when its report was corrected. The note comes only with the report, so that is loaded. */
export function useCorrectionOf({
  id,
  report: summary,
}: Check): Pick<Report, "revisedAt" | "note"> {
  const { data: report } = useCachedReport(id);
  const behind = (report?.revision ?? 1) < (summary?.revision ?? 1);
  useQuery({ ...reportQuery(id), enabled: behind });
  return report && !behind
    ? { revisedAt: report.revisedAt, note: report.note }
    : { revisedAt: summary?.revisedAt ?? null, note: null };
}
