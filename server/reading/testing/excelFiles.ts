import { linksXml, zipOfficeFile } from "../../samples/officeFile";
import { columnLetters } from "../xlsx/address";
import { formatValue } from "../xlsx/styles";
import { sheetsOf } from "../xlsx/workbook";

/** By address, as a computer set to Romanian shows them. */
export async function cellsOf(
  file: Uint8Array,
): Promise<Record<string, string>> {
  const shown: Record<string, string> = {};
  for await (const { rows } of sheetsOf(file))
    for (const { number, cells } of rows)
      for (const { column, value, style } of cells)
        shown[columnLetters(column) + number] = formatValue(value, style, "ro");
  return shown;
}

export const textCell = (address: string, text: string, style = 0): string =>
  `<c r="${address}" s="${style}" t="inlineStr"><is><t>${text}</t></is></c>`;

/** One sheet, from the XML inside each part. */
export function writeRawXlsx({
  sheet = "",
  strings = "",
  styles = "",
  settings = "",
  state = "visible",
  drawing = "",
}): Buffer {
  return zipOfficeFile("xlsx", {
    "xl/workbook.xml": `<workbook>${settings}<sheets><sheet name="Foaie" state="${state}" r:id="sheetxml"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": linksXml([
      ["worksheet", "sheet.xml"],
      ["sharedStrings", "strings.xml"],
      ["styles", "styles.xml"],
    ]),
    "xl/sheet.xml": `<worksheet>${sheet}</worksheet>`,
    "xl/_rels/sheet.xml.rels": linksXml([["vmlDrawing", "drawing.vml"]]),
    "xl/drawing.vml": `<xml>${drawing}</xml>`,
    "xl/strings.xml": `<sst>${strings}</sst>`,
    "xl/styles.xml": `<styleSheet>${styles}</styleSheet>`,
  });
}
