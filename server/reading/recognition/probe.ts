// Which way up a page is and what its language is, from three short stretches of its text.
import { type Line, PSM } from "tesseract.js";
import type { Language, ReadLines } from "./engine";
import { type Grey, WHITE } from "./grey";
import { type Point, type Straightened, sampleOf } from "./straighten";

export interface Guess {
  language: Language;
  isUpsideDown: boolean;
}

const STRETCHES = 3;
const STARTS_TRIED = 300;
// In letter heights.
const STRETCH_WIDTH = 36;
const STRETCH_HEIGHT = 2.4;
const GAP = 1;
/** The wrong script, or text upside down, reads with a confidence of about 50. */
const UPRIGHT = 72;
/** Romanian and Croatian read each other's pages nearly as confidently, so the likelier one has a lead. */
const LEAD = 4;

function fullestStretches({ letters, letterHeight }: Straightened): Point[] {
  const starts = sampleOf(letters, STARTS_TRIED).map((start) => ({
    ...start,
    count: letters.filter(
      ({ x, y }) =>
        Math.abs(y - start.y) < letterHeight / 2 &&
        x >= start.x &&
        x < start.x + STRETCH_WIDTH * letterHeight,
    ).length,
  }));
  const chosen: Point[] = [];
  for (const start of starts.sort((a, b) => b.count - a.count)) {
    const isNewLine = chosen.every(
      ({ y }) => Math.abs(y - start.y) > 2 * letterHeight,
    );
    if (isNewLine && chosen.length < STRETCHES) chosen.push(start);
  }
  return chosen;
}

function sampleText(page: Straightened): Grey {
  const { picture, letterHeight } = page;
  const [length = 0, rows = 0, gap = 0] = [
    STRETCH_WIDTH,
    STRETCH_HEIGHT,
    GAP,
  ].map((size) => Math.round(size * letterHeight));
  const width = length + 2 * gap;
  const height = STRETCHES * (rows + gap) + gap;
  const pixels = new Uint8Array(width * height).fill(WHITE);
  fullestStretches(page).forEach(({ x, y }, index) => {
    const left = Math.max(0, Math.round(x - letterHeight));
    const top = Math.max(0, Math.round(y - rows / 2));
    for (let row = 0; row < rows; row++) {
      const from = (top + row) * picture.width + left;
      pixels.set(
        picture.pixels.subarray(
          from,
          from + Math.min(length, picture.width - left),
        ),
        (gap + index * (rows + gap) + row) * width + gap,
      );
    }
  });
  return { pixels, width, height };
}

export function upsideDown(picture: Grey): Grey {
  return { ...picture, pixels: Uint8Array.from(picture.pixels).reverse() };
}

/** The words at a stretch's ends may be cut in two. */
export function confidenceOf(lines: Line[]): number {
  let characters = 0;
  let sum = 0;
  for (const { words } of lines) {
    for (const { text, confidence } of words.length > 3
      ? words.slice(1, -1)
      : words) {
      characters += text.length;
      sum += text.length * confidence;
    }
  }
  return sum / (characters || 1);
}

/** Tries `languages` in their order, and stops at one that reads with a `convincing` confidence. */
export async function guessReading(
  read: ReadLines,
  page: Straightened,
  languages: Language[],
  convincing: number,
): Promise<Guess> {
  const sample = sampleText(page);
  let best = {
    language: "ron" as Language,
    isUpsideDown: false,
    confidence: -LEAD,
  };
  for (const language of languages) {
    for (const isUpsideDown of [false, true]) {
      const lines = await read(
        isUpsideDown ? upsideDown(sample) : sample,
        [language],
        PSM.SINGLE_BLOCK,
      );
      const confidence = confidenceOf(lines);
      if (confidence > best.confidence + LEAD)
        best = { language, isUpsideDown, confidence };
      if (confidence >= UPRIGHT) break;
    }
    if (best.confidence >= convincing) break;
  }
  return best;
}
