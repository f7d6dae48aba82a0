import type { Check } from "@bidcheck/contract";
import { call } from "@/api/client";
import { ApiError } from "@/api/errors";
import { pdfKeys } from "@/constants/queryKeys/pdfKeys";
import { wordsStore } from "@/lib/wordsStore";
import { safeFileName } from "@/utils/fileName";
import { isWholePdf } from "@/utils/pdfFile";
import { cachedCheck, detailQuery } from "./checks/queries";
import { queryClient } from "./queryClient";
import { editionOf, lagOf } from "./reports/pdfEdition";
import { cachedReport, reportQuery } from "./reports/query";
import { saveFile } from "./savedFiles";
import { fileStore } from "./savedFiles/fileStore";
import type { SavedFile, Source } from "./savedFiles/types";
import { tickQueue } from "./ticks";
import { showToast } from "./toast";

export type SavedPdf = SavedFile & Pick<Source, "edition">;

function isPdfOf(source: Source, reportId: string): boolean {
  return source.kind === "report" && source.id === reportId;
}

/** The newest copy, since a kill may come between saving one and removing the one before. */
export async function findSavedPdf(reportId: string): Promise<SavedPdf | null> {
  let newest: SavedPdf | null = null;
  for (const source of await fileStore.sources()) {
    if (!isPdfOf(source, reportId)) continue;
    for (const name of await fileStore.names(source)) {
      const copy = await fileStore.find(source, name);
      if (copy && copy.savedAt >= (newest?.savedAt ?? 0))
        newest = { ...copy, edition: source.edition };
    }
  }
  return newest;
}

/** Replaces the saved copy, but only with a whole PDF. */
export async function downloadPdf(
  checkId: string,
  reportId: string,
): Promise<SavedPdf> {
  // So that the PDF holds this device's ticks, and the device knows what the PDF holds.
  await tickQueue.flush();
  await Promise.all([
    queryClient.prefetchQuery(detailQuery(checkId)),
    queryClient.prefetchQuery(reportQuery(checkId)),
  ]);
  const check = cachedCheck(checkId);
  if (!check?.report) throw new ApiError("not_found");
  const words = wordsStore.getState();
  const edition = editionOf(words.language, check, cachedReport(checkId));

  const bytes = new Uint8Array(
    await call(`reports/${reportId}/pdf`, (response) => response.arrayBuffer()),
  );
  if (!isWholePdf(bytes)) throw new ApiError("unreachable");
  const name = safeFileName(
    `${words.reportPdf.fileName({ tenderRef: check.tenderRef })}.pdf`,
  );
  const saved = await saveFile(
    { checkId, kind: "report", id: reportId, edition },
    name,
    bytes,
  );
  await fileStore
    .remove((other) => isPdfOf(other, reportId) && other.edition !== edition)
    .catch(() => {});
  return { ...saved, edition };
}

function downloadUnasked(checkId: string, reportId: string): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: pdfKeys.fresh(checkId, reportId),
    queryFn: () => downloadPdf(checkId, reportId),
    gcTime: 0,
  });
}

/** A copy that names or quotes a removed file goes at once, whether or not another can be had. */
export async function withdrawSavedPdf({ id, report }: Check): Promise<void> {
  if (!report || !(await findSavedPdf(report.id))) return;
  await fileStore.remove((source) => isPdfOf(source, report.id));
  queryClient.setQueryData(
    pdfKeys.saved(id, report.id),
    (shown) => shown && null,
  );
  queryClient
    .getQueryCache()
    .find({ queryKey: pdfKeys.fresh(id, report.id) })
    ?.setState({ data: undefined, status: "pending" });
  void downloadUnasked(id, report.id);
}

/** Replaces each saved PDF that has fallen behind, so that the right one is there when the signal is not. */
export async function refreshSavedPdfs(checks: Check[]): Promise<void> {
  // A download loads its check, which must not ask for another download.
  const idle = checks.filter(
    ({ id, report }) =>
      queryClient.getQueryState(pdfKeys.fresh(id, report?.id))?.fetchStatus !==
      "fetching",
  );
  const sources = await fileStore.sources();
  for (const check of idle) {
    const reportId = check.report?.id;
    if (!reportId) continue;
    const { language } = wordsStore.getState();
    const current = editionOf(language, check, cachedReport(check.id));
    if (
      sources.some(
        (saved) => isPdfOf(saved, reportId) && lagOf(saved.edition, current),
      )
    ) {
      await downloadUnasked(check.id, reportId);
    }
  }
}

export function sharePdf(pdf: SavedFile): Promise<void> {
  return fileStore
    .sharePdf(pdf)
    .catch(() => showToast((words) => words.reportPdf.shareFailed));
}
