import { expect, test } from "vitest";
import {
  button,
  emailField,
  heading,
  inspect,
  newEmail,
  screenshot,
  see,
  shown,
  signIn,
} from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const TITLE = "Lucrări de reparații la școala gimnazială";

async function aCheck(fields = {}) {
  const email = newEmail();
  const check = await suite.server.createCheck({
    email,
    tenderTitle: TITLE,
    ...fields,
  });
  return { email, check };
}

test("Reload keeps the screen, and both Back buttons lead where they should", async () => {
  const { email, check } = await aCheck();
  const page = await suite.open({ as: email });
  const expectAt = (path: string) =>
    expect.poll(() => page.url()).toBe(`${suite.server.url}/app/${path}`);

  await shown(page, TITLE).click();
  await expectAt(`checks/${check.id}`);
  await page.goBack();
  await heading(page, "Your checks").waitFor();
  await page.goForward();
  await button(page, "Back").waitFor();

  await page.reload();
  await see(page, TITLE);
  await expectAt(`checks/${check.id}`);
  await page.goBack();
  await heading(page, "Your checks").waitFor();

  await page.goto(`${suite.server.url}/app/settings/delete`);
  await button(page, "Back").click();
  await expectAt("settings");
  await button(page, "Back").click();
  await expectAt("checks");
  expect(await page.title()).toBe("Bid Checker");
});

test("the browser's Back never shows Sign-in to a signed-in user, nor a check to a signed-out one", async () => {
  const { email, check } = await aCheck();
  const page = await suite.open();
  await signIn(page, suite.server, email);
  await see(page, TITLE);
  for (const path of ["sign-in", "sign-in/code", "no/such/page"]) {
    await page.goto(`${suite.server.url}/app/${path}`);
    await heading(page, "Your checks").waitFor();
  }

  await shown(page, TITLE).click();
  await expect.poll(() => page.url()).toContain(check.id);
  await page.goto(`${suite.server.url}/app/settings`);
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await emailField(page).waitFor();
  await page.goBack();
  await emailField(page).waitFor();
  expect(await page.content()).not.toContain(TITLE);
});

test("a whole link outlasts sign-in with the wrong address, which sees nothing of it, and a switch", async () => {
  const { server } = suite;
  const { email, check } = await aCheck();
  const recommendation = "Semnați formularul de ofertă.";
  await server.publish(check.id, [{}, { recommendation }]);
  const other = newEmail();
  const page = await suite.open({
    path: `checks/${check.id}/report?finding=2`,
  });
  await signIn(page, server, other);
  await see(page, `You are signed in as ${other}`);
  expect(await page.content()).not.toContain(TITLE);
  await inspect(page, "link-other-address");

  await button(page, "Use another address").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await see(page, "Sign in with the address on the order");
  await screenshot(page, "sign-in-switching");
  await page.reload();
  await signIn(page, server, email);
  await see(page, recommendation);
  await button(page, "Back").click();
  await expect.poll(() => page.url()).toContain(`${check.id}/report`);
});

test("on a wide screen the app is a centred column", async () => {
  const { email } = await aCheck();
  const page = await suite.open({ viewport: { width: 1440, height: 900 } });
  await emailField(page).waitFor();
  await screenshot(page, "wide-sign-in");
  await signIn(page, suite.server, email);
  const card = await button(page, new RegExp(TITLE)).boundingBox();
  expect(card.width).toBeLessThanOrEqual(680);
  expect(Math.abs(card.x + card.width / 2 - 720)).toBeLessThan(10);
  await screenshot(page, "wide-checks");
});

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "a browser in %s shows each deadline in its tender's own time",
  async (timezoneId) => {
    const { email } = await aCheck({ submissionDeadline: "2099-07-15 15:00" });
    await suite.server.createCheck({
      email,
      country: "RS",
      submissionDeadline: "2099-01-15T23:30:00Z",
    });
    const page = await suite.open({ as: email, timezoneId });
    await see(page, "Wed 15 Jul 2099, 15:00 Bucharest time");
    await see(page, "Fri 16 Jan 2099, 00:30 Belgrade time");
  },
);
