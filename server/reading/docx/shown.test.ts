import { expect, test } from "vitest";
import {
  expectQuotes,
  paragraph,
  run,
  tableRow,
  writeDocx,
} from "../testing/wordFiles";
import { readDocx } from "./reader";

const WHITE = '<w:color w:val="FFFFFF"/>';
const NAVY = '<w:shd w:val="clear" w:fill="000080"/>';
const white = (text) => paragraph(run(text, WHITE));
const table = (content, ofTable = "", ofCell = "") =>
  `<w:tbl><w:tblPr>${ofTable}</w:tblPr><w:tr><w:tc><w:tcPr>${ofCell}</w:tcPr>${content}</w:tc></w:tr></w:tbl>`;
const lines = (...texts) =>
  writeDocx(texts.map((text) => paragraph(text)).join(""));

test("white words count only on a ground that shows them", () =>
  expectQuotes(
    writeDocx(
      paragraph(
        run("se ") + run("nu", '<w:rStyle w:val="Pale"/>') + run(" acceptă"),
      ) +
        paragraph(run("umbrit", WHITE), NAVY) +
        paragraph(run("marcat", `${WHITE}<w:highlight w:val="red"/>`)) +
        paragraph("automat", '<w:shd w:val="clear" w:fill="000000"/>') +
        table(white("celulă"), "", NAVY) +
        table(white("tabel"), NAVY) +
        table(white("pierdut")),
      {
        styles:
          '<w:style w:styleId="Pale"><w:rPr><w:color w:val="FEFEFE"/></w:rPr></w:style>',
      },
    ),
    ["se acceptă", "umbrit", "marcat", "automat", "celulă", "tabel"],
    ["se nu acceptă", "pierdut"],
  ));

test.each([
  [
    "under a black highlight",
    paragraph(run("inclus", '<w:highlight w:val="black"/>')),
  ],
  [
    "in white in a table whose style has shading",
    table(white("inclus"), '<w:tblStyle w:val="Banded"/>'),
  ],
  [
    "in white in a text box",
    paragraph(
      `<w:r><w:pict><w:txbxContent>${white("inclus")}</w:txbxContent></w:pict></w:r>`,
    ),
  ],
  [
    "in white with a picture behind the text",
    white("inclus") +
      paragraph('<w:r><w:drawing><wp:anchor behindDoc="1"/></w:drawing></w:r>'),
  ],
])("words %s are unverified", (_, body) =>
  expectQuotes(
    writeDocx(paragraph("Montaj") + body, {
      styles: `<w:style w:styleId="Banded"><w:tblStylePr><w:tcPr>${NAVY}</w:tcPr></w:tblStylePr></w:style>`,
    }),
    ["Montaj"],
    [],
    ["inclus"],
  ),
);

test("a bound control counts only if it holds its value", () => {
  const bound = (name, content) =>
    `<w:sdt><w:sdtPr><w:dataBinding w:xpath="/ns0:oferta[1]/ns0:${name}[1]"/></w:sdtPr><w:sdtContent>${content}</w:sdtContent></w:sdt>`;
  return expectQuotes(
    writeDocx(
      paragraph(
        bound("firma", run("Alfa SRL")) +
          run(" oferă ") +
          bound("zile", run("60")) +
          run(" de zile"),
      ) +
        bound("zile", paragraph("45")) +
        `<w:tbl><w:tr>${bound("zile", `<w:tc>${paragraph("30")}</w:tc>`)}</w:tr></w:tbl>`,
      { customXml: "<firma>Alfa SRL</firma><zile>90</zile>" },
    ),
    ["Alfa SRL oferă"],
    [],
    ["60 de zile", "90 de zile", "oferă de zile", "45", "30"],
  );
});

test("an equation's numbers do not run together", () => {
  const term = (name, text) =>
    `<m:${name}><m:r><m:t>${text}</m:t></m:r></m:${name}>`;
  const equation = (before, kind, parts) =>
    paragraph(
      `${run(before)}<m:oMath><m:${kind}>${parts}</m:${kind}></m:oMath>`,
    );
  return expectQuotes(
    writeDocx(
      equation("avans ", "f", term("num", 1) + term("den", 2)) +
        equation("țeavă 2", "f", term("num", 3) + term("den", 4)) +
        equation("arie ", "sSup", term("e", 10) + term("sup", 3)) +
        equation("bază ", "sSub", term("e", 7) + term("sub", 8)) +
        equation("latură ", "rad", term("deg", 3) + term("e", 64)),
    ),
    ["avans ½", "avans 1/2", "țeavă 2¾", "arie 10³", "latură ³√64"],
    ["avans 12", "avans 1", "țeavă 23/4", "arie 103", "bază 78", "latură 364"],
  );
});

test("dots, compounds, brackets and tick boxes are matched as on a page", () =>
  expectQuotes(
    lines(
      "Livrare .......... 60 de zile",
      "Plată .......... 30 de zile",
      "Produs non-conform, net: (1.250) lei",
      "☐ Da ☒ Nu",
      "☐ Lider",
      "☒ Asociat",
    ),
    ["Livrare .......... 60 de zile", "non-conform", "☒ Nu", "☒ Asociat"],
    ["Livrare .......... 30 de zile", "net: 1.250 lei"],
    ["conform", "Da ☒", "Lider ☒"],
  ));

test("a refusal offers the closest text", async () => {
  const document = await readDocx(
    lines("Garanția este valabilă 60 de zile."),
    10_000,
  );
  expect(
    await document.locateQuotes([{ quote: "este valabila 60 zile" }]),
  ).toMatchObject([
    {
      reason: "not_found",
      closest: { page: null, text: "este valabilă 60 de zile." },
    },
  ]);
});

test("`at` chooses the nearest block, and the place within it", async () => {
  const document = await readDocx(
    writeDocx(
      `${paragraph("da, unu")}${paragraph("doi")}${paragraph("trei")}<w:tbl>${tableRow(["da", "da"])}</w:tbl>`,
    ),
    10_000,
  );
  const excerpts = await document.makeExcerpts(
    [null, { block: 2 }, { block: 3, offset: 3 }].map((at) => ({
      quote: "da",
      at,
    })),
  );
  expect(
    excerpts.map(({ rows }) =>
      rows.map(({ cells }) => cells.map(([span]) => span.marked)),
    ),
  ).toEqual([
    [[true], [false]],
    [[false], [true, false]],
    [[false], [false, true]],
  ]);
});
