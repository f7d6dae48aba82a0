// Pages stacked from top to bottom. A position counts pages from 0, so 2.5 is halfway down the third.
import { clamp } from "./geometry";

export const PAGE_GAP = 12;

/** Where the gap above each page starts, in pixels, and lastly where the last page ends. */
export function stackPages(width: number, aspects: number[]): number[] {
  const tops = [0];
  for (const aspect of aspects)
    tops.push((tops.at(-1) ?? 0) + PAGE_GAP + Math.round(width / aspect));
  return tops;
}

export function offsetOf(tops: number[], position: number): number {
  const index = Math.floor(position);
  const [top = 0, next = top] = tops.slice(index, index + 2);
  return top + (next - top) * (position - index);
}

export function pageAt(tops: number[], offset: number): number {
  return clamp(
    tops.findLastIndex((top) => top <= offset) + 1,
    1,
    tops.length - 1,
  );
}

export function positionAt(tops: number[], offset: number): number {
  const index = pageAt(tops, offset) - 1;
  const top = offsetOf(tops, index);
  return index + (offset - top) / (offsetOf(tops, index + 1) - top);
}
