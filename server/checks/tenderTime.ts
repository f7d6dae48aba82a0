import { type Country, TENDER_ZONES } from "@bidcheck/contract";
import { tzOffset } from "@date-fns/tz";
import { invalidField } from "../infra/errors";
import { DAY_MS, MINUTE_MS } from "../infra/time";

const ISO_DATE = String.raw`(?<year>\d{4})-(?<month>\d\d?)-(?<day>\d\d?)`;
// Day first, as in both countries. Slashes are not taken, since they may put the month first.
const LOCAL_DATE = String.raw`(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4})\.?(?: ?(?:godine|године|god\.|год\.))?`;
const TIME = String.raw`(?:t|,? (?:ora |orele |u |у |do |до )?)(?<hour>\d\d?)[:.](?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)?`;
const ENDING = String.raw` ?(?:(?<utc>z)|(?<sign>[+-])(?<offsetHours>0\d|1[0-4]):?(?<offsetMinutes>[0-5]\d)?|h|časova|часова|sati|сати)?`;
const SPELLINGS = [ISO_DATE, LOCAL_DATE].map(
  (date) => new RegExp(`^${date}(?:${TIME}${ENDING})?$`),
);

function offsetAt(country: Country, instant: number): number {
  return tzOffset(TENDER_ZONES[country].zone, new Date(instant));
}

/** The instants at which the country's clocks show `wall`: none or two where they change. */
function instantsShowing(country: Country, wall: number): number[] {
  const offsets = new Set([
    offsetAt(country, wall - DAY_MS),
    offsetAt(country, wall + DAY_MS),
  ]);
  return [...offsets]
    .filter(
      (offset) =>
        offsets.size === 1 ||
        offsetAt(country, wall - offset * MINUTE_MS) === offset,
    )
    .map((offset) => wall - offset * MINUTE_MS);
}

/** Reads a time as a provider writes it. A bare date stands for its end only where `wholeDay` allows. */
export function readTenderTime(
  field: string,
  written: string,
  country: Country,
  wholeDay = false,
): Date {
  const text = written.normalize().trim().toLowerCase().replace(/\s+/g, " ");
  const parts = SPELLINGS.map((spelling) => spelling.exec(text)?.groups).find(
    Boolean,
  );
  if (!parts)
    throw invalidField(
      field,
      "Write it as 2027-03-15 15:00, 15.03.2027 15:00 or 2027-03-15T15:00:00+02:00",
    );
  if (!parts.hour && !wholeDay)
    throw invalidField(
      field,
      "Has no time of day. Add it, as in 2027-03-15 15:00",
    );

  const two = (digits = "0"): string => digits.padStart(2, "0");
  const time = parts.hour
    ? `${two(parts.hour)}:${parts.minute}:${two(parts.second)}`
    : "23:59:59";
  const iso = `${parts.year}-${two(parts.month)}-${two(parts.day)}T${time}.000Z`;
  const wall = Date.parse(iso);
  // The round trip catches 30 February, which Date would move to March.
  if (new Date(wall).toJSON() !== iso)
    throw invalidField(field, "No such date or time of day exists");
  if (!iso.startsWith("20"))
    throw invalidField(field, "The year must lie between 2000 and 2099");

  if (parts.utc) return new Date(wall);
  if (parts.sign) {
    const minutes =
      Number(parts.offsetHours) * 60 + Number(parts.offsetMinutes ?? 0);
    return new Date(wall - Number(`${parts.sign}${minutes}`) * MINUTE_MS);
  }
  const { city } = TENDER_ZONES[country];
  const [instant, twin] = instantsShowing(country, wall);
  if (instant === undefined)
    throw invalidField(
      field,
      `Does not exist in ${city}: the clocks go forward then`,
    );
  if (twin !== undefined)
    throw invalidField(
      field,
      `Occurs twice in ${city}, as the clocks go back. Add the offset`,
    );
  return new Date(instant);
}

function withOffset(wall: number, instant: number): string {
  // Both zones lie whole hours east of Greenwich.
  return `${new Date(wall).toISOString().slice(0, 19)}+0${(wall - instant) / (60 * MINUTE_MS)}:00`;
}

/** The deadline as the country's clocks show it, so that the app needs no time zone data. */
export function writeDeadline(
  deadline: Date,
  country: Country,
): { submissionDeadline: string; deadlineDayStartsAt: string } {
  const instant = deadline.getTime();
  const wall = instant + offsetAt(country, instant) * MINUTE_MS;
  const midnight = wall - (wall % DAY_MS);
  // Clocks change at 01:00 UTC, so the offset at 00:00 UTC is still that of the local midnight.
  const dayStart = midnight - offsetAt(country, midnight) * MINUTE_MS;
  return {
    submissionDeadline: withOffset(wall, instant),
    deadlineDayStartsAt: withOffset(midnight, dayStart),
  };
}
