import { ACT_BEFORE_HEADER } from "@bidcheck/contract";
import { guardSession } from "@/api/authorized";
import { ping } from "@/api/client";
import { ApiError, hasCode, isTransient, leavesUnknown } from "@/api/errors";
import { latestServerTime, serverNow, serverOffset } from "@/lib/serverClock";
import { isOnline, onForeground, onReconnect } from "./signals";

/** How long a change may be on its way. The server refuses one that arrives later. */
const ARRIVAL_MS = 15_000;
/** For a change that arrived at the last moment, and for servers whose clocks differ a little. */
const MARGIN_MS = 2_000;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 5_000;

/** How a call that changes something ended. */
export type Outcome<T> =
  | { kind: "done"; value: T }
  | { kind: "refused"; error: unknown }
  | { kind: "unknown"; error: unknown };

/** Makes a changing call once. */
export async function attempt<T>(send: () => Promise<T>): Promise<Outcome<T>> {
  try {
    return { kind: "done", value: await send() };
  } catch (error) {
    return { kind: leavesUnknown(error) ? "unknown" : "refused", error };
  }
}

function pause(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      for (const stop of listening) stop();
      signal?.removeEventListener("abort", end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    const listening = [onReconnect(end), onForeground(end)];
    signal?.addEventListener("abort", end);
  });
}

/**
 * Asks until the server gives a verdict. `ask` is a read, or a call that is safe to repeat, and
 * resolves to undefined while it is too early to tell. The outcome stays unknown only if the
 * session ends or `signal` aborts first.
 */
export async function askUntilKnown<T>(
  ask: () => Promise<Outcome<T> | undefined>,
  signal?: AbortSignal,
): Promise<Outcome<T>> {
  for (let wait = FIRST_PAUSE_MS; !signal?.aborted; wait *= 2) {
    try {
      const outcome = await ask();
      if (outcome?.kind === "unknown") throw outcome.error;
      if (outcome) return outcome;
    } catch (error) {
      if (!isTransient(error)) return { kind: "unknown", error };
    }
    await pause(Math.min(wait, LONGEST_PAUSE_MS), signal);
  }
  return { kind: "unknown", error: new ApiError("signed_out") };
}

/** Reads whether a change has happened: its result if so, and undefined if not. */
export type ReadResult<T> = () => Promise<T | undefined>;

/**
 * Learns by reading what became of a change whose answer was lost. "Not there" proves nothing while
 * the request may still be on its way, so it counts only from a read that began after `actBefore`.
 */
export function settle<T>(
  actBefore: number,
  read: ReadResult<T>,
): Promise<Outcome<T>> {
  // The next user's answers say nothing of this change.
  const assertSameSession = guardSession();
  const isTooLate = (): boolean => latestServerTime() > actBefore + MARGIN_MS;
  const ask = async (): Promise<Outcome<T> | undefined> => {
    assertSameSession();
    const final = isTooLate();
    const value = await read();
    if (value !== undefined) return { kind: "done", value };
    if (final) return { kind: "refused", error: new ApiError("too_late") };
    return isTooLate() ? ask() : undefined;
  };
  return askUntilKnown(ask);
}

export interface OnceOnlyCall<T> {
  /** Is called once, and must pass the headers on. */
  send(headers: Record<string, string>): Promise<T>;
  read: ReadResult<T>;
  /** To store what `settle` needs after a restart. If it fails, nothing is sent. */
  beforeSending?(actBefore: number): Promise<void>;
  /** The answer was lost, and the asking begins. */
  onUnknown?(): void;
}

/** Sends a change that must not be repeated, and resolves once its outcome is known. */
export async function makeChange<T>({
  send,
  read,
  beforeSending,
  onUnknown,
}: OnceOnlyCall<T>): Promise<Outcome<T>> {
  let actBefore: number;
  try {
    // Where no answer is likely, fail before anything is in doubt.
    if (!isOnline() || serverOffset() === undefined) await ping();
    actBefore = Math.round(serverNow()) + ARRIVAL_MS;
    await beforeSending?.(actBefore);
  } catch (error) {
    return { kind: "refused", error };
  }
  const outcome = await attempt(() =>
    send({ [ACT_BEFORE_HEADER]: String(actBefore) }),
  );
  if (outcome.kind !== "unknown" || hasCode(outcome.error, "signed_out")) {
    return outcome;
  }
  onUnknown?.();
  return settle(actBefore, read);
}
