import sharp, { type Sharp } from "sharp";

/** One byte a pixel, row by row. */
export interface Grey {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;
/** On evenly lit paper, whatever is darker is ink. */
export const INK = 160;

export function imageOf({ pixels, width, height }: Grey): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export async function toGrey(image: Sharp): Promise<Grey> {
  const { data, info } = await image
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
