import { foldText } from "@bidcheck/contract";
import { invalidField } from "../infra/errors";

export interface WrittenTime {
  /** What the clock shows, as if it were UTC. A bare date stands for its last second. */
  wall: number;
  hasTimeOfDay: boolean;
  offsetMinutes: number | null;
  /** As in "(UTC+02:00)", which calendars print as a zone's name all year. */
  offsetIsLabel: boolean;
}

// How each month's name starts in Romanian, Serbian and English.
const MONTHS = [
  "ian jan",
  "feb",
  "mar",
  "apr",
  "mai maj may",
  "iun jun",
  "iul jul",
  "aug avg",
  "sep",
  "oct okt",
  "noi nov",
  "dec",
];

const YEAR = String.raw`(?<year>\d{4})\.?(?: ?(?:godine|god\.))?`;
const DATES = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)(?<separator>[-/.]) ?(?<month>\d\d?)\k<separator> ?${YEAR}`,
  String.raw`(?<day>\d\d?)\.?[ -](?<name>[a-z]{3})[a-z]*\.?[ -]${YEAR}`,
  String.raw`(?<name>[a-z]{3})[a-z]*\.? (?<day>\d\d?),? ${YEAR}`,
];
const BEFORE_TIME = "(?:t|,? (?:la )?(?<ora>ora |orele )?(?:(?<at>u )|do )?)";
const HOURS_WORD = String.raw`(?<hoursWord> ?(?:h|casova|cas\.?|casa|sati|sata))?`;
const CLOCK = String.raw`(?<hour>\d\d?)(?:(?<mark>[:.,])(?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)?)?`;
const OFFSET = String.raw`(?<sign>[+-])(?<offsetHours>0?\d|1[0-4])(?::?(?<offsetMinutes>[0-5]\d))?`;
const ZONE = String.raw` ?\(?(?<utc>z|utc|gmt)? ?(?:${OFFSET})?\)?\.?`;
const SPELLINGS = DATES.map(
  (date) =>
    new RegExp(`^${date}(?:${BEFORE_TIME}${CLOCK}${HOURS_WORD}${ZONE})?$`),
);
// Anywhere else a minus may join a span of hours, as in "10:00-10:30".
const MINUS_IS_OFFSET =
  /^\d{4}-\d\d-\d\d(t\d\d:\d\d|[t ]\d\d:\d\d:\d\d([.,]\d+)?)-\d\d:?\d\d$|(utc|gmt) ?-/;

type Parts = Record<string, string | undefined>;

function offsetOf({
  utc,
  sign,
  offsetHours,
  offsetMinutes = "0",
}: Parts): number | null {
  if (!sign) return utc ? 0 : null;
  return (
    (sign === "-" ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes))
  );
}

function isClear(text: string, parts: Parts): boolean {
  const { hour, mark, minute, ora, at, hoursWord, utc, sign } = parts;
  // A bare number may be anything, and "16.03" a second date.
  const mayBeDate =
    mark === "." && !at && Number(minute) >= 1 && Number(minute) <= 12;
  if (hour && (!minute || mayBeDate) && !(ora || hoursWord)) return false;
  if (sign === "-") return MINUS_IS_OFFSET.test(text);
  return Boolean(!sign || utc || (minute && parts.offsetMinutes));
}

/** Reads a date as people in both countries write it, and refuses to guess. */
export function parseWrittenTime(field: string, written: string): WrittenTime {
  const text = foldText(written).trim().replace(/\s+/g, " ");
  const parts: Parts | undefined = SPELLINGS.map(
    (spelling) => spelling.exec(text)?.groups,
  ).find(Boolean);
  if (!parts || !isClear(text, parts))
    throw invalidField(
      field,
      "Write it as 2027-03-15 15:00, 15.03.2027 15:00 or 2027-03-15T15:00:00+02:00",
    );

  const { year, name, separator = ".", hour, minute, second } = parts;
  const day = Number(parts.day);
  const month = name
    ? MONTHS.findIndex((starts) => starts.split(" ").includes(name)) + 1
    : Number(parts.month);
  // With dots the day always comes first. With slashes or dashes it may be the American way.
  if (separator !== "." && day <= 12 && day !== month) {
    throw invalidField(
      field,
      "The day and the month could be either way round. Write it as 2027-03-15 15:00 or 15.03.2027 15:00",
    );
  }

  const two = (digits: string | number = 0): string =>
    String(digits).padStart(2, "0");
  const time = hour ? `${two(hour)}:${two(minute)}:${two(second)}` : "23:59:59";
  const iso = `${year}-${two(month)}-${two(day)}T${time}.000Z`;
  const wall = Date.parse(iso);
  // The round trip catches 30 February, which Date would move to March.
  if (new Date(wall).toJSON() !== iso)
    throw invalidField(field, "No such date or time of day exists");
  if (!iso.startsWith("20"))
    throw invalidField(field, "The year must lie between 2000 and 2099");
  return {
    wall,
    hasTimeOfDay: hour !== undefined,
    offsetMinutes: offsetOf(parts),
    offsetIsLabel: Boolean(parts.utc && parts.sign),
  };
}
