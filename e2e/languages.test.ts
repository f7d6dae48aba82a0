import { WORDS } from "@bidcheck/catalogue/server";
import { expect, test } from "vitest";
import {
  button,
  heading,
  inspect,
  newEmail,
  see,
  shown,
  storage,
} from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const TENDER = "Набавка рачунарске опреме și licențe";
const DAY_MS = 86_400_000;

const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const pageLanguage = (page) =>
  page.evaluate(() => document.documentElement.lang);
const startingWith = (label) => new RegExp(`^${label}`);

test.each([
  ["en", "de-DE", "21 days left", "1 check, 0 files and 1 tick are gone."],
  [
    "ro",
    "ro-MD",
    "Au mai rămas 21 de zile",
    "Am șters 1 verificare, 0 fișiere și 1 bifă.",
  ],
  [
    "sr-Cyrl",
    "sr",
    "Још 21 дан",
    "Обрисано: 1 провера, 0 датотека и 1 ознака.",
  ],
  [
    "sr-Latn",
    "sr-Latn-RS",
    "Još 21 dan",
    "Obrisano: 1 provera, 0 datoteka i 1 oznaka.",
  ],
])(
  "in %s, for a browser in %s: from sign-in through a finding to deletion",
  async (language, locale, daysLeft, receipt) => {
    const { server } = suite;
    const words = WORDS[language];
    const email = newEmail();
    const check = await server.createCheck({
      email,
      tenderTitle: TENDER,
      submissionDeadline: new Date(Date.now() + 20.5 * DAY_MS).toISOString(),
    });
    const [finding] = (await server.publish(check.id)).findings;
    const page = await suite.open({ locale });
    const look = (name) => inspect(page, `${language}-${name}`);

    await page
      .getByRole("textbox", { name: words.signIn.emailLabel })
      .fill(email);
    expect(await pageLanguage(page)).toBe(language);
    await look("sign-in");
    const asked = page.waitForRequest("**/auth/code");
    await button(page, words.signIn.sendCode).click();
    expect((await asked).headers()["accept-language"]).toBe(language);
    const code = page.getByRole("textbox", { name: words.signIn.codeLabel });
    await code.waitFor();
    await look("code");
    await code.fill(await server.lastCode(email));

    await see(page, daysLeft);
    await look("checks");
    await shown(page, TENDER).click();
    await see(page, words.terms.authority);
    await look("check");
    await button(page, words.checks.openReport).click();
    const ticked = page.waitForResponse("**/tick");
    await page
      .getByRole("checkbox", { name: words.report.tick(finding) })
      .click();
    await ticked;
    await look("report");
    await shown(page, words.report.numbered(finding)).click();
    for (const text of [
      words.terms.recommendation,
      finding.quote,
      finding.recommendation,
    ])
      await see(page, text);
    await look("finding");

    await page.goto(`${server.url}/app/settings`);
    await see(page, words.dataExport.title);
    await look("settings");
    await button(page, startingWith(words.settings.deleteData)).click();
    await page
      .getByRole("textbox", { name: words.deletion.confirmLabel })
      .fill("DELETE");
    await look("deletion");
    await button(page, words.deletion.confirm.account).click();
    await see(page, receipt);
    await expect.poll(() => storage(page)).toEqual({});
  },
  180_000,
);

test.each(["ro", "sr-Cyrl"])(
  "in %s, the other screens hold large text on a small phone",
  async (language) => {
    const { server } = suite;
    const words = WORDS[language];
    const email = newEmail();
    const waiting = await server.createCheck({ email, country: "RS" });
    await server.requestDocument(waiting.id, { label: "Formularul 7" });
    const page = await suite.open({
      as: email,
      locale: language,
      path: `checks/${waiting.id}`,
    });
    await see(page, words.checks.status.waiting_for_documents);
    await inspect(page, `${language}-waiting`);
    await button(
      page,
      words.checks.uploadFor({ label: "Formularul 7" }),
    ).click();
    await see(page, words.upload.limits);
    await inspect(page, `${language}-upload`);
    for (const [path, text] of [
      ["settings/devices", words.devices.thisDevice],
      ["settings/checks", waiting.tenderTitle],
      ["legal/privacy", words.legal.privacy.sections.stored.heading],
      ["legal/disclaimer", words.legal.disclaimer.sections.advice.heading],
    ]) {
      await page.goto(`${server.url}/app/${path}`);
      await see(page, text);
      await inspect(page, `${language}-${path.replace("/", "-")}`);
    }
  },
  180_000,
);

test("the switch on Sign-in rewords the open form, keeps what was typed, and fetches one language", async () => {
  const page = await suite.open();
  const translations = () =>
    page.evaluate(
      () =>
        performance
          .getEntriesByType("resource")
          .filter(({ name }) => name.endsWith(".js")).length,
    );
  await page.getByRole("textbox").fill("ana pop@firma.ro");
  await button(page, "Send code").click();
  await see(page, "An e-mail address has no spaces");
  const before = await translations();

  await button(page, "Language: English").click();
  await radio(page, "Română").waitFor();
  await inspect(page, "language-sheet");
  await radio(page, "Română").click();
  await see(page, "O adresă de e-mail nu conține spații");
  expect(await page.getByRole("textbox").inputValue()).toBe("ana pop@firma.ro");
  expect(await translations()).toBe(before + 1);

  await page.context().setOffline(true);
  await button(page, "Limba: Română").click();
  await radio(page, "Српски").click();
  await see(page, "Limba nu a putut fi încărcată");
  await page.context().setOffline(false);
  await button(page, "Limba: Română").click();
  await radio(page, "Српски").click();
  await button(page, "Пошаљи код").waitFor();

  await page.reload();
  await button(page, "Језик: Српски").click();
  await radio(page, "Језик уређаја").click();
  await button(page, "Send code").waitFor();
  await expect.poll(async () => (await storage(page)).language).toBeUndefined();
});

test("the switch in Settings also rewords the list beneath it, and reaches the account", async () => {
  const email = newEmail();
  await suite.server.createCheck({ email, tenderTitle: TENDER });
  const bidder = await suite.server.signIn(email);
  const page = await suite.open({ as: email });
  await see(page, "Waiting for documents");
  await button(page, "Settings").click();
  await button(page, /^Language/).click();
  await radio(page, "Srpski").click();
  await heading(page, "Podešavanja").waitFor();
  await button(page, "Nazad").click();
  for (const text of ["Vaše provere", "Čekaju se dokumenti", TENDER])
    await see(page, text);
  await expect
    .poll(async () => (await bidder.call("GET", "/me")).body.language)
    .toBe("sr-Latn");
});
