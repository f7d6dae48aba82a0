import { citationsOf } from "@bidcheck/contract";
import type { Tender } from "../../check-record/tender";
import { jobsOf, type WorkerPool } from "../../infra/workers/pool";
import type { PrintedReport } from "./printed";

const WRITER = new URL("writeReport.ts", import.meta.url);

/** About a second's work. A citation counts for its text and for its frame. */
const LONG_CHARACTERS = 250_000;
const FRAME_CHARACTERS = 300;

function isLong({ findings }: PrintedReport): boolean {
  let characters = 0;
  for (const finding of findings) {
    characters += finding.title.length + finding.recommendation.length;
    for (const { quote } of citationsOf(finding))
      characters += FRAME_CHARACTERS + (quote?.length ?? 0);
  }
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
