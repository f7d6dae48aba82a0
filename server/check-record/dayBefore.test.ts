import { hoursLeft, isDayBefore, TENDER_ZONES } from "@bidcheck/contract";
import { expect, test } from "vitest";
import { writeDeadline } from "./tenderTime";

const HOUR = 3_600_000;

test.each(["RO", "RS"])(
  "in %s, the app's Tomorrow agrees with the calendar on every day of two years",
  (country) => {
    const calendar = new Intl.DateTimeFormat("en-CA", {
      timeZone: TENDER_ZONES[country],
    });
    for (let day = 0; day < 730; day++) {
      const deadline = Date.UTC(2027, 0, 1 + day, 12);
      const check = writeDeadline(new Date(deadline), country);
      const eve = calendar.format(deadline - 24 * HOUR);
      for (const hours of [12, 13, 14, 15, 16, 36, 37, 38, 39, 40]) {
        const now = deadline - hours * HOUR;
        expect(isDayBefore(check, now), `${eve} ${hours}`).toBe(
          calendar.format(now) === eve,
        );
      }
    }
  },
);

test.each([
  [48.1, undefined],
  [48, 48],
  [27.9, 27],
  [0.5, 0],
  [0, undefined],
])("%s hours before a deadline, the hours left are %s", (before, hours) => {
  const submissionDeadline = "2027-01-07T15:00:00+02:00";
  expect(
    hoursLeft(
      { submissionDeadline },
      Date.parse(submissionDeadline) - before * HOUR,
    ),
  ).toBe(hours);
});
