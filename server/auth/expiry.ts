import { lte } from "drizzle-orm";
import type { Context } from "../infra/context";
import { networkAllowances, sessions, signInStates, tokens } from "./tables";

export async function forgetExpiredCodes({ db, now }: Context): Promise<void> {
  await db.delete(signInStates).where(lte(signInStates.forgetAt, now()));
  await db
    .delete(networkAllowances)
    .where(lte(networkAllowances.windowEndsAt, now()));
}

export async function forgetExpiredSessions({
  db,
  now,
}: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now()));
  await db.delete(tokens).where(lte(tokens.expiresAt, now()));
}
