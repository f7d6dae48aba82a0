import writeExcelFile, { type Cell } from "write-excel-file/node";
import { OperatorError } from "../../infra/errors";
import { formatValue } from "../../reading/xlsx/formats";
import { sheetsOf } from "../../reading/xlsx/workbook";
import { COLUMNS, type Sheet, type Value } from "./columns";

/** Ready for typing, so that Excel makes no date of "1/2" and no formula of "- 60 de zile". */
const SPARE_ROWS = 100;

// What XML cannot hold, and what looks like the escape that XLSX has for that.
const UNSAFE =
  /(?![\n\t])[\p{Cc}\p{Noncharacter_Code_Point}\ufffd]|_(?=x[\da-f]{4})/giu;

function escaped(text: string): string {
  const code = (unit: string): string =>
    `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;
  // The writer keeps its strings in a plain object, and so would lose "constructor".
  if (text in {}) return code(text) + text.slice(1);
  return text.replace(UNSAFE, (sign) => sign.split("").map(code).join(""));
}

function cellOf(value: Value): Cell {
  const look = { wrap: true, alignVertical: "top" } as const;
  return typeof value === "number"
    ? { ...look, value }
    : { ...look, value: escaped(value ?? ""), type: String, format: "@" };
}

export function writeXlsx([header = [], ...rows]: Value[][]): Promise<Buffer> {
  const spare = Array.from({ length: SPARE_ROWS }, () =>
    header.map(() => null),
  );
  return writeExcelFile(
    [
      header.map((value) => ({
        value: String(value),
        fontWeight: "bold" as const,
      })),
      ...[...rows, ...spare].map((row) => row.map(cellOf)),
    ],
    {
      sheet: "Findings",
      columns: COLUMNS.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
    },
    { fontFamily: "Calibri", fontSize: 11 },
  ).toBuffer();
}

const MERGED = "Is merged with the row below. Give each row a cell of its own";
const UNCALCULATED = "Is a formula without a result. Type the value";

/** Hidden rows and columns are read too. */
export async function readXlsx(
  file: string,
  bytes: Uint8Array,
): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  try {
    for await (const { name, hidden, rows, merges } of sheetsOf(bytes)) {
      const mergedDownTo = new Map(
        merges.map(({ first, last }) => [
          `${first.row} ${first.column}`,
          last.row,
        ]),
      );
      const shown = rows.map(({ number, cells }, at) => ({
        number,
        cells: cells.flatMap(({ column, value, style }) => {
          if (value === "") return { column, text: "", fault: UNCALCULATED };
          const text = formatValue(value, style, "en").trim();
          const end = mergedDownTo.get(`${number} ${column}`) ?? number;
          const isShared = end >= (rows[at + 1]?.number ?? Infinity);
          return text
            ? { column, text, fault: isShared ? MERGED : undefined }
            : [];
        }),
      }));
      sheets.push({ name, hidden, rows: shown });
    }
  } catch {
    throw new OperatorError(
      `${file} is damaged, or cannot be read as a spreadsheet. Save it as XLSX, without a password.`,
    );
  }
  return sheets;
}
