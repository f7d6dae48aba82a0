// Points and boxes in fractions of a page.
import type { Box } from "@bidcheck/contract";

export type Point = Pick<Box, "x" | "y">;

export const clamp = (value: number, least = 0, most = 1): number =>
  Math.min(most, Math.max(least, value));

const round = (fraction: number): number =>
  Math.round(clamp(fraction) * 1e4) / 1e4;

export function centreOf({ x, y, width, height }: Box): Point {
  return { x: round(x + width / 2), y: round(y + height / 2) };
}

export function cornersOf({ x, y, width, height }: Box): Point[] {
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

export function boxAround(points: Point[]): Box {
  const [xs, ys] = [
    points.map(({ x }) => round(x)),
    points.map(({ y }) => round(y)),
  ];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return {
    x,
    y,
    width: round(Math.max(...xs) - x),
    height: round(Math.max(...ys) - y),
  };
}

export function overlap(a: Box, b: Box): boolean {
  return (
    a.x <= b.x + b.width &&
    b.x <= a.x + a.width &&
    a.y <= b.y + b.height &&
    b.y <= a.y + a.height
  );
}

/** Where a point is once its page has made this many quarter turns clockwise. */
export function turnPoint(point: Point, turns: number): Point {
  return turns & 3
    ? turnPoint({ x: 1 - point.y, y: point.x }, turns - 1)
    : point;
}

export function turnBox(box: Box, turns: number): Box {
  return boxAround(cornersOf(box).map((corner) => turnPoint(corner, turns)));
}

/** A page's width over its height, once it is turned. */
export function turnAspect(aspect: number, turns: number): number {
  return turns & 1 ? 1 / aspect : aspect;
}
