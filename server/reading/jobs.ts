// What the worker processes run. The server calls it through reading.ts.
import {
  readScratchFile,
  type ScratchFile,
} from "../infra/workers/scratchFile";
import { readerFor } from "./formats";
import type {
  CitedQuote,
  DocumentFile,
  FileFacts,
  FileProblem,
  LocatedQuotes,
  PictureSize,
} from "./reader";

export async function inspect(
  file: ScratchFile,
  mimeType: string,
  stepMs: number,
): Promise<FileFacts> {
  const read = await readerFor(mimeType);
  return readScratchFile(file, async (pieces) => {
    const { pageCount, problem } = await read(pieces, stepMs);
    return { pageCount, problem };
  });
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
  size: PictureSize,
  stepMs: number,
): Promise<DocumentFile | FileProblem> {
  const document = await (await readerFor(mimeType))(bytes, stepMs);
  return (await document.drawPage(page, size)) ?? document.problem ?? "damaged";
}
