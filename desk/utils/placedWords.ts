// Where a page's words stand, towards each other and the pointer.
import type { PageWord, PageWords } from "@bidcheck/contract/desk/reading";
import {
  centreOf,
  type Point,
  turnAspect,
  turnBox,
  turnPoint,
} from "./geometry";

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

/** A pointer beyond the end of a short line means that line, and not the longer one above it. */
const VERTICAL_WEIGHT = 8;
const FAR_ACROSS = 0.04;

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

export function least<Item>(
  items: Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[
    measures.indexOf(measures.reduce((a, b) => Math.min(a, b), Infinity))
  ];
}

export const heightOf = ({ top, bottom }: PlacedWord): number => bottom - top;

export function onOneLine(a: PlacedWord, b: PlacedWord): boolean {
  return (
    Math.abs(a.top + a.bottom - b.top - b.bottom) <
    Math.max(heightOf(a), heightOf(b))
  );
}

export function follows(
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
