import type { Excerpt, ExcerptRow } from "@bidcheck/contract";
import { findInPassages, type Mark, type Passage } from "../office/passages";
import { officeReader } from "../office/reader";
import { around, spansOf } from "../office/spans";
import { columnLetters } from "./address";
import type { Row } from "./sheet";
import { formatValue, LOCALES, type Locale } from "./styles";
import { type Sheet, sheetsOf } from "./workbook";

const SHOWN_COLUMNS = 8;
const NEIGHBOUR_ROWS = 2;

function textsOf({ cells }: Row, locale: Locale): string[] {
  return cells.map(({ value, style }) => formatValue(value, style, locale));
}

function visibleRows({ hidden, rows, hiddenColumns }: Sheet): Row[] {
  if (hidden) return [];
  for (const row of rows)
    row.cells = row.cells.filter(
      ({ column, value }) => value !== "" && !hiddenColumns[column],
    );
  return rows.filter((row) => !row.hidden && row.cells.length > 0);
}

function isAllText(row: Row | undefined): boolean {
  return row?.cells.every(({ value }) => typeof value === "string") ?? true;
}

/** A row of labels that is wider than the header so far, or that opens a new table after an empty row. */
function isHeader(rows: Row[], at: number, header: Row | undefined): boolean {
  const row = rows[at];
  if (!row || !isAllText(row)) return false;
  if (row.cells.length > (header?.cells.length ?? 1)) return true;
  const followsGap = rows[at - 1]?.number !== row.number - 1;
  return followsGap && row.cells.length > 2 && !isAllText(rows[at + 1]);
}

interface Hit {
  row: Row;
  neighbours: Row[];
  header: Row | undefined;
  marks: Mark[];
  locale: Locale;
}

function excerptOf({ row, neighbours, header, marks, locale }: Hit): Excerpt {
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
          formatValue(cell.value, cell.style, locale),
          one === row ? marks.filter(({ text }) => text === position) : [],
        );
      }),
    }),
  );
  return { place: "sheet", columns: columns.map(columnLetters), rows };
}

/** Each row, in every way that a computer may show it. */
function* passagesOf(sheet: Sheet): Generator<Passage> {
  const rows = visibleRows(sheet);
  let latestHeader: Row | undefined;
  for (const [at, row] of rows.entries()) {
    if (isHeader(rows, at, latestHeader)) latestHeader = row;
    const header = latestHeader;
    const seen = new Set<string>();
    for (const locale of isAllText(row) ? LOCALES.slice(0, 1) : LOCALES) {
      const texts = textsOf(row, locale);
      const joined = texts.join("\t");
      if (seen.has(joined)) continue;
      seen.add(joined);
      yield {
        texts,
        describe(marks) {
          const column = row.cells[marks[0]?.text ?? 0]?.column ?? 1;
          const neighbours = rows.slice(
            Math.max(0, at - NEIGHBOUR_ROWS),
            at + NEIGHBOUR_ROWS + 1,
          );
          return {
            sheet: sheet.name,
            cell: `${columnLetters(column)}${row.number}`,
            excerpt: () =>
              excerptOf({ row, neighbours, header, marks, locale }),
          };
        },
      };
    }
  }
}

export const readXlsx = officeReader(async (file, quotes) => {
  async function* sheets(): AsyncGenerator<Iterable<Passage>> {
    for await (const sheet of sheetsOf(file)) yield passagesOf(sheet);
  }
  return { places: await findInPassages(sheets(), quotes) };
});
