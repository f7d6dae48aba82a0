import fc from "fast-check";
import { expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { newReportSchema } from "../../provider-api/schemas";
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
])("a %s that could be misread is refused", async (name, content, message) => {
  await expect(read(name, await content())).rejects.toThrow(message);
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
        await readXlsx("a", await writeXlsx(rows)),
      ])
        expect(back.slice(1).map((row) => row.cells[0].trim())).toEqual(
          cells.map((text) => text.trim()),
        );
      for (const text of cells)
        expect(String(writeCsv([[text]]))).not.toMatch(/^\ufeff"\s*[=+@-]/);
    }),
    { seed: 2027, numRuns: 25 },
  );
});
