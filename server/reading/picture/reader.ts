import sharp from "sharp";
import { encodePage, LONG_SIDE_PIXELS } from "../pageImage";
import { type DocumentFile, type Reader, unreadable } from "../reader";

const MAX_PICTURE_PIXELS = 120_000_000;

function draw(bytes: Uint8Array): Promise<DocumentFile | null> {
  return encodePage(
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

export const readPicture: Reader = async (file) => ({
  ...unreadable(1),
  drawPage: async (page) =>
    page === 1 ? draw("read" in file ? file.read(0, file.length) : file) : null,
});
