import type { Check } from "@bidcheck/contract";
import { useIsFocused } from "@react-navigation/native";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { pdfKeys } from "@/constants/queryKeys/pdfKeys";
import { REPORT_POLL_MS } from "@/constants/syncTimes";
import { useWords } from "@/hooks/useWords";
import { detailQuery } from "@/services/checks/queries";
import {
  downloadPdf,
  findSavedPdf,
  type SavedPdf,
  sharePdf,
} from "@/services/reportPdf";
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
  share: (pdf: SavedPdf) => void;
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
  const sharing = useMutation({ mutationFn: sharePdf });
  // Each load of the check replaces a copy that is behind, which must wait while the share sheet reads it.
  const watching = useIsFocused() && !sharing.isPending;
  useQuery({
    ...detailQuery(checkId),
    refetchInterval: watching && REPORT_POLL_MS,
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
    share: sharing.mutate,
  };
}
