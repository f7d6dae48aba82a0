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
  LocatedQuotes,
  OpenDocument,
  PictureSize,
  QuoteLocation,
  WhyUnreadable,
} from "./reader";
import type { Pass } from "./recognition/passes";

export async function identify(
  file: ScratchFile,
  format: ContainerFormat,
): Promise<Container> {
  const { identifyContainer } = await import("./office/identify");
  return readScratchFile(file, (pieces) => identifyContainer(pieces, format));
}

async function withDocument<T>(
  file: ScratchFile,
  mimeType: string,
  stepMs: number,
  use: (document: OpenDocument) => T | Promise<T>,
): Promise<T> {
  const read = await readerFor(mimeType);
  return readScratchFile(file, async (pieces) =>
    use(await read(pieces, stepMs)),
  );
}

export function inspect(
  file: ScratchFile,
  mimeType: string,
  stepMs: number,
): Promise<FileFacts> {
  return withDocument(file, mimeType, stepMs, ({ pageCount, problem }) => ({
    pageCount,
    problem,
  }));
}

export function locateQuotes(
  file: ScratchFile,
  mimeType: string,
  quotes: CitedQuote[],
  stepMs: number,
): Promise<LocatedQuotes> {
  return withDocument(file, mimeType, stepMs, async (document) => ({
    pageCount: document.pageCount,
    locations: await document.locateQuotes(quotes),
  }));
}

export function makeExcerpts(
  file: ScratchFile,
  mimeType: string,
  quotes: string[],
  stepMs: number,
): Promise<(Excerpt | null)[]> {
  return withDocument(
    file,
    mimeType,
    stepMs,
    (document) => document.makeExcerpts?.(quotes) ?? [],
  );
}

export function drawPage(
  file: ScratchFile,
  mimeType: string,
  page: number,
  size: PictureSize,
  stepMs: number,
): Promise<DocumentFile | WhyUnreadable> {
  return withDocument(
    file,
    mimeType,
    stepMs,
    async (document) =>
      (await document.drawPage(page, size)) ?? document.problem ?? "damaged",
  );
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
