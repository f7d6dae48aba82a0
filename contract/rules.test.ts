import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  canMove,
  checkStatusSchema,
  emailSchemaSaying,
  foldText,
  readableEmail,
  refusalOfExtension,
  sortByDeadline,
  timeLeft,
} from "./index";

const HOUR = 3_600_000;
const seeded = { seed: 2027, numRuns: 300 };

describe("addresses", () => {
  const emailSchema = emailSchemaSaying(
    new Proxy({}, { get: (_, problem) => problem }),
  );

  test.each([
    "  Ana.Pop@Example.COM ",
    "\u200bana.pop@example.com\ufeff",
    "ana.\u00adpop@example.com\u00a0\n",
  ])("%j is the clean address", (typed) => {
    expect(emailSchema.parse(typed)).toBe("ana.pop@example.com");
  });

  test.each([
    ["Ponude@Фирма.СРБ", "ponude@фирма.срб"],
    ["oferte@Construcții.ro".normalize("NFD"), "oferte@construcții.ro"],
  ])("%j is encoded as a browser would, and shown as %j", (typed, shown) => {
    const clean = emailSchema.parse(typed);
    const [name, domain] = shown.split("@");
    expect(clean).toBe(`${name}@${new URL(`https://${domain}`).hostname}`);
    expect(readableEmail(clean)).toBe(shown);
  });

  test("cleaning is stable, and any address can be shown and typed again", () => {
    const label = fc.oneof(
      fc.stringMatching(/^[a-zăîșțčćžđ]{1,9}$/),
      fc.stringMatching(/^[абвгдђјљњћџ]{1,9}$/),
      fc.stringMatching(/^xn--[a-z0-9]{1,9}$/),
    );
    fc.assert(
      fc.property(label, (name) => {
        const clean = emailSchema.parse(`ana@${name}.срб`);
        expect(emailSchema.parse(clean)).toBe(clean);
        expect(emailSchema.parse(readableEmail(clean))).toBe(clean);
      }),
      seeded,
    );
  });

  test.each([
    ["ana pop@example.com", "space"],
    ["ana@exam\u00a0ple.com", "space"],
    ["ană@example.com", "lettersBeforeAt"],
    ["ана@фирма.срб", "lettersBeforeAt"],
    ["ana@gm\u0430il.com", "mixedAlphabets"],
    ["ana@example", "malformed"],
  ])("%j is refused for its own reason", (typed, reason) => {
    expect(emailSchema.safeParse(typed).error.issues[0].message).toBe(reason);
  });

  test("dots, plus tags and apostrophes stay", () => {
    expect(emailSchema.parse("O'Neil.A+bid@example.com")).toBe(
      "o'neil.a+bid@example.com",
    );
  });

  test.each([
    "",
    "ana",
    "ana@example",
    "a b@example.com",
    "a@example.com,b@example.com",
    "a@example.com\r\nBcc: b@example.com",
    "ană@example.com",
    "a..b@example.com",
  ])("%j is refused with one sentence", (typed) => {
    expect(emailSchema.safeParse(typed).error.issues).toHaveLength(1);
  });
});

describe("time left", () => {
  const check = {
    submissionDeadline: "2027-01-07T15:00:00+02:00",
    deadlineDayStartsAt: "2027-01-07T00:00:00+02:00",
  };
  const deadline = Date.parse(check.submissionDeadline);

  test.each([
    [0, { kind: "passed", urgent: false }],
    [1, { kind: "today", urgent: true }],
    [15 * HOUR, { kind: "today", urgent: true }],
    [15 * HOUR + 1, { kind: "days", days: 1, urgent: true }],
    [48 * HOUR, { kind: "days", days: 2, urgent: true }],
    [72 * HOUR, { kind: "days", days: 3, urgent: true }],
    [72 * HOUR + 1, { kind: "days", days: 4, urgent: false }],
  ])("%i ms before the deadline", (before, expected) => {
    expect(timeLeft(check, deadline - before)).toEqual(expected);
  });

  test("never grows as time passes", () => {
    const days = (now) => {
      const left = timeLeft(check, now);
      return { passed: -1, today: 0, days: left.days }[left.kind];
    };
    const moment = fc.integer({
      min: deadline - 300 * HOUR,
      max: deadline + 50 * HOUR,
    });
    fc.assert(
      fc.property(moment, fc.nat(30 * HOUR), (now, later) => {
        expect(days(now + later)).toBeLessThanOrEqual(days(now));
      }),
      seeded,
    );
  });
});

test("upcoming deadlines ascend, then passed and refunded checks descend", () => {
  const check = fc.record({
    id: fc.uuid(),
    status: fc.constantFrom(...checkStatusSchema.options),
    at: fc.integer({ min: -20, max: 20 }),
  });
  fc.assert(
    fc.property(fc.array(check), (checks) => {
      const sorted = sortByDeadline(
        checks.map((c) => ({
          ...c,
          submissionDeadline: new Date(c.at * HOUR).toISOString(),
        })),
        0,
      );
      const upcoming = checks.filter(
        (c) => c.at > 0 && c.status !== "refunded",
      );
      const over = checks.filter((c) => !upcoming.includes(c));
      expect(sorted.map((c) => c.at)).toEqual([
        ...upcoming.map((c) => c.at).sort((a, b) => a - b),
        ...over.map((c) => c.at).sort((a, b) => b - a),
      ]);
    }),
    seeded,
  );
});

test("a report can only be refunded, and a refund is final", () => {
  const targets = (from) =>
    checkStatusSchema.options.filter((to) => canMove(from, to));
  expect(targets("report_ready")).toEqual(["refunded"]);
  expect(targets("refunded")).toEqual(["refunded"]);
  expect(targets("waiting_for_documents")).not.toContain("report_ready");
});

describe("folding", () => {
  test.each([
    ["achiziție", "achizitie"],
    ["ACHIZIŢIE", "achizitie"],
    ["Ђачки", "djacki"],
    ["Đački", "djacki"],
    ["Љубовија Џеп", "ljubovija dzep"],
    ["certiﬁcat", "certificat"],
  ])("%s", (text, folded) => {
    expect(foldText(text)).toBe(folded);
  });

  test("ignores the Unicode form", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(foldText(text.normalize("NFD"))).toBe(
          foldText(text.normalize("NFC")),
        );
      }),
      seeded,
    );
  });
});

test("a refusal names the likeliest cause", () => {
  expect(refusalOfExtension("", "p7s")).toBe("signed_envelope");
  expect(refusalOfExtension("cfb", "doc")).toBe("other_document");
});
