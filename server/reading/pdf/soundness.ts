// Whether a page's text layer says what the page shows.
import type { Word } from "../quotes/page";
import { rectAt } from "./pageWords";
import type { OpenPage } from "./pdfium";

const TEXT_OBJECT = 1;
const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const INVISIBLE = 3;
/** A scan may carry a little real text: a page number, a signature's stamp. */
const MAX_WORDS_ON_A_SCAN = 60;
const MIN_SCAN_COVERAGE = 0.4;
/** A wrong character map spoils the one word in ten that has a diacritic. A foreign name is rarer. */
const MIN_GARBLED_SHARE = 0.015;
const MIN_UNDECODED_SHARE = 0.25;

const UNDECODED = /[\p{Cc}\p{Co}\ufffd]/u;
/** Beyond Romanian and Serbian: the letters of Hungarian and German names, and of units. */
const FOREIGN_LETTER =
  /(?![a-zăâîșşțţčćđšžа-ик-шђјљњћџáéíóöőúüűäßçøµ\ufb00-\ufb06\u02b0-\u02ff\p{sc=Greek}])\p{L}/iu;
/** YUSCII and old Romanian fonts keep letters in the slots of these signs. */
const SIGN_IN_WORD =
  /\p{L}[[\]\\{}|~^`@\p{Cc}\p{Co}\ufffd]\p{L}|^[{|~^`\\]\p{L}{2}|\p{L}{2}[{|~^\\]$/u;
const ADDRESS_OR_UNIT = /@.+\.\p{L}|:[/\\]|^\P{L}*(?:º[CF]|[nN]r?º)/u;

function isGarbled({ text }: Word): boolean {
  if (/^[a-z\d.,]*$/i.test(text) || ADDRESS_OR_UNIT.test(text)) return false;
  return (
    SIGN_IN_WORD.test(text) ||
    (/\p{L}{2}/u.test(text) && FOREIGN_LETTER.test(text))
  );
}

function isUndecoded({ text }: Word): boolean {
  return text.length > 1 && UNDECODED.test(text);
}

/** The object, or everything that it groups. */
function partsOf(open: OpenPage, object: number): number[] {
  const { lib } = open;
  if (lib.FPDFPageObj_GetType(object) !== FORM_OBJECT) return [object];
  return Array.from({ length: lib.FPDFFormObj_CountObjects(object) }).flatMap(
    (_, index) => partsOf(open, lib.FPDFFormObj_GetObject(object, index)),
  );
}

function areaOf(open: OpenPage, object: number): number {
  const { lib, scratch } = open;
  lib.FPDFPageObj_GetBounds(
    object,
    scratch,
    scratch + 12,
    scratch + 8,
    scratch + 4,
  );
  const { left, top, right, bottom } = rectAt(open);
  return (right - left) * (top - bottom);
}

/** A scan with little text, or with somebody's recognised text, invisible or under the picture. */
function isScan(open: OpenPage, wordCount: number, pageArea: number): boolean {
  const { lib, page } = open;
  const is = (type: number) => (part: number) =>
    lib.FPDFPageObj_GetType(part) === type;
  const parts: number[][] = [];
  let pictureArea = 0;
  for (let index = 0; index < lib.FPDFPage_CountObjects(page); index++) {
    const object = lib.FPDFPage_GetObject(page, index);
    parts.push(partsOf(open, object));
    if (parts[index]?.some(is(IMAGE_OBJECT)))
      pictureArea += areaOf(open, object);
  }
  if (pictureArea < pageArea * MIN_SCAN_COVERAGE) return false;
  if (wordCount <= MAX_WORDS_ON_A_SCAN) return true;

  const drawn = parts.flat();
  const texts = drawn.filter(is(TEXT_OBJECT));
  const visible = drawn
    .slice(drawn.findIndex(is(IMAGE_OBJECT)))
    .filter(is(TEXT_OBJECT))
    .filter((text) => lib.FPDFTextObj_GetTextRenderMode(text) !== INVISIBLE);
  return visible.length < texts.length / 2;
}

/** Whether the page shows writing that is not in its text: a scan, outlines, a broken font. */
export function hidesText(
  open: OpenPage,
  words: Word[],
  pageArea: number,
): boolean {
  if (words.length === 0) return open.lib.FPDFPage_CountObjects(open.page) > 0;
  return (
    words.filter(isUndecoded).length > words.length * MIN_UNDECODED_SHARE ||
    words.filter(isGarbled).length > words.length * MIN_GARBLED_SHARE ||
    isScan(open, words.length, pageArea)
  );
}
