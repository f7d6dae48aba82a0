import type { Check } from "@bidcheck/contract";
import { call } from "@/api/client";
import { ApiError } from "@/api/errors";
import { strings } from "@/constants/strings";
import { isWholePdf, pdfFileName } from "@/utils/pdfFile";
import { saveFile } from "./savedFiles";
import { fileStore } from "./savedFiles/fileStore";
import type { SavedFile, Source } from "./savedFiles/types";
import { showToast } from "./toast";

/** The newest copy: a corrected tender reference gives the next one another name. */
export async function findSavedPdf(
  checkId: string,
  reportId: string,
): Promise<SavedFile | null> {
  const source: Source = { checkId, kind: "report", id: reportId };
  let newest: SavedFile | null = null;
  for (const name of await fileStore.names(source)) {
    const copy = await fileStore.find(source, name);
    if (copy && copy.savedAt >= (newest?.savedAt ?? 0)) newest = copy;
  }
  return newest;
}

/** Replaces the saved copy, but only with a whole PDF. */
export async function downloadPdf(
  { id: checkId, tenderRef }: Check,
  reportId: string,
): Promise<SavedFile> {
  const bytes = new Uint8Array(
    await call(`reports/${reportId}/pdf`, (response) => response.arrayBuffer()),
  );
  if (!isWholePdf(bytes)) throw new ApiError("unreachable");
  const name = pdfFileName(strings.reportPdf.fileName(tenderRef));
  return saveFile({ checkId, kind: "report", id: reportId }, name, bytes);
}

export function sharePdf(pdf: SavedFile): Promise<void> {
  return fileStore
    .sharePdf(pdf)
    .catch(() => showToast(strings.reportPdf.shareFailed));
}
