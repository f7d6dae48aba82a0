import fc from "fast-check";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { OperatorError } from "../../infra/errors";
import { newReportSchema } from "../../provider-api/schemas";
import { textCell, writeRawXlsx } from "../../reading/testing/excelFiles";
import { scratchFiles } from "../../testing/command";
import { readCsv, writeCsv } from "./csv";
import { fieldProblems } from "./draft";
import { readDraft } from "./read";
import { readXlsx, writeXlsx } from "./xlsx";

const { file } = scratchFiles();
const read = (name, content) => readDraft(file(name, content), false);

async function problemsOf(name, content) {
  const draft = await read(name, content);
  return [
    ...(draft.sheet?.problems ?? []),
    ...fieldProblems(newReportSchema, draft.body),
  ].map(draft.describe);
}

const HEADER = "Category,Title,Document name,Page,Quote,Recommendation";
const CSV = `${HEADER}
Rejection risk,Garanția,Oferta.pdf,3,"2.400,00 lei; ""60"" de zile",Prelungiți
To check,Недостаје,Изјава,,,Затражите
`;
const FINDINGS = [
  {
    category: "rejection_risk",
    title: "Garanția",
    documentName: "Oferta.pdf",
    page: 3,
    quote: '2.400,00 lei; "60" de zile',
    recommendation: "Prelungiți",
  },
  {
    category: "to_check",
    title: "Недостаје",
    documentName: "Изјава",
    page: null,
    quote: null,
    recommendation: "Затражите",
  },
];
const ROWS = [HEADER.split(","), ...FINDINGS.map(Object.values)];
const workbook = (...sheets) =>
  writeExcelFile(
    sheets.map((data, index) => ({ data, sheet: `S${index + 1}` })),
  ).toBuffer();

test.each([
  ["commas", CSV],
  ["semicolons and a byte-order mark", `\ufeff${CSV.replace(/,(?!00)/g, ";")}`],
  ["tabs", CSV.replace(/,(?!00)/g, "\t")],
  [
    "spaces and empty rows",
    CSV.replace(/,(?!00)/g, " , ").replaceAll("\n", "\r\n,,,\r\n\r\n"),
  ],
  ["a title", `Raport ORD-1\n\n${CSV}`],
  [
    "counts above the header",
    `Rejection risks,1,To check,1\nOfertant,Alfa,Data,azi\n${CSV}`,
  ],
  ["a delimiter after each finding", CSV.replace(/(ți|те)\n/g, "$1,\n")],
  ["a title with quotation marks", `Raport "Școala 1", final\n\n${CSV}`],
  [
    "other spellings",
    CSV.replace("Document name", "DOCUMENT_NAME")
      .replace("Rejection risk", "rejection  RISKS")
      .replace(",3,", ",3.0,"),
  ],
])("a CSV with %s gives the same findings", async (_, text) => {
  expect((await read("a.CSV", text)).body).toEqual({ findings: FINDINGS });
});

test("so do a workbook with a cover sheet and a title, and JSON with typed values", async () => {
  const sheet = await workbook([["Cover"]], [["Raport"], [], ...ROWS]);
  expect((await read("a.xlsx", sheet)).body).toEqual({ findings: FINDINGS });
  const typed = [
    { ...FINDINGS[0], page: "3", category: "Rejection risk" },
    { ...FINDINGS[1], page: "", quote: "" },
  ];
  expect((await read("a.json", typed)).body).toEqual({ findings: FINDINGS });
});

test("every problem of a sheet is named by row and column", async () => {
  const rows = [
    "Raport",
    HEADER,
    'Risk,"Two\nlines",a.pdf,1.000,q,r',
    "",
    "In order,,a.pdf,0,q,r",
    "In order,t,a.pdf,1,q,r, and more",
  ];
  expect(await problemsOf("a.csv", rows.join("\n"))).toEqual([
    "Row 6: Has text in column G, which has no header",
    "Row 3, column A (Category): Must be one of: Rejection risk, To check, In order",
    "Row 3, column D (Page): Must be one whole number, in digits alone",
    "Row 5, column B (Title): Must not be empty",
    "Row 5, column D (Page): Pages count from 1",
  ]);
});

test("every problem of a JSON file is named by its line", async () => {
  const findings = [
    { ...FINDINGS[0], page: "3-4", qoute: "a", quote: undefined },
    null,
  ];
  expect(
    await problemsOf("a.json", JSON.stringify({ findings }, null, 2)),
  ).toEqual([
    "Finding 1 (Garanția): page: Must be one whole number, in digits alone (line 7)",
    "Finding 1 (Garanția): quote: Is missing (line 3)",
    "Finding 1 (Garanția): qoute: Is not a known field (line 9)",
    "Finding 2: Must be an object in { } (line 11)",
  ]);
  const stray = JSON.stringify({ findings: FINDINGS }, null, 2)
    .replace("Garanția", 'Garanția "A"')
    .replace("Затражите", 'За"тражите');
  await expect(read("a.json", stray)).rejects.toThrow(
    /\nLine 5, column \d+: .*quotation mark.*\nLine 17, [^\n]*$/,
  );
});

test.each([
  [
    "a.csv",
    () => CSV.replace("Quote", "Title"),
    /column E \(Title\): Stands twice\n.*"Quote" is missing/,
  ],
  [
    "a.csv",
    () => CSV.replace("Garanția", '"Garanția'),
    /stray quotation mark at or before line 2/,
  ],
  ["a.csv", () => "Categorie;Titlu\n", /no header row/],
  ["a.csv", () => Buffer.from("Garan\xfeia", "latin1"), /CSV UTF-8/],
  ["a.xlsx", () => CSV, /Save it as XLSX/],
  ["a.xlsx", () => workbook(ROWS, ROWS), /several sheets: S1, S2/],
  [
    "a.csv",
    () => `In order,"t\nt",d,,,r\n${CSV}`,
    /^Row 1: Looks like a finding/,
  ],
  [
    "a.xlsx",
    () => workbook([["Raport"], ROWS[2].with(0, "Risc"), ...ROWS]),
    /^Row 2: Looks like/,
  ],
  [
    "a.xlsx",
    () => workbook(ROWS, [[null, null, ...ROWS[2]]]),
    /^Sheet S2, row 1: Looks like/,
  ],
])("a %s that could be misread is refused", async (name, content, message) => {
  await expect(read(name, await content())).rejects.toThrow(message);
});

const advice = (text) => `To check,t,d,,,${text}`;

test.each([
  [",Keep tick", "la 12,5% din valoare"],
  [",Keep tick", "la art. 12,1"],
  [",Keep tick,Unverified", "semnați,da,,"],
  [",Number", "la 12,5% din valoare"],
  [",Notes", "la 12,5% din valoare"],
  [",Notes", "semnați, apoi trimiteți"],
  [",Notes", "semnați,apoi trimiteți,"],
])(
  "the rest of an unquoted cell does not vanish in %s: %s",
  async (more, text) => {
    const csv = (cell) => `${HEADER}${more}\n${advice(cell)}`;
    expect(await problemsOf("a.csv", csv(text))).toEqual([
      expect.stringMatching(/^Row 2, column G .*rest of another cell/),
    ]);
    expect(await problemsOf("a.csv", csv(`"${text}",1`))).toEqual([]);
  },
);

test.each([
  [/Holds other rows/, [`Țeavă\n${advice("de 2")}`]],
  [
    /spreadsheet's error/,
    ["#REF!", "#N/A", "#DIV/0!", "#NUME?", "Err:502", "####"],
  ],
  [
    /in place of letters/,
    ["??? ????", "Garan?ia", "PRE?UL", "A ?I B", "pre? total", "30 ????"],
  ],
])("mangled text is refused by its cell: %s", async (message, texts) => {
  for (const text of texts) {
    const [problem] = await problemsOf(
      "a.csv",
      `${HEADER}\n${advice(`"${text}"`)}`,
    );
    expect(problem, text).toMatch(/^Row 2, column F/);
    expect(problem).toMatch(message);
  }
});

test.each([
  "Este semnat? Verificati.",
  "Chiar???",
  "Este semnat ?",
  "(De ce?) Vezi #3!",
  "Este semnat? dacă nu, semnați",
  "https://e-licitatie.example/pub?id=1&a=b",
  "portal.example?id=1",
  "Unu, doi\ntrei, patru",
  "Totalul este #REF!",
])("%s is read as it stands", async (text) => {
  expect(
    await problemsOf("a.csv", `${HEADER}\n${advice(`"${text}"`)}`),
  ).toEqual([]);
});

const rawRow = (texts, more = "") =>
  `<row>${texts.map((text) => textCell("", text)).join("")}${more}</row>`;
const START = ["To check", "t", "d", "1", "q"];

test.each([
  [
    "struck-out",
    "<c><is><r><rPr><strike/></rPr><t>90</t></r><r><t>120</t></r></is></c>",
  ],
  ["struck-out", '<c s="1"><v>90</v></c>'],
  ["#REF!", '<c t="e"><f>A9</f><v>#REF!</v></c>'],
  ["without a result", "<c><f>A9</f><v/></c>"],
])("a workbook's cell is refused as %s", async (message, cell) => {
  const book = writeRawXlsx({
    styles:
      '<fonts><font/><font><strike/></font></fonts><cellXfs><xf/><xf fontId="1"/></cellXfs>',
    sheet: rawRow(ROWS[0]) + rawRow(START, cell),
  });
  expect((await problemsOf("a.xlsx", book))[0]).toMatch(
    new RegExp(`^Row 2, column F.*${message}`),
  );
});

test("cells merged over two findings are refused, and over an empty row are not", async () => {
  const sheet = `${rawRow(ROWS[0])}${rawRow([...START, "r"]).repeat(2)}<mergeCell ref="D2:D3"/><mergeCell ref="E2:E3"/><mergeCell ref="F3:F4"/>`;
  expect(await problemsOf("a.xlsx", writeRawXlsx({ sheet }))).toEqual([
    expect.stringContaining("Row 2, column D (Page): Is merged"),
    expect.stringContaining("Row 2, column E (Quote): Is merged"),
  ]);
});

test("a cell in the last column takes the room of one cell", async () => {
  const book = writeRawXlsx({
    sheet: rawRow(ROWS[0]) + rawRow([...START, "r"], textCell("XFD2", "x")),
  });
  expect((await readXlsx("a", book))[0].rows[1].cells).toHaveLength(7);
  expect(await problemsOf("a.xlsx", book)).toEqual([
    "Row 2: Has text in column XFD, which has no header",
  ]);
});

const pieces = [
  "=",
  "+",
  "-",
  "@",
  "'",
  '"',
  ",",
  ";",
  "\t",
  "\r",
  "\n",
  " ",
  "_x000D_",
  "_",
  "x0041",
  "\u001b",
  "\u0085",
  "\ufffd",
  "<&>",
  "ș",
  "Ђ",
  "😀",
  "007",
  "constructor",
  "__proto__",
];
const texts = fc.array(
  fc
    .string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 4 })
    .filter((text) => text.trim() !== ""),
  { minLength: 20, maxLength: 40 },
);

test("any text comes back from a sheet as it was, and is never a formula", async () => {
  await fc.assert(
    fc.asyncProperty(texts, async (cells) => {
      const rows = [ROWS[0], ...cells.map((text) => [text])];
      const csv = new TextDecoder().decode(writeCsv(rows));
      for (const back of [
        readCsv("a", csv),
        (await readXlsx("a", await writeXlsx(rows)))[0].rows,
      ])
        expect(back.slice(1).map((row) => row.cells[0].text)).toEqual(
          cells.map((text) => text.trim()),
        );
      for (const text of cells)
        expect(String(writeCsv([[text]]))).not.toMatch(/^\ufeff"\s*[=+@-]/);
    }),
    { seed: 2027, numRuns: 25 },
  );
});

test("a CSV with anything typed into its rows is read, or refused in words", () =>
  fc.assert(
    fc.asyncProperty(
      texts,
      fc.integer({ min: HEADER.length + 1, max: CSV.length }),
      fc.nat(9),
      async ([typed], at, cut) => {
        const lines = await problemsOf(
          "a.csv",
          CSV.slice(0, at) + typed + CSV.slice(at + cut),
        ).catch((error) => {
          expect(error).toBeInstanceOf(OperatorError);
          return [error.message];
        });
        for (const line of lines) expect(line).toMatch(/^Row \d|a\.csv /);
      },
    ),
    { seed: 30, numRuns: 60 },
  ));
