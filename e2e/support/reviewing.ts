import type { Locator, Page } from "playwright-core";
import { expect } from "vitest";
import { ok } from "../../server/testing/client";
import { button, newEmail, see } from "./page";

const DESK = { viewport: { width: 1280, height: 800 } };

export const field = (within: Page | Locator, name: string) =>
  within.getByRole("textbox", { name, exact: true });

export const saved = (page: Page) => see(page, /^Saved\./);

export async function signInAtDesk(page: Page, server, email: string) {
  await field(page, "E-mail").fill(email);
  await button(page, "Send code").click();
  await field(page, "12-digit code").waitFor();
  await field(page, "12-digit code").fill(await server.lastCode(email));
}

/** A new reviewer follows a link to the check, and signs in. */
export async function openDesk(suite, checkId: string, name = "Ana Pop") {
  const { server } = suite;
  const member = await ok(
    server.provider("POST", "/provider/staff", {
      email: newEmail(),
      name,
      role: "reviewer",
    }),
  );
  const page: Page = await suite.open({
    ...DESK,
    path: `../desk/checks/${checkId}`,
  });
  await signInAtDesk(page, server, member.email);
  await button(page, "New finding").waitFor();
  return { page, member };
}

export async function openFile(page: Page, fileName: string) {
  await page
    .getByRole("navigation")
    .getByText(fileName, { exact: true })
    .click();
  return page.getByRole("region", { name: fileName, exact: true });
}

/** Between two points, each in fractions of the element. */
export async function dragOver(element: Locator, from, to) {
  const { mouse } = element.page();
  const { x, y, width, height } = await element.boundingBox();
  await mouse.move(x + from.x * width, y + from.y * height);
  await mouse.down();
  await mouse.move(x + to.x * width, y + to.y * height, { steps: 3 });
  await mouse.up();
}

/** Drags from one word to another, on a page of the file that is in view. */
export async function dragWords(
  page: Page,
  server,
  file,
  number: number,
  ...ends: string[]
) {
  const { words } = await ok(
    server.provider(
      "GET",
      `/provider/documents/${file.id}/pages/${number}/words`,
    ),
  );
  const picture = page
    .getByRole("region", { name: file.fileName })
    .getByRole("img", { name: new RegExp(` ${number}$`) });
  await picture.and(page.locator("[aria-busy=false]")).waitFor();
  const [from, to] = ends.map((end) => {
    const { x, y, width, height } = words.find(({ text }) => text === end).box;
    return { x: x + width / 2, y: y + height / 2 };
  });
  await dragOver(picture, from, to);
  return picture;
}

/** Gives the open finding its words and closes it, once all its quotes are found. */
export async function finish(page: Page, title: string, quotes = 1) {
  await expect
    .poll(() => page.getByText("Quote found in the file").count(), {
      timeout: 20_000,
    })
    .toBe(quotes);
  await field(page, "Title").fill(title);
  await field(page, "Recommendation").fill("Corectați înainte de depunere.");
  await page.keyboard.press("Control+Enter");
}
