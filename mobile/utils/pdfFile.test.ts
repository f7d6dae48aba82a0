import fc from "fast-check";
import { expect, test } from "vitest";
import { isWholePdf, pdfFileName } from "./pdfFile";

const PDF = "%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n";

test.each([
  ["a plain PDF", PDF, true],
  ["one padded with zeros", PDF + "\0".repeat(70_000), true],
  ["one followed by other bytes", PDF + "semnătură ".repeat(900), true],
  ["one cut before its end", PDF.slice(0, -4), false],
  ["one cut in its second revision", `${PDF}2 0 obj\n<</Len`, false],
  ["a login page", "<h1>Hotel Wi-Fi</h1>", false],
])("%s is told apart", (_, content, whole) => {
  expect(isWholePdf(Buffer.from(content))).toBe(whole);
});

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
