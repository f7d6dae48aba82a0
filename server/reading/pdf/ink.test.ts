import { describe, expect, test } from "vitest";
import { drawPdf, write } from "../testing/fixtures";
import { rawPdf, textAt } from "../testing/rawPdf";
import { readPdf } from "./reader";

async function locate({ bytes }, quotes) {
  const document = await readPdf(bytes, 60_000);
  return document.locateQuotes(quotes.map((quote) => ({ page: 1, quote })));
}

async function expectOutcomes(file, expected) {
  const quotes = Object.keys(expected);
  const outcomes = (await locate(file, quotes)).map((location, index) => [
    quotes[index],
    location.reason ?? location.outcome,
  ]);
  expect(Object.fromEntries(outcomes)).toEqual(expected);
}

const TITLE = textAt(
  40,
  760,
  "Formular de oferta pentru mobilier scolar, lotul unu",
);
const page = (content, rest) => rawPdf({ content: TITLE + content, ...rest });
/** Its 60 stands from 84 to 97.4. */
const TERM = textAt(40, 700, "valabila 60 de zile");
const patch = (x, width, grey = 1) =>
  `q ${grey} g ${x} 696 ${width} 15 re f Q\n`;

describe("only words that leave ink count", () => {
  test.each([
    ["covered", page(TERM + patch(30, 200))],
    ["covered but for a sliver", page(`${TERM} 1 g 30 701 200 15 re f`)],
    ["black on black", page(patch(30, 200, 0) + TERM)],
    ["clipped", page(`0 0 20 20 re W n ${TERM}`)],
    ["white", page(`1 g ${TERM}`)],
    ["invisible", page(`3 Tr ${TERM}`)],
    ["invisible, like all of its page", rawPdf({ content: `3 Tr ${TERM}` })],
    ["in a layer that is off", page(`/OC /Off BDC ${TERM} EMC`)],
    [
      "under a field",
      page(TERM, {
        fields: [
          "/FT /Sig /V << >> /Rect [30 695 230 715] /AP << /N APPEARANCE{1 g 0 0 200 20 re f} >>",
        ],
      }),
    ],
  ])("text that is %s is left to recognition", (_, file) =>
    expectOutcomes(file, { "valabila 60 de zile": "not_recognised" }),
  );

  test.each([
    ["pale", `0.85 g ${TERM}`],
    ["white on black", `${patch(30, 200, 0)} 1 g ${TERM}`],
    ["printed twice", TERM + TERM],
    ["covered and printed again", TERM + patch(30, 200) + TERM],
    [
      "over a watermark",
      `q 0.8 g BT /Helv 90 Tf 30 660 Td (COPIE) Tj ET Q ${TERM}`,
    ],
  ])("text that is %s is seen", (_, content) =>
    expectOutcomes(page(content), { "valabila 60 de zile": "found" }),
  );

  test.each([
    ["a number", patch(83.5, 15) + textAt(84, 700, "90")],
    ["one digit", patch(83.5, 7.2) + textAt(84, 700, "9")],
  ])("%s that was typed over reads as it shows", (_, change) =>
    expectOutcomes(page(TERM + change), {
      "valabila 90 de zile": "found",
      "valabila 60 de zile": "not_recognised",
      "valabila de zile": "not_found",
      "9 de zile": "not_found",
    }),
  );

  test("no quote passes over a black bar, or takes the rest of a number for all of it", async () => {
    await expectOutcomes(page(TERM + patch(83.5, 15, 0)), {
      "valabila de zile": "not_found",
      "valabila … de zile": "found",
    });
    await expectOutcomes(page(TERM + patch(83.5, 7.2, 0)), {
      "0 de zile": "incomplete",
    });
  });

  test("a refusal points to what another page shows, never to what it hides", async () => {
    const file = await drawPdf((document) => {
      write(document, "Cuprins", 40, 100);
      document.addPage();
      write(
        document,
        "Plata se face după recepție, prin ordin de plată",
        40,
        200,
      );
      write(document, "garanția este 60 de luni", 40, 300, { colour: "white" });
    });
    const refusal = {
      outcome: "problem",
      reason: "not_found",
      foundOnPages: [],
    };
    expect(
      await locate(file, [
        "garanția este 60 de luni",
        "garanția este 60 luni",
        "plata face dupa receptie",
      ]),
    ).toEqual([
      refusal,
      refusal,
      {
        ...refusal,
        closest: { page: 2, text: "Plata se face după recepție," },
      },
    ]);
  });
});

describe("tick boxes drawn with lines", () => {
  const ROW =
    textAt(40, 700, "In insolventa") +
    textAt(214, 700, "da") +
    textAt(314, 700, "nu");
  const FRAMES = "200 699 10 10 re 300 699 10 10 re S\n";
  const twice = (box) =>
    [200, 300].map((x) => `q 1 0 0 1 ${x} 699 cm ${box} Q\n`).join("");
  const CROSS = "300 699 m 310 709 l 300 709 m 310 699 l S\n";

  test.each([
    ["a cross", FRAMES + CROSS],
    [
      "loose lines",
      twice("0 0 m 10 0 l S 0 10 m 10 10 l S 0 0 m 0 10 l 10 0 m 10 10 l S") +
        CROSS,
    ],
    [
      "filled bars",
      twice("0 0 10 .6 re 0 9.4 10 .6 re 0 0 .6 10 re 9.4 0 .6 10 re f") +
        CROSS,
    ],
    ["a typed X", FRAMES + textAt(301, 700, "X")],
    ["scaled frames", twice("10 0 0 10 0 0 cm 0.1 w 0 0 1 1 re S") + CROSS],
  ])("are read with %s", (_, boxes) =>
    expectOutcomes(page(ROW + boxes), {
      "In insolventa ☐ da ☒ nu": "found",
      "☑ nu": "found",
      "In insolventa da": "not_found",
      "☒ da ☐ nu": "not_found",
      "da ☒": "incomplete",
    }),
  );

  test.each([
    ["shaded squares", "0.5 g 200 699 10 10 re f"],
    ["cells side by side", "180 699 10 10 re 190 699 10 10 re S"],
    [
      "a table's shaded cell",
      "0.9 g 190 699 10 10 re f 160 699 30 10 re 160 699 40 10 re S",
    ],
    ["diamonds", "205 699 m 210 704 l 205 709 l 200 704 l h S"],
    ["white frames", `1 G ${FRAMES}`],
  ])("are not %s", (_, shapes) =>
    expectOutcomes(page(ROW + shapes), { "In insolventa da": "found" }),
  );
});

test("a tick field counts only on the page, and a page only with a size", async () => {
  const ENDLESS = `${"9".repeat(60)}.0`;
  const tickAt = (rect) => `/FT /Btn /V /Yes /AS /Yes /Rect [${rect}]`;
  const { bytes } = rawPdf({
    content: textAt(40, 700, "Da"),
    fields: ["30 710 20 700", "700 0 710 10", `${ENDLESS} 0 ${ENDLESS} 10`].map(
      tickAt,
    ),
  });
  const pageOf = async (file) => (await readPdf(file, 60_000)).readPage(1);
  expect((await pageOf(bytes)).words).toMatchObject([
    { left: 20, right: 30 },
    { text: "Da" },
  ]);
  const endless = String(bytes).replace("600 800", `600 ${ENDLESS}`);
  expect(await pageOf(Buffer.from(endless))).toBeNull();
});
