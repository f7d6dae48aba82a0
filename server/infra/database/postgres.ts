import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pLimit from "p-limit";
import pg from "pg";
import { MINUTE_MS } from "../time";
import {
  CASING,
  type Database,
  MIGRATIONS,
  type Queries,
  type Statement,
} from "./database";
import { isDatabaseOutage, isLockTimeout } from "./outage";

// A call may wait for a connection or an answer, and once more as it cleans up.
// Together that stays under 15 s. The app gives up after 20.
const SERVER_LIMITS = {
  connectMs: 6_000,
  statementMs: 6_000,
  /** Frees a frozen server's locks before those who wait for them give up. */
  idleInTransactionMs: 5_000,
  /** How long a transaction keeps its connection while it waits for a lock. */
  lockMs: 25,
  /** How long it may start again after that. */
  retryMs: 8_000,
};
type Limits = typeof SERVER_LIMITS;

/** 0 is no limit. These transactions wait for files and the bucket, and cannot be repeated. */
export const BACKUP_LIMITS: Limits = {
  connectMs: 2 * MINUTE_MS,
  statementMs: 30 * MINUTE_MS,
  idleInTransactionMs: 0,
  lockMs: 0,
  retryMs: 0,
};

/** Of the pool's ten. */
const CONNECTIONS_FOR_WAITERS = 3;

const ignore = (): void => {};

function poolConfig(connectionString: string, limits: Limits): pg.PoolConfig {
  return {
    connectionString,
    connectionTimeoutMillis: limits.connectMs,
    // A database that is there has cancelled the statement by then.
    query_timeout: limits.statementMs + 500,
    // Keep-alives, on both sides: the system would take two hours to notice a connection that is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Not as start-up parameters, which a pooler may refuse.
    onConnect: (client) =>
      // A lost connection also fails its query, which is where it is handled. Unheard, it ends the process.
      client.on("error", ignore).query(`
        set statement_timeout = ${limits.statementMs};
        set idle_in_transaction_session_timeout = ${limits.idleInTransactionMs};
        set tcp_keepalives_idle = 10;
        set tcp_keepalives_interval = 5`),
  };
}

export function openPostgres(
  url: string,
  otherLimits: Partial<Limits> = {},
): Database {
  const limits = { ...SERVER_LIMITS, ...otherLimits };
  const pool = new pg.Pool(poolConfig(url, limits)).on("error", ignore);
  const startPool = new pg.Pool(
    poolConfig(url, { ...limits, statementMs: BACKUP_LIMITS.statementMs }),
  ).on("error", ignore);
  const inTurn = pLimit(CONNECTIONS_FOR_WAITERS);

  /** The connection is closed afterwards, which also ends its locks. */
  async function unhurried<T>(
    work: (client: pg.PoolClient) => Promise<T>,
  ): Promise<T> {
    const client = await startPool.connect();
    return work(client).finally(() => client.release(true));
  }

  // Drizzle's own would queue ROLLBACK behind a query that timed out, and then reuse the connection.
  async function attempt<T>(work: (tx: Queries) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    let ended: unknown;
    try {
      await client.query(`begin; set local lock_timeout = ${limits.lockMs}`);
      const result = await work(drizzle({ client, casing: CASING }));
      ended = await client.query("commit");
      return result;
    } catch (error) {
      if (isLockTimeout(error) || !isDatabaseOutage(error))
        ended = await client.query("rollback");
      throw error;
    } finally {
      client.release(!ended);
    }
  }

  return {
    db: drizzle({ client: pool, casing: CASING }),
    // Those that meet a lock start again in turns, so that they cannot use up the pool.
    async transaction(work) {
      const giveUpAt = performance.now() + limits.retryMs;
      const mayRetry = (error: unknown): boolean =>
        isLockTimeout(error) && performance.now() < giveUpAt;
      for (let outcome = attempt(work); ; ) {
        try {
          return await outcome;
        } catch (error) {
          if (!mayRetry(error)) throw error;
          outcome = inTurn(() =>
            mayRetry(error) ? attempt(work) : Promise.reject(error),
          );
        }
      }
    },
    run: async <Row>({ name, text }: Statement, values: unknown[]) =>
      (await pool.query({ name, text, values })).rows as Row[],
    exclusively: (work) =>
      unhurried(async (client) => {
        await client.query(
          "select pg_advisory_lock(hashtextextended('start', 0))",
        );
        return work();
      }),
    migrate: () =>
      unhurried((client) => migrate(drizzle({ client }), MIGRATIONS)),
    jobConnection: { ...poolConfig(url, limits), max: 2 },
    close: async () => void (await Promise.all([pool.end(), startPool.end()])),
  };
}
