// What a restore does with the notes in the object store. See check-record/storeNotes.ts.
import { and, asc, eq, isNotNull, sql } from "drizzle-orm";
import { takeFileAway } from "../account/fileRemoval";
import { ADDRESS_NEEDED } from "../check-record/access";
import {
  dropNotes,
  noteNamed,
  ownerHashOf,
  putNote,
} from "../check-record/storeNotes";
import { checks, storeNotes } from "../check-record/tables";
import { documents } from "../documents/tables";
import { SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { isCitable } from "../reports/files";

/**
 * The database knew the present address of the `known` checks. For any other, the store's notes
 * count, and one that names another address hides the check.
 */
export async function adoptNotes(
  context: Context,
  tx: Queries,
  stored: Set<string>,
  known: Set<string>,
): Promise<void> {
  const owned = await tx
    .select({ id: checks.id })
    .from(checks)
    .where(isNotNull(checks.emailHash));
  const unproven = new Set(
    owned.map(({ id }) => id).filter((id) => !known.has(id)),
  );
  for (const note of Array.from(stored, noteNamed))
    if (note && unproven.has(note.checkId))
      await tx.insert(storeNotes).values(note).onConflictDoNothing();

  const noted = await tx
    .select({ id: checks.id, emailHash: checks.emailHash, note: storeNotes })
    .from(storeNotes)
    .innerJoin(checks, eq(checks.id, storeNotes.checkId))
    .where(eq(storeNotes.kind, "owner"));
  const differing = noted.filter(
    (row) =>
      row.emailHash !== ADDRESS_NEEDED &&
      row.note.value !== ownerHashOf(context, row),
  );
  const outdated = differing.flatMap(({ id, note }) =>
    known.has(id) ? note.storageKey : [],
  );
  await dropNotes(context, tx, isAnyOf(storeNotes.storageKey, outdated));
  const doubtful = differing.flatMap(({ id }) => (known.has(id) ? [] : id));
  await tx
    .update(checks)
    .set({ emailHash: ADDRESS_NEEDED, sealedEmail: null })
    .where(isAnyOf(checks.id, doubtful));
}

/** A note is no more than its name, so a lost one needs no backup. */
export async function putLostNotes(
  context: Context,
  tx: Queries,
  isAvailable: (key: string) => boolean,
): Promise<void> {
  for (const note of await tx.select().from(storeNotes))
    if (!isAvailable(note.storageKey)) await putNote(context, note);
}

/** Call it once the checks' keys are in the store. */
export async function repeatRemovals(
  context: Context,
  tx: Queries,
): Promise<void> {
  const back = await tx
    .selectDistinctOn([documents.id], { file: documents })
    .from(storeNotes)
    .innerJoin(documents, sql`${documents.id}::text = ${storeNotes.value}`)
    .where(and(eq(storeNotes.kind, "removed"), isCitable));
  for (const { file } of back) {
    const key = await context.checkKeys.get(file.checkId);
    await takeFileAway(context, tx, SYSTEM, key, file);
  }
}

export async function listHiddenOrders(db: Queries): Promise<string[]> {
  const hidden = await db
    .select({ orderRef: checks.orderRef })
    .from(checks)
    .where(eq(checks.emailHash, ADDRESS_NEEDED))
    .orderBy(asc(checks.orderRef));
  return hidden.map(({ orderRef }) => orderRef);
}
