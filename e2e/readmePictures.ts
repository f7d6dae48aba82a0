import { fileURLToPath } from "node:url";
import { romanian as words } from "@bidcheck/catalogue/ro";
import { chromium } from "playwright-core";
import sharp from "sharp";
import { createProviderClient } from "../server/provider-client/providerClient";
import { loadSamples, SAMPLE_EMAIL } from "../server/samples/load";
import { startTestServer } from "../server/testing/harness";
import { findBrowser } from "./support/findBrowser.js";

const SCREEN = { width: 390, height: 844 };
const GAP = 20;

const server = await startTestServer();
await loadSamples(createProviderClient(server.url, server.providerToken));
const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage({
  viewport: SCREEN,
  reducedMotion: "reduce",
  locale: "ro-RO",
});
const pictures: Buffer[] = [];

const press = (name: string): Promise<void> =>
  page.getByRole("button", { name }).first().click();

async function picture(): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForFunction(
    () =>
      document.fonts.status === "loaded" &&
      [...document.images].every((image) => image.complete),
  );
  // The screen has come to rest once two pictures in a row are the same.
  let before: Buffer;
  let shot = await page.screenshot({ animations: "disabled" });
  do {
    before = shot;
    shot = await page.screenshot({ animations: "disabled" });
  } while (!shot.equals(before));
  pictures.push(shot);
}

await page.goto(`${server.url}/app/`);
await page.getByRole("textbox").fill(SAMPLE_EMAIL);
await press(words.signIn.sendCode);
const codeField = page.getByRole("textbox", { name: words.signIn.codeLabel });
await codeField.waitFor();
await codeField.fill(server.lastCode(SAMPLE_EMAIL).slice(0, 4));
await picture();
await codeField.fill(server.lastCode(SAMPLE_EMAIL));
await page.getByText(words.common.daysLeft({ count: 2 })).waitFor();
await picture();
await press("Reabilitarea termică");
await press(words.checks.openReport);
const tickAnswered = page.waitForResponse("**/tick");
await page.getByRole("checkbox").nth(1).click();
await tickAnswered;
await picture();
await press("Garanția de participare");
await page.getByText(words.terms.citations.requirement).waitFor();
await picture();

const step = SCREEN.width + GAP;
await sharp({
  create: {
    width: pictures.length * step + GAP,
    height: SCREEN.height + 2 * GAP,
    channels: 3,
    background: "#dcdee6",
  },
})
  .composite(
    pictures.map((input, index) => ({
      input,
      left: GAP + index * step,
      top: GAP,
    })),
  )
  .png({ palette: true })
  .toFile(fileURLToPath(new URL("../docs/screens.png", import.meta.url)));
await Promise.all([browser.close(), server.close()]);
