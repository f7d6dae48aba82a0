import type { Tender } from "../../check-record/tender";
import { jobsOf, type WorkerPool } from "../../infra/workers/pool";
import type { PrintedReport } from "./printed";

const WRITER = new URL("writeReport.ts", import.meta.url);

/** About a second's work. A finding counts for its text and for its frame. */
const LONG_CHARACTERS = 250_000;
const FRAME_CHARACTERS = 300;

function isLong({ findings }: PrintedReport): boolean {
  let characters = 0;
  for (const { title, quote, recommendation } of findings)
    characters += FRAME_CHARACTERS + `${title}${quote}${recommendation}`.length;
  return characters > LONG_CHARACTERS;
}

/** In a worker, since a long report takes seconds. */
export function printReport(
  workers: WorkerPool,
  tender: Tender,
  report: PrintedReport,
): Promise<Uint8Array> {
  const run = jobsOf<typeof import("./writeReport")>(workers, WRITER, {
    isLong: isLong(report),
  });
  return run("writeReport", tender, report);
}
