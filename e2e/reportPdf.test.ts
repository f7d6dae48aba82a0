import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { drawPdf } from "../server/reading/testing/fixtures";
import { fileForm, ok } from "../server/testing/client";
import { savedPdfs, wholePdf } from "./support/files";
import {
  button,
  cutOffApi,
  emailField,
  foreground,
  inspect,
  newEmail,
  see,
} from "./support/page";
import { publishReport } from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const PDF_CALL = "**/reports/*/pdf";

async function withReport() {
  const email = newEmail();
  const { id } = await suite.server.createCheck({
    email,
    country: "RS",
    tenderRef: "ЈН 12/2027",
  });
  const report = await suite.server.publish(id);
  const page = await suite.open({ as: email, path: `checks/${id}` });
  return { id, report, page };
}

async function openPdf(page) {
  await button(page, "Download PDF").click();
  await button(page, "Share").waitFor();
}

/** What the viewer was given. */
const onScreen = async (page) =>
  Buffer.from(
    await page
      .locator("iframe")
      .evaluate(async ({ src }) => [
        ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
      ]),
  );

test("acceptance 11: the PDF is downloaded and shared, and opens offline afterwards", async () => {
  const { page } = await withReport();
  // Desktop Linux has no share sheet, so this stands where the system's would open.
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type, size }] }) => {
      window.shared = { name, type, size };
    };
  });
  await openPdf(page);
  const pdf = await onScreen(page);
  expect(pdf.toString("latin1", 0, 5)).toBe("%PDF-");
  await button(page, "Share").click();
  expect(await page.evaluate(() => window.shared)).toEqual({
    name: "Bid check ЈН 12-2027.pdf",
    type: "application/pdf",
    size: pdf.length,
  });
  await inspect(page, "pdf");

  await cutOffApi(page);
  await page.reload();
  await see(page, "Showing the saved copy");
  expect((await onScreen(page)).equals(pdf)).toBe(true);
  await inspect(page, "pdf-offline");
});

test("a browser with no share sheet saves the file", async () => {
  const { page } = await withReport();
  await openPdf(page);
  const saving = page.waitForEvent("download");
  await button(page, "Share").click();
  const download = await saving;
  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
  expect(readFileSync(await download.path())).toEqual(await onScreen(page));
});

test("a newer PDF replaces the saved copy; a login page, half a file or a failure never does", async () => {
  const { page, report } = await withReport();
  await openPdf(page);
  const good = await onScreen(page);
  const reopen = async () => {
    await button(page, "Back").click();
    await openPdf(page);
  };

  for (const answer of [
    { contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" },
    { contentType: "application/pdf", body: good.subarray(0, good.length / 2) },
    { status: 502, body: "Bad gateway" },
  ]) {
    await page.route(PDF_CALL, (route) => route.fulfill(answer), { times: 1 });
    await reopen();
    await see(page, "Showing the saved copy");
    expect((await onScreen(page)).equals(good)).toBe(true);
  }

  const own = Buffer.from((await drawPdf(() => {})).bytes);
  const path = `/provider/reports/${report.id}/pdf`;
  await ok(suite.server.provider("PUT", path, fileForm(own, "own.pdf")));
  await suite.server.setFaults([
    { path: "/pdf", error: "unauthorized", times: 1 },
  ]);
  await reopen();
  await expect.poll(async () => (await onScreen(page)).equals(own)).toBe(true);
});

test("with no copy, a failure offers a retry and a 410 gives the removal text", async () => {
  const { page } = await withReport();
  await suite.server.setFaults([
    { path: "/pdf", error: "internal", times: 1 },
    { path: "/pdf", error: "removed" },
  ]);
  await button(page, "Download PDF").click();
  await see(page, "Couldn't load, try again");
  await button(page, "Try again").click();
  await see(page, "Removed after 90 days");
  await inspect(page, "pdf-removed");
  expect(await savedPdfs(page)).toEqual([]);
});

test("a PDF that names a removed file is replaced while it is on the screen", async () => {
  const files = { "Străin.pdf": wholePdf(900) };
  const { atCheck, check, documents } = await publishReport(suite.server, [], {
    files,
  });
  const page = await suite.open(atCheck);
  await openPdf(page);
  const naming = await onScreen(page);
  await ok(
    suite.server.provider(
      "DELETE",
      `/provider/documents/${documents["Străin.pdf"].id}`,
    ),
  );
  await foreground(page);
  await expect
    .poll(async () => (await onScreen(page)).length)
    .toBeLessThan(naming.length);
  expect(await savedPdfs(page)).toEqual([check.id]);
});

test("an open PDF follows a correction as soon as the report would, and is shared with its date once cut off", async () => {
  const { id, page } = await withReport();
  await page.clock.install();
  await openPdf(page);
  const first = await onScreen(page);
  await suite.server.correct(id, [{ title: "Cazier" }, { title: "DUAE" }]);
  await page.clock.fastForward(8_000);
  await expect
    .poll(async () => (await onScreen(page)).length)
    .toBeGreaterThan(first.length);

  await cutOffApi(page);
  await page.clock.fastForward(8_000);
  await see(page, "Showing the saved copy");
  await see(page, /^Last updated/);
  const saving = page.waitForEvent("download");
  await button(page, "Share").click();
  const shared = readFileSync(await (await saving).path());
  expect(shared.equals(await onScreen(page))).toBe(true);
});

test("a refund takes the PDF off the screen and the device", async () => {
  const { id, page } = await withReport();
  await openPdf(page);
  await expect.poll(() => savedPdfs(page)).toEqual([id]);
  await suite.server.refund(id);
  await foreground(page);
  await see(page, "This order was refunded, so its report was withdrawn.");
  expect(await page.locator("iframe").count()).toBe(0);
  await expect.poll(() => savedPdfs(page)).toEqual([]);
});

test("deleting my data takes the PDF too", async () => {
  const { id, page } = await withReport();
  await openPdf(page);
  await expect.poll(() => savedPdfs(page)).toEqual([id]);
  await page.goto(`${suite.server.url}/app/settings/delete`);
  await page.getByRole("textbox").fill("DELETE");
  await button(page, "Delete everything").click();
  await emailField(page).waitFor();
  await expect.poll(() => savedPdfs(page)).toEqual([]);
});
