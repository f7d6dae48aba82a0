import { readableEmail, type Tokens } from "@bidcheck/contract";
import pLimit from "p-limit";
import { type Credentials, setCredentials } from "@/api/authorized";
import { authApi } from "@/api/endpoints/auth";
import { hasCode } from "@/api/errors";
import { vault } from "@/lib/storage/vault";
import { loadLocalData, wipeLocalData } from "@/services/localData";
import type { WipeReason } from "@/services/localData/types";
import { onForeground } from "@/services/signals";
import { tickQueue } from "@/services/ticks";
import { pendingIn } from "@/services/ticks/change";
import { countUnsentFiles } from "@/services/uploads/outbox";
import { type SessionEnd, sessionStore } from "./state";
import {
  NO_SESSION,
  readSession,
  type StoredSession,
  type UnsentWork,
  writeSession,
} from "./stored";

let session = NO_SESSION;
let credentials: Credentials | undefined;
/** The vault refused the last write, so memory is ahead of it. */
let unsaved = false;
/** So that a sign-in never overlaps the wipe before it. */
const oneAtATime = pLimit(1);

export function currentSession(): StoredSession {
  return session;
}

async function save(next: StoredSession): Promise<void> {
  session = next;
  unsaved = await writeSession(next).then(
    () => false,
    () => true,
  );
}

/** An expiry is no news for another address, unless signing in with it would discard work. */
function expiryToTell(): SessionEnd | undefined {
  const { email, expiredEmail, unsent } = session;
  return expiredEmail && (unsent || expiredEmail === email)
    ? { reason: "expiry", email: readableEmail(expiredEmail), unsent }
    : undefined;
}

function show(ended?: SessionEnd): void {
  const { email, code, tokens } = session;
  sessionStore.setState(
    {
      phase: tokens ? "signedIn" : "signedOut",
      email: readableEmail(email),
      code,
      ended: expiryToTell() ?? ended,
    },
    true,
  );
}

function unsentWork(): UnsentWork | undefined {
  const ticks = pendingIn(tickQueue.changes.getState()).length;
  const files = countUnsentFiles();
  return ticks + files > 0 ? { ticks, files } : undefined;
}

function disconnect(): void {
  credentials = undefined;
  setCredentials(undefined);
}

async function open(email: string, first: Tokens): Promise<void> {
  let renewal: Promise<void> | undefined;
  const tokens = (): Tokens => (credentials === own && session.tokens) || first;

  const renew = async (refused: string): Promise<void> => {
    await followVault();
    if (credentials !== own || tokens().accessToken !== refused) return;
    try {
      const renewed = await authApi.refresh(tokens().refreshToken);
      await oneAtATime(async () => {
        if (credentials === own) await save({ email, tokens: renewed });
      });
    } catch (error) {
      // Only our server's own refusal ends a session, never a failure to reach it.
      if (credentials === own && hasCode(error, "session_expired")) {
        void endSession("expiry");
      }
      throw error;
    }
  };

  const own: Credentials = {
    accessToken: () => tokens().accessToken,
    renew(refused) {
      renewal ??= vault
        .exclusively(() => renew(refused))
        .finally(() => {
          renewal = undefined;
        });
      return renewal;
    },
    accountDeleted() {
      if (credentials !== own) return;
      void endSession("deletion", { reason: "deletion" });
    },
  };
  credentials = own;
  setCredentials(own);
  await loadLocalData();
  show();
}

/** Follows what the vault holds: at launch, once it is unlocked, and after another tab changed it. */
export function followVault(): Promise<void> {
  return oneAtATime(async () => {
    if (unsaved) return save(session);
    const { phase, ended } = sessionStore.getState();
    const launching = phase === "starting" || phase === "locked";
    const stored = await readSession().catch(() => undefined);
    if (!stored) {
      if (launching) sessionStore.setState({ phase: "locked" });
      return;
    }

    const before = session;
    session = stored;
    if (before.tokens && stored.tokens && before.email === stored.email) return;
    if (before.tokens) disconnect();
    if (stored.tokens) {
      if (before.tokens) {
        sessionStore.setState({ phase: "starting" });
        await wipeLocalData("sign-out");
      }
      return open(stored.email, stored.tokens);
    }
    // A tab that is already at Sign-in keeps the address that it is working on.
    if (!launching && !before.tokens) {
      const { expiredEmail, unsent } = stored;
      session = { ...before, expiredEmail, unsent };
      return;
    }
    show(ended);
    await wipeLocalData(stored.expiredEmail ? "expiry" : "sign-out");
  });
}

export function restoreSession(): Promise<void> {
  vault.watch(followVault);
  onForeground(followVault);
  return followVault();
}

/** Changes and stores what Sign-in is working on, so that it survives a restart. */
export function changeSignedOut(
  change: (session: StoredSession) => StoredSession,
): Promise<void> {
  return oneAtATime(async () => {
    if (session.tokens) return;
    await save(change(session));
    // Why the last session ended is told until a code is asked for.
    show(session.code ? undefined : sessionStore.getState().ended);
  });
}

/** False if Code entry is no longer open for this address. */
export function beginSession(email: string, tokens: Tokens): Promise<boolean> {
  return oneAtATime(async () => {
    if (!session.code || session.email !== email) return false;
    if (session.expiredEmail !== email) await wipeLocalData("sign-out");
    await save({ email, tokens });
    await open(email, tokens);
    return true;
  });
}

/** Ends the session on this device. The vault goes first: a launch that finds it empty wipes again. */
export function endSession(
  reason: WipeReason,
  ended?: SessionEnd,
): Promise<void> {
  disconnect();
  return oneAtATime(async () => {
    disconnect();
    const { email } = session;
    await save(
      reason === "expiry"
        ? { email, expiredEmail: email, unsent: unsentWork() }
        : NO_SESSION,
    );
    show(ended);
    await wipeLocalData(reason);
  });
}
