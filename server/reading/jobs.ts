// What the worker processes run. The server calls it through reading.ts.
import type { Country, Excerpt } from "@bidcheck/contract";
import {
  readScratchFile,
  type ScratchFile,
} from "../infra/workers/scratchFile";
import { readerFor } from "./formats";
import type { Container, ContainerFormat } from "./office/identify";
import { locateQuotes as locateOnPages } from "./quotes/locate";
import type { PageText } from "./quotes/page";
import type {
  CitedQuote,
  DocumentFile,
  FileFacts,
  FileProblem,
  LocatedQuotes,
  PictureSize,
  QuoteLocation,
} from "./reader";
import type { Pass } from "./recognition/passes";

export async function identify(
  file: ScratchFile,
  format: ContainerFormat,
): Promise<Container> {
  const { identifyContainer } = await import("./office/identify");
  return readScratchFile(file, (pieces) => identifyContainer(pieces, format));
}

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

export async function makeExcerpts(
  { bytes, mimeType }: DocumentFile,
  quotes: string[],
  stepMs: number,
): Promise<(Excerpt | null)[]> {
  const document = await (await readerFor(mimeType))(bytes, stepMs);
  return (await document.makeExcerpts?.(quotes)) ?? [];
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

export async function recognise(
  { bytes }: DocumentFile,
  country: Country,
  pass: Pass,
  limitMs: number,
): Promise<PageText> {
  return (await import("./recognition/recognise")).recognise(
    bytes,
    country,
    pass,
    limitMs,
  );
}

export function locateAmong(
  words: PageText,
  quotes: string[],
): Promise<QuoteLocation[]> {
  return locateOnPages(
    { pageCount: 1, readPage: async () => words },
    quotes.map((quote) => ({ page: 1, quote })),
  );
}
