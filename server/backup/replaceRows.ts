import { sql } from "drizzle-orm";
import { tablesThatAre } from "../account/tableFates";
import { sessions, users } from "../auth/tables";
import { describeTables } from "../infra/database/catalog";
import type { Queries } from "../infra/database/database";
import {
  latestMigrationLevel,
  replayMigrations,
} from "../infra/database/migrations";
import { OperatorError } from "../infra/errors";
import type { Archive } from "./archive";
import { advanceSequences, copyRows, identifiers, insertRows } from "./rows";

/** A schema that exists only inside the restore's transaction. */
const STAGING = sql`bidcheck_restore`;

/** Builds the tables as the backup's release had them, fills them, and migrates them to today's. */
async function stageBackup(
  tx: Queries,
  { head, frames }: Archive,
): Promise<void> {
  await tx.execute(sql`create schema ${STAGING}`);
  await tx.execute(sql`set local search_path to ${STAGING}`);
  await replayMigrations(tx, { after: 0, upTo: head.schema });
  const tables = await describeTables(tx);
  for await (const { kind, name, read } of frames()) {
    if (kind !== "rows") continue;
    const table = tables.find((table) => table.name === name);
    if (!table)
      throw new OperatorError(
        `The backup holds the table ${name}, which is not one of bidcheck's.`,
      );
    await insertRows(tx, table, String(await read()));
  }
  await advanceSequences(tx);
  await replayMigrations(tx, {
    after: head.schema,
    upTo: latestMigrationLevel(),
  });
  await tx.execute(sql`set local search_path to default`);
}

/** The foreign keys then do to the staged rows what they did when each account or session ended. */
async function dropEndedAccounts(tx: Queries): Promise<void> {
  for (const table of [users, sessions])
    await tx.execute(sql`
      delete from ${STAGING}.${table} staged
      where not exists (select from ${table} live where live.id = staged.id)`);
}

/**
 * Puts the rows of a backup of any earlier migration level into the migrated database.
 * `keepAccounts` leaves accounts as they are, since a deleted account or an ended session leaves
 * no lasting record. Checks find their owner by address, so a missing account only signs in again.
 */
export async function replaceRows(
  tx: Queries,
  archive: Archive,
  { keepAccounts }: { keepAccounts: boolean },
): Promise<void> {
  await stageBackup(tx, archive);
  const neverRestored = tablesThatAre("never restored");
  for (const name of neverRestored)
    await tx.execute(sql`delete from ${STAGING}.${sql.identifier(name)}`);
  if (keepAccounts) await dropEndedAccounts(tx);
  const kept = keepAccounts ? [...tablesThatAre("kept"), ...neverRestored] : [];
  const tables = (await describeTables(tx)).filter(
    ({ name }) => !kept.includes(name),
  );
  await tx.execute(
    sql`truncate ${identifiers(tables.map(({ name }) => name))}`,
  );
  for (const table of tables) await copyRows(tx, table, STAGING);
  await tx.execute(sql`drop schema ${STAGING} cascade`);
}
