import {
  and,
  eq,
  inArray,
  isNotNull,
  lte,
  notExists,
  or,
  sql,
} from "drizzle-orm";
import { eraseChecks } from "../account/erasure";
import {
  networkAllowances,
  sessions,
  signInStates,
  users,
} from "../auth/tables";
import { recordDeletions } from "../check-record/deletionRecord";
import { checks, deletions } from "../check-record/tables";
import { removeDocuments } from "../documents/removal";
import { documents, extracts } from "../documents/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { queueRemoval } from "../infra/objects/removals";
import { objectRemovals } from "../infra/tables";
import { reports } from "../reports/tables";
import { keysInUse } from "./objectKeys";

export interface RepeatedDeletions {
  checks: number;
  documents: number;
}

/** Deletes again what the record of deletions names, and whatever has lost its object. */
export async function repeatDeletions(
  context: Context,
  tx: Queries,
  isAvailable: (key: string) => boolean,
): Promise<RepeatedDeletions> {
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
  await eraseChecks(context, tx, SYSTEM, erased, now);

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
    sql`(${isAnyOf(documents.storageKey, [...gone])} or ${isAnyOf(documents.envelopeStorageKey, [...gone])})`,
    "request",
  );
  await recordDeletions(context, tx, SYSTEM, { documents: vanished });

  await tx.delete(extracts).where(isAnyOf(extracts.storageKey, [...gone]));

  // The provider's PDF was replaced since. The generated one stands in.
  await tx
    .update(reports)
    .set({ pdfStorageKey: null, pdfCipherHeader: null })
    .where(isAnyOf(reports.pdfStorageKey, [...gone]));
  await queueRemoval(context, tx, [...gone]);
  return { checks: erased.length, documents: named.length + vanished.length };
}

/**
 * For when only the object store tells what was deleted. A check that is left proves that its
 * account was not. Nothing proves that a session has not ended, or that a code is unused.
 */
export async function dropUnprovenAccounts(tx: Queries): Promise<void> {
  for (const table of [sessions, signInStates, networkAllowances])
    await tx.delete(table);
  await tx
    .delete(users)
    .where(
      notExists(
        tx.select().from(checks).where(eq(checks.emailHash, users.emailHash)),
      ),
    );
}
