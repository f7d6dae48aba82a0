import { readFileSync } from "node:fs";
import { WORDS } from "@bidcheck/catalogue/server";
import { expect, test } from "vitest";
import { writeBidPdf } from "../server/samples/bidPdf";
import { writeXlsx } from "../server/samples/workbook";
import { fileForm, ok } from "../server/testing/client";
import { SIGNER, signedEnvelope } from "../server/testing/envelopes";
import { savedPdfs, wholePdf } from "./support/files";
import {
  button,
  cutOffApi,
  expectAccessible,
  foreground,
  inspect,
  screenshot,
  see,
  shown,
  storage,
  storedFileKeys,
  storedFiles,
} from "./support/page";
import {
  highlight,
  highlighted,
  highlightInView,
  picture,
} from "./support/pages";
import {
  publishReport,
  row,
  rowTitles,
  searchField,
  storedKeys,
} from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite({ env: { SUPPORT_EMAIL: "help@example.com" } });
const LOCALES = process.env.SCREENSHOTS ? Object.keys(WORDS) : ["ro"];
const LAPTOP = { width: 1440, height: 900 };
const TENDER = "Caiet de sarcini.pdf.p7s";
const DEMAND =
  "Termenul de livrare este de cel mult 60 de zile de la semnarea contractului.";
const SUMMARY =
  "Oferta poate fi depusă după scurtarea termenului de livrare. Остало је у складу са конкурсном документацијом.";

const requirement = {
  kind: "requirement",
  documentName: TENDER,
  page: 2,
  quote: DEMAND,
};
const also = {
  kind: "also",
  documentName: "Образац понуде.pdf.p7m",
  page: 1,
  quote: "Рок испоруке је 75 дана",
};
const LATE = {
  title: "Termenul de livrare depășește maximul admis",
  documentName: "Grafic de livrare.xlsx",
  page: null,
  quote: "75 de zile",
  recommendation:
    "Scurtați termenul la 60 de zile și păstrați garanția de 36 de luni.",
  references: [also, requirement],
};
const MISSING = {
  title: "Lipsește certificatul fiscal",
  documentName: "Certificat de atestare fiscală",
  page: null,
  quote: null,
  references: [{ ...requirement, page: 1, quote: "prezintă un certificat" }],
};
const UNSIGNED = {
  category: "to_check",
  title: "Образац није потписан",
  documentName: also.documentName,
  quote: null,
  area: { x: 0.09, y: 0.14, width: 0.45, height: 0.04 },
  references: [
    { ...requirement, quote: "semnătură olografă", unverified: true },
  ],
};

async function publish() {
  const filler = "Produsele respectă specificațiile tehnice din anexă.\n\n";
  const tender = await writeBidPdf(
    [
      "# Caiet de sarcini\n\nOfertantul prezintă un certificat fiscal.",
      `${filler.repeat(16)}${DEMAND}\n\n${filler.repeat(6)}`,
    ],
    { company: SIGNER, subject: "Caiet de sarcini" },
  );
  const form = await writeBidPdf([`${also.quote}.\n\nПотпис понуђача:`]);
  const rows = [
    ["Produs", "Cantitate", "Termen"],
    ...Array.from({ length: 12 }, (_, at) => [
      `Bănci școlare, lotul ${at + 1}`,
      40,
      `${at === 7 ? 75 : 45} de zile`,
    ]),
  ];
  const published = await publishReport(
    suite.server,
    [LATE, MISSING, UNSIGNED],
    {
      files: {
        [TENDER]: signedEnvelope(tender),
        [LATE.documentName]: writeXlsx([{ name: "Grafic", rows }]),
        [also.documentName]: signedEnvelope(tender, {
          names: ["Понуђач Пример д.о.о."],
          holding: form,
        }),
      },
    },
  );
  const tenderPath = `/provider/documents/${published.documents[TENDER].id}`;
  await ok(suite.server.provider("PATCH", tenderPath, { role: "tender" }));
  const correct = (late, fields) =>
    suite.server.correct(
      published.check.id,
      [{ ...LATE, ...late }, MISSING, UNSIGNED].map((one, at) => ({
        ...one,
        number: at + 1,
      })),
      fields,
    );
  return { ...published, tenderPath, correct };
}

const sections = (page) =>
  page.getByRole("heading", { level: 3 }).allTextContents();
const marked = (page, id) =>
  page.getByTestId(id).filter({ visible: true }).allTextContents();

test.each(LOCALES)(
  "in %s, a requirement in a signed PDF and a quote in a spreadsheet are read on a phone and on a laptop",
  async (locale) => {
    const { terms, finding, common } = WORDS[locale];
    const page = await suite.open({
      ...(await publish()).atFinding(0),
      locale,
    });
    const tenderPage = picture(page, finding.pagePictureMarked({ page: 2 }));
    await see(page, DEMAND);
    const { requirement, own, also: elsewhere } = terms.citations;
    expect(await sections(page)).toEqual([
      requirement,
      own,
      elsewhere,
      terms.recommendation,
    ]);
    expect(await page.getByRole("blockquote").allTextContents()).toEqual([
      DEMAND,
      LATE.quote,
      also.quote,
    ]);
    await inspect(page, `references-${locale}`);

    await row(page, TENDER).click();
    await tenderPage.waitFor();
    await expect.poll(() => highlightInView(page)).toBe(true);
    await screenshot(page, `references-${locale}-page`);
    await button(page, common.back).click();
    await row(page, LATE.documentName).click();
    expect(await highlight(page).textContent()).toBe(LATE.quote);
    await screenshot(page, `references-${locale}-excerpt`);
    await button(page, common.back).click();

    await page.setViewportSize(LAPTOP);
    await tenderPage.waitFor();
    await expect
      .poll(() => marked(page, "highlight"))
      .toEqual(["", LATE.quote]);
    for (const pane of [0, 1])
      await expect.poll(() => highlightInView(page, pane)).toBe(true);
    await screenshot(page, `references-${locale}-laptop`);
  },
);

test("an open finding's places are saved for offline use, searched, and chosen among on a laptop", async () => {
  const page = await suite.open((await publish()).atFinding(0));
  await expect.poll(() => storedFiles(page)).toEqual({ pages: 3 });
  await cutOffApi(page);
  await row(page, TENDER).click();
  await expect.poll(() => storedKeys(page, '"detail"')).not.toEqual([]);
  await page.reload();
  await highlighted(page, 2).waitFor();
  await button(page, "Back").click();

  await page.setViewportSize(LAPTOP);
  await highlighted(page, 2).waitFor();
  await row(page, also.documentName).click();
  await highlighted(page, 1).waitFor();
  expect(await marked(page, "highlight")).toEqual([LATE.quote, ""]);
  await expectAccessible(page);
  await screenshot(page, "references-laptop-other-place");
  await searchField(page).fill("prezinta");
  await expect.poll(() => rowTitles(page)).toEqual([MISSING.title]);
});

test.each(LOCALES)(
  "in %s, a missing document has only its requirement, and a missing signature the reviewer's mark",
  async (locale) => {
    const { terms, finding } = WORDS[locale];
    const page = await suite.open({
      ...(await publish()).atFinding(1),
      locale,
    });
    await see(page, MISSING.documentName);
    expect(await sections(page)).toEqual([
      terms.citations.requirement,
      terms.recommendation,
    ]);
    await screenshot(page, `references-missing-document-${locale}`);

    await button(
      page,
      finding.nextTab({ tab: terms.categories.to_check.name }),
    ).click();
    await see(page, terms.quoteNotChecked);
    await picture(page, finding.pagePictureArea({ page: 1 })).waitFor();
    expect(await shown(page, finding.found({ page: 1 })).count()).toBe(0);
    await shown(page, terms.markedByReviewer).scrollIntoViewIfNeeded();
    await inspect(page, `references-area-${locale}`);
    await row(page, also.documentName).click();
    await button(page, finding.backToMark).waitFor();
    await see(page, terms.markedByReviewer);
    await expect.poll(() => highlightInView(page)).toBe(true);
    await screenshot(page, `references-area-page-${locale}`);
  },
);

test.each(LOCALES)(
  "in %s, a changed finding shows what it said before, with the changed words marked",
  async (locale) => {
    const { terms, finding, correction } = WORDS[locale];
    const { atFinding, correct } = await publish();
    await correct({
      category: "to_check",
      recommendation: LATE.recommendation.replace("36", "48"),
      references: [{ ...requirement, quote: DEMAND.split(" de la")[0] }],
    });
    const page = await suite.open({ ...atFinding(0), locale });
    await see(
      page,
      correction.wasUnder({ tab: terms.categories.rejection_risk.name }),
    );
    expect(await marked(page, "changed-before")).toEqual([
      "de la semnarea contractului.",
      "36",
    ]);
    expect(await marked(page, "changed-after")).toEqual(["48"]);
    await inspect(page, `references-changed-${locale}`);
    await see(page, correction.noLongerCited);
    await see(page, also.quote);
    await button(page, finding.ask).scrollIntoViewIfNeeded();
    await screenshot(page, `references-changed-end-${locale}`);
  },
);

test.each(LOCALES)(
  "in %s, a check shows what is open, the summary, and who signed the tender's files",
  async (locale) => {
    const text = WORDS[locale].checks;
    const { atCheck, correct, tickElsewhere, tenderPath } = await publish();
    await correct({}, { summary: SUMMARY });
    for (const risk of [0, 1]) await tickElsewhere(risk, true);
    const page = await suite.open({ ...atCheck, locale });
    await see(page, SUMMARY);
    await see(page, text.noneOpen.rejection_risk);
    await see(page, text.open.to_check({ count: 1 }));
    await screenshot(page, `check-open-${locale}`);

    const group = (name) =>
      page.getByRole("heading", { name }).locator("..").textContent();
    const [bid, tender] = [
      await group(text.files.bid),
      await group(text.files.tender),
    ];
    for (const part of [
      TENDER,
      SIGNER,
      text.sinceSigning.intact,
      text.certificateUnchecked,
    ])
      expect(tender).toContain(part);
    expect(bid).toContain(text.sinceSigning.changed);
    expect(bid).not.toContain(TENDER);

    await tickElsewhere(2, true);
    await foreground(page);
    await see(page, text.noneOpen.to_check);
    await screenshot(page, `check-finished-${locale}`);
    await shown(page, text.certificateUnchecked)
      .last()
      .scrollIntoViewIfNeeded();
    await inspect(page, `check-files-${locale}`);

    await shown(page, TENDER).click();
    const { finding, upload } = WORDS[locale];
    await button(page, finding.nextPage).click();
    await picture(page, finding.pagePicture({ page: 2 })).waitFor();
    const download = page.waitForEvent("download");
    await button(page, upload.save.web).click();
    expect((await download).suggestedFilename()).toBe(TENDER);
    const original = await ok(suite.server.provider("GET", tenderPath));
    expect(readFileSync(await (await download).path()).equals(original)).toBe(
      true,
    );
  },
);

test.each(LOCALES)(
  "in %s, a file that the provider removes leaves nothing on the device, and then neither does an erased check",
  async (locale) => {
    const {
      terms,
      checks,
      reportPdf,
      signIn,
      common: { back },
    } = WORDS[locale];
    const { atFinding, check, documents, tenderPath } = await publish();
    const page = await suite.open({ ...atFinding(0), locale });
    const stored = async () =>
      JSON.stringify([await storage(page), await storedFileKeys(page)]);
    const traces = async () => {
      const all = await stored();
      return ["Caiet de sarcini", DEMAND, documents[TENDER].id].filter(
        (trace) => all.includes(trace),
      );
    };
    const press = async (...names) => {
      for (const name of names) await row(page, name).click();
    };
    await expect.poll(() => storedFiles(page)).toEqual({ pages: 3 });
    await press(back, back, reportPdf.download);
    await expect.poll(() => savedPdfs(page)).toEqual([check.id]);
    await press(back, back);
    await expect.poll(traces).toHaveLength(3);
    await screenshot(page, `checks-open-counts-${locale}`);

    // The list is all that is open, and no new PDF can be had.
    await page.route("**/reports/*/pdf", (route) => route.abort());
    await ok(suite.server.provider("DELETE", tenderPath));
    await foreground(page);
    await expect.poll(traces).toEqual([]);
    await expect.poll(() => storedFiles(page)).toEqual({ pages: 2 });
    await press(checks.status.report_ready, checks.openReport, LATE.title);
    await see(page, terms.removedFile);
    expect(await page.getByRole("blockquote").allTextContents()).toEqual([
      LATE.quote,
      also.quote,
    ]);
    await inspect(page, `references-file-removed-${locale}`);

    await ok(suite.server.provider("DELETE", `/provider/checks/${check.id}`));
    await foreground(page);
    await see(page, signIn.notForAddress);
    await expect.poll(stored).not.toContain(check.id);
  },
);

test("the bidder's own upload stays listed as removed by the provider", async () => {
  const { server } = suite;
  const { id, email } = await server.createCheck();
  const request = await server.requestDocument(id);
  const { call } = await server.signIn(email);
  const upload = await ok(
    call(
      "POST",
      `/checks/${id}/requests/${request.id}/documents`,
      fileForm(wholePdf(900), "Cazier.pdf"),
    ),
  );
  await ok(server.provider("DELETE", `/provider/documents/${upload.id}`));
  const page = await suite.open({ as: email, path: `checks/${id}` });
  await see(page, "Cazier.pdfRemoved by the provider");
  expect(await row(page, "Cazier.pdf").count()).toBe(0);
  await shown(page, "Removed by the provider").scrollIntoViewIfNeeded();
  await screenshot(page, "check-upload-removed");
});
