import {
  CODE_LIFETIME_MINUTES,
  RESEND_COOLDOWN_SECONDS,
} from "@bidcheck/contract";
import type { PendingCode } from "./stored";

/** By then a request without an answer has failed, or its mail has gone out. */
const UNCONFIRMED_WAIT_SECONDS = 20;

/** By the clock, so time in the background counts. A clock that was set back ends the wait. */
export function resendWaitSeconds(
  { sentAt, unconfirmed }: PendingCode,
  now: number,
): number {
  if (sentAt === null) return 0;
  const whole = unconfirmed
    ? UNCONFIRMED_WAIT_SECONDS
    : RESEND_COOLDOWN_SECONDS;
  const wait = whole - Math.floor((now - sentAt) / 1000);
  return wait > 0 && wait <= whole ? wait : 0;
}

export function hasLapsed({ sentAt }: PendingCode, now: number): boolean {
  return sentAt !== null && now - sentAt >= CODE_LIFETIME_MINUTES * 60_000;
}
