// What a restore must know of a check even when the database is lost: whose it is, and which files
// the provider removed. Each fact is the name of an object beside the check's key. It is written
// before the change commits, so the store never knows less than the database.
import { randomUUID } from "node:crypto";
import { and, eq, isNotNull, notExists, type SQL } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { queueRemoval, withNewObject } from "../infra/objects/removals";
import { lockCheckIfThere } from "./access";
import { type CheckRow, checks, type StoreNote, storeNotes } from "./tables";

type Owned = Pick<CheckRow, "id" | "emailHash">;
type ForRepeats = Pick<StoreNote, "idempotencyHash" | "citedBy">;

const NAME = /^notes\/([\da-f-]{36})\.(owner|removed)\.([\w-]+)\.[\da-f-]{36}$/;
const BATCH = 500;

export function noteNamed(storageKey: string): StoreNote | null {
  const [, checkId, kind, value] = NAME.exec(storageKey) ?? [];
  return value ? ({ storageKey, checkId, kind, value } as StoreNote) : null;
}

export function putNote({ objects }: Context, note: StoreNote): Promise<void> {
  return objects.put(note.storageKey, Buffer.from(note.kind));
}

/** It differs from check to check, so the store does not show which checks share an address. */
export function ownerHashOf(
  { keyring }: Context,
  { id, emailHash }: Owned,
): string {
  return keyring.hash("owner", `${id}:${emailHash}`);
}

export async function dropNotes(
  context: Context,
  tx: Queries,
  which: SQL | undefined,
): Promise<void> {
  const dropped = await tx.delete(storeNotes).where(which).returning();
  await queueRemoval(
    context,
    tx,
    dropped.map(({ storageKey }) => storageKey),
  );
}

/** A transaction. The note stays only if `commit` calls `keep`. */
export function withNote<T>(
  context: Context,
  fact: Omit<StoreNote, "storageKey">,
  commit: (
    tx: Queries,
    keep: (more?: ForRepeats) => Promise<void>,
  ) => Promise<T>,
): Promise<T> {
  const storageKey = `notes/${fact.checkId}.${fact.kind}.${fact.value}.${randomUUID()}`;
  const note = { ...fact, storageKey };
  return withNewObject(context, storageKey, async (keep) => {
    await putNote(context, note);
    return context.database.transaction((tx) =>
      commit(tx, async (more) => {
        await tx.insert(storeNotes).values({ ...note, ...more });
        await keep(tx);
      }),
    );
  });
}

/** A transaction that may give the check this address. If it then has it, the store says so too. */
export function notingAddress<T>(
  context: Context,
  owned: Owned,
  change: (tx: Queries) => Promise<T>,
): Promise<T> {
  const { id: checkId, emailHash } = owned;
  if (!emailHash) return context.database.transaction(change);
  const value = ownerHashOf(context, owned);
  return withNote(
    context,
    { checkId, kind: "owner", value },
    async (tx, keep) => {
      const result = await change(tx);
      if ((await lockCheckIfThere(tx, checkId))?.emailHash !== emailHash)
        return result;
      await dropNotes(context, tx, isOwnerNoteOf(checkId));
      await keep();
      return result;
    },
  );
}

function isOwnerNoteOf(check: string | typeof checks.id): SQL | undefined {
  return and(eq(storeNotes.checkId, check), eq(storeNotes.kind, "owner"));
}

/** For the checks that releases 1.0 and 1.1 made. */
export async function noteMissingAddresses(context: Context): Promise<void> {
  const { db } = context;
  const noted = db.select().from(storeNotes).where(isOwnerNoteOf(checks.id));
  for (;;) {
    const missing = await db
      .select({ id: checks.id, emailHash: checks.emailHash })
      .from(checks)
      .where(and(isNotNull(checks.emailHash), notExists(noted)))
      .limit(BATCH);
    for (const check of missing)
      await notingAddress(context, check, async () => {});
    if (missing.length < BATCH) return;
  }
}
