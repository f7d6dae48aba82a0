import { expect, test } from "vitest";
import { writeXlsx } from "../../samples/workbook";
import { expectCells, textCell, writeRawXlsx } from "../testing/excelFiles";
import { readXlsx } from "./reader";

const book = (...rows) => writeXlsx([{ name: "Deviz", rows }]);
const numberRow = (value, style = 0) =>
  `<row><c s="${style}"><v>${value}</v></c></row>`;

test.each(["RO", "RS"])(
  "what could be read either way is read as in %s",
  (country) =>
    expectCells(
      book(
        ["Cablu", [1.25, "#,##0.000"], "km"],
        ["Scaun", [1250, "#,##0"], "lei"],
        ["Masă", [2500, "#,##0 [$€-2]"]],
        ["Total", [1250000, "#,##0"], [0.125, "0.000"]],
      ),
      {
        "Cablu 1,250 km": "A1",
        "Cablu 1.250 km": "?",
        "Scaun 1.250 lei": "A2",
        "Scaun 1,250 lei": "?",
        "1.250": "B2",
        "Masă 2.500 €": "A3",
        "Masă 2,500 €": "?",
        "1,250,000 | 0.125": "B4",
      },
      country,
    ),
);

test("a date is not confirmed in a form that only some computers show", () =>
  expectCells(
    writeRawXlsx({
      styles: '<cellXfs><xf numFmtId="14"/></cellXfs>',
      sheet: numberRow(46085) + numberRow(46100),
    }),
    { "04.03.2026": "A1", "3/4/2026": "?", "04.03.26": "?", "3/19/2026": "A2" },
  ));

test("separators come from the computer, whatever the pattern names", () =>
  expectCells(
    book(
      [[12345.5, "#,##0.00\\ [$€-2]"]],
      [[46100, "dd/mm/yyyy"], 7.5],
      [[46101, "dd\\/mm\\/yyyy"]],
      [[2.5, "# ?/?"]],
    ),
    {
      "12.345,50 €": "A1",
      "12,345.50 €": "A1",
      "19.03.2026 | 7,5": "A2",
      "19/03/2026 | 7,5": "A2",
      "20.03.2026": null,
      "2 1/2": "A4",
    },
  ));

test("a number without a format is rounded to its column", () =>
  expectCells(
    writeRawXlsx({
      sheet: `<cols><col min="2" max="2" width="5.71"/></cols><row><c><v>1944.5683</v></c><c><v>-3.14159</v></c></row>${numberRow(2 / 3)}<mergeCell ref="A2:B2"/>`,
    }),
    {
      "1944,568 | -3,14": "A1",
      "1944,5683": "A1",
      "1944,57": "?",
      "1944,569": null,
      "1945": null,
      "0,666666667": "A2",
      "0,666667": null,
    },
  ));

const COLOURED = `<numFmts><numFmt numFmtId="164" formatCode="[White]0"/></numFmts>
  <fonts><font/><font><color theme="0"/></font><font><color rgb="FFFFFF00"/></font><font><color theme="0" tint="-0.5"/></font></fonts>
  <fills><fill/><fill><patternFill patternType="solid"><fgColor rgb="FFFFFF00"/></patternFill></fill></fills>
  <cellXfs><xf/><xf fontId="1"/><xf fontId="1" fillId="1"/><xf fontId="3"/><xf numFmtId="164"/><xf fontId="2" fillId="1"/></cellXfs>
  <dxfs><dxf><numFmt formatCode="0%"/></dxf><dxf><font><color indexed="9"/></font></dxf><dxf><fill><patternFill><bgColor rgb="FFFF0000"/></patternFill></fill></dxf></dxfs>`;

test("white on white, hidden zeros and rows without height are not there", () =>
  expectCells(
    writeRawXlsx({
      styles: COLOURED,
      strings:
        '<si><r><t>se </t></r><r><rPr><color rgb="FFFFFFFF"/></rPr><t>nu</t></r><r><t> acceptă</t></r></si>',
      sheet: `<sheetView showZeros="0"/>${[1, 2, 3, 4].map((style) => numberRow(style, style)).join("")}${numberRow(0)}<row><c t="s"><v>0</v></c></row><row ht="0">${textCell("A7", "turtit")}</row>`,
    }),
    {
      1: null,
      2: "A2",
      3: "A3",
      4: null,
      0: null,
      nu: null,
      "se acceptă": "A6",
      turtit: null,
    },
  ));

test("what a conditional format may change, or a fill covers, is unverified", () => {
  const rule = (range, change, condition = 'type="expression"') =>
    `<conditionalFormatting sqref="${range}"><cfRule dxfId="${change}" ${condition}><formula>13</formula></cfRule></conditionalFormatting>`;
  return expectCells(
    writeRawXlsx({
      styles: COLOURED,
      sheet:
        [11, 12, 13, 14].map((value) => numberRow(value)).join("") +
        numberRow(15, 1) +
        numberRow(16, 5) +
        rule("A1", 0) +
        rule("A2:A3", 1, 'type="cellIs" operator="equal"') +
        rule("A4 A5", 2),
    }),
    { 11: "?", "1100%": "?", 12: "A2", 13: "?", 14: "A4", 15: "?", 16: "?" },
  );
});

test("a loss keeps its brackets", () =>
  expectCells(book(["net:", [-1250, "#,##0;(#,##0)"], "lei"]), {
    "net: (1.250) lei": "A1",
    "net: 1.250 lei": null,
  }));

test("`at` chooses the nearest cell, for the evidence and for the excerpt", async () => {
  const rows = [["Beton", 5, 5, 5], ["Nisip"], ["Var"], ["Oțel", 5]];
  const document = await readXlsx(
    writeXlsx([
      { name: "Lot 1", rows },
      { name: "Lot 2", rows },
    ]),
    10_000,
  );
  const cited = [
    ["5"],
    ["5 | 5", { sheet: "Lot 2", cell: "C1" }],
    ["5", { sheet: "Lot 2", cell: "D3" }],
    ["5", { block: 3 }],
    ["6", { sheet: "Lot 1", cell: "B1" }],
  ].map(([quote, at]) => ({ quote, at }));
  expect(await document.locateQuotes(cited, "RO")).toMatchObject([
    { sheet: "Lot 1", cell: "B1" },
    { sheet: "Lot 2", cell: "C1" },
    { sheet: "Lot 2", cell: "B4" },
    { sheet: "Lot 1", cell: "B1" },
    { reason: "not_found" },
  ]);
  const excerpts = await document.makeExcerpts(cited, "RO");
  expect(excerpts[2].rows.at(-1).cells[1]).toEqual([
    { text: "5", marked: true },
  ]);
});
