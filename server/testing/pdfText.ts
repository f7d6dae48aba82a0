import { readPageText } from "../reading/pdf/pageText";
import { openPdf } from "../reading/pdf/pdfium";

/** The words of a PDF's first page, with a space between them. */
export async function firstPageOf(bytes) {
  const pdf = await openPdf(bytes, 60_000);
  const { words } = await pdf.withPage(1, readPageText);
  return words.map(({ text }) => text).join(" ");
}
