import { expect, test } from "vitest";
import {
  button,
  cutOffApi,
  foreground,
  newEmail,
  screenshot,
  see,
  signIn,
  storage,
} from "./support/page";
import {
  publishReport,
  row,
  storedKeys,
  switchNamed,
  tickBox,
} from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const publish = () =>
  publishReport(suite.server, [{ title: "Garanție" }, { title: "DUAE" }]);

test("acceptance 8: a tick made offline shows on the web within 30 s of reconnecting", async () => {
  const { atReport, atFinding } = await publish();
  const [phone, web] = [
    await suite.open(atFinding(0)),
    await suite.open(atReport),
  ];
  await tickBox(web, "Garanție", false).waitFor();
  await switchNamed(phone, "Fixed").waitFor();
  await phone.context().setOffline(true);
  await switchNamed(phone, "Fixed").click();
  await switchNamed(phone, "Fixed", true).waitFor();
  await see(phone, "Waiting to sync");

  await phone.context().setOffline(false);
  await tickBox(web, "Garanție", true).waitFor({ timeout: 30_000 });
  await see(phone, "Marked fixed on the web");
});

test("acceptance 9: an untick on the web shows when the app comes to the foreground", async () => {
  const { atReport, ticks } = await publish();
  const phone = await suite.open(atReport);
  // With no polling, nothing but the foreground can make the phone ask.
  await phone.addInitScript("window.setInterval = () => 0");
  await phone.reload();
  await tickBox(phone, "Garanție").click();
  await expect.poll(ticks).toEqual([true, null]);
  const web = await suite.open(atReport);
  await tickBox(web, "Garanție", true).click();
  await expect.poll(ticks).toEqual([false, null]);

  await tickBox(phone, "Garanție", true).waitFor();
  await foreground(phone);
  await tickBox(phone, "Garanție", false).waitFor();
  await see(phone, "A newer change on the web marked “Garanție” not fixed.");
  await screenshot(phone, "report-overridden");
});

test("an offline tick gives way to a newer change, and the user is told", async () => {
  const { atReport, tickElsewhere, ticks } = await publish();
  const page = await suite.open(atReport);
  await row(page, "DUAE").waitFor();
  const reconnect = await cutOffApi(page);
  await tickBox(page, "DUAE").click();
  await tickElsewhere(1, false);
  await reconnect();
  await see(page, "A newer change in the app marked “DUAE” not fixed.");
  await tickBox(page, "DUAE", false).waitFor();
  expect(await ticks()).toEqual([null, false]);
});

test("the visible report is polled with its ETag, and a tick rewrites only its own key", async () => {
  const { atReport, ticks } = await publish();
  const page = await suite.open(atReport);
  await page.waitForResponse((answer) => answer.status() === 304);
  await expect.poll(() => storedKeys(page, 'data:["check"')).toHaveLength(2);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.written = new Set();
    Storage.prototype.setItem = function (key, value) {
      if (!key.startsWith("cache:at:"))
        window.written.add(key.replace(/^tick:.*/, "tick:"));
      setItem.call(this, key, value);
    };
  });
  await page.route("**/reports/*", (route) => route.abort());
  // A list or check that refreshes by itself would be stored too.
  await page.route(/\/checks(\/[\w-]+)?$/, (route) => route.abort());
  await tickBox(page, "DUAE").click();
  await expect.poll(ticks).toEqual([null, true]);
  await row(page, "DUAE").click();
  await see(page, "Marked fixed");
  expect(await page.evaluate(() => [...window.written])).toEqual(["tick:"]);

  // The answer outlives a restart, and goes once the stored report holds the tick.
  await page.reload();
  await switchNamed(page, "Fixed", true).waitFor();
  await page.unroute("**/reports/*");
  await foreground(page);
  await expect.poll(() => storedKeys(page, "tick:")).toEqual([]);
  await switchNamed(page, "Fixed", true).waitFor();
});

test("two tabs tick offline with storage full, and every tick survives", async () => {
  const { atReport, ticks } = await publish();
  const first = await suite.open(atReport);
  const second = await first.context().newPage();
  await second.goto(first.url());
  for (const page of [first, second]) await row(page, "DUAE").waitFor();
  const reconnect = await cutOffApi(first);
  await first.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1; ) {
      try {
        localStorage.setItem(`cache:${key++}`, "x".repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await tickBox(first, "Garanție").click();
  await tickBox(second, "DUAE").click();
  await expect.poll(() => storedKeys(first, "tick:")).toHaveLength(2);

  await second.close();
  await first.reload();
  await reconnect();
  await expect.poll(ticks, { timeout: 30_000 }).toEqual([true, true]);
});

test("the card's count follows an offline tick, and a list that is newer than the report", async () => {
  const { atReport, tickElsewhere } = await publish();
  const page = await suite.open(atReport);
  await page.route("**/tick", (route) => route.abort());
  await tickBox(page, "DUAE").click();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await see(page, "1 open rejection risk");

  await tickElsewhere(0, true);
  await foreground(page);
  await see(page, "No open rejection risks");
});

test("an unsent tick waits through an expired session for the same address", async () => {
  const { atReport, email, ticks } = await publish();
  const page = await suite.open(atReport);
  await row(page, "DUAE").waitFor();
  const { tokens } = JSON.parse((await storage(page)).session);
  await suite.server.call("POST", "/auth/sign-out", {
    refreshToken: tokens.refreshToken,
  });
  await tickBox(page, "DUAE").click();
  await button(page, "Send code").waitFor();
  await expect.poll(() => storedKeys(page, "cache:")).toEqual([]);
  expect(await storedKeys(page, "tick:")).toHaveLength(1);

  await signIn(page, suite.server, email);
  await expect.poll(ticks).toEqual([null, true]);
});

test("a check that leaves the list takes its report and unsent ticks along", async () => {
  const { atReport, check } = await publish();
  const page = await suite.open(atReport);
  await suite.server.setFaults([{ path: "/tick", error: "unavailable" }]);
  await tickBox(page, "DUAE").click();
  await expect.poll(() => storedKeys(page, "tick:")).toHaveLength(1);
  await suite.server.provider("PATCH", `/provider/checks/${check.id}`, {
    email: newEmail(),
  });
  await foreground(page);
  await see(page, "Not available for this address");
  await expect
    .poll(async () => JSON.stringify(await storage(page)))
    .not.toContain(check.id);
});
