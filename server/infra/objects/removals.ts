import { desc, eq, lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Queries } from "../database/database";
import { unavailable } from "../errors";
import { logError } from "../log";
import { objectRemovals } from "../tables";
import { HOUR_MS, later } from "../time";

/** Longer than any call may last, so only an abandoned object comes due. */
const STAGING_MS = 2 * HOUR_MS;
const BATCH = 32;

/**
 * Records an object for removal before it is written. Only a committed `keep` lifts that,
 * so no failure, kill or lost commit leaves an object without its row, or a row without its object.
 */
export async function withNewObject<T>(
  context: Context,
  key: string,
  write: (keep: (tx: Queries) => Promise<void>) => Promise<T>,
): Promise<T> {
  const { db, now, log } = context;
  const thisObject = eq(objectRemovals.key, key);
  await db
    .insert(objectRemovals)
    .values({ key, dueAt: later(now(), STAGING_MS) });
  try {
    return await write(async (tx) => {
      const [lifted] = await tx
        .delete(objectRemovals)
        .where(thisObject)
        .returning();
      if (!lifted || lifted.dueAt <= now())
        throw unavailable(new Error("Staging ran out"));
    });
  } finally {
    try {
      const unkept = await db
        .update(objectRemovals)
        .set({ dueAt: now() })
        .where(thisObject)
        .returning();
      if (unkept.length > 0) await removeRecorded(context, key);
    } catch (error) {
      logError(log, "An unused object waits for the next clean-up", error);
    }
  }
}

/** Call `jobs.wake("remove-objects")` after the commit. */
export async function queueRemoval(
  { jobs, now }: Context,
  tx: Queries,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  await tx.execute(sql`
    insert into ${objectRemovals} (key, due_at)
    select unnest(${sql.param(keys)}::text[]), ${now().toISOString()}::timestamptz
    on conflict do nothing`);
  await jobs.enqueue(tx, "remove-objects", {});
}

async function removeRecorded(
  { db, objects, checkKeys, workingCopies }: Context,
  key: string,
): Promise<void> {
  workingCopies.forget(key);
  await objects.remove(key);
  checkKeys.forget(key);
  await db.delete(objectRemovals).where(eq(objectRemovals.key, key));
}

export async function removeDueObjects(context: Context): Promise<void> {
  for (;;) {
    const due = await context.db
      .select()
      .from(objectRemovals)
      .where(lte(objectRemovals.dueAt, context.now()))
      // "keys/" before "files/": a destroyed key already makes the rest unreadable.
      .orderBy(desc(objectRemovals.key))
      .limit(BATCH);
    if (due.length === 0) return;
    const outcomes = await Promise.allSettled(
      due.map(({ key }) => removeRecorded(context, key)),
    );
    const failure = outcomes.find((outcome) => outcome.status === "rejected");
    if (failure) throw failure.reason;
  }
}
