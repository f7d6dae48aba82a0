import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import { OperatorError } from "../../infra/errors";
import { isHeader, type Row, type Value } from "./columns";

const DELIMITERS = [",", ";", "\t"];

// A spreadsheet program would run such a cell. An apostrophe in front keeps it text.
const FORMULA = /^(?='*\s*[=+\-@＝＋－＠])/;
const GUARD = /^'(?='*\s*[=+\-@＝＋－＠])/;

export function writeCsv(rows: Value[][]): Uint8Array {
  return Buffer.from(
    stringify(rows, {
      // Without it, Excel misreads every diacritic.
      bom: true,
      record_delimiter: "windows",
      quoted_string: true,
      cast: { string: (text) => text.replace(FORMULA, "'") },
    }),
  );
}

/** Where the table starts, and the delimiter that makes a header of that line. */
function findHeader(
  text: string,
): { line: number; offset: number; delimiter: string } | undefined {
  let line = 1;
  for (const { 0: written, index } of text.matchAll(
    /[^\r\n]*(?:\r\n?|\n|$)/g,
  )) {
    const delimiter = DELIMITERS.find((tried) =>
      isHeader({ cells: written.split(tried) }),
    );
    if (delimiter) return { line, offset: index, delimiter };
    line++;
  }
}

export function readCsv(name: string, text: string): Row[] {
  const header = findHeader(text);
  if (!header) return [];
  const brokenLines = new Set<number>();
  const records = parse(text.slice(header.offset), {
    delimiter: header.delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    trim: true,
    skip_records_with_error: true,
    on_skip: (error) =>
      void brokenLines.add(Number(error?.lines) + header.line - 1),
  });
  // To read on would join or split findings unnoticed.
  if (brokenLines.size > 0)
    throw new OperatorError(
      `${name} has a stray quotation mark at or before line ${[...brokenLines].join(", ")}. Put the whole cell in quotation marks, and write those inside it twice.`,
    );
  return records.map((cells, index) => ({
    number: header.line + index,
    cells: cells.map((cell) => cell.replace(GUARD, "")),
  }));
}
