// A browser profile that release 1.0 left must open whole for good.
import { createHash } from "node:crypto";
import { expect, test } from "vitest";
import { ok } from "../server/testing/client";
import {
  readDump,
  recording,
  restoredParts,
} from "../server/testing/firstRelease";
import {
  button,
  cutOffApi,
  emailField,
  foreground,
  see,
  storage,
  storedFileKeys,
} from "./support/page";
import { tickBox } from "./support/report";
import { browserSuite } from "./support/suite";

const parts = await restoredParts();
const suite = browserSuite({ parts });

const { checkId, reportId, answers } = recording;
const answerTo = (path) => answers.find((one) => one.path === path).body;
const { findings } = answerTo(`/reports/${reportId}`);
const [onPage, tickedOffline] = findings;

async function openOffline() {
  const origin = { origin: suite.server.url, ...readDump("browser") };
  // Outside the app, so that it first starts with the network cut and the clock set.
  const page = await suite.open({
    path: "../health",
    storageState: { cookies: [], origins: [origin] },
  });
  await page.clock.setSystemTime(parts.now());
  const reconnect = await cutOffApi(page);
  const go = (path) => page.goto(`${suite.server.url}/app/${path}`);
  return { page, go, reconnect };
}

async function expectWiped(page) {
  await emailField(page).waitFor();
  await expect.poll(() => storedFileKeys(page)).toEqual([]);
  const ofTheUser = new RegExp(
    `${checkId}|${tickedOffline.id}|ofertant@|cache:|push:`,
  );
  await expect
    .poll(async () => JSON.stringify(await storage(page)))
    .not.toMatch(ofTheUser);
}

test("offline it shows the checks, report, tick, page and PDF; online the tick arrives", async () => {
  const { page, go, reconnect } = await openOffline();
  await go("checks");
  for (const { tenderTitle } of answerTo("/checks").checks)
    await see(page, tenderTitle);

  for (const { id, title, quote, recommendation } of findings) {
    await go(`checks/${checkId}/findings/${id}`);
    for (const text of [title, quote, recommendation].filter(Boolean))
      await see(page, text);
  }
  await go(`checks/${checkId}/findings/${onPage.id}/page`);
  const picture = page.getByRole("img", {
    name: "Page 1, with the quote highlighted",
  });
  await picture.first().waitFor();

  await go(`checks/${checkId}/pdf`);
  const pdf = await page
    .locator("iframe")
    .evaluate(async ({ src }) => [
      ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
    ]);
  expect(createHash("sha256").update(Buffer.from(pdf)).digest("hex")).toBe(
    answerTo(`/reports/${reportId}/pdf`).sha256,
  );

  await go(`checks/${checkId}/report`);
  await tickBox(page, tickedOffline.title, true).waitFor();
  await tickBox(page, onPage.title, false).waitFor();

  const { call } = await suite.server.signIn("ofertant@example.com");
  const tickOnServer = async () =>
    (await ok(call("GET", `/reports/${reportId}`))).findings[1].tick;
  expect(await tickOnServer()).toBe(null);
  await reconnect();
  await foreground(page);
  await expect
    .poll(tickOnServer, { timeout: 30_000 })
    .toMatchObject({ fixed: true, source: "web" });
  await go(`checks/${checkId}/findings/${tickedOffline.id}`);
  await see(page, "Marked fixed on the web");

  await go("settings");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expectWiped(page);
});

test("signing out at the first launch warns of the tick, and wipes all that 1.0 stored", async () => {
  const { page, go } = await openOffline();
  expect(await storedFileKeys(page)).toHaveLength(2);
  await go("settings");
  await button(page, "Sign out").click();
  await see(page, "1 tick has not been sent yet");
  await button(page, "Sign out anyway").click();
  await expectWiped(page);
});
