import { PDF_TYPE } from "@bidcheck/contract";
import { createStore, delMany, get, keys, set } from "idb-keyval";
import { call } from "@/api/client";
import { ApiError } from "@/api/errors";
import { isWholePdf, PDF_EDGE_BYTES } from "@/utils/pdfFile";
import type { PdfShelf, SavedPdf } from "./types";

interface Stored extends Omit<SavedPdf, "uri"> {
  bytes: Uint8Array<ArrayBuffer>;
}

const reports = createStore("reports", "pdf");
/** By check. An entry is made when a download starts, and `remove` takes it away. */
const opened = new Map<string, { pdf: SavedPdf; file: File }[]>();

function open(checkId: string, { bytes, ...about }: Stored): SavedPdf {
  const file = new File([bytes], about.name, { type: PDF_TYPE });
  const pdf = { ...about, uri: URL.createObjectURL(file) };
  // The copy before stays, since the screen still shows it.
  const [shown, ...older] = opened.get(checkId) ?? [];
  for (const one of older) URL.revokeObjectURL(one.pdf.uri);
  opened.set(checkId, [{ pdf, file }, ...(shown ? [shown] : [])]);
  return pdf;
}

export const shelf: PdfShelf = {
  async find(checkId) {
    const stored = await get<Stored>(checkId, reports);
    return stored ? open(checkId, stored) : null;
  },

  async download(checkId, path, name) {
    opened.set(checkId, opened.get(checkId) ?? []);
    const bytes = new Uint8Array(
      await call(path, (response) => response.arrayBuffer()),
    );
    const head = bytes.subarray(0, PDF_EDGE_BYTES);
    const whole = isWholePdf(head, bytes.subarray(-PDF_EDGE_BYTES));
    if (!whole || !opened.has(checkId)) throw new ApiError("unreachable");
    const stored = { bytes, name, savedAt: Date.now() };
    const pdf = open(checkId, stored);
    // With storage full it can still be read and shared now.
    await set(checkId, stored, reports).catch(() => {});
    return pdf;
  },

  async share({ uri, name }) {
    const files = [...opened.values()]
      .flat()
      .filter(({ pdf }) => pdf.uri === uri)
      .map(({ file }) => file);
    if (!navigator.canShare?.({ files })) {
      const link = document.createElement("a");
      return Object.assign(link, { href: uri, download: name }).click();
    }
    await navigator.share({ files }).catch((error: Error) => {
      // That is the user closing the sheet.
      if (error.name !== "AbortError") throw error;
    });
  },

  async remove(which) {
    for (const [checkId, copies] of opened) {
      if (!which(checkId)) continue;
      opened.delete(checkId);
      for (const { pdf } of copies) URL.revokeObjectURL(pdf.uri);
    }
    await delMany((await keys<string>(reports)).filter(which), reports);
  },
};
