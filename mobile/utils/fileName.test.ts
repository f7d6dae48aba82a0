import fc from "fast-check";
import { expect, test } from "vitest";
import { safeFileName } from "./fileName";

test.each([
  ["Bid check ЈН 12/2027.pdf", "Bid check ЈН 12-2027.pdf"],
  ["Bid check 404-1/27\n(lot 2)..pdf", "Bid check 404-1-27 (lot 2).pdf"],
  [
    "Bid check achiziție 100%.pdf".normalize("NFD"),
    "Bid check achiziție 100.pdf",
  ],
  ["../a/garanție.PDF", "..-a-garanție.PDF"],
  [`${"ж".repeat(200)}.docx.p7s`, `${"ж".repeat(60)}.docx.p7s`],
  ["..", "_"],
])("%j is saved as %j", (title, name) => {
  expect(safeFileName(title)).toBe(name);
});

test("any tender reference gives a name that a file system takes", () => {
  const reference = fc.string({ unit: "binary", maxLength: 300, size: "max" });
  fc.assert(
    fc.property(reference, (text) => {
      const name = safeFileName(`Bid check ${text}.pdf`);
      expect(name).toMatch(/^Bid check[^/\\:\p{Cc}]*\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 7 },
  );
});
