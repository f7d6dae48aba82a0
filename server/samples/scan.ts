import sharp from "sharp";
import { readPdf } from "../reading/pdf/reader";
import { type Letterhead, writeBidPdf } from "./bidPdf";

const STEP_MS = 60_000;
const SKEW_DEGREES = 1.2;

/** A JPG of a page as `writeBidPdf` sets it, askew and soft, or of its upper `share`. */
export async function writeScan(
  text: string,
  share: number,
  letterhead?: Letterhead,
): Promise<Buffer<ArrayBuffer>> {
  const pdf = await readPdf(await writeBidPdf([text], letterhead), STEP_MS);
  const page = sharp((await pdf.drawPage(1, "normal"))?.bytes);
  const { width, height } = await page.metadata();
  const scan = await page
    .extract({ left: 0, top: 0, width, height: Math.floor(height * share) })
    .rotate(SKEW_DEGREES, { background: "white" })
    .greyscale()
    .blur(0.6)
    .linear(0.85, 25)
    .jpeg({ quality: 70 })
    .toBuffer();
  return Buffer.from(scan);
}
