import writeExcelFile, { type Cell } from "write-excel-file/node";
import { OperatorError } from "../../infra/errors";
import { readSheets } from "../../reading/xlsx/workbook";
import { oneLine } from "../terminal";
import { COLUMNS, isHeader, type Row, type Value } from "./columns";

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

/** The rows of the one visible sheet with a header, those that a filter hides included. */
export async function readXlsx(
  name: string,
  bytes: Uint8Array,
): Promise<Row[]> {
  const sheets = await readSheets(bytes).catch(() => {
    throw new OperatorError(
      `${name} cannot be read as a spreadsheet. Save it as XLSX, without a password.`,
    );
  });
  const filled = sheets.filter(
    ({ hidden, rows }) => !hidden && rows.some(isHeader),
  );
  if (filled.length > 1)
    throw new OperatorError(
      `${name} has findings on several sheets: ${filled.map((sheet) => oneLine(sheet.name)).join(", ")}. Put them on one.`,
    );
  return filled[0]?.rows ?? [];
}
