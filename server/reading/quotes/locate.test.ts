import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { locate, locateAll, typed } from "../testing/typed";
import { locateQuotes } from "./locate";

describe("what copying and typing change is forgiven", () => {
  test.each([
    ["line breaks", "oferta este\nvalabilă", "oferta\r\neste  valabilă"],
    ["spaced letters", "С В Е Г А 100", "СВЕГА 100"],
    ["a missing space", "Србије“број 86", "Србије“ број 86"],
    ["hyphenation", "un subcon-\ntractant", "un subcontractant"],
    ["copied hyphenation", "un subcontractant", "un subcon- tractant"],
    ["a hyphen at a line's end", "acord-\ncadru", "acord-cadru"],
    ["invisible characters", "garanție", "ga\u00adran\u200bție"],
    ["ligatures", "certiﬁcat", "certificat"],
    ["quotation marks", "firma „Alfa” S.R.L.", 'firma "Alfa" SRL'],
    ["dashes", "lunile 2–4 — total", "lunile 2 - 4 - total"],
    ["a range over a line break", "lunile 10-\n12", "lunile 10-12"],
    ["case and diacritics", "GARANŢIA în ţară", "garantia in țară"],
    ["Serbian script", "Ђачки џеп, љубав", "Đački džep, ljubav"],
    ["a no-break space", "1 000 lei", "1\u00a0000 lei"],
    ["a true minus", "la −5 °C", "„-5 °C”"],
    ["a hyphen before a number", "brašno T-\n400", "brašno T-400"],
    ["spaces in a date", "do 24. 02. 2027. godine", "do 24.02.2027 godine"],
    ["a raised unit", "120 m²", "120 m2"],
    ["a sentence's full stop", "suma de 1.000.", "suma de 1.000"],
    ["dot leaders", "Capitolul 1 ........ 5", "Capitolul 1 5"],
    ["neighbouring amounts", "48.000,00 512.750,00", "512.750,00"],
    ["neighbouring cells", "kom   20   100", "kom 20"],
    ["…", "unu doi trei patru", "unu … patru"],
    ["[...]", "unu doi trei patru", "...unu [...] trei (…)"],
    [
      "a row of dots of another length",
      "Cena ........ 576,00",
      "Cena ……. 576,00",
    ],
    [
      "… after a full stop",
      "Alfa S.R.L. din Iași declară",
      "Alfa S.R.L. … declară",
    ],
    [
      "a paragraph's brackets",
      "alin. (2) din lege (2016)",
      "alin. 2 din lege 2016",
    ],
    ["a loss", "net: ( 1.250 ) lei", "net (1.250)"],
    ["a long dash between words", "oferta—valabilă", "valabilă"],
    ["spaced dots", "unu doi trei patru", "unu . . . patru"],
  ])("%s", async (_, page, quote) => {
    expect((await locate(page, quote)).outcome).toBe("found");
  });
});

describe("a different meaning is never forgiven", () => {
  test.each([
    ["oferta nu este valabilă", "oferta este valabilă"],
    ["oferta este valabilă", "este oferta valabilă"],
    ["oferta este neconformă", "conformă"],
    ["subcontractantul declară", "subcontractant"],
    ["oferta ne-\nconformă", "conformă"],
    ["suma 1.000 lei", "suma 1,000 lei"],
    ["suma 1.000 lei", "suma 1000 lei"],
    ["suma 1 000 lei", "suma 1000 lei"],
    ["suma 1 000 lei", "suma 1.000 lei"],
    ["suma 1 000 lei", "suma 1"],
    ["suma 1 500 000 lei", "500 000 lei"],
    ["suma 1\n000 lei", "suma 1"],
    ["cota 10.5 la sută", "cota 10"],
    ["cota 10,5 la sută", "5 la sută"],
    ["cota .5 la sută", "cota 5 la sută"],
    ["în 120 de zile", "20 de zile"],
    ["în 120 de zile", "în 12"],
    ["lunile 10-12", "lunile 1012"],
    ["lunile 10-12", "lunile 10 12"],
    ["lunile 10-12", "lunile 10"],
    ["loturile 1, 5", "loturile 1,5"],
    ["loturile I, II", "loturile III"],
    ["JN 2/2027", "JN 2"],
    ["ora 12:30", "ora 12.30"],
    ["do 24. 02. 2027", "do 24. 02"],
    ["la -5 grade", "la 5 grade"],
    ["la -5 grade", "5 grade"],
    ["la 5 grade", "-5 grade"],
    ["sold=-500", "sold=500"],
    ["aria 10²", "aria 102"],
    ["1½ zile", "11/2 zile"],
    ["garanție 10% din preț", "garanție 10 din preț"],
    ["valoare ≤ 5", "valoare ≥ 5"],
    ["a ≠ b", "a = b"],
    ["500 € lunar", "500 $ lunar"],
    ["☐ Da ☒ Nu", "☒ Da ☐ Nu"],
    ["net: (1.250) lei", "net: 1.250 lei"],
    ["net: (1 250,50) lei", "1 250,50"],
    ["net: (50) lei", "net: 50 lei"],
    ["net: 250 lei", "net: (250) lei"],
    ["Cena ........ 480,00\nSa PDV ...... 576,00", "Cena ........ 576,00"],
    ["Cena …… 480,00\nSa PDV …… 576,00", "Cena …… 576,00"],
    ["Cena . . . . . 480,00\nSa PDV 576,00", "Cena . . . . . 576,00"],
    ["unu doi trei", "trei … unu"],
    ["unu doi trei", "unu … unu"],
    ["suma 1.500.000", "suma 1…000"],
    ["unu, doi … trei", "…"],
  ])("%j is not %j", async (page, quote) => {
    expect(await locate(page, quote)).toMatchObject({
      outcome: "problem",
      reason: "not_found",
      foundOnPages: [],
    });
  });
});

test.each([
  ["the second of a line", 17, 0, [[16, 0]]],
  [
    "one that is only read down its column",
    1,
    4,
    [
      [0, 3],
      [0, 4],
    ],
  ],
  ["the nearest, from a blank", 40, 1, [[16, 0]]],
])("`at` chooses %s", async (_, column, row, corners) => {
  const page = "30 zile, ori în 30 zile\n\n\n30         lei\nzile       buc";
  const at = { x: (22 + column * 5) / 1000, y: (25 + row * 12) / 800 };
  const [{ boxes, otherPlaces }] = await locateAll(
    [page],
    [{ page: 1, quote: "30 zile", at }],
  );
  expect(
    boxes.map(({ x, y }) =>
      [(x * 1000 - 20) / 5, (y * 800 - 20) / 12].map(Math.round),
    ),
  ).toEqual(corners);
  expect(otherPlaces).toContainEqual([
    expect.objectContaining({ x: 0.02, y: 0.025 }),
  ]);
  expect(otherPlaces).not.toContainEqual(boxes);
});

describe("tables", () => {
  const table = [
    "Lot     Produs         Preț",
    "",
    "1       Lapte praf     120",
    "        degresat",
    "",
    "2       Unt            450",
  ].join("\n");

  test.each(["1 Lapte praf 120", "Lapte praf degresat 120", "Preț 120 450"])(
    "can be read as %j",
    async (quote) => expect((await locate(table, quote)).outcome).toBe("found"),
  );

  test("a row never takes another row's price", async () => {
    expect((await locate(table, "Unt 120")).outcome).toBe("problem");
  });
});

describe("a quote that runs on", () => {
  const framed = (number, first, last) =>
    `Alfa SRL, oferta 41\n${first}${"\n".repeat(58)}${last}\nConfidențial, pagina ${number} din 3`;
  const pages = [
    framed(1, "Început", "oferta rămâne vala-"),
    framed(2, "bilă 90 de zile", "plata nu"),
    framed(3, "se face în avans", "Sfârșit"),
  ];

  test("skips the footer and header, and has boxes on both pages", async () => {
    const { boxes, nextPageBoxes } = await locate(pages, "rămâne valabilă 90");
    expect(boxes).toEqual([{ x: 0.055, y: 0.91, width: 0.06, height: 0.0125 }]);
    expect(nextPageBoxes).toMatchObject([{ x: 0.02, y: 0.04 }]);
  });

  test("may hold them, as a viewer copies it", async () => {
    const copied =
      "plata nu Confidențial, pagina 2 din 3 Alfa SRL, oferta 41 se face";
    expect((await locate(pages, copied, 2)).outcome).toBe("found");
  });

  test("skips no word of the body", async () => {
    expect((await locate(pages, "plata se face", 2)).reason).toBe("not_found");
  });

  test("does not start in a footer", async () => {
    expect(
      (await locate(pages, "din 3 Alfa SRL, oferta 41 se face", 2)).outcome,
    ).toBe("problem");
  });

  test("belongs to the page where it starts", async () => {
    expect((await locate(pages, "plata nu se face", 3)).foundOnPages).toEqual([
      2,
    ]);
    expect((await locate(pages, "se face în avans", 2)).foundOnPages).toEqual([
      3,
    ]);
  });
});

test("each problem names every page that holds the quote", async () => {
  const quotes = [2, 4, null].map((page) => ({ page, quote: "doi" }));
  expect(await locateAll(["unu doi", "trei", "doi"], quotes)).toEqual(
    ["wrong_page", "page_out_of_range", "page_missing"].map((reason) => ({
      outcome: "problem",
      reason,
      foundOnPages: [1, 3],
    })),
  );
});

test("left-out words are not highlighted, and the tightest passage is", async () => {
  const { boxes } = await locate(
    "suma veche\nsuma nouă este mare",
    "suma … mare",
  );
  expect(boxes).toMatchObject([
    { x: 0.02, y: 0.04 },
    { x: 0.095, y: 0.04 },
  ]);
});

test("a passage is found on exactly the pages that hold its words in a row", async () => {
  const word = fc.constantFrom(
    "preț",
    "рок",
    "nu",
    "lei",
    "10",
    "10,5",
    "1.000",
    "1,000",
    "1000",
    "-10",
    "10-12",
    "1012",
  );
  const passage = (minLength, maxLength) =>
    fc
      .array(word, { minLength, maxLength, size: "max" })
      .map((words) => words.join(" "));
  await fc.assert(
    fc.asyncProperty(
      fc.array(passage(5, 40), { minLength: 1, maxLength: 4 }),
      fc.array(passage(1, 3), { minLength: 10, maxLength: 10 }),
      async (bodies, quotes) => {
        // A last word of its own keeps a passage from running on.
        const pages = bodies.map(
          (body, index) => `${body} end${"abcd"[index]}`,
        );
        const locations = await locateAll(
          pages,
          quotes.map((quote) => ({ page: null, quote })),
        );
        expect(locations.map((location) => location.foundOnPages)).toEqual(
          quotes.map((quote) =>
            pages.flatMap((page, index) =>
              ` ${page}`.includes(` ${quote} `) ? [index + 1] : [],
            ),
          ),
        );
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});

test.each([
  ["Pок испоруке, Hови Cад", "Рок испоруке, Нови Сад"],
  ["Pок испоруке", "Pок испоруке"],
  ["Рrеdmet nabavke", "Predmet nabavke"],
  ["□ Da ⊠ Nu", "☐ Da ☒ Nu"],
])("look-alikes are read as they look: %s", async (page, quote) => {
  expect((await locate(page, quote)).outcome).toBe("found");
});

test("no reading order passes over a tick box or unread ink", async () => {
  const list = "Subcontractare:\n☐     Da\n☒     Nu";
  expect((await locate(list, "Subcontractare: ☐ Da ☒ Nu")).outcome).toBe(
    "found",
  );
  expect((await locate(list, "☒ Da")).outcome).toBe("problem");
  for (const quote of ["oferta este", "oferta \ufffd este"])
    expect((await locate("oferta \ufffd este", quote)).outcome).toBe("problem");
});

test("each further place of a quote on its page has its boxes", async () => {
  const pages = [
    "30 de zile, 130 de zile\nsau 30 de\nzile; 30 de zile",
    "30 de zile",
  ];
  const { boxes, otherPlaces } = await locate(pages, "30 de zile");
  expect(
    [boxes, ...otherPlaces].map((place) => place.map(({ y }) => y * 800)),
  ).toEqual([[20], [32, 44], [44]]);
  expect(await locate(pages, "130 de zile")).not.toHaveProperty("otherPlaces");
  expect((await locate("da ".repeat(80), "da")).otherPlaces).toHaveLength(50);
});

test("a typewriter's wide spaces part no cells", async () => {
  const page = typed("oferta depusă nu\neste valabilă\n\nsuma 1 500 000");
  for (const word of page.words)
    Object.assign(word, { top: word.top * 0.65, bottom: word.bottom * 0.65 });
  const quotes = ["depusă este", "500 000"].map((quote) => ({
    page: 1,
    quote,
  }));
  const locations = await locateQuotes(
    { pageCount: 1, readPage: async () => page },
    quotes,
  );
  expect(locations.map(({ reason }) => reason)).toEqual([
    "not_found",
    "not_found",
  ]);
});
