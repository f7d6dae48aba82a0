import { english } from "@bidcheck/catalogue/en";
import { serbianCyrillic, serbianLatin } from "@bidcheck/catalogue/sr";
import { afterEach, expect, test, vi } from "vitest";
import { formatDate, formatMoment, formatWallTime } from "./dates";

afterEach(() => vi.unstubAllEnvs());

const now = Date.parse("2027-01-06T12:00:00Z");

test.each(["Pacific/Kiritimati", "America/Los_Angeles", "Europe/London"])(
  "a deadline or a bare day reads the same on a phone in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    expect(formatDate(english, "2033-01-01")).toBe("1 Jan 2033");
    // This time does not exist in London: its clocks go forward that night.
    expect(formatWallTime(english, "2027-03-28T01:30:00+02:00", now)).toBe(
      "Sun 28 Mar, 01:30",
    );
    expect(formatWallTime(english, "2028-01-01T00:00:00+01:00", now)).toBe(
      "Sat 1 Jan 2028, 00:00",
    );
  },
);

test("a Serbian date can follow „до“, and stays in the nominative after its weekday", () => {
  const until = (words, day) =>
    words.deletion.keptUntil({ date: formatDate(words, day) });
  expect(until(serbianCyrillic, "2033-05-31")).toBe("До 31. маја 2033.");
  expect(until(serbianLatin, "2033-07-01")).toBe("Do 1. jula 2033.");
  expect(until(serbianLatin, "2033-08-01")).toBe("Do 1. avg 2033.");
  expect(formatWallTime(serbianCyrillic, "2033-05-31T10:00:00+02:00")).toBe(
    "уто, 31. мај 2033., 10:00",
  );
});

test("a moment gains its date when it is not today, and its year when that differs", () => {
  const today = new Date(2027, 0, 6, 18).getTime();
  expect(formatMoment(english, +new Date(2027, 0, 6, 9, 5), today)).toBe(
    "09:05",
  );
  expect(formatMoment(english, +new Date(2027, 0, 5, 9, 5), today)).toBe(
    "5 Jan, 09:05",
  );
  expect(formatMoment(english, +new Date(2026, 11, 6, 9, 5), today)).toBe(
    "6 Dec 2026, 09:05",
  );
});
