import type { Box, Finding } from "@bidcheck/contract";

const MARGIN = 0.03;

/** A page this many points wide is read with ease, so it never opens wider. */
export const READABLE_WIDTH = 680;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(value, highest));
}

/** The page to open: the cited one, or the nearest that the file has. */
export function openingPage({ page, evidence }: Finding): number {
  return clamp(page ?? 1, 1, evidence?.pageCount ?? 1);
}

export function boxesOn(finding: Finding, page: number): Box[] {
  const { evidence } = finding;
  const cited = openingPage(finding);
  if (!evidence?.verified) return [];
  if (page === cited) return evidence.boxes;
  return page === cited + 1 ? evidence.nextPageBoxes : [];
}

/** The smallest box around all the boxes, with a margin at both sides. */
export function surround(boxes: readonly Box[]): Box | undefined {
  if (boxes.length === 0) return undefined;
  const x = Math.min(...boxes.map((box) => box.x)) - MARGIN;
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width)) + MARGIN;
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Where a window of `size` starts: centred on the span, or at its beginning when it does not fit. */
export function windowStart(
  start: number,
  length: number,
  size: number,
): number {
  const slack = Math.max((size - length) / 2, length > size ? MARGIN : 0);
  return clamp(start - slack, 0, 1 - size);
}

/** The part of a page that shows `focus` in a frame. Ratios are width over height. */
export function cropAround(
  focus: Box,
  pageRatio: number,
  frame: { width: number; ratio: number },
): Box {
  const width = Math.min(
    1,
    Math.max(focus.width, frame.width / READABLE_WIDTH),
  );
  const height = (width * pageRatio) / frame.ratio;
  return {
    x: windowStart(focus.x, focus.width, width),
    y: windowStart(focus.y, focus.height, height),
    width,
    height,
  };
}
