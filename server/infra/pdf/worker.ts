import type { Check, Finding } from "@bidcheck/contract";
import workerpool from "workerpool";
import { openPdf } from "./pdfium";
import { readScratchFile, type ScratchFile } from "./scratchFile";
import type { CitedQuote, DocumentFile, LocatedQuotes } from "./types";

const stepMs = Number(process.argv[2]);

// Each job imports its own libraries, so that a new worker loads only what it needs.
const jobs = {
  countPages(file: ScratchFile): Promise<number> {
    return readScratchFile(
      file,
      async (pieces) => (await openPdf(pieces, stepMs)).pageCount,
    );
  },

  async locateQuotes(
    bytes: Uint8Array,
    quotes: CitedQuote[],
  ): Promise<LocatedQuotes> {
    const { pageCount, withPage } = await openPdf(bytes, stepMs);
    if (quotes.length === 0) return { pageCount, locations: [] };
    const { readPageText } = await import("./pageText");
    const { locateQuotes } = await import("./quotes/locate");
    const locations = await locateQuotes(
      { pageCount, readPage: (page) => withPage(page, readPageText) },
      quotes,
    );
    return { pageCount, locations };
  },

  async renderPdfPage(
    bytes: Uint8Array,
    page: number,
  ): Promise<DocumentFile | null> {
    const { renderPdfPage } = await import("./pageImage");
    return renderPdfPage(await openPdf(bytes, stepMs), page);
  },

  async renderPicture(bytes: Uint8Array): Promise<DocumentFile | null> {
    const { renderPicture } = await import("./pageImage");
    return renderPicture(bytes);
  },

  async writeReport(check: Check, findings: Finding[]): Promise<Uint8Array> {
    const { writeReport } = await import("./report/writeReport");
    return writeReport(check, findings);
  },
};

export type Jobs = typeof jobs;

workerpool.worker(jobs);
