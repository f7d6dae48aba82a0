import { randomBytes } from "node:crypto";
import { zipSync } from "fflate";
import sharp from "sharp";

/** Passes as a PDF by its first bytes, and is damaged as one. */
export const pdfOfSize = (size) =>
  Buffer.concat([Buffer.from("%PDF-1.7\n"), randomBytes(size - 9)]);

export const picture = (format) =>
  sharp({
    create: { width: 60, height: 40, channels: 3, background: "#c71c4b" },
  })
    .toFormat(format)
    .toBuffer();

export const zipOf = (entries) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(entries).map(([name, content]) => [
          name,
          Buffer.from(content),
        ]),
      ),
      { level: 0 },
    ),
  );
