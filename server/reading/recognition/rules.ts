import { heightOf } from "../quotes/page";
import { forEachBlot } from "./blots";
import { type Grey, WHITE } from "./grey";

/** Thin rules come out pale. */
const PALE_INK = 205;
// In letter heights.
const MIN_GRID_HEIGHT = 2.5;
const MIN_GRID_LENGTH = 7;
/** Short enough for the steps of a rule that slants, and longer than any stroke of a letter. */
const MIN_RUN_IN_GRID = 2;
const MIN_UNDERLINE = 6;
const MAX_RULE_THICKNESS = 0.6;

/** Tesseract reads a table's rules as letters, or takes the table for a picture. Letters that touch them stay. */
export function withoutRules(picture: Grey, letterHeight: number): Grey {
  const { width, pixels: source } = picture;
  const pixels = Uint8Array.from(source);
  const isInk = (at: number): boolean => (source[at] ?? WHITE) < PALE_INK;

  const reach = Math.ceil(MAX_RULE_THICKNESS * letterHeight);

  // A bar may black out words, and must stay as unread ink.
  const isBar = (
    start: number,
    end: number,
    step: number,
    side: number,
  ): boolean => {
    let thick = 0;
    for (let at = start; at < end; at += step) {
      let [before, after] = [1, 1];
      while (before < reach && isInk(at - before * side)) before += 1;
      while (after < reach && isInk(at + after * side)) after += 1;
      if (before + after > reach) thick += step;
    }
    return thick > (end - start) * 0.75;
  };

  const eraseRuns = (
    places: number[],
    step: number,
    side: number,
    minLength: number,
  ): void => {
    for (const start of places) {
      if (isInk(start - step)) continue;
      let end = start;
      while (isInk(end)) end += step;
      if ((end - start) / step < minLength * letterHeight) continue;
      if (isBar(start, end, step, side)) continue;
      // A rule's blurred edges go with it.
      for (let at = start; at < end; at += step) {
        pixels[at - side] = pixels[at] = pixels[at + side] = WHITE;
        if (!isInk(at - 2 * side)) pixels[at - 2 * side] = WHITE;
        if (!isInk(at + 2 * side)) pixels[at + 2 * side] = WHITE;
      }
    }
  };

  forEachBlot(picture, { darkerThan: PALE_INK }, (blot, places) => {
    const [across, down] = [blot.right - blot.left, heightOf(blot)];
    if (
      down >= MIN_GRID_HEIGHT * letterHeight &&
      Math.max(across, down) >= MIN_GRID_LENGTH * letterHeight
    ) {
      eraseRuns(places, 1, width, MIN_RUN_IN_GRID);
      eraseRuns(places, width, 1, MIN_RUN_IN_GRID);
    } else if (across >= MIN_UNDERLINE * letterHeight) {
      eraseRuns(places, 1, width, MIN_UNDERLINE);
    }
  });
  return { ...picture, pixels };
}
