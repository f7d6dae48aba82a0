// From Tesseract's lines to words that a quote can be trusted to. Whatever it read badly or left
// out stays in its place, since it may be a "nu" under a stamp.
import type { Line, Word as ReadWord } from "tesseract.js";
import { linesOf } from "../quotes/layout";
import type { Rect } from "../quotes/page";
import { UNREAD } from "../quotes/symbols";
import type { Grey } from "./grey";
import type { RecognisedWord } from "./passes";
import { inScriptOfLine, spellingOf } from "./spelling";
import { median, middleOf } from "./straighten";
import { hasInk, writingOutside } from "./unread";

interface LevelWord extends RecognisedWord {
  /** Where the ink that its text accounts for may lie. Null for punctuation. */
  covers: Rect | null;
  confidence: number;
}

const MIN_NUMBER_CONFIDENCE = 40;
const CONFIDENT = 88;

// In letter heights.
const ABOVE_BASELINE = 1.7;
const BELOW_BASELINE = 0.5;
const TEXT_MARGIN = 4;
/** A line's letters count as the page's own size within this factor, since Tesseract measures roughly. */
const SAME_SIZE = 1.5;
/** In letter widths. A box that is wider than its text by more holds something else too. */
const MAX_SPARE_WIDTH = 1.5;
const WIDTH_TOLERANCE = 1.15;
/** In letter widths: less than a "nu" with its spaces. */
const MAX_TRUSTED_GAP = 2.6;

const READABLE = /[\p{L}\p{N}%§+=<>\p{Sc}]/u;
/** What Tesseract makes of a tick box or a blot. */
const ODD_SIGN = /[[\]{}|\\^#¢©®™■□]/g;
const NARROW = /[iîíljtțţfrIÎј.,:;!'"„“”()/|-]/g;
const WIDE = /[mwжшфљњм%\p{Lu}]/gu;

/** In widths of an ordinary letter. */
function lengthOf(text: string): number {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;
  return text.length - 0.45 * count(NARROW) + 0.35 * count(WIDE);
}

function isSign(word: ReadWord | undefined): word is ReadWord {
  return word !== undefined && !READABLE.test(word.text);
}

/** All get the line's height and its place, which makes a line that slants or bends level. */
function wordsOf(
  { words, baseline, rowAttributes }: Line,
  picture: Grey,
  letterHeight: number,
  pageLetterWidth: number,
): LevelWord[] {
  const { rowHeight, ascenders, descenders } = rowAttributes;
  const ratio = (rowHeight - ascenders - Math.abs(descenders)) / letterHeight;
  const size = letterHeight * (ratio > SAME_SIZE ? ratio : 1);
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  const bandAt = (x: number): Pick<Rect, "top" | "bottom"> => {
    const y = baseline.y0 + slope * (x - baseline.x0);
    return {
      top: y - ABOVE_BASELINE * size,
      bottom: y + BELOW_BASELINE * size,
    };
  };
  const letterWidth = words.length > 3 ? letterWidthOf(words) : pageLetterWidth;

  return inScriptOfLine(words).map((word, index) => {
    const { confidence, bbox } = word;
    const { x0: left, x1: right } = bbox;
    const text = spellingOf(word, picture);
    const expected = lengthOf(text) * letterWidth;
    const isTooWide =
      right - left > expected * WIDTH_TOLERANCE + MAX_SPARE_WIDTH * letterWidth;
    const isUnread =
      (/\d/.test(text) &&
        text === word.text &&
        confidence < MIN_NUMBER_CONFIDENCE) ||
      // An I that touches a word is read as its exclamation mark.
      (confidence < CONFIDENT &&
        (text.includes("!") || (isTooWide && READABLE.test(text))));
    // Tesseract's boxes often fall short of a word's first or last letters.
    const shortfall = Math.max(0, expected - (right - left));
    const next = words[index + 1];
    const meetsNext =
      next &&
      Math.min(confidence, next.confidence) >= CONFIDENT &&
      next.bbox.x0 - right < MAX_TRUSTED_GAP * letterWidth;
    const reach = Math.max(right + shortfall, meetsNext ? next.bbox.x0 : 0);
    // A box may swallow a blot beside it, which was read as a sign that matching passes over.
    const previous = words[index - 1];
    const from = isSign(previous) ? previous.bbox.x1 : 0;
    const to = isSign(next) ? next.bbox.x0 : picture.width;
    const shown = { left, right, ...bandAt((left + right) / 2) };
    return {
      text: isUnread ? UNREAD : text.replace(ODD_SIGN, UNREAD),
      asRead: text,
      left,
      right,
      ...bandAt((baseline.x0 + baseline.x1) / 2),
      shown,
      covers: READABLE.test(text)
        ? {
            ...shown,
            left: Math.max(from, left - shortfall),
            right: Math.min(to, reach),
          }
        : null,
      confidence,
    };
  });
}

function letterWidthOf(words: ReadWord[]): number {
  return median(
    words.map(({ bbox, text }) => (bbox.x1 - bbox.x0) / lengthOf(text)),
  );
}

/** It joins the line of the nearest word that is level with it. */
function asUnread(
  { left, top, right, bottom }: Rect,
  words: RecognisedWord[],
): RecognisedWord {
  const shown = { left, top, right, bottom };
  const { x, y } = middleOf(shown);
  const distance = (word: Rect): number =>
    Math.max(word.left - x, x - word.right);
  const [line = shown] = words
    .filter((word) => word.shown.top <= y && y <= word.shown.bottom)
    .sort((a, b) => distance(a) - distance(b));
  return {
    text: UNREAD,
    asRead: UNREAD,
    left,
    right,
    top: line.top,
    bottom: line.bottom,
    shown,
  };
}

/** Line by line, in the pixels of `picture`. */
export function trustedWords(
  lines: Line[],
  picture: Grey,
  letterHeight: number,
): RecognisedWord[] {
  const letterWidth = letterWidthOf(lines.flatMap((line) => line.words));
  // Tesseract sees dashes on blank paper.
  const words = lines
    .flatMap((line) => wordsOf(line, picture, letterHeight, letterWidth))
    .filter(({ shown }) => hasInk(picture, shown));
  const unread = writingOutside(
    picture,
    words.flatMap(({ covers }) => covers ?? []),
    letterHeight,
  ).map((blot) => asUnread(blot, words));

  // The paper's edge and punched holes lie beside the text, and are no part of its lines.
  const sure = words.filter(
    ({ covers, confidence }) => covers && confidence >= CONFIDENT,
  );
  const left =
    Math.min(...sure.map((word) => word.left)) - TEXT_MARGIN * letterHeight;
  const right =
    Math.max(...sure.map((word) => word.right)) + TEXT_MARGIN * letterHeight;
  const inText = unread.filter(
    (mark) => sure.length === 0 || (mark.right > left && mark.left < right),
  );
  return linesOf([...words, ...inText]).flat() as RecognisedWord[];
}
