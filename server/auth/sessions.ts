import { randomBytes } from "node:crypto";
import type { Tokens } from "@bidcheck/contract";
import { min } from "date-fns/min";
import { eq, inArray } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Keyring } from "../infra/crypto/keyring";
import { ApiError } from "../infra/errors";
import { DAY_MS, later, MINUTE_MS } from "../infra/time";
import { sessions, tokens } from "./tables";

const TOKEN_BYTES = 32;
const ACCESS_MS = 15 * MINUTE_MS;
const IDLE_MS = 60 * DAY_MS;
const SESSION_MS = 180 * DAY_MS;

interface IssuedTokens {
  tokens: Tokens;
  accessHash: string;
  refreshHash: string;
  accessExpiresAt: Date;
  sessionExpiresAt: Date;
}

export function accountDeleted(): ApiError {
  return new ApiError("account_deleted", "This account was deleted.");
}

export function issueTokens(
  keyring: Keyring,
  now: Date,
  signedInAt: Date,
): IssuedTokens {
  const accessToken = randomBytes(TOKEN_BYTES).toString("base64url");
  const refreshToken = randomBytes(TOKEN_BYTES).toString("base64url");
  const sessionExpiresAt = min([
    later(now, IDLE_MS),
    later(signedInAt, SESSION_MS),
  ]);
  return {
    tokens: { accessToken, refreshToken },
    accessHash: keyring.hash("access", accessToken),
    refreshHash: keyring.hash("refresh", refreshToken),
    accessExpiresAt: min([later(now, ACCESS_MS), sessionExpiresAt]),
    sessionExpiresAt,
  };
}

export async function refreshSession(
  { database, keyring, now }: Context,
  refreshToken: string,
): Promise<Tokens> {
  const hash = keyring.hash("refresh", refreshToken);
  const renewed = await database.transaction(async (tx) => {
    const [found] = await tx
      .select({ session: sessions, predecessorHash: tokens.predecessorHash })
      .from(tokens)
      .innerJoin(sessions, eq(sessions.id, tokens.sessionId))
      .where(eq(tokens.hash, hash))
      .for("update", { of: sessions });
    if (!found || found.session.expiresAt <= now()) return null;
    const { session, predecessorHash } = found;
    if (!session.userId) throw accountDeleted();

    // Usable are the token last presented, whose answer may have been lost, and its successors.
    // Any other has been copied, and ends the session for both holders.
    const thisSession = eq(sessions.id, session.id);
    if (
      session.lastUsedRefreshHash !== hash &&
      session.lastUsedRefreshHash !== predecessorHash
    ) {
      await tx.delete(sessions).where(thisSession);
      return null;
    }
    const issued = issueTokens(keyring, now(), session.createdAt);
    await tx
      .update(sessions)
      .set({ lastUsedRefreshHash: hash, expiresAt: issued.sessionExpiresAt })
      .where(thisSession);
    await tx.insert(tokens).values([
      {
        hash: issued.accessHash,
        sessionId: session.id,
        expiresAt: issued.accessExpiresAt,
      },
      {
        hash: issued.refreshHash,
        sessionId: session.id,
        predecessorHash: hash,
      },
    ]);
    return issued.tokens;
  });
  if (!renewed)
    throw new ApiError(
      "session_expired",
      "The session has ended. Sign in again.",
    );
  return renewed;
}

export async function endSession(
  { db, keyring }: Context,
  refreshToken: string,
): Promise<void> {
  const owner = db
    .select({ id: tokens.sessionId })
    .from(tokens)
    .where(eq(tokens.hash, keyring.hash("refresh", refreshToken)));
  await db.delete(sessions).where(inArray(sessions.id, owner));
}
