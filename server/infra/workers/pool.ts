import { createRequire } from "node:module";
import { availableParallelism, tmpdir } from "node:os";
import { fileURLToPath, pathToFileURL } from "node:url";
import workerpool, { type Pool } from "workerpool";
import { ApiError } from "../errors";

export interface PoolLimits {
  workers: number;
  waitingJobs: number;
  /** For a whole job, its wait in the queue included. */
  jobMs: number;
  /** For opening a file, or reading or drawing one page. */
  stepMs: number;
  /** For one pass of character recognition over one page. */
  recognitionMs: number;
  /** After this a request starts to recognise no further page, so that no proxy gives up on it. */
  recognitionRequestMs: number;
  idleMs: number;
  /** For WebAssembly, and as much again for JavaScript. */
  memoryMegabytes: number;
}

const DEFAULT_LIMITS: PoolLimits = {
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  waitingJobs: 64,
  jobMs: 120_000,
  stepMs: 10_000,
  recognitionMs: 60_000,
  recognitionRequestMs: 40_000,
  idleMs: 30_000,
  memoryMegabytes: 768,
};

const WASM_PAGES_PER_MEGABYTE = 16;
/** Steady traffic never leaves the pool idle, so older workers end at its next pause. */
const WORKER_LIFETIME_MS = 5 * 60_000;

/** workerpool would wait for ever for a worker that something else has already ended. */
const EXIT_WAIT_MS = 3_000;

/** Trouble that is not a file's fault, such as a full queue, throws an `unavailable` ApiError. */
export interface WorkerPool {
  limits: PoolLimits;
  /** Calls a function that the module exports, in a worker process. */
  run(module: URL, name: string, args: unknown[]): Promise<unknown>;
  close(): Promise<void>;
}

type Job = (...args: never[]) => Promise<unknown>;

/** `run`, typed by the module's exports. */
export function jobsOf<Jobs extends Record<keyof Jobs, Job>>(
  pool: WorkerPool,
  module: URL,
): <Name extends keyof Jobs & string>(
  name: Name,
  ...args: Parameters<Jobs[Name]>
) => ReturnType<Jobs[Name]> {
  return (name, ...args) => pool.run(module, name, args) as never;
}

// Processes, not threads: only they can cap WebAssembly memory and contain a native crash.
function startPool(limits: PoolLimits): Pool {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx"));
  return workerpool.pool(fileURLToPath(new URL("worker.ts", import.meta.url)), {
    workerType: "process",
    maxWorkers: limits.workers,
    maxQueueSize: limits.waitingJobs,
    // Piped and dropped, since a library's warning could quote a document.
    emitStdStreams: true,
    forkOpts: {
      serialization: "advanced",
      // Ctrl-C must not end a job that shutdown waits for. A worker still ends with the server.
      detached: true,
      // What parses strangers' files gets none of the server's keys.
      env: { TMPDIR: tmpdir() },
      execArgv: [
        `--import=${tsx}`,
        `--max-old-space-size=${limits.memoryMegabytes}`,
        `--wasm-max-mem-pages=${limits.memoryMegabytes * WASM_PAGES_PER_MEGABYTE}`,
      ],
    },
  });
}

export function createWorkerPool(given: Partial<PoolLimits> = {}): WorkerPool {
  const limits = { ...DEFAULT_LIMITS, ...given };
  let current: { pool: Pool; startedAt: number } | undefined;
  let unfinished = 0;
  let closed = false;
  let idleTimer: NodeJS.Timeout | undefined;
  let ending: Promise<unknown> = Promise.resolve();

  function endWorkers(): void {
    clearTimeout(idleTimer);
    const ended = current?.pool.terminate(true, EXIT_WAIT_MS);
    ending = Promise.allSettled([ending, ended]).then(() => undefined);
    current = undefined;
  }

  function rest(): void {
    if (!current) return;
    if (Date.now() - current.startedAt > WORKER_LIFETIME_MS) endWorkers();
    else idleTimer = setTimeout(endWorkers, limits.idleMs);
  }

  return {
    limits,
    async run(module, name, args) {
      let deadline: NodeJS.Timeout | undefined;
      clearTimeout(idleTimer);
      unfinished += 1;
      try {
        if (closed) throw new Error("The workers are closed");
        current ??= { pool: startPool(limits), startedAt: Date.now() };
        const job = current.pool.exec("run", [module.href, name, args]);
        deadline = setTimeout(() => job.cancel(), limits.jobMs);
        return await job;
      } catch (cause) {
        // A job answers for a bad file itself, so whatever is thrown is our own trouble.
        throw new ApiError(
          "unavailable",
          "Documents cannot be processed right now. Try again shortly.",
          {},
          cause,
        );
      } finally {
        clearTimeout(deadline);
        unfinished -= 1;
        if (unfinished === 0) rest();
      }
    },
    async close() {
      closed = true;
      endWorkers();
      await ending;
    },
  };
}
