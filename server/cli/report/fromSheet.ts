import { OperatorError } from "../../infra/errors";
import { columnLetters } from "../../reading/xlsx/address";
import { oneLine, printNote } from "../terminal";
import {
  COLUMNS,
  columnNamed,
  type Field,
  isHeader,
  type Row,
} from "./columns";
import { type Draft, type Problem, readFinding, readNumber } from "./draft";

const REQUIRED = COLUMNS.filter((column) => "required" in column);

/** Where each field stands. A column of the reviewer's own is ignored aloud, as it may be a misspelling. */
function readHeader({ number, cells }: Row): Map<Field, number> {
  const places = new Map<Field, number>();
  const faults: string[] = [];
  for (const [index, header] of cells.entries()) {
    const column = columnNamed(header);
    const place = `Row ${number}, column ${columnLetters(index + 1)} (${oneLine(header, 40)})`;
    if (column && places.has(column.field))
      faults.push(`${place}: Stands twice`);
    else if (column) places.set(column.field, index);
    else if (header.trim())
      printNote(`${place}: Is not a known column, and is ignored`);
  }
  for (const { field, header } of REQUIRED)
    if (!places.has(field))
      faults.push(`Row ${number}: The column "${header}" is missing`);
  if (faults.length > 0) throw new OperatorError(faults.join("\n"));
  return places;
}

function distinct<T>(values: T[]): T[] {
  return [...new Set(values)].filter(Boolean);
}

export function draftFromSheet(
  name: string,
  rows: Row[],
  correcting: boolean,
): Draft {
  const headerAt = rows.findIndex(isHeader);
  const header = rows[headerAt];
  if (!header)
    throw new OperatorError(
      `${name} has no header row. It needs the columns ${REQUIRED.map((column) => column.header).join(", ")}. \`bidcheck report\` writes a template.`,
    );
  const places = readHeader(header);
  const width = header.cells.findLastIndex((cell) => cell.trim()) + 1;

  const records = rows.slice(headerAt + 1).map(({ number: row, cells }) => {
    const {
      orderRef = "",
      revision = "",
      number,
      keepTick,
      ...rest
    } = Object.fromEntries(
      [...places].map(([field, index]) => [field, cells[index]?.trim() ?? ""]),
    );
    // A first report numbers its findings itself, and has no ticks.
    const fields = correcting ? { ...rest, number, keepTick } : rest;
    const stray = cells.findIndex(
      (cell, index) => index >= width && cell.trim(),
    );
    return { row, orderRef, revision, fields, stray };
  });
  const filled = records.filter(({ fields }) =>
    Object.values(fields).some(Boolean),
  );

  // In a CSV, this is how a comma outside quotation marks shows: it shifts the rest of its row.
  const problems: Problem[] = filled.flatMap(({ stray }, index) =>
    stray < 0
      ? []
      : {
          path: ["findings", index],
          message: `Has text in column ${columnLetters(stray + 1)}, which has no header`,
        },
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
      const row = typeof index === "number" ? filled[index]?.row : undefined;
      const column = COLUMNS.find((known) => known.field === field);
      const at = column && places.get(column.field);
      const cell =
        at === undefined
          ? column?.header
          : `column ${columnLetters(at + 1)} (${column?.header})`;
      const place = [row && `Row ${row}`, cell].filter(Boolean).join(", ");
      return `${place || name}: ${message}`;
    },
  };
}
