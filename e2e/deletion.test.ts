import { readFile } from "node:fs/promises";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { pdfOfSize } from "../server/testing/files";
import { objectKeys } from "../server/testing/inventory";
import { unzip } from "../server/testing/unzip";
import {
  button,
  foreground,
  heading,
  inspect,
  newEmail,
  see,
  shown,
  storage,
  storedFileKeys,
} from "./support/page";
import { browserSuite } from "./support/suite";
import { OUTWAIT_MS, trouble } from "./support/trouble";

const suite = browserSuite();
const DUE_SOON = "Reabilitarea și modernizarea rețelei de alimentare cu apă";
const OTHER =
  "Набавка рачунарске опреме и лиценци за потребе основних и средњих школа на територији општине, обликована по партијама";
const CONTENT = pdfOfSize(300_000);
const FILE = "Garanție de participare.pdf";

const confirmField = (page: Page) =>
  page.getByRole("textbox", { name: "Type DELETE to confirm" });

/** A ready check that is due in an hour with an open risk, and an unfinished one. */
async function anAccount() {
  const { server } = suite;
  const email = newEmail();
  const check = await server.createCheck({
    email,
    tenderTitle: DUE_SOON,
    submissionDeadline: new Date(Date.now() + 3_600_000).toISOString(),
    retainUntil: "2033-01-01T00:00:00+02:00",
  });
  await server.createCheck({ email, tenderTitle: OTHER, country: "RS" });
  const report = await server.publish(check.id);
  await server.attach(check.id, CONTENT, FILE);
  return { email, check, quote: report.findings[0].quote };
}

test("one check is chosen, summed up and deleted, and leaves both devices", async () => {
  const { email, check, quote } = await anAccount();
  const other = await suite.open({ as: email, path: `checks/${check.id}/pdf` });
  const page = await suite.open({
    as: email,
    path: "settings",
    timezoneId: "America/New_York",
  });
  const held = async (device: Page) =>
    JSON.stringify([await storage(device), await storedFileKeys(device)]);
  await expect.poll(() => storedFileKeys(other)).not.toEqual([]);
  await expect.poll(() => held(other)).toContain(quote);

  await button(page, /^Delete one check/).click();
  await see(page, OTHER);
  await inspect(page, "delete-choose");
  await button(page, new RegExp(DUE_SOON)).click();
  for (const text of [
    "You may still need",
    /1 .*rejection risk/i,
    "1 file",
    "Until 1 Jan 2033",
  ]) {
    await see(page, text);
  }
  expect(await shown(page, OTHER).count()).toBe(0);
  await inspect(page, "delete-check");
  await confirmField(page).fill("DELETE");
  await button(page, "Delete this check").click();
  await see(page, "The check was deleted");
  await heading(page, "Delete one check").waitFor();
  await inspect(page, "delete-check-done");
  await button(page, "Back").click();
  await button(page, "Back").click();
  await heading(page, "Your checks").waitFor();
  await see(page, OTHER);
  expect(await shown(page, DUE_SOON).count()).toBe(0);

  await foreground(other);
  for (const device of [page, other]) {
    for (const trace of [check.id, check.orderRef, DUE_SOON, quote, FILE]) {
      await expect.poll(() => held(device)).not.toContain(trace);
    }
    expect(await held(device)).toContain(OTHER);
  }
});

test("the download shows progress and unpacks, and a broken one is not saved", async () => {
  const { email, check } = await anAccount();
  const page = await suite.open({ as: email, path: "settings" });
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await page.route(
    "**/me/export",
    async (route) => {
      const whole = await (await route.fetch()).body();
      await route.fulfill({ body: whole.subarray(0, 200_000) });
    },
    { times: 1 },
  );
  await button(page, /^Download my data/).click();
  await see(page, "Your data was not downloaded");
  await inspect(page, "export-failed");
  expect(downloads).toEqual([]);

  const network = await trouble(page, "slow answer", "GET /me/export");
  await button(page, /^Download my data/).click();
  await page
    .getByRole("progressbar", { name: "Downloading your data" })
    .waitFor();
  await inspect(page, "export-running");
  network.release();
  await expect.poll(() => downloads.length, { timeout: 20_000 }).toBe(1);
  expect(downloads[0].suggestedFilename()).toMatch(
    /^Bid Checker data .+\.zip$/,
  );
  const files = await unzip(await readFile(await downloads[0].path()));
  const folder = `${check.orderRef} ${DUE_SOON}`.slice(0, 60).trim();
  expect(files[`${folder}/files/${FILE}`].equals(CONTENT)).toBe(true);
  expect(await storedFileKeys(page)).toEqual([]);
});

test("with a stored file lost, the rest is saved and the deletion form says so", async () => {
  const { context } = suite.server;
  const before = await objectKeys(context);
  const { email } = await anAccount();
  for (const key of await objectKeys(context)) {
    if (key.startsWith("files/") && !before.includes(key))
      await context.objects.remove(key);
  }
  const page = await suite.open({ as: email, path: "settings/delete" });
  await confirmField(page).fill("DELETE");
  const saved = page.waitForEvent("download");
  await button(page, /^Download my data/).click();
  const files = await unzip(await readFile(await (await saved).path()));
  expect(String(files["missing files.txt"])).toContain(FILE);
  await see(page, /could not find some of your files.*lost for good/);
  expect(await confirmField(page).inputValue()).toBe("");
  await button(page, "Delete everything").scrollIntoViewIfNeeded();
  await inspect(page, "export-incomplete");
});

test("after a lost reply the app says that it does not know, also after a reload, and then finds out", async () => {
  const { email } = await anAccount();
  const page = await suite.open({ as: email, path: "settings/delete" });
  await confirmField(page).fill("DELETE");
  const network = await trouble(page, "reply lost", "DELETE /me", {
    staysDown: true,
  });
  await button(page, "Delete everything").click();
  await see(page, "Not confirmed: your data may already be gone");
  await inspect(page, "delete-unconfirmed");
  await page.goto(`${suite.server.url}/app/`);
  await see(page, "Not confirmed: your data may already be gone");
  await inspect(page, "delete-unconfirmed-list");
  network.release();
  await foreground(page);
  await see(page, "Your data was deleted");
  await expect.poll(() => storage(page)).toEqual({});
  expect(network.sent).toBe(1);
});

test("a lost request is reported as nothing deleted, and a changed summary is shown again", async () => {
  const { email } = await anAccount();
  const page = await suite.open({ as: email, path: "settings/delete" });
  await confirmField(page).fill("DELETE");
  const network = await trouble(page, "request lost", "DELETE /me");
  await button(page, "Delete everything").click();
  await network.struck;
  suite.server.clock.advance(OUTWAIT_MS);
  await see(page, "Nothing was deleted");
  await inspect(page, "delete-failed");

  await suite.server.createCheck({ email, tenderTitle: "Comandă nouă" });
  await button(page, "Delete everything").click();
  await see(page, "The summary has changed");
  await see(page, "Comandă nouă");
  await button(page, "Delete everything").scrollIntoViewIfNeeded();
  await inspect(page, "delete-changed");
  await confirmField(page).fill("DELETE");
  await button(page, "Delete everything").click();
  await see(page, "Your data was deleted");
});

test("offline, a file past its date no longer says that it is kept", async () => {
  const { email, check } = await anAccount();
  const page = await suite.open({ as: email, path: `checks/${check.id}` });
  await see(page, "Kept until");
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 91 * 86_400_000);
  await foreground(page);
  await see(page, "Removed after 90 days");
  expect(await button(page, `Delete ${FILE}`).count()).toBe(0);
});
