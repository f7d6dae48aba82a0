import { type Country, foldText, type QuoteAt } from "@bidcheck/contract";
import type { GridSheet } from "@bidcheck/contract/desk/office";
import type { Passage } from "../office/passages";
import { officeReader } from "../office/reader";
import { columnLetters, MAX_COLUMN, parseAddress } from "./address";
import { excerptOf, isAllText, isHeader } from "./excerpt";
import { isShortDate, LOCALES, type Locale, misleads } from "./formats";
import { type Display, type ShownRow, shownRows, textOf } from "./shown";
import { type Sheet, sheetsOf } from "./workbook";

const NEIGHBOUR_ROWS = 2;
const LOCALE_OF: Record<Country, Locale> = { RO: "ro", RS: "sr" };
/** How many digits fit also depends on the font, the screen and the zoom. */
const DOUBTFUL_SLACKS = [-1, 1, 2];
/** A number also counts in full, as a wider column shows it. */
const OTHER_SLACKS = [Infinity, ...DOUBTFUL_SLACKS];
const ONLY_DIGITS = /^(?:[1-4]|49|General|[#0,.%@]+)$/;
const ANOTHER_SHEET = 2 ** 40;

function digitsOf(number: string): string {
  return number.replace(/\D/g, "");
}

/** Those that may differ for this row, the country's own first. */
function* displaysOf(
  row: ShownRow,
  own: Locale,
  quotedNumbers: Set<string>,
): Generator<Display & { isSure: boolean }> {
  const rounded = row.cells.filter(({ room }) => room !== undefined);
  // Reading every row in every rounding would take five times as long.
  const isQuoted = (slack: number): boolean =>
    rounded.some((cell) =>
      quotedNumbers.has(digitsOf(textOf(cell, { locale: own, slack }))),
    );
  const dependsOnProgram = row.cells.some(({ style }) =>
    /\/|\[\$/.test(String(style.format)),
  );
  const hasShortDate = row.cells.some(({ style }) => isShortDate(style));
  // Romanian and Serbian differ only in dates and in the built-in currency.
  const isOnlyDigits = row.cells.every(({ style }) =>
    ONLY_DIGITS.test(String(style.format)),
  );
  const locales = new Set<Locale>(
    isOnlyDigits ? [own, "en"] : [own, ...LOCALES],
  );
  for (const slack of [0, ...OTHER_SLACKS.filter(isQuoted)])
    for (const locale of isAllText(row) ? [own] : locales) {
      const isSure = !DOUBTFUL_SLACKS.includes(slack);
      yield { locale, slack, isSure };
      if (dependsOnProgram) yield { locale, slack, asWritten: true, isSure };
      if (hasShortDate) yield { locale, slack, shortYear: true, isSure: false };
    }
}

/** Rows count before columns, since a quote runs along its row. */
function distanceOf(
  sheet: string,
  row: number,
  column: number,
  at: QuoteAt,
): number {
  if (!("cell" in at)) return 0;
  const wanted = parseAddress(at.cell);
  return (
    (at.sheet.trim().toLowerCase() === sheet.trim().toLowerCase()
      ? 0
      : ANOTHER_SHEET) +
    Math.abs(row - wanted.row) * MAX_COLUMN +
    Math.abs(column - wanted.column)
  );
}

/** Each row, in every way that a computer may show it. */
function* passagesOf(
  sheet: Sheet,
  locale: Locale,
  quotedNumbers: Set<string>,
): Generator<Passage> {
  const rows = shownRows(sheet);
  let latestHeader: ShownRow | undefined;
  for (const [position, row] of rows.entries()) {
    if (isHeader(rows, position, latestHeader)) latestHeader = row;
    const header = latestHeader;
    const textsIn = (display: Display): string[] =>
      row.cells.map((cell) => textOf(cell, display));
    const seen = new Set<string>();
    for (const display of displaysOf(row, locale, quotedNumbers)) {
      const texts = textsIn(display);
      const joined = texts.join("\t");
      if (seen.has(joined)) continue;
      seen.add(joined);
      const isMisleading = (text: number): boolean => {
        const cell = row.cells[text];
        return (
          !cell ||
          misleads(
            texts[text] ?? "",
            textOf(cell, { locale, slack: display.slack }),
          )
        );
      };
      yield {
        texts,
        isVariant: seen.size > 1,
        describe(marks) {
          if (!display.isSure) return null;
          if (marks.some(({ text }) => isMisleading(text))) return null;
          const column = row.cells[marks[0]?.text ?? 0]?.column ?? 1;
          return {
            address: {
              sheet: sheet.name,
              cell: `${columnLetters(column)}${row.number}`,
            },
            distanceFrom: (at) =>
              distanceOf(sheet.name, row.number, column, at),
            excerpt() {
              const own = textsIn({ locale });
              return excerptOf({
                row,
                header,
                locale,
                neighbours: rows.slice(
                  Math.max(0, position - NEIGHBOUR_ROWS),
                  position + NEIGHBOUR_ROWS + 1,
                ),
                // A cell that the country spells otherwise is marked whole.
                marks: marks.map((mark) =>
                  own[mark.text] === texts[mark.text]
                    ? mark
                    : { ...mark, start: 0, end: own[mark.text]?.length ?? 0 },
                ),
              });
            },
          };
        },
      };
    }
  }
}

function gridOf(sheet: Sheet, locale: Locale): GridSheet {
  const rows = shownRows(sheet);
  const columns = [
    ...new Set(rows.flatMap(({ cells }) => cells.map(({ column }) => column))),
  ].sort((a, b) => a - b);
  const positions = new Map(
    columns.map((column, position) => [column, position]),
  );
  return {
    name: sheet.name,
    columns: columns.map(columnLetters),
    rows: rows.map(({ number, cells }) => ({
      number,
      cells: cells.map((cell) => [
        positions.get(cell.column) ?? 0,
        textOf(cell, { locale }),
      ]),
    })),
  };
}

export const readXlsx = officeReader({
  async *passagesIn(file, country, quotes) {
    const numbers = new Set(
      quotes
        .flatMap(({ quote }) => foldText(quote).match(/\d[\d.,]*/g) ?? [])
        .map(digitsOf),
    );
    for await (const sheet of sheetsOf(file))
      yield passagesOf(sheet, LOCALE_OF[country], numbers);
  },
  async textOf(file, country) {
    const sheets: GridSheet[] = [];
    for await (const sheet of sheetsOf(file))
      sheets.push(gridOf(sheet, LOCALE_OF[country]));
    return { blocks: [], sheets: sheets.filter(({ rows }) => rows.length > 0) };
  },
});
