import { heightOf, type Rect, type Word } from "../quotes/page";
import { CROSSED_BOX, EMPTY_BOX, mayBeTick, tickOf } from "../quotes/symbols";
import type { TickField } from "./forms";
import { type OpenPage, type Pdfium, SCRATCH_BYTES } from "./pdfium";

/** What PDFium reports for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 0x02;

type CharacterCalls = Pick<
  Pdfium,
  | "FPDFText_GetUnicode"
  | "FPDFText_GetLooseCharBox"
  | "FPDFText_GetTextObject"
  | "FPDFTextObj_GetFont"
>;

/** PDFium's rectangle at `scratch`, in the page's own space, where y points up. */
export function rectAt({ lib, scratch }: OpenPage): Rect {
  const floats = lib.pdfium.HEAPF32;
  const at = scratch / Float32Array.BYTES_PER_ELEMENT;
  return {
    left: floats[at] ?? 0,
    top: floats[at + 1] ?? 0,
    right: floats[at + 2] ?? 0,
    bottom: floats[at + 3] ?? 0,
  };
}

/** From the top left of the visible part of the page, after so many quarter turns clockwise. */
function turned(rect: Rect, page: Rect, turns: number): Rect {
  // The distances from the four edges move round with the page.
  const gaps = [
    rect.left - page.left,
    page.top - rect.top,
    page.right - rect.right,
    rect.bottom - page.bottom,
  ];
  const sides = [page.right - page.left, page.top - page.bottom];
  return {
    left: gaps[(4 - turns) % 4] ?? 0,
    top: gaps[(5 - turns) % 4] ?? 0,
    right: (sides[turns % 2] ?? 0) - (gaps[(6 - turns) % 4] ?? 0),
    bottom: (sides[(turns + 1) % 2] ?? 0) - (gaps[(7 - turns) % 4] ?? 0),
  };
}

/** PDFium puts no space before a raised footnote mark, nor always between cells or lines. */
function standsApart(word: Word, character: string, rect: Rect): boolean {
  if (rect.top >= word.bottom || rect.bottom <= word.top) {
    // Only the letters of sideways text are stacked on each other.
    return rect.left >= word.right || rect.right <= word.left;
  }
  if (rect.left - word.right > heightOf(word) / 2) return true;
  const isRaised = rect.bottom < word.bottom - heightOf(word) / 4;
  return isRaised && /\d\d$/.test(word.text + character);
}

export function tickWords(
  open: OpenPage,
  ticks: TickField[],
  turns: number,
): Word[] {
  open.lib.FPDF_GetPageBoundingBox(open.page, open.scratch);
  const visible = rectAt(open);
  return ticks.map(({ rect, isTicked }) => ({
    text: isTicked ? CROSSED_BOX : EMPTY_BOX,
    ...turned(rect, visible, turns),
  }));
}

function fontName({ lib, scratch }: OpenPage, font: number): string {
  const length = lib.FPDFFont_GetBaseFontName(font, scratch, SCRATCH_BYTES);
  return length > 0 && length <= SCRATCH_BYTES
    ? lib.pdfium.UTF8ToString(scratch)
    : "";
}

export function readWords(open: OpenPage, text: number, turns: number): Word[] {
  const { lib, page, scratch } = open;
  // The checked wrappers take longer than the calls that are made for every character.
  const calls = lib.pdfium.wasmExports as unknown as CharacterCalls;
  lib.FPDF_GetPageBoundingBox(page, scratch);
  const visible = rectAt(open);
  const count = lib.FPDFText_CountChars(text);
  const fontNames = new Map<number, string>();
  const tickAt = (index: number, code: number): string | undefined => {
    const font = calls.FPDFTextObj_GetFont(
      calls.FPDFText_GetTextObject(text, index),
    );
    const name = fontNames.get(font) ?? fontName(open, font);
    fontNames.set(font, name);
    return tickOf(name, code);
  };

  const words: Word[] = [];
  let word: Word | undefined;
  for (let index = 0; index < count; index++) {
    const code = calls.FPDFText_GetUnicode(text, index);
    const character =
      code === LINE_END_HYPHEN
        ? "-"
        : (mayBeTick(code) && tickAt(index, code)) ||
          String.fromCodePoint(code);
    if (character.trim() === "") {
      word = undefined;
      continue;
    }
    calls.FPDFText_GetLooseCharBox(text, index, scratch);
    const rect = turned(rectAt(open), visible, turns);
    if (!word || standsApart(word, character, rect)) {
      word = { text: character, ...rect };
      words.push(word);
    } else {
      word.text += character;
      word.left = Math.min(word.left, rect.left);
      word.top = Math.min(word.top, rect.top);
      word.right = Math.max(word.right, rect.right);
      word.bottom = Math.max(word.bottom, rect.bottom);
    }
    if (code === LINE_END_HYPHEN) word = undefined;
  }
  return words;
}
