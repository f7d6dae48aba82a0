import { columnLetters } from "../../reading/xlsx/address";
import { oneLine } from "../terminal";
import {
  type Cell,
  COLUMNS,
  columnNamed,
  type Field,
  REQUIREMENT,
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

/** A sheet without the requirement's columns says nothing of references. */
function findingOf(fields: Partial<Record<Field, string>>): {
  references?: unknown[];
} {
  const own: Record<string, unknown> = {};
  const requirement: Record<string, string> = { kind: "requirement" };
  for (const [field, text] of Object.entries(fields)) {
    if (field.startsWith(REQUIREMENT))
      requirement[field.slice(REQUIREMENT.length)] = text;
    else own[field] = text;
  }
  const { documentName, page, quote } = requirement;
  if (documentName !== undefined)
    own.references = documentName || page || quote ? [requirement] : [];
  return readFinding(own) as object;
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

  const findings = filled.map(({ fields }) => findingOf(fields));
  const requirements = new Set(findings.flatMap((one) => one.references ?? []));

  /** The column, or the reference that has none, which a correction has put back. */
  function cellAt(path: Problem["path"]): string | undefined {
    const [first, index, named = first, position, part] = path;
    const reference = findings[Number(index)]?.references?.[Number(position)];
    if (reference && !requirements.has(reference))
      return `reference ${Number(position) + 1}`;
    const field = reference ? `${REQUIREMENT}${part}` : named;
    const column = COLUMNS.find((known) => known.field === field);
    const at =
      typeof field === "number" ? field : column && places.get(column.field);
    return at
      ? `column ${columnLetters(at)} (${column?.header ?? oneLine(headers.get(at) ?? "", 40)})`
      : column?.header;
  }

  return {
    body: {
      findings,
      ...(correcting && { revision }),
    },
    sheet: {
      orderRefs: distinct(records.map(({ orderRef }) => orderRef.normalize())),
      problems,
    },
    describe({ path, message }) {
      const [, index] = path;
      const row =
        typeof index === "number" ? filled[index]?.row.number : undefined;
      const place = [row && `Row ${row}`, cellAt(path)]
        .filter(Boolean)
        .join(", ");
      return `${place || name}: ${message}`;
    },
  };
}
