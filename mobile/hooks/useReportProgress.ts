import type { Category, Check, Finding } from "@bidcheck/contract";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { tickQueue } from "@/services/ticks";
import { type Progress, progressOf } from "@/services/ticks/overlay";
import { useCachedReport } from "./queries/useReport";

export function useProgress(
  findings: readonly Finding[],
  category: Category,
): Progress {
  return useStore(
    tickQueue.changes,
    useShallow((changes) => progressOf(findings, category, changes)),
  );
}

/**
 * Counted from the report wherever it is on the device, so the two cannot disagree. A summary that
 * differs from the report makes the report load again: see `services/reports/offlineReports`.
 */
export function useOpenCounts({
  id,
  report,
}: Check): Record<"rejection_risk" | "to_check", number> {
  const { data } = useCachedReport(id);
  const findings = data?.findings ?? [];
  const risks = useProgress(findings, "rejection_risk");
  const toCheck = useProgress(findings, "to_check");
  // Until a correction has loaded, only the summary knows of it.
  return data && report && data.revision >= report.revision
    ? {
        rejection_risk: risks.total - risks.fixed,
        to_check: toCheck.total - toCheck.fixed,
      }
    : {
        rejection_risk: report?.openRejection ?? 0,
        to_check: report?.openToCheck ?? 0,
      };
}
