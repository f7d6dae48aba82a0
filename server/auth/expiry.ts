import { and, eq, isNull, lte, notExists } from "drizzle-orm";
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
  // A session from 1.0 has no sign-out token, and is ended with its lapsed access token.
  const fromFirstRelease = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isNull(sessions.client), eq(sessions.id, tokens.sessionId)));
  await db
    .delete(tokens)
    .where(and(lte(tokens.expiresAt, now()), notExists(fromFirstRelease)));
}
