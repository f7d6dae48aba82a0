import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { CASING, type Database, MIGRATIONS, type Statement } from "./database";

const CONNECT_TIMEOUT_MS = 5_000;

export function openPostgres(connectionString: string): Database {
  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // The system would wait two hours to notice a database that has vanished.
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool(connection);
  // A lost connection also fails its query, which is where it is handled. Unheard, it ends the process.
  const ignore = (): void => {};
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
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
        try {
          return await work();
        } finally {
          await client.query("select pg_advisory_unlock_all()");
        }
      }),
    migrate: () => migrate(db, MIGRATIONS),
    jobConnection: { ...connection, max: 2 },
    close: () => pool.end(),
  };
}
