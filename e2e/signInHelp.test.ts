import { expect, test } from "vitest";
import {
  button,
  codeField,
  emailField,
  foreground,
  heading,
  inspect,
  newEmail,
  requestCode,
  see,
} from "./support/page";
import { browserSuite } from "./support/suite";
import { trouble } from "./support/trouble";

const NAME = "Consultanță Achiziții Publice și Понуде Балкан SRL";
const WRITE = "Write to asistenta@licitatii-sigure.example.com";
const suite = browserSuite({
  env: { PROVIDER_NAME: NAME, SUPPORT_EMAIL: WRITE.split(" ").at(-1) },
});

async function expectProvider(page, name) {
  await see(page, NAME);
  await see(page, WRITE);
  await inspect(page, name);
}

test("the provider is named on Code entry, the empty list and Settings", async () => {
  const page = await suite.open();
  await requestCode(page, "ponude@грађевинско-предузеће.срб");
  await page.reload();
  await see(page, "ponude@грађевинско-предузеће.срб");
  await expectProvider(page, "support-code-entry");
  await codeField(page).fill(
    suite.server.mails.findLast(({ code }) => code).code,
  );
  await see(page, "No checks for this e-mail yet.");
  await expectProvider(page, "support-empty-list");
  await button(page, "Settings").click();
  await heading(page, "Settings").waitFor();
  await expectProvider(page, "support-settings");
});

test.each([
  ["terms", "Terms of use", "never submits a bid"],
  ["privacy", "Privacy", "Their access is recorded"],
])(
  "%s opens signed out, from Sign-in and at its own address",
  async (topic, title, phrase) => {
    const page = await suite.open();
    const email = newEmail();
    await emailField(page).fill(email);
    await button(page, title).click();
    await heading(page, title).waitFor();
    expect(page.url()).toBe(`${suite.server.url}/app/legal/${topic}`);
    await page.goBack();
    expect(await emailField(page).inputValue()).toBe(email);

    const visitor = await suite.open({ path: `legal/${topic}` });
    await heading(visitor, title).waitFor();
    await expectProvider(visitor, `public-${topic}`);
    await see(visitor, phrase);
    await button(visitor, "Back").click();
    await requestCode(visitor, email);
    await visitor.goto(page.url().replace("sign-in", `legal/${topic}`));
    await heading(visitor, title).waitFor();
    await visitor.goto(`${suite.server.url}/app/`);
    await codeField(visitor).fill(suite.server.lastCode(email));
    await heading(visitor, "Your checks").waitFor();
  },
);

test("a session left in an office browser is ended from Settings", async () => {
  const email = newEmail();
  await suite.server.signIn(email);
  const office = await suite.open({
    userAgent:
      "Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0",
  });
  await requestCode(office, email);
  await codeField(office).fill(suite.server.lastCode(email));
  await heading(office, "Your checks").waitFor();

  const page = await suite.open({ as: email, path: "settings" });
  await button(page, /^Signed-in devices/).click();
  await see(page, "Firefox on Windows");
  await page.reload();
  await see(page, "Firefox on Windows");
  await inspect(page, "devices");
  const network = await trouble(page, "reply lost", /^DELETE /, {
    staysDown: true,
  });
  const sheet = page.getByRole("dialog");
  await button(page, /^Sign out: Firefox on Windows/).click();
  await sheet.getByText("Firefox on Windows").waitFor();
  await inspect(page, "devices-confirm");
  await button(sheet, "Cancel").click();
  await button(page, /^Sign out: Firefox on Windows/).click();
  expect(network.sent).toBe(0);
  await button(sheet, "Sign out").click();
  await see(page, "Not confirmed yet");
  await inspect(page, "devices-unconfirmed");
  network.release();
  await see(page, "That device was signed out.");

  await foreground(office);
  await see(office, "Your session has ended");
  await button(page, /^Sign out: /)
    .first()
    .click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await emailField(page).waitFor();
});
