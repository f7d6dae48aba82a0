import { locateQuotes } from "../quotes/locate";
import type { Reader } from "../reader";
import { readPageText } from "./pageText";
import { openPdf } from "./pdfium";

export const readPdf: Reader = async (file, stepMs) => {
  const pdf = await openPdf(file, stepMs);
  const { pageCount, withPage } = pdf;
  return {
    pageCount,
    // The picture library loads only in a worker that draws.
    drawPage: async (page) => (await import("./draw")).drawPdfPage(pdf, page),
    locateQuotes: (quotes) =>
      locateQuotes(
        { pageCount, readPage: (page) => withPage(page, readPageText) },
        quotes,
      ),
  };
};
