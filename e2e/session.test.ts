import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import {
  button,
  cutOffApi,
  emailField,
  foreground,
  heading,
  inspect,
  newEmail,
  see,
  shown,
  signIn,
  storage,
} from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const TITLE = "Reabilitarea rețelei de apă";
const MINUTE = 60_000;

const everythingStored = async (page: Page) =>
  JSON.stringify(await storage(page));

async function withSavedList() {
  const email = newEmail();
  await suite.server.createCheck({ email, tenderTitle: TITLE });
  const page = await suite.open({ as: email });
  await expect.poll(() => everythingStored(page)).toContain(TITLE);
  return { page, email };
}

async function secondTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  return tab;
}

async function signOut(page: Page) {
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await emailField(page).waitFor();
}

test("a launch with no server goes straight to the saved list, with no flash of Sign-in", async () => {
  const { page } = await withSavedList();
  await cutOffApi(page);
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawSignIn ||= document.body?.textContent.includes("Send code");
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await see(page, TITLE);
  await see(page, /Last updated \d\d:\d\d/);
  expect(await page.evaluate(() => window.sawSignIn)).toBe(false);
});

test("two tabs share one silent refresh, time after time", async () => {
  const { page, email } = await withSavedList();
  const tabs = [page, await secondTab(page)];
  await see(tabs[1], TITLE);
  let refreshes = 0;
  page.context().on("request", (request) => {
    if (request.url().endsWith("/auth/refresh")) refreshes++;
  });
  await suite.server.setFaults([{ path: "/auth/refresh", delayMs: 300 }]);

  for (const round of [1, 2, 3]) {
    await suite.server.clock.advance(16 * MINUTE);
    await suite.server.createCheck({ email, tenderTitle: `Lotul ${round}` });
    await Promise.all(tabs.map(foreground));
    for (const tab of tabs) await see(tab, `Lotul ${round}`);
    expect(refreshes).toBe(round);
  }
});

test("a refresh that fails on the server's side signs nobody out", async () => {
  const { page } = await withSavedList();
  await suite.server.clock.advance(16 * MINUTE);
  await suite.server.setFaults([
    { path: "/auth/refresh", error: "unavailable" },
  ]);
  await page.reload();
  await see(page, "Couldn't load, try again");
  await see(page, TITLE);
  await suite.server.setFaults([]);
  await button(page, "Try again").click();
  await shown(page, "Couldn't load, try again").waitFor({ state: "hidden" });
  await see(page, TITLE);
});

test("signing out ends the session on the server, empties storage and takes the other tab along", async () => {
  const { page } = await withSavedList();
  const tab = await secondTab(page);
  await see(tab, TITLE);
  const { tokens } = JSON.parse((await storage(page)).session);

  await signOut(page);
  await emailField(tab).waitFor();
  expect(await emailField(page).inputValue()).toBe("");
  await expect.poll(() => storage(page)).toEqual({});
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  await expect
    .poll(
      async () => (await fetch(`${suite.server.url}/me`, { headers })).status,
    )
    .toBe(401);

  const next = newEmail();
  await signIn(page, suite.server, next);
  for (const each of [page, tab])
    await see(each, "No checks for this e-mail yet.");
  expect(await everythingStored(page)).not.toContain(TITLE);
});

test("signing out with no server wipes the device, and ends the session at the next launch", async () => {
  const { page } = await withSavedList();
  const { tokens } = JSON.parse((await storage(page)).session);
  const reconnect = await cutOffApi(page);
  await signOut(page);
  await expect
    .poll(async () => Object.keys(await storage(page)))
    .toEqual([expect.stringMatching(/^sign-out:/)]);
  await reconnect();
  await page.goto(`${suite.server.url}/app/checks`);
  await emailField(page).waitFor();
  await expect.poll(() => storage(page)).toEqual({});
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  expect((await fetch(`${suite.server.url}/me`, { headers })).status).toBe(401);
});

test("an expired session returns to Sign-in with the address filled in and the cache gone", async () => {
  const { page, email } = await withSavedList();
  await suite.server.clock.advance(61 * 24 * 60 * MINUTE);
  await foreground(page);
  await see(page, "Your session has ended");
  expect(await emailField(page).inputValue()).toBe(email);
  await inspect(page, "sign-in-expired");
  expect(Object.keys(await storage(page))).toEqual(["session"]);

  await page.reload();
  expect(await emailField(page).inputValue()).toBe(email);
  await signIn(page, suite.server, email);
  await heading(page, "Your checks").waitFor();
  await see(page, TITLE);
});
