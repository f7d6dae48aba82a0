import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { drawPdf, write } from "../testing/fixtures";
import { absentFont, rawPdf, textAt, utf16 } from "../testing/rawPdf";
import { readPdf } from "./reader";

const open = ({ bytes }) => readPdf(bytes, 60_000);

async function locate(file, quote) {
  return (await (await open(file)).locateQuotes([{ page: 1, quote }]))[0];
}

/** How many dark pixels the picture of the page has inside a box. */
async function inkIn(file, { x, y, width, height }) {
  const { bytes } = await (await open(file)).drawPage(1, "normal");
  const pixels = await sharp(bytes)
    .extract({
      left: Math.round(x * 1650),
      top: Math.round(y * 2200),
      width: Math.round(width * 1650),
      height: Math.round(height * 2200),
    })
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.filter((value) => value < 128).length;
}

const stored = (text) => `/AP << /N APPEARANCE{${textAt(2, 5, text)}} >>`;
const PLACE = "/Rect [200 700 400 720]";

describe("what is filled in is drawn where it is highlighted", () => {
  test.each([
    [
      "a value",
      `/FT /Tx /V (90 de zile) ${stored("90 de zile")}`,
      "",
      "90 de zile",
    ],
    [
      "a value with no appearance",
      `/FT /Tx /V ${utf16("Garanție și preț")}`,
      "",
      "Garanție și preț",
    ],
    [
      "a value whose appearance is stale",
      `/FT /Tx /V ${utf16("Нови Сад")} ${stored("")}`,
      "/NeedAppearances true",
      "Нови Сад",
    ],
    [
      "a choice",
      "/FT /Ch /Ff 131072 /Opt [[(a) (Lot unu)]] /V (a)",
      "",
      "Lot unu",
    ],
    [
      "a signature",
      `/FT /Sig /V << /Type /Sig >> ${stored("Semnat digital")}`,
      "",
      "Semnat digital",
    ],
    ["a tick", "/FT /Btn /V /Yes /AS /Yes", "", "☒"],
  ])("%s", async (_, field, form, quote) => {
    const file = rawPdf({ fields: [`${PLACE} ${field}`], form });
    const { boxes } = await locate(file, quote);
    expect(await inkIn(file, boxes[0])).toBeGreaterThan(100);
  });

  test("a hidden field verifies nothing", async () => {
    const file = rawPdf({
      content: textAt(40, 705, "Termen:"),
      fields: [`${PLACE} /F 32 /FT /Tx /V (ascuns) ${stored("ascuns")}`],
    });
    expect((await locate(file, "ascuns")).reason).toBe("not_found");
  });
});

test.each(["Arial", "TimesNewRomanPSMT", "Verdana-Bold"])(
  "%s, not embedded, has Romanian and Serbian letters",
  async (name) => {
    const letters = [..."ășțĐЂж"];
    const file = rawPdf({
      fonts: { F: absentFont(name, letters.join("")) },
      content: letters
        .map((_, index) => textAt(60 * index + 60, 700, "abcdef"[index], "F"))
        .join(""),
    });
    const ink = [];
    for (const index of letters.keys())
      ink.push(
        await inkIn(file, {
          x: index / 10 + 0.09,
          y: 0.1,
          width: 0.05,
          height: 0.05,
        }),
      );
    expect(Math.min(...ink)).toBeGreaterThan(30);
    // A font without the letters would draw one and the same box for each.
    expect(new Set(ink).size).toBeGreaterThan(3);
  },
);

describe("tick boxes count", () => {
  const labels =
    textAt(40, 700, "Subcontractare:") +
    textAt(230, 700, "Da") +
    textAt(330, 700, "Nu");
  const field = (x, state, flags) =>
    `/FT /Btn /Ff ${flags} /Rect [${x} 698 ${x + 12} 710] /V /${state} /AS /${state} /AP << /N << /Yes APPEARANCE{${textAt(0, 0, "4")}} /Off APPEARANCE{} >> >>`;
  const ofFields = (flags) =>
    rawPdf({
      content: labels,
      fields: [field(200, "Off", flags), field(300, "Yes", flags)],
    });
  const ofFont = (name, empty, crossed) =>
    rawPdf({
      fonts: {
        S: `<< /Type /Font /Subtype /TrueType /BaseFont /${name} /Encoding /WinAnsiEncoding /FirstChar 0 /Widths [${"900 ".repeat(256)}] >>`,
      },
      content:
        labels + textAt(200, 700, empty, "S") + textAt(300, 700, crossed, "S"),
    });

  test.each([
    ["check boxes", ofFields(0)],
    ["radio buttons", ofFields(32768)],
    ["Wingdings", ofFont("ABCDEF+Wingdings-Regular", "o", "\xfd")],
    ["Wingdings 2", ofFont("Wingdings2", "\xa3", "T")],
  ])("%s", async (_, file) => {
    const quotes = [
      "Subcontractare: ☐ Da ☒ Nu",
      "Subcontractare: \uf0a8 Da \uf0fd Nu",
      "Subcontractare: Da",
      "Da Nu",
      "☐ Nu",
      "Subcontractare: ☒ Da",
    ];
    const locations = await (await open(file)).locateQuotes(
      quotes.map((quote) => ({ page: 1, quote })),
    );
    expect(locations.map(({ outcome }) => outcome === "found")).toEqual([
      true,
      true,
      false,
      false,
      false,
      false,
    ]);
  });

  test("a ticked field may be quoted with either mark", async () => {
    expect((await locate(ofFields(0), "☐ Da ☑ Nu")).outcome).toBe("found");
  });
});

test("a dynamic form's placeholder is neither shown nor searched", async () => {
  const file = rawPdf({
    content: textAt(40, 700, "Please wait"),
    form: "/XFA []",
    catalog: "/NeedsRendering true",
  });
  expect(await (await open(file)).drawPage(1, "normal")).toBeNull();
  expect(await locate(file, "Please wait")).toEqual({
    outcome: "unreadable",
    reason: "dynamic_form",
  });
});

describe("a text layer that does not hold the quote", async () => {
  const sentence = (words) => `${words} este valabila pana la data din anunt`;
  const typed = (words) =>
    drawPdf((document) => write(document, sentence(words), 20, 50));
  const paper = await sharp({
    create: { width: 60, height: 80, channels: 3, background: "white" },
  })
    .jpeg()
    .toBuffer();
  const withPicture = (order, mode) =>
    drawPdf((document) => {
      for (const step of order) {
        if (step === "picture") document.image(paper, 0, 0, { width: 600 });
        else {
          document.addContent(`${mode} Tr`);
          for (let line = 0; line < 10; line++)
            write(document, sentence("oferta"), 20, 50 + line * 20);
        }
      }
    });

  test.each([
    ["a wrong code page", () => typed("Garanþia ºi")],
    ["a wrong character map", () => typed("PonuĊaĉ")],
    ["YUSCII", () => typed("Ponu|a~ du`an")],
    ["an old Romanian font", () => typed("garan\\ia")],
    ["invisible text over a scan", () => withPicture(["picture", "text"], 3)],
    ["text under a scan", () => withPicture(["text", "picture"], 0)],
  ])("is left to recognition: %s", async (_, make) => {
    expect((await locate(await make(), "altceva")).reason).toBe(
      "not_recognised",
    );
  });

  test.each([
    ["our letters", () => typed("Garanția Ponuđač Понуђач ЏЕП")],
    [
      "names, units and addresses",
      () => typed("Kovács Müller 20ºC [anexa] ana@firma.example"),
    ],
    ["a letterhead", () => withPicture(["picture", "text"], 0)],
  ])("is believed: %s", async (_, make) => {
    expect((await locate(await make(), "altceva")).reason).toBe("not_found");
  });
});

test("a large picture is sharper, and bounded whatever the page's shape", async () => {
  const sizeOf = async (size) => {
    const document = await open(await drawPdf(() => {}, { size }));
    const { width, height } = await sharp(
      (await document.drawPage(1, "large")).bytes,
    ).metadata();
    return [width, height];
  };
  expect(await sizeOf([4000, 1000])).toEqual([4800, 1200]);
  expect(await sizeOf([9000, 9000])).toEqual([4096, 4096]);
});
