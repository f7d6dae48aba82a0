import { expect, test } from "vitest";
import { writeBidPdf } from "../server/samples/bidPdf";
import {
  button,
  expectAccessible,
  heading,
  screenshot,
  see,
} from "./support/page";
import { highlighted, highlightInView } from "./support/pages";
import {
  publishReport,
  row,
  rowTitles,
  searchField,
  switchNamed,
  tab,
  tickBox,
} from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const viewport = { width: 1440, height: 900 };
const QUOTE = "Garanția este valabilă 60 de zile";

/** Findings 1 to 40 are rejection risks, and 41 is to check. */
async function publish() {
  const findings = Array.from({ length: 41 }, (_, index) => ({
    title: `Tema ${"ABCDEFGHIJ"[index % 10]}${Math.floor(index / 10)}`,
    category: index < 40 ? "rejection_risk" : "to_check",
    page: 1 + (index % 2),
  }));
  const files = { "Oferta.pdf": await writeBidPdf([QUOTE, QUOTE]) };
  return publishReport(suite.server, findings, { files });
}

async function expectOpen(page, number) {
  await heading(page, new RegExp(`^${number}\\. Tema`)).waitFor();
  await expect.poll(() => page.url()).toMatch(new RegExp(`finding=${number}$`));
}

const focused = (page) =>
  page.evaluate(() => {
    const node = document.activeElement;
    const { x, y } = node.getBoundingClientRect();
    return { x, y, name: node.ariaLabel ?? node.textContent };
  });

test("the list, the finding and its page stand side by side, and the keys work them", async () => {
  const { atReport, ticks } = await publish();
  const page = await suite.open({ ...atReport, viewport });
  await expectOpen(page, 1);
  await highlighted(page, 1).waitFor();
  expect(await highlightInView(page)).toBe(true);
  expect((await rowTitles(page)).length).toBeGreaterThan(10);
  await expectAccessible(page);

  await page.keyboard.press("ArrowDown");
  await expectOpen(page, 2);
  await highlighted(page, 2).waitFor();
  await page.keyboard.press("Space");
  await tickBox(page, "Tema B0", true).waitFor();
  await row(page, "Tema D0").click();
  await expectOpen(page, 4);
  await page.keyboard.press("Space");
  await page.keyboard.press("ArrowUp");
  await expectOpen(page, 3);
  await expect
    .poll(async () => (await ticks()).slice(0, 4))
    .toEqual([null, true, null, true]);

  await page.keyboard.press("/");
  await page.keyboard.type("nr 40");
  expect(await searchField(page).inputValue()).toBe("nr 40");
  await expect.poll(() => rowTitles(page)).toEqual(["Tema J3"]);
  await page.keyboard.press("ArrowDown");
  await expectOpen(page, 40);
  await expect
    .poll(async () => (await focused(page)).name)
    .toContain("Tema J3");
  await searchField(page).fill("");
  await page.keyboard.press("ArrowDown");
  await expectOpen(page, 41);
  expect(await tab(page, "To check").getAttribute("aria-selected")).toBe(
    "true",
  );
  await expect
    .poll(async () => (await focused(page)).name)
    .toContain("Tema A4");
  await page.keyboard.press("ArrowUp");
  await expectOpen(page, 40);
  await expect
    .poll(async () => (await focused(page)).name)
    .toContain("Tema J3");
});

test("the address names the finding through a reload, Back, the whole page and a narrower window", async () => {
  const { atCheck, atFinding } = await publish();
  const page = await suite.open({ ...atCheck, viewport });
  await button(page, "Open report").click();
  await row(page, "Tema C0").click();
  await expectOpen(page, 3);
  await button(page, "Show the page in the whole window").click();
  await heading(page, "Page").waitFor();
  await page.goBack();
  await expectOpen(page, 3);
  await page.goBack();
  await button(page, "Open report").waitFor();
  await page.goForward();
  await expectOpen(page, 3);

  await page.goto(`${suite.server.url}/app/${atFinding(35).path}`);
  await expectOpen(page, 36);
  await page.reload();
  await expectOpen(page, 36);
  await expect
    .poll(async () => (await row(page, "Tema F3").boundingBox()).y)
    .toBeLessThan(800);

  await page.setViewportSize({ width: 820, height: 900 });
  await see(page, "36 of 40");
  await expect.poll(() => page.url()).toMatch(/findings\/36$/);
  await button(page, "Next finding").click();
  await page.setViewportSize(viewport);
  await expectOpen(page, 37);
  await button(page, "Back").click();
  await button(page, "Open report").waitFor();
});

test("a laptop's address opens the same finding on a phone", async () => {
  const { atReport } = await publish();
  const path = `${atReport.path}/to-check?finding=41`;
  const page = await suite.open({ ...atReport, path });
  await heading(page, "41. Tema A4").waitFor();
  await button(page, "Back").click();
  await expect.poll(() => rowTitles(page)).toEqual(["Tema A4"]);
});

test("Tab goes along the top, then through the list, the finding and the page", async () => {
  const { atFinding } = await publish();
  const page = await suite.open({ ...atFinding(30), viewport });
  await highlighted(page, 1).waitFor();
  await button(page, "Back").focus();
  const stops = [];
  while (stops.at(-1)?.name !== "Zoom in" && stops.length < 40) {
    await page.keyboard.press("Tab");
    stops.push(await focused(page));
  }
  const landmarks = [
    /^Rejection risks/,
    /^In order/,
    /^Search/,
    /^By document/,
    /^Fixed: Tema A3/,
    /^31\. Tema A3/,
    /^Copy as text/,
    /^Fixed$/,
    /^Rotate/,
    /^Next page/,
    /^Zoom in/,
  ].map((name) => stops.findIndex((stop) => name.test(stop.name)));
  expect(landmarks).not.toContain(-1);
  expect(landmarks).toEqual(landmarks.toSorted((a, b) => a - b));
  expect(stops.filter(({ name }) => name.startsWith("Fixed: "))).toHaveLength(
    1,
  );
});

test("Hide fixed keeps a row that Space has ticked, and an empty tab says so", async () => {
  const { atReport } = await publish();
  const page = await suite.open({
    ...atReport,
    viewport: { width: 1000, height: 700 },
  });
  await switchNamed(page, "Hide fixed").click();
  await row(page, "Tema A0").click();
  await page.keyboard.press("Space");
  await tickBox(page, "Tema A0", true).waitFor();
  await page.keyboard.press("ArrowDown");
  await expectOpen(page, 2);
  expect((await rowTitles(page))[0]).toBe("Tema A0");
  await screenshot(page, "report-1000");
  await tab(page, "In order").click();
  await see(page, "Nothing listed as in order");
  await expectAccessible(page);
  await screenshot(page, "report-1000-empty");
});
