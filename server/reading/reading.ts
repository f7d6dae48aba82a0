import type { Readable } from "node:stream";
import { jobsOf, type WorkerPool } from "../infra/workers/pool";
import { withScratchFile } from "../infra/workers/scratchFile";
import type { CitedQuote, DocumentFile, LocatedQuotes } from "./reader";

/** A file that cannot be read ends as `unreadable`, 0 pages or null, and never as an error. */
export interface Reading {
  /** The file is never held whole in the server's memory. */
  countPages(content: Readable, mimeType: string): Promise<number>;
  drawPage(file: DocumentFile, page: number): Promise<DocumentFile | null>;
  locateQuotes(
    file: DocumentFile,
    quotes: CitedQuote[],
  ): Promise<LocatedQuotes>;
}

const JOBS = new URL("jobs.ts", import.meta.url);

export function readingIn(workers: WorkerPool): Reading {
  const run = jobsOf<typeof import("./jobs")>(workers, JOBS);
  const { stepMs } = workers.limits;
  return {
    countPages: (content, mimeType) =>
      withScratchFile(content, (file) =>
        run("countPages", file, mimeType, stepMs),
      ),
    drawPage: (file, page) => run("drawPage", file, page, stepMs),
    locateQuotes: (file, quotes) => run("locateQuotes", file, quotes, stepMs),
  };
}
