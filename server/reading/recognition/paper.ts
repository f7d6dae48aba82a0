import { type Grey, imageOf, toGrey, WHITE } from "./grey";

/** Along the picture's long side. A patch is about as high as a line, so it always shows paper. */
const PATCHES = 100;
/** The paper's grain lies above this share of its brightness. */
const GRAIN = 0.92;
/** Noise is as strong in the dark, where dividing would turn it into ink. */
const NOISE = 10;
/** A desk that is brighter than this share of the paper leaves no mark. */
const DESK = 0.85;
/** The darkest share of the pixels, which tells how black the ink is. */
const DARKEST = 0.002;
/** Ink that seems lighter than this is no ink, as on an empty page. */
const PALEST_INK = 130;

function resized(picture: Grey, width: number, height: number): Promise<Grey> {
  return toGrey(
    imageOf(picture).resize(width, height, { fit: "fill", kernel: "linear" }),
  );
}

/** For each pixel, the brightest on the way to the picture's border, in the darker of two opposite directions. */
function brightestOutwards(
  pixels: Uint8Array,
  length: number,
  step: number,
): Uint8Array {
  const result = new Uint8Array(pixels.length).fill(WHITE);
  const walk = (start: number, by: number): void => {
    let brightest = 0;
    for (let done = 0, at = start; done < length; done++, at += by) {
      brightest = Math.max(brightest, pixels[at] ?? 0);
      result[at] = Math.min(result[at] ?? 0, brightest);
    }
  };
  for (let line = 0; line < pixels.length / length; line++) {
    const start = step === 1 ? line * length : line;
    walk(start, step);
    walk(start + (length - 1) * step, -step);
  }
  return result;
}

/**
 * Beside a sheet, the desk would count as ink on it and end every line with a mark. Desk is what has
 * no paper beyond it both along its row and along its column, so a thumb or a stripe on the sheet stays.
 */
function withDesk(paper: Grey, { pixels, width, height }: Grey): Grey {
  const across = brightestOutwards(pixels, width, 1);
  const down = brightestOutwards(pixels, height, width);
  const surface = paper.pixels.map((value, at) => {
    const [inRow = 0, inColumn = 0] = [across[at], down[at]];
    return Math.max(inRow, inColumn) < value * DESK
      ? Math.min(inRow, inColumn)
      : value;
  });
  return {
    ...paper,
    // The sheet's blurred edge goes with the desk.
    pixels: paper.pixels.map((value, at) =>
      Math.min(
        value,
        surface[at - 1] ?? WHITE,
        surface[at + 1] ?? WHITE,
        surface[at - width] ?? WHITE,
        surface[at + width] ?? WHITE,
      ),
    ),
  };
}

async function paperOf(picture: Grey): Promise<Grey> {
  const patch = Math.ceil(Math.max(picture.width, picture.height) / PATCHES);
  const width = Math.ceil(picture.width / patch);
  const height = Math.ceil(picture.height / patch);
  // Four samples each way: their averaging evens out the noise, and the brightest misses the ink.
  const samples = await resized(picture, width * 4, height * 4);
  const pixels = new Uint8Array(width * height);
  samples.pixels.forEach((value, at) => {
    const place =
      (Math.floor(at / samples.width) >> 2) * width +
      ((at % samples.width) >> 2);
    pixels[place] = Math.max(pixels[place] ?? 0, value);
  });
  const paper = await resized(
    { pixels, width, height },
    samples.width,
    samples.height,
  );
  return resized(withDesk(paper, samples), picture.width, picture.height);
}

/** Divides each pixel by the brightness of the paper around it, and makes the ink black. */
export async function evenlyLit(picture: Grey): Promise<Grey> {
  const paper = (await paperOf(picture)).pixels;
  const pixels = new Uint8Array(paper.length);
  const counts = new Uint32Array(WHITE + 1);
  for (let at = 0; at < pixels.length; at++) {
    const value =
      Math.min(
        WHITE,
        (((picture.pixels[at] ?? 0) + NOISE) * WHITE) / (paper[at] || 1),
      ) | 0;
    pixels[at] = value;
    counts[value] = (counts[value] ?? 0) + 1;
  }
  let black = 0;
  for (
    let seen = 0;
    black < PALEST_INK && seen < pixels.length * DARKEST;
    black++
  )
    seen += counts[black] ?? 0;
  const gain = WHITE / (WHITE * GRAIN - black);
  const levels = Uint8ClampedArray.from(
    counts,
    (_, value) => (value - black) * gain,
  );
  for (let at = 0; at < pixels.length; at++)
    pixels[at] = levels[pixels[at] ?? 0] ?? 0;
  return { ...picture, pixels };
}
