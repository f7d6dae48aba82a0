import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  expectQuotes,
  paragraph,
  run,
  tableRow,
  writeDocx,
} from "../testing/wordFiles";
import { readDocx } from "./reader";

/** Its rows as text, with the marks in brackets. */
async function excerpt(file, quote) {
  const [made] = await (await readDocx(file, 10_000)).makeExcerpts([{ quote }]);
  const cell = (spans) =>
    spans.map(({ text, marked }) => (marked ? `[${text}]` : text)).join("");
  return {
    ...made,
    lines: made.rows.map(({ cells }) => cells.map(cell).join(" | ")),
  };
}

const field = (type, data = "") =>
  `<w:r><w:fldChar w:fldCharType="${type}">${data}</w:fldChar></w:r>`;

describe("the text as Word shows it", () => {
  test("changes are accepted", () =>
    expectQuotes(
      writeDocx(
        paragraph(
          `${run("valabilă ")}<w:del><w:r><w:delText>60</w:delText></w:r></w:del><w:ins>${run("90")}</w:ins>${run(" de zile")}`,
        ) +
          paragraph(
            `<w:moveFrom>${run("plecat")}</w:moveFrom><w:moveTo>${run("sosit")}</w:moveTo>`,
          ) +
          paragraph("oferta ne", "<w:rPr><w:del/></w:rPr>") +
          paragraph("conformă") +
          `<w:tbl>${tableRow(["șters"], "<w:del/>")}${tableRow(["rămas"])}</w:tbl>`,
      ),
      ["valabilă 90 de zile", "sosit", "oferta neconformă", "rămas"],
      ["60 de zile", "valabilă 6090", "plecat", "conformă", "șters"],
    ));

  test("text that is hidden, by itself or by a style, is not there", () =>
    expectQuotes(
      writeDocx(
        paragraph(run("se ") + run("nu ", "<w:vanish/>") + run("acceptă")) +
          paragraph(
            run("ascuns ") + run("arătat", '<w:vanish w:val="0"/>'),
            '<w:pStyle w:val="Child"/>',
          ) +
          paragraph(run(" tăinuit", '<w:rStyle w:val="Note"/>')),
        {
          styles:
            '<w:style w:styleId="Note"><w:rPr><w:vanish/></w:rPr></w:style><w:style w:styleId="Child"><w:basedOn w:val="Note"/></w:style><w:style w:styleId="Loop"><w:basedOn w:val="Loop"/></w:style>',
        },
      ),
      ["se acceptă", "arătat"],
      ["se nu acceptă", "ascuns", "tăinuit"],
    ));

  test("a field shows its result and not its instruction", () =>
    expectQuotes(
      writeDocx(
        paragraph(
          `${run("Total ")}${field("begin")}<w:r><w:instrText>IF</w:instrText></w:r>${field("begin")}${field("separate")}${run("intern")}${field("end")}${field("separate")}${run("500")}${field("end")}<w:fldSimple>${run(" lei")}</w:fldSimple>`,
        ),
      ),
      ["Total 500 lei"],
      ["intern", "IF"],
    ));

  test("headers, notes and text boxes count where a page shows them", async () => {
    const box = (text) => `<w:txbxContent>${paragraph(text)}</w:txbxContent>`;
    const file = writeDocx(
      paragraph(
        `${run("suma de 10")}<w:r><w:footnoteReference w:id="2"/></w:r><w:r><mc:AlternateContent><mc:Choice><w:drawing><wp:posOffset>777</wp:posOffset>${box("Ștampilă")}</w:drawing></mc:Choice><mc:Fallback><w:pict>${box("veche")}</w:pict></mc:Fallback></mc:AlternateContent></w:r>${run(" lei")}`,
      ) +
        '<w:sectPr><w:headerReference w:type="default" r:id="header1xml"/><w:footerReference w:type="first" r:id="footer1xml"/></w:sectPr>',
      {
        header1: paragraph("Antet"),
        footer1: paragraph("Subsol"),
        footnotes: `<w:footnote w:id="2">${paragraph("fără TVA")}</w:footnote><w:footnote w:id="3">${paragraph("orfană")}</w:footnote>`,
      },
    );
    await expectQuotes(
      file,
      ["suma de 10 lei", "suma de 10¹ lei", "Antet", "fără TVA", "Ștampilă"],
      ["suma de 101 lei", "Subsol", "orfană", "veche", "777", "lei Antet"],
    );
    expect((await excerpt(file, "fără TVA")).place).toBe("note");
  });

  test("automatic numbers are counted, restarted and spelt", () => {
    const level = (depth, format, text, start = 1) =>
      `<w:lvl w:ilvl="${depth}"><w:start w:val="${start}"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/></w:lvl>`;
    const item = (text, depth, list = 1) =>
      paragraph(
        text,
        `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${list}"/></w:numPr>`,
      );
    return expectQuotes(
      writeDocx(
        item("Obiect", 0) +
          item("unu", 1) +
          item("doi", 1) +
          item("adânc", 2) +
          paragraph("Preț", '<w:pStyle w:val="Article"/>') +
          item("trei", 1) +
          item("Anexă", 0, 2),
        {
          styles:
            '<w:style w:styleId="Article"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>',
          numbering: `<w:abstractNum w:abstractNumId="0">${level(0, "decimal", "Art. %1.", 7)}${level(1, "lowerLetter", "%1.%2)")}${level(2, "upperRoman", "%3.", 4)}</w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num><w:num w:numId="2"><w:abstractNumId w:val="0"/><w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>`,
        },
      ),
      [
        "Art. 7. Obiect",
        "7.b) doi",
        "IV. adânc",
        "Art. 8. Preț 8.a) trei",
        "Art. 1. Anexă",
      ],
      ["Art. 1. Obiect", "c) trei", "Art. 9"],
    );
  });

  test.each([
    [
      "a control",
      (on) =>
        `<w:sdt><w:sdtPr><w14:checkbox><w14:checked w14:val="${+on}"/></w14:checkbox></w:sdtPr><w:sdtContent>${run("•")}</w:sdtContent></w:sdt>`,
    ],
    [
      "a form field",
      (on) =>
        field(
          "begin",
          `<w:ffData><w:checkBox><w:default w:val="1"/><w:checked w:val="${+on}"/></w:checkBox></w:ffData>`,
        ) + field("end"),
    ],
    [
      "a symbol",
      (on) =>
        `<w:r><w:sym w:font="Wingdings" w:char="${on ? "F0FD" : "F0A8"}"/></w:r>`,
    ],
    [
      "a letter in a symbol font",
      (on) => run(on ? "T" : "£", '<w:rFonts w:ascii="Wingdings 2"/>'),
    ],
  ])("a tick box made of %s counts", (_, box) =>
    expectQuotes(
      writeDocx(
        paragraph(
          run("Subcontractare: ") +
            box(false) +
            run(" Da ") +
            box(true) +
            run(" Nu"),
        ),
      ),
      ["Subcontractare: ☐ Da ☒ Nu"],
      ["Subcontractare: Da", "Subcontractare: ☒ Da"],
    ),
  );

  test("numbers keep their exponent, sign and cell", () =>
    expectQuotes(
      writeDocx(
        paragraph(run("10") + run("2", '<w:vertAlign w:val="superscript"/>')) +
          `<w:tbl>${tableRow(["Укупно", "12", "500", "-5"])}</w:tbl>`,
      ),
      ["10²", "Ukupno | 12", "500|-5", "12\t500"],
      ["102", "12500", "500 | 5"],
    ));

  test("a miss proves nothing in a file of pictures, or one with an embedded document", async () => {
    for (const body of [
      paragraph("<w:r><w:drawing/></w:r>"),
      `${paragraph("Anexă")}<w:altChunk/>`,
    ])
      await expectQuotes(writeDocx(body), [], [], ["garanție"]);
  });
});

describe("an excerpt", () => {
  const file = writeDocx(
    ["Departe", "Înainte", "Garanția este valabilă 60 de zile."]
      .map((text) => paragraph(text))
      .join("") +
      `<w:tbl>${tableRow(["Beton", "12"])}${tableRow(["Oțel", "7,50"])}</w:tbl>` +
      paragraph(`${"lung ".repeat(5_000)}miez ${"lat ".repeat(5_000)}`),
  );

  test("is the paragraph or row with its neighbours", async () => {
    expect((await excerpt(file, "VALABILA 60")).lines).toEqual([
      "Înainte",
      "Garanția este [valabilă 60] de zile.",
      "Beton | 12",
    ]);
    expect(
      (await excerpt(file, "Beton|12")).rows.map(({ kind }) => kind),
    ).toEqual(["paragraph", "row", "row"]);
  });

  test("leaves out what the quote leaves out, and most of a long paragraph", async () => {
    const { lines, rows } = await excerpt(file, "Departe … miez");
    expect(rows.map(({ afterGap }) => afterGap)).toEqual([false, true]);
    expect(lines[1]).toMatch(/^… lung .{250,300} \[miez\] .{250,300} lat …$/);
  });

  test("shows struck-out words as such", async () => {
    const struck = writeDocx(
      paragraph(run("60", "<w:strike/>") + run(" zile")),
    );
    expect((await excerpt(struck, "60 zile")).lines).toEqual(["[6̶0̶ zile]"]);
  });
});

test("any run of words in a long document is found and marked, and none with a word changed", async () => {
  const words = Array.from({ length: 30_000 }, (_, at) => `cuvânt${at}`);
  const body = Array.from({ length: 1_000 }, (_, at) =>
    paragraph(words.slice(at * 30, at * 30 + 30).join(" ")),
  );
  const runs = fc
    .sample(fc.tuple(fc.nat(29_000), fc.integer({ min: 3, max: 800 })), {
      numRuns: 150,
      seed: 13,
    })
    .map(([start, length]) => words.slice(start, start + length));
  const document = await readDocx(writeDocx(body.join("")), 10_000);
  const excerpts = await document.makeExcerpts(
    runs
      .flatMap((one) => [one.join(" "), one.toSpliced(1, 1).join(" ")])
      .map((quote) => ({ quote })),
  );
  const marked = (made) =>
    made?.rows
      .flatMap(({ cells }) => cells.flat())
      .filter((span) => span.marked)
      .map(({ text }) => text)
      .join(" ");
  expect(excerpts.map(marked)).toEqual(
    runs.flatMap((one) => [one.join(" "), undefined]),
  );
});
