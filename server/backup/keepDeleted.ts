import { RETENTION_DAYS } from "@bidcheck/contract";
import {
  and,
  getTableName,
  inArray,
  isNotNull,
  lte,
  or,
  sql,
} from "drizzle-orm";
import { eraseChecks } from "../account/erasure";
import {
  networkAllowances,
  sessions,
  signInStates,
  tokens,
  users,
} from "../auth/tables";
import { recordDeletions } from "../checks/deletionRecord";
import { checks, deletions } from "../checks/tables";
import { removeDocuments } from "../documents/removal";
import { documents } from "../documents/tables";
import type { Context } from "../infra/context";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { queueRemoval } from "../infra/objects/removals";
import { objectRemovals } from "../infra/tables";
import { DAY_MS, later } from "../infra/time";
import { devices } from "../notifications/tables";
import { reports } from "../reports/tables";
import { keysInUse } from "./objectKeys";
import { advanceSequences } from "./rows";

/**
 * An installation keeps its own rows in these. A deleted account or an ended session leaves no
 * lasting record, and checks find their owner by address, so a missing account only signs in again.
 */
export const ACCOUNT_TABLES: string[] = [
  users,
  sessions,
  tokens,
  devices,
  signInStates,
  networkAllowances,
].map((table) => getTableName(table));

export interface StaysDeleted {
  checks: number;
  documents: number;
}

/** Call it before the tables are emptied, and what it returns once they hold the backup's rows. */
export async function rememberPresent(
  context: Context,
  tx: Queries,
): Promise<() => Promise<void>> {
  const usedBefore = [...(await keysInUse(tx))];
  await tx.execute(
    sql`create temp table present_deletions on commit drop as table deletions`,
  );
  await tx.execute(
    sql`create temp table present_removals on commit drop as table object_removals`,
  );
  await tx.execute(sql`
    create temp table present_checks on commit drop as select id, email_hash, sealed_email, retain_until from checks`);
  // Not at once, so that a newer backup can still undo this restore.
  const dueAt = later(context.now(), RETENTION_DAYS * DAY_MS).toISOString();

  return async () => {
    // After the backup's entries and in their own order, so a provider who pages on misses none.
    await tx.execute(sql`
      update present_deletions set position = position + (select coalesce(max(position), 0) from deletions)`);
    await tx.execute(
      sql`insert into deletions table present_deletions on conflict do nothing`,
    );
    await advanceSequences(tx);

    // A corrected address stays corrected, and the law keeps only the records that it keeps now.
    await tx.execute(sql`
      update checks set retain_until = null where email_hash is not null and id in (select id from present_deletions)`);
    await tx.execute(sql`
      update checks set retain_until = present.retain_until,
        email_hash = coalesce(present.email_hash, checks.email_hash),
        sealed_email = coalesce(present.sealed_email, checks.sealed_email)
      from present_checks present where present.id = checks.id and checks.email_hash is not null`);

    await tx.execute(
      sql`insert into object_removals table present_removals on conflict do nothing`,
    );
    await tx.execute(sql`
      insert into object_removals (key, due_at) select unnest(${sql.param(usedBefore)}::text[]), ${dueAt}::timestamptz
      on conflict (key) do update set due_at = excluded.due_at`);
  };
}

/** Deletes again what the record of deletions names, and whatever has lost its object. */
export async function keepDeleted(
  context: Context,
  tx: Queries,
  isAvailable: (key: string) => boolean,
): Promise<StaysDeleted> {
  const now = context.now();
  const inUse = [...(await keysInUse(tx))];
  const gone = new Set(inUse.filter((key) => !isAvailable(key)));
  await tx.delete(objectRemovals).where(isAnyOf(objectRemovals.key, inUse));
  const recorded = tx.select({ id: deletions.id }).from(deletions);

  const ids = await tx.select({ id: checks.id }).from(checks);
  const keyless = ids
    .map(({ id }) => id)
    .filter((id) => gone.has(keyObjectOf(id)));
  const erased = await tx
    .select()
    .from(checks)
    .where(
      and(
        isNotNull(checks.emailHash),
        or(inArray(checks.id, recorded), isAnyOf(checks.id, keyless)),
      ),
    );
  await eraseChecks(context, tx, erased, now);

  const named = await removeDocuments(
    context,
    tx,
    inArray(documents.id, recorded),
    "request",
  );
  await removeDocuments(
    context,
    tx,
    lte(documents.deleteAfter, now),
    "retention",
  );
  const vanished = await removeDocuments(
    context,
    tx,
    isAnyOf(documents.storageKey, [...gone]),
    "request",
  );
  await recordDeletions(context, tx, { checks: [], documents: vanished });

  // The provider's PDF was replaced since. The generated one stands in.
  await tx
    .update(reports)
    .set({ pdfStorageKey: null, pdfCipherHeader: null })
    .where(isAnyOf(reports.pdfStorageKey, [...gone]));
  await queueRemoval(context, tx, [...gone]);
  return { checks: erased.length, documents: named.length + vanished.length };
}
