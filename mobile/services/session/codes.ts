import { cleanEmail } from "@bidcheck/contract";
import { authApi } from "@/api/endpoints/auth";
import { ApiError, hasCode } from "@/api/errors";
import { attempt } from "@/services/changes";
import { uniqueName } from "@/utils/uniqueName";
import { hasLapsed, resendWaitSeconds } from "./codeTiming";
import { beginSession, changeSignedOut, currentSession } from "./lifecycle";
import { endOnServer } from "./signOuts";
import type { PendingCode, StoredSession } from "./stored";

const MOST_SET_ASIDE = 4;

function codeOf(
  session: StoredSession,
  email: string,
): PendingCode | undefined {
  return (
    (session.email === email ? session.code : undefined) ??
    session.setAside?.find((one) => one.email === email)?.code
  );
}

/** Closes Code entry. Its code is still remembered, so that coming back to the address changes nothing. */
function withoutOpenCode({ code, ...session }: StoredSession): StoredSession {
  const setAside = [
    ...(session.setAside ?? []),
    ...(code ? [{ email: session.email, code }] : []),
  ].filter((one) => !hasLapsed(one.code, Date.now()));
  return { ...session, setAside: setAside.slice(-MOST_SET_ASIDE) };
}

function openCode(email: string, code?: PendingCode): Promise<void> {
  return changeSignedOut((session) => {
    const { setAside, ...closed } = withoutOpenCode(session);
    const others = setAside?.filter((one) => one.email !== email);
    return { ...closed, email, code, setAside: others };
  });
}

/** Notes the outcome of a call about `code`, unless a newer code has taken its place meanwhile. */
function noteOutcome(
  email: string,
  code: PendingCode,
  change: (code: PendingCode) => PendingCode | undefined,
): Promise<void> {
  const replace = (old: PendingCode): PendingCode | undefined =>
    old.sentAt === code.sentAt ? change(old) : old;
  return changeSignedOut((session) => ({
    ...session,
    code:
      session.email === email && session.code
        ? replace(session.code)
        : session.code,
    setAside: session.setAside?.flatMap((one) => {
      const kept = one.email === email ? replace(one.code) : one.code;
      return kept ? [{ ...one, code: kept }] : [];
    }),
  }));
}

/**
 * Opens Code entry for the address, with a new code unless one went there within the cooldown.
 * It rejects only when no mail has gone out: one whose fate is unknown may still arrive.
 */
export async function sendCode(typed: string): Promise<void> {
  const email = cleanEmail(typed);
  const earlier = codeOf(currentSession(), email);
  if (earlier && resendWaitSeconds(earlier, Date.now()) > 0) {
    return openCode(email, earlier);
  }
  const code = {
    sentAt: Date.now(),
    resent: earlier !== undefined,
    unconfirmed: true,
    // If this request never arrives, the earlier code is still the one to use.
    repeatKey: earlier?.repeatKey ?? uniqueName(),
  };
  // Before the call, so that an app closed during it comes back to Code entry.
  await openCode(email, code);
  const outcome = await attempt(() => authApi.sendCode(email));
  if (outcome.kind === "unknown") return;
  if (outcome.kind === "done" && outcome.value === "sent") {
    return noteOutcome(email, code, (asked) => ({
      ...asked,
      sentAt: Date.now(),
      unconfirmed: undefined,
      spent: undefined,
    }));
  }
  await noteOutcome(email, code, () => earlier);
  throw outcome.kind === "refused"
    ? outcome.error
    : new ApiError("unreachable");
}

/** Goes on without a new mail, for a user who may not ask for another but holds a valid code. */
export function bringOwnCode(typed: string): Promise<void> {
  const email = cleanEmail(typed);
  const repeatKey = codeOf(currentSession(), email)?.repeatKey ?? uniqueName();
  return openCode(email, { sentAt: null, resent: true, repeatKey });
}

/** The user has left Code entry. Nothing signs in as that address until they ask again. */
export function abandonCode(): Promise<void> {
  return changeSignedOut(withoutOpenCode);
}

export async function verifyCode(typed: string, digits: string): Promise<void> {
  const email = cleanEmail(typed);
  const code = codeOf(currentSession(), email);
  if (!code) throw new ApiError("code_expired");
  const note = (fields: Partial<PendingCode>): Promise<void> =>
    noteOutcome(email, code, (current) => ({ ...current, ...fields }));

  try {
    const tokens = await authApi.verify(email, digits, code.repeatKey);
    if (await beginSession(email, tokens)) return;
    await endOnServer(tokens);
    throw new ApiError("code_expired");
  } catch (error) {
    if (hasCode(error, "code_expired")) await note({ spent: "code_expired" });
    if (hasCode(error, "too_many_failures")) {
      await note({ spent: "too_many_failures" });
    }
    throw error;
  }
}
