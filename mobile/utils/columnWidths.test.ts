import { expect, test } from "vitest";
import { layOutColumns, sum } from "./columnWidths";

const rows = [
  {
    number: 217,
    cells: ["Tencuială decorativă la fațadă", "1.234.567,50"].map((text) => [
      { text },
    ]),
  },
];

test.each([330, 900])(
  "columns fill %i points, and a number stays whole",
  (room) => {
    const { gutter, widths, overflows } = layOutColumns(rows, room, 1);
    expect(gutter + sum(widths)).toBeCloseTo(room);
    expect(widths[1]).toBeGreaterThan(120);
    expect(overflows).toBe(false);
  },
);

test("with large text they scroll instead", () => {
  const { widths, overflows } = layOutColumns(rows, 330, 2);
  expect(widths[1]).toBeGreaterThan(240);
  expect(overflows).toBe(true);
});

// About what Inter needs at 14 points, with the cell's padding and border.
test.each([
  ["Млеко", 63],
  ["УКУПНО", 76],
])("%s, with its broad letters, stays whole", (text, needed) => {
  const { widths } = layOutColumns([{ cells: [[{ text }]] }], 10, 1);
  expect(widths[0]).toBeGreaterThan(needed);
});
