import { withMarksInPlace } from "../quotes/layout";
import { overlap, type PageText, type Word } from "../quotes/page";
import { UNREAD } from "../quotes/symbols";
import { type TickField, withFormAsText } from "./forms";
import type { Glyph } from "./ink";
import { objectsOf } from "./objects";
import { placing, readWords, tickWords } from "./pageWords";
import type { OpenPage } from "./pdfium";
import { seenWords } from "./seenWords";
import { hidesText } from "./soundness";

const MAX_CHARACTERS = 200_000;
const DIRECTION_SAMPLES = 25;

/** The quarter turns clockwise that put most of the page's text upright. */
function uprightRotation({ lib, scratch }: OpenPage, text: number): number {
  const count = lib.FPDFText_CountChars(text);
  const votes = [0, 0, 0, 0];
  const stride = Math.ceil(count / DIRECTION_SAMPLES);
  for (let index = 0; index < count; index += stride) {
    if (lib.FPDFText_IsGenerated(text, index)) continue;
    lib.FPDFText_GetMatrix(text, index, scratch);
    const [a = 1, b = 0] = lib.pdfium.HEAPF32.subarray(scratch / 4);
    const turns = (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4;
    votes[turns] = (votes[turns] ?? 0) + 1;
  }
  return votes.indexOf(Math.max(...votes));
}

function readContent(
  open: OpenPage,
  ticks: TickField[],
  checksInk: boolean,
): PageText | null {
  const { lib, page } = open;
  const shownRotation = lib.FPDFPage_GetRotation(page);
  let text = lib.FPDFText_LoadPage(page);
  const rotation = uprightRotation(open, text);
  if (rotation !== shownRotation) {
    // PDFium orders the words of a line as they are shown, so it must see them upright.
    lib.FPDFText_ClosePage(text);
    lib.FPDFPage_SetRotation(page, rotation);
    text = lib.FPDFText_LoadPage(page);
  }
  const width = lib.FPDF_GetPageWidthF(page);
  const height = lib.FPDF_GetPageHeightF(page);
  const place = placing(open, rotation);
  const glyphs = checksInk ? new Map<Word, Glyph[]>() : undefined;
  const hasSize = [width, height].every((side) => side > 0 && side < Infinity);
  const isUnreal = !hasSize || lib.FPDFText_CountChars(text) > MAX_CHARACTERS;
  const all = isUnreal ? [] : readWords(open, text, place, glyphs);
  lib.FPDFText_ClosePage(text);

  const sheet = { left: 0, top: 0, right: width, bottom: height };
  const isOnSheet = (word: Word): boolean => overlap(word, sheet);
  const stored = all.filter(isOnSheet);
  const objects = objectsOf(open);
  const fields = tickWords(ticks, place).filter(isOnSheet);
  const { words, boxes } =
    glyphs && stored.length > 0
      ? seenWords(open, {
          words: new Map(stored.map((word) => [word, glyphs.get(word) ?? []])),
          objects,
          fields,
          place,
        })
      : { words: stored, boxes: [] };
  lib.FPDFPage_SetRotation(page, shownRotation);
  if (isUnreal) return null;

  const isMostlyHidden =
    words.filter((word) => word.text === UNREAD).length > words.length / 2;
  return {
    words: withMarksInPlace(words.concat(fields, boxes)),
    hasTickFields: fields.length + boxes.length > 0,
    width,
    height,
    turns: (shownRotation - rotation + 4) % 4,
    hidesText:
      isMostlyHidden || hidesText(open, objects, stored, width * height),
  };
}

/** The words that a person sees, as written. Null for a page without a size, or with more text than any real one. */
export function readPageText(open: OpenPage): PageText | null {
  return withFormAsText(open, (flat, ticks) => readContent(flat, ticks, true));
}

/** Likewise without drawing the page, so with hidden words and without drawn tick boxes. */
export function skimPageText(open: OpenPage): PageText | null {
  return withFormAsText(open, (flat, ticks) => readContent(flat, ticks, false));
}
