// Letters that Tesseract takes for digits or signs: the I of "II.2.1" and the З of "ЗЈН".
import type { Word } from "tesseract.js";
import { heightOf } from "../quotes/page";
import { type Blot, blotsOf } from "./blots";
import type { Grey } from "./grey";

const STROKES = /^[1Il|!]{1,3}(?=[.:)]|$)/;
const MAX_BAR_WIDTH = 0.25;
/** Of its rectangle. The flag or foot of a 1 leaves most of that empty. */
const MIN_BAR_FILL = 0.6;

function isBar(blot: Blot): boolean {
  const width = blot.right - blot.left;
  return (
    width <= heightOf(blot) * MAX_BAR_WIDTH &&
    blot.ink >= width * heightOf(blot) * MIN_BAR_FILL
  );
}

function leadingBars({ x0, y0, x1, y1 }: Word["bbox"], picture: Grey): number {
  const [width, height] = [x1 - x0, y1 - y0];
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (y0 + row) * picture.width + x0;
    pixels.set(picture.pixels.subarray(start, start + width), row * width);
  }
  const letters = blotsOf({ pixels, width, height }).sort(
    (a, b) => a.left - b.left,
  );
  const count = letters.findIndex((letter) => !isBar(letter));
  return count < 0 ? letters.length : count;
}

export function spellingOf({ text, bbox }: Word, picture: Grey): string {
  const bars = STROKES.test(text) ? leadingBars(bbox, picture) : 0;
  if (bars > 0) return text.replace(STROKES, "I".repeat(bars));
  return text.replace(/^\|$/, "I").replace(/(?<!\d)3(?=[АЕИОУЈ][А-ШЂ-Џ])/, "З");
}
