import { expect, test } from "vitest";
import { flushMail, newsTo } from "../server/testing/news";
import {
  button,
  codeField,
  foreground,
  heading,
  inspect,
  newEmail,
  requestCode,
  see,
  signIn,
  storage,
} from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite({
  smtp: true,
  env: { PUBLIC_URL: "https://bids.example.com" },
});
const TITLE = "Одржавање јавне расвете на територији општине";
const banner = (page, sentence = /./) =>
  button(page.getByRole("log"), sentence);

async function listening(prepare = async (_id) => {}) {
  const email = newEmail();
  const { id } = await suite.server.createCheck({ email, tenderTitle: TITLE });
  await prepare(id);
  const page = await suite.open({ as: email });
  await expect.poll(() => storage(page)).toHaveProperty("push:cursor");
  return { id, email, page };
}

/** Has the app look for events now, and waits until it has dealt with the answer. */
async function lookTwice(page) {
  let looks = 0;
  page.on("request", (request) => {
    if (request.url().includes("/notifications")) looks++;
  });
  await expect
    .poll(() => foreground(page).then(() => looks))
    .toBeGreaterThan(1);
}

test("acceptance 4: a new request notifies, and a tap opens Check detail with it listed", async () => {
  const { id, page } = await listening();
  await suite.server.requestDocument(id, {
    label: "Потврда о измиреним порезима",
  });
  await banner(page, /Your check needs documents\./).click();
  await heading(page, "Check").waitFor();
  await button(page, "Upload: Потврда о измиреним порезима").waitFor();
  await button(page, "Back").click();
  await heading(page, "Your checks").waitFor();
});

test("a ready report opens the Report from any screen, and the list follows by itself", async () => {
  const { id, page } = await listening();
  await button(page, "Settings").click();
  await suite.server.publish(id);
  await foreground(page);
  await banner(page, /Your report is ready\./).click();
  await see(page, "Garanția de participare expiră prea devreme");
  expect(page.url()).toContain(`checks/${id}/report`);
  await button(page, "Back").click();
  await button(page, "Back").click();
  await see(page, "1 open rejection risk");
});

test("a tap on a ready report that was refunded since ends at the refund notice", async () => {
  const { id, page } = await listening();
  await suite.server.publish(id);
  await foreground(page);
  await see(page, "1 open rejection risk");
  await page.route("**/notifications?*", (route) => route.abort());
  await suite.server.refund(id);
  await banner(page, /Your report is ready\./).click();
  await see(page, "The check has ended");
  expect(page.url()).toMatch(new RegExp(`checks/${id}$`));
});

test("neither a sign-in nor a reload replays what was already told", async () => {
  const { id, page } = await listening((id) =>
    suite.server.requestDocument(id),
  );
  await lookTwice(page);
  expect(await banner(page).count()).toBe(0);

  await suite.server.refund(id);
  await foreground(page);
  await see(page, "Your order was refunded.");
  await inspect(page, "notification");
  await page.reload();
  await lookTwice(page);
  expect(await banner(page).count()).toBe(0);
});

test("the Settings toggle is the account's choice, and a failed change shows", async () => {
  const { id, email, page } = await listening();
  const other = await suite.server.signIn(email);
  const wanted = async () => (await other.call("GET", "/me")).body.pushEnabled;
  const toggle = page.getByRole("switch", { name: "Notifications" });
  await button(page, "Settings").click();

  await suite.server.setFaults([
    { method: "PATCH", error: "rate_limited", times: 1 },
  ]);
  await toggle.click();
  await see(page, "Notifications were not changed.");
  await expect.poll(() => toggle.isChecked()).toBe(true);

  await toggle.click();
  await expect.poll(wanted).toBe(false);
  await suite.server.requestDocument(id);
  await toggle.click();
  await expect.poll(wanted).toBe(true);
  await lookTwice(page);
  expect(await banner(page).count()).toBe(0);
});

test("five notifications at once all get their turn, and a status hides no deadline", async () => {
  const { id, email, page } = await listening();
  await page.route("**/notifications?*", (route) => route.abort());
  await suite.server.provider("PATCH", `/provider/checks/${id}`, {
    submissionDeadline: "15.03.2090 15:00",
  });
  await suite.server.requestDocument(id);
  for (const number of [1, 2, 3]) {
    const tenderTitle = `Reabilitarea și modernizarea Școlii Gimnaziale nr. ${number}`;
    await suite.server.publish(
      (await suite.server.createCheck({ email, tenderTitle })).id,
    );
  }
  await page.unroute("**/notifications?*");
  await foreground(page);
  await see(page, "2 more waiting");
  await banner(page, /Your submission deadline has changed/).waitFor();
  await banner(page, /Your check needs documents/).waitFor();
  await inspect(page, "notifications-waiting");

  for (const _ of [1, 2])
    await banner(page, "Dismiss notification").first().click();
  await banner(page, /ready.*nr\. 3/).waitFor();
});

async function mailedLink() {
  const { id, email } = await suite.server.createCheck({ tenderTitle: TITLE });
  await suite.server.requestDocument(id);
  await flushMail(suite.server);
  const [{ html }] = newsTo(suite.server, email);
  return {
    email,
    path: /href="https:\/\/bids\.example\.com\/app\/(.+?)"/.exec(html)[1],
  };
}

test("a mail's link opens its check after sign-in, also if the page reloads while the code is fetched", async () => {
  const { email, path } = await mailedLink();
  const page = await suite.open({ path });
  await requestCode(page, email);
  await page.reload();
  await codeField(page).fill(suite.server.lastCode(email));
  await button(page, "Upload: Cazier fiscal").waitFor();
  await button(page, "Back").click();
  await heading(page, "Your checks").waitFor();
  await button(page, "Settings").click();
  await page
    .getByRole("switch", { name: "Notifications", checked: true })
    .waitFor();
  await inspect(page, "notifications-switch");
});

test("a mail's link opens its check in a browser whose session has ended", async () => {
  const { email, path } = await mailedLink();
  const page = await suite.open({ as: email });
  await heading(page, "Your checks").waitFor();
  const { tokens } = JSON.parse((await storage(page)).session);
  await page.goto("about:blank");
  await suite.server.call("POST", "/auth/sign-out", {
    refreshToken: tokens.refreshToken,
  });
  await page.goto(`${suite.server.url}/app/${path}`);
  await see(page, "Your session has ended");
  await signIn(page, suite.server, email);
  await button(page, "Upload: Cazier fiscal").waitFor();
});
