import fc from "fast-check";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { writeBidPdf } from "../../samples/bidPdf";
import { asPdf, drawPdf, write } from "../testing/fixtures";
import { startReading } from "../testing/startReading";

const reading = startReading();
afterAll(() => reading.close());

/** The edges of the red ink on the drawn page, in fractions. */
async function redInk(file) {
  const { bytes } = await reading.drawPage(file, 1);
  const { data, info } = await sharp(bytes)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const xs = [];
  const ys = [];
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    if (data[pixel * 3] - data[pixel * 3 + 1] < 120) continue;
    xs.push((pixel % info.width) / info.width);
    ys.push(Math.floor(pixel / info.width) / info.height);
  }
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

async function expectHighlightOnRedInk(file, quote) {
  const { locations } = await reading.locateQuotes(file, [{ page: 1, quote }]);
  expect(locations).toMatchObject([{ outcome: "found", boxes: [{}] }]);
  const { x, y, width, height } = locations[0].boxes[0];
  const ink = await redInk(file);
  [x, y, x + width, y + height].forEach((edge, side) => {
    // A box is as tall as its line, so it reaches a little past the ink.
    const beyondInk = side < 2 ? ink[side] - edge : edge - ink[side];
    expect(beyondInk).toBeGreaterThan(-0.002);
    expect(beyondInk).toBeLessThan(0.015);
  });
}

const QUARTERS = [0, 90, 180, 270];
const turnings = QUARTERS.flatMap((page) =>
  QUARTERS.map((text) => [page, text]),
);
const crops = fc.sample(
  fc.tuple(...Array(4).fill(fc.integer({ min: 0, max: 90 }))),
  { seed: 11, numRuns: turnings.length },
);

test.each(turnings.map((turning, index) => [...turning, crops[index]]))(
  "a page turned by %i° with text turned by %i°, cropped by %j, is highlighted on the words",
  async (pageTurn, textTurn, [left, bottom, right, top]) => {
    const file = await drawPdf((document) => {
      Object.assign(document.page.dictionary.data, {
        Rotate: pageTurn,
        CropBox: [left, bottom, 600 - right, 800 - top],
      });
      document.rotate(textTurn, { origin: [300, 400] });
      write(document, "Oferta este", 150, 280);
      write(document, "valabilă 90", 222, 280, { colour: "red" });
      write(document, "de zile", 292, 280, { colour: "red" });
      write(document, "de la depunere.", 150, 296);
    });
    await expectHighlightOnRedInk(file, "valabila 90 de zile");
  },
);

test("text that is cropped away does not verify a quote", async () => {
  const file = await drawPdf((document) => {
    document.page.dictionary.data.CropBox = [0, 0, 600, 400];
    write(document, "prețul vechi", 50, 100);
    write(document, "prețul nou", 50, 600);
  });
  const { locations } = await reading.locateQuotes(file, [
    { page: 1, quote: "prețul vechi" },
  ]);
  expect(locations[0].reason).toBe("not_found");
});

test("what is typed into a form field is read with its label", async () => {
  const file = await drawPdf((document) => {
    document.page.dictionary.data.CropBox = [30, 50, 560, 780];
    write(document, "Valabilitate:", 100, 200, { colour: "red" });
    write(document, "zile", 215, 200, { colour: "red" });
    document.font("Helvetica").initForm();
    document.formText("days", 180, 199, 32, 16, { value: "120", fontSize: 12 });
  });
  await expectHighlightOnRedInk(file, "Valabilitate: 120 zile");
});

test("a footnote mark is no digit of the number before it", async () => {
  const file = await drawPdf((document) => {
    write(document, "termen de 90", 100, 200);
    write(document, "1", 180.5, 198, { size: 8 });
  });
  const quotes = ["termen de 90", "termen de 901"].map((quote) => ({
    page: 1,
    quote,
  }));
  const { locations } = await reading.locateQuotes(file, quotes);
  expect(locations.map(({ outcome }) => outcome)).toEqual(["found", "problem"]);
});

test("a word hyphenated in the file is one word", async () => {
  const file = asPdf(
    await writeBidPdf(["oferta este ne-\nconformă, lunile 10-\n12"]),
  );
  const quotes = [
    "este neconformă, lunile 10-12",
    "conformă",
    "lunile 1012",
  ].map((quote) => ({ page: 1, quote }));
  const { locations } = await reading.locateQuotes(file, quotes);
  expect(locations.map(({ outcome }) => outcome)).toEqual([
    "found",
    "problem",
    "problem",
  ]);
});

test("any passage of a generated bid is found, and none with a word or digit changed", async () => {
  const word = fc.oneof(
    fc.stringMatching(/^[a-pășțîâ]{3,11}[,.]?$/),
    fc.stringMatching(/^[абвгдђежзијклљмнњћџш]{3,11}$/),
    fc.stringMatching(/^[1-9][0-9]?(\.[0-9]{3})?(,[0-9]{2})?$/),
  );
  const WORDS = 250;
  const words = fc.sample(fc.noBias(word), { seed: 7, numRuns: 4 * WORDS });
  const pages = [0, 1, 2, 3].map((page) =>
    words.slice(page * WORDS, (page + 1) * WORDS).join(" "),
  );
  const file = asPdf(await writeBidPdf(pages));
  const spans = fc.sample(
    fc.noBias(
      fc.tuple(
        fc.nat(words.length - 20),
        fc.integer({ min: 6, max: 20 }),
        fc.nat(5),
      ),
    ),
    { seed: 7, numRuns: 400 },
  );
  const locate = async (change, pageShift = 0) => {
    const quotes = spans.map(([start, length, changed]) => ({
      page: ((Math.floor(start / WORDS) + pageShift) % 4) + 1,
      quote: words
        .slice(start, start + length)
        .map((text, index) => (index === changed ? change(text) : text))
        .join(" "),
    }));
    const { locations } = await reading.locateQuotes(file, quotes);
    return new Set(
      locations.map((location) => location.reason ?? location.outcome),
    );
  };
  const corrupt = (text) =>
    /\d/.test(text)
      ? text.replace(/\d/, (digit) => (digit % 9) + 1)
      : text.slice(1).replace(/^./, "w");

  expect(await locate((text) => text.toUpperCase())).toEqual(
    new Set(["found"]),
  );
  expect(await locate((text) => text, 1)).toEqual(new Set(["wrong_page"]));
  expect(await locate(corrupt)).toEqual(new Set(["not_found"]));
});
