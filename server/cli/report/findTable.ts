import { OperatorError } from "../../infra/errors";
import { columnLetters } from "../../reading/xlsx/address";
import { oneLine, printNote } from "../terminal";
import {
  COLUMNS,
  columnNamed,
  type Field,
  isHeader,
  REQUIREMENT,
  type Row,
  type Sheet,
} from "./columns";
import { categoryNamed } from "./draft";

type Places = Map<Field, number>;

const REQUIRED = COLUMNS.filter((column) => "required" in column);

/** All or none, since a missing one would pass for an empty cell. */
const OF_REQUIREMENT = COLUMNS.filter(({ field }) =>
  REQUIRED.some((own) => field === REQUIREMENT + own.field),
);

/** Where each field stands. A column of the reviewer's own is ignored aloud, as it may be a misspelling. */
function readHeader({ number, cells }: Row): Places {
  const places: Places = new Map();
  const faults: string[] = [];
  for (const { column: at, text: header } of cells) {
    const column = columnNamed(header);
    const place = `Row ${number}, column ${columnLetters(at)} (${oneLine(header, 40)})`;
    if (column && places.has(column.field))
      faults.push(`${place}: Stands twice`);
    else if (column) places.set(column.field, at);
    else printNote(`${place}: Is not a known column, and is ignored`);
  }
  const hasRequirement = OF_REQUIREMENT.some(({ field }) => places.has(field));
  for (const { field, header } of [
    ...REQUIRED,
    ...(hasRequirement ? OF_REQUIREMENT : []),
  ])
    if (!places.has(field))
      faults.push(`Row ${number}: The column "${header}" is missing`);
  if (faults.length > 0) throw new OperatorError(faults.join("\n"));
  return places;
}

export function textsOf(
  { cells }: Row,
  places: Places,
): Partial<Record<Field, string>> {
  return Object.fromEntries(
    [...places].map(([field, at]) => [
      field,
      cells.find(({ column }) => column === at)?.text ?? "",
    ]),
  );
}

/** Laid out as the findings are, or with a category beside other words. A title or a count is neither. */
export function looksLikeFinding(row: Row, places: Places): boolean {
  const hasWords = (text = ""): boolean =>
    /\p{L}/u.test(text) && !categoryNamed(text);
  const { title, documentName, recommendation } = textsOf(row, places);
  const texts = row.cells.map(({ text }) => text);
  return (
    [title, documentName, recommendation].every((text) => hasWords(text)) ||
    (texts.some(categoryNamed) && texts.filter(hasWords).length > 1)
  );
}

/** The one table of findings. Any that stand outside it would be dropped, or withdrawn. */
export function findTable(
  name: string,
  sheets: Sheet[],
): { header: Row; places: Places; rows: Row[] } {
  const [table, ...more] = sheets.flatMap((sheet) => {
    const header = sheet.rows.find(({ cells }) =>
      isHeader(cells.map(({ text }) => text)),
    );
    return header && !sheet.hidden ? { sheet, header } : [];
  });
  if (!table)
    throw new OperatorError(
      `${name} has no header row. It needs the columns ${REQUIRED.map((column) => column.header).join(", ")}. \`bidcheck report\` writes a template.`,
    );
  if (more.length > 0)
    throw new OperatorError(
      `${name} has findings on several sheets: ${[table, ...more].map(({ sheet }) => oneLine(sheet.name)).join(", ")}. Put them on one.`,
    );
  const { header } = table;
  const places = readHeader(header);
  const faults = sheets.flatMap((sheet) => {
    const lost = sheet.hidden
      ? []
      : sheet.rows.filter((row) => looksLikeFinding(row, places));
    if (sheet === table.sheet)
      return lost
        .filter(({ number }) => number < header.number)
        .map(
          ({ number }) =>
            `Row ${number}: Looks like a finding. Move it below the header`,
        );
    const place = `Sheet ${oneLine(sheet.name)}`;
    if (sheet.rows.length > 0 && lost.length === 0)
      printNote(`${place}: Is ignored`);
    return lost.map(
      ({ number }) =>
        `${place}, row ${number}: Looks like a finding. Move it to the others, or hide its sheet`,
    );
  });
  if (faults.length > 0) throw new OperatorError(faults.join("\n"));
  const rows = table.sheet.rows.filter(({ number }) => number > header.number);
  return { header, places, rows };
}
