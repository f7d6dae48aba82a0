import { type SQL, sql } from "drizzle-orm";
import type { Queries } from "./database";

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

export interface Table {
  name: string;
  /** The other tables that it refers to. */
  parents: string[];
  columns: string[];
  /** The columns that the database computes, which take no value in an insert. */
  generated: string[];
}

/** Our tables as the database has them, each after those that it refers to. */
export async function describeTables(db: Queries): Promise<Table[]> {
  const tables = await rowsOf<Table>(
    db,
    sql`
      select relname::text as name,
        array(
          select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
          where conrelid = child.oid and confrelid <> child.oid) as parents,
        array(
          select attname::text from pg_attribute
          where attrelid = child.oid and attnum > 0 and not attisdropped) as columns,
        array(
          select attname::text from pg_attribute
          where attrelid = child.oid and attgenerated <> '') as generated
      from pg_class child
      where relkind = 'r' and relnamespace = current_schema()::regnamespace
      order by name`,
  );
  const withParents = (table: Table): Table[] => [
    ...tables
      .filter(({ name }) => table.parents.includes(name))
      .flatMap(withParents),
    table,
  ];
  return [...new Set(tables.flatMap(withParents))];
}

export async function listTables(db: Queries): Promise<string[]> {
  return (await describeTables(db)).map(({ name }) => name);
}
