import { createWorkerPool } from "../../infra/workers/pool";
import { readingIn } from "../reading";

export function startReading(limits = {}) {
  const workers = createWorkerPool({ workers: 1, ...limits });
  return { ...readingIn(workers), workers, close: workers.close };
}
