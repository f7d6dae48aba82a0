// Tick boxes that are drawn with lines. Paths alone would take shaded cells for them, and pixels alone logos.
import { heightOf, inset, overlap, type Rect, type Word } from "../quotes/page";
import { CROSSED_BOX, EMPTY_BOX, UNREAD } from "../quotes/symbols";
import { type Drawing, darkShare, type Glyph } from "./ink";
import { PATH_OBJECT, type PageObject } from "./objects";
import type { OpenPage } from "./pdfium";

// In points.
const MIN_SIDE = 5;
const MAX_SIDE = 20;
const LINE = 1;

const MIN_SQUARENESS = 0.75;
const MIN_CROSSED_SHARE = 0.05;
const MOVE_TO = 2;
/** With the codes that ZapfDingbats and Wingdings have for them. */
const TICK = /^[xXхХ×√✓✔✕✖✗✘ûü\p{Co}]$/u;

function isSquare({ left, top, right, bottom }: Rect): boolean {
  const sides = [right - left, Math.abs(bottom - top)];
  const [short, long] = [Math.min(...sides), Math.max(...sides)];
  return (
    short >= MIN_SIDE && long <= MAX_SIDE && short >= long * MIN_SQUARENESS
  );
}

function squaresIn(
  { lib, scratch }: OpenPage,
  { object, groups }: PageObject,
): Rect[] {
  const floats = (count: number): Float32Array =>
    lib.pdfium.HEAPF32.slice(scratch / 4, scratch / 4 + count);
  const count = lib.FPDFPath_CountSegments(object);
  lib.FPDFPath_GetDrawMode(object, scratch + 4, scratch);
  const isStroked = lib.pdfium.HEAPU8[scratch] !== 0;
  if (!isStroked || count < 4) return [];

  const matrices = [object, ...groups].map((one) => {
    lib.FPDFPageObj_GetMatrix(one, scratch);
    return floats(6);
  });
  const outlines: (Rect & { points: number })[] = [];
  for (let index = 0; index < count; index++) {
    const segment = lib.FPDFPath_GetPathSegment(object, index);
    lib.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
    let [x = 0, y = 0] = floats(2);
    for (const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] of matrices)
      [x, y] = [a * x + c * y + e, b * x + d * y + f];
    const last =
      lib.FPDFPathSegment_GetType(segment) === MOVE_TO
        ? undefined
        : outlines.pop();
    outlines.push({
      left: Math.min(x, last?.left ?? x),
      top: Math.max(y, last?.top ?? y),
      right: Math.max(x, last?.right ?? x),
      bottom: Math.min(y, last?.bottom ?? y),
      points: (last?.points ?? 0) + 1,
    });
  }
  return outlines.filter((outline) => outline.points >= 4 && isSquare(outline));
}

/** The bounds of stroked outlines of a tick box's size, in the page's own space. */
export function strokedSquares(open: OpenPage, objects: PageObject[]): Rect[] {
  return objects.flatMap((path) =>
    path.type === PATH_OBJECT ? squaresIn(open, path) : [],
  );
}

/** Rules out circles, diamonds and boxes that are painted over. */
function showsFourSides(
  drawing: Drawing,
  { left, top, right, bottom }: Rect,
): boolean {
  const isInked = (x: number, y: number): boolean =>
    darkShare(drawing, {
      left: x - LINE / 2,
      top: y - LINE / 2,
      right: x + LINE / 2,
      bottom: y + LINE / 2,
    }) > 0;
  return [0.1, 0.5, 0.9].every((share) => {
    const x = left + (right - left) * share;
    const y = top + (bottom - top) * share;
    return (
      isInked(x, top) &&
      isInked(x, bottom) &&
      isInked(left, y) &&
      isInked(right, y)
    );
  });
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
  squares: Rect[],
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
      showsFourSides(drawing, square)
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
