import { expect, test } from "vitest";
import { ok } from "../server/testing/client";
import { wholePdf } from "./support/files";
import {
  button,
  cutOffApi,
  foreground,
  inspect,
  screenshot,
  see,
  shown,
} from "./support/page";
import {
  publishReport,
  row,
  rowTitles,
  switchNamed,
  tickBox,
} from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const TITLES = ["Garanție", "DUAE", "Preț", "Grafic"];
const publish = () =>
  publishReport(
    suite.server,
    TITLES.map((title) => ({ title })),
  );

test.each([
  ["the report", "atReport", "Preț"],
  ["a check", "atCheck", "Open report"],
])("a failed load moves nothing on %s", async (_, at, name) => {
  const page = await suite.open((await publish())[at]);
  await page.waitForLoadState("networkidle");
  const before = await row(page, name).boundingBox();
  await cutOffApi(page);
  await foreground(page);
  await see(page, "No connection");
  expect(await row(page, name).boundingBox()).toEqual(before);
});

test("with Hide fixed on, another device's ticks neither remove nor add a row until asked", async () => {
  const { atReport, tickElsewhere } = await publish();
  await tickElsewhere(0, true);
  const page = await suite.open(atReport);
  await switchNamed(page, "Hide fixed").click();
  await expect.poll(() => rowTitles(page)).toEqual(TITLES.slice(1));
  const before = await row(page, "Grafic").boundingBox();

  await tickElsewhere(0, false);
  await tickElsewhere(1, true);
  await foreground(page);
  await tickBox(page, "DUAE", true).waitFor();
  await see(page, "1 finding marked not fixed elsewhere");
  expect(await rowTitles(page)).toEqual(TITLES.slice(1));
  expect(await row(page, "Grafic").boundingBox()).toEqual(before);
  await inspect(page, "report-reopened");

  await button(page, "Show").click();
  await expect
    .poll(() => rowTitles(page))
    .toEqual(["Garanție", "Preț", "Grafic"]);
});

test.each([390, 1440])(
  "at %i px a correction changes what a list in use says, and moves no row until asked",
  async (width) => {
    const { atReport, check, tickElsewhere, ticks } = await publish();
    for (const index of [0, 1, 2]) await tickElsewhere(index, true);
    const viewport = { width, height: 900 };
    const page = await suite.open({ ...atReport, viewport });
    await tickBox(page, "Grafic").click();
    await see(page, "Every rejection risk is marked fixed");
    await expect.poll(ticks).not.toContain(null);
    const place = async () => (await row(page, "Grafic").boundingBox()).y;
    const before = await place();
    const findings = [
      { title: "Cazier" },
      { number: 4, title: "Grafic" },
      { number: 1, title: "Garanția", recommendation: "Măriți suma." },
      { number: 3, title: "Preț", category: "to_check" },
    ];
    await suite.server.correct(check.id, findings, { note: "Am recitit." });
    await foreground(page);
    await tickBox(page, "Garanția", false).waitFor();
    for (const text of [
      "fixed 1/3",
      "Withdrawn by the reviewer",
      "Moved to “To check”",
    ])
      await see(page, text);
    expect(await shown(page, "Every rejection risk").count()).toBe(0);
    expect(await rowTitles(page)).toEqual(["Garanția", "Grafic"]);
    expect(await row(page, "DUAE").count()).toBe(0);
    expect(await place()).toEqual(before);
    await screenshot(page, `report-held-${width}`);

    await button(page, "Show").click();
    await expect
      .poll(() => rowTitles(page))
      .toEqual(["Cazier", "Grafic", "Garanția"]);
    await row(page, "Grafic").hover();
    const underNote = await place();
    await suite.server.correct(check.id, findings.slice(0, 2), {
      revision: 2,
      note: "Am citit a treia oară. ".repeat(9),
    });
    await foreground(page);
    await see(page, "There is a newer correction");
    expect(await shown(page, "Am recitit.").count()).toBe(0);
    expect(await place()).toEqual(underNote);
    if (width === 390) await inspect(page, "report-held-again");
  },
);

test("a list that Hide fixed has emptied shows a reopened finding at once", async () => {
  const { atReport, tickElsewhere } = await publish();
  for (const index of TITLES.keys()) await tickElsewhere(index, true);
  const page = await suite.open(atReport);
  await switchNamed(page, "Hide fixed").click();
  await see(page, "Everything here is marked fixed");
  await tickElsewhere(1, false);
  await foreground(page);
  await tickBox(page, "DUAE", false).waitFor();
});

test("a removed file's name leaves a list in use, and what its open sheet copies", async () => {
  const { atReport, documents } = await publishReport(
    suite.server,
    [
      { title: "DUAE", documentName: "Alt client.pdf", page: 1, quote: null },
      { title: "Preț", page: null, quote: null },
    ],
    { files: { "Alt client.pdf": wholePdf(900) } },
  );
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await suite.open({ ...atReport, permissions });
  await switchNamed(page, "By document").click();
  await button(page, "Copy or share these findings").click();
  const { id } = documents["Alt client.pdf"];
  await ok(suite.server.provider("DELETE", `/provider/documents/${id}`));
  await foreground(page);
  await see(page, "File removed by the provider");
  expect(await page.content()).not.toContain("Alt client");
  await button(page, "Copy: All tabs").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain("DUAE");
  expect(copied).not.toContain("Alt client");
  await button(page, "Show").waitFor();
  await screenshot(page, "report-held-file-removed");
});

test("a check that was deleted elsewhere leaves only its place in a list in use", async () => {
  const { email, check, call } = await publish();
  await suite.server.createCheck({
    email,
    tenderTitle: "Превоз ученика",
    submissionDeadline: new Date(Date.now() + 90 * 86_400_000).toISOString(),
  });
  const list = await suite.open({ as: email });
  const card = row(list, "Превоз ученика");
  await card.hover();
  const before = await card.boundingBox();
  await ok(call("DELETE", `/checks/${check.id}`));

  await foreground(list);
  await see(list, "This check is no longer available");
  expect(await list.content()).not.toContain(check.tenderTitle);
  expect(await card.boundingBox()).toEqual(before);
  await inspect(list, "checks-gone");
});

test("a new check waits while the list of checks is in use", async () => {
  const { email, check } = await publish();
  const page = await suite.open({ as: email });
  const card = row(page, check.tenderTitle);
  await card.hover();
  const before = await card.boundingBox();
  await suite.server.createCheck({
    email,
    tenderTitle: "Превоз ученика",
    submissionDeadline: new Date(Date.now() + 86_400_000).toISOString(),
  });
  await foreground(page);
  await see(page, "Your checks have changed");
  expect(await shown(page, "Превоз ученика").count()).toBe(0);
  expect(await card.boundingBox()).toEqual(before);
  await inspect(page, "checks-changed");
  await button(page, "Show").click();
  await see(page, "Превоз ученика");
});
