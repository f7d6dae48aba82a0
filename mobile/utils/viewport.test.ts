import fc from "fast-check";
import { expect, test } from "vitest";
import {
  clamp,
  focusOf,
  LINE,
  maxZoom,
  pageSize,
  readableZoom,
  restOf,
  turned,
  viewOn,
  windowOf,
} from "./viewport";

const SLACK = 1e-9;
const between = (min, max) =>
  fc.integer({ min: min * 1e3, max: max * 1e3 }).map((n) => n / 1e3);

const layouts = fc.record({
  frame: fc.record({ width: between(250, 900), height: between(120, 900) }),
  ratio: between(0.6, 1.7),
});
const quotes = fc
  .tuple(between(0.004, 0.02), between(0, 0.85), fc.integer({ min: 1, max: 6 }))
  .chain(([height, top, count]) =>
    fc
      .array(fc.record({ x: between(0, 0.5), width: between(0.03, 0.5) }), {
        minLength: count,
        maxLength: count,
      })
      .map((lines) =>
        lines.map((line, n) => ({ ...line, y: top + n * height, height })),
      ),
  );

function expectToShow(window, { x, y }) {
  expect(x).toBeGreaterThanOrEqual(window.x - SLACK);
  expect(x).toBeLessThan(window.x + window.width);
  expect(y).toBeGreaterThanOrEqual(window.y - SLACK);
  expect(y).toBeLessThan(window.y + window.height);
}

test("a page opens where the quote begins, large enough to read, and within its edges", () => {
  fc.assert(
    fc.property(quotes, layouts, (quote, layout) => {
      const view = viewOn(quote, readableZoom(quote, layout), layout);
      const window = windowOf(view, layout);
      const line = quote[0].height * pageSize(layout, view.zoom).height;
      expect(line).toBeGreaterThan(LINE.least - SLACK);
      expectToShow(window, quote[0]);
      expect(Math.min(window.x, window.y)).toBeGreaterThanOrEqual(0);
      expect(window.x + window.width).toBeLessThan(1 + SLACK);
      expect(window.y + window.height).toBeLessThan(1 + SLACK);
    }),
    { seed: 15, numRuns: 500 },
  );
});

test("a quote opens whole, or it is told that there is more", () => {
  const smallest = fc.constantFrom(LINE.faint, LINE.least);
  fc.assert(
    fc.property(quotes, layouts, smallest, (quote, layout, least) => {
      const view = viewOn(quote, readableZoom(quote, layout, least), layout);
      const page = pageSize(layout, view.zoom);
      const cut = quote.some((box) =>
        [
          ["x", "width"],
          ["y", "height"],
        ].some(([axis, side]) => {
          const start = (box[axis] - view[axis]) * page[side];
          return (
            start < -1 ||
            start + box[side] * page[side] > layout.frame[side] + 1
          );
        }),
      );
      expect(restOf(quote, view, layout) !== undefined).toBe(cut);
      expect(quote[0].height * page.height).toBeGreaterThan(least - SLACK);
    }),
    { seed: 15, numRuns: 500 },
  );
});

test("no run of zooms loses the quote's beginning", () => {
  const steps = fc.array(fc.constantFrom(1.5, 1.5, 1 / 1.5), { maxLength: 12 });
  fc.assert(
    fc.property(quotes, layouts, steps, (quote, layout, factors) => {
      let view = viewOn(quote, readableZoom(quote, layout), layout);
      for (const factor of factors) {
        const zoom = clamp(view.zoom * factor, 1, maxZoom(layout));
        view = viewOn(focusOf(view, [quote], layout), zoom, layout);
        expectToShow(windowOf(view, layout), quote[0]);
      }
    }),
    { seed: 15, numRuns: 500 },
  );
});

test("a page that can be read at its width opens uncut", () => {
  const layout = { frame: { width: 700, height: 700 }, ratio: 0.7 };
  const quote = [{ x: 0.2, y: 0.5, width: 0.1, height: 0.015 }];
  expect(readableZoom(quote, layout)).toBe(1);
});

test("a row of cells that is too wide starts at the frame's edge, not in its middle", () => {
  const layout = { frame: { width: 350, height: 128 }, ratio: 1 };
  const cells = [0.3, 0.5, 0.8].map((x) => ({
    x,
    y: 0.5,
    width: 0.02,
    height: 0.01,
  }));
  expect(viewOn(cells, 4, layout).x).toBeCloseTo(0.29);
});

test("with the quote out of view, a zoom keeps the middle", () => {
  const layout = { frame: { width: 400, height: 400 }, ratio: 1 };
  const quote = [{ x: 0, y: 0, width: 0.1, height: 0.02 }];
  const focus = focusOf({ zoom: 2, x: 0.5, y: 0.5 }, [quote], layout);
  expect(viewOn(focus, 4, layout)).toEqual({ zoom: 4, x: 0.625, y: 0.625 });
});

test("a quarter turn takes the top left to the top right, and a sideways line is sized by its thickness", () => {
  const line = { x: 0, y: 0, width: 0.125, height: 0.0078125 };
  const sideways = turned(line, 1);
  expect(sideways).toEqual({
    x: 1 - line.height,
    y: 0,
    width: line.height,
    height: line.width,
  });
  expect(turned(sideways, 3)).toEqual(line);
  const layout = { frame: { width: 400, height: 400 }, ratio: 1 };
  expect(readableZoom([sideways], layout)).toBe(readableZoom([line], layout));
});
