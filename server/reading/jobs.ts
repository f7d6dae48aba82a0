// What the worker processes run. The server calls it through reading.ts.
import { serialize } from "node:v8";
import {
  ACCEPTED_TYPES,
  type Country,
  type Excerpt,
  PDF_TYPE,
} from "@bidcheck/contract";
import type { PageWords } from "@bidcheck/contract/desk/reading";
import {
  readScratchFile,
  type ScratchFile,
} from "../infra/workers/scratchFile";
import { offeredPasses, offeredWords } from "./offeredWords";
import type { Container, ContainerFormat } from "./office/identify";
import { locateQuotes as locateOnPages } from "./quotes/locate";
import {
  type CitedQuote,
  type DocumentFile,
  type FileFacts,
  type KnownPages,
  type LocatedQuotes,
  type OpenDocument,
  type PictureSize,
  type PlacedQuote,
  type QuoteLocation,
  type Reader,
  unreadable,
  type WhyUnreadable,
  type WrittenWords,
} from "./reader";
import {
  clearestFirst,
  countedText,
  type RecognisedPage,
} from "./recognition/passes";

/** Imported on demand, so that a new worker loads only what it needs. */
async function readerFor(mimeType: string): Promise<Reader> {
  if (mimeType === PDF_TYPE) return (await import("./pdf/reader")).readPdf;
  if (mimeType.startsWith("image/"))
    return (await import("./picture/reader")).readPicture;
  if (mimeType === ACCEPTED_TYPES.docx)
    return (await import("./docx/reader")).readDocx;
  if (mimeType === ACCEPTED_TYPES.xlsx)
    return (await import("./xlsx/reader")).readXlsx;
  return async () => unreadable();
}

/** Loads what drawing a page needs, which takes several times as long as the drawing. */
export async function warmUp(): Promise<void> {
  const [{ compilePdfium }] = await Promise.all([
    import("./pdf/pdfium"),
    import("./pdf/draw"),
    readerFor(PDF_TYPE),
  ]);
  await compilePdfium();
}

export async function identify(
  file: ScratchFile,
  format: ContainerFormat,
): Promise<Container> {
  const { identifyContainer } = await import("./office/identify");
  return readScratchFile(file, (pieces) => identifyContainer(pieces, format));
}

interface Opening {
  mimeType: string;
  stepMs: number;
}

async function withDocument<T>(
  file: ScratchFile,
  { mimeType, stepMs }: Opening,
  use: (document: OpenDocument) => T | Promise<T>,
): Promise<T> {
  const read = await readerFor(mimeType);
  return readScratchFile(file, async (pieces) =>
    use(await read(pieces, stepMs)),
  );
}

export function inspect(file: ScratchFile, how: Opening): Promise<FileFacts> {
  return withDocument(file, how, ({ pageCount, problem }) => ({
    pageCount,
    problem,
  }));
}

export function locateQuotes(
  file: ScratchFile,
  how: Opening,
  quotes: CitedQuote[],
  country: Country,
  known?: KnownPages,
): Promise<LocatedQuotes> {
  return withDocument(file, how, async (document) => ({
    pageCount: document.pageCount,
    locations: await document.locateQuotes(quotes, country, known),
  }));
}

export function makeExcerpts(
  file: ScratchFile,
  how: Opening,
  quotes: PlacedQuote[],
  country: Country,
): Promise<(Excerpt | null)[]> {
  return withDocument(
    file,
    how,
    (document) => document.makeExcerpts?.(quotes, country) ?? [],
  );
}

export function readOfficeText(
  file: ScratchFile,
  how: Opening,
  country: Country,
): Promise<string> {
  return withDocument(file, how, async (document) =>
    JSON.stringify((await document.readOfficeText?.(country)) ?? null),
  );
}

export function drawPage(
  file: ScratchFile,
  how: Opening,
  page: number,
  size: PictureSize,
): Promise<DocumentFile | WhyUnreadable> {
  return withDocument(
    file,
    how,
    async (document) =>
      (await document.drawPage(page, size)) ?? document.problem ?? "damaged",
  );
}

export function readWords(
  file: ScratchFile,
  how: Opening,
  page: number,
): Promise<WrittenWords | WhyUnreadable> {
  return withDocument(file, how, async ({ readPage, problem }) => {
    const text = await readPage?.(page);
    return text
      ? {
          seen: serialize(text),
          offered: offeredWords(text),
          hidesText: text.hidesText,
        }
      : (problem ?? "damaged");
  });
}

export async function recognise(
  { bytes }: DocumentFile,
  country: Country,
  quick: RecognisedPage | undefined,
  limitMs: number,
): Promise<RecognisedPage[]> {
  return (await import("./recognition/recognise")).recognise(
    bytes,
    country,
    quick,
    limitMs,
  );
}

export async function wordsAmong(
  passes: RecognisedPage[],
): Promise<PageWords[]> {
  return offeredPasses(passes);
}

export async function locateAmong(
  passes: RecognisedPage[],
  quotes: PlacedQuote[],
): Promise<QuoteLocation[]> {
  const isFound = (one?: QuoteLocation): boolean => one?.outcome === "found";
  let best: QuoteLocation[] = [];
  for (const pass of clearestFirst(passes)) {
    const locations = await locateOnPages(
      { pageCount: 1, readPage: async () => countedText(pass) },
      quotes.map((quote) => ({ ...quote, page: 1 })),
    );
    best = locations.map(
      (location, at) =>
        [best[at], location].find(isFound) ?? best[at] ?? location,
    );
    if (best.every(isFound)) break;
  }
  return best;
}
