import sharp, { type Sharp } from "sharp";
import type { DocumentFile } from "./reader";

/** A4 at about 190 dpi: small print stays legible at four times a phone's width. */
export const LONG_SIDE_PIXELS = 2200;

// The cache would keep decoded pictures after their job.
sharp.cache(false);

/** sharp writes no metadata unless asked to. */
export async function encodePage(image: Sharp): Promise<DocumentFile> {
  const bytes = await image.jpeg({ quality: 80 }).toBuffer();
  return { bytes, mimeType: "image/jpeg" };
}
