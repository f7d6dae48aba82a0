import type { Page } from "playwright-core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { version } from "../mobile/package.json";
import {
  button,
  emailField,
  foreground,
  heading,
  inspect,
  newEmail,
  screenshot,
  see,
  shown,
  signIn,
  storage,
  storedFiles,
} from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite({ env: { STORAGE_COUNTRY: "RO" } });
const READY = "Reabilitarea și modernizarea rețelei de alimentare cu apă";
const WAITING =
  "Набавка рачунарске опреме и лиценци за потребе основних и средњих школа на територији општине, обликована по партијама";

const confirmField = (page: Page) =>
  page.getByRole("textbox", { name: "Type DELETE to confirm" });
const deleteButton = (page: Page) => button(page, "Delete everything");

/** A ready check with a file and a tick that the law keeps a record of, and an unfinished one. */
async function fullAccount() {
  const { server } = suite;
  const email = newEmail();
  const kept = await server.createCheck({
    email,
    tenderTitle: READY,
    retainUntil: "2099-06-15T12:00:00Z",
  });
  await server.createCheck({ email, tenderTitle: WAITING, country: "RS" });
  const photo = await sharp({
    create: { width: 40, height: 60, channels: 3, background: "white" },
  })
    .png()
    .toBuffer();
  const file = await server.attach(kept.id, photo, "Garanție.png");
  const report = await server.publish(kept.id, [
    { documentName: "Garanție.png" },
  ]);
  const { call } = await server.signIn(email);
  await call("PUT", `/findings/${report.findings[0].id}/tick`, {
    fixed: true,
    updatedAt: new Date().toISOString(),
  });
  return { email, kept, file, call, finding: report.findings[0] };
}

async function readyToDelete() {
  const account = await fullAccount();
  const page = await suite.open({ as: account.email, path: "settings/delete" });
  await confirmField(page).fill("DELETE");
  return { ...account, page };
}

async function expectWiped(page: Page) {
  await see(page, "Your data was deleted");
  expect(await emailField(page).inputValue()).toBe("");
  await expect.poll(() => storage(page)).toEqual({});
  await expect.poll(() => storedFiles(page)).toEqual({});
}

test("Settings shows the address, retention, version and the legal texts", async () => {
  const email =
    "departamentul.de.achizitii.publice.si.licitatii@constructii-exemplu.example.com";
  const page = await suite.open({ as: email });
  await button(page, "Settings").click();
  await see(
    page,
    "stored encrypted in Romania (EU) and deleted 90 days after upload",
  );
  for (const text of [email, `Bid Checker ${version}`, "is not legal advice"]) {
    await see(page, text);
  }
  await inspect(page, "settings");

  for (const [title, phrase] of [
    ["Terms of use", "it never submits a bid"],
    ["Privacy", "no ads, no analytics and no crash reports"],
    ["Disclaimer", "Only the contracting authority decides"],
  ]) {
    await button(page, title).click();
    await see(page, phrase);
    await inspect(page, `legal-${title.split(" ")[0].toLowerCase()}`);
    await button(page, "Back").click();
  }

  await button(page, "Sign out").click();
  await page.getByRole("dialog").waitFor();
  await inspect(page, "sign-out");
  await button(page, "Stay signed in").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  expect(await storage(page)).toHaveProperty("session");
});

test("acceptance 12: deleting with the typed confirmation returns to Sign-in, and files can no longer be fetched", async () => {
  const { email, kept, file, call, finding } = await fullAccount();
  const fetchFile = async () => [
    (await call("GET", `/documents/${file.id}`)).status,
    (await suite.server.provider("GET", `/provider/documents/${file.id}`))
      .status,
  ];
  expect(await fetchFile()).toEqual([200, 200]);

  // The device holds a report, its PDF and a page before the deletion.
  const page = await suite.open({ as: email, path: `checks/${kept.id}/pdf` });
  await expect.poll(() => storedFiles(page)).toHaveProperty("reports");
  const app = `${suite.server.url}/app`;
  await page.goto(`${app}/checks/${kept.id}/findings/${finding.number}/page`);
  await expect.poll(() => storedFiles(page)).toHaveProperty("pages");
  await expect
    .poll(async () => JSON.stringify(await storage(page)))
    .toContain(finding.quote);
  await page.goto(app);
  await button(page, "Settings").click();
  await button(page, /^Delete my data/).click();
  for (const text of [
    "This cannot be undone",
    "2 checks",
    "1 file",
    "1 tick",
    "Your account",
    "1 check is not finished",
    WAITING,
    `Order ${kept.orderRef}`,
    "Until 15 Jun 2099",
  ]) {
    await see(page, text);
  }
  await inspect(page, "delete");

  for (const typed of ["", "DELET", "DELETE IT", "delete"]) {
    await confirmField(page).fill(typed);
    expect(await deleteButton(page).isDisabled()).toBe(true);
  }
  await see(page, "Type it in capital Latin letters");
  await confirmField(page).fill("  DELETE ");
  await deleteButton(page).scrollIntoViewIfNeeded();
  await inspect(page, "delete-confirmed");
  await deleteButton(page).click();

  await expectWiped(page);
  await see(page, "2 checks, 1 file and 1 tick are gone");
  await see(page, kept.orderRef);
  await inspect(page, "deleted");
  expect(await fetchFile()).toEqual([401, 404]);
  expect(await page.evaluate(() => caches.keys())).toEqual([]);

  await signIn(page, suite.server, email);
  await see(page, "No checks for this e-mail yet.");
});

test("offline, the button is disabled and nothing is deleted later", async () => {
  const { page, call } = await readyToDelete();
  await page.context().setOffline(true);
  await see(page, "Deleting needs a connection");
  expect(await deleteButton(page).isDisabled()).toBe(true);
  await deleteButton(page).scrollIntoViewIfNeeded();
  await inspect(page, "delete-offline");

  const reloaded = page.waitForResponse("**/me/holdings");
  await page.context().setOffline(false);
  expect((await reloaded).status()).toBe(200);
  expect(await deleteButton(page).isEnabled()).toBe(true);
  expect((await call("GET", "/checks")).body.checks).toHaveLength(2);
});

test("nothing can be deleted before the server has said what would go", async () => {
  await suite.server.setFaults([
    { path: "/me/holdings", error: "internal", delayMs: 1000, times: 1 },
  ]);
  const page = await suite.open({ as: newEmail(), path: "settings/delete" });
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await screenshot(page, "delete-loading");
  await see(page, "Couldn't load, try again");
  expect(await confirmField(page).count()).toBe(0);
  await inspect(page, "delete-unloaded");
  await button(page, "Try again").click();
  await see(page, "No order record has to be kept by law.");
});

test("a second device wipes itself on its next call, even after the address signed in afresh", async () => {
  const { page, email } = await readyToDelete();
  const other = await suite.open({ as: email });
  await expect
    .poll(async () => JSON.stringify(await storage(other)))
    .toContain(READY);

  await deleteButton(page).click();
  await expectWiped(page);
  await signIn(page, suite.server, email);
  await heading(page, "Your checks").waitFor();

  await foreground(other);
  await expectWiped(other);
  await other.goBack();
  expect(await shown(other, READY).count()).toBe(0);
});
