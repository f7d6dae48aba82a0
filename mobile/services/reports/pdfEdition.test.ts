import { expect, test } from "vitest";
import { editionOf, lagOf } from "./pdfEdition";

const edition = ({
  language = "en",
  summary = {},
  report = undefined,
  ...check
} = {}) =>
  editionOf(
    language,
    {
      submissionDeadline: "2027-03-15T15:00:00+02:00",
      updatedAt: "2027-01-05T10:00:00Z",
      report: { revision: 1, tickVersion: 100, providerPdf: false, ...summary },
      ...check,
    },
    report,
  );

test.each([
  [{}, null],
  [{ report: { revision: 1, tickVersion: 99 } }, null],
  [{ summary: { revision: 2, tickVersion: 101 } }, "revision"],
  [{ report: { revision: 2, tickVersion: 101 } }, "revision"],
  [{ submissionDeadline: "2027-03-15T14:00:00+02:00" }, "deadline"],
  [{ report: { revision: 1, tickVersion: 101 } }, "ticks"],
  [{ summary: { tickVersion: 99 } }, "ticks"],
  [{ language: "ro" }, "language"],
  [{ summary: { providerPdf: true } }, "details"],
  [{ updatedAt: "2027-01-06T10:00:00Z" }, "details"],
])("after %j a generated PDF is behind by %s", (news, lag) => {
  expect(lagOf(edition(), edition(news), false)).toBe(lag);
});

test("a tick in the queue is missing from a generated PDF, and the provider's never has any", () => {
  expect(lagOf(edition(), edition(), true)).toBe("ticks");
  const own = (summary) =>
    edition({ summary: { providerPdf: true, ...summary } });
  expect(lagOf(own({}), own({ tickVersion: 101 }), true)).toBeNull();
  expect(lagOf(own({}), own({ revision: 2 }), true)).toBe("revision");
});

test("the provider's PDF is fetched again after any change, without being called outdated", () => {
  const summary = { providerPdf: true };
  const later = edition({ summary, updatedAt: "2027-01-06T10:00:00Z" });
  expect(lagOf(edition({ summary }), later, false)).toBe("unknown");
});

test("a copy from 1.0 is of the first revision, and nothing more is known", () => {
  expect(lagOf(undefined, edition(), true)).toBe("unknown");
  expect(lagOf(undefined, edition({ summary: { revision: 2 } }), false)).toBe(
    "revision",
  );
});
