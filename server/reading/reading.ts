import type { Country, Excerpt } from "@bidcheck/contract";
import type { PageWords } from "@bidcheck/contract/desk/reading";
import { jobsOf, type WorkerPool } from "../infra/workers/pool";
import type { Job } from "../infra/workers/process";
import type { LentFile } from "../infra/workers/scratchFile";
import type { Container, ContainerFormat } from "./office/identify";
import type {
  CitedQuote,
  DocumentFile,
  FileFacts,
  KnownPages,
  LocatedQuotes,
  PictureSize,
  PlacedQuote,
  QuoteLocation,
  WhyUnreadable,
  WrittenWords,
} from "./reader";
import type { RecognisedPage } from "./recognition/passes";

export interface FileToRead {
  mimeType: string;
  lend: LentFile;
}

/** A file that cannot be read ends as `unreadable` or with a `WhyUnreadable`, and never as an error. */
export interface Reading {
  inspect(file: FileToRead): Promise<FileFacts>;
  identify(file: LentFile, format: ContainerFormat): Promise<Container>;
  makeExcerpts(
    file: FileToRead,
    quotes: PlacedQuote[],
    country: Country,
  ): Promise<(Excerpt | null)[]>;
  /** An `OfficeText` or null, as JSON. */
  readOfficeText(file: FileToRead, country: Country): Promise<string>;
  drawPage(
    file: FileToRead,
    page: number,
    size?: PictureSize,
  ): Promise<DocumentFile | WhyUnreadable>;
  locateQuotes(
    file: FileToRead,
    quotes: CitedQuote[],
    country: Country,
    known?: KnownPages,
  ): Promise<LocatedQuotes>;
  readWords(
    file: FileToRead,
    page: number,
  ): Promise<WrittenWords | WhyUnreadable>;
  /** Takes what `drawPage` gave, and for the second pass the first. The country tells which language to try first. */
  recognise(
    picture: DocumentFile,
    country: Country,
    quick?: RecognisedPage,
  ): Promise<RecognisedPage[]>;
  wordsAmong(passes: RecognisedPage[]): Promise<PageWords[]>;
  locateAmong(
    passes: RecognisedPage[],
    quotes: PlacedQuote[],
  ): Promise<QuoteLocation[]>;
}

const JOBS = new URL("jobs.ts", import.meta.url);

type Jobs = typeof import("./jobs");

export const WARM_UP: Job = [JOBS.href, "warmUp" satisfies keyof Jobs, []];

export function readingIn(workers: WorkerPool): Reading {
  const run = jobsOf<Jobs>(workers, JOBS);
  const runToEnd = jobsOf<Jobs>(workers, JOBS, {
    isLong: true,
    isWorthFinishing: true,
  });
  const { stepMs, recognitionMs } = workers.limits;
  return {
    inspect: ({ lend, mimeType }) => run("inspect", lend, { mimeType, stepMs }),
    identify: (lend, format) => run("identify", lend, format),
    makeExcerpts: ({ lend, mimeType }, quotes, country) =>
      run("makeExcerpts", lend, { mimeType, stepMs }, quotes, country),
    readOfficeText: ({ lend, mimeType }, country) =>
      run("readOfficeText", lend, { mimeType, stepMs }, country),
    drawPage: ({ lend, mimeType }, page, size = "normal") =>
      run("drawPage", lend, { mimeType, stepMs }, page, size),
    locateQuotes: ({ lend, mimeType }, quotes, country, known) =>
      run("locateQuotes", lend, { mimeType, stepMs }, quotes, country, known),
    readWords: ({ lend, mimeType }, page) =>
      run("readWords", lend, { mimeType, stepMs }, page),
    recognise: (picture, country, quick) =>
      runToEnd("recognise", picture, country, quick, recognitionMs),
    wordsAmong: (passes) => run("wordsAmong", passes),
    locateAmong: (passes, quotes) => run("locateAmong", passes, quotes),
  };
}
