import sharp from "sharp";
import { encodePage, scaleFor } from "../pageImage";
import type { DocumentFile, PictureSize } from "../reader";
import { type OpenPage, type Pdf, WITH_ANNOTATIONS } from "./pdfium";

const CHANNELS = 4;
const WHITE = 0xffffffff;
const RED_FIRST = 0x10;

interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function draw({ lib, page, form }: OpenPage, size: PictureSize): Bitmap | null {
  const pageWidth = lib.FPDF_GetPageWidthF(page);
  const pageHeight = lib.FPDF_GetPageHeightF(page);
  const scale = scaleFor(size, pageWidth, pageHeight);
  const width = Math.round(pageWidth * scale);
  const height = Math.round(pageHeight * scale);
  const bitmap = lib.FPDFBitmap_Create(width, height, 0);
  if (!bitmap) return null;

  const flags = WITH_ANNOTATIONS | RED_FIRST;
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  lib.FPDF_FFLDraw(form, bitmap, page, 0, 0, width, height, 0, flags);
  const start = lib.FPDFBitmap_GetBuffer(bitmap);
  const end = start + width * height * CHANNELS;
  return { pixels: lib.pdfium.HEAPU8.subarray(start, end), width, height };
}

export async function drawPdfPage(
  pdf: Pdf,
  page: number,
  size: PictureSize,
): Promise<DocumentFile | null> {
  const bitmap = await pdf.withPage(page, (open) => draw(open, size));
  if (!bitmap) return null;
  const { pixels, width, height } = bitmap;
  return encodePage(
    sharp(pixels, { raw: { width, height, channels: CHANNELS } }).removeAlpha(),
  );
}
