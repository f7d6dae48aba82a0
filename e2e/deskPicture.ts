import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import sharp from "sharp";
import { SAMPLE_REVIEWER } from "../server/samples/load";
import { forReview } from "../server/samples/orders/forReview";
import { ok } from "../server/testing/client";
import { startDemo } from "./support/demo";
import { findBrowser } from "./support/findBrowser.js";
import { button } from "./support/page";
import {
  dragWords,
  field,
  openFile,
  saved,
  signInAtDesk,
} from "./support/reviewing";

const server = await startDemo();
const get = (path: string) => ok(server.provider("GET", `/provider${path}`));
const { id } = (await get("/checks")).checks.find(
  ({ orderRef }) => orderRef === forReview.tender.orderRef,
);
const { documents } = await get(`/checks/${id}`);
const bid = documents.find(({ fileName }) => fileName === "Oferta.pdf");
const tender = documents.find(({ role }) => role === "tender");
const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage({
  viewport: { width: 1280, height: 800 },
  reducedMotion: "reduce",
});

await page.goto(`${server.url}/desk/checks/${id}`);
await signInAtDesk(page, server, SAMPLE_REVIEWER);
await openFile(page, bid.fileName);
await dragWords(page, server, bid, 1, "menținem", "zile");
await button(page, `Open as a second document: ${tender.fileName}`).click();
await page
  .getByRole("img", { name: / 1$/ })
  .nth(1)
  .hover({ position: { x: 20, y: 20 } });
await page.mouse.wheel(0, 120);
await field(page, "Title").fill("Oferta este valabilă doar 90 de zile");
await field(page, "Recommendation").fill(
  "Scrieți 120 de zile în formular și semnați-l din nou.",
);
await saved(page);
await dragWords(page, server, tender, 1, "Oferta", "depunere.");
await page.getByText("Quote found in the file").nth(1).waitFor();
await saved(page);

await sharp(await page.screenshot({ animations: "disabled" }))
  .png({ palette: true })
  .toFile(fileURLToPath(new URL("../docs/desk.png", import.meta.url)));
await Promise.all([browser.close(), server.close()]);
