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

interface Font {
  path: string;
  /** Of each character met so far, at size 1. */
  widths: Map<string, number>;
}

export const A4 = { width: 595.28, height: 841.89 };

const require = createRequire(import.meta.url);
const fonts = new Map<string, Font>();

function fontOf({ font }: TextStyle): Font {
  const known = fonts.get(font) ?? {
    path: require.resolve(`dejavu-fonts-ttf/ttf/${font}.ttf`),
    widths: new Map(),
  };
  fonts.set(font, known);
  return known;
}

/** A document with no page yet. */
export function createDocument(title: string, lang?: string): Document {
  return new PDFDocument({
    size: [A4.width, A4.height],
    margin: 0,
    autoFirstPage: false,
    lang,
    displayTitle: true,
    info: { Title: title, Creator: "Bid Checker" },
  });
}

export function finish(document: Document): Promise<Uint8Array> {
  document.end();
  return buffer(document);
}

/** pdfkit keeps every word that it has shaped, and has no call to let them go. */
export function forgetShapedWords(document: Document): void {
  const { _fontFamilies } = document as unknown as {
    _fontFamilies: Record<string, { layoutCache?: object }>;
  };
  for (const font of Object.values(_fontFamilies))
    font.layoutCache = Object.create(null);
}

/** Without kerning, which moves a line's end by less than the margins allow. */
export function widthOf(
  document: Document,
  text: string,
  style: TextStyle,
): number {
  const { path, widths } = fontOf(style);
  let sum = 0;
  for (const character of text) {
    if (!widths.has(character)) {
      widths.set(character, document.font(path, 1).widthOfString(character));
    }
    sum += widths.get(character) ?? 0;
  }
  return sum * style.size;
}

export function drawLine(
  document: Document,
  text: string,
  style: TextStyle,
  x: number,
  y: number,
): void {
  document
    .font(fontOf(style).path, style.size)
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

  for (const paragraph of text
    .normalize()
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)) {
    for (const word of paragraph.replace(/\p{Cc}/gu, " ").split(/(?<= )/)) {
      const wordWidth = widthOf(document, word, style);
      if (wordWidth <= width) add(word, wordWidth);
      else
        for (const letter of word)
          add(letter, widthOf(document, letter, style));
    }
    endLine();
  }
  return lines;
}
