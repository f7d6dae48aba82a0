import { expect, test } from "vitest";
import { savedPdfs } from "./support/files";
import {
  button,
  cutOffApi,
  foreground,
  heading,
  inspect,
  screenshot,
  see,
  shown,
  storage,
} from "./support/page";
import {
  publishReport,
  row,
  rowTitles,
  storedKeys,
  switchNamed,
  tickBox,
} from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const [SAME, CHANGED, TYPO, WITHDRAWN, ADDED] = [
  "DUAE nu este semnat de subcontractant",
  "Garanția de participare este prea mică",
  "Рок важења понуде је краћи од траженог",
  "Недостаје потврда о измиреним порезима за све чланове групе понуђача",
  "Lipsește împuternicirea semnatarului",
];
const NOTE =
  "Garanția rămâne de 20.000 de lei: am citit greșit fișa de date. Потврда о порезима није потребна.";
const NEW_ADVICE = "Păstrați garanția de 20.000 de lei.";

async function publish() {
  const titles = [SAME, CHANGED, TYPO, WITHDRAWN];
  const published = await publishReport(
    suite.server,
    titles.map((title) => ({ title })),
  );
  const correct = () =>
    suite.server.correct(
      published.check.id,
      [
        { title: ADDED },
        { number: 1, title: SAME },
        { number: 2, title: CHANGED, recommendation: NEW_ADVICE },
        {
          number: 3,
          title: TYPO,
          recommendation: "Продужите рок.",
          keepTick: true,
        },
      ],
      { note: NOTE },
    );
  return { ...published, correct };
}

const markOf = async (page, title) =>
  /New|Changed/.exec(await row(page, title).innerText())?.[0];

test("a bidder who is offline during a correction comes back to the right ticks and marks", async () => {
  const { atReport, correct, ticks } = await publish();
  const page = await suite.open(atReport);
  await expect.poll(() => storedKeys(page, '"report"')).not.toEqual([]);
  const reconnect = await cutOffApi(page);
  for (const title of [SAME, WITHDRAWN]) await tickBox(page, title).click();
  await correct();
  for (const title of [CHANGED, TYPO]) await tickBox(page, title).click();
  await expect.poll(() => storedKeys(page, "tick:")).toHaveLength(4);
  await page.reload();
  await tickBox(page, CHANGED, true).waitFor();

  await reconnect();
  await foreground(page);
  await see(page, /ticks? (was|were) not kept/);
  await tickBox(page, ADDED, false).waitFor();
  await expect.poll(ticks).toEqual([null, true, null, true]);
  for (const [title, fixed, mark] of [
    [ADDED, false, "New"],
    [SAME, true, undefined],
    [CHANGED, false, "Changed"],
    [TYPO, true, "Changed"],
  ]) {
    await tickBox(page, title, fixed).waitFor();
    expect(await markOf(page, title)).toBe(mark);
  }
  expect(await tickBox(page, WITHDRAWN).count()).toBe(0);
  await see(page, "fixed 2/4");
  await inspect(page, "report-corrected");
  await button(page, /^Corrected by the reviewer.*1 finding withdrawn/).click();
  const whole = await page.getByRole("dialog").innerText();
  for (const text of [NOTE, "Withdrawn by the reviewer", `4. ${WITHDRAWN}`])
    expect(whole).toContain(text);
  await inspect(page, "report-correction-note");
  await button(page, "Close").click();
  await page.setViewportSize({ width: 1440, height: 900 });
  await row(page, CHANGED).click();
  await see(page, NEW_ADVICE);
  await screenshot(page, "report-corrected-laptop");
});

test("a list in use keeps its rows and ticks until the bidder asks, and the summary follows", async () => {
  const { atCheck, correct, ticks } = await publish();
  const page = await suite.open(atCheck);
  await button(page, "Open report").click();
  await tickBox(page, SAME).click();
  await expect.poll(ticks).toEqual([true, null, null, null]);
  const before = await tickBox(page, TYPO).boundingBox();
  await correct();
  await see(page, "The reviewer has corrected this report");
  expect(await rowTitles(page)).toEqual([SAME, CHANGED, TYPO]);
  expect(await tickBox(page, TYPO).boundingBox()).toEqual(before);
  await tickBox(page, SAME, true).waitFor();
  await screenshot(page, "report-correction-waiting");

  await button(page, "Show").click();
  await expect
    .poll(() => rowTitles(page))
    .toEqual([ADDED, SAME, CHANGED, TYPO]);
  await button(page, "Back").click();
  for (const text of [
    /Corrected by the reviewer on/,
    NOTE,
    "3 open rejection risks",
  ])
    await see(page, text);
  await inspect(page, "check-corrected");
});

test("an open finding follows its change, or says that it was withdrawn", async () => {
  const { atFinding, correct, tickElsewhere } = await publish();
  await tickElsewhere(1, true);
  const changed = await suite.open(atFinding(1));
  const withdrawn = await suite.open(atFinding(3));
  await switchNamed(changed, "Fixed", true).waitFor();
  await see(withdrawn, WITHDRAWN);

  await correct();
  for (const page of [changed, withdrawn]) await foreground(page);
  await see(changed, NEW_ADVICE);
  await see(changed, "The reviewer changed this finding");
  await switchNamed(changed, "Fixed", false).waitFor();
  await inspect(changed, "finding-changed");
  await see(withdrawn, "Withdrawn by the reviewer");
  expect(await switchNamed(withdrawn, "Fixed").count()).toBe(0);
  await inspect(withdrawn, "finding-withdrawn");
});

test.each([390, 1440])(
  "at %i px advice that changes out of view is told beside the switch, each time until it is read",
  async (width) => {
    const advice = (sum) => `Depuneți ${sum} de lei. `.repeat(90);
    const { atFinding, check, ticks } = await publishReport(suite.server, [
      { title: CHANGED, recommendation: advice(10) },
    ]);
    const viewport = { width, height: 700 };
    const page = await suite.open({ ...atFinding(0), viewport });
    const fixed = switchNamed(page, "Fixed");
    const title = heading(page, `1. ${CHANGED}`);
    await fixed.waitFor();
    if (width === 1440) await tickBox(page, CHANGED).waitFor();
    const top = await title.boundingBox();

    for (const revision of [1, 2]) {
      await title.evaluate((node) => {
        node.closest("[tabindex]").scrollTop = 400;
      });
      expect(await title.boundingBox()).not.toEqual(top);
      await suite.server.correct(
        check.id,
        [{ number: 1, title: CHANGED, recommendation: advice(revision) }],
        { revision },
      );
      await foreground(page);
      const news = shown(page, "Changed since you opened it");
      const gap = (await news.boundingBox()).y - (await fixed.boundingBox()).y;
      expect(Math.abs(gap)).toBeLessThan(120);
      expect(await fixed.isDisabled()).toBe(true);
      await screenshot(page, `finding-unread-${width}`);

      if (width === 1440) await page.keyboard.press("Space");
      else await button(page, "Read it").click();
      await news.waitFor({ state: "detached" });
      expect(await title.boundingBox()).toEqual(top);
      expect(await fixed.isChecked()).toBe(false);
    }
    await fixed.click();
    await expect.poll(ticks).toEqual([true]);
  },
);

test("the notification opens the corrected report", async () => {
  const { email, correct } = await publish();
  const page = await suite.open({ as: email });
  await expect.poll(() => storage(page)).toHaveProperty("push:cursor");
  await correct();
  await foreground(page);
  await button(page.getByRole("log"), /Your report was corrected\./).click();
  await tickBox(page, ADDED, false).waitFor();
});

test("offline, a saved PDF that lacks a tick says so, and is replaced once online", async () => {
  const { atCheck, check } = await publish();
  const page = await suite.open(atCheck);
  await button(page, "Download PDF").click();
  await button(page, "Share").waitFor();
  await button(page, "Back").click();
  const reconnect = await cutOffApi(page);
  await button(page, "Open report").click();
  await tickBox(page, SAME).click();
  await button(page, "Back").click();
  await button(page, "Download PDF").click();
  await button(page, "Update").waitFor();
  await button(page, "Share the outdated copy").waitFor();
  await inspect(page, "pdf-outdated");

  await reconnect();
  await foreground(page);
  await button(page, "Share").waitFor();
  expect(await shown(page, /outdated/).count()).toBe(0);
  expect(await savedPdfs(page)).toEqual([check.id]);
});
