import { UNREAD } from "../quotes/symbols";

/** Six hex digits. Any other word names a colour that is known only to equal itself. */
export type Colour = string;

export const WHITE: Colour = "FFFFFF";
export const BLACK: Colour = "000000";
/** A picture, a pattern or a table's style, of which we cannot say what lies under one word. */
export const UNKNOWN_GROUND: Colour = "unknown";

/** Of 255, as for ink on a page. */
const LEAST_DIFFERENCE = 16;

export function channelsOf(colour: Colour): number[] {
  return [0, 2, 4].map((at) => Number(`0x${colour.slice(at, at + 2)}`));
}

export function lookAlike(one: Colour, other: Colour): boolean {
  const others = channelsOf(other);
  return (
    one === other ||
    channelsOf(one).every(
      (value, at) => Math.abs(value - (others[at] ?? 0)) < LEAST_DIFFERENCE,
    )
  );
}

/** What is left of white words on white paper. */
export const BLANK = "\t";

/** What stands for words that may not show on their ground. Undefined where they surely do. */
export function coverOf(ink: Colour, ground: Colour): string | undefined {
  if (!lookAlike(ink, ground === UNKNOWN_GROUND ? WHITE : ground)) return;
  return lookAlike(ground, WHITE) ? BLANK : UNREAD;
}
