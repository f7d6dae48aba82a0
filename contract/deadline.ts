import type { Check, Country } from "./checks";

export const TENDER_ZONES: Record<Country, { zone: string; city: string }> = {
  RO: { zone: "Europe/Bucharest", city: "Bucharest" },
  RS: { zone: "Europe/Belgrade", city: "Belgrade" },
};

const DAY_MS = 24 * 60 * 60 * 1000;
const URGENT_DAYS = 3;

export type TimeLeft =
  | { kind: "passed"; urgent: false }
  | { kind: "today"; urgent: true }
  | { kind: "days"; days: number; urgent: boolean };

export function timeLeft(
  check: Pick<Check, "submissionDeadline" | "deadlineDayStartsAt">,
  now: number,
): TimeLeft {
  const remaining = Date.parse(check.submissionDeadline) - now;
  if (remaining <= 0) return { kind: "passed", urgent: false };
  if (now >= Date.parse(check.deadlineDayStartsAt)) {
    return { kind: "today", urgent: true };
  }
  const days = Math.ceil(remaining / DAY_MS);
  return { kind: "days", days, urgent: days <= URGENT_DAYS };
}

/** Upcoming deadlines ascending, then passed and refunded checks, latest first. */
export function sortByDeadline<
  T extends Pick<Check, "id" | "status" | "submissionDeadline">,
>(checks: readonly T[], now: number): T[] {
  return checks
    .map((check) => {
      const at = Date.parse(check.submissionDeadline);
      return { check, at, over: at <= now || check.status === "refunded" };
    })
    .sort(
      (a, b) =>
        Number(a.over) - Number(b.over) ||
        (a.over ? b.at - a.at : a.at - b.at) ||
        (a.check.id < b.check.id ? -1 : 1),
    )
    .map(({ check }) => check);
}
