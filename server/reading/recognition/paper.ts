import { type Grey, imageOf, toGrey, WHITE } from "./grey";

/** Along the picture's long side. A patch is about as high as a line, so it always shows paper. */
const PATCHES = 100;
/** The paper's grain lies above this share of its brightness. */
const GRAIN = 0.92;
/** Noise is as strong in the dark, where dividing would turn it into ink. */
const NOISE = 10;
/** The darkest share of the pixels, which tells how black the ink is. */
const DARKEST = 0.002;
/** Ink that seems lighter than this is no ink, as on an empty page. */
const PALEST_INK = 130;

async function paperOf(picture: Grey): Promise<Grey> {
  const patch = Math.ceil(Math.max(picture.width, picture.height) / PATCHES);
  const width = Math.ceil(picture.width / patch);
  const height = Math.ceil(picture.height / patch);
  // Four samples each way: their averaging evens out the noise, and the brightest misses the ink.
  const samples = await toGrey(
    imageOf(picture).resize(width * 4, height * 4, {
      fit: "fill",
      kernel: "linear",
    }),
  );
  const pixels = new Uint8Array(width * height);
  samples.pixels.forEach((value, at) => {
    const place =
      (Math.floor(at / samples.width) >> 2) * width +
      ((at % samples.width) >> 2);
    pixels[place] = Math.max(pixels[place] ?? 0, value);
  });
  return toGrey(
    imageOf({ pixels, width, height }).resize(picture.width, picture.height, {
      fit: "fill",
      kernel: "linear",
    }),
  );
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
