// The rule that turns a drag on a page into a quote. The browser's own selection jumps across blanks and columns.
import type { Box } from "@bidcheck/contract";
import type { PageWord, PageWords } from "@bidcheck/contract/desk/reading";
import {
  boxAround,
  centreOf,
  cornersOf,
  overlap,
  type Point,
  turnAspect,
  turnBox,
  turnPoint,
} from "./geometry";
import type { Passage } from "./passage";

/** Its sides are those on the upright page, in page heights. */
export interface PlacedWord extends PageWord {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface SelectablePage extends Omit<PageWords, "words" | "orders"> {
  words: PlacedWord[];
  /** Every order that a quote may follow, the file's own first. */
  orders: PlacedWord[][];
}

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
/** A pointer beyond the end of a short line means that line, and not the longer one above it. */
const VERTICAL_WEIGHT = 8;
const FAR_ACROSS = 0.04;
/** Of the page. */
const MIN_AREA_SIDE = 0.005;
/** Covered text, or ink that nothing could read. A quote leaves it out. */
const UNREAD_WORD = / ?\S*\ufffd\S* ?/;
const SAYS_SOMETHING = /[\p{L}\p{N}\p{Sc}%☐☑☒]/u;

export function toSelectable(page: PageWords): SelectablePage {
  const aspect = turnAspect(page.aspect, page.turns);
  const words = page.words.map((word) => {
    const { x, y, width, height } = turnBox(word.box, page.turns);
    return {
      ...word,
      left: x * aspect,
      top: y,
      right: (x + width) * aspect,
      bottom: y + height,
    };
  });
  const others = page.orders.map((order) =>
    order.flatMap((at) => words[at] ?? []),
  );
  return { ...page, words, orders: [words, ...others] };
}

function least<Item>(
  items: Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[
    measures.indexOf(measures.reduce((a, b) => Math.min(a, b), Infinity))
  ];
}

const heightOf = ({ top, bottom }: PlacedWord): number => bottom - top;

function onOneLine(a: PlacedWord, b: PlacedWord): boolean {
  return (
    Math.abs(a.top + a.bottom - b.top - b.bottom) <
    Math.max(heightOf(a), heightOf(b))
  );
}

function follows(
  word: PlacedWord,
  next: PlacedWord,
  lineHeights: number,
): boolean {
  return (
    onOneLine(word, next) &&
    next.right > word.left &&
    next.left - word.right < heightOf(next) * lineHeights
  );
}

export function nearestWord(
  page: SelectablePage,
  point: Point,
  among = page.words,
): PlacedWord | undefined {
  const { x: across, y } = turnPoint(point, page.turns);
  const x = across * turnAspect(page.aspect, page.turns);
  return least(among, ({ left, top, right, bottom }) => {
    const outside = Math.hypot(
      Math.min(Math.max(left - x, 0, x - right), FAR_ACROSS),
      Math.max(top - y, 0, y - bottom) * VERTICAL_WEIGHT,
    );
    // Among equals the nearer centre wins.
    return (
      outside + Math.hypot(left + right - 2 * x, top + bottom - 2 * y) / 1000
    );
  });
}

/** For the keyboard: the next word along the text, or the nearest on a line above or below. */
export function neighbourOf(
  page: SelectablePage,
  word: PlacedWord,
  step: Point,
): PlacedWord {
  if (step.x !== 0)
    return page.words[page.words.indexOf(word) + step.x] ?? word;
  const beyond = page.words.filter(
    (other) => !onOneLine(word, other) && (other.top - word.top) * step.y > 0,
  );
  return nearestWord(page, centreOf(word.box), beyond) ?? word;
}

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
