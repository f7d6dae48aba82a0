import { describe, expect, test } from "vitest";
import { turnBox, turnPoint } from "./geometry";
import { toSelectable } from "./placedWords";
import { selectionOf } from "./selection";

const LINES = [
  "Garanția este vala-",
  "bilă pentru suma de 1 250 000 lei",
  "până la 24. 02. 2027",
  "Preț: \ufffd fără TVA",
  "",
  "Termen de        75 de",
  "execuție         zile",
];
const at = (line, column) => ({ x: 0.1 + column * 0.01, y: 0.1 + line * 0.03 });
const WORDS = LINES.flatMap((line, row) =>
  [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    box: { ...at(row, index), width: text.length * 0.01, height: 0.02 },
  })),
);
const lastSix = (order) => order.map((place) => WORDS.length - 6 + place);
const BY_CELLS = [
  ...[...WORDS.keys()].slice(0, -6),
  ...lastSix([0, 1, 4, 2, 3, 5]),
];

describe.each([0, 1, 2, 3])(
  "on a page that needs %i quarter turns",
  (turns) => {
    const words = WORDS.map((word) => ({
      ...word,
      box: turnBox(word.box, -turns),
    }));
    const point = ([line, column]) =>
      turnPoint(at(line + 0.3, column + 0.5), -turns);
    const drag = (from, to, { recognised = false, marksArea = false } = {}) =>
      selectionOf(
        toSelectable({
          recognised,
          turns,
          aspect: 1,
          words,
          orders: [BY_CELLS],
        }),
        { from: point(from), to: point(to), marksArea },
      );

    test.each([
      ["whole words", [0, 3], [0, 10], "Garanția este"],
      [
        "a line from margin to margin",
        [2, -8],
        [2, 60],
        "până la 24. 02. 2027",
      ],
      ["both halves of a word", [1, 1], [1, 6], "vala- bilă pentru"],
      ["all of a number", [1, 23], [1, 31], "1 250 000 lei"],
      ["all of a date", [2, 5], [2, 9], "la 24. 02. 2027"],
      ["an omission for covered text", [3, 0], [3, 14], "Preț: … fără TVA"],
      ["a cell without its neighbour", [5, 1], [6, 3], "Termen de execuție"],
    ])("a drag takes %s, in either direction", (_, from, to, quote) => {
      expect(drag(from, to).quote).toBe(quote);
      expect(drag(to, from)).toEqual(drag(from, to));
    });

    test("a drag over no words, or with the tool, marks an area unless it is a mere line", () => {
      const area = { quote: null, area: expect.anything() };
      expect(drag([10, 0], [14, 20])).toMatchObject(area);
      expect(drag([0, 0], [2, 20], { marksArea: true })).toMatchObject(area);
      expect(drag([10, 0], [10, 20])).toBeNull();
    });

    test("only words of a scan come with their area, to be confirmed", () => {
      expect(drag([0, 1], [0, 3]).area).toBeUndefined();
      expect(drag([0, 1], [0, 3], { recognised: true })).toMatchObject({
        area: words[0].box,
        recognised: { turns, words: [words[0]] },
      });
    });
  },
);
