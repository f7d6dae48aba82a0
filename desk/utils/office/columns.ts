// Columns are as wide as their text needs, since the desk's pane is narrower than a page or a screen.
import type { Line } from "./lines";

export interface ColumnWidth {
  /** In characters: of its longest word, and what nearly all its texts need. */
  least: number;
  wanted: number;
}

const MOST_FOR_WORD = 16;
const MOST_FOR_TEXT = 36;
const SAMPLED_CELLS = 2_000;
const WRAPPED_SHARE = 0.05;

function widthFor(texts: string[]): ColumnWidth {
  const lengths = (all: string[]): number[] =>
    all.map(({ length }) => length).sort((a, b) => b - a);
  const [longestWord = 0] = lengths(texts.flatMap((text) => text.split(/\s/)));
  const least = Math.max(2, Math.min(longestWord, MOST_FOR_WORD));
  const usual = lengths(texts)[Math.floor(texts.length * WRAPPED_SHARE)] ?? 0;
  return { least, wanted: Math.max(least, Math.min(usual, MOST_FOR_TEXT)) };
}

export function widthsOf(rows: Line[], count: number): ColumnWidth[] {
  const columns = Array.from({ length: count }, (): string[] => []);
  // From the last row, which holds the totals.
  for (const { cells, inSheet } of rows.toReversed()) {
    // A title runs on over the columns beside it.
    if (cells.length === 1 && count > 1) continue;
    cells.forEach((text, cell) => {
      const texts = columns[inSheet?.columns[cell] ?? cell];
      if (texts && texts.length < SAMPLED_CELLS) texts.push(text);
    });
  }
  return columns.map(widthFor);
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
