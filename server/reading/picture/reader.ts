import sharp from "sharp";
import { encodePage, scaleFor } from "../pageImage";
import type { DocumentFile, PictureSize, Reader } from "../reader";

const MAX_PICTURE_PIXELS = 120_000_000;

async function draw(
  bytes: Uint8Array,
  size: PictureSize,
): Promise<DocumentFile> {
  // Phones write JPEGs without an end marker, which viewers show as far as they go.
  const picture = sharp(bytes, {
    failOn: "none",
    limitInputPixels: MAX_PICTURE_PIXELS,
    autoOrient: true,
  });
  const { width, height } = (await picture.metadata()).autoOrient;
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
