import type { OpenPage } from "./pdfium";
import type { PageText, Rect, Word } from "./quotes/page";

const MAX_CHARACTERS = 200_000;
/** What PDFium reports for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 0x02;
const DIRECTION_SAMPLES = 25;
const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
/** A scan may carry a little real text: a page number, a signature's stamp. */
const MAX_WORDS_ON_A_SCAN = 60;
const MIN_SCAN_COVERAGE = 0.4;
const UNDECODED = /[\p{Cc}\p{Co}\ufffd]/u;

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

/** Reads PDFium's rectangle from `scratch`, as points from the top left of the turned page. */
function rectReader(
  { lib, page, scratch }: OpenPage,
  turns: number,
): () => Rect {
  const read = (offset: number): number =>
    lib.pdfium.HEAPF32[scratch / 4 + offset] ?? 0;
  lib.FPDF_GetPageBoundingBox(page, scratch);
  const [left, top, right, bottom] = [read(0), read(1), read(2), read(3)];
  return () => {
    // The distances from each edge, clockwise from the left one, move round with the page.
    const gaps = [
      read(0) - left,
      top - read(1),
      right - read(2),
      read(3) - bottom,
    ];
    const gap = (side: number): number => gaps[(side - turns + 4) % 4] ?? 0;
    const sideways = turns % 2 === 1;
    return {
      left: gap(0),
      top: gap(1),
      right: (sideways ? top - bottom : right - left) - gap(2),
      bottom: (sideways ? right - left : top - bottom) - gap(3),
    };
  };
}

/** A raised footnote mark or a neighbouring cell is not the number's next digit. */
function standsApart(word: Word, character: string, rect: Rect): boolean {
  const height = word.bottom - word.top;
  if (rect.top >= word.bottom || rect.bottom <= word.top) {
    return (
      rect.left >= word.right ||
      rect.right <= word.left ||
      word.text.endsWith("-")
    );
  }
  if (rect.left - word.right > height / 2) return true;
  return (
    rect.bottom < word.bottom - height / 4 &&
    /\d\d$/.test(word.text + character)
  );
}

function readWords(open: OpenPage, text: number, turns: number): Word[] {
  const { lib, scratch } = open;
  const readRect = rectReader(open, turns);
  const count = lib.FPDFText_CountChars(text);
  const words: Word[] = [];
  let word: Word | undefined;
  for (let index = 0; index < count; index++) {
    const code = lib.FPDFText_GetUnicode(text, index);
    const character =
      code === LINE_END_HYPHEN ? "-" : String.fromCodePoint(code);
    if (character.trim() === "") {
      word = undefined;
      continue;
    }
    lib.FPDFText_GetLooseCharBox(text, index, scratch);
    const rect = readRect();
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

function holdsPicture(open: OpenPage, object: number): boolean {
  const { lib } = open;
  const type = lib.FPDFPageObj_GetType(object);
  if (type !== FORM_OBJECT) return type === IMAGE_OBJECT;
  return Array.from({ length: lib.FPDFFormObj_CountObjects(object) }).some(
    (_, index) => holdsPicture(open, lib.FPDFFormObj_GetObject(object, index)),
  );
}

function pictureArea(open: OpenPage): number {
  const { lib, page, scratch } = open;
  let area = 0;
  for (let index = lib.FPDFPage_CountObjects(page); index-- > 0; ) {
    const object = lib.FPDFPage_GetObject(page, index);
    if (!holdsPicture(open, object)) continue;
    lib.FPDFPageObj_GetBounds(
      object,
      scratch,
      scratch + 4,
      scratch + 8,
      scratch + 12,
    );
    const [left = 0, bottom = 0, right = 0, top = 0] =
      lib.pdfium.HEAPF32.subarray(scratch / 4);
    area += (right - left) * (top - bottom);
  }
  return area;
}

/** Whether the page shows writing that is not in its text: a scan, outlines, a broken font. */
function hidesText(open: OpenPage, words: Word[], pageArea: number): boolean {
  if (words.length === 0) return open.lib.FPDFPage_CountObjects(open.page) > 0;
  const undecoded = words.filter(
    (word) => word.text.length > 1 && UNDECODED.test(word.text),
  );
  if (undecoded.length > words.length / 4) return true;
  return (
    words.length <= MAX_WORDS_ON_A_SCAN &&
    pictureArea(open) >= pageArea * MIN_SCAN_COVERAGE
  );
}

export function readPageText(open: OpenPage): PageText | null {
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
      words,
      width,
      height,
      turns: (shownRotation - rotation + 4) % 4,
      hidesText: hidesText(open, words, width * height),
    }
  );
}
