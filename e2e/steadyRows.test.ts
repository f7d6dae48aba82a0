import { expect, test } from "vitest";
import {
  button,
  cutOffApi,
  foreground,
  inspect,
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

test("a correction waits while the list is in use", async () => {
  const { atReport, check } = await publish();
  const page = await suite.open(atReport);
  await tickBox(page, "Preț").click();
  const before = await row(page, "Grafic").boundingBox();
  await suite.server.correct(
    check.id,
    [{ title: "Grafic", number: 4 }, { title: "Cazier" }],
    { note: "Am recitit fișa de date." },
  );
  await foreground(page);
  await button(page, /^Show/).waitFor();
  expect(await row(page, "Grafic").boundingBox()).toEqual(before);
  await button(page, /^Show/).click();
  await expect.poll(() => rowTitles(page)).toEqual(["Grafic", "Cazier"]);
  await inspect(page, "report-after-correction");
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
