import type { Country } from "@bidcheck/contract";
import sharp, { type Sharp } from "sharp";
import { PSM } from "tesseract.js";
import type { Rect } from "../quotes/page";
import { comparedWith } from "./agreement";
import { type Language, withTesseract } from "./engine";
import { type Grey, toGrey } from "./grey";
import { evenlyLit } from "./paper";
import { isLegible, type RecognisedPage } from "./passes";
import { confidenceOf, guessReading, upsideDown } from "./probe";
import { withoutRules } from "./rules";
import { type Point, type Straightened, straighten } from "./straighten";
import { trustedWords } from "./words";

// Tesseract's own layout analysis drops a table's narrow columns, so neither uses it.
const QUICK = { letterHeight: 17, layout: PSM.SPARSE_TEXT, convincing: 80 };
/** Slower: larger letters, whole rows, and both Serbian scripts at once. */
const THOROUGH = { letterHeight: 25, layout: PSM.SINGLE_BLOCK, convincing: 92 };
/** The thorough pass enlarges a smaller picture to this. From the same pixels it would repeat the first one's mistakes. */
const MIN_LONG_SIDE = 3200;

const LIKELIEST_FIRST: Record<Country, Language[]> = {
  RO: ["ron", "srp", "hrv"],
  RS: ["srp", "hrv", "ron"],
};
const BOTH_SERBIAN_SCRIPTS: Language[] = ["hrv", "srp"];

type Size = Pick<Grey, "width" | "height">;

function turnedClockwise({ x, y }: Point, quarters: number): Point {
  return quarters === 0
    ? { x, y }
    : turnedClockwise({ x: 1 - y, y: x }, quarters - 1);
}

/** From the straightened picture to the page as it is shown, turned by quarters until its text is upright. */
function onUprightPage(
  rect: Rect,
  page: Straightened,
  quarters: number,
  upright: Size,
): Rect {
  const { width, height } = page.picture;
  const corners = [rect.left, rect.right].flatMap((x) =>
    [rect.top, rect.bottom].map((y) =>
      turnedClockwise(
        quarters >= 2 ? page.onPage(width - x, height - y) : page.onPage(x, y),
        quarters,
      ),
    ),
  );
  const xs = corners.map(({ x }) => x * upright.width);
  const ys = corners.map(({ y }) => y * upright.height);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

async function readOnce(
  image: Sharp,
  pass: typeof QUICK,
  likeliestFirst: Language[],
  limitMs: number,
): Promise<RecognisedPage> {
  const { letterHeight, layout, convincing } = pass;
  const grey = await toGrey(image);
  const { width, height } = grey;
  const level = await straighten(await evenlyLit(grey), letterHeight);
  if (!level)
    return {
      words: [],
      confidence: 0,
      width,
      height,
      turns: 0,
      hidesText: true,
    };
  const page = {
    ...level,
    picture: withoutRules(level.picture, level.letterHeight),
  };

  return withTesseract(limitMs, async (read) => {
    const { language, isUpsideDown } = await guessReading(
      read,
      page,
      likeliestFirst,
      convincing,
    );
    const picture = isUpsideDown ? upsideDown(page.picture) : page.picture;
    const languages =
      pass === THOROUGH && language !== "ron"
        ? BOTH_SERBIAN_SCRIPTS
        : [language];
    const lines = await read(picture, languages, layout);
    const quarters = Number(page.isSideways) + 2 * Number(isUpsideDown);
    const upright = page.isSideways
      ? { width: height, height: width }
      : { width, height };
    return {
      words: trustedWords(lines, picture, page.letterHeight).map(
        ({ text, asRead, left, top, right, bottom, shown }) => ({
          text,
          asRead,
          left,
          top,
          right,
          bottom,
          shown: onUprightPage(shown, page, quarters, upright),
        }),
      ),
      confidence: confidenceOf(lines),
      language,
      ...upright,
      turns: (4 - quarters) % 4,
      hidesText: true,
    };
  });
}

/**
 * The words in a picture of a page, which may be skewed, shadowed or turned. It makes the quick pass or,
 * given that, the thorough one, and returns all passes so far. Throws after `limitMs`.
 */
export async function recognise(
  bytes: Uint8Array,
  country: Country,
  quick: RecognisedPage | undefined,
  limitMs: number,
): Promise<RecognisedPage[]> {
  const image = sharp(bytes);
  const languages =
    isLegible(quick) && quick.language
      ? [quick.language]
      : LIKELIEST_FIRST[country];
  if (!quick) return [await readOnce(image, QUICK, languages, limitMs)];
  image.resize(MIN_LONG_SIDE, MIN_LONG_SIDE, {
    fit: "inside",
    withoutReduction: true,
  });
  const thorough = await readOnce(image, THOROUGH, languages, limitMs);
  return [comparedWith(quick, thorough), comparedWith(thorough, quick)];
}
