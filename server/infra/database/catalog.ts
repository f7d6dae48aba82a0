import { type SQL, sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS, type Queries } from "./database";

/** Both drivers answer in this shape, which their common type does not say. */
export async function rowsOf<Row>(db: Queries, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

export async function hasTable(db: Queries, name: string): Promise<boolean> {
  return (
    (await rowsOf(db, sql`select where to_regclass(${name}) is not null`))
      .length > 0
  );
}

/** A schema is named by the time of its last migration, and an empty database by 0. */
export async function schemaOfDatabase(db: Queries): Promise<number> {
  if (!(await hasTable(db, "drizzle.__drizzle_migrations"))) return 0;
  const [latest] = await rowsOf<{ at: string | null }>(
    db,
    sql`select max(created_at)::text as at from drizzle.__drizzle_migrations`,
  );
  return Number(latest?.at);
}

export function schemaOfProgram(): number {
  return Math.max(
    ...readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis),
  );
}

/** Our tables as the database has them, each after those that it refers to. */
export async function listTables(db: Queries): Promise<string[]> {
  const tables = await rowsOf<{ name: string; parents: string[] }>(
    db,
    sql`
      select relname::text as name, array(
        select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = child.oid and confrelid <> child.oid) as parents
      from pg_class child
      where relkind = 'r' and relnamespace = current_schema()::regnamespace
      order by name`,
  );
  const parentsOf = new Map(tables.map(({ name, parents }) => [name, parents]));
  const withParents = (name: string): string[] => [
    ...(parentsOf.get(name) ?? []).flatMap(withParents),
    name,
  ];
  return [...new Set([...parentsOf.keys()].flatMap(withParents))];
}
