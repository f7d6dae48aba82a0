import type { Readable } from "node:stream";
import type { Country, Excerpt } from "@bidcheck/contract";
import { jobsOf, type WorkerPool } from "../infra/workers/pool";
import { withScratchFile } from "../infra/workers/scratchFile";
import type { Container, ContainerFormat } from "./office/identify";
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

/** A file that cannot be read ends as `unreadable` or with a `FileProblem`, and never as an error. */
export interface Reading {
  /** The file is never held whole in the server's memory. */
  inspect(content: Readable, mimeType: string): Promise<FileFacts>;
  identify(content: Readable, format: ContainerFormat): Promise<Container>;
  makeExcerpts(
    file: DocumentFile,
    quotes: string[],
  ): Promise<(Excerpt | null)[]>;
  drawPage(
    file: DocumentFile,
    page: number,
    size?: PictureSize,
  ): Promise<DocumentFile | FileProblem>;
  locateQuotes(
    file: DocumentFile,
    quotes: CitedQuote[],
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

export function readingIn(workers: WorkerPool): Reading {
  const run = jobsOf<typeof import("./jobs")>(workers, JOBS);
  const { stepMs, recognitionMs } = workers.limits;
  return {
    inspect: (content, mimeType) =>
      withScratchFile(content, (file) =>
        run("inspect", file, mimeType, stepMs),
      ),
    identify: (content, format) =>
      withScratchFile(content, (file) => run("identify", file, format)),
    makeExcerpts: (file, quotes) => run("makeExcerpts", file, quotes, stepMs),
    drawPage: (file, page, size = "normal") =>
      run("drawPage", file, page, size, stepMs),
    locateQuotes: (file, quotes) => run("locateQuotes", file, quotes, stepMs),
    recognise: (picture, country, pass) =>
      run("recognise", picture, country, pass, recognitionMs),
    locateAmong: (words, quotes) => run("locateAmong", words, quotes),
  };
}
