import type { Box } from "@bidcheck/contract";

/** The height of a line's highlight, in points: where it can just be made out, can be read, and is large enough. */
export const LINE = { faint: 7, least: 13, easy: 19 };
/** At the greatest zoom, 6 pt print on an A0 sheet can be read. */
const LONGEST_SIDE = 6_200;
/** Kept beside a quote, in points. */
const MARGIN = 14;

export interface Size {
  width: number;
  height: number;
}

/** A page behind a frame. */
export interface Layout {
  frame: Size;
  /** The page's width over its height. */
  ratio: number;
}

/** At zoom 1 the page is as wide as the frame. `x` and `y` are the frame's corner, in fractions of the page. */
export interface Viewport {
  zoom: number;
  x: number;
  y: number;
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(value, highest));
}

export function pageSize({ frame, ratio }: Layout, zoom: number): Size {
  return { width: frame.width * zoom, height: (frame.width * zoom) / ratio };
}

export function maxZoom(layout: Layout): number {
  const { width, height } = pageSize(layout, 1);
  return Math.max(LONGEST_SIDE / Math.max(width, height), 2);
}

function surround(boxes: readonly Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/**
 * The page's width if the quote can be read there. Otherwise the whole quote, if that leaves its
 * lines `smallest` points high, or else as much as can be read.
 */
export function readableZoom(
  quote: readonly Box[],
  layout: Layout,
  smallest = LINE.least,
): number {
  const page = pageSize(layout, 1);
  const lines = quote
    .map(({ width, height }) => {
      const [across, down] = [width * page.width, height * page.height];
      // A line on a sideways page runs downwards.
      return down > 2.5 * across ? across : down;
    })
    .sort((a, b) => a - b);
  const line = lines[Math.floor(lines.length / 2)];
  if (!line || line >= LINE.least) return 1;
  const whole = surround(quote);
  const fits = Math.min(
    (layout.frame.width - 2 * MARGIN) / (whole.width * page.width),
    (layout.frame.height - 2 * MARGIN) / (whole.height * page.height),
  );
  const zoom =
    fits * line >= smallest
      ? Math.min(fits, LINE.easy / line)
      : LINE.least / line;
  return clamp(zoom, 1, maxZoom(layout));
}

/** Centres the boxes, or starts at the first where they do not fit. Without any it is the page's top. */
export function viewOn(
  boxes: readonly Box[],
  zoom: number,
  layout: Layout,
): Viewport {
  const [first] = boxes;
  if (!first) return { zoom, x: 0, y: 0 };
  const page = pageSize(layout, zoom);
  const whole = surround(boxes);
  const corner = (axis: "x" | "y", side: keyof Size): number => {
    const window = layout.frame[side] / page[side];
    const margin = MARGIN / page[side];
    const centred = (box: Box): number => box[axis] - (window - box[side]) / 2;
    const start = first[side] <= window ? centred(first) : first[axis] - margin;
    const wanted =
      whole[side] <= window
        ? centred(whole)
        : Math.max(start, whole[axis] - margin);
    return clamp(wanted, 0, 1 - window);
  };
  return { zoom, x: corner("x", "width"), y: corner("y", "height") };
}

/** The part of the page that the frame shows. */
export function windowOf({ zoom, x, y }: Viewport, layout: Layout): Box {
  const height = layout.frame.height / pageSize(layout, zoom).height;
  return { x, y, width: 1 / zoom, height: Math.min(height, 1) };
}

function overlap(a: Box, b: Box): Box[] {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? [{ x, y, width, height }] : [];
}

export type Direction = "right" | "down" | "left" | "up";

/** Where the rest of a quote lies, while the frame shows only a part of it. */
export function restOf(
  quote: readonly Box[],
  view: Viewport,
  layout: Layout,
): Direction | undefined {
  const window = windowOf(view, layout);
  if (!quote.some((box) => overlap(box, window).length > 0)) return;
  const page = pageSize(layout, view.zoom);
  const { x, y, width, height } = surround(quote);
  const beyond: [Direction, number][] = [
    ["right", (x + width - window.x - window.width) * page.width],
    ["down", (y + height - window.y - window.height) * page.height],
    ["left", (window.x - x) * page.width],
    ["up", (window.y - y) * page.height],
  ];
  return beyond.find(([, points]) => points > 1)?.[0];
}

/** What a change of zoom keeps in view: the first of the places that shows, or else the middle. */
export function focusOf(
  view: Viewport,
  places: readonly Box[][],
  layout: Layout,
): Box[] {
  const window = windowOf(view, layout);
  const shown = places
    .map((boxes) => boxes.flatMap((box) => overlap(box, window)))
    .find((parts) => parts.length > 0);
  const x = window.x + window.width / 2;
  const y = window.y + window.height / 2;
  return shown ?? [{ x, y, width: 0, height: 0 }];
}

/** Where a box lies once its page is turned clockwise by so many quarters. */
export function turned(box: Box, quarters: number): Box {
  if (quarters === 0) return box;
  const { x, y, width, height } = box;
  const once = { x: 1 - y - height, y: x, width: height, height: width };
  return turned(once, quarters - 1);
}
