import { randomBytes } from "node:crypto";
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

/** A ZIP's entries, stored plainly and without the closing directory. */
export function zipOf(entries) {
  return Buffer.concat(
    Object.entries(entries).flatMap(([name, content]) => {
      const header = Buffer.alloc(30);
      header.write("PK\x03\x04", "latin1");
      header.writeUInt32LE(content.length, 18);
      header.writeUInt32LE(content.length, 22);
      header.writeUInt16LE(name.length, 26);
      return [header, Buffer.from(name), Buffer.from(content)];
    }),
  );
}

/** With the entry that tells the type last, where LibreOffice puts it. */
export const officeFile = (mimeType) =>
  zipOf({
    "media/image1.bin": Buffer.alloc(200_000, 1),
    "[Content_Types].xml": `<Types><Override ContentType="${mimeType}.main+xml"/></Types>`,
  });
