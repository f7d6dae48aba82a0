// Where two passes over a page read the same.
import { foldCharacters, toComparable } from "../quotes/comparable";
import { createReading } from "../quotes/match";
import { onOneLine, type Rect } from "../quotes/page";
import type { RecognisedPage, RecognisedWord } from "./passes";

/** With its sign and its separators. */
const NUMBER = /(?:(?<!\S)[-.])?\d+(?:[.,:/'-]\d+)*/g;

/** In fractions of the page, since each pass has a picture of its own. */
function placeOf({ shown }: RecognisedWord, page: RecognisedPage): Rect {
  return {
    left: shown.left / page.width,
    top: shown.top / page.height,
    right: shown.right / page.width,
    bottom: shown.bottom / page.height,
  };
}

function numbersIn(text: string): string {
  return ` ${text.match(NUMBER)?.join(" ")} `;
}

/** `there` may be several words, since the passes need not part them alike. */
function isReadAlike(word: string, there: string): boolean {
  const [ours, theirs] = [foldCharacters(word), foldCharacters(there)];
  return /\d/.test(ours)
    ? numbersIn(theirs).includes(numbersIn(ours))
    : toComparable(theirs).key.includes(toComparable(ours).key);
}

/** As the two parts of 1 500 are. */
function areOneNumber(first: RecognisedWord, second: RecognisedWord): boolean {
  if (!/\d/.test(first.asRead) || !/^\d/.test(second.asRead)) return false;
  const { starts, offsets } = createReading({
    page: [first, second].map((word) => ({
      ...word,
      text: foldCharacters(word.asRead),
    })),
  });
  return ![...starts.values()].some((start) => start === offsets[1]);
}

/** A number is agreed as a whole or not at all, or a quote could start in the middle of it. */
function wholesOf(words: RecognisedWord[]): RecognisedWord[][] {
  const wholes: RecognisedWord[][] = [];
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1];
    if (previous && areOneNumber(previous, word)) wholes.at(-1)?.push(word);
    else wholes.push([word]);
  }
  return wholes;
}

/** Sets `isAgreed` on each of the page's words. */
export function comparedWith(
  page: RecognisedPage,
  other: RecognisedPage,
): RecognisedPage {
  const others = (page.turns === other.turns ? other.words : []).map(
    (word) => ({ ...placeOf(word, other), asRead: word.asRead }),
  );
  function isConfirmed(word: RecognisedWord): boolean {
    const place = placeOf(word, page);
    const there = others
      .filter(({ left, right }) => left < place.right && place.left < right)
      .filter((one) => onOneLine(one, place))
      .sort((a, b) => a.left - b.left);
    return isReadAlike(word.asRead, there.map((one) => one.asRead).join(" "));
  }
  return {
    ...page,
    words: wholesOf(page.words).flatMap((whole) => {
      const isAgreed = whole.every(isConfirmed);
      return whole.map((word) => ({ ...word, isAgreed }));
    }),
  };
}
