// Columns are as wide as their text needs, since the desk's pane is narrower than a page or a screen.
import type { Line } from "./lines";

export interface ColumnWidth {
  /** In characters: of its longest word, and of its longest text. */
  least: number;
  wanted: number;
}

const MOST_FOR_WORD = 16;
const MOST_FOR_TEXT = 36;
const SAMPLED_ROWS = 500;

export function widthsOf(rows: Line[], count: number): ColumnWidth[] {
  const widths = Array.from({ length: count }, () => ({ least: 2, wanted: 4 }));
  const step = Math.ceil(rows.length / SAMPLED_ROWS);
  // From the last row, which holds the totals.
  for (let at = rows.length - 1; at >= 0; at -= at > SAMPLED_ROWS ? step : 1) {
    const { cells = [], inSheet } = rows[at] ?? {};
    // A title runs on over the columns beside it.
    if (cells.length === 1 && count > 1) continue;
    cells.forEach((text, cell) => {
      const width = widths[inSheet?.columns[cell] ?? cell];
      if (!width) return;
      width.wanted = Math.max(
        width.wanted,
        Math.min(text.length, MOST_FOR_TEXT),
      );
      for (const { length } of text.split(/\s/))
        width.least = Math.max(width.least, Math.min(length, MOST_FOR_WORD));
    });
  }
  return widths;
}

/** For each line of a DOCX. Rows in a run with as many cells are taken for one table. */
export function tableWidthsOf(lines: Line[]): ColumnWidth[][] {
  const tables: Line[][] = [];
  lines.forEach((line, at) => {
    if (line.isRow && lines[at - 1]?.cells.length === line.cells.length)
      tables.at(-1)?.push(line);
    else tables.push([line]);
  });
  return tables.flatMap((rows) => {
    const widths = widthsOf(rows, rows[0]?.cells.length ?? 0);
    return rows.map(() => widths);
  });
}
