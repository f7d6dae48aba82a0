import type { Page } from "playwright-core";
import {
  createDocument,
  drawLine,
  finish,
} from "../../server/reports/print/typesetting";

export const picture = (page: Page, name: string) =>
  page.getByRole("img", { name, exact: true });

export const highlighted = (page: Page, number: number) =>
  picture(page, `Page ${number}, with the quote highlighted`);

export const highlight = (page: Page, nth = 0) =>
  page.getByTestId("highlight").filter({ visible: true }).nth(nth);

/** Whether the middle of the highlight is on the screen, uncovered and unclipped. */
export const highlightInView = (page: Page, nth = 0) =>
  highlight(page, nth).evaluate((mark) => {
    const { x, y, width, height } = mark.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2) === mark;
  });

/** Three sheets of 6 pt figures, A3 unless told. `cells` replaces some on each, by "row,column". */
export function smallPrintPdf(
  cells: Record<string, string>,
  size = [1191, 842],
) {
  const document = createDocument("Plan");
  const style = { font: "DejaVuSans", size: 6, colour: "#111111" };
  for (let sheet = 1; sheet <= 3; sheet++) {
    document.addPage({ size, margin: 0 });
    for (let row = 0; row < 50; row++) {
      for (let column = 0; column < 10; column++) {
        const text = cells[`${row},${column}`] ?? `Poziția ${row}/${column}`;
        drawLine(document, text, style, 50 + column * 112, 40 + row * 15);
      }
    }
  }
  return finish(document);
}
