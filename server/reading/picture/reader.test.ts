import sharp from "sharp";
import { expect, test } from "vitest";
import { readPicture } from "./reader";

const photo = await sharp({
  create: { width: 3000, height: 1500, channels: 3, background: "grey" },
})
  .jpeg()
  .toBuffer();

async function drawnWidth(bytes, size) {
  const drawn = await (await readPicture(bytes, 60_000)).drawPage(1, size);
  return (await sharp(drawn.bytes).metadata()).width;
}

test("a JPEG without its end marker is drawn", async () => {
  expect(await drawnWidth(photo.subarray(0, -2), "normal")).toBe(2200);
});

test("a large picture keeps a photo's pixels and adds none", async () => {
  expect(await drawnWidth(photo, "large")).toBe(3000);
});
