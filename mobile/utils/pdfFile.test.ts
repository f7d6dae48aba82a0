import { expect, test } from "vitest";
import { isWholePdf } from "./pdfFile";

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
