import { expect, test } from "vitest";
import { smtpReply } from "../server/testing/smtp";
import {
  button,
  codeField,
  emailField,
  heading,
  inspect,
  isApi,
  newEmail,
  requestCode,
  screenshot,
  see,
  shown,
  storage,
} from "./support/page";
import { browserSuite } from "./support/suite";
import { trouble } from "./support/trouble";

const suite = browserSuite({ smtp: true });

const wrongCode = (code) => (code === "000000" ? "111111" : "000000");
const mailsTo = (email) => suite.server.mails.filter(({ to }) => to === email);
const restart = (page) => page.goto(`${suite.server.url}/app/`);

async function atCodeEntry() {
  const email = newEmail();
  const page = await suite.open();
  await requestCode(page, email);
  return { page, email, code: suite.server.lastCode(email) };
}

test("after five wrong codes, neither Back nor a restart hides that a new one is required", async () => {
  const { page, email, code } = await atCodeEntry();
  await page.clock.setFixedTime(Date.now());
  for (const said of [
    "4 tries",
    "3 tries",
    "2 tries",
    "1 try",
    "is required",
  ]) {
    await page.keyboard.type(wrongCode(code));
    await see(page, said);
  }
  for (const leave of [
    () => restart(page),
    () =>
      button(page, "Back")
        .click()
        .then(() => requestCode(page, email)),
  ]) {
    await leave();
    await see(page, "A new code is required");
    expect(await button(page, /^Resend code in \d+ s$/).isDisabled()).toBe(
      true,
    );
  }
  expect(mailsTo(email)).toHaveLength(1);
});

test("a reply to Send code that takes over 20 s leads to Code entry, where the code works", async () => {
  const email = newEmail();
  const page = await suite.open();
  await page.clock.install();
  const network = await trouble(page, "slow answer", "POST /auth/code");
  await emailField(page).fill(email);
  await button(page, "Send code").click();
  await network.struck;
  await page.clock.fastForward(21_000);
  await see(page, "We couldn't confirm that the e-mail was sent");
  await inspect(page, "code-unconfirmed");
  await codeField(page).fill(suite.server.lastCode(email));
  await heading(page, "Your checks").waitFor();
});

test("after a lost reply to Resend, the earlier code gets the hint to use the newest", async () => {
  const { page, code } = await atCodeEntry();
  await page.clock.setFixedTime(Date.now() + 61_000);
  await trouble(page, "reply lost", "POST /auth/code");
  await button(page, "Resend code").click();
  await see(page, "We couldn't confirm that the e-mail was sent");
  await codeField(page).fill(code);
  await see(page, "Use the code in the newest e-mail.");
});

test("digits typed during a slow Resend stay, and those from before it go", async () => {
  const { page, email } = await atCodeEntry();
  await page.clock.setFixedTime(Date.now() + 61_000);
  const network = await trouble(page, "slow answer", "POST /auth/code");
  await page.keyboard.type("99");
  await button(page, "Resend code").click();
  await network.struck;
  const code = suite.server.lastCode(email);
  await page.keyboard.type(code.slice(0, 4));
  network.release();
  await see(page, "New code sent");
  expect(await codeField(page).inputValue()).toBe(code.slice(0, 4));
  await page.keyboard.type(code.slice(4));
  await heading(page, "Your checks").waitFor();
});

test("the desk's sign-in outlasts a corrected address, a slow Resend and lost replies", async () => {
  const email = newEmail();
  const page = await suite.open({
    path: "../desk/",
    viewport: { width: 1280, height: 800 },
  });
  const digits = page.getByRole("textbox", { name: "12-digit code" });
  const mistyped = await trouble(page, "slow answer", "POST /auth/code");
  await emailField(page).fill(newEmail());
  await button(page, "Send code").click();
  await mistyped.struck;
  await emailField(page).fill(email);
  mistyped.release();
  await trouble(page, "reply lost", "POST /auth/code");
  await button(page, "Send code").click();
  await see(page, email);
  await see(page, "We couldn't confirm that the e-mail was sent");
  await screenshot(page, "desk-code-unconfirmed");

  const resend = await trouble(page, "slow answer", "POST /auth/code");
  await digits.fill("99");
  await button(page, "Send a new code").click();
  await resend.struck;
  const code = suite.server.lastCode(email);
  await digits.pressSequentially(code.slice(0, 4));
  resend.release();
  await see(page, "Use the code in the newest e-mail.");
  expect(await digits.inputValue()).toBe(code.slice(0, 4));

  await trouble(page, "reply lost", "POST /auth/verify");
  await digits.fill(code);
  await see(page, "We couldn't confirm the code");
  await screenshot(page, "desk-code-unknown");
  await button(page, "Change e-mail").click();
  await button(page, "I already have a code").click();
  await digits.fill(code);
  await see(page, "This address has no access to the desk");
});

test("the right code whose reply was lost signs in when checked again", async () => {
  const { page, code } = await atCodeEntry();
  await trouble(page, "reply lost", "POST /auth/verify");
  await page.keyboard.type(code);
  await see(page, "We couldn't confirm the code");
  await inspect(page, "code-unknown");
  await button(page, "Check the code again").click();
  await heading(page, "Your checks").waitFor();
});

test.each([
  ["Change e-mail", (page) => button(page, "Change e-mail").click()],
  ["the browser's Back", (page) => page.goBack()],
])(
  "%s during a slow check abandons the address, after a restart too",
  async (_, leave) => {
    const { page, code } = await atCodeEntry();
    const network = await trouble(page, "slow answer", "POST /auth/verify");
    await page.keyboard.type(code);
    await network.struck;
    await leave(page);
    await emailField(page).waitFor();
    const ended = page.waitForResponse("**/auth/sign-out");
    network.release();
    await ended;
    await restart(page);
    await emailField(page).waitFor();
    expect(await codeField(page).count()).toBe(0);
  },
);

test("a mailbox that does not exist is blamed on the address", async () => {
  const email = newEmail();
  suite.server.smtp.state.onRecipient = (to) =>
    to === email && Promise.reject(smtpReply("550 5.1.1 No such user"));
  const page = await suite.open();
  await emailField(page).fill(email);
  await button(page, "Send code").click();
  await see(page, "This e-mail address does not exist");
  await inspect(page, "sign-in-refused");
  await emailField(page).fill("ana pop@example.com");
  await see(page, "An e-mail address has no spaces");
});

test("after 30 wrong tries, Send code gives the wait and offers no code entry", async () => {
  const { server } = suite;
  const email = newEmail();
  for (let round = 0; round < 6; round++) {
    await server.call("POST", "/auth/code", { email });
    const code = wrongCode(server.lastCode(email));
    for (let i = 0; i < 5; i++)
      await server.call("POST", "/auth/verify", { email, code });
    server.clock.advance(13 * 60_000);
  }
  const page = await suite.open();
  await emailField(page).fill(email);
  await button(page, "Send code").click();
  await see(page, "Try again in 23 hours");
  expect(await shown(page, "I already have a code").count()).toBe(0);
  expect(mailsTo(email)).toHaveLength(6);
});

test("a saved list shows its age within 3 s while the server hangs", async () => {
  const email = newEmail();
  const { tenderTitle } = await suite.server.createCheck({ email });
  const page = await suite.open({ as: email });
  await expect
    .poll(async () => JSON.stringify(await storage(page)))
    .toContain(tenderTitle);
  await page.route(isApi, () => {});
  await page.clock.install();
  await page.reload();
  await see(page, tenderTitle);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2_500));
  await see(page, /Last updated/);
});
