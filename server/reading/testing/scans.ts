import sharp from "sharp";
import { readPdf } from "../pdf/reader";
import { drawPdf, write } from "./fixtures";

export const SCAN = { width: 420, height: 160 };

/** A slip of paper at about 200 dpi. Line `n` starts 30 points from the left and 30 + 22 n from the top. */
export async function scanOf(
  lines: string[],
  over = (_: PDFKit.PDFDocument): void => {},
): Promise<Buffer> {
  const { bytes } = await drawPdf(
    (document) => {
      for (const [row, line] of lines.entries())
        write(document, line, 30, 30 + row * 22);
      over(document);
    },
    { size: [SCAN.width, SCAN.height] },
  );
  const picture = await (await readPdf(bytes, 60_000)).drawPage(1, "normal");
  return sharp(picture?.bytes)
    .resize(1200)
    .blur(0.6)
    .jpeg({ quality: 70 })
    .toBuffer();
}

/** Turned clockwise on a dark desk, with a shadow over its right half. */
export async function photoOf(scan: Buffer, degrees: number): Promise<Buffer> {
  const shadow = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="450"><linearGradient id="s"><stop offset="0.3" stop-opacity="0.1"/><stop offset="0.6" stop-opacity="0.55"/></linearGradient><rect width="1200" height="450" fill="url(#s)"/></svg>`;
  const shaded = await sharp(scan)
    .composite([{ input: Buffer.from(shadow) }])
    .toBuffer();
  return sharp(shaded)
    .rotate(degrees, { background: "#444444" })
    .jpeg()
    .toBuffer();
}
