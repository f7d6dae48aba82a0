import { sql } from "drizzle-orm";
import { rowsOf } from "../infra/database/catalog";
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

export async function insertRows(
  tx: Queries,
  name: string,
  jsonList: string,
): Promise<void> {
  const table = sql.identifier(name);
  await tx.execute(sql`
    insert into ${table} overriding system value
    select * from json_populate_recordset(null::${table}, ${jsonList}::text::json)`);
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
