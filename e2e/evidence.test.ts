import type { Page } from "playwright-core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createProviderClient } from "../server/provider-client/providerClient";
import { writeBidPdf } from "../server/samples/bidPdf";
import { loadSamples, SAMPLE_EMAIL } from "../server/samples/load";
import { writeScan } from "../server/samples/scan";
import {
  button,
  cutOffApi,
  foreground,
  inspect,
  newEmail,
  screenshot,
  see,
  shown,
  storedFiles,
} from "./support/page";
import {
  highlight,
  highlighted,
  highlightInView,
  picture,
} from "./support/pages";
import { publishReport, row, switchNamed, tickBox } from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const QUOTE = "Garanția este valabilă 60 de zile";

async function publish() {
  const filler = "Ofertantul respectă cerințele caietului de sarcini.\n\n";
  const pages = ["Prima pagină", `${filler.repeat(22)}${QUOTE}`, "A treia"];
  const photo = await sharp({
    create: { width: 900, height: 600, channels: 3, background: "#d8d2c4" },
  })
    .jpeg()
    .toBuffer();
  return publishReport(
    suite.server,
    [{ page: 2 }, { documentName: "Formular.jpg", page: null }],
    {
      files: { "Oferta.pdf": await writeBidPdf(pages), "Formular.jpg": photo },
    },
  );
}

const savedPages = async (page: Page) => (await storedFiles(page)).pages ?? 0;

test("on the samples: open a report, read a finding, see it on the page, tick it", async () => {
  const { url, providerToken } = suite.server;
  await loadSamples(createProviderClient(url, providerToken));
  const page = await suite.open({ as: SAMPLE_EMAIL });
  await row(page, "Reabilitarea termică").click();
  await button(page, "Open report").click();
  const title = "Garanția de participare este sub suma cerută";
  await row(page, title).waitFor();
  await inspect(page, "report");

  await row(page, title).click();
  await see(page, "să plătească suma de 20.000 lei");
  await see(page, "Fișa de date cere o garanție de 25.000 lei.");
  await see(page, "Quote found on page 2");
  await see(page, "The tender requires");
  await inspect(page, "finding");

  await row(page, "Page 2").last().click();
  await see(page, /Page 2 of \d/);
  await expect.poll(() => highlightInView(page)).toBe(true);
  await inspect(page, "document-page");
  await button(page, "Back").click();
  await switchNamed(page, "Fixed").click();
  await see(page, "Marked fixed on the web");
  await screenshot(page, "finding-fixed");
  await button(page, "Back").click();
  await tickBox(page, title, true).waitFor();
  await see(page, /fixed 1\/\d/);
  await screenshot(page, "report-ticked");
});

test("a page opens at the highlight, zooms, turns, and works offline once seen", async () => {
  const { atFinding } = await publish();
  const page = await suite.open(atFinding(0));
  await expect.poll(() => highlightInView(page)).toBe(true);
  await inspect(page, "finding-preview");
  await button(page, "See on the page").click();
  await see(page, "Page 2 of 3");
  await expect.poll(() => highlightInView(page)).toBe(true);
  const { width } = await highlight(page).boundingBox();
  await button(page, "Zoom in").click();
  await expect
    .poll(async () => (await highlight(page).boundingBox()).width / width)
    .toBeCloseTo(1.5, 1);
  await expect.poll(() => highlightInView(page)).toBe(true);
  await screenshot(page, "document-page-zoomed");

  await button(page, "Previous page").click();
  await picture(page, "Page 1").waitFor();
  expect(await button(page, "Previous page").isDisabled()).toBe(true);
  await button(page, "Back to the quote").click();
  await expect.poll(() => highlightInView(page)).toBe(true);

  await cutOffApi(page);
  await page.reload();
  await highlighted(page, 2).waitFor();
  await button(page, "Next page").click();
  await see(page, "No connection");
  await inspect(page, "document-page-offline");
});

test("a picture is shown with no claim that the quote was found", async () => {
  const { atFinding } = await publish();
  const page = await suite.open(atFinding(1));
  await see(page, "The quote could not be checked against this file.");
  expect(await shown(page, "Quote found").count()).toBe(0);
  await inspect(page, "finding-unverified");
  await button(page, "See the document").click();
  const { width, height } = await picture(page, "Page 1").boundingBox();
  expect(width / height).toBeCloseTo(1.5);
});

test("a photo that was taken sideways is page 1, and stands upright", async () => {
  const text = `Banca se obligă să plătească la prima cerere scrisă a autorității contractante.\n\n${QUOTE} de la data depunerii ofertei.`;
  const photo = await sharp(await writeScan(text, 0.3))
    .rotate(90)
    .toBuffer();
  const { atFinding } = await publishReport(
    suite.server,
    [{ documentName: "Garanție.jpg", page: null }],
    { files: { "Garanție.jpg": photo } },
  );
  const page = await suite.open(atFinding(0));
  async function expectUpright(name) {
    await expect.poll(() => highlightInView(page)).toBe(true);
    for (const part of [highlighted(page, 1), highlight(page)]) {
      const { width, height } = await part.boundingBox();
      expect(width).toBeGreaterThan(height);
    }
    await screenshot(page, name);
  }
  await see(page, "Quote found on page 1");
  expect(await shown(page, "No page").count()).toBe(0);
  await button(page, "See the document").scrollIntoViewIfNeeded();
  await expectUpright("finding-photo");
  await button(page, "See the document").click();
  await see(page, "Page 1 of 1");
  await expectUpright("document-page-photo");
});

async function openWithSavedPage() {
  const published = await publish();
  const page = await suite.open(published.atFinding(0));
  await highlighted(page, 2).waitFor();
  expect(await savedPages(page)).toBe(1);
  return { ...published, page };
}

test("a file removed on another device loses its pages, and the quote stays", async () => {
  const { page, call, documents } = await openWithSavedPage();
  await call("DELETE", `/documents/${documents["Oferta.pdf"].id}`);
  await foreground(page);
  await see(page, "Removed at your request");
  await see(page, QUOTE);
  expect(await button(page, "See on the page").count()).toBe(0);
  await expect.poll(() => savedPages(page)).toBe(0);
  await inspect(page, "finding-removed");
});

test("turning to a page of a file removed meanwhile says so and drops the others", async () => {
  const { page, call, documents } = await openWithSavedPage();
  await button(page, "See on the page").click();
  await highlighted(page, 2).waitFor();
  await call("DELETE", `/documents/${documents["Oferta.pdf"].id}`);
  await button(page, "Next page").dispatchEvent("click");
  await see(page, "Removed at your request");
  await expect.poll(() => savedPages(page)).toBe(0);
  await inspect(page, "document-page-removed");
});

test("deleting the file in Check detail takes its pages", async () => {
  const { page } = await openWithSavedPage();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await button(page, "Delete Oferta.pdf").click();
  await button(page, "Delete file").click();
  await see(page, "Removed at your request");
  await expect.poll(() => savedPages(page)).toBe(0);
});

test("pages go after 90 days, also offline", async () => {
  const { page } = await openWithSavedPage();
  await cutOffApi(page);
  await page.clock.install({ time: Date.now() + 91 * 86_400_000 });
  await page.reload();
  await see(page, "Removed after 90 days");
  await expect.poll(() => savedPages(page)).toBe(0);
});

test.each([
  ["a refund", ({ check }) => suite.server.refund(check.id)],
  [
    "a corrected address",
    ({ check }) =>
      suite.server.provider("PATCH", `/provider/checks/${check.id}`, {
        email: newEmail(),
      }),
  ],
  ["the account's deletion", ({ call }) => call("DELETE", "/me")],
])("pages go with %s", async (_, happen) => {
  const opened = await openWithSavedPage();
  await happen(opened);
  await foreground(opened.page);
  await expect.poll(() => savedPages(opened.page)).toBe(0);
  await shown(opened.page, QUOTE).waitFor({ state: "detached" });
});
