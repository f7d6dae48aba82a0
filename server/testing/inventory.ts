import { buffer } from "node:stream/consumers";
import { expect } from "vitest";

export async function objectKeys({ objects }) {
  const keys = [];
  for await (const key of objects.keys()) keys.push(key);
  return keys.sort();
}

export async function allObjects(context) {
  const keys = await objectKeys(context);
  return Object.fromEntries(
    await Promise.all(
      keys.map(async (key) => [
        key,
        await buffer(await context.objects.get(key)),
      ]),
    ),
  );
}

/** Every row as JSON, by table. The list comes from the database, so a new table cannot escape. */
export async function allRows({ db }, schema = "%") {
  const { rows: tables } = await db.execute(`
    select format('%I.%I', table_schema, table_name) as name from information_schema.tables
    where table_type = 'BASE TABLE' and table_schema like '${schema}' and table_schema not in ('pg_catalog', 'information_schema')`);
  const content = {};
  for (const { name } of tables) {
    const { rows } = await db.execute(
      `select to_jsonb(entry)::text as json from ${name} entry order by 1`,
    );
    content[name] = rows.map(({ json }) => json);
  }
  return content;
}

/** Resolves once every object that was recorded for removal is gone. */
export const cleanedUp = (context) =>
  expect
    .poll(
      async () => (await allRows(context, "public"))["public.object_removals"],
      { timeout: 30_000 },
    )
    .toEqual([]);
