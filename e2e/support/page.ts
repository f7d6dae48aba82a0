import { fileURLToPath } from "node:url";
import axe from "axe-core";
import type { Locator, Page, Route } from "playwright-core";
import { expect } from "vitest";

/** Code limits are per address, so each test takes one of its own. */
export { newEmail } from "../../server/testing/client";

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole("heading", { name, exact: true });

/** Screens lower in the stack stay in the page, hidden. This finds text on the visible one. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const see = (page: Page, text: string | RegExp) =>
  shown(page, text).first().waitFor();

export const emailField = (page: Page) =>
  page.getByRole("textbox", { name: "E-mail" });

export const codeField = (page: Page) =>
  page.getByRole("textbox", { name: "6-digit code" });

export async function requestCode(page: Page, email: string) {
  await emailField(page).fill(email);
  await button(page, "Send code").click();
  await codeField(page).waitFor();
}

/** Signs in through the two screens. */
export async function signIn(
  page: Page,
  server: { lastCode(email: string): string | Promise<string> },
  email: string,
) {
  await requestCode(page, email);
  await codeField(page).fill(await server.lastCode(email));
  await codeField(page).waitFor({ state: "detached" });
}

export const isApi = (url: URL) =>
  url.protocol === "http:" && !url.pathname.startsWith("/app/");

/** Makes the API unreachable while the app itself still loads, as on a phone. Returns the undo. */
export async function cutOffApi(page: Page) {
  const refuse = (route: Route) => route.abort("internetdisconnected");
  await page.context().route(isApi, refuse);
  return () => page.context().unroute(isApi, refuse);
}

/** The user comes back to the app. */
export const foreground = (page: Page) =>
  page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
  );

export const storage = (page: Page) =>
  page.evaluate(() => Object.fromEntries(Object.entries(localStorage)));

/** The keys of all records in all IndexedDB databases. */
export const storedFileKeys = (page: Page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const records = database.transaction(store).objectStore(store);
        keys.push(...(await done(records.getAllKeys())));
      }
      database.close();
    }
    return keys;
  });

/** How many report PDFs and other files (pages) are stored, for the kinds that have any. */
export async function storedFiles(page: Page) {
  const counts = {};
  for (const key of await storedFileKeys(page)) {
    const kind = key.endsWith(".pdf") ? "reports" : "pages";
    counts[kind] = (counts[kind] ?? 0) + 1;
  }
  return counts;
}

/** For people to look at, so taken only with SCREENSHOTS=1. */
export async function screenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  if (!process.env.SCREENSHOTS) return;
  const file = new URL(`../screenshots/${name}.png`, import.meta.url);
  await page.screenshot({ path: fileURLToPath(file), animations: "disabled" });
}

export async function expectAccessible(page: Page) {
  // A sheet has its role and its full contrast only once it has faded in.
  await expect
    .poll(() => page.locator("[aria-modal]:not([role])").count())
    .toBe(0);
  // Evaluated, because the content security policy refuses an injected script tag.
  if (!(await page.evaluate(() => "axe" in window)))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ["violations"], reporter: "no-passes" }),
  );
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
    ),
  ).toEqual([]);
}

/** At 320 px with text at 200%, no text may stick out sideways. Leaves the page as it was. */
async function expectToHoldLargeText(page: Page, name: string) {
  const before = page.viewportSize();
  const setTextSize = (size: string) =>
    page.evaluate((size) => {
      document.documentElement.style.fontSize = size;
    }, size);
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextSize("200%");
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.querySelectorAll("[dir=auto], input")]
          .filter((node) => {
            const { left, right, width } = node.getBoundingClientRect();
            return width > 0 && (left < -1 || right > innerWidth + 1);
          })
          .map((node) => node.textContent),
      ),
    )
    .toEqual([]);
  await screenshot(page, `${name}-large`);
  await setTextSize("");
  await page.setViewportSize(before);
}

/** A screenshot and axe, then the same state small and with large text. */
export async function inspect(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
  await expectToHoldLargeText(page, name);
}
