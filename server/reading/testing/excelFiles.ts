import assert from "node:assert/strict";
import type { Country } from "@bidcheck/contract";
import { linksXml, zipOfficeFile } from "../../samples/officeFile";
import { columnLetters } from "../xlsx/address";
import { formatValue } from "../xlsx/formats";
import { readXlsx } from "../xlsx/reader";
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

/** `expected` gives each quote's cell, null for one that is refused, or "?" for one left unverified. */
export async function expectCells(
  file: Uint8Array,
  expected: Record<string, string | null>,
  country: Country = "RO",
): Promise<void> {
  const quotes = Object.keys(expected);
  const document = await readXlsx(file, 10_000);
  const locations = await document.locateQuotes(
    quotes.map((quote) => ({ quote, page: null })),
    country,
  );
  const cells = locations.map((one) => {
    if (one.outcome === "found") return one.cell;
    if (one.reason === "damaged") return one.reason;
    return one.outcome === "problem" ? null : "?";
  });
  assert.deepEqual(
    Object.fromEntries(quotes.map((quote, at) => [quote, cells[at]])),
    expected,
  );
}
