// All document work passes through here: one queue before a few worker processes.
import { availableParallelism } from "node:os";
import { ApiError } from "../errors";
import {
  createWorkerProcess,
  type Job,
  type ProcessLimits,
  type WorkerProcess,
} from "./process";
import { type Caller, createQueue } from "./queue";
import type { LentFile, ScratchFile } from "./scratchFile";

export interface PoolLimits extends ProcessLimits {
  workers: number;
  waitingJobs: number;
  waitingJobsEach: number;
  /** For a whole job, its wait in the queue included. */
  jobMs: number;
  /** For opening a file, or reading or drawing one page. */
  stepMs: number;
  /** For one pass of character recognition over one page. */
  recognitionMs: number;
  /** After this a request starts to recognise no further page, so that no proxy gives up on it. */
  recognitionRequestMs: number;
}

const DEFAULT_LIMITS: PoolLimits = {
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  // About ten seconds of pages. The app waits for twenty.
  waitingJobs: 256,
  waitingJobsEach: 64,
  jobMs: 120_000,
  graceMs: 1_000,
  stepMs: 10_000,
  recognitionMs: 60_000,
  recognitionRequestMs: 40_000,
  idleMs: 30_000,
  memoryMegabytes: 768,
};

const CANNOT_PROCESS =
  "Documents cannot be processed right now. Try again shortly.";

const BUSY = { retryAfterSeconds: 3 };

/** A job answers for a bad file itself, so whatever else is thrown is our own trouble. */
function refusalFor(error: unknown, details = {}): ApiError {
  return error instanceof ApiError
    ? error
    : new ApiError("unavailable", CANNOT_PROCESS, details, error);
}

export interface SharedWork {
  /** Those that have not gone. */
  callers: Caller[];
  unwanted: AbortController;
  result: Promise<unknown>;
}

export interface JobOptions {
  /** It takes seconds. All work that nobody waits for counts as long. */
  isLong?: boolean;
  /** Its result serves the next call, so once begun it is finished for a caller who has gone. */
  isWorthFinishing?: boolean;
}

/** Trouble that is not a file's fault, such as a full queue, throws an `unavailable` ApiError. */
export interface WorkerPool {
  limits: PoolLimits;
  /** For whom `jobsOf` and `shareWork` ask. `onBehalfOf` sets it. */
  caller: Caller;
  /** See `shareWork`. */
  underWay: Map<string, SharedWork>;
  /** Calls a function that the module exports, in a worker process. */
  run(
    module: URL,
    name: string,
    args: unknown[],
    options: JobOptions & { caller: Caller },
  ): Promise<unknown>;
  close(): Promise<void>;
}

type JobFunction = (...args: never[]) => Promise<unknown>;

/** A job that reads a file takes it first. The caller lends it, so it is fetched only when the job's turn has come. */
type Lending<Args extends unknown[]> = Args extends [ScratchFile, ...infer Rest]
  ? [LentFile, ...Rest]
  : Args;

/** `run`, typed by the module's exports. */
export function jobsOf<Jobs extends Record<keyof Jobs, JobFunction>>(
  { run, caller }: WorkerPool,
  module: URL,
  options: JobOptions = {},
): <Name extends keyof Jobs & string>(
  name: Name,
  ...args: Lending<Parameters<Jobs[Name]>>
) => ReturnType<Jobs[Name]> {
  return (name, ...args) =>
    run(module, name, args, { ...options, caller }) as never;
}

/** With `warmUp`, all workers are kept ready for as long as any has work, so that no job waits for a process to start. */
export function createWorkerPool(
  given: Partial<PoolLimits> = {},
  warmUp?: Job,
): WorkerPool {
  const limits = { ...DEFAULT_LIMITS, ...given };
  const queue = createQueue(
    limits.workers,
    limits.waitingJobs,
    limits.waitingJobsEach,
  );
  const processes = Array.from({ length: limits.workers }, () =>
    createWorkerProcess(limits),
  );
  const closed = new AbortController();

  const run: WorkerPool["run"] = async (module, name, args, options) => {
    const { caller, isLong, isWorthFinishing } = options;
    const lend = typeof args[0] === "function" && (args[0] as LentFile);
    // Not `AbortSignal.timeout`: Node 20 collects one that only `any` refers to, and it never fires.
    const overdue = new AbortController();
    const startClock = () => setTimeout(() => overdue.abort(), limits.jobMs);
    // Work ahead of need may wait as long as it takes.
    let deadline = caller.isAhead?.() ? undefined : startClock();
    const signal = AbortSignal.any([caller.signal, overdue.signal]);

    async function runIn(number: number, allArgs: unknown[]): Promise<unknown> {
      signal.throwIfAborted();
      closed.signal.throwIfAborted();
      return (processes[number] as WorkerProcess).run(
        [module.href, name, allArgs],
        isWorthFinishing ? overdue.signal : signal,
      );
    }

    signal.addEventListener("abort", queue.review);
    try {
      return await new Promise((resolve, reject) =>
        queue.add({
          caller: { ...caller, signal },
          isLong: isLong || !caller.isWaiting,
          drop: (reason) => reject(refusalFor(reason, BUSY)),
          start(number, leave) {
            deadline ??= startClock();
            const result = lend
              ? lend((file) => runIn(number, args.with(0, file)))
              : runIn(number, args);
            resolve(result.finally(leave));
          },
        }),
      );
    } catch (error) {
      throw refusalFor(error);
    } finally {
      clearTimeout(deadline);
      signal.removeEventListener("abort", queue.review);
      if (warmUp && !closed.signal.aborted)
        for (const worker of processes) worker.getReady(warmUp);
    }
  };

  return {
    limits,
    caller: { owner: "", isWaiting: false, signal: closed.signal },
    underWay: new Map(),
    run,
    async close() {
      closed.abort();
      await Promise.all(processes.map((worker) => worker.end()));
    },
  };
}
