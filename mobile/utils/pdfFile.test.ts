import fc from "fast-check";
import { expect, test } from "vitest";
import { pdfFileName } from "./pdfFile";

test.each([
  ["Bid check ЈН 12/2027", "Bid check ЈН 12-2027.pdf"],
  ["Bid check 404-1/27\n(lot 2).", "Bid check 404-1-27 (lot 2).pdf"],
  ["Bid check achiziție 100%".normalize("NFD"), "Bid check achiziție 100.pdf"],
])("%j is saved as %j", (title, name) => {
  expect(pdfFileName(title)).toBe(name);
});

test("any tender reference gives a name that a file system takes", () => {
  const reference = fc.string({ unit: "binary", maxLength: 300, size: "max" });
  fc.assert(
    fc.property(reference, (text) => {
      const name = pdfFileName(`Bid check ${text}`);
      expect(name).toMatch(/^Bid check[^/\\:\p{Cc}]*\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 7 },
  );
});
