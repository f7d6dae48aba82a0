import { expect, test } from "vitest";
import { writeXlsx } from "../../samples/workbook";
import {
  cellsOf,
  expectCells,
  textCell,
  writeRawXlsx,
} from "../testing/excelFiles";
import { readXlsx } from "./reader";

const MONEY = '#,##0.00 "lei"';

test("cells are read as displayed, with local or English separators", () =>
  expectCells(
    writeXlsx([
      {
        name: "Deviz",
        rows: [
          [[1234.5, MONEY]],
          [[0.19, "0%"]],
          [[46442, "dd.mm.yyyy"]],
          [[46443, "d mmmm yyyy"]],
          [[7.126, "0.00"]],
          [-8.5],
          [[44, ";;;"]],
        ],
      },
    ]),
    {
      "1.234,50 lei": "A1",
      "1,234.50 lei": "A1",
      "1234.5": null,
      "234,50 lei": null,
      "19%": "A2",
      "0,19": null,
      "24.02.2027": "A3",
      "46442": null,
      "25 februarie 2027": "A4",
      "25. фебруар 2027": "A4",
      "7,13": "A5",
      "7,126": null,
      "-8,5": "A6",
      "8,5": null,
      "44": null,
    },
  ));

test("a quote runs along a row, in one kind of separators, and skips no cell", () =>
  expectCells(
    writeXlsx([
      {
        name: "Deviz",
        rows: [
          ["Nr.", "Beton", "", 12.5, [300, MONEY]],
          ["Oțel", 5],
        ],
      },
    ]),
    {
      "Beton\t12,5\t300,00 lei": "B1",
      "| Beton | | 12.5 | 300.00 lei |": "B1",
      "Beton … 300,00": "B1",
      "Beton | 300,00": null,
      "12.5 | 300,00": null,
      "lei Oțel": null,
      "Oțel|-5": null,
    },
  ));

test("formulas give their stored value, and text is read wherever it is kept", async () => {
  const file = writeRawXlsx({
    settings: '<workbookPr date1904="1"/>',
    strings:
      "<si><r><t>По</t></r><r><rPr><b/></rPr><t>нуда</t></r><rPh><t>x</t></rPh></si><si><t>a_x000A_b</t></si>",
    styles: '<cellXfs><xf/><xf numFmtId="14"/></cellXfs>',
    sheet:
      '<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c><c r="D1"><f>1-1</f><v>0</v></c><c><f>2+2</f></c><c t="str"><f>X</f><v>Da</v></c></row><row r="5" hidden="1"><c s="1"><v>44980</v></c><c s="1" t="d"><v>2027-02-24T00:00:00Z</v></c><c t="b"><v>1</v></c><c t="e"><v>#REF!</v></c></row>',
  });
  expect(await cellsOf(file)).toEqual({
    A1: "Понуда",
    B1: "a\nb",
    D1: "0",
    E1: "",
    F1: "Da",
    A5: "24.02.2027",
    B5: "24.02.2027",
    C5: "TRUE",
    D5: "#REF!",
  });
});

test("struck-out text and numbers keep their stroke, and can be quoted", async () => {
  const file = writeRawXlsx({
    strings:
      '<si><r><t>90</t></r><r><rPr><strike val="0"/></rPr><t> 120</t></r></si>',
    styles:
      '<fonts><font><strike/></font></fonts><cellXfs><xf fontId="0"/></cellXfs>',
    sheet: '<row><c t="s"><v>0</v></c></row><row><c><v>1.5</v></c></row>',
  });
  expect(await cellsOf(file)).toEqual({ A1: "9̶0̶ 120", A2: "1̶,̶5̶" });
  await expectCells(file, { "1,5": "A2", 5: null });
});

test("hidden sheets, rows and columns, and cells under a merge, are not there", async () => {
  const sheet = `<cols><col min="2" max="2" hidden="1"/></cols><row r="1">${textCell("A1", "Beton")}${textCell("B1", "adaos")}${textCell("C1", "preț")}</row><row r="2" hidden="1">${textCell("A2", "vechi")}</row><row r="3">${textCell("A3", "unit")}${textCell("C3", "acoperit")}</row><row r="4">${textCell("C4", "liber")}</row><mergeCell ref="A3:C3"/>`;
  await expectCells(writeRawXlsx({ sheet }), {
    "Beton preț": "A1",
    adaos: null,
    vechi: null,
    unit: "A3",
    acoperit: null,
    liber: "C4",
  });
  await expectCells(writeRawXlsx({ sheet, state: "veryHidden" }), {
    Beton: "?",
  });
});

const control = (column, label, checked) =>
  `<v:shape><v:textbox><div><font>${label}<br></font></div></v:textbox><x:ClientData ObjectType="Checkbox"><x:Anchor>${column}, 2, 0, 1, ${column + 1}, 0, 1, 2</x:Anchor>${checked ? "<x:Checked>1</x:Checked>" : ""}</x:ClientData></v:shape>`;
const question = textCell("A1", "Subcontractare:");
const answers = (no, yes) =>
  `<row>${question}${no}${textCell("C1", "Da")}${yes}${textCell("E1", "Nu")}</row>`;

test.each([
  [
    "controls",
    {
      sheet: `<row>${question}</row>`,
      drawing: control(1, "Da", false) + control(2, "Nu", true),
    },
  ],
  [
    "a symbol font",
    {
      styles:
        '<fonts><font/><font><name val="Wingdings"/></font></fonts><cellXfs><xf/><xf fontId="1"/></cellXfs>',
      sheet: answers(textCell("B1", "o", 1), textCell("D1", "ý", 1)),
    },
  ],
  [
    "check box cells",
    {
      styles:
        "<cellXfs><xf/><xf><extLst><ext><xfpb:xfComplement/></ext></extLst></xf></cellXfs>",
      sheet: answers(
        '<c s="1" t="b"><v>0</v></c>',
        '<c s="1" t="b"><v>1</v></c>',
      ),
    },
  ],
])("tick boxes made of %s count", (_, parts) =>
  expectCells(writeRawXlsx(parts), {
    "Subcontractare: ☐ Da ☒ Nu": "A1",
    "Subcontractare: Da": null,
  }),
);

test("an excerpt has the cells around the quote under their header, in the country's separators", async () => {
  const items = Array.from({ length: 300 }, (_, at) => [
    at + 1,
    `Articol ${at + 1}`,
    [1000 + at, MONEY],
  ]);
  const rows = [
    ["Deviz ofertă"],
    ["Ofertant", "Alfa"],
    ["Nr.", "Denumire", "Preț"],
    ["Cap. 1", "Terasamente"],
    ...items,
  ];
  const document = await readXlsx(
    writeXlsx([
      { name: "Coperta", rows: [["Alfa"]] },
      { name: "Deviz", rows },
    ]),
    10_000,
  );
  const quote = "Articol 213 | 1,212.00";
  expect(
    await document.locateQuotes([{ quote, page: null }], "RO"),
  ).toMatchObject([{ sheet: "Deviz", cell: "B217" }]);
  const [excerpt] = await document.makeExcerpts([{ quote }], "RO");
  expect(excerpt.columns).toEqual(["A", "B", "C"]);
  expect(
    excerpt.rows.map(({ kind, number, afterGap }) => [kind, number, afterGap]),
  ).toEqual([
    ["header", 3, false],
    ...[215, 216, 217, 218, 219].map((number) => [
      "row",
      number,
      number === 215,
    ]),
  ]);
  expect(excerpt.rows[3].cells).toEqual([
    [{ text: "213", marked: false }],
    [{ text: "Articol 213", marked: true }],
    [{ text: "1.212,00 lei", marked: true }],
  ]);
});

test("the closest of many rows is offered, however late it comes", async () => {
  const rows = Array.from({ length: 300 }, () => ["Beton simplu în fundații"]);
  rows[200] = ["Beton armat în fundații"];
  const sheet = await readXlsx(writeXlsx([{ name: "Deviz", rows }]), 10_000);
  const quotes = ["Beton armat la fundații", "Beton armt … fundații"];
  const found = await sheet.locateQuotes(
    quotes.map((quote) => ({ quote })),
    "RO",
  );
  expect(found.map(({ closest }) => closest.text)).toEqual([
    "Beton armat în fundații",
    "Beton armat … fundații",
  ]);
});
