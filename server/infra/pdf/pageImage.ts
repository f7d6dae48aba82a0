import sharp, { type Sharp } from "sharp";
import { type OpenPage, type Pdf, WITH_ANNOTATIONS } from "./pdfium";
import type { DocumentFile } from "./types";

/** A4 at about 190 dpi: small print stays legible at four times a phone's width. */
const LONG_SIDE_PIXELS = 2200;
const MAX_PICTURE_PIXELS = 120_000_000;
const CHANNELS = 4;
const WHITE = 0xffffffff;
const RED_FIRST = 0x10;

// The cache would keep decoded pictures after their job.
sharp.cache(false);

interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function draw({ lib, page }: OpenPage): Bitmap | null {
  const pageWidth = lib.FPDF_GetPageWidthF(page);
  const pageHeight = lib.FPDF_GetPageHeightF(page);
  const scale = LONG_SIDE_PIXELS / Math.max(pageWidth, pageHeight);
  const width = Math.round(pageWidth * scale);
  const height = Math.round(pageHeight * scale);
  const bitmap = lib.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) return null;

  const flags = WITH_ANNOTATIONS | RED_FIRST;
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  const start = lib.FPDFBitmap_GetBuffer(bitmap);
  const end = start + width * height * CHANNELS;
  return { pixels: lib.pdfium.HEAPU8.subarray(start, end), width, height };
}

/** sharp writes no metadata unless asked to. */
async function encode(image: Sharp): Promise<DocumentFile> {
  const bytes = await image.jpeg({ quality: 80 }).toBuffer();
  return { bytes, mimeType: "image/jpeg" };
}

export async function renderPdfPage(
  pdf: Pdf,
  page: number,
): Promise<DocumentFile | null> {
  const bitmap = await pdf.withPage(page, draw);
  if (!bitmap) return null;
  const { pixels, width, height } = bitmap;
  return encode(
    sharp(pixels, { raw: { width, height, channels: CHANNELS } }).removeAlpha(),
  );
}

export function renderPicture(bytes: Uint8Array): Promise<DocumentFile | null> {
  return encode(
    // Phone cameras write JPEGs that raise harmless warnings.
    sharp(bytes, { failOn: "error", limitInputPixels: MAX_PICTURE_PIXELS })
      .autoOrient()
      .resize(LONG_SIDE_PIXELS, LONG_SIDE_PIXELS, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" }),
  ).catch(() => null);
}
