import { sql } from "drizzle-orm";
import { type DrizzleTransactionLike, fromDrizzle, PgBoss } from "pg-boss";
import { rowsOf } from "./database/catalog";
import type { Database, Queries } from "./database/database";
import { type Logger, logError } from "./log";
import { MINUTE_MS } from "./time";

export interface StaffMailJob {
  mailId: string;
  checkId: string;
  staffId: string;
  news: "documents_arrived" | "file_deleted";
}

export interface PreparingJob {
  checkId: string;
  revision: number;
  /** How many of the report's sources are done. */
  done: number;
}

export type MailJob = ({ checkId: string; eventId: string } | StaffMailJob) & {
  /** How often the mail server has taken it without confirming. */
  copies?: number;
};

/** Payloads hold ids only. */
interface JobPayloads {
  "remove-objects": Record<string, never>;
  push: { eventId: string; deviceId: string };
  mail: MailJob;
  "read-ahead": { documentId: string; firstPage: number };
  "prepare-sources": PreparingJob;
  sweep: Record<string, never>;
  daily: Record<string, never>;
}
type JobName = keyof JobPayloads;

export type JobHandlers = {
  [Name in JobName]: (payload: JobPayloads[Name]) => Promise<void>;
};

export interface Jobs {
  /** The job exists exactly if the transaction commits. */
  enqueue<Name extends JobName>(
    tx: Queries,
    name: Name,
    payload: JobPayloads[Name],
    delaySeconds?: number,
  ): Promise<void>;
  /** Spares a committed job the wait for the next poll. */
  wake(name: JobName): void;
  start(handlers: JobHandlers): Promise<void>;
  stop(): Promise<void>;
}

// Every server offers these each minute and the queue takes one per period, also after downtime.
const PERIOD_SECONDS = { sweep: 5 * 60, daily: 24 * 60 * 60 } as const;

const BATCH_SIZES: Partial<Record<JobName, number>> = {
  "read-ahead": 1,
  "prepare-sources": 1,
  push: 10,
  mail: 10,
};

/** Of these, each file has at most one that waits and one that runs. */
const ONE_PER_FILE = "read-ahead";

const QUEUE_RULES = {
  retryLimit: 30,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 600,
  // A killed server's job is handed on once its heartbeat stops.
  heartbeatSeconds: 30,
  // Longer than the daily period, whose finished job is what holds back a second one.
  deleteAfterSeconds: 2 * PERIOD_SECONDS.daily,
};

const CONNECTION_NAME = "bidcheck-jobs";

/** Every running server polls the queue, so it always holds such a connection. */
export async function isQueueInUse(db: Queries): Promise<boolean> {
  const connections = await rowsOf(
    db,
    sql`select from pg_stat_activity where datname = current_database() and application_name = ${CONNECTION_NAME}`,
  );
  return connections.length > 0;
}

/** Whether a job of this kind has failed and has yet to succeed. */
export async function isRetrying(db: Queries, name: JobName): Promise<boolean> {
  const jobs = await rowsOf(
    db,
    sql`select from pgboss.job where name = ${name} and (state = 'retry' or state = 'active' and retry_count > 0) limit 1`,
  );
  return jobs.length > 0;
}

export function createJobs(database: Database, log: Logger): Jobs {
  const boss = new PgBoss({
    ...database.jobConnection,
    application_name: CONNECTION_NAME,
    schedule: false,
    superviseIntervalSeconds: 30,
    monitorIntervalSeconds: 30,
  });
  boss.on("error", (error) => logError(log, "The job queue failed", error));
  const workers = new Map<JobName, string>();
  let timer: NodeJS.Timeout | undefined;

  async function offerPeriodicJobs(): Promise<void> {
    for (const [name, singletonSeconds] of Object.entries(PERIOD_SECONDS)) {
      await boss
        .send(name, {}, { singletonSeconds })
        .catch((error: unknown) =>
          logError(log, "A periodic job was not queued", error, { job: name }),
        );
    }
  }

  async function work<Name extends JobName>(
    name: Name,
    handler: JobHandlers[Name],
  ): Promise<void> {
    const options = {
      batchSize: BATCH_SIZES[name] ?? 2,
      burstWhenBatchFull: true,
      perJobResults: true,
    } as const;
    const workerId = await boss.work(name, options, (jobs) =>
      Promise.all(
        jobs.map(async ({ id, data }) => {
          try {
            await handler(data as JobPayloads[Name]);
            return { id, status: "completed" as const };
          } catch (error) {
            // Not thrown: the queue would store the message, which may quote private values.
            logError(log, "A job failed and will be tried again", error, {
              job: name,
            });
            return { id, status: "failed" as const };
          }
        }),
      ),
    );
    workers.set(name, workerId);
  }

  return {
    async enqueue(tx, name, payload, delaySeconds) {
      await boss.send(name, payload, {
        startAfter: delaySeconds,
        singletonKey: "documentId" in payload ? payload.documentId : undefined,
        db: fromDrizzle(tx as DrizzleTransactionLike, sql),
      });
    },
    wake(name) {
      const workerId = workers.get(name);
      if (workerId) boss.notifyWorker(workerId);
    },
    async start(handlers) {
      const names = Object.keys(handlers) as JobName[];
      await database.exclusively(async () => {
        await boss.start();
        for (const name of names)
          await boss.createQueue(name, {
            ...QUEUE_RULES,
            policy: name === ONE_PER_FILE ? "stately" : "standard",
          });
      });
      await offerPeriodicJobs();
      // A server killed during a clean-up resumes it now, not when the heartbeat is missed.
      await boss.send("remove-objects", {});
      for (const name of names) await work(name, handlers[name]);
      timer = setInterval(offerPeriodicJobs, MINUTE_MS);
    },
    async stop() {
      clearInterval(timer);
      await boss.stop();
    },
  };
}
