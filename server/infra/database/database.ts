import { fileURLToPath } from "node:url";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { ConstructorOptions } from "pg-boss";

export type Queries = PgDatabase<PgQueryResultHKT>;

/** Hand-written SQL for a hot path, planned once per connection. */
export interface Statement {
  name: string;
  text: string;
}

export interface Database {
  db: Queries;
  /**
   * Inside `work`, use only `tx`: the embedded database has one connection, and would hang.
   * In a server it must wait for nothing else, and it is run again if it meets a lock.
   */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  run<Row>(statement: Statement, values: unknown[]): Promise<Row[]>;
  /** Runs while no other server process is starting. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  migrate(): Promise<void>;
  jobConnection: ConstructorOptions;
  close(): Promise<void>;
}

export const CASING = "snake_case";

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
};
