import type { Check } from "@bidcheck/contract";
import { strings } from "@/constants/strings";
import type { LocalData } from "@/services/localData/types";
import { showToast } from "@/services/toast";
import { pdfFileName } from "@/utils/pdfFile";
import { shelf } from "./shelf";
import type { SavedPdf } from "./types";

export const findSavedPdf = shelf.find;

export function downloadPdf(
  { id, tenderRef }: Check,
  reportId: string,
): Promise<SavedPdf> {
  const name = pdfFileName(strings.reportPdf.fileName(tenderRef));
  return shelf.download(id, `reports/${reportId}/pdf`, name);
}

export function sharePdf(pdf: SavedPdf): Promise<void> {
  return shelf.share(pdf).catch(() => showToast(strings.reportPdf.shareFailed));
}

export const savedPdfs: LocalData = {
  wipe: () => shelf.remove(() => true),
  dropChecks: (fateOf) => shelf.remove((checkId) => Boolean(fateOf(checkId))),
};
