import { expect, test } from "vitest";
import { drawPdf, write } from "../server/reading/testing/fixtures";
import { ok } from "../server/testing/client";
import { choose, wholePdf } from "./support/files";
import { button, foreground, heading, newEmail, see } from "./support/page";
import { publishReport, tickBox } from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();

async function open(options) {
  const page = await suite.open({ ...options, hasTouch: true });
  await page.clock.install();
  return page;
}

/** From now on the page's time passes only when the test says, however slow the machine is. */
const stopTime = async (page) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);

/** Aims once. Unlike a locator's click, each tap then lands on whatever is there. */
async function aimAt(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return (stray = 0) =>
    control.page().touchscreen.tap(x + width / 2 + stray, y + height / 2);
}

async function doubleTap(control) {
  const page = control.page();
  const tap = await aimAt(control);
  await stopTime(page);
  await tap();
  await page.clock.runFor(300);
  await tap(6);
  await page.clock.resume();
}

test("a tap meant for Send does not reach Send anyway, however late that appears", async () => {
  const { server } = suite;
  const email = newEmail();
  const { id } = await server.createCheck({ email });
  await server.requestDocument(id);
  const page = await open({ as: email, path: `checks/${id}` });
  await button(page, /^Upload: /).click();
  const { bytes } = await drawPdf((pdf) => write(pdf, "Cazier", 50, 50), {
    userPassword: "secret",
  });
  await choose(page, { "Cazier.pdf": bytes });
  const upload = new Promise((held) => page.route("**/documents", held));
  const tap = await aimAt(button(page, "Send 1 file"));
  await tap();
  const held = await upload;
  await stopTime(page);
  await held.continue();
  const anyway = button(page, "Send anyway");
  await expect
    .poll(() => page.clock.runFor(1).then(() => anyway.count()))
    .toBe(1);

  await page.clock.runFor(300);
  await tap(12);
  expect(await anyway.isEnabled()).toBe(true);
  const { status } = await ok(server.provider("GET", `/provider/checks/${id}`));
  expect(status).toBe("waiting_for_documents");

  await page.clock.runFor(300);
  await tap();
  await page.clock.resume();
  await heading(page, "Check").waitFor();
});

test("a double tap neither closes the sheet that it opens nor goes through the one that it closes", async () => {
  const { server } = suite;
  const email = newEmail();
  const { id } = await server.createCheck({ email });
  for (let n = 1; n <= 8; n++)
    await server.attach(id, wholePdf(900), `Anexa ${n}.pdf`);
  const page = await open({ as: email, path: `checks/${id}` });
  const sheet = page.getByRole("dialog");
  await doubleTap(button(page, "Delete Anexa 1.pdf"));
  await doubleTap(button(page, "Delete file"));
  await sheet.waitFor({ state: "detached" });
  await expect.poll(() => button(page, /^Delete Anexa/).count()).toBe(7);
  expect(page.url()).toBe(`${server.url}/app/checks/${id}`);

  // A sheet does not outlast its file.
  await button(page, "Delete Anexa 2.pdf").click();
  await sheet.waitFor();
  const { documents } = await ok(
    server.provider("GET", `/provider/checks/${id}`),
  );
  await ok(server.provider("DELETE", `/provider/documents/${documents[1].id}`));
  await foreground(page);
  await expect.poll(() => page.content()).not.toContain("Anexa 2");
});

test("double taps on Sign out end one device, and not the next", async () => {
  const email = newEmail();
  const others = [
    await suite.server.signIn(email),
    await suite.server.signIn(email),
  ];
  const page = await open({ as: email, path: "settings" });
  await button(page, /^Signed-in devices/).click();
  const sheet = page.getByRole("dialog");
  await doubleTap(button(page, /^Sign out: /).nth(1));
  await doubleTap(button(sheet, "Sign out"));
  await see(page, "That device was signed out.");
  await sheet.waitFor({ state: "detached" });
  const answers = await Promise.all(
    others.map(({ call }) => call("GET", "/me")),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test("quick taps on ticks and on Next all count, and so does a key right after a tap", async () => {
  const titles = ["Garanție", "DUAE", "Preț", "Grafic"];
  const { atReport } = await publishReport(
    suite.server,
    titles.map((title) => ({ title })),
  );
  const page = await open(atReport);
  const ticks = [];
  for (const title of titles) ticks.push(await aimAt(tickBox(page, title)));
  await stopTime(page);
  for (const tap of [...ticks, ticks[3]]) await tap();
  await see(page, "fixed 3/4");
  await page.clock.resume();

  await button(page, /Garanție/).click();
  const next = await aimAt(button(page, "Next finding"));
  const back = await aimAt(button(page, "Back"));
  await stopTime(page);
  for (const stray of [0, 3, -3]) await next(stray);
  await see(page, "4 of 4");

  await back();
  await back();
  await page.clock.runFor(100);
  await see(page, "fixed 3/4");
  await button(page, "Back").press("Enter");
  await page.clock.runFor(100);
  await page.getByRole("tablist").waitFor({ state: "detached" });
});
