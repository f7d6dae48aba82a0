import { columnLetters } from "../../reading/xlsx/address";
import { oneLine } from "../terminal";
import {
  type Cell,
  COLUMNS,
  columnNamed,
  type Field,
  type Sheet,
} from "./columns";
import {
  type Draft,
  type Problem,
  readFinding,
  readNumber,
  readYesOrNo,
} from "./draft";
import { findTable, looksLikeFinding, textsOf } from "./findTable";
import { FRAGILE_LETTER, faultOfText } from "./mangledText";

function distinct<T>(values: T[]): T[] {
  return [...new Set(values)].filter(Boolean);
}

/** A first report has no use for these columns, so words in them have slipped there. */
function slippedInto(field: Field, text: string): boolean {
  if (field === "keepTick") return typeof readYesOrNo(text) === "string";
  return (
    (field === "number" || field === "revision") && /[\s%]|\p{L}{3}/u.test(text)
  );
}

export function draftFromSheet(
  name: string,
  sheets: Sheet[],
  correcting: boolean,
): Draft {
  const { header, places, rows } = findTable(name, sheets);
  const headers = new Map(
    header.cells.map(({ column, text }) => [column, text]),
  );
  // Row numbers and marks may stand to the left of the table.
  const isStray = ({ column }: Cell): boolean =>
    !headers.has(column) && column > (header.cells[0]?.column ?? 0);
  const lettersSurvived = rows.some(({ cells }) =>
    cells.some(({ text }) => FRAGILE_LETTER.test(text)),
  );

  function problemsOf(cell: Cell, index: number): Problem | [] {
    const { column, text } = cell;
    if (isStray(cell))
      return {
        path: ["findings", index],
        message: `Has text in column ${columnLetters(column)}, which has no header`,
      };
    const field = columnNamed(headers.get(column) ?? "")?.field;
    const message =
      cell.isSplit || (field && !correcting && slippedInto(field, text))
        ? "May be the rest of another cell. In a CSV, put text that holds a comma or a semicolon in quotation marks"
        : field && (cell.fault ?? faultOfText(text, lettersSurvived));
    return message
      ? { path: ["findings", index, field ?? column], message }
      : [];
  }

  const records = rows.map((row) => {
    const {
      orderRef = "",
      revision = "",
      number,
      keepTick,
      ...rest
    } = textsOf(row, places);
    // A first report numbers its findings itself, and has no ticks.
    const fields = correcting ? { ...rest, number, keepTick } : rest;
    return { row, orderRef, revision, fields };
  });
  const filled = records.filter(
    ({ row, fields }) =>
      Object.values(fields).some(Boolean) || looksLikeFinding(row, places),
  );
  const problems = filled.flatMap(({ row }, index) =>
    row.cells.flatMap((cell) => problemsOf(cell, index)),
  );
  const [revision, another] = distinct(
    records.map((record) => readNumber(record.revision)),
  );
  if (correcting && another)
    problems.push({
      path: ["revision"],
      message: "Differs between rows. Use the rows of one sheet",
    });

  return {
    body: {
      findings: filled.map(({ fields }) => readFinding(fields)),
      ...(correcting && { revision }),
    },
    sheet: {
      orderRefs: distinct(records.map(({ orderRef }) => orderRef.normalize())),
      problems,
    },
    describe({ path, message }) {
      const [first, index, field = first] = path;
      const row =
        typeof index === "number" ? filled[index]?.row.number : undefined;
      const column = COLUMNS.find((known) => known.field === field);
      const at =
        typeof field === "number" ? field : column && places.get(column.field);
      const cell = at
        ? `column ${columnLetters(at)} (${column?.header ?? oneLine(headers.get(at) ?? "", 40)})`
        : column?.header;
      const place = [row && `Row ${row}`, cell].filter(Boolean).join(", ");
      return `${place || name}: ${message}`;
    },
  };
}
