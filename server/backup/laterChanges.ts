// What a restore does about all that happened after its backup.

import { RETENTION_DAYS } from "@bidcheck/contract";
import { type Name, sql } from "drizzle-orm";
import { tablesThatAre } from "../account/tableFates";
import { isExtract } from "../documents/extracts";
import type { Context } from "../infra/context";
import { describeTables } from "../infra/database/catalog";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { MARKER_OBJECT } from "../infra/installation";
import { queueRemoval } from "../infra/objects/removals";
import { objectRemovals } from "../infra/tables";
import { DAY_MS, later } from "../infra/time";
import { keysInUse } from "./objectKeys";
import { advanceSequences } from "./rows";

const presentRowsOf = (table: string): Name =>
  sql.identifier(`present_${table}`);

/** Runs `replace`, then puts back the merged tables' rows, and the addresses and retention dates that were current. */
export async function keepingLaterChanges<T>(
  context: Context,
  tx: Queries,
  replace: () => Promise<T>,
): Promise<T> {
  const usedBefore = [...(await keysInUse(tx))];
  const merged = (await describeTables(tx)).filter(({ name }) =>
    tablesThatAre("merged").includes(name),
  );
  for (const { name } of merged)
    await tx.execute(
      sql`create temp table ${presentRowsOf(name)} on commit drop as table ${sql.identifier(name)}`,
    );
  await tx.execute(sql`
    create temp table present_checks on commit drop as select id, email_hash, sealed_email, retain_until from checks`);

  const result = await replace();

  // After the backup's entries and in their own order, so a provider who pages on misses none.
  await tx.execute(sql`
    update present_deletions set position = position + (select coalesce(max(position), 0) from deletions)`);
  for (const { name, parents } of merged) {
    const hasPlace = parents.includes("checks")
      ? sql`check_id in (select id from checks where email_hash is not null)`
      : sql`true`;
    await tx.execute(sql`
      insert into ${sql.identifier(name)} select * from ${presentRowsOf(name)} where ${hasPlace} on conflict do nothing`);
  }
  await advanceSequences(tx);

  // A corrected address stays corrected, and the law keeps only the records that it keeps now.
  await tx.execute(sql`
    update checks set retain_until = null where email_hash is not null and id in (select id from present_deletions)`);
  await tx.execute(sql`
    update checks set retain_until = present.retain_until,
      email_hash = coalesce(present.email_hash, checks.email_hash),
      sealed_email = case when present.email_hash is null then checks.sealed_email else present.sealed_email end
    from present_checks present where present.id = checks.id and checks.email_hash is not null`);

  // The backup may know one of these as an upload under way, which is due within hours.
  await tx
    .delete(objectRemovals)
    .where(isAnyOf(objectRemovals.key, usedBefore));
  await recordUnusedObjects(context, tx, usedBefore);
  return result;
}

/** Records for removal those of `keys` that no row points to. Not at once, so that a newer backup can undo this restore. */
export async function recordUnusedObjects(
  context: Context,
  tx: Queries,
  keys: string[],
): Promise<void> {
  const inUse = await keysInUse(tx);
  const unused = keys.filter((key) => key !== MARKER_OBJECT && !inUse.has(key));
  // Without its row, an extract would outlive the deletion of its file.
  await queueRemoval(context, tx, unused.filter(isExtract));
  const dueAt = later(context.now(), RETENTION_DAYS * DAY_MS).toISOString();
  await tx.execute(sql`
    insert into object_removals (key, due_at) select unnest(${sql.param(unused)}::text[]), ${dueAt}::timestamptz
    on conflict do nothing`);
}
