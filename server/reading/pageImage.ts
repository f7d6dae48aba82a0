import sharp, { type Sharp } from "sharp";
import type { DocumentFile, PictureSize } from "./reader";

const LONG_SIDE_PIXELS: Record<PictureSize, number> = {
  /** A4 at about 190 dpi: small print stays legible at four times a phone's width. */
  normal: 2200,
  /** A1 at about 145 dpi. */
  large: 4800,
};
/** A phone needs four bytes for each. */
const MAX_PIXELS = 2 ** 24;

/** Pixels for each unit of a page of this width and height. */
export function scaleFor(
  size: PictureSize,
  width: number,
  height: number,
): number {
  return Math.min(
    LONG_SIDE_PIXELS[size] / Math.max(width, height),
    Math.sqrt(MAX_PIXELS / (width * height)),
  );
}

// The cache would keep decoded pictures after their job.
sharp.cache(false);

/** sharp writes no metadata unless asked to. */
export async function encodePage(image: Sharp): Promise<DocumentFile> {
  const bytes = await image.jpeg({ quality: 80 }).toBuffer();
  return { bytes, mimeType: "image/jpeg" };
}
