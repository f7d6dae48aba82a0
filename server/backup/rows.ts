import { type SQL, sql } from "drizzle-orm";
import { rowsOf, type Table } from "../infra/database/catalog";
import type { Queries } from "../infra/database/database";

const BATCH_BYTES = 4 * 1024 * 1024;
const BATCH_ROWS = 2_000;

/** JSON lists, written by the database itself so that both drivers give the same text. */
export async function* readTable(
  tx: Queries,
  name: string,
): AsyncGenerator<string> {
  const table = sql.identifier(name);
  const [size] = await rowsOf<{ widest: number | null }>(
    tx,
    sql`select max(pg_column_size(one.*)) as widest from ${table} one`,
  );
  if (!size?.widest) return;
  const count = Math.min(BATCH_ROWS, Math.ceil(BATCH_BYTES / size.widest));
  await tx.execute(
    sql`declare backup no scroll cursor for select row_to_json(one.*)::text as json from ${table} one`,
  );
  for (;;) {
    const rows = await rowsOf<{ json: string }>(
      tx,
      sql.raw(`fetch ${count} from backup`),
    );
    if (rows.length === 0) break;
    yield `[${rows.map(({ json }) => json).join()}]`;
  }
  await tx.execute(sql`close backup`);
}

export function identifiers(names: string[]): SQL {
  return sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
}

/** `source` is a FROM list that names the rows `given`. */
async function insertFrom(
  tx: Queries,
  { name, columns, generated }: Table,
  source: SQL,
): Promise<void> {
  const written = columns.filter((column) => !generated.includes(column));
  await tx.execute(sql`
    insert into ${sql.identifier(name)} (${identifiers(written)}) overriding system value
    select ${identifiers(written)} from (select given.* from ${source}) incoming`);
}

export function insertRows(
  tx: Queries,
  table: Table,
  jsonList: string,
): Promise<void> {
  return insertFrom(
    tx,
    table,
    sql`json_populate_recordset(null::${sql.identifier(table.name)}, ${jsonList}::text::json) given`,
  );
}

/** Through JSON, because each schema has its own copy of a type such as an enum. */
export function copyRows(
  tx: Queries,
  table: Table,
  fromSchema: SQL,
): Promise<void> {
  const name = sql.identifier(table.name);
  return insertFrom(
    tx,
    table,
    sql`${fromSchema}.${name} one, json_populate_record(null::${name}, row_to_json(one.*)) given`,
  );
}

/** Moves each counter past the rows that were inserted, and never back, as a rollback would not undo that. */
export async function advanceSequences(tx: Queries): Promise<void> {
  const counters = await rowsOf<{
    name: string;
    field: string;
    sequence: string;
  }>(
    tx,
    sql`
      select * from (
        select table_name as name, column_name as field,
          pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
        from information_schema.columns where table_schema = current_schema()
      ) fields where sequence is not null`,
  );
  for (const { name, field, sequence } of counters) {
    await tx.execute(sql`
      select setval(${sequence}::text::regclass, greatest(max(${sql.identifier(field)}), nextval(${sequence}::text::regclass)))
      from ${sql.identifier(name)}`);
  }
}
