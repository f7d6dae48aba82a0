import {
  A4,
  createDocument,
  type Document,
  drawLine,
  finish,
  type TextStyle,
  widthOf,
  wrap,
} from "../reports/print/typesetting";

export interface Letterhead {
  company: string;
  subject: string;
}

const MARGIN = 64;
const WIDTH = A4.width - 2 * MARGIN;
const TOP = 104;
const BOTTOM = A4.height - 72;
const CELL_PADDING = 6;
const LINE_SPACING = 1.45;
const NAVY = "#1f3552";

const BODY: TextStyle = {
  font: "DejaVuSerifCondensed",
  size: 10.5,
  colour: "#111111",
};
const TITLE: TextStyle = {
  font: "DejaVuSerifCondensed-Bold",
  size: 14,
  colour: NAVY,
};
const HEADING: TextStyle = { ...TITLE, size: 11 };
const CELL: TextStyle = { ...BODY, font: "DejaVuSansCondensed", size: 9 };
const HEAD_CELL: TextStyle = { ...CELL, font: "DejaVuSansCondensed-Bold" };
const COMPANY: TextStyle = { ...HEAD_CELL, size: 11, colour: NAVY };
const SMALL: TextStyle = { ...CELL, size: 8, colour: "#555555" };

/** Returns where the text ends. */
function drawText(
  document: Document,
  text: string,
  style: TextStyle,
  top: number,
  { left = MARGIN, width = WIDTH, centred = false } = {},
): number {
  let y = top;
  for (const line of wrap(document, text, style, width)) {
    const indent = centred ? (width - widthOf(document, line, style)) / 2 : 0;
    drawLine(document, line, style, left + indent, y);
    y += style.size * LINE_SPACING;
  }
  return y;
}

function drawTable(document: Document, source: string, top: number): number {
  const rows = source.split("\n").map((row) =>
    row
      .split("|")
      .slice(1)
      .map((cell) => cell.trim()),
  );
  const shares = (rows[0] ?? []).map(
    (_, column) =>
      6 +
      Math.min(40, Math.max(...rows.map((row) => row[column]?.length ?? 0))),
  );
  const total = shares.reduce((sum, share) => sum + share, 0);

  return rows.reduce((y, row, index) => {
    let left = MARGIN;
    const cells = shares.map((share, column) => {
      const width = (WIDTH * share) / total;
      const end = drawText(
        document,
        row[column] ?? "",
        index === 0 ? HEAD_CELL : CELL,
        y + CELL_PADDING,
        {
          left: left + CELL_PADDING,
          width: width - 2 * CELL_PADDING,
        },
      );
      left += width;
      return { left: left - width, width, end };
    });
    const bottom =
      Math.max(...cells.map((cell) => cell.end)) + CELL_PADDING / 2;
    for (const cell of cells) {
      document
        .lineWidth(0.5)
        .rect(cell.left, y, cell.width, bottom - y)
        .stroke("#777777");
    }
    return bottom;
  }, top);
}

function drawBlock(document: Document, block: string, y: number): number {
  if (block.startsWith("# ")) {
    return (
      drawText(document, block.slice(2), TITLE, y + 8, { centred: true }) + 14
    );
  }
  if (block.startsWith("## "))
    return drawText(document, block.slice(3), HEADING, y + 6) + 4;
  if (block.startsWith("|")) return drawTable(document, block, y) + 14;
  return drawText(document, block, BODY, y) + 9;
}

/**
 * A bid with one page for each text. Blank lines separate paragraphs; "# " starts a title, "## " a
 * heading and "|" each cell of a table. A page holds about 3,500 characters; more is an error.
 */
export function writeBidPdf(
  pages: string[],
  { company, subject }: Letterhead = {
    company: "Exemplu S.R.L.",
    subject: "Ofertă",
  },
): Promise<Uint8Array> {
  const document = createDocument(subject);
  pages.forEach((page, index) => {
    document.addPage();
    drawText(
      document,
      subject,
      SMALL,
      drawText(document, company, COMPANY, 46),
    );
    document.rect(MARGIN, 80, WIDTH, 1).fill(NAVY);
    const end = page
      .trim()
      .split(/\n{2,}/)
      .reduce((y, block) => drawBlock(document, block, y), TOP);
    if (end > BOTTOM) throw new Error(`Page ${index + 1} holds too much text`);
    drawText(document, `${index + 1} / ${pages.length}`, SMALL, BOTTOM + 24, {
      centred: true,
    });
  });
  return finish(document);
}
