import fc from "fast-check";
import { expect, test } from "vitest";
import { matchLanguage } from "./languages";
import { toLatin } from "./latin";
import { WORDS } from "./server";

test.each([
  [["ro-MD"], "ro"],
  [["sr"], "sr-Cyrl"],
  [["sr-RS"], "sr-Cyrl"],
  [["sr-Latn-RS"], "sr-Latn"],
  [["sr_ME"], "sr-Latn"],
  [["sr-Cyrl-ME"], "sr-Cyrl"],
  [["hu-RO", "RO", "en"], "ro"],
  [["en-US", "ro"], "en"],
  [["de", "rom"], undefined],
])("%j is spoken to in %s", (tags, language) => {
  expect(matchLanguage(tags)).toBe(language);
});

test.each([
  ["en", 1, "1 day left"],
  ["en", 21, "21 days left"],
  ["ro", 1, "A mai rămas 1 zi"],
  ["ro", 2, "Au mai rămas 2 zile"],
  ["ro", 20, "Au mai rămas 20 de zile"],
  ["ro", 101, "Au mai rămas 101 zile"],
  ["sr-Cyrl", 2, "Још 2 дана"],
  ["sr-Cyrl", 11, "Још 11 дана"],
  ["sr-Cyrl", 21, "Још 21 дан"],
  ["sr-Latn", 1, "Još 1 dan"],
])("in %s, %i days read “%s”", (language, count, sentence) => {
  expect(WORDS[language].common.daysLeft({ count })).toBe(sentence);
});

test("Latin Serbian has its digraphs, and keeps Latin names", () => {
  expect(toLatin("Њен ЉУТИ Џеп, понуђач, ћошак, жиг: PDF")).toBe(
    "Njen LJUTI Džep, ponuđač, ćošak, žig: PDF",
  );
  expect(JSON.stringify(WORDS["sr-Latn"].legal)).not.toMatch(/[Ѐ-џ]/);
});

test("a user's text is neither transliterated nor read as a placeholder", () => {
  const piece = fc.constantFrom(
    "Понуда",
    "{title}",
    "{number}",
    "$&",
    "ș",
    " ",
  );
  fc.assert(
    fc.property(fc.string({ unit: piece }), (title) => {
      expect(WORDS["sr-Latn"].report.tick({ title })).toBe(
        `Otklonjeno: ${title}`,
      );
    }),
    { seed: 1 },
  );
});
