import { withMarksInPlace } from "../quotes/layout";
import type { PageText, Word } from "../quotes/page";
import { type TickField, withFormAsText } from "./forms";
import { readWords, tickWords } from "./pageWords";
import type { OpenPage } from "./pdfium";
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

function readContent(open: OpenPage, ticks: TickField[]): PageText | null {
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
  const isShown = (word: Word): boolean =>
    word.right > 0 && word.left < width && word.bottom > 0 && word.top < height;
  const words =
    lib.FPDFText_CountChars(text) > MAX_CHARACTERS
      ? null
      : readWords(open, text, rotation).filter(isShown);
  lib.FPDFText_ClosePage(text);
  lib.FPDFPage_SetRotation(page, shownRotation);

  return (
    words && {
      words: withMarksInPlace(words.concat(tickWords(open, ticks, rotation))),
      hasTickFields: ticks.length > 0,
      width,
      height,
      turns: (shownRotation - rotation + 4) % 4,
      hidesText: hidesText(open, words, width * height),
    }
  );
}

/** Null for a page with more text than any real one. */
export function readPageText(open: OpenPage): PageText | null {
  return withFormAsText(open, readContent);
}
