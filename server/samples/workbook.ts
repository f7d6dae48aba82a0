import { columnLetters } from "../reading/xlsx/address";
import {
  escapeXml,
  LINK_SCHEMA,
  linksXml,
  SCHEMAS,
  zipOfficeFile,
} from "./officeFile";

/** A pair is a number and its format, such as `[0.19, "0%"]`. */
export type SampleCell = string | number | [value: number, format: string];

export interface SampleSheet {
  name: string;
  rows: SampleCell[][];
}

const NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const FIRST_OWN_FORMAT = 164;

function stylesXml(formats: string[]): string {
  const patterns = formats.map(
    (format, at) =>
      `<numFmt numFmtId="${FIRST_OWN_FORMAT + at}" formatCode="${escapeXml(format)}"/>`,
  );
  const styles = formats.map(
    (_, at) =>
      `<xf numFmtId="${FIRST_OWN_FORMAT + at}" applyNumberFormat="1"/>`,
  );
  return `<styleSheet ${NAMESPACE}><numFmts>${patterns.join("")}</numFmts><fonts><font/></fonts><fills><fill/></fills><borders><border/></borders><cellXfs><xf/>${styles.join("")}</cellXfs></styleSheet>`;
}

export function writeXlsx(sheets: SampleSheet[]): Buffer {
  const formats: string[] = [];
  function cellXml(cell: SampleCell, address: string): string {
    if (cell === "") return "";
    if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
    if (typeof cell === "string")
      return `<c r="${address}" t="inlineStr"><is><t xml:space="preserve">${escapeXml(cell)}</t></is></c>`;
    const [value, format] = cell;
    const style = formats.indexOf(format) + 1 || formats.push(format);
    return `<c r="${address}" s="${style}"><v>${value}</v></c>`;
  }

  const parts: Record<string, string> = {};
  const links: [string, string][] = [["styles", "styles.xml"]];
  const listed = sheets.map(({ name, rows }, at) => {
    const rowsXml = rows.map((cells, row) => {
      const content = cells.map((cell, column) =>
        cellXml(cell, columnLetters(column + 1) + (row + 1)),
      );
      return `<row r="${row + 1}">${content.join("")}</row>`;
    });
    parts[`xl/worksheet${at}.xml`] =
      `<worksheet ${NAMESPACE}><sheetFormatPr defaultColWidth="22" defaultRowHeight="15"/><sheetData>${rowsXml.join("")}</sheetData></worksheet>`;
    links.push(["worksheet", `worksheet${at}.xml`]);
    return `<sheet name="${escapeXml(name)}" sheetId="${at + 1}" r:id="worksheet${at}xml"/>`;
  });
  return zipOfficeFile("xlsx", {
    ...parts,
    "xl/styles.xml": stylesXml(formats),
    "xl/workbook.xml": `<workbook ${NAMESPACE} xmlns:r="${LINK_SCHEMA}"><sheets>${listed.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": linksXml(links),
  });
}
