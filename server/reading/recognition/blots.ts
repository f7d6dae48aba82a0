import type { Rect } from "../quotes/page";
import { type Grey, INK, WHITE } from "./grey";

/** Ink that hangs together: a letter, a rule, a speck. */
export interface Blot extends Rect {
  /** In pixels. */
  ink: number;
}

/** One that is taller or wider than `maxSide` comes in pieces. */
export function forEachBlot(
  picture: Grey,
  { darkerThan = INK, maxSide = Number.POSITIVE_INFINITY },
  visit: (blot: Blot, places: number[]) => void,
): void {
  const { width, height } = picture;
  const pixels = Uint8Array.from(picture.pixels);

  function take(seed: number): void {
    const places: number[] = [];
    const top = Math.floor(seed / width);
    const blot = { left: seed % width, right: 0, top, bottom: top, ink: 0 };
    const reach = (at: number): void => {
      if ((pixels[at] ?? WHITE) >= darkerThan) return;
      pixels[at] = WHITE;
      places.push(at);
    };
    reach(seed);
    for (const at of places) {
      const x = at % width;
      const y = (at - x) / width;
      blot.ink += 1;
      blot.left = Math.min(blot.left, x);
      blot.right = Math.max(blot.right, x + 1);
      blot.bottom = Math.max(blot.bottom, y + 1);
      if (x > 0 && blot.right - x < maxSide) reach(at - 1);
      if (x + 1 < width && x + 1 - blot.left < maxSide) reach(at + 1);
      if (y > top) reach(at - width);
      if (y + 1 < height && y + 1 - top < maxSide) reach(at + width);
    }
    visit(blot, places);
  }

  for (let at = 0; at < pixels.length; at++) {
    if ((pixels[at] ?? WHITE) < darkerThan) take(at);
  }
}

export function blotsOf(picture: Grey, maxSide?: number): Blot[] {
  const blots: Blot[] = [];
  forEachBlot(picture, { maxSide }, (blot) => blots.push(blot));
  return blots;
}
