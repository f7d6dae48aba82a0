// Tick boxes that are drawn with lines. Paths alone would take shaded cells for them, and pixels alone logos.
import { heightOf, inset, overlap, type Rect, type Word } from "../quotes/page";
import { CROSSED_BOX, EMPTY_BOX, UNREAD } from "../quotes/symbols";
import { type Drawing, darkShare, type Glyph } from "./ink";
import type { Square } from "./squares";

/** In points. */
const LINE = 1;
const MIN_CROSSED_SHARE = 0.05;
/** With the codes that ZapfDingbats and Wingdings have for them. */
const TICK = /^[xXхХ×√✓✔✕✖✗✘ûü\p{Co}]$/u;

/** Rules out circles, diamonds, boxes that are painted over, and a table's small cells. */
function looksLikeBox(drawing: Drawing, square: Square): boolean {
  const { left, top, right, bottom } = square;
  const isInked = (x: number, y: number): boolean =>
    darkShare(drawing, {
      left: x - LINE / 2,
      top: y - LINE / 2,
      right: x + LINE / 2,
      bottom: y + LINE / 2,
    }) > 0;
  const hasSides = [0.1, 0.5, 0.9].every((share) => {
    const x = left + (right - left) * share;
    const y = top + (bottom - top) * share;
    return (
      isInked(x, top) &&
      isInked(x, bottom) &&
      isInked(left, y) &&
      isInked(right, y)
    );
  });
  if (!hasSides || square.isFrame) return hasSides;
  const linesRunOn = [left - 2 * LINE, right + 2 * LINE].some(
    (x) => isInked(x, top) && isInked(x, bottom),
  );
  return !linesRunOn && darkShare(drawing, inset(square, 0.25)) < 1;
}

/** Such squares are a small table, or the cells for a number's digits. */
function touchAtSide(a: Rect, b: Rect): boolean {
  const middle = a.top + heightOf(a) / 2;
  return (
    a !== b &&
    overlap(b, {
      left: a.left - LINE,
      top: middle,
      right: a.right + LINE,
      bottom: middle,
    })
  );
}

/** The squares that are tick boxes, and the characters that tick them. `fields` are boxes already known. */
export function readDrawnBoxes(
  drawing: Drawing,
  squares: Square[],
  glyphs: Glyph[],
  fields: Rect[],
): { boxes: Word[]; ticks: Set<Glyph> } {
  // A frame may be drawn twice, or hold a cross that is one outline too.
  const frames: Rect[] = [];
  for (const square of squares.toSorted((a, b) => heightOf(b) - heightOf(a))) {
    const middle = inset(square, 0.25);
    const holdsIt = (frame: Rect): boolean => overlap(frame, middle);
    if (
      !frames.some(holdsIt) &&
      !fields.some(holdsIt) &&
      looksLikeBox(drawing, square)
    )
      frames.push(square);
  }

  const boxes: Word[] = [];
  const ticks = new Set<Glyph>();
  for (const frame of frames) {
    if (frames.some((other) => touchAtSide(frame, other))) continue;
    const middle = inset(frame, 0.25);
    const inside = glyphs.filter((glyph) => overlap(glyph, middle));
    if (!inside.every(({ text }) => TICK.test(text))) continue;
    for (const glyph of inside) ticks.add(glyph);
    const share = darkShare(drawing, middle);
    const box = share > MIN_CROSSED_SHARE ? CROSSED_BOX : EMPTY_BOX;
    // A solid square may be a choice, a box struck out, or the key to a chart.
    boxes.push({ ...frame, text: share === 1 ? UNREAD : box });
  }
  return { boxes, ticks };
}
