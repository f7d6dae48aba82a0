import { PDF_TYPE } from "@bidcheck/contract";
import PDFDocument from "pdfkit";
import {
  type Document,
  drawLine,
  finish,
} from "../../reports/print/typesetting";
import type { DocumentFile } from "../reader";

export function asPdf(bytes: Uint8Array): DocumentFile {
  return { bytes, mimeType: PDF_TYPE };
}

/** A PDF of 600 by 800 points, with its first page already added. */
export async function drawPdf(
  draw: (document: Document) => void,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<DocumentFile> {
  const document = new PDFDocument({ size: [600, 800], margin: 0, ...options });
  draw(document);
  return asPdf(await finish(document));
}

export function write(
  document: Document,
  text: string,
  x: number,
  y: number,
  { colour = "black", size = 12 } = {},
): void {
  drawLine(document, text, { font: "DejaVuSans", size, colour }, x, y);
}

/** Forms that draw each other ten times over, so that a few kilobytes ask for 10^12 shapes. */
export function addEndlessPage(document: Document): void {
  let inner: PDFKit.PDFKitReference | undefined;
  for (let depth = 0; depth <= 12; depth++) {
    const form = document.ref({
      Type: "XObject",
      Subtype: "Form",
      BBox: [0, 0, 600, 800],
      Resources: { XObject: inner ? { Inner: inner } : {} },
    });
    form.end(Buffer.from(inner ? "/Inner Do\n".repeat(10) : "0 0 9 9 re f"));
    inner = form;
  }
  document.addPage();
  document.page.xobjects.Inner = inner;
  document.addContent("/Inner Do");
}
