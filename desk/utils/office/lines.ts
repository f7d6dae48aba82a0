// A DOCX and an XLSX as one thing: lines of cells, in which units are selected.
import type { ExcerptPlace } from "@bidcheck/contract";
import {
  type GridSheet,
  type OfficeText,
  startOfCell,
} from "@bidcheck/contract/desk/office";

/** A paragraph, or a row of a table or a sheet. */
export interface Line {
  /** A quote runs only over lines of one story. Each row of a sheet is its own. */
  story: number;
  place: ExcerptPlace;
  isRow: boolean;
  cells: string[];
  /** `columns` gives each cell's position among the sheet's. */
  inSheet?: { sheet: GridSheet; number: number; columns: number[] };
}

/** Characters of one line, counted as `at.offset` is. */
export interface Stretch {
  line: number;
  start: number;
  end: number;
}

/** What is selected whole: a word of a DOCX, or a cell of an XLSX. */
export interface Unit extends Stretch {
  cell: number;
  text: string;
}

/** A quote cannot cut 1 000 or 24. 02. 2027, so each is one word. */
const WORD =
  /(?:\d\d?\. ?\d\d?\. ?\d{4}|(?<=\d)[ \u00a0\u2009\u202f](?=\d{3}(?!\d))|\S)+/g;

export function linesOf({ blocks, sheets }: OfficeText): Line[] {
  const rows = sheets.flatMap((sheet) =>
    sheet.rows.map((row) => ({ sheet, ...row })),
  );
  return [
    ...blocks,
    ...rows.map(
      ({ sheet, number, cells }, story): Line => ({
        story,
        place: "sheet",
        isRow: true,
        cells: cells.map(([, text]) => text),
        inSheet: { sheet, number, columns: cells.map(([column]) => column) },
      }),
    ),
  ];
}

function split(lines: Line[], line: number, pattern: RegExp): Unit[] {
  return (lines[line]?.cells ?? []).flatMap((content, cell, cells) => {
    const base = startOfCell(cells, cell);
    return [...content.matchAll(pattern)].map(({ 0: text, index }) => ({
      line,
      cell,
      text,
      start: base + index,
      end: base + index + text.length,
    }));
  });
}

export function wordsOf(lines: Line[], line: number): Unit[] {
  return split(lines, line, WORD);
}

export function unitsOf(lines: Line[], line: number): Unit[] {
  return split(lines, line, lines[line]?.inSheet ? /.+/gs : WORD);
}

export function columnOf(lines: Line[], { line, cell }: Unit): number {
  return lines[line]?.inSheet?.columns[cell] ?? cell;
}

export function addressOf(
  lines: Line[],
  unit: Unit,
): { sheet: string; cell: string } | undefined {
  const row = lines[unit.line]?.inSheet;
  return (
    row && {
      sheet: row.sheet.name,
      cell: `${row.sheet.columns[columnOf(lines, unit)]}${row.number}`,
    }
  );
}

export function nearest<Item>(
  items: Item[],
  distanceOf: (item: Item) => number,
): Item | undefined {
  const distances = items.map(distanceOf);
  return items[
    distances.indexOf(distances.reduce((a, b) => Math.min(a, b), Infinity))
  ];
}
