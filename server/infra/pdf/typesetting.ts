import { createRequire } from "node:module";
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";

export type Document = PDFKit.PDFDocument;

export interface TextStyle {
  /** A file of the DejaVu family. pdfkit's own fonts drop Romanian and Serbian letters. */
  font: `DejaVu${string}`;
  size: number;
  colour: string;
}

export const A4 = { width: 595.28, height: 841.89 };

const require = createRequire(import.meta.url);
const fontPaths = new Map<string, string>();

function fontPath(font: string): string {
  const path =
    fontPaths.get(font) ?? require.resolve(`dejavu-fonts-ttf/ttf/${font}.ttf`);
  fontPaths.set(font, path);
  return path;
}

/** A document with no page yet. Its pages stay open until `finish`, for "page 1 of 9". */
export function createDocument(title: string): Document {
  return new PDFDocument({
    size: [A4.width, A4.height],
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    info: { Title: title, Creator: "Bid Checker" },
  });
}

export function finish(document: Document): Promise<Uint8Array> {
  document.end();
  return buffer(document);
}

export function widthOf(
  document: Document,
  text: string,
  style: TextStyle,
): number {
  return document.font(fontPath(style.font), style.size).widthOfString(text);
}

export function drawLine(
  document: Document,
  text: string,
  style: TextStyle,
  x: number,
  y: number,
): void {
  document
    .font(fontPath(style.font), style.size)
    .fillColor(style.colour)
    .text(text, x, y, { lineBreak: false });
}

/** Breaks text into lines in linear time, which pdfkit does not for a very long word. */
export function wrap(
  document: Document,
  text: string,
  style: TextStyle,
  width: number,
): string[] {
  const lines: string[] = [];
  let line = "";
  let used = 0;

  function endLine(): void {
    lines.push(line.trimEnd());
    line = "";
    used = 0;
  }

  function add(piece: string, pieceWidth: number): void {
    if (used + pieceWidth > width && line !== "") endLine();
    line += piece;
    used += pieceWidth;
  }

  // Measured with its space, as pdfkit lays it out, so that each word is shaped once.
  for (const paragraph of text
    .normalize()
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)) {
    for (const word of paragraph.replace(/\p{Cc}/gu, " ").split(/(?<= )/)) {
      const wordWidth =
        word.length > width ? Infinity : widthOf(document, word, style);
      if (wordWidth <= width) add(word, wordWidth);
      else
        for (const letter of word)
          add(letter, widthOf(document, letter, style));
    }
    endLine();
  }
  return lines;
}
