import { signOutTokenOf, type Tokens } from "@bidcheck/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { authApi } from "@/api/endpoints/auth";
import { localStore, withRoom } from "@/lib/storage/localStore";
import { askUntilKnown, attempt } from "@/services/changes";

/** Followed by the sign-out token. The value is when it was stored. No wipe removes these. */
const PREFIX = "sign-out:";
/** By then the session has ended by itself. */
const KEPT_MS = 60 * 86_400_000;

async function deliver(key: string, send: () => Promise<void>): Promise<void> {
  const { kind } = await askUntilKnown(() => attempt(send));
  if (kind === "done") await localStore.remove(key).catch(() => {});
}

/**
 * Ends a session on the server, now or at the next connection. Resolves once that would survive a
 * restart. The refresh token stays in memory and nowhere else.
 */
export async function endOnServer(tokens: Tokens): Promise<void> {
  const key = PREFIX + signOutTokenOf(tokens);
  // Past `localStore.set`, which drops writes while nobody is signed in.
  await withRoom(() => AsyncStorage.setItem(key, String(Date.now()))).catch(
    () => {},
  );
  const { refreshToken } = tokens;
  void deliver(key, () => authApi.signOut({ refreshToken }));
}

/** Ends the sessions that an earlier launch could not. */
export async function resumeSignOuts(): Promise<void> {
  for (const [key, since] of await localStore.entries(PREFIX)) {
    const signOutToken = key.slice(PREFIX.length);
    if (Date.now() - Number(since) > KEPT_MS) await localStore.remove(key);
    else void deliver(key, () => authApi.signOut({ signOutToken }));
  }
}
