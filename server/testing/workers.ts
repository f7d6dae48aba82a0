import { createWorkerPool } from "../infra/workers/pool";

const idle = [];

/** A worker process takes seconds to start, so those that a server leaves idle serve the next. */
export function borrowWorkers() {
  const pool = idle.pop() ?? createWorkerPool();
  let running = 0;
  let isReturned = false;
  return {
    ...pool,
    run(...job) {
      running += 1;
      return pool.run(...job).finally(() => {
        running -= 1;
      });
    },
    async close() {
      if (isReturned) return;
      isReturned = true;
      if (running > 0 || pool.underWay.size > 0) await pool.close();
      else idle.push(pool);
    },
  };
}
