import fc from "fast-check";
import { expect, test } from "vitest";
import { changedWords } from "./changedWords";

const drawn = (runs) =>
  runs.map(({ text, changed }) => (changed ? `[${text}]` : text)).join("");
const plain = (text) => text.replace(/[[\]]/g, "");

test.each([
  ["Garanție de [36] de luni.", "Garanție de [48] de luni."],
  ["Suma de [1.250,00] lei", "Suma de [1.250,50] lei"],
  ["Продужите рок.", "Продужите рок [за 30 дана]."],
  ["un  rând\nși altul", "un rând și altul"],
  ["", "[Citat nou.]"],
])("%j becomes %j", (before, after) => {
  const runs = changedWords(plain(before), plain(after));
  expect([drawn(runs.before), drawn(runs.after)]).toEqual([before, after]);
});

test("a long text that was written anew is shown whole and unmarked", () => {
  const [before, after] = ["vechi ", "nou "].map((word) => word.repeat(1_500));
  const runs = changedWords(before, after);
  expect([drawn(runs.before), drawn(runs.after)]).toEqual([before, after]);
});

test("both texts stay as written, and what is unmarked is the same in both", () => {
  const texts = fc.string({
    unit: fc.constantFrom(..."aș1., \n"),
    maxLength: 40,
  });
  const joined = (runs) => runs.map(({ text }) => text).join("");
  const unmarked = (runs) =>
    joined(runs.filter(({ changed }) => !changed)).replace(/\s/g, "");
  fc.assert(
    fc.property(texts, texts, (one, other) => {
      const { before, after } = changedWords(one, other);
      expect([joined(before), joined(after)]).toEqual([one, other]);
      expect(unmarked(before)).toBe(unmarked(after));
    }),
    { seed: 25, numRuns: 500 },
  );
});
