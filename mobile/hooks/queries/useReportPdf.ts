import type { Check } from "@bidcheck/contract";
import { skipToken, useQuery } from "@tanstack/react-query";
import { pdfKeys } from "@/constants/queryKeys/pdfKeys";
import { downloadPdf, findSavedPdf } from "@/services/reportPdf";
import type { SavedFile } from "@/services/savedFiles/types";

interface ReportPdf {
  pdf?: SavedFile;
  /** Why no fresh copy came. */
  error: Error | null;
  retry: () => void;
}

// The share sheet takes the focus away and gives it back, which must not reload the page being read.
const ONCE_A_VISIT = { gcTime: 0, staleTime: Number.POSITIVE_INFINITY };

/** The saved copy at once, then a fresh one: the server's can change, as when a deadline is corrected. */
export function useReportPdf(checkId: string, check?: Check): ReportPdf {
  const reportId = check?.report?.id;
  const saved = useQuery({
    queryKey: pdfKeys.saved(checkId, reportId),
    queryFn: reportId ? () => findSavedPdf(checkId, reportId) : skipToken,
    ...ONCE_A_VISIT,
  });
  const fresh = useQuery({
    queryKey: pdfKeys.fresh(checkId, reportId),
    queryFn: check && reportId ? () => downloadPdf(check, reportId) : skipToken,
    enabled: !saved.isPending,
    ...ONCE_A_VISIT,
  });
  return {
    pdf: fresh.data ?? saved.data ?? undefined,
    error: fresh.error,
    retry: () => void fresh.refetch(),
  };
}
