import type { Readable } from "node:stream";
import { type Check, type Finding, PDF_TYPE } from "@bidcheck/contract";
import { createWorkerPool, DEFAULT_LIMITS, type PoolLimits } from "./pool";
import { withScratchFile } from "./scratchFile";
import type { CitedQuote, DocumentFile, LocatedQuotes } from "./types";

export type * from "./types";

/**
 * A file that cannot be read ends as `unreadable`, 0 pages or null. Trouble that is not the
 * file's fault, such as a full queue, throws an `unavailable` ApiError instead.
 */
export interface PdfWorkshop {
  /** One location for each quote, in the same order. */
  locateQuotes(
    file: DocumentFile,
    quotes: CitedQuote[],
  ): Promise<LocatedQuotes>;
  /** 0 where nothing can be drawn. The PDF is never held whole in memory. */
  countPages(pdf: Readable): Promise<number>;
  renderPage(file: DocumentFile, page: number): Promise<DocumentFile | null>;
  writeReport(check: Check, findings: Finding[]): Promise<Uint8Array>;
  close(): Promise<void>;
}

export function createPdfWorkshop(
  limits: Partial<PoolLimits> = {},
): PdfWorkshop {
  const pool = createWorkerPool({ ...DEFAULT_LIMITS, ...limits });

  const locateQuotes: PdfWorkshop["locateQuotes"] = async (file, quotes) =>
    file.mimeType === PDF_TYPE
      ? pool.run("locateQuotes", file.bytes, quotes)
      : {
          pageCount: isPicture(file) ? 1 : 0,
          locations: quotes.map(() => ({ outcome: "unreadable" })),
        };

  return {
    locateQuotes,
    countPages: (pdf) =>
      withScratchFile(pdf, (file) => pool.run("countPages", file)),
    async renderPage(file, page) {
      if (file.mimeType === PDF_TYPE) {
        return pool.run("renderPdfPage", file.bytes, page);
      }
      return isPicture(file) && page === 1
        ? pool.run("renderPicture", file.bytes)
        : null;
    },
    writeReport: (check, findings) => pool.run("writeReport", check, findings),
    close: pool.close,
  };
}

function isPicture(file: DocumentFile): boolean {
  return file.mimeType.startsWith("image/");
}
