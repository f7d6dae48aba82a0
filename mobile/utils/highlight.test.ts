import fc from "fast-check";
import { expect, test } from "vitest";
import { boxesOn, cropAround, openingPage, surround } from "./highlight";

const fraction = (min: number, max: number) =>
  fc.integer({ min, max }).map((percent) => percent / 100);

test("a preview stays on the page and shows where the quote begins", () => {
  const line = fc.record({
    x: fraction(0, 50),
    y: fraction(0, 98),
    width: fraction(1, 50),
    height: fc.constant(0.015),
  });
  const lines = fc.array(line, { minLength: 1, maxLength: 5 });
  const slack = 1e-9;
  fc.assert(
    fc.property(
      lines,
      fraction(50, 200),
      fc.integer({ min: 320, max: 1920 }),
      (boxes, pageRatio, width) => {
        const crop = cropAround(surround(boxes), pageRatio, {
          width,
          ratio: 3,
        });
        expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
        expect(crop.x + crop.width).toBeLessThanOrEqual(1 + slack);
        expect(crop.y + crop.height).toBeLessThanOrEqual(1 + slack);
        for (const box of boxes) {
          expect(box.x).toBeGreaterThanOrEqual(crop.x - slack);
          expect(box.x + box.width).toBeLessThan(crop.x + crop.width + slack);
          expect(box.y).toBeGreaterThanOrEqual(crop.y - slack);
        }
        const top = Math.min(...boxes.map(({ y }) => y));
        expect(top + 0.015).toBeLessThan(crop.y + crop.height + slack);
      },
    ),
    { seed: 12 },
  );
});

test("a quote that runs on is marked on both its pages and no other", () => {
  const evidence = {
    verified: true,
    pageCount: 9,
    boxes: ["start"],
    nextPageBoxes: ["rest"],
  };
  expect([3, 4, 5, 6].map((n) => boxesOn({ page: 4, evidence }, n))).toEqual([
    [],
    ["start"],
    ["rest"],
    [],
  ]);
});

test("an unverified page that the file lacks opens the nearest one", () => {
  const evidence = { verified: false, pageCount: 3 };
  expect(openingPage({ page: 40, evidence })).toBe(3);
  expect(openingPage({ page: null, evidence })).toBe(1);
});
