import type { Country, Excerpt } from "@bidcheck/contract";
import { jobsOf, type WorkerPool } from "../infra/workers/pool";
import type { LentFile } from "../infra/workers/scratchFile";
import type { Container, ContainerFormat } from "./office/identify";
import type { PageText } from "./quotes/page";
import type {
  CitedQuote,
  DocumentFile,
  FileFacts,
  LocatedQuotes,
  PictureSize,
  PlacedQuote,
  QuoteLocation,
  WhyUnreadable,
} from "./reader";
import type { Pass } from "./recognition/passes";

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
  drawPage(
    file: FileToRead,
    page: number,
    size?: PictureSize,
  ): Promise<DocumentFile | WhyUnreadable>;
  locateQuotes(
    file: FileToRead,
    quotes: CitedQuote[],
    country?: Country,
  ): Promise<LocatedQuotes>;
  /** Takes what `drawPage` gave. The tender's country tells which language to try first. */
  recognise(
    picture: DocumentFile,
    country: Country,
    pass: Pass,
  ): Promise<PageText>;
  /** Takes what `recognise` gave. */
  locateAmong(words: PageText, quotes: string[]): Promise<QuoteLocation[]>;
}

const JOBS = new URL("jobs.ts", import.meta.url);

type Jobs = typeof import("./jobs");

export function readingIn(workers: WorkerPool): Reading {
  const run = jobsOf<Jobs>(workers, JOBS);
  const runToEnd = jobsOf<Jobs>(workers, JOBS, { isWorthFinishing: true });
  const { stepMs, recognitionMs } = workers.limits;
  return {
    inspect: ({ lend, mimeType }) => run("inspect", lend, { mimeType, stepMs }),
    identify: (lend, format) => run("identify", lend, format),
    makeExcerpts: ({ lend, mimeType }, quotes, country) =>
      run("makeExcerpts", lend, { mimeType, stepMs }, quotes, country),
    drawPage: ({ lend, mimeType }, page, size = "normal") =>
      run("drawPage", lend, { mimeType, stepMs }, page, size),
    locateQuotes: ({ lend, mimeType }, quotes, country = "RO") =>
      run("locateQuotes", lend, { mimeType, stepMs }, quotes, country),
    recognise: (picture, country, pass) =>
      runToEnd("recognise", picture, country, pass, recognitionMs),
    locateAmong: (words, quotes) => run("locateAmong", words, quotes),
  };
}
