import { type Comparable, toComparable } from "./comparable";
import { follows, onOneLine, type Word } from "./page";
import { isMark } from "./symbols";
import { keepsTies } from "./tickLabels";

/** Words, already folded, in one of the orders in which somebody might read them. */
export interface WordOrder {
  page: Word[];
  nextPage?: Word[];
  /** Words of headers and footers. Every page has them, so they tie no quote to this one. */
  running?: Set<Word>;
}

export interface Reading extends Comparable {
  words: Word[];
  /** Where each word starts in the text that `starts` and `ends` refer to. */
  offsets: number[];
  /** How many of the words are on the first page. */
  firstPageWords: number;
  running?: Set<Word>;
}

/** The words of each part of a quote, on the page where it starts and on the next. */
export interface Match {
  onPage: Word[][];
  onNextPage: Word[][];
  /** In the reading's key. */
  start: number;
  end: number;
}

function gapBetween(word: Word, next: Word | undefined): string {
  if (!next || !onOneLine(word, next)) return "\n";
  const lineHeights = isMark(word.text) || isMark(next.text) ? 1.2 : 0.6;
  return follows(word, next, lineHeights) ? " " : "\t";
}

export function createReading({
  page,
  nextPage = [],
  running,
}: WordOrder): Reading {
  const offsets: number[] = [];
  let text = "";
  for (const words of [page, nextPage]) {
    words.forEach((word, index) => {
      offsets.push(text.length);
      text += word.text + gapBetween(word, words[index + 1]);
    });
  }
  return {
    ...toComparable(text),
    words: page.concat(nextPage),
    offsets,
    firstPageWords: page.length,
    running,
  };
}

/** The first place from `from` on, or the last one up to it, where a part stands as whole words. */
function findPart(
  text: Comparable,
  part: string,
  from: number,
  direction: 1 | -1,
): number {
  const { key, starts, ends } = text;
  const isWhole = (start: number, end: number): boolean =>
    starts.has(start) && ends.has(end) && keepsTies(text, start, end);
  const search = (at: number): number => {
    if (direction === 1) return key.indexOf(part, at);
    return at < 0 ? -1 : key.lastIndexOf(part, at);
  };
  let at = search(from);
  while (at >= 0 && !isWhole(at, at + part.length)) {
    at = search(at + direction);
  }
  return at;
}

/** Where each part starts and ends in the folded text, and in the key where each starts and the last ends. */
export function findRanges(
  text: Comparable,
  parts: string[],
  from = 0,
): { ranges: [number, number][]; starts: number[]; end: number } | null {
  let end = from;
  for (const part of parts) {
    const at = findPart(text, part, end, 1);
    if (at < 0) return null;
    end = at + part.length;
  }
  // Going back from the last part gives the tightest passage, not a first word's earliest use.
  let start = end;
  const starts: number[] = [];
  const ranges = parts
    .toReversed()
    .map((part): [number, number] => {
      start = findPart(text, part, start - part.length, -1);
      starts.unshift(start);
      return [
        text.starts.get(start) ?? 0,
        text.ends.get(start + part.length) ?? 0,
      ];
    })
    .reverse();
  return { ranges, starts, end };
}

/** By halving, since a common word may stand in a passage thousands of times. */
function countBelow(ascending: number[], limit: number): number {
  let [low, high] = [0, ascending.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((ascending[middle] ?? limit) < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Which of the words lie between two positions of the folded text. */
export function wordRange(
  { offsets }: Pick<Reading, "offsets">,
  from: number,
  to: number,
): [number, number] {
  return [countBelow(offsets, from + 1) - 1, countBelow(offsets, to)];
}

/** The quote's first occurrence after `after` that starts on the reading's first page. */
export function findQuote(
  reading: Reading,
  parts: string[],
  after = 0,
): Match | null {
  const { words, firstPageWords, running } = reading;
  const found = findRanges(reading, parts, after);
  if (!found) return null;
  const ranges = found.ranges.map((range) => wordRange(reading, ...range));
  const onPage = ranges.map(([from, to]) =>
    words.slice(from, Math.min(to, firstPageWords)),
  );
  if (onPage.flat().every((word) => running?.has(word))) return null;
  return {
    start: found.starts[0] ?? 0,
    end: found.end,
    onPage,
    onNextPage: ranges.map(([from, to]) =>
      words.slice(Math.max(from, firstPageWords), to),
    ),
  };
}
