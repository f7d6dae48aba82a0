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
export function useOpenRejections(check: Check): number {
  const { data } = useCachedReport(check.id);
  const { fixed, total } = useProgress(data?.findings ?? [], "rejection_risk");
  if (!check.report) return 0;
  // Until a correction has loaded, only the summary knows of it.
  return data && data.revision >= check.report.revision
    ? total - fixed
    : check.report.openRejection;
}
