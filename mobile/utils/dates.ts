import type { Words } from "@bidcheck/catalogue";
// By path: the index of date-fns would bring all of it into the bundle.
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { parseISO } from "date-fns/parseISO";

type Instant = string | number;

function write(
  words: Words,
  date: Date,
  pattern: keyof Words["terms"]["dates"],
): string {
  return format(date, words.terms.dates[pattern], {
    locale: words.dateLocale,
  });
}

/** "7 Jan 2027": an instant in the phone's zone, and a bare day such as "2027-01-07" as it is. */
export function formatDate(words: Words, at: Instant): string {
  const date = typeof at === "string" ? parseISO(at) : new Date(at);
  return write(words, date, "dayInYear");
}

/** "7 Jan, 15:00" in the phone's zone, with the year when it is not the current one. */
export function formatDateTime(
  words: Words,
  at: Instant,
  now = Date.now(),
): string {
  const date = new Date(at);
  const thisYear = date.getFullYear() === new Date(now).getFullYear();
  return `${write(words, date, thisYear ? "day" : "dayInYear")}, ${format(date, "HH:mm")}`;
}

/** "15:00" for today, otherwise with the date. */
export function formatMoment(
  words: Words,
  at: Instant,
  now = Date.now(),
): string {
  const date = new Date(at);
  return isSameDay(date, now)
    ? format(date, "HH:mm")
    : formatDateTime(words, at, now);
}

/**
 * "Thu 7 Jan, 15:00" as the string spells it. The time never passes through the phone's zone,
 * where it might not exist on the night that clocks change.
 */
export function formatWallTime(
  words: Words,
  iso: string,
  now = Date.now(),
  pattern: "weekday" | "day" = "weekday",
): string {
  const [year = 0, month = 1, day] = iso.slice(0, 10).split("-").map(Number);
  const noon = new Date(year, month - 1, day, 12);
  const thisYear = year === new Date(now).getFullYear();
  return `${write(words, noon, thisYear ? pattern : `${pattern}InYear`)}, ${iso.slice(11, 16)}`;
}
