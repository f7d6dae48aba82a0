import type { Box } from "@bidcheck/contract";

/** In points from the top left of the page, turned so that its text is upright. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word extends Rect {
  text: string;
  /** Where it stands on a skewed picture. The word's own rectangle is then the straightened one. */
  shown?: Rect;
  /** What the file holds, where the page does not show all of it. Never for display. */
  stored?: string;
  /** The page shows nothing of it, so only the order of drawing has a gap here. */
  isBlank?: boolean;
  /** In the matcher's copy of a word, whose `text` is folded. */
  written?: string;
}

/** Words that belong together: part of a line, a table cell or a paragraph. */
export interface Block extends Rect {
  words: Word[];
}

export interface PageText {
  /** In the order in which the file draws them. */
  words: Word[];
  width: number;
  height: number;
  /** Quarter turns clockwise from upright text to the page as it is shown. */
  turns: number;
  /** The page shows writing that `words` lacks, so a quote that is missing may still be right. */
  hidesText: boolean;
  /** A ticked field or drawn box is read as ☒, whichever mark it is drawn with. */
  hasTickFields?: boolean;
}

/** In line heights. Justified text stays one box, and distant cells do not. */
const MAX_HIGHLIGHTED_GAP = 2;
/** In line heights. A slanting line gets a staircase of boxes, which leaves its neighbours clear. */
const MAX_SLANTED_HEIGHT = 1.4;

export function heightOf(rect: Rect): number {
  return rect.bottom - rect.top;
}

export function onOneLine(a: Rect, b: Rect): boolean {
  const shared = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return shared > Math.min(heightOf(a), heightOf(b)) / 2;
}

/** Whether `next` follows on the same line, no further off than `lineHeights` or one space. */
export function follows(rect: Rect, next: Word, lineHeights: number): boolean {
  const height = heightOf(next);
  // A typewriter's space is as wide as its letters.
  const letter = (next.right - next.left) / (next.written ?? next.text).length;
  const space = Math.min(height, letter * 1.1);
  return (
    onOneLine(rect, next) &&
    next.right > rect.left &&
    next.left - rect.right < Math.max(height * lineHeights, space)
  );
}

export function enclose(a: Rect, b: Rect): Rect {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

export function overlap(a: Rect, b: Rect): boolean {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}

/** Without this share of its width and height at each side. */
export function inset({ left, top, right, bottom }: Rect, share: number): Rect {
  const [x, y] = [(right - left) * share, (bottom - top) * share];
  return { left: left + x, top: top + y, right: right - x, bottom: bottom - y };
}

function round(fraction: number): number {
  return Math.round(fraction * 1e4) / 1e4;
}

function shownBox(rect: Rect, page: PageText): Box {
  const margins = [
    rect.left / page.width,
    rect.top / page.height,
    1 - rect.right / page.width,
    1 - rect.bottom / page.height,
  ];
  const margin = (side: number): number =>
    Math.max(0, margins[(side - page.turns + 4) % 4] ?? 0);
  const [x, y] = [round(margin(0)), round(margin(1))];
  return {
    x,
    y,
    width: round(1 - x - margin(2)),
    height: round(1 - y - margin(3)),
  };
}

/** Joins the words that follow each other on a line, no further apart than `lineHeights`. */
export function stretchesOf(words: Word[], lineHeights: number): Block[] {
  const stretches: Block[] = [];
  for (const word of words) {
    const last = stretches.at(-1);
    if (last && follows(last, word, lineHeights)) {
      Object.assign(last, enclose(last, word)).words.push(word);
    } else {
      stretches.push({ ...enclose(word, word), words: [word] });
    }
  }
  return stretches;
}

function rectsOf(stretch: Block): Rect[] {
  const rects: Rect[] = [];
  for (const { shown } of stretch.words) {
    if (!shown) return [stretch];
    const last = rects.at(-1);
    const joined = last && enclose(last, shown);
    if (joined && heightOf(joined) <= heightOf(shown) * MAX_SLANTED_HEIGHT)
      rects.splice(-1, 1, joined);
    else rects.push(shown);
  }
  return rects;
}

/** One box for each unbroken stretch of a line. */
export function highlight(passages: Word[][], page: PageText): Box[] {
  return passages
    .flatMap((words) => stretchesOf(words, MAX_HIGHLIGHTED_GAP))
    .flatMap(rectsOf)
    .map((rect) => shownBox(rect, page));
}
