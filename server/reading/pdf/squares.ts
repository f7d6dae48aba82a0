// Where a page's paths make a shape of a tick box's size.
import { enclose, heightOf, type Rect } from "../quotes/page";
import { PATH_OBJECT, type PageObject } from "./objects";
import type { Placing } from "./pageWords";
import type { OpenPage } from "./pdfium";

// In points.
const MIN_SIDE = 5;
const MAX_SIDE = 20;
const MAX_BAR_HEIGHT = 2;

const MIN_SQUARENESS = 0.75;
const MOVE_TO = 2;

export interface Square extends Rect {
  /** One stroked outline, rather than a filled one or loose lines. */
  isFrame: boolean;
}

interface Outline extends Rect {
  points: number;
}

function isSquare(rect: Rect): boolean {
  const sides = [rect.right - rect.left, heightOf(rect)];
  const [short, long] = [Math.min(...sides), Math.max(...sides)];
  return (
    short >= MIN_SIDE && long <= MAX_SIDE && short >= long * MIN_SQUARENESS
  );
}

/** The bounds of each unbroken part of a path, in the page's own space. */
function outlinesOf(
  { lib, scratch }: OpenPage,
  { object, groups }: PageObject,
): Outline[] {
  const float = (index: number): number =>
    lib.pdfium.HEAPF32[scratch / 4 + index] ?? 0;
  const matrices = [object, ...groups].map((one) => {
    lib.FPDFPageObj_GetMatrix(one, scratch);
    return [0, 1, 2, 3, 4, 5].map(float);
  });
  const outlines: Outline[] = [];
  const count = lib.FPDFPath_CountSegments(object);
  for (let index = 0; index < count; index++) {
    const segment = lib.FPDFPath_GetPathSegment(object, index);
    lib.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
    let [x, y] = [float(0), float(1)];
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
  return outlines;
}

/** Square outlines, and the squares between two level bars of one length. */
export function squaresOf(
  open: OpenPage,
  objects: PageObject[],
  place: Placing,
): Square[] {
  const { lib, scratch } = open;
  const squares: Square[] = [];
  const bars: Rect[] = [];
  for (const path of objects) {
    if (path.type !== PATH_OBJECT) continue;
    lib.FPDFPath_GetDrawMode(path.object, scratch + 4, scratch);
    const isFrame = lib.pdfium.HEAPU8[scratch] !== 0;
    for (const outline of outlinesOf(open, path)) {
      const rect = place(outline);
      const width = rect.right - rect.left;
      if (width < MIN_SIDE || width > MAX_SIDE) continue;
      // A frame may have round corners, but a filled shape with curves is rather a letter.
      const hasCorners =
        outline.points >= 4 && (isFrame || outline.points <= 5);
      if (heightOf(rect) <= MAX_BAR_HEIGHT) bars.push(rect);
      else if (hasCorners) squares.push({ ...rect, isFrame });
    }
  }

  let above: Rect[] = [];
  for (const bar of bars.sort((a, b) => a.top - b.top)) {
    above = above.filter(({ top }) => bar.bottom - top <= MAX_SIDE);
    for (const other of above) {
      const offset =
        Math.abs(other.left - bar.left) + Math.abs(other.right - bar.right);
      if (offset <= MAX_BAR_HEIGHT)
        squares.push({ ...enclose(other, bar), isFrame: false });
    }
    above.push(bar);
  }
  return squares.filter(isSquare);
}
