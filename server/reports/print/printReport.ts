import type { Finding } from "@bidcheck/contract";
import { jobsOf, type WorkerPool } from "../../infra/workers/pool";
import type { PrintedCheck } from "./writeReport";

const WRITER = new URL("writeReport.ts", import.meta.url);

/** In a worker, since a long report takes seconds. */
export function printReport(
  workers: WorkerPool,
  check: PrintedCheck,
  findings: Finding[],
): Promise<Uint8Array> {
  const run = jobsOf<typeof import("./writeReport")>(workers, WRITER);
  return run("writeReport", check, findings);
}
