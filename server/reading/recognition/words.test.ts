import { expect, test } from "vitest";
import { locateAmong, wordsAmong } from "../jobs";
import { UNREAD } from "../quotes/symbols";
import { comparedWith } from "./agreement";
import { trustedWords } from "./words";

test("a blot that is read as a sign stays a mark inside its neighbour's box", () => {
  const [width, height] = [400, 60];
  const pixels = new Uint8Array(width * height).fill(255);
  const words = [
    ["livrat", 10, 110, 240],
    ["&", 130, 170, 170],
    ["se", 190, 240, 240],
  ].map(([text, x0, inkEnd, x1]) => {
    for (let row = 20; row < 40; row++)
      pixels.fill(0, row * width + x0, row * width + inkEnd);
    return { text, confidence: 95, bbox: { x0, x1, y0: 20, y1: 40 } };
  });
  const line = {
    words,
    baseline: { x0: 10, x1: 240, y0: 40, y1: 40 },
    rowAttributes: { rowHeight: 30, ascenders: 6, descenders: 4 },
  };
  const read = trustedWords([line], { pixels, width, height }, 20);
  expect(read.map(({ text }) => text).join(" ")).toMatch(
    new RegExp(`^livrat .*${UNREAD}.* se$`),
  );
});

/** Lines in letters of one width. Each pass has a picture of its own size. */
function passOf(text, scale) {
  const words = text.split("\n").flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const [left, top, right, bottom] = [
        index,
        3 * row,
        index + word.length,
        3 * row + 2,
      ].map((place) => place * scale);
      const shown = { left, top, right, bottom };
      return { ...shown, shown, text: word, asRead: word };
    }),
  );
  const size = { width: 50 * scale, height: 10 * scale };
  return { ...size, words, turns: 0, hidesText: true, confidence: 90 };
}

function passesOf(first, second) {
  const [quick, thorough] = [passOf(first, 10), passOf(second, 17)];
  return [comparedWith(quick, thorough), comparedWith(thorough, quick)];
}

const isFound = async (passes, quote) =>
  (await locateAmong(passes, [{ quote }]))[0].outcome === "found";

test.each([
  ["Total 293,50 lei", "Tota1 293,50 lel", "Total 293,50 lei", true],
  ["Lot nr.12 este", "Lot nr 12 este", "Lot nr. 12", true],
  ["Total 233,50 lei", "Total 293,50 lei", "Total 233,50", false],
  ["Total 233,50 lei", "Total 293,50 lei", "Total 293,50", false],
  ["Total 233,50 lei", "Total 293,50 lei", "Total lei", false],
  ["Total 293.50 lei", "Total 293,50 lei", "293.50 lei", false],
  ["Total 412213 lei", "Total 4.122,13 lei", "Total 412213", false],
  ["Sold  5 lei", "Sold -5 lei", "5 lei", false],
  ["Total 1 500 lei", "Total 7 500 lei", "500 lei", false],
  ["Lemn 60\nFier 80", "Lemn 80\nFier 60", "Lemn 60", false],
])(
  "read as %j and as %j, %j is verified: %s",
  async (first, second, quote, verified) => {
    expect(await isFound(passesOf(first, second), quote)).toBe(verified);
  },
);

test("one pass alone verifies words and no number", async () => {
  const passes = [passOf("Garanția este de 60 de zile", 10)];
  expect(await isFound(passes, "Garanția este")).toBe(true);
  expect(await isFound(passes, "60 de zile")).toBe(false);
});

test("where the passes differ, a reviewer gets the word as it was read, in doubt", async () => {
  const [{ words }] = await wordsAmong(
    passesOf("Total 233,50 lei din 600", "Total 293,50 lel din 600"),
  );
  expect(words.filter((word) => word.doubtful).map(({ text }) => text)).toEqual(
    ["233,50", "lei"],
  );
});
