// A browser profile that a release left must open whole for good.
import { createHash } from "node:crypto";
import { describe, expect, test } from "vitest";
import { ok } from "../server/testing/client";
import { openRelease, VERSIONS } from "../server/testing/releases";
import {
  button,
  cutOffApi,
  emailField,
  foreground,
  see,
  storage,
  storedFileKeys,
} from "./support/page";
import { storedKeys, tickBox } from "./support/report";
import { browserSuite } from "./support/suite";

describe.each(VERSIONS)("release %s", async (version) => {
  const { recording, contents, answerTo, readDump, restoredParts } =
    openRelease(version);
  const parts = await restoredParts();
  const suite = browserSuite({ parts });

  const { checkId, reportId } = recording;
  const { ticks, deletions, savedFiles, excerpts } = contents.browser;
  const findings = answerTo(`/reports/${reportId}`).findings.map((one) => ({
    number: one.order + 1,
    ...one,
  }));
  const [onPage] = findings;
  const unsent = findings.filter(({ number }) => number in ticks);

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
      `${checkId}|${unsent[0].id}|ofertant@|cache:|push:|deletion:`,
    );
    await expect
      .poll(async () => JSON.stringify(await storage(page)))
      .not.toMatch(ofTheUser);
  }

  test("offline it shows all that was saved; online the ticks arrive and the deletions are settled", async () => {
    const { page, go, reconnect } = await openOffline();
    await go("checks");
    for (const { tenderTitle } of answerTo("/checks").checks)
      await see(page, tenderTitle);
    if (deletions.length > 0) await see(page, /^Not confirmed: /);

    for (const { number, title, quote, recommendation } of [
      onPage,
      ...unsent,
    ]) {
      await go(`checks/${checkId}/findings/${number}`);
      for (const text of [title, quote, recommendation]) await see(page, text);
    }
    for (const [number, text] of Object.entries(excerpts)) {
      await go(`checks/${checkId}/findings/${number}`);
      await see(page, text);
    }
    await go(`checks/${checkId}/findings/${onPage.number}/page`);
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
    for (const { number, title } of unsent)
      await tickBox(page, title, ticks[number]).waitFor();
    await tickBox(page, onPage.title, false).waitFor();

    const { call } = await suite.server.signIn("ofertant@example.com");
    const ticksOnServer = async () =>
      (await ok(call("GET", `/reports/${reportId}`))).findings
        .filter(({ number }) => number in ticks)
        .map(({ tick }) => tick);
    expect(await ticksOnServer()).toMatchObject(unsent.map(({ tick }) => tick));
    const methods = [];
    page.on("request", (request) => methods.push(request.method()));
    await reconnect();
    await foreground(page);
    for (const { kind, arrived } of deletions) {
      await see(page, `The ${kind} was ${arrived ? "" : "not "}deleted`);
      if (!arrived) await button(page, "OK").click();
    }
    await expect
      .poll(ticksOnServer, { timeout: 30_000 })
      .toMatchObject(
        unsent.map(({ number }) => ({ fixed: ticks[number], source: "web" })),
      );
    await expect.poll(() => storedKeys(page, "deletion:")).toEqual([]);
    expect(methods).not.toContain("DELETE");
    await go(`checks/${checkId}/findings/${unsent[0].number}`);
    await see(page, "Marked fixed on the web");

    await go("settings");
    await button(page, "Sign out").click();
    await button(page.getByRole("dialog"), "Sign out").click();
    await expectWiped(page);
  });

  test("signing out at the first launch warns of the ticks, and wipes all that was stored", async () => {
    const { page, go } = await openOffline();
    expect(await storedFileKeys(page)).toHaveLength(savedFiles);
    await go("settings");
    await button(page, "Sign out").click();
    await see(page, new RegExp(`^${unsent.length} tick.* not been sent yet`));
    await button(page, "Sign out anyway").click();
    await expectWiped(page);
  });
});
