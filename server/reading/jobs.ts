// What the worker processes run. The server calls it through reading.ts.
import {
  readScratchFile,
  type ScratchFile,
} from "../infra/workers/scratchFile";
import { readerFor } from "./formats";
import type { CitedQuote, DocumentFile, LocatedQuotes } from "./reader";

export async function countPages(
  file: ScratchFile,
  mimeType: string,
  stepMs: number,
): Promise<number> {
  const read = await readerFor(mimeType);
  return readScratchFile(
    file,
    async (pieces) => (await read(pieces, stepMs)).pageCount,
  );
}

export async function locateQuotes(
  { bytes, mimeType }: DocumentFile,
  quotes: CitedQuote[],
  stepMs: number,
): Promise<LocatedQuotes> {
  const document = await (await readerFor(mimeType))(bytes, stepMs);
  return {
    pageCount: document.pageCount,
    locations: await document.locateQuotes(quotes),
  };
}

export async function drawPage(
  { bytes, mimeType }: DocumentFile,
  page: number,
  stepMs: number,
): Promise<DocumentFile | null> {
  const document = await (await readerFor(mimeType))(bytes, stepMs);
  return document.drawPage(page);
}
