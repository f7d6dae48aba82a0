// Which characters leave ink: the page is drawn with and without them, and the pictures compared.
import { inset, overlap, type Rect } from "../quotes/page";
import { type OpenPage, WITH_ANNOTATIONS } from "./pdfium";

/** Pixels to a point, and on the longest side of a very large page. */
const SCALE = 2;
const MAX_SIDE = 4096;
const WHITE = 0xffffffff;
/** Of 255, in any colour. */
const MIN_CONTRAST = 16;
/** Of a character's rows and of its columns. A sliver beside a patch is not the character. */
const MIN_INKED_SHARE = 1 / 3;
/** Kerned and slanted neighbours reach this far into a character without lying on it. */
const OVERHANG = 0.2;
/** Text in a deeper pile counts as unseen. */
const MAX_LAYERS = 8;
const GRID_POINTS = 12;

/** A character, with the tight box of its outline. */
export interface Glyph extends Rect {
  text: string;
  /** PDFium's text object that draws it. */
  object: number;
}

/** The page as it is turned for reading, a number for each pixel. */
export interface Drawing {
  /** To be destroyed after use. */
  bitmap: number;
  /** A view of PDFium's memory, which holds until PDFium next needs more. */
  pixels: Int32Array;
  width: number;
  height: number;
  scale: number;
}

function contrast(a: number, b: number): number {
  return Math.max(
    Math.abs((a & 255) - (b & 255)),
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
    Math.abs(((a >> 16) & 255) - ((b >> 16) & 255)),
  );
}

/** The pixels that a rectangle touches. */
function inPixels(rect: Rect, { scale, width, height }: Drawing): Rect {
  return {
    left: Math.max(0, Math.floor(rect.left * scale)),
    top: Math.max(0, Math.floor(rect.top * scale)),
    right: Math.min(width, Math.ceil(rect.right * scale)),
    bottom: Math.min(height, Math.ceil(rect.bottom * scale)),
  };
}

/** The share of a rectangle that is darker than paper or a cell's light shading. */
export function darkShare(drawing: Drawing, rect: Rect): number {
  const { left, top, right, bottom } = inPixels(rect, drawing);
  let dark = 0;
  for (let y = top; y < bottom; y++)
    for (let x = left; x < right; x++)
      if (contrast(drawing.pixels[y * drawing.width + x] ?? 0, WHITE) > 80)
        dark++;
  return dark && dark / ((right - left) * (bottom - top));
}

/** Whether enough of the rows differ, or with the steps swapped, of the columns. */
function linesDiffer(
  a: Int32Array,
  b: Int32Array,
  corner: number,
  [lines, lineStep]: [number, number],
  [length, step]: [number, number],
): boolean {
  // The outermost pixels are only touched.
  let wanted = Math.max(1, (lines - 2) * MIN_INKED_SHARE);
  for (let line = 0; line < lines && wanted > 0; line++) {
    const start = corner + line * lineStep;
    for (let at = start; at < start + length * step; at += step) {
      if (a[at] === b[at] || contrast(a[at] ?? 0, b[at] ?? 0) < MIN_CONTRAST)
        continue;
      wanted--;
      break;
    }
  }
  return wanted <= 0;
}

function leavesInk(
  glyph: Glyph,
  drawing: Drawing,
  without: Int32Array,
): boolean {
  const { pixels, width } = drawing;
  const { left, top, right, bottom } = inPixels(glyph, drawing);
  const corner = top * width + left;
  const rows: [number, number] = [bottom - top, width];
  const columns: [number, number] = [right - left, 1];
  return (
    linesDiffer(pixels, without, corner, rows, columns) &&
    linesDiffer(pixels, without, corner, columns, rows)
  );
}

/** Text objects in groups that do not overlap. Switched off together, a retyped value would vouch for the old one. */
function layersOf(glyphs: Glyph[], drawing: Drawing): Set<number>[] {
  const cellPixels = drawing.scale * GRID_POINTS;
  const width = Math.ceil(drawing.width / cellPixels);
  const height = Math.ceil(drawing.height / cellPixels);
  const grid = { ...drawing, width, height, scale: 1 / GRID_POINTS };
  const cells: Glyph[][] = new Array(width * height);
  const overlapping = new Map<number, Set<number>>();
  for (const glyph of glyphs) {
    const others = overlapping.get(glyph.object) ?? new Set();
    overlapping.set(glyph.object, others);
    const { left, top, right, bottom } = inPixels(glyph, grid);
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const cell = cells[y * width + x] ?? [];
        for (const other of cell) {
          if (other.object === glyph.object || !liesOn(glyph, other)) continue;
          others.add(other.object);
          overlapping.get(other.object)?.add(glyph.object);
        }
        cell.push(glyph);
        cells[y * width + x] = cell;
      }
    }
  }

  const layers = Array.from({ length: MAX_LAYERS }, () => new Set<number>());
  for (const [object, others] of overlapping)
    layers
      .find((layer) => ![...others].some((other) => layer.has(other)))
      ?.add(object);
  return layers.filter((layer) => layer.size > 0);
}

function liesOn(a: Rect, b: Rect): boolean {
  return overlap(inset(a, OVERHANG), b) || overlap(a, inset(b, OVERHANG));
}

/** `repeats` are text objects that PDFium leaves out of the text, since they print other ones again. */
export function findInk(
  { lib, page }: OpenPage,
  glyphs: Glyph[],
  repeats: number[],
): { drawing: Drawing; unseen: Set<Glyph> } {
  const sides = [lib.FPDF_GetPageWidthF(page), lib.FPDF_GetPageHeightF(page)];
  const scale = Math.min(SCALE, MAX_SIDE / Math.max(...sides));
  const [width = 1, height = 1] = sides.map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const whole = lib.FPDFBitmap_Create(width, height, 0);
  const partial = lib.FPDFBitmap_Create(width, height, 0);
  if (!whole || !partial)
    throw new RangeError("PDFium has no memory for the page");
  const pixelsOf = (bitmap: number): Int32Array =>
    new Int32Array(
      lib.pdfium.HEAPU8.buffer,
      lib.FPDFBitmap_GetBuffer(bitmap),
      width * height,
    );
  const drawWithout = (objects: number[], bitmap: number): Int32Array => {
    for (const object of objects) lib.FPDFPageObj_SetIsActive(object, false);
    lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    lib.FPDF_RenderPageBitmap(
      bitmap,
      page,
      0,
      0,
      width,
      height,
      0,
      WITH_ANNOTATIONS,
    );
    for (const object of objects) lib.FPDFPageObj_SetIsActive(object, true);
    return pixelsOf(bitmap);
  };

  const drawing = {
    bitmap: whole,
    pixels: drawWithout([], whole),
    width,
    height,
    scale,
  };
  const unseen = new Set(glyphs);
  for (const layer of layersOf(glyphs, drawing)) {
    const without = drawWithout([...layer, ...repeats], partial);
    drawing.pixels = pixelsOf(whole);
    for (const glyph of glyphs)
      if (layer.has(glyph.object) && leavesInk(glyph, drawing, without))
        unseen.delete(glyph);
  }
  lib.FPDFBitmap_Destroy(partial);
  return { drawing, unseen };
}
