// The rule that turns a drag on a page into a quote. The browser's own selection jumps across blanks and columns.
import type { Box } from "@bidcheck/contract";
import {
  boxAround,
  centreOf,
  cornersOf,
  overlap,
  type Point,
} from "./geometry";
import type { Passage } from "./passage";
import {
  follows,
  heightOf,
  least,
  nearestWord,
  onOneLine,
  type PlacedWord,
  type SelectablePage,
} from "./placedWords";

/** On the unturned page. */
export interface Drag {
  from: Point;
  to: Point;
  marksArea: boolean;
}

export type Selection = Omit<Passage, "page">;

// In line heights.
const MAX_STRAY = 1.5;
const MAX_WORD_GAP = 0.6;
const MAX_HIGHLIGHTED_GAP = 2;
/** Of the page. */
const MIN_AREA_SIDE = 0.005;
/** Covered text, or ink that nothing could read. A quote leaves it out. */
const UNREAD_WORD = / ?\S*\ufffd\S* ?/;
const SAYS_SOMETHING = /[\p{L}\p{N}\p{Sc}%☐☑☒]/u;

/** Half of a hyphenated word, of 1 250 000 or of 24. 02. 2027 would say something else. */
function belongTogether(word?: PlacedWord, next?: PlacedWord): boolean {
  if (!word || !next) return false;
  if (!onOneLine(word, next))
    return /[\p{L}\d][\p{Pd}\u00ad]$|\d\/$/u.test(word.text);
  return (
    follows(word, next, MAX_WORD_GAP) &&
    /(?<![\d.,])\d{1,3} \d{3}(?!\d)|(?<!\d)\d\d?\. (\d\d?\.|\d{4})/.test(
      `${word.text} ${next.text}`,
    )
  );
}

function runIn(order: PlacedWord[], ends: PlacedWord[]): PlacedWord[] {
  const places = ends.map((word) => order.indexOf(word));
  let [first, last] = [Math.min(...places), Math.max(...places)];
  if (first < 0) return [];
  while (belongTogether(order[first - 1], order[first])) first--;
  while (belongTogether(order[last], order[last + 1])) last++;
  return order.slice(first, last + 1);
}

function leapsAcross(run: PlacedWord[]): boolean {
  return run.some((word, at) => {
    const next = run[at + 1];
    return (
      next && onOneLine(word, next) && !follows(word, next, MAX_HIGHLIGHTED_GAP)
    );
  });
}

interface Run {
  words: PlacedWord[];
  /** The word by which the server tells this run from others with the same text. */
  anchor: PlacedWord | undefined;
}

/** In a table of like rows, an order that the server tries earlier may lead from the same word into another row. */
function anchorOf(
  run: PlacedWord[],
  earlier: PlacedWord[][],
): PlacedWord | undefined {
  const taken = earlier.flatMap((order) =>
    order.flatMap((_, start) => {
      const isRival =
        run.every(({ text }, at) => order[start + at]?.text === text) &&
        run.some((word, at) => order[start + at] !== word);
      return isRival ? order.slice(start, start + run.length) : [];
    }),
  );
  return run.find(
    (word) =>
      SAYS_SOMETHING.test(word.text) &&
      !UNREAD_WORD.test(word.text) &&
      !taken.includes(word),
  );
}

/** The file's own order, unless it strays above or below the two words, or into another column. Then the shortest. */
function runBetween(
  { orders }: SelectablePage,
  a: PlacedWord,
  b: PlacedWord,
): Run {
  const runs = orders.map((order, at) => {
    const words = runIn(order, [a, b]);
    return { words, anchor: anchorOf(words, orders.slice(0, at)) };
  });
  const slack = Math.max(heightOf(a), heightOf(b)) * MAX_STRAY;
  const staysBetween = ({ top, bottom }: PlacedWord): boolean =>
    top > Math.min(a.top, b.top) - slack &&
    bottom < Math.max(a.bottom, b.bottom) + slack;
  const own = runs[0] as Run;
  if (own.words.every(staysBetween) && !leapsAcross(own.words)) return own;
  return (
    least(
      runs.filter(({ anchor }) => anchor),
      ({ words }) => words.length,
    ) ?? own
  );
}

const around = (words: PlacedWord[]): Box =>
  boxAround(words.flatMap(({ box }) => cornersOf(box)));

function lineBoxesOf(run: PlacedWord[]): Box[] {
  const starts = run.flatMap((word, at) => {
    const previous = run[at - 1];
    return previous && follows(previous, word, MAX_HIGHLIGHTED_GAP) ? [] : at;
  });
  return starts.map((start, at) => around(run.slice(start, starts[at + 1])));
}

function areaOf(area: Box): Selection | null {
  return Math.min(area.width, area.height) < MIN_AREA_SIDE
    ? null
    : { quote: null, area, boxes: [area] };
}

function quoteOf(
  page: SelectablePage,
  { words: run, anchor }: Run,
): Selection | null {
  if (!anchor) return areaOf(around(run));
  return {
    quote: run
      .map(({ text }) => text)
      .join(" ")
      .split(UNREAD_WORD)
      .filter(Boolean)
      .join(" … "),
    at: centreOf(anchor.box),
    boxes: lineBoxesOf(run),
    // Recognition may have misread the words. Once they are mended, the area is their highlight.
    ...(page.recognised && {
      area: around(run),
      recognised: {
        turns: page.turns,
        aspect: page.aspect,
        words: run.map(({ text, box, doubtful }) => ({ text, box, doubtful })),
      },
    }),
  };
}

/** A drag that touches no word marks an area, as over a missing signature. */
export function selectionOf(
  page: SelectablePage | undefined,
  { from, to, marksArea }: Drag,
): Selection | null {
  const area = boxAround([from, to]);
  if (!marksArea && page?.words.some(({ box }) => overlap(box, area))) {
    const [a, b] = [nearestWord(page, from), nearestWord(page, to)];
    if (a && b) return quoteOf(page, runBetween(page, a, b));
  }
  return areaOf(area);
}
