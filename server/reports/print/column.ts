import { colors } from "@bidcheck/contract";
import { FRAME } from "./look";
import { type Document, drawLine, type TextStyle, wrap } from "./typesetting";

/** A strip across the page that is never split. */
export interface Row {
  height: number;
  draw?(y: number): void;
}

const LINE_SPACING = 1.42;
/** A block up to this height moves to the next page whole; a taller one starts where it is. */
const KEPT_TOGETHER = 260;
const MIN_START = 150;

export function space(height: number): Row {
  return { height };
}

export function rule(document: Document, y: number): void {
  document.rect(FRAME.left, y, FRAME.width, 0.5).fill(colors.hairline);
}

export function textRows(
  document: Document,
  text: string,
  style: TextStyle,
  indent = 0,
  rightIndent = 0,
): Row[] {
  const width = FRAME.width - indent - rightIndent;
  const height = style.size * LINE_SPACING;
  return wrap(document, text, style, width).map((line) => ({
    height,
    draw: (y) => drawLine(document, line, style, FRAME.left + indent, y + 1),
  }));
}

/** Paints a band behind each row, so that it carries on over a page break. */
export function banded(
  document: Document,
  rows: Row[],
  band: { indent: number; width: number; colour: string },
): Row[] {
  return rows.map(({ height, draw }) => ({
    height,
    draw(y) {
      // The overlap hides the seams that viewers draw between touching shapes.
      document
        .rect(FRAME.left + band.indent, y, band.width, height + 0.6)
        .fill(band.colour);
      draw?.(y);
    },
  }));
}

/** Draws something more beside the first of the rows. */
export function beside(rows: Row[], drawMore: (y: number) => void): Row[] {
  const [first = space(0), ...rest] = rows;
  const draw = (y: number): void => {
    drawMore(y);
    first.draw?.(y);
  };
  return [{ height: first.height, draw }, ...rest];
}

/** Sets blocks of rows under each other. Nothing is drawn yet, so the page count comes first. */
export function paginate(blocks: Row[][]): { row: Row; y: number }[][] {
  const pages: { row: Row; y: number }[][] = [];
  let y = Infinity;

  function makeRoom(height: number): void {
    if (y + height <= FRAME.bottom) return;
    pages.push([]);
    y = FRAME.top;
  }

  for (const block of blocks) {
    const height = block.reduce((sum, row) => sum + row.height, 0);
    makeRoom(height <= KEPT_TOGETHER ? height : MIN_START);
    for (const row of block) {
      if (row.draw) makeRoom(row.height);
      pages.at(-1)?.push({ row, y });
      y += row.height;
    }
  }
  return pages;
}
