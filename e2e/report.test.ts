import { expect, test } from "vitest";
import {
  button,
  cutOffApi,
  foreground,
  heading,
  inspect,
  screenshot,
  see,
  shown,
} from "./support/page";
import {
  inView,
  publishReport,
  row,
  rowTitles,
  searchField,
  storedKeys,
  switchNamed,
  tab,
  tabLabels,
  tickBox,
} from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const publish = (findings, order?) =>
  publishReport(suite.server, findings, order);

const MIXED = [
  { title: "Garanție", documentName: "Oferta.pdf", page: 12 },
  { title: "DUAE", documentName: "Calificare.pdf", page: 3 },
  { title: "Preț", documentName: "Oferta.pdf", page: 2 },
  { title: "Grafic", category: "to_check" },
  { title: "Asigurare", category: "to_check", page: null, quote: null },
  { title: "Cazier", category: "in_order" },
];

test("acceptance 7: the tabs count what the summary counts, and a finding shows quote, page and recommendation", async () => {
  const { atCheck, check, call } = await publish(MIXED);
  const { report: summary } = (await call("GET", `/checks/${check.id}`)).body;
  const page = await suite.open(atCheck);
  await button(page, "Open report").click();

  await expect
    .poll(() => tabLabels(page))
    .toEqual([
      `Rejection risks, ${summary.countRejection} findings`,
      `To check, ${summary.countToCheck} findings`,
      `In order, ${summary.countInOrder} finding`,
    ]);
  await see(page, "fixed 0/3");
  await see(page, "10 days left");
  await see(page, "is not legal advice");

  await row(page, "Garanție").click();
  expect(await page.getByRole("blockquote").innerText()).toBe(
    "Garanția este valabilă 60 de zile",
  );
  await see(page, "Page 12");
  await see(page, "Prelungiți garanția la 120 de zile.");
  expect(await shown(page, "Quote found").count()).toBe(0);
});

test("a row is ticked in place, and the last risk says marked fixed", async () => {
  const { atReport, ticks } = await publish(MIXED);
  const page = await suite.open(atReport);
  await switchNamed(page, "Hide fixed").click();
  const before = await row(page, "Preț").boundingBox();
  await tickBox(page, "Garanție").click();
  await tickBox(page, "DUAE").press("Space");
  await see(page, "fixed 2/3");
  await tickBox(page, "Preț").click();
  await see(page, "Every rejection risk is marked fixed.");
  expect(await row(page, "Preț").boundingBox()).toEqual(before);
  expect(await page.innerText("body")).not.toMatch(/compliant/i);
  await expect.poll(ticks).toEqual([true, true, true, null, null, null]);
  await inspect(page, "report-all-fixed");

  await switchNamed(page, "Hide fixed").click();
  await switchNamed(page, "Hide fixed").click();
  await see(page, "Everything here is marked fixed");
  await inspect(page, "report-all-hidden");
  await button(page, "Show fixed").click();
  await tickBox(page, "DUAE", true).waitFor();
});

test("search is blind to case, diacritics and script, and each tab counts its matches", async () => {
  const { atReport } = await publish([
    { title: "Virgulă", quote: "Această achiziție publică" },
    { title: "Sedilă", recommendation: "O ACHIZIŢIE nouă" },
    { title: "Ђачки превоз" },
    { title: "Latinica", category: "to_check", documentName: "Đački.pdf" },
  ]);
  const page = await suite.open(atReport);
  await searchField(page).fill("achizitie");
  await expect.poll(() => rowTitles(page)).toEqual(["Virgulă", "Sedilă"]);
  await row(page, "Virgulă").click();
  await see(page, "Această achiziție publică");
  await see(page, "1 of 2");
  await button(page, "Back").click();

  await searchField(page).fill(" djacki ");
  await expect.poll(() => rowTitles(page)).toEqual(["Ђачки превоз"]);
  expect(await tabLabels(page)).toEqual([
    "Rejection risks, 1 match",
    "To check, 1 match",
    "In order, 0 matches",
  ]);
  await inspect(page, "report-search");
  await tab(page, "To check").click();
  await expect.poll(() => rowTitles(page)).toEqual(["Latinica"]);

  await searchField(page).fill("(.*");
  await see(page, "No matches on this tab");
  await inspect(page, "report-no-matches");
  await button(page, "Clear search").click();
  await tab(page, "In order").click();
  await see(page, "Nothing listed as in order");
  await inspect(page, "report-empty-tab");
});

test("previous and next follow the list's order and filter", async () => {
  const { atReport, tickElsewhere } = await publish([
    ...MIXED,
    { title: "Rezolvat" },
  ]);
  await tickElsewhere(6, true);
  const page = await suite.open(atReport);
  await switchNamed(page, "By document").press("Space");
  await switchNamed(page, "Hide fixed").click();
  await expect
    .poll(() => rowTitles(page))
    .toEqual(["DUAE", "Preț", "Garanție"]);
  await inspect(page, "report-by-document");

  await row(page, "DUAE").click();
  await see(page, "1 of 3");
  expect(await button(page, "Previous finding").isDisabled()).toBe(true);
  await switchNamed(page, "Fixed").click();
  await see(page, /Marked fixed on the web, \d\d:\d\d/);
  await button(page, "Next finding").click();
  await heading(page, "3. Preț").waitFor();
  await see(page, "2 of 3");
  await see(page, "Not marked yet");
  await button(page, "Back").click();
  await expect.poll(() => rowTitles(page)).toEqual(["Preț", "Garanție"]);
});

test("Next and Previous cross to the nearest tab that has findings, and Back then leads to that tab", async () => {
  const { atReport } = await publish([MIXED[0], MIXED[5]]);
  const page = await suite.open(atReport);
  await switchNamed(page, "Hide fixed").click();
  await row(page, "1. Garanție").click();
  await switchNamed(page, "Fixed").click();
  await inspect(page, "finding-last-of-tab");
  await button(page, "Next tab: In order").click();
  await heading(page, "2. Cazier").waitFor();
  expect(await button(page, "Next finding").isDisabled()).toBe(true);
  await button(page, "Previous tab: Rejection risks").click();
  await heading(page, "1. Garanție").waitFor();
  await button(page, "Next tab: In order").click();
  await button(page, "Back").click();
  await expect.poll(() => rowTitles(page)).toEqual(["Cazier"]);
});

test("after many times Next, the app's Back and the browser's lead to the last finding", async () => {
  const { atReport, atFinding } = await publish(
    Array.from({ length: 600 }, (_, at) => ({
      title: `Tema ${at + 1}.`,
      documentName: `${"Formularul de ofertă ".repeat(1 + 2 * (at % 2))}.pdf`,
      category: at < 17 ? "rejection_risk" : "to_check",
    })),
  );
  const page = await suite.open(atReport);
  async function walk(from, to) {
    await row(page, `Tema ${from}.`).click();
    await button(page, /^Next/).focus();
    for (let at = from; at < to; at++) await page.keyboard.press("Enter");
    await heading(page, `${to}. Tema ${to}.`).waitFor();
  }
  await switchNamed(page, "Hide fixed").click();
  await walk(1, 16);
  await button(page, "Back").click();
  await expect.poll(() => inView(row(page, "Tema 16."))).toBe(true);
  expect(await row(page, "Tema 16.").getAttribute("aria-current")).toBe("true");

  await walk(16, 32);
  await switchNamed(page, "Fixed").click();
  await page.goBack();
  await expect.poll(() => inView(row(page, "Tema 33."))).toBe(true);
  await tab(page, "Rejection risks").click();
  await see(page, "fixed 0/17");

  await page.goto(`${suite.server.url}/app/${atFinding(569).path}`);
  await heading(page, "570. Tema 570.").waitFor();
  await button(page, "Back").click();
  await expect.poll(() => inView(row(page, "Tema 570."))).toBe(true);
});

test("on a small phone in Serbian the tender's name leads, the deadline has one line, and the filters scroll away", async () => {
  const tenderTitle =
    "Набавка услуге превоза ученика основних школа на територији општине";
  const { atReport } = await publish(
    Array.from({ length: 20 }, (_, at) => ({ title: `Налаз ${at + 1}.` })),
    {
      country: "RS",
      tenderTitle,
      submissionDeadline: new Date(Date.now() + 37.5 * 3_600_000).toISOString(),
    },
  );
  const viewport = { width: 320, height: 640 };
  const page = await suite.open({ ...atReport, viewport, locale: "sr-RS" });
  await heading(page, tenderTitle).waitFor();
  const left = await shown(page, "Још 37 сати").boundingBox();
  expect((await shown(page, /\d:\d\d \(Србија\)/).boundingBox()).y).toBe(
    left.y,
  );

  await row(page, "Налаз 1.").hover();
  await page.mouse.wheel(0, 200);
  for (const control of [
    page.getByRole("textbox"),
    page.getByRole("switch").last(),
  ])
    await expect.poll(() => inView(control)).toBe(false);
  const progress = await shown(page, "отклоњено 0/20").boundingBox();
  expect(progress.y - left.y - left.height).toBeGreaterThan(
    0.7 * viewport.height,
  );
});

test("what the filter shows is copied with its numbers, for a tab, all tabs or one document", async () => {
  const { atReport, tickElsewhere } = await publish(MIXED);
  await tickElsewhere(0, true);
  const page = await suite.open({
    ...atReport,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  async function copied(opener, scope) {
    await button(page, opener).click();
    await button(page, `Copy: ${scope}`).click();
    await page.getByRole("dialog").waitFor({ state: "detached" });
    const text = await page.evaluate(() => navigator.clipboard.readText());
    return text.match(/^\d+\. .*|Fixed$/gm);
  }
  const all = "Copy or share these findings";
  expect(await copied(all, "Rejection risks")).toEqual([
    "1. Garanție",
    "Fixed",
    "2. DUAE",
    "3. Preț",
  ]);

  await switchNamed(page, "Hide fixed").click();
  await switchNamed(page, "By document").click();
  await tickBox(page, "Preț").click();
  expect(
    await copied("Copy or share the findings in Oferta.pdf", "All tabs"),
  ).toEqual(["4. Grafic", "5. Asigurare", "6. Cazier"]);
  await searchField(page).fill("calificare");
  expect(await copied(all, "All tabs")).toEqual(["2. DUAE"]);
  await button(page, all).click();
  await see(page, "Send to a colleague");
  await inspect(page, "report-send");
});

test("a tab survives a reload, Back leaves the report, and absent parts are said in words", async () => {
  const { atCheck } = await publish(MIXED);
  const page = await suite.open(atCheck);
  await button(page, "Open report").click();
  await tab(page, "To check").click();
  await row(page, "Asigurare").click();
  await see(page, "No page");
  await see(page, "There is no passage to quote");
  await inspect(page, "finding-without-quote");
  await page.goBack();
  await see(page, "fixed 0/2");
  await page.reload();
  await see(page, "fixed 0/2");
  await button(page, "Back").click();
  await button(page, "Open report").waitFor();
});

test("markup, formulas, line breaks and 5,000 characters are shown and copied whole", async () => {
  const start = "<b>Понуда</b> =1+1\n\nДруги ред\n";
  const quote = `${start.padEnd(4_996, "Ђачки превоз și garanție ")}крај`;
  const title = "Непотпуна документација о испуњености услова "
    .repeat(8)
    .trim();
  const documentName = `${"Образац_структуре_цене_".repeat(6)}.pdf`;
  const { atReport } = await publish([{ title, quote, documentName }], {
    country: "RS",
    tenderTitle: "Набавка услуге превоза ученика основних школа ".repeat(8),
  });
  const page = await suite.open({
    ...atReport,
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await row(page, title).waitFor();
  await inspect(page, "report-long");
  await row(page, title).click();
  expect(await page.getByRole("blockquote").innerText()).toBe(quote);
  await inspect(page, "finding-long");

  await button(page, "Copy as text").click();
  await see(page, "Finding copied");
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  for (const part of [title, quote, documentName, "Page 1", "Prelungiți"]) {
    expect(copied).toContain(part);
  }
});

test("loading, a failed load with its retry, and a refund", async () => {
  const { atReport, check } = await publish(MIXED);
  await suite.server.setFaults([
    { path: "/reports/", delayMs: 2_000, error: "internal" },
  ]);
  const page = await suite.open(atReport);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await screenshot(page, "report-loading");
  await see(page, "Couldn't load, try again");
  const retry = await button(page, "Try again").elementHandle();
  await inspect(page, "report-error");
  await suite.server.setFaults([]);
  // It may have recovered by itself in the meantime.
  await retry.dispatchEvent("click");
  await tickBox(page, "DUAE").click();

  await suite.server.refund(check.id);
  await foreground(page);
  await see(page, "This order was refunded, so its report was withdrawn.");
  await inspect(page, "report-refunded");
  await expect.poll(() => storedKeys(page, '"report"')).toEqual([]);
  expect(await storedKeys(page, "tick:")).toEqual([]);
});

test("a report never opened is readable offline, after a failed refetch and 30 days", async () => {
  const { email, atReport } = await publish(MIXED);
  const page = await suite.open({ as: email });
  await expect.poll(() => storedKeys(page, '"report"')).toHaveLength(2);
  await cutOffApi(page);
  await page.goto(`${suite.server.url}/app/${atReport.path}`);
  await see(page, /Last updated \d\d:\d\d/);

  await page.clock.install({ time: Date.now() + 30 * 86_400_000 });
  await page.reload();
  await see(page, /Last updated \d+ \w+( \d{4})?, \d\d:\d\d/);
  await see(page, "Deadline passed");
  await tickBox(page, "DUAE").click();
  await see(page, "fixed 1/3");
  await inspect(page, "report-offline");
  await row(page, "DUAE").click();
  await see(page, "Waiting to sync");
  await inspect(page, "finding-offline");
});

test("an address that names no report or no finding says so", async () => {
  const { email, atFinding } = await publish(MIXED);
  const page = await suite.open(atFinding(0, "0"));
  await see(page, "This finding is not in the report");
  const { id } = await suite.server.createCheck({ email });
  await page.goto(`${suite.server.url}/app/checks/${id}/report`);
  await see(page, "The report is not ready yet");
});

test("a long list keeps its place across a finding and another tab, and draws only what is near", async () => {
  const { atFinding } = await publish(
    Array.from({ length: 600 }, (_, n) => ({ title: `Constatarea ${n}.` })),
  );
  const page = await suite.open(atFinding(0));
  await see(page, "1 of 600");
  const drawn = () => page.locator("[role=checkbox]").count();
  expect(await drawn()).toBeLessThan(60);
  await button(page, "Back").click();
  await row(page, "Constatarea 1.").hover();
  await page.mouse.wheel(0, 9_000);
  await expect.poll(() => rowTitles(page)).not.toContain("Constatarea 1.");
  const titles = await rowTitles(page);
  const middle = row(page, titles[Math.floor(titles.length / 2)]);
  await middle.hover();
  const place = await middle.boundingBox();

  await middle.click();
  await see(page, / of 600/);
  expect(await drawn()).toBeLessThan(60);
  await button(page, "Back").click();
  await expect.poll(() => middle.boundingBox()).toEqual(place);
  await tab(page, "To check").click();
  await see(page, "Nothing to check");
  await tab(page, "Rejection risks").click();
  await expect.poll(() => middle.boundingBox()).toEqual(place);

  await tab(page, "To check").click();
  // Finding number 5 comes first.
  await searchField(page).fill("5");
  await tab(page, "Rejection risks").click();
  await expect
    .poll(async () => (await rowTitles(page))[0])
    .toBe("Constatarea 4.");
});

test("a row that a search has recycled ticks and opens the finding that it shows", async () => {
  const findings = Array.from({ length: 60 }, (_, index) => ({
    title: `Constatarea nr. ${index}.`,
    recommendation: `Soluția ${index}.`,
  }));
  const { email, check } = await publishReport(suite.server, findings);
  const page = await suite.open({
    as: email,
    path: `checks/${check.id}/report`,
  });
  await tickBox(page, "Constatarea nr. 0.").waitFor();
  await searchField(page).fill("57");
  await tickBox(page, "Constatarea nr. 57.").click();
  await row(page, "Constatarea nr. 57.").click();
  await see(page, "Soluția 57.");
  expect(await switchNamed(page, "Fixed").isChecked()).toBe(true);
});
