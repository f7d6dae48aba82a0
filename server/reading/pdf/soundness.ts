// Whether a page's text layer says what the page shows.
import type { Word } from "../quotes/page";
import {
  IMAGE_OBJECT,
  isPrintedText,
  type PageObject,
  TEXT_OBJECT,
} from "./objects";
import { rectAt } from "./pageWords";
import type { OpenPage } from "./pdfium";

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
function isScan(
  open: OpenPage,
  objects: PageObject[],
  wordCount: number,
  pageArea: number,
): boolean {
  const isPicture = ({ type }: PageObject): boolean => type === IMAGE_OBJECT;
  // Only an outermost group's bounds are in the page's space.
  const pictures = new Set(
    objects
      .filter(isPicture)
      .map(({ object, groups }) => groups.at(-1) ?? object),
  );
  const pictureArea = [...pictures].reduce(
    (sum, one) => sum + areaOf(open, one),
    0,
  );
  if (pictureArea < pageArea * MIN_SCAN_COVERAGE) return false;
  if (wordCount <= MAX_WORDS_ON_A_SCAN) return true;

  const texts = objects.filter(({ type }) => type === TEXT_OBJECT);
  const visible = objects
    .slice(objects.findIndex(isPicture))
    .filter((object) => isPrintedText(open, object));
  return visible.length < texts.length / 2;
}

/** Whether the page shows writing that is not in its text: a scan, outlines, a broken font. */
export function hidesText(
  open: OpenPage,
  objects: PageObject[],
  words: Word[],
  pageArea: number,
): boolean {
  if (words.length === 0) return objects.length > 0;
  return (
    words.filter(isUndecoded).length > words.length * MIN_UNDECODED_SHARE ||
    words.filter(isGarbled).length > words.length * MIN_GARBLED_SHARE ||
    isScan(open, objects, words.length, pageArea)
  );
}
