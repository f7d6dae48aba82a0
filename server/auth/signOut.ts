import { timingSafeEqual } from "node:crypto";
import type { SignOutRequest } from "@bidcheck/contract";
import { eq, inArray } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Keyring } from "../infra/crypto/keyring";
import { sessions, tokens } from "./tables";

/** It ends its session and grants nothing else, so a signed-out device may keep it. */
export function signOutTokenFor(keyring: Keyring, sessionId: string): string {
  return `${sessionId}.${keyring.hash("sign-out", sessionId)}`;
}

async function endByTokenHash({ db }: Context, hash: string): Promise<void> {
  const owner = db
    .select({ id: tokens.sessionId })
    .from(tokens)
    .where(eq(tokens.hash, hash));
  await db.delete(sessions).where(inArray(sessions.id, owner));
}

export async function signOut(
  context: Context,
  { refreshToken, signOutToken }: SignOutRequest,
): Promise<void> {
  const { db, keyring } = context;
  if (refreshToken)
    await endByTokenHash(context, keyring.hash("refresh", refreshToken));
  if (!signOutToken) return;

  const [sessionId = "", proof] = signOutToken.split(".");
  // Tokens issued by 1.0 come with none. Their access token stands in, lapsed or not.
  if (!proof)
    return endByTokenHash(context, keyring.hash("access", signOutToken));
  const given = Buffer.from(signOutToken);
  const expected = Buffer.from(signOutTokenFor(keyring, sessionId));
  if (given.length === expected.length && timingSafeEqual(given, expected))
    await db.delete(sessions).where(eq(sessions.id, sessionId));
}
