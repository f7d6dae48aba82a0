// One worker process. It starts with its first job or ahead of it, and ends when it is idle or old.
import { addAbortListener } from "node:events";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { fileURLToPath, pathToFileURL } from "node:url";
import workerpool, { type Pool } from "workerpool";
import { MINUTE_MS } from "../time";

export interface ProcessLimits {
  idleMs: number;
  /** How long an aborted job may still run. Ending it sooner would not pay for the new process. */
  graceMs: number;
  /** For WebAssembly, and as much again for JavaScript. */
  memoryMegabytes: number;
}

export type Job = [moduleUrl: string, name: string, args: unknown[]];

export interface WorkerProcess {
  /** One job at a time. */
  run(job: Job, signal: AbortSignal): Promise<unknown>;
  /** Starts the process with this job if there is none. One that has had no other job is kept for longer. */
  getReady(warmUp: Job): void;
  /** The running job fails, and the next one gets a new process. */
  end(): Promise<unknown>;
}

const WASM_PAGES_PER_MEGABYTE = 16;
/** Steady traffic never leaves a worker idle, so an older one ends after its job. */
const LIFETIME_MS = 5 * MINUTE_MS;
/** workerpool would wait for ever for a worker that something else has already ended. */
const EXIT_WAIT_MS = 3_000;

// A process, not a thread: only it can cap WebAssembly memory and contain a native crash.
function start({ memoryMegabytes }: ProcessLimits): Pool {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx"));
  return workerpool.pool(fileURLToPath(new URL("worker.ts", import.meta.url)), {
    workerType: "process",
    maxWorkers: 1,
    // A busy worker does not hear the request to end, and is killed after this.
    workerTerminateTimeout: 1,
    // Piped and dropped, since a library's warning could quote a document.
    emitStdStreams: true,
    forkOpts: {
      serialization: "advanced",
      // Ctrl-C must not end a job that shutdown waits for. A worker still ends with the server.
      detached: true,
      // What parses strangers' files gets none of the server's keys.
      env: { TMPDIR: tmpdir(), WORKER_MEGABYTES: String(memoryMegabytes) },
      execArgv: [
        `--import=${tsx}`,
        `--max-old-space-size=${memoryMegabytes}`,
        `--wasm-max-mem-pages=${memoryMegabytes * WASM_PAGES_PER_MEGABYTE}`,
      ],
    },
  });
}

export function createWorkerProcess(limits: ProcessLimits): WorkerProcess {
  let current:
    | { pool: Pool; startedAt: number; isUnused?: boolean }
    | undefined;
  let endTimer: NodeJS.Timeout | undefined;
  let ending: Promise<unknown> = Promise.resolve();

  function end(): Promise<unknown> {
    clearTimeout(endTimer);
    const ended = current?.pool.terminate(true, EXIT_WAIT_MS);
    current = undefined;
    ending = Promise.allSettled([ending, ended]).then(() => undefined);
    return ending;
  }

  function rest(): void {
    clearTimeout(endTimer);
    if (!current) return;
    const hasCrashed = current.pool.stats().totalWorkers === 0;
    if (hasCrashed || Date.now() - current.startedAt > LIFETIME_MS) void end();
    else endTimer = setTimeout(end, limits.idleMs);
  }

  return {
    async run(job, signal) {
      clearTimeout(endTimer);
      current ??= { pool: start(limits), startedAt: Date.now() };
      current.isUnused = false;
      const listening = addAbortListener(signal, () => {
        endTimer = setTimeout(end, limits.graceMs);
      });
      try {
        return await current.pool.exec("run", job);
      } catch (error) {
        throw signal.reason ?? error;
      } finally {
        listening[Symbol.dispose]();
        rest();
      }
    },
    getReady(warmUp) {
      if (current && !current.isUnused) return;
      const pool = current?.pool ?? start(limits);
      // The first real job meets the same fault, and reports it.
      if (!current) pool.exec("run", warmUp).catch(() => {});
      current = { pool, startedAt: Date.now(), isUnused: true };
      rest();
    },
    end,
  };
}
