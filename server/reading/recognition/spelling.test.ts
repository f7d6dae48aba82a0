import { expect, test } from "vitest";
import { inScriptOfLine, spellingOf } from "./spelling";

test.each([
  ["подаци ce могу добити y", "подаци се могу добити у"],
  ["ponuda je data ca", "ponuda je data ca"],
  ["партија X и 2 x 3 ne важи", "партија X и 2 x 3 ne важи"],
  ["ca", "ca"],
])("the line %s reads %s", (read, meant) => {
  const words = inScriptOfLine(read.split(" ").map((text) => ({ text })));
  expect(words.map(({ text }) => text).join(" ")).toBe(meant);
});

/** A stroke four pixels wide, whose top and bottom rows are `serif` pixels wider. */
function strokeWith(serif) {
  const [width, height] = [10, 30];
  const pixels = new Uint8Array(width * height).fill(255);
  for (let row = 0; row < height; row++) {
    const start = row * width + 4;
    if (row < 3 || row > 27) pixels.fill(120, start - serif, start);
    pixels.fill(20, start, start + 4);
  }
  return { pixels, width, height };
}

test("a 1 whose flag and foot have nearly faded is no I", () => {
  const word = { text: "1.", bbox: { x0: 0, y0: 0, x1: 10, y1: 30 } };
  expect(spellingOf(word, strokeWith(0))).toBe("I.");
  expect(spellingOf(word, strokeWith(2))).toBe("1.");
});
