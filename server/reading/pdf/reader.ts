import { deserialize } from "node:v8";
import { locateQuotes } from "../quotes/locate";
import { type Reader, unreadable } from "../reader";
import { isCutOff } from "./cutOff";
import { readPageText, skimPageText } from "./pageText";
import { openPdf } from "./pdfium";

export const readPdf: Reader = async (file, stepMs) => {
  const pdf = await openPdf(file, stepMs);
  const { pageCount, withPage } = pdf;
  if (pageCount === 0) return unreadable(pdf.isLocked ? "locked" : "damaged");
  if (pdf.isDynamicForm) return unreadable("dynamic_form", pageCount);
  const readPage = (page: number) => withPage(page, readPageText);
  return {
    pageCount,
    readPage,
    problem: isCutOff(file) ? "damaged" : null,
    // The picture library loads only in a worker that draws.
    drawPage: async (page, size) =>
      (await import("./draw")).drawPdfPage(pdf, page, size),
    locateQuotes: (quotes, _country, known) =>
      locateQuotes(
        {
          pageCount,
          async readPage(page) {
            const seen = known?.get(page);
            return seen ? deserialize(seen) : readPage(page);
          },
          skimPage: (page) => withPage(page, skimPageText),
        },
        quotes,
      ),
  };
};
