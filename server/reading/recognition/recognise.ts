import type { Country } from "@bidcheck/contract";
import sharp from "sharp";
import { PSM } from "tesseract.js";
import type { PageText, Rect } from "../quotes/page";
import { type Language, withTesseract } from "./engine";
import { toGrey } from "./grey";
import { evenlyLit } from "./paper";
import type { Pass } from "./passes";
import { guessReading, upsideDown } from "./probe";
import { withoutRules } from "./rules";
import { type Point, type Straightened, straighten } from "./straighten";
import { trustedWords } from "./words";

// Tesseract's own layout analysis drops a table's narrow columns, so neither uses it.
const QUICK = { letterHeight: 17, layout: PSM.SPARSE_TEXT, convincing: 80 };
const THOROUGH = { letterHeight: 25, layout: PSM.SINGLE_BLOCK, convincing: 92 };

const LIKELIEST_FIRST: Record<Country, Language[]> = {
  RO: ["ron", "srp", "hrv"],
  RS: ["srp", "hrv", "ron"],
};
const BOTH_SERBIAN_SCRIPTS: Language[] = ["hrv", "srp"];

const NO_WORDS: PageText = {
  words: [],
  width: 1,
  height: 1,
  turns: 0,
  hidesText: true,
};

function turnedClockwise({ x, y }: Point, quarters: number): Point {
  return quarters === 0
    ? { x, y }
    : turnedClockwise({ x: 1 - y, y: x }, quarters - 1);
}

/** From the straightened picture to the page as it is shown, turned by quarters until its text is upright. */
function onUprightPage(rect: Rect, page: Straightened, quarters: number): Rect {
  const { width, height } = page.picture;
  const corners = [rect.left, rect.right].flatMap((x) =>
    [rect.top, rect.bottom].map((y) =>
      turnedClockwise(
        quarters >= 2 ? page.onPage(width - x, height - y) : page.onPage(x, y),
        quarters,
      ),
    ),
  );
  const xs = corners.map(({ x }) => x * width);
  const ys = corners.map(({ y }) => y * height);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** The words in a picture of a page, which may be skewed, shadowed or turned. Throws after `limitMs`. */
export async function recognise(
  bytes: Uint8Array,
  country: Country,
  { isThorough }: Pass,
  limitMs: number,
): Promise<PageText> {
  const { letterHeight, layout, convincing } = isThorough ? THOROUGH : QUICK;
  const level = await straighten(
    await evenlyLit(await toGrey(sharp(bytes))),
    letterHeight,
  );
  if (!level) return NO_WORDS;
  const page = {
    ...level,
    picture: withoutRules(level.picture, level.letterHeight),
  };

  return withTesseract(limitMs, async (read) => {
    const { language, isUpsideDown } = await guessReading(
      read,
      page,
      LIKELIEST_FIRST[country],
      convincing,
    );
    const picture = isUpsideDown ? upsideDown(page.picture) : page.picture;
    const languages =
      isThorough && language !== "ron" ? BOTH_SERBIAN_SCRIPTS : [language];
    const lines = await read(picture, languages, layout);
    const quarters = Number(page.isSideways) + 2 * Number(isUpsideDown);
    return {
      words: trustedWords(lines, picture, page.letterHeight).map(
        ({ text, left, top, right, bottom, shown }) => ({
          text,
          left,
          top,
          right,
          bottom,
          shown: onUprightPage(shown, page, quarters),
        }),
      ),
      width: picture.width,
      height: picture.height,
      turns: (4 - quarters) % 4,
      hidesText: true,
    };
  });
}
