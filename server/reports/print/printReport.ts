import type { Tender } from "../../checks/tender";
import { jobsOf, type WorkerPool } from "../../infra/workers/pool";
import type { PrintedReport } from "./printed";

const WRITER = new URL("writeReport.ts", import.meta.url);

/** In a worker, since a long report takes seconds. */
export function printReport(
  workers: WorkerPool,
  tender: Tender,
  report: PrintedReport,
): Promise<Uint8Array> {
  const run = jobsOf<typeof import("./writeReport")>(workers, WRITER);
  return run("writeReport", tender, report);
}
