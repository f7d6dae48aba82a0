import { excerptSchema } from "@bidcheck/contract";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { writeXlsx } from "../../samples/workbook";
import { readDocx } from "../docx/reader";
import { readWordText } from "../docx/stories";
import { cellsOf, textCell, writeRawXlsx } from "../testing/excelFiles";
import { paragraph, run, tableRow, writeDocx } from "../testing/wordFiles";
import { readXlsx } from "../xlsx/reader";
import { openPackage } from "./package";

const QUOTE = "Beton 12";
const SEEDED = { seed: 13, numRuns: 200 };

const docx = writeDocx(
  `${paragraph(`${run("Unu", '<w:rStyle w:val="A"/>')}<w:r><w:sym w:font="Wingdings" w:char="F0FE"/><w:footnoteReference w:id="1"/></w:r>`, '<w:numPr><w:ilvl w:val="1"/><w:numId w:val="1"/></w:numPr>')}<w:tbl>${tableRow(["Beton", "12"])}</w:tbl>`,
  {
    styles:
      '<w:style w:styleId="A"><w:basedOn w:val="A"/><w:rPr><w:vanish w:val="0"/></w:rPr></w:style>',
    numbering:
      '<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="1"><w:start w:val="3"/><w:numFmt w:val="upperRoman"/><w:lvlText w:val="%1.%2"/></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>',
    footnotes: `<w:footnote w:id="1">${paragraph("Notă")}</w:footnote>`,
  },
);
const xlsx = writeRawXlsx({
  strings: "<si><t>Beton</t></si>",
  styles:
    '<numFmts><numFmt numFmtId="164" formatCode="0"/></numFmts><cellXfs><xf numFmtId="0" fontId="0"/><xf numFmtId="164"/></cellXfs>',
  sheet: `<col min="5" max="6" hidden="1"/><row r="2"><c r="A2" t="s"><v>0</v></c><c r="B2" s="1" t="n"><v>12</v></c>${textCell("C2", "mc")}</row><mergeCell ref="C2:D3"/>`,
  drawing:
    '<shape><ClientData ObjectType="Checkbox"><Anchor>1,0,4,0,2,0,5,0</Anchor></ClientData></shape>',
});

async function locate(read, file, quote = QUOTE) {
  const [location] = await (await read(file, 10_000)).locateQuotes([
    { quote, page: null },
  ]);
  return location;
}

const oddValue = fc.constantFrom(
  "",
  "0",
  "-1",
  "1.5",
  "999999999",
  "1e309",
  "NaN",
  "__proto__",
  "constructor",
  "XFD1048576",
  "A1:ZZZ99999999999",
  "FFFFFFFF",
  "%9%9",
  "d",
  "b",
  "s",
  "[h]:mm",
  "0/0",
  "*",
  "Ђ",
);

describe.each([
  [
    "DOCX",
    docx,
    readDocx,
    async (file) => readWordText(await openPackage(file)),
  ],
  ["XLSX", xlsx, readXlsx, cellsOf],
])("a fuzzed %s", (_, original, read, parse) => {
  /** An answer, never an error. A quote that is found has its excerpt. */
  async function expectAnswer(file) {
    const { outcome } = await locate(read, file);
    const [excerpt] = await (await read(file, 10_000)).makeExcerpts([
      { quote: QUOTE },
    ]);
    expect(excerptSchema.safeParse(excerpt).success).toBe(outcome === "found");
  }

  test("with changed or missing bytes gets an answer", async () => {
    expect(await locate(read, original)).toMatchObject({ outcome: "found" });
    const changes = fc.array(
      fc.tuple(fc.nat(original.length - 1), fc.nat(255)),
      { minLength: 1, maxLength: 4 },
    );
    await fc.assert(
      fc.asyncProperty(
        changes,
        fc.option(fc.nat(original.length)),
        fc.boolean(),
        (all, end, cuts) => {
          const file = Buffer.from(original);
          for (const [at, byte] of all) file[at] = byte;
          return expectAnswer(file.subarray(0, (cuts && end) || undefined));
        },
      ),
      SEEDED,
    );
  });

  test("with one bit flipped is refused, or reads as before", async () => {
    const before = await parse(original);
    const entryCount = original.length - 12;
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(original.length - 1)),
        fc.nat(7),
        async (at, bit) => {
          const file = Buffer.from(original);
          file[at] ^= 1 << bit;
          expect(await parse(file).catch(() => before)).toEqual(before);
        },
      ),
      {
        ...SEEDED,
        examples: [
          [entryCount, 0],
          [original.lastIndexOf(".xml.rels"), 1],
        ],
      },
    );
  });

  test("with odd values in sound XML is still read", () =>
    fc.assert(
      fc.asyncProperty(
        fc.infiniteStream(fc.option(oddValue, { freq: 2 })),
        fc.nat(3),
        async (values, share) => {
          const parts = unzipSync(original);
          let seen = 0;
          for (const [name, bytes] of Object.entries(parts)) {
            if (/rels|Types|workbook/.test(name)) continue;
            const changed = String(Buffer.from(bytes)).replace(
              /(?<==")[^"]*|(?<=<v>)\d+/g,
              (value) =>
                seen++ % 4 === share ? (values.next().value ?? value) : value,
            );
            parts[name] = Buffer.from(changed);
          }
          const file = zipSync(parts, { level: 0 });
          await parse(file);
          await expectAnswer(file);
        },
      ),
      SEEDED,
    ));
});

function understatingItsSize() {
  const file = writeDocx(paragraph(QUOTE) + " ".repeat(5_000_000));
  file.writeUInt32LE(1_000, file.lastIndexOf("word/document.xml") - 22);
  return file;
}

test.each([
  ["an entry that is larger than it says", readDocx, understatingItsSize],
  [
    "an entity of its own",
    readDocx,
    () => writeDocx(`<w:p><w:r><w:t>${QUOTE} &own;</w:t></w:r></w:p>`),
  ],
  [
    "endless nesting",
    readDocx,
    () =>
      writeDocx(
        "<w:sdt>".repeat(5_000) + paragraph(QUOTE) + "</w:sdt>".repeat(5_000),
      ),
  ],
  [
    "one long text in thousands of cells",
    readXlsx,
    () =>
      writeRawXlsx({
        strings: `<si><t>${"a".repeat(30_000)}</t></si>`,
        sheet: '<row><c t="s"><v>0</v></c></row>'.repeat(1_100),
      }),
  ],
  [
    "a row of thousands of cells",
    readDocx,
    () => writeDocx(tableRow(Array(2_000).fill(QUOTE))),
  ],
  [
    "thousands of sheets",
    readXlsx,
    () =>
      writeRawXlsx({
        settings: `<sheets>${'<sheet r:id="sheetxml"/>'.repeat(5_000)}</sheets>`,
      }),
  ],
])("a file with %s counts as damaged", async (_, read, make) => {
  expect(await locate(read, make())).toEqual({
    outcome: "unreadable",
    reason: "damaged",
  });
});

test("a row or a tick box with an endless number still has its excerpt", async () => {
  const endless = "9".repeat(400);
  const file = writeRawXlsx({
    sheet: `<row r="${endless}">${textCell("A", QUOTE)}</row>`,
    drawing: `<shape><ClientData ObjectType="Checkbox"><Anchor>1,0,${endless}</Anchor></ClientData></shape>`,
  });
  const { makeExcerpts } = await readXlsx(file, 10_000);
  const [excerpt] = await makeExcerpts([{ quote: QUOTE }], "RO");
  expect(excerptSchema.parse(excerpt).rows).toHaveLength(2);
});

test("bytes after the ZIP's end, a byte-order mark and UTF-16 change nothing", async () => {
  const file = writeXlsx([{ name: "Deviz", rows: [["Oțel", 12]] }]);
  const recoded = (encoding) => {
    const parts = unzipSync(file);
    for (const name in parts)
      parts[name] = Buffer.from(`\ufeff${Buffer.from(parts[name])}`, encoding);
    return zipSync(parts);
  };
  for (const variant of [
    Buffer.concat([file, Buffer.from("\r\n")]),
    recoded("utf8"),
    recoded("utf16le"),
  ])
    expect(await locate(readXlsx, variant, "Oțel 12")).toMatchObject({
      cell: "A1",
    });
});
