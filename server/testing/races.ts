import { expect } from "vitest";
import { inCall } from "./harness";

async function isWaitingForLock({ db }) {
  const { rows } = await db.execute(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

/**
 * Holds the transaction of `first` just before its commit, and starts `second`. The commit goes
 * ahead once `second` has ended or waits for a lock. It needs PostgreSQL: the embedded database
 * runs one transaction at a time, so no lock can be missing there.
 */
export async function overlap({ context }, first, second) {
  const { database } = context;
  const { transaction } = database;
  let secondAnswer: Promise<unknown>;
  database.transaction = (work) => {
    if (!inCall.getStore()) return transaction(work);
    database.transaction = transaction;
    return transaction(async (tx) => {
      const result = await work(tx);
      let ended = false;
      secondAnswer = second().finally(() => {
        ended = true;
      });
      await expect
        .poll(async () => ended || (await isWaitingForLock(context)), {
          interval: 5,
          timeout: 30_000,
        })
        .toBe(true);
      return result;
    });
  };
  const firstAnswer = await inCall.run(true, first);
  return [firstAnswer, await secondAnswer];
}
