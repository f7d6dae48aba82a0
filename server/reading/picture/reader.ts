import sharp, { type Metadata } from "sharp";
import { encodePage, scaleFor } from "../pageImage";
import type { DocumentFile, PictureSize, Reader } from "../reader";

const MAX_PICTURE_PIXELS = 120_000_000;

/** The worker's own limits do not reach the picture library. Half is left for the rest of the process. */
const MAX_DECODED_BYTES =
  (Number(process.env.WORKER_MEGABYTES ?? Infinity) * 2 ** 20) / 2;
/** About how many rows the library holds of a picture that it can read from top to bottom. */
const ROWS_HELD = 2_000;

/** An interlaced PNG is held whole, and a progressive JPEG as two bytes for each sample. */
function bytesToDecode(facts: Metadata): number {
  const { width, height, channels, isProgressive } = facts;
  const samples =
    width *
    (isProgressive ? height : Math.min(height, ROWS_HELD)) *
    (facts.chromaSubsampling === "4:2:0" ? channels / 2 : channels);
  const hasTwoBytes = facts.format === "jpeg" || facts.depth === "ushort";
  return samples * (hasTwoBytes ? 2 : 1);
}

async function draw(
  bytes: Uint8Array,
  size: PictureSize,
): Promise<DocumentFile | null> {
  // Phones write JPEGs without an end marker, which viewers show as far as they go.
  const picture = sharp(bytes, {
    failOn: "none",
    limitInputPixels: MAX_PICTURE_PIXELS,
    autoOrient: true,
  });
  const facts = await picture.metadata();
  if (bytesToDecode(facts) > MAX_DECODED_BYTES) return null;
  const { width, height } = facts.autoOrient;
  const scale = Math.min(1, scaleFor(size, width, height));
  return encodePage(
    picture.resize(Math.ceil(width * scale)).flatten({ background: "white" }),
  );
}

export const readPicture: Reader = async (file) => {
  const bytes = "read" in file ? file.read(0, file.length) : file;
  return {
    pageCount: 1,
    problem: null,
    drawPage: async (page, size) =>
      page === 1 ? draw(bytes, size).catch(() => null) : null,
    readPage: async () => ({
      words: [],
      width: 1,
      height: 1,
      turns: 0,
      hidesText: true,
    }),
    locateQuotes: async (quotes) =>
      quotes.map(({ page }) =>
        (page ?? 1) > 1
          ? {
              outcome: "problem",
              reason: "page_out_of_range",
              foundOnPages: [],
            }
          : { outcome: "unreadable", reason: "not_recognised" },
      ),
  };
};
