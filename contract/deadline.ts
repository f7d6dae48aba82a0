import type { Check, Country } from "./checks";

export const TENDER_ZONES: Record<Country, string> = {
  RO: "Europe/Bucharest",
  RS: "Europe/Belgrade",
};

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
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

/** The whole hours left, during the last 48 only. The days are rounded up, so alone they flatter. */
export function hoursLeft(
  check: Pick<Check, "submissionDeadline">,
  now: number,
): number | undefined {
  const remaining = Date.parse(check.submissionDeadline) - now;
  if (remaining <= 0 || remaining > 2 * DAY_MS) return;
  return Math.floor(remaining / HOUR_MS);
}

/** Both countries change their clocks on the last Sundays of March and October. */
function hoursInDay(day: Date): number {
  if (day.getUTCDay() !== 0 || day.getUTCDate() < 25) return 24;
  return { 2: 23, 9: 25 }[day.getUTCMonth()] ?? 24;
}

/** Whether the deadline is tomorrow by the tender country's calendar. */
export function isDayBefore(
  { deadlineDayStartsAt }: Pick<Check, "deadlineDayStartsAt">,
  now: number,
): boolean {
  const eve = new Date(Date.parse(deadlineDayStartsAt.slice(0, 10)) - DAY_MS);
  const untilMidnight = Date.parse(deadlineDayStartsAt) - now;
  return untilMidnight > 0 && untilMidnight <= hoursInDay(eve) * HOUR_MS;
}

/** Passed or refunded: nothing about it is urgent any more. */
export function isOver(
  check: Pick<Check, "status" | "submissionDeadline">,
  now: number,
): boolean {
  return (
    check.status === "refunded" || Date.parse(check.submissionDeadline) <= now
  );
}

/** Upcoming deadlines ascending, then passed and refunded checks, latest first. */
export function sortByDeadline<
  T extends Pick<Check, "id" | "status" | "submissionDeadline">,
>(checks: readonly T[], now: number): T[] {
  return checks
    .map((check) => {
      const at = Date.parse(check.submissionDeadline);
      return { check, at, over: isOver(check, now) };
    })
    .sort(
      (a, b) =>
        Number(a.over) - Number(b.over) ||
        (a.over ? b.at - a.at : a.at - b.at) ||
        (a.check.id < b.check.id ? -1 : 1),
    )
    .map(({ check }) => check);
}
