import { expect, test } from "vitest";
import { UNREAD } from "../quotes/symbols";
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
