import { WORDS } from "@bidcheck/catalogue/server";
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
};
const finding = (fields) => ({
  number: 1,
  revision: 1,
  addedIn: 1,
  tick: null,
  evidence: { verified: true },
  references: [],
  category: "to_check",
  title: "Titlu",
  documentName: "Ofertă.pdf",
  page: 12,
  quote: "citat",
  recommendation: "Corectați.",
  ...fields,
});

async function readReport(findings, fields = {}) {
  const pdf = await openPdf(
    await printReport(reading.workers, check, {
      publishedAt: "2027-01-05T23:30:00Z",
      madeAt: "2027-01-07T09:05:00Z",
      withdrawn: [],
      files: [],
      language: "en",
      findings,
      ...fields,
    }),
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
  expect(text).toContain(
    "This PDF was made Thursday 7 January 2027, 10:05 Belgrade time",
  );
  expect(text).toContain("Rejection risks (0) None.");
  expect(text).not.toMatch(/Corrected|Withdrawn|DRAFT/);
});

test("a finding has its number in the report, its tick, and the warning about its quote", async () => {
  const [{ text }] = await readReport([
    finding({
      number: 18,
      title: "Bifat",
      tick: { fixed: true },
      evidence: { verified: true },
    }),
    finding({
      number: 4999,
      title: "Debifat",
      tick: { fixed: false },
      evidence: null,
    }),
  ]);
  expect(text).toContain("2 1 fixed To check");
  expect(text).toContain(
    "18. Bifat Fixed Ofertă.pdf · page 12 citat RECOMMENDATION",
  );
  expect(text).toContain(
    `4999. Debifat Ofertă.pdf · page 12 citat ${WORDS.en.terms.quoteNotChecked}`,
  );
});

test("a quote in a spreadsheet is placed by sheet and cell", async () => {
  const evidence = { verified: true, sheet: "Предмер", cell: "A217" };
  const [{ text }] = await readReport([
    finding({ documentName: "Deviz.xlsx", page: null, evidence }),
  ]);
  expect(text).toContain("Deviz.xlsx · sheet Предмер, cell A217 citat");
});

test("the files are listed by role, and a photo's one page needs no number", async () => {
  const files = [
    { fileName: "Fișa.pdf", role: "tender" },
    { fileName: "Poza.jpg", role: "bid" },
  ];
  const photo = {
    documentName: "Poza.jpg",
    page: null,
    evidence: { verified: true, pageCount: 1 },
  };
  const pages = await readReport([finding(photo)], { files });
  expect(pages.map(({ text }) => text).join(" ")).toMatch(
    /Poza.jpg · page 1.*Files on this check \(2\).*YOUR BID Poza.jpg.*TENDER DOCUMENTS Fișa.pdf/,
  );
});

test("a corrected report says when, why, and what is changed, new or withdrawn", async () => {
  const pages = await readReport(
    [
      finding({ title: "Schimbat", revision: 2 }),
      finding({ number: 3, title: "Adăugat", revision: 2, addedIn: 2 }),
    ],
    {
      revisedAt: "2027-01-06T12:00:00Z",
      note: "Износ је исправљен.",
      withdrawn: [{ number: 2, title: "Retras" }],
    },
  );
  const text = pages.map((page) => page.text).join(" ");
  expect(text).toContain(
    "Corrected on Wednesday 6 January 2027, 13:00 Belgrade time Износ је исправљен.",
  );
  expect(text).toMatch(
    /Withdrawn by the reviewer \(1\).* 2\. Retras.*1\. Schimbat Changed.*3\. Adăugat New/,
  );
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
      `${WORDS.en.terms.disclaimer} Page ${index + 1} of ${pages.length}`,
    );
    expect(Math.max(...words.map((word) => word.right))).toBeLessThan(550);
    expect(words.filter((word) => word.bottom > 776 && word.top < 800)).toEqual(
      [],
    );
  });
});

test.each([
  ["ro", "21 21 remediate"],
  ["sr-Cyrl", "21 21 отклоњен "],
  ["sr-Latn", "21 21 otklonjen "],
])(
  "in %s no words overlap or leave the page, and none is English",
  async (language, fixed) => {
    const findings = Array.from({ length: 21 }, (_, index) =>
      finding({
        number: index + 1,
        revision: 2,
        tick: { fixed: true },
        evidence: { verified: false, boxes: [{}] },
        references:
          index < 2
            ? ["requirement", "also"].map((kind) => finding({ kind }))
            : [],
        ...(index === 0 && { page: null, quote: null }),
      }),
    );
    const pages = await readReport(findings, {
      language,
      summary: "Rezumat",
      reviewer: "Ana",
      providerName: "Verifica",
      supportEmail: "a@example.com",
      files: [{ fileName: "Fișa.pdf", role: "tender" }],
      revisedAt: "2027-09-29T12:00:00Z",
      withdrawn: [{ number: 22, title: "Retras" }],
    });
    expect(pages[0].text).toContain(fixed);
    for (const { text, words } of pages) {
      expect(text).not.toMatch(/\b(?:the|of|page|time|fixed|report)\b/i);
      expect(Math.max(...words.map((word) => word.right))).toBeLessThan(550);
      const overlapping = words.filter((a) =>
        words.some(
          (b) =>
            a !== b &&
            Math.abs(a.top - b.top) < 5 &&
            a.left < b.left &&
            a.right > b.left + 1,
        ),
      );
      expect(overlapping).toEqual([]);
    }
  },
);
