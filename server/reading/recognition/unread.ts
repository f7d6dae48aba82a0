import { heightOf, type Rect } from "../quotes/page";
import { type Blot, blotsOf } from "./blots";
import { type Grey, INK, WHITE } from "./grey";

// In letter heights.
const BOX_MARGIN = 0.15;
const MAX_MARK_SIDE = 2.5;
const MIN_MARK_HEIGHT = 0.6;
const MIN_MARK_INK = 0.12;
const MIN_STROKE_LENGTH = 1.8;
const MAX_STROKE_WIDTH = 0.28;

function rowsOf(
  { pixels, width, height }: Grey,
  box: Rect,
  margin = 0,
): Uint8Array[] {
  const within = (value: number, limit: number): number =>
    Math.min(limit, Math.max(0, Math.round(value)));
  const [left, right] = [
    within(box.left - margin, width),
    within(box.right + margin, width),
  ];
  const rows = [];
  for (let y = within(box.top, height); y < within(box.bottom, height); y++)
    rows.push(pixels.subarray(y * width + left, y * width + right));
  return rows;
}

export function hasInk(picture: Grey, box: Rect): boolean {
  return rowsOf(picture, box).some((row) => row.some((value) => value < INK));
}

/** As much ink as a letter, and no rule, dash or arc of a stamp. */
function isWriting(blot: Blot, letterHeight: number): boolean {
  const length =
    Math.hypot(blot.right - blot.left, heightOf(blot)) / letterHeight;
  const ink = blot.ink / letterHeight ** 2;
  const isStroke =
    length >= MIN_STROKE_LENGTH && ink / length < MAX_STROKE_WIDTH;
  return (
    heightOf(blot) >= MIN_MARK_HEIGHT * letterHeight &&
    ink >= MIN_MARK_INK &&
    !isStroke
  );
}

/** What may be a letter or a tick box, and lies in none of the boxes. */
export function writingOutside(
  picture: Grey,
  boxes: Rect[],
  letterHeight: number,
): Rect[] {
  const rest = { ...picture, pixels: Uint8Array.from(picture.pixels) };
  for (const box of boxes) {
    for (const row of rowsOf(rest, box, BOX_MARGIN * letterHeight))
      row.fill(WHITE);
  }
  return blotsOf(rest, MAX_MARK_SIDE * letterHeight).filter((blot) =>
    isWriting(blot, letterHeight),
  );
}
