import { test } from "vitest";
import { button, foreground, inspect, newEmail, see } from "./support/page";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const TITLE = "Набавка рачунарске опреме за потребе основних школа";

test("an answer of a later release asks for an update, and what was loaded stays", async () => {
  const email = newEmail();
  await suite.server.createCheck({ email, tenderTitle: TITLE, country: "RS" });
  const page = await suite.open({ as: email });
  await see(page, TITLE);
  await page.route(
    ({ pathname }) => /^\/checks/.test(pathname),
    async (route) =>
      route.fulfill({ response: await route.fetch(), json: { items: [] } }),
  );
  await foreground(page);
  await see(page, "This app needs updating");
  await see(page, TITLE);
  await inspect(page, "outdated-saved");

  await page.goto(`${suite.server.url}/app/checks/${crypto.randomUUID()}`);
  await see(page, /^Reload the page/);
  await button(page, "Try again").waitFor();
  await inspect(page, "outdated");
});
