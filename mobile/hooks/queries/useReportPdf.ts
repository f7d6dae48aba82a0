import type { Check } from "@bidcheck/contract";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { pdfKeys } from "@/constants/queryKeys/pdfKeys";
import { useWords } from "@/hooks/useWords";
import { downloadPdf, findSavedPdf, type SavedPdf } from "@/services/reportPdf";
import { editionOf, lagOf, type PdfLag } from "@/services/reports/pdfEdition";
import { tickQueue } from "@/services/ticks";
import { useCachedReport } from "./useReport";

export interface ReportPdf {
  pdf?: SavedPdf;
  /** What the device knows and the PDF lacks. */
  outdated: Exclude<PdfLag, "unknown"> | null;
  updating: boolean;
  /** Why no fresh copy came. */
  error: Error | null;
  retry: () => void;
}

// The share sheet takes the focus away and gives it back, which must not reload the page being read.
const ONCE_A_VISIT = { gcTime: 0, staleTime: Number.POSITIVE_INFINITY };

/** The saved copy at once, then a fresh one: only the server knows whether the provider has replaced its own. */
export function useReportPdf(checkId: string, check?: Check): ReportPdf {
  const { language } = useWords();
  const reportId = check?.report?.id;
  const saved = useQuery({
    queryKey: pdfKeys.saved(checkId, reportId),
    queryFn: reportId ? () => findSavedPdf(reportId) : skipToken,
    ...ONCE_A_VISIT,
  });
  const fresh = useQuery({
    queryKey: pdfKeys.fresh(checkId, reportId),
    queryFn: reportId ? () => downloadPdf(checkId, reportId) : skipToken,
    enabled: !saved.isPending,
    ...ONCE_A_VISIT,
  });
  const { data: report } = useCachedReport(checkId);
  const hasQueuedTicks = useStore(tickQueue.changes, (changes) =>
    [...changes.values()].some((change) => change.checkId === checkId),
  );
  const pdf = fresh.data ?? saved.data ?? undefined;
  const lag =
    pdf && check
      ? lagOf(pdf.edition, editionOf(language, check, report), hasQueuedTicks)
      : null;
  return {
    pdf,
    outdated: lag === "unknown" ? null : lag,
    updating: fresh.isFetching,
    error: fresh.error,
    retry: () => void fresh.refetch(),
  };
}
