import { heightOf, type Rect, type Word } from "../quotes/page";
import { CROSSED_BOX, EMPTY_BOX, mayBeTick, tickOf } from "../quotes/symbols";
import type { TickField } from "./forms";
import type { Glyph } from "./ink";
import { type OpenPage, type Pdfium, SCRATCH_BYTES } from "./pdfium";

/** What PDFium reports for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 0x02;

type CharacterCalls = Pick<
  Pdfium,
  | "FPDFText_GetUnicode"
  | "FPDFText_GetLooseCharBox"
  | "FPDFText_GetCharBox"
  | "FPDFText_GetTextObject"
  | "FPDFTextObj_GetFont"
>;

function rectIn(floats: Float32Array | Float64Array, at: number): Rect {
  return {
    left: floats[at] ?? 0,
    top: floats[at + 1] ?? 0,
    right: floats[at + 2] ?? 0,
    bottom: floats[at + 3] ?? 0,
  };
}

/** PDFium's rectangle at `scratch`, in the page's own space, where y points up. */
export function rectAt({ lib, scratch }: OpenPage): Rect {
  return rectIn(lib.pdfium.HEAPF32, scratch / Float32Array.BYTES_PER_ELEMENT);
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

/** From the page's own space to that of its words. */
export type Placing = (rect: Rect) => Rect;

export function placing(open: OpenPage, turns: number): Placing {
  open.lib.FPDF_GetPageBoundingBox(open.page, open.scratch);
  const visible = rectAt(open);
  return (rect) => turned(rect, visible, turns);
}

export function tickWords(ticks: TickField[], place: Placing): Word[] {
  return ticks.map(({ rect, isTicked }) => ({
    text: isTicked ? CROSSED_BOX : EMPTY_BOX,
    ...place(rect),
  }));
}

function fontName({ lib, scratch }: OpenPage, font: number): string {
  const length = lib.FPDFFont_GetBaseFontName(font, scratch, SCRATCH_BYTES);
  return length > 0 && length <= SCRATCH_BYTES
    ? lib.pdfium.UTF8ToString(scratch)
    : "";
}

/** Fills `glyphs`, if given, with the characters of each word. */
export function readWords(
  open: OpenPage,
  text: number,
  place: Placing,
  glyphs?: Map<Word, Glyph[]>,
): Word[] {
  const { lib, scratch } = open;
  // The checked wrappers take longer than the calls that are made for every character.
  const calls = lib.pdfium.wasmExports as unknown as CharacterCalls;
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
  const glyphAt = (index: number, character: string): Glyph => {
    calls.FPDFText_GetCharBox(
      text,
      index,
      scratch,
      scratch + 16,
      scratch + 24,
      scratch + 8,
    );
    const sides = lib.pdfium.HEAPF64;
    const at = scratch / Float64Array.BYTES_PER_ELEMENT;
    const { left, top, right, bottom } = place(rectIn(sides, at));
    const object = calls.FPDFText_GetTextObject(text, index);
    return { text: character, object, left, top, right, bottom };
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
    const rect = place(rectAt(open));
    if (!word || standsApart(word, character, rect)) {
      word = { text: character, ...rect };
      words.push(word);
      glyphs?.set(word, []);
    } else {
      word.text += character;
      word.left = Math.min(word.left, rect.left);
      word.top = Math.min(word.top, rect.top);
      word.right = Math.max(word.right, rect.right);
      word.bottom = Math.max(word.bottom, rect.bottom);
    }
    glyphs?.get(word)?.push(glyphAt(index, character));
    if (code === LINE_END_HYPHEN) word = undefined;
  }
  return words;
}
