import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import { OperatorError } from "../../infra/errors";
import { columnNamed, isHeader, type Row, type Value } from "./columns";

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
      isHeader(written.split(tried)),
    );
    if (delimiter) return { line, offset: index, delimiter };
    line++;
  }
}

interface Line {
  record: string[];
  raw: string;
}

const NEVER_EMPTY = ["category", "title", "documentName", "recommendation"];
/** Columns in which the rest of a sentence could pass. The last is one of the reviewer's own. */
const LENIENT = ["keepTick", "unverified", ""];

/** A delimiter outside quotation marks splits its cell. The index at which that shows, or -1. */
function splitAt({ record, raw }: Line, fields: string[]): number {
  const last = record.findLastIndex(Boolean);
  if (
    record.length > fields.length &&
    !NEVER_EMPTY.includes(fields[last] ?? "")
  )
    return last;
  const isPadded = !/[,;]\S/.test(raw);
  return record.findIndex((text, at) => {
    const before = record[at - 1] ?? "";
    if (
      !LENIENT.includes(fields[at] ?? "") ||
      LENIENT.includes(fields[at - 1] ?? "")
    )
      return false;
    const inNumber =
      /\s\S*\d$/.test(before) &&
      /^\d/.test(text) &&
      raw.includes(`${before},${text}`);
    const inSentence =
      !isPadded &&
      before &&
      text &&
      [",", ";"].some((sign) => raw.includes(`${before}${sign} ${text}`));
    return inNumber || inSentence;
  });
}

export function readCsv(name: string, text: string): Row[] {
  const header = findHeader(text);
  if (!header) return [];
  const brokenLines = new Set<number>();
  const linesOf = (part: string, firstLine: number, isTable: boolean): Line[] =>
    parse(part, {
      delimiter: header.delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      raw: true,
      relax_column_count: true,
      relax_quotes: !isTable,
      trim: isTable,
      skip_records_with_error: true,
      on_skip: (error) =>
        void brokenLines.add(Number(error?.lines) + firstLine - 1),
    }) as unknown as Line[];
  const above = linesOf(text.slice(0, header.offset), 1, false);
  const table = linesOf(text.slice(header.offset), header.line, true);
  // To read on would join or split findings unnoticed.
  if (brokenLines.size > 0)
    throw new OperatorError(
      `${name} has a stray quotation mark at or before line ${[...brokenLines].join(", ")}. Put the whole cell in quotation marks, and write those inside it twice.`,
    );
  const fields =
    table[0]?.record.map((cell) => columnNamed(cell)?.field ?? "") ?? [];
  return [...above, ...table].map((line, index) => {
    const split = splitAt(line, fields);
    const cells = line.record.map((cell, at) => ({
      column: at + 1,
      text: cell.replace(GUARD, "").trim(),
      isSplit: at === split,
    }));
    return { number: index + 1, cells: cells.filter((cell) => cell.text) };
  });
}
