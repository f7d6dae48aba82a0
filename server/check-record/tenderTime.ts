import { type Country, TENDER_ZONES } from "@bidcheck/contract";
import { tzOffset } from "@date-fns/tz";
import { invalidField } from "../infra/errors";
import { DAY_MS, MINUTE_MS } from "../infra/time";
import { parseWrittenTime } from "./writtenTime";

/** For the provider's messages, which are English. */
export function cityOf(country: Country): string {
  return TENDER_ZONES[country].replace("Europe/", "");
}

function offsetAt(country: Country, instant: number): number {
  return tzOffset(TENDER_ZONES[country], new Date(instant));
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
  const { wall, hasTimeOfDay, offsetMinutes, offsetIsLabel } = parseWrittenTime(
    field,
    written,
  );
  if (!hasTimeOfDay && !wholeDay)
    throw invalidField(
      field,
      "Has no time of day. Add it, as in 2027-03-15 15:00",
    );
  const city = cityOf(country);
  if (offsetMinutes !== null) {
    const stated = wall - offsetMinutes * MINUTE_MS;
    const inWinter = offsetAt(country, new Date(stated).setUTCMonth(0));
    if (
      offsetIsLabel &&
      offsetMinutes === inWinter &&
      offsetAt(country, stated) !== inWinter
    )
      throw invalidField(
        field,
        `Names winter time, but ${city} has summer time then. Write what the clocks there will show, without an offset`,
      );
    return new Date(stated);
  }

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
