import type { Excerpt, ExcerptRow } from "@bidcheck/contract";
import type { Mark } from "../office/passages";
import { around, spansOf } from "../office/spans";
import { columnLetters } from "./address";
import type { Locale } from "./formats";
import { type ShownRow, textOf } from "./shown";

const SHOWN_COLUMNS = 8;

export function isAllText(row: ShownRow | undefined): boolean {
  return row?.cells.every(({ value }) => typeof value === "string") ?? true;
}

/** A row of labels that is wider than the header so far, or that opens a new table after an empty row. */
export function isHeader(
  rows: ShownRow[],
  at: number,
  header: ShownRow | undefined,
): boolean {
  const row = rows[at];
  if (!row || !isAllText(row)) return false;
  if (row.cells.length > (header?.cells.length ?? 1)) return true;
  const followsGap = rows[at - 1]?.number !== row.number - 1;
  return followsGap && row.cells.length > 2 && !isAllText(rows[at + 1]);
}

interface Hit {
  row: ShownRow;
  neighbours: ShownRow[];
  header: ShownRow | undefined;
  marks: Mark[];
  locale: Locale;
}

export function excerptOf({
  row,
  neighbours,
  header,
  marks,
  locale,
}: Hit): Excerpt {
  const shown =
    header && !neighbours.includes(header)
      ? [header, ...neighbours]
      : neighbours;
  const columns = around(
    shown.flatMap(({ cells }) => cells.map(({ column }) => column)),
    marks.map(({ text }) => row.cells[text]?.column ?? 0),
    SHOWN_COLUMNS,
  );
  const rows = shown.map(
    (one, at): ExcerptRow => ({
      kind: one === header ? "header" : "row",
      number: one.number,
      afterGap: one.number > (shown[at - 1] ?? one).number + 1,
      cells: columns.map((column) => {
        const position = one.cells.findIndex((cell) => cell.column === column);
        const cell = one.cells[position];
        if (!cell) return [];
        return spansOf(
          textOf(cell, { locale }),
          one === row ? marks.filter(({ text }) => text === position) : [],
        );
      }),
    }),
  );
  return { place: "sheet", columns: columns.map(columnLetters), rows };
}
