import { accountApi } from "@/api/endpoints/account";
import { authApi } from "@/api/endpoints/auth";
import { hasCode, isTransient } from "@/api/errors";
import { onReconnect } from "@/services/signals";
import { resendWaitSeconds } from "./codeTiming";
import {
  beginSession,
  currentSession,
  endSession,
  rememberCode,
} from "./lifecycle";

const SIGN_OUT_RETRY_MS = 15_000;

/** Sends a code, unless one went to this address within the cooldown. */
export async function sendCode(email: string): Promise<void> {
  const before = currentSession();
  const earlier = before.email === email ? before.code : undefined;
  if (earlier && resendWaitSeconds(earlier, Date.now()) > 0) return;
  await authApi.sendCode(email);
  await rememberCode(email, { sentAt: Date.now(), resent: Boolean(earlier) });
}

/** Goes on without a new mail, for a user who may not ask for another but holds a valid code. */
export function bringOwnCode(email: string): Promise<void> {
  return rememberCode(email, { sentAt: null, resent: true });
}

export async function verifyCode(email: string, code: string): Promise<void> {
  await beginSession(email, await authApi.verify(email, code));
}

/** Offline, the token waits in memory and nowhere else: nothing of the user may stay in storage. */
function revoke(refreshToken: string): void {
  authApi.signOut(refreshToken).catch((error: unknown) => {
    if (!isTransient(error)) return;
    const retry = (): void => {
      clearTimeout(timer);
      stopListening();
      revoke(refreshToken);
    };
    const timer = setTimeout(retry, SIGN_OUT_RETRY_MS);
    const stopListening = onReconnect(retry);
  });
}

export function signOut(): Promise<void> {
  const { tokens } = currentSession();
  if (tokens) revoke(tokens.refreshToken);
  return endSession("sign-out");
}

/** Resolves only once the server has confirmed the deletion. It is never queued. */
export async function deleteMyData(): Promise<void> {
  try {
    const receipt = await accountApi.deleteEverything();
    await endSession("deletion", { reason: "deletion", receipt });
  } catch (error) {
    // The reply may have been lost after the deed. If so, any call answers `account_deleted`.
    if (hasCode(error, "unreachable", "app_outdated")) {
      accountApi.me().catch(() => {});
    }
    throw error;
  }
}
