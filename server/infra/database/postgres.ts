import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { CASING, type Database, MIGRATIONS, type Statement } from "./database";
import { watchedClient } from "./watchedClient";

// A call may wait for a connection, or for a query's verdict, and once more as it cleans up.
// Together that stays under 15 s. The app gives up after 20.
const LIMITS = {
  quietMs: 2_000,
  answerMs: 5_000,
  /** Instead of `answerMs` during a migration or a restore, which may keep the database busy. */
  exclusiveAnswerMs: 60_000,
};

export function openPostgres(
  connectionString: string,
  limits: Partial<typeof LIMITS> = {},
): Database {
  const limit = { ...LIMITS, ...limits };
  let exclusive = false;
  const connection = {
    connectionString,
    connectionTimeoutMillis: limit.answerMs,
    Client: watchedClient(connectionString, {
      quietMs: limit.quietMs,
      get answerMs() {
        return exclusive ? limit.exclusiveAnswerMs : limit.answerMs;
      },
    }),
    keepAlive: true,
    // The system would wait two hours to notice that an idle connection is gone.
    keepAliveInitialDelayMillis: 10_000,
  };
  // The pool drops an idle connection that fails. Unheard, the failure ends the process.
  const pool = new pg.Pool(connection).on("error", () => {});
  const db = drizzle({ client: pool, casing: CASING });

  async function withClient<T>(
    work: (client: pg.PoolClient) => Promise<T>,
  ): Promise<T> {
    const client = await pool.connect();
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  return {
    db,
    // Given the pool, Drizzle keeps the connection for ever when BEGIN fails, as in a restart.
    transaction: (work) =>
      withClient((client) =>
        drizzle({ client, casing: CASING }).transaction(work),
      ),
    run: async <Row>({ name, text }: Statement, values: unknown[]) =>
      (await pool.query({ name, text, values })).rows as Row[],
    exclusively: (work) =>
      withClient(async (client) => {
        await client.query(
          "select pg_advisory_lock(hashtextextended('start', 0))",
        );
        exclusive = true;
        try {
          return await work();
        } finally {
          exclusive = false;
          await client.query("select pg_advisory_unlock_all()");
        }
      }),
    migrate: () => migrate(db, MIGRATIONS),
    jobConnection: { ...connection, max: 2 },
    close: () => pool.end(),
  };
}
