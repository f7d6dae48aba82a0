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
])("%j is 15:00 in Bucharest", (written) => {
  expect(shown(written)).toBe("2027-03-15T15:00:00+02:00");
});

test.each([
  ["15.03.2030. године до 8,30 часова", "08:30"],
  ["15.03.2030. године до 8 часова", "08:00"],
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
  ["03/04/2027 15:00:00 (UTC+03:00)", "either way round"],
  ["15/07/2027 15:00:00 (UTC+02:00)", "summer time"],
  ["0227-03-15 10:00", "year"],
])("%j is refused: %s", (written, cause) => {
  expect(() => shown(written)).toThrow(cause);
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
