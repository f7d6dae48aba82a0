// All document work passes through here: one queue before a few worker processes.
import { availableParallelism } from "node:os";
import { ApiError, CallerGone } from "../errors";
import {
  createWorkerProcess,
  type ProcessLimits,
  type WorkerProcess,
} from "./process";
import { type Caller, createQueue } from "./queue";
import type { LentFile } from "./scratchFile";

export interface PoolLimits extends ProcessLimits {
  workers: number;
  waitingJobs: number;
  /** For a whole job, its wait in the queue included. */
  jobMs: number;
  /** How often a running job is asked whether its caller has gone. Ending it sooner would not pay for the new process. */
  graceMs: number;
  /** For opening a file, or reading or drawing one page. */
  stepMs: number;
  /** For one pass of character recognition over one page. */
  recognitionMs: number;
  /** After this a request starts to recognise no further page, so that no proxy gives up on it. */
  recognitionRequestMs: number;
}

const DEFAULT_LIMITS: PoolLimits = {
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  waitingJobs: 64,
  jobMs: 120_000,
  graceMs: 1_000,
  stepMs: 10_000,
  recognitionMs: 60_000,
  recognitionRequestMs: 40_000,
  idleMs: 30_000,
  memoryMegabytes: 768,
};

const SERVER: Caller = { owner: "", isWaiting: false, hasGone: () => false };

export interface JobOptions {
  /** It takes seconds. All work that no bidder waits for counts as long. */
  isLong?: boolean;
  /** Its result serves the next call, so once begun it is finished for a caller who has gone. */
  isWorthFinishing?: boolean;
  /** Fetched only when the job's turn has come, and given to it as its first argument. */
  file?: LentFile;
}

/** Trouble that is not a file's fault, such as a full queue, throws an `unavailable` ApiError. */
export interface WorkerPool {
  limits: PoolLimits;
  /** For whom `jobsOf` and `shareWork` ask. `onBehalfOf` sets it. */
  caller: Caller;
  /** See `shareWork`. */
  underWay: Map<string, { callers: Caller[]; result: Promise<unknown> }>;
  /** Calls a function that the module exports, in a worker process. */
  run(
    module: URL,
    name: string,
    args: unknown[],
    options?: JobOptions & { caller: Caller },
  ): Promise<unknown>;
  close(): Promise<void>;
}

type Job = (...args: never[]) => Promise<unknown>;

/** `run`, typed by the module's exports. */
export function jobsOf<Jobs extends Record<keyof Jobs, Job>>(
  { run, caller }: WorkerPool,
  module: URL,
  options: JobOptions = {},
): <Name extends keyof Jobs & string>(
  name: Name,
  ...args: Parameters<Jobs[Name]>
) => ReturnType<Jobs[Name]> {
  return (name, ...args) =>
    run(module, name, args, { ...options, caller }) as never;
}

function cannotProcess(cause: unknown): ApiError {
  return new ApiError(
    "unavailable",
    "Documents cannot be processed right now. Try again shortly.",
    {},
    cause,
  );
}

export function createWorkerPool(given: Partial<PoolLimits> = {}): WorkerPool {
  const limits = { ...DEFAULT_LIMITS, ...given };
  const queue = createQueue(limits.workers, limits.waitingJobs);
  const processes = Array.from({ length: limits.workers }, () =>
    createWorkerProcess(limits),
  );
  let isClosed = false;

  function takeWorker(
    caller: Caller,
    isLong: boolean,
  ): Promise<{ worker: WorkerProcess; leave(): void }> {
    return new Promise((resolve, reject) =>
      queue.add({
        caller,
        isLong,
        start: (number, leave) =>
          resolve({ worker: processes[number] as WorkerProcess, leave }),
        drop: (reason) =>
          reject(
            reason === "full"
              ? new Error("The queue is full")
              : new CallerGone(),
          ),
      }),
    );
  }

  const run: WorkerPool["run"] = async (module, name, args, options) => {
    const { caller = SERVER, isLong, isWorthFinishing, file } = options ?? {};
    let isLate = false;
    let busy: WorkerProcess | undefined;
    const hasGone = (): boolean => isLate || isClosed || caller.hasGone();
    const deadline = setTimeout(() => {
      isLate = true;
      queue.review();
      void busy?.end();
    }, limits.jobMs);

    async function runIn(
      worker: WorkerProcess,
      allArgs: unknown[],
    ): Promise<unknown> {
      if (hasGone()) throw new CallerGone();
      let isDropped = false;
      const watch = setInterval(() => {
        isDropped = !isWorthFinishing && hasGone();
        if (isDropped) void worker.end();
      }, limits.graceMs);
      busy = worker;
      try {
        return await worker.run(module, name, allArgs);
      } catch (error) {
        throw isDropped ? new CallerGone() : error;
      } finally {
        busy = undefined;
        clearInterval(watch);
      }
    }

    try {
      const { worker, leave } = await takeWorker(
        { ...caller, hasGone },
        isLong || !caller.isWaiting,
      );
      return await (file
        ? file((scratch) => runIn(worker, [scratch, ...args]))
        : runIn(worker, args)
      ).finally(leave);
    } catch (error) {
      if (isLate) throw cannotProcess(new Error("The job ran out of time"));
      // A job answers for a bad file itself, so whatever else is thrown is our own trouble.
      throw error instanceof ApiError ? error : cannotProcess(error);
    } finally {
      clearTimeout(deadline);
    }
  };

  return {
    limits,
    caller: SERVER,
    underWay: new Map(),
    run,
    async close() {
      isClosed = true;
      queue.review();
      await Promise.all(processes.map((worker) => worker.end()));
    },
  };
}
