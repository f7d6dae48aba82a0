// Letters that Tesseract takes for digits or signs: the I of "II.2.1" and the З of "ЗЈН".
import type { Word } from "tesseract.js";
import { asCyrillic } from "../quotes/lookAlikes";
import { heightOf, type Rect } from "../quotes/page";
import { blotsOf } from "./blots";
import { type Grey, WHITE } from "./grey";
import { median } from "./straighten";

const STROKES = /^[1Il|!]{1,3}(?=[.:)]|$)/;
const SAME_IN_BOTH_SCRIPTS = /^[acejopy]+[.,:;]?$/;
const MAX_BAR_WIDTH = 0.3;
/** Its darkest row against its usual one. The flag or foot of a 1 adds more, even where it is thin and pale. */
const MAX_BAR_SWELLING = 1.2;
/** In pixels beside a stroke. */
const BLUR = 2;

function isBar(stroke: Rect, { pixels, width }: Grey): boolean {
  const { left, top, right } = stroke;
  if (right - left > heightOf(stroke) * MAX_BAR_WIDTH) return false;
  const rows = Array.from({ length: heightOf(stroke) }, (_, row) => {
    const start = (top + row) * width;
    return pixels
      .subarray(start + Math.max(0, left - BLUR), start + right + BLUR)
      .reduce((darkness, value) => darkness + WHITE - value, 0);
  });
  return Math.max(...rows) <= median(rows) * MAX_BAR_SWELLING;
}

function leadingBars({ x0, y0, x1, y1 }: Word["bbox"], picture: Grey): number {
  const [width, height] = [x1 - x0, y1 - y0];
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (y0 + row) * picture.width + x0;
    pixels.set(picture.pixels.subarray(start, start + width), row * width);
  }
  const letters = blotsOf({ pixels, width, height })
    .map(({ left, top, right, bottom }) => ({
      left: x0 + left,
      top: y0 + top,
      right: x0 + right,
      bottom: y0 + bottom,
    }))
    .sort((a, b) => a.left - b.left);
  const count = letters.findIndex((letter) => !isBar(letter, picture));
  return count < 0 ? letters.length : count;
}

/** Read in both scripts at once, "се" and "је" come out as the Latin words that look the same. */
export function inScriptOfLine(words: Word[]): Word[] {
  const isCyrillic = (word?: Word): boolean =>
    word === undefined || /\p{sc=Cyrillic}/u.test(word.text);
  return words.map((word, index) =>
    words.length > 1 &&
    SAME_IN_BOTH_SCRIPTS.test(word.text) &&
    isCyrillic(words[index - 1]) &&
    isCyrillic(words[index + 1])
      ? { ...word, text: asCyrillic(word.text) }
      : word,
  );
}

export function spellingOf({ text, bbox }: Word, picture: Grey): string {
  const bars = STROKES.test(text) ? leadingBars(bbox, picture) : 0;
  if (bars > 0) return text.replace(STROKES, "I".repeat(bars));
  return text.replace(/^\|$/, "I").replace(/(?<!\d)3(?=[АЕИОУЈ][А-ШЂ-Џ])/, "З");
}
