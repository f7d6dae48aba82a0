import { TENDER_ZONES } from "@bidcheck/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readTenderTime, writeDeadline } from "./tenderTime";

const shown = (written, country = "RO") =>
  writeDeadline(readTenderTime("deadline", written, country), country)
    .submissionDeadline;

test.each([
  "2027-03-15 15:00",
  "2027-03-15T15:00",
  " 2027-03-15\u00a0 15:00:00 ",
  "15.03.2027 15:00",
  "15.03.2027. 15:00",
  "15. 3. 2027. 15:00",
  "15.03.2027, ora 15:00",
  "15.03.2027. године у 15:00 часова",
  "15.03.2027 15.00",
  "15/03/2027 15:00",
  "2027/03/15 15:00",
  "15 martie 2027, ora 15:00",
  "15. марта 2027. у 15:00",
  "March 15, 2027 15:00",
  "2027-03-15T13:00:00.000Z",
  "2027-03-15T14:00:00+01:00",
  "2027-03-15 08:00:00-0500",
  "2027-03-15T03:00-10:00",
  "15.03.2027, ora 15",
  "15.03.2027, la ora 15.",
  "15.03.2027. године до 15,00 часова",
  "15.03.2027. do 15h",
  "15/03/2027 15:00:00 (UTC+02:00)",
  "15.03.2027 14:00 GMT+1",
  "15.03.2027 13:00 UTC",
  "15.03.2027 08:00 (UTC-05:00)",
  "15.03.2027 12:00 GMT-1",
  "2027-03-15T09:30:00.000-03:30",
])("%j is 15:00 in Bucharest", (written) => {
  expect(shown(written)).toBe("2027-03-15T15:00:00+02:00");
});

test.each([
  ["15.03.2030. године до 8,30 часова", "08:30"],
  ["15.03.2030. године до 8 часова", "08:00"],
  ["15.03.2030. do 10.05 h", "10:05"],
  ["15.03.2030. u 10.10", "10:10"],
  ["15.03.2030. do 10.30", "10:30"],
])("%j is %s in Belgrade", (written, time) => {
  expect(shown(written, "RS")).toBe(`2030-03-15T${time}:00+01:00`);
});

test("the offset is the country's on that day", () => {
  expect(shown("01.07.2027 9:00")).toBe("2027-07-01T09:00:00+03:00");
  expect(shown("01.07.2027 9:00", "RS")).toBe("2027-07-01T09:00:00+02:00");
  expect(shown("01.02.2027 9:00", "RS")).toBe("2027-02-01T09:00:00+01:00");
});

test.each([
  ["2027-03-15", "no time of day"],
  ["15.03.2027.", "no time of day"],
  ["30.02.2027 10:00", "No such date"],
  ["2027-03-15 24:00", "No such date"],
  ["2027-03-28 03:30", "clocks go forward"],
  ["2027-10-31 03:30", "Occurs twice"],
  ["03/04/2027 10:00", "either way round"],
  ["15 brumar 2027 10:00", "No such date"],
  ["2027-03-15 3:00 PM", "Write it as"],
  ["15.03.2027 15", "Write it as"],
  ["15.03.2027. до 8,5 часова", "Write it as"],
  ["15.03.2027, orele 10-12", "Write it as"],
  ["15.03.2027 10:00-12:00", "Write it as"],
  ["15.03.2027 10:00-10:30", "Write it as"],
  ["15.03.2027 11:00-1:00", "Write it as"],
  ["2027-03-15T11:00-1:00", "Write it as"],
  ["2027-03-15T10:00Z-11:00", "Write it as"],
  ["15.03.2027 do 16.03.", "Write it as"],
  ["03/04/2027 15:00:00 (UTC+03:00)", "either way round"],
  ["15/07/2027 15:00:00 (UTC+02:00)", "summer time"],
  ["0227-03-15 10:00", "year"],
])("%j is refused: %s", (written, cause) => {
  expect(() => shown(written)).toThrow(cause);
});

test("no span of hours or days is read as one moment", () => {
  const any = fc.constantFrom;
  const joined = (...parts) => fc.tuple(...parts).map((all) => all.join(""));
  const plain = (min, max) => fc.integer({ min, max }).map(String);
  const padded = (min, max) => plain(min, max).map((n) => n.padStart(2, "0"));
  const number = (min, max) => fc.oneof(plain(min, max), padded(min, max));
  const clock = joined(
    number(0, 23),
    any(":", ":", ".", ",", ""),
    padded(0, 59),
  );
  const time = joined(fc.oneof(clock, clock, number(0, 23)), any("", "", "h"));
  const date = any("15.03.2027", "15.03.2027.", "2027-03-15", "15 martie 2027");
  const until = any(
    "-",
    "-",
    " -",
    " - ",
    "–",
    "−",
    " do ",
    " до ",
    " la ",
    ", ",
  );
  const span = fc.oneof(
    joined(date, any(" ", ", ora ", ", orele ", " u "), time, until, time),
    joined(
      date,
      until,
      number(1, 31),
      any("."),
      number(1, 12),
      any("", ".", ".2027"),
    ),
  );
  fc.assert(
    fc.property(span, (written) => {
      expect(() => shown(written)).toThrow("Write it as");
    }),
    { seed: 2027, numRuns: 3000 },
  );
});

test("the deadline and the start of its day agree with the zone database, around clock changes too", () => {
  const near = (iso) =>
    fc
      .integer({ min: -2000, max: 2000 })
      .map((minutes) => Date.parse(iso) + minutes * 60_000);
  const instant = fc.oneof(
    near("2027-03-28T01:00Z"),
    near("2027-10-31T01:00Z"),
    fc.integer({ min: 1.7e9, max: 2.2e9 }).map((s) => s * 1000),
  );
  fc.assert(
    fc.property(instant, fc.constantFrom("RO", "RS"), (at, country) => {
      const wall = (ms) =>
        new Date(ms)
          .toLocaleString("sv", { timeZone: TENDER_ZONES[country] })
          .replace(" ", "T");
      const { submissionDeadline, deadlineDayStartsAt } = writeDeadline(
        new Date(at),
        country,
      );
      expect(Date.parse(submissionDeadline)).toBe(at);
      expect(submissionDeadline.slice(0, 19)).toBe(wall(at));
      expect(wall(Date.parse(deadlineDayStartsAt))).toBe(
        `${wall(at).slice(0, 10)}T00:00:00`,
      );
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

test("a mistyped time is read as a moment that can be written, or refused", () => {
  const spelling = fc.constantFrom(
    "2099-12-31T23:59:59-14:59",
    "15.03.2027. године до 8,30 часова",
    "28 martie 2027, ora 2 (UTC+02:00)",
  );
  const slip = fc.string({
    unit: fc.constantFrom(..."0139 .,:+-(tz１\ud800"),
    maxLength: 2,
  });
  fc.assert(
    fc.property(spelling, fc.nat(34), slip, (written, at, typed) => {
      let time: string;
      try {
        time = shown(written.slice(0, at) + typed + written.slice(at + 1));
      } catch (error) {
        return error.body?.field === "deadline";
      }
      return !Number.isNaN(Date.parse(time));
    }),
    { seed: 30, numRuns: 500 },
  );
});
