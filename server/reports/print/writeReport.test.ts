import { DISCLAIMER } from "@bidcheck/contract";
import { afterAll, expect, test } from "vitest";
import { readPageText } from "../../reading/pdf/pageText";
import { openPdf } from "../../reading/pdf/pdfium";
import { startReading } from "../../reading/testing/startReading";
import { printReport } from "./printReport";

const reading = startReading();
afterAll(() => reading.close());

const check = {
  country: "RS",
  tenderTitle: "Ђачка ужина, ћирилица и đački džep",
  authority: "Școala „Țara Bârsei”",
  tenderRef: "ЈН 12/2027",
  orderRef: "BC-1",
  submissionDeadline: "2027-07-15T10:00:00+02:00",
  report: { publishedAt: "2027-01-05T23:30:00Z" },
};
const finding = (fields) => ({
  category: "to_check",
  title: "Titlu",
  documentName: "Ofertă.pdf",
  page: 12,
  quote: "citat",
  recommendation: "Corectați.",
  ...fields,
});

async function readReport(findings) {
  const pdf = await openPdf(
    await printReport(reading.workers, check, findings),
    60_000,
  );
  const pages = [];
  for (let number = 1; number <= pdf.pageCount; number++) {
    const { words } = await pdf.withPage(number, readPageText);
    pages.push({ words, text: words.map((word) => word.text).join(" ") });
  }
  return pages;
}

test("the head keeps every letter, and gives times as the tender country's clocks show them", async () => {
  const [{ text }] = await readReport([]);
  expect(text).toContain(check.tenderTitle);
  expect(text).toContain(check.authority);
  expect(text).toContain("Thursday 15 July 2027, 10:00 Belgrade time");
  expect(text).toContain("Wednesday 6 January 2027, 00:30 Belgrade time");
  expect(text).toContain("Rejection risks (0) None.");
});

test("findings are grouped by category, with their text left plain", async () => {
  const pages = await readReport([
    finding({
      category: "in_order",
      title: "Al treilea",
      page: null,
      quote: null,
    }),
    finding({ title: "Al doilea", quote: "☒ <b>=1+1</b>\r\n(a\\b)\tc" }),
    finding({ category: "rejection_risk", title: "Primul" }),
  ]);
  const text = pages.map((page) => page.text).join(" ");
  expect(text).toMatch(
    /risks \(1\).*Primul.*To check \(1\).*Al doilea.*In order \(1\).*Al treilea/,
  );
  expect(text).toContain(
    "Ofertă.pdf · page 12 ☒ <b>=1+1</b> (a\\b) c RECOMMENDATION Corectați.",
  );
  expect(text).toContain("no page There is no passage to quote.");
});

test("the longest texts stay whole and inside the margins, on numbered pages", async () => {
  const pages = await readReport([
    finding({
      title: "Љ".repeat(1000),
      quote: "Ж".repeat(10_000),
      recommendation: "ŵ\n".repeat(300),
    }),
  ]);
  const all = pages.map((page) => page.text).join("");
  expect([/Љ/g, /Ж/g, /ŵ/g].map((letter) => all.match(letter).length)).toEqual([
    1000, 10_000, 300,
  ]);
  pages.forEach(({ text, words }, index) => {
    expect(text).toContain(
      `${DISCLAIMER} Page ${index + 1} of ${pages.length}`,
    );
    expect(Math.max(...words.map((word) => word.right))).toBeLessThan(550);
    expect(words.filter((word) => word.bottom > 776 && word.top < 800)).toEqual(
      [],
    );
  });
});
