import { randomBytes } from "node:crypto";
import { SESSION_IDLE_DAYS, type Tokens } from "@bidcheck/contract";
import { min } from "date-fns/min";
import { eq } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Keyring } from "../infra/crypto/keyring";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { DAY_MS, later } from "../infra/time";
import type { DeviceKind } from "./deviceKind";
import { SIGN_IN_RULES, type SignInAs } from "./rules";
import { signOutTokenFor } from "./signOut";
import { sessions, tokens } from "./tables";

const TOKEN_BYTES = 32;
export const IDLE_MS = SESSION_IDLE_DAYS * DAY_MS;

export type Session = typeof sessions.$inferSelect;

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

/** Null once its account is deleted. */
function holderOf({ userId, staffId }: Session): SignInAs | null {
  if (staffId) return "staff";
  return userId ? "bidder" : null;
}

export function issueTokens(
  keyring: Keyring,
  now: Date,
  { id, createdAt }: Pick<Session, "id" | "createdAt">,
  as: SignInAs,
): IssuedTokens {
  const { accessMs, sessionMs, purposes } = SIGN_IN_RULES[as];
  const secret = (): string => randomBytes(TOKEN_BYTES).toString("base64url");
  const accessToken = secret();
  const refreshToken = `${secret()}.${signOutTokenFor(keyring, id)}`;
  const sessionExpiresAt = min([
    later(now, IDLE_MS),
    later(createdAt, sessionMs),
  ]);
  return {
    tokens: { accessToken, refreshToken },
    accessHash: keyring.hash(purposes.access, accessToken),
    refreshHash: keyring.hash("refresh", refreshToken),
    accessExpiresAt: min([later(now, accessMs), sessionExpiresAt]),
    sessionExpiresAt,
  };
}

async function storeTokens(
  tx: Queries,
  sessionId: string,
  issued: IssuedTokens,
  predecessorHash: string | null,
): Promise<Tokens> {
  await tx.insert(tokens).values([
    { hash: issued.accessHash, sessionId, expiresAt: issued.accessExpiresAt },
    { hash: issued.refreshHash, sessionId, predecessorHash },
  ]);
  return issued.tokens;
}

/** Another pair, for a sign-in whose answer was lost. None after a sign-out or a deletion. */
export function reissueTokens(
  { database, keyring, now }: Context,
  sessionId: string,
): Promise<Tokens | undefined> {
  return database.transaction(async (tx) => {
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for("update");
    const as = session && holderOf(session);
    if (!as) return undefined;
    const issued = issueTokens(keyring, now(), session, as);
    return storeTokens(tx, sessionId, issued, session.lastUsedRefreshHash);
  });
}

export async function refreshSession(
  { database, keyring, now }: Context,
  refreshToken: string,
  kind: DeviceKind,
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
    const as = holderOf(session);
    if (!as) throw accountDeleted();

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
    const issued = issueTokens(keyring, now(), session, as);
    await tx
      .update(sessions)
      .set({
        // A session of an earlier release gets now what that did not note.
        client: session.client ?? kind.client,
        browser: session.browser ?? kind.browser,
        system: session.system ?? kind.system,
        lastUsedRefreshHash: hash,
        refreshedAt: now(),
        expiresAt: issued.sessionExpiresAt,
      })
      .where(thisSession);
    return storeTokens(tx, session.id, issued, hash);
  });
  if (!renewed)
    throw new ApiError(
      "session_expired",
      "The session has ended. Sign in again.",
    );
  return renewed;
}
