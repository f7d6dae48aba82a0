import {
  CODE_LIFETIME_MINUTES,
  RESEND_COOLDOWN_SECONDS,
} from "@bidcheck/contract";
import type { PendingCode } from "./state";

/** By the clock, so time in the background counts. A clock that was set back ends the wait. */
export function resendWaitSeconds(
  { sentAt }: PendingCode,
  now: number,
): number {
  if (sentAt === null) return 0;
  const wait = RESEND_COOLDOWN_SECONDS - Math.floor((now - sentAt) / 1000);
  return wait > 0 && wait <= RESEND_COOLDOWN_SECONDS ? wait : 0;
}

export function hasLapsed({ sentAt }: PendingCode, now: number): boolean {
  return sentAt !== null && now - sentAt >= CODE_LIFETIME_MINUTES * 60_000;
}
