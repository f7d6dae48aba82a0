// A migration level is the time of the last migration applied. An empty database is at level 0.
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { hasTable, rowsOf } from "./catalog";
import { MIGRATIONS, type Queries } from "./database";

export async function migrationLevelOf(db: Queries): Promise<number> {
  if (!(await hasTable(db, "drizzle.__drizzle_migrations"))) return 0;
  const [latest] = await rowsOf<{ at: string | null }>(
    db,
    sql`select max(created_at)::text as at from drizzle.__drizzle_migrations`,
  );
  return Number(latest?.at);
}

export function knownMigrationLevels(): number[] {
  return readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis);
}

export function latestMigrationLevel(): number {
  return Math.max(...knownMigrationLevels());
}

/** Runs migrations on the schema that the search path names, and does not record them as applied. */
export async function replayMigrations(
  tx: Queries,
  { after, upTo }: { after: number; upTo: number },
): Promise<void> {
  const statements = readMigrationFiles(MIGRATIONS)
    .filter(({ folderMillis }) => after < folderMillis && folderMillis <= upTo)
    .flatMap((migration) => migration.sql);
  // drizzle-kit names the schema in references and types.
  for (const statement of statements)
    await tx.execute(sql.raw(statement.replace(/("public"|\bpublic)\./g, "")));
}
