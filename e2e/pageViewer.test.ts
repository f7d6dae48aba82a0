import { expect, test } from "vitest";
import { writeBidPdf } from "../server/samples/bidPdf";
import { button, inspect, screenshot, see, shown } from "./support/page";
import {
  highlight,
  highlighted,
  highlightInView,
  picture,
  smallPrintPdf,
} from "./support/pages";
import { publishReport } from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const ONCE = "5,450,000.00";
const THRICE = "Rok 60 dana";
const CONTINUES = "The highlight continues";

async function openFinding(index, rest = "/page") {
  const plan = await smallPrintPdf({
    "8,9": ONCE,
    "3,1": THRICE,
    "30,5": THRICE,
    "47,8": THRICE,
    "20,1": "Prevoz učenika",
    "20,2": "",
    "20,3": "",
    "20,4": "Otvoreni postupak",
  });
  const { atFinding } = await publishReport(
    suite.server,
    [
      { quote: ONCE },
      { quote: THRICE },
      { quote: "Prevoz učenika Otvoreni postupak" },
    ],
    { files: { "Oferta.pdf": plan } },
  );
  const page = await suite.open(atFinding(index, rest));
  await highlighted(page, 1).waitFor();
  return page;
}

const lineHeight = async (page) => (await highlight(page).boundingBox()).height;
const inView = (page) => expect.poll(() => highlightInView(page)).toBe(true);
const frameOf = (page) => page.getByTestId("page-frame").boundingBox();

test("small print opens readable, stays in view through every zoom, and turns sharp", async () => {
  const page = await openFinding(0, "");
  await highlight(page).scrollIntoViewIfNeeded();
  await inView(page);
  expect(await lineHeight(page)).toBeGreaterThan(12.5);
  await screenshot(page, "finding-small-print");

  await button(page, "See on the page").click();
  await see(page, "Page 1 of 3");
  await inView(page);
  const opening = await lineHeight(page);
  expect(opening).toBeGreaterThan(12.5);
  await screenshot(page, "document-page-small-print");
  while (await button(page, "Zoom in").isEnabled()) {
    await button(page, "Zoom in").click();
    await inView(page);
  }
  const zoomed = await lineHeight(page);
  expect(zoomed).toBeGreaterThan(opening * 1.4);
  const pixels = () =>
    highlighted(page, 1)
      .locator("img")
      .last()
      .evaluate((image) => image.naturalWidth);
  await expect.poll(pixels).toBeGreaterThan(4_000);
  await screenshot(page, "document-page-sharp");

  await page.getByTestId("page-surface").hover();
  await page.mouse.wheel(-2_000, 1_500);
  await expect.poll(() => highlightInView(page)).toBe(false);
  await button(page, "Back to the quote").click();
  await inView(page);
  expect(await lineHeight(page)).toBeCloseTo(zoomed, 0);

  await button(page, "Next page").click();
  const { x, y, width } = await frameOf(page);
  expect(await picture(page, "Page 2").boundingBox()).toMatchObject({
    x,
    y,
    width,
  });
  await button(page, "Back to the quote").click();
  await inView(page);
  expect(await lineHeight(page)).toBeCloseTo(zoomed, 0);

  await button(page, "Next page").click();
  await button(page, "Previous page").click();
  await inView(page);
  expect(await lineHeight(page)).toBeCloseTo(opening, 0);
  while (await button(page, "Zoom out").isEnabled())
    await button(page, "Zoom out").click();
  await button(page, "Back to the quote").click();
  await inView(page);
  expect(await lineHeight(page)).toBeCloseTo(opening, 0);
});

test("a row that is wider than the preview or the screen says that it continues, until all of it shows", async () => {
  const page = await openFinding(2, "");
  await see(page, CONTINUES);
  await shown(page, CONTINUES).scrollIntoViewIfNeeded();
  await inspect(page, "finding-wide-row");
  await button(page, "See on the page").click();
  await see(page, "Page 1 of 3");
  await see(page, CONTINUES);
  await inspect(page, "document-page-wide-row");
  while (await button(page, "Zoom out").isEnabled())
    await button(page, "Zoom out").click();
  expect(await shown(page, CONTINUES).count()).toBe(0);
});

test("the page on which a quote continues opens at its rest, large enough to read", async () => {
  const parts = ["Garanția de participare este", "valabilă 60 de zile"];
  const { atFinding } = await publishReport(
    suite.server,
    [{ quote: parts.join(" ") }],
    { files: { "Oferta.pdf": await writeBidPdf(parts) } },
  );
  const page = await suite.open(atFinding(0, "/page"));
  await button(page, "Next page").click();
  await highlighted(page, 2).waitFor();
  await inView(page);
  expect(await lineHeight(page)).toBeGreaterThan(12.5);
});

test("at 1024 px each of two panes shows all of its quote, and zooms by itself", async () => {
  const quote =
    "Ofertantul va constitui garanția de participare prin virament bancar sau printr-un instrument de garantare emis în condițiile legii, valabil cel puțin 120 de zile.";
  const file = await writeBidPdf([quote]);
  const { atReport } = await publishReport(
    suite.server,
    [
      {
        quote,
        references: [
          { kind: "requirement", documentName: "Caiet.pdf", page: 1, quote },
        ],
      },
    ],
    { files: { "Oferta.pdf": file, "Caiet.pdf": file } },
  );
  const page = await suite.open({
    ...atReport,
    viewport: { width: 1024, height: 768 },
  });
  await highlighted(page, 1).nth(1).waitFor();
  const whole = () =>
    page.getByTestId("page-frame").evaluateAll((frames) =>
      frames.map((frame) => {
        const edge = frame.getBoundingClientRect();
        return [...frame.querySelectorAll("[data-testid=highlight]")]
          .map((mark) => mark.getBoundingClientRect())
          .every(({ left, right }) => left >= edge.left && right <= edge.right);
      }),
    );
  await expect.poll(whole).toEqual([true, true]);
  await button(page, "Zoom in").last().click();
  await expect.poll(whole).toEqual([true, false]);
  await see(page, CONTINUES);
  await screenshot(page, "laptop-pane-zoomed");
});

test("a page is reached by its number, and rotated with its highlight", async () => {
  const page = await openFinding(0);
  await button(page, "Rotate the page").click();
  await inView(page);
  const mark = await highlight(page).boundingBox();
  expect(mark.height).toBeGreaterThan(mark.width * 3);
  await screenshot(page, "document-page-rotated");

  await button(page, "Page 1 of 3. Go to a page").click();
  const field = page.getByRole("textbox", { name: "Page number" });
  await field.fill("4");
  await field.press("Enter");
  expect(await page.getByRole("alert").innerText()).toBe(
    "Enter a number from 1 to 3.",
  );
  await inspect(page, "document-page-go-to");
  await field.fill(" 03 ");
  await button(page, "Show the page").click();
  const { width, height } = await picture(page, "Page 3").boundingBox();
  expect(width).toBeGreaterThan(height);
});

test("every place of a quote is marked, and Next place visits each", async () => {
  const page = await openFinding(1);
  expect(
    await page.getByTestId("other-highlight").filter({ visible: true }).count(),
  ).toBe(2);
  const tops = new Set();
  for (const place of [1, 2, 3]) {
    await see(page, `Place ${place} of 3 on this page`);
    await inView(page);
    tops.add(await highlight(page).evaluate(({ style }) => style.top));
    await button(page, "Next place").click();
  }
  expect(tops.size).toBe(3);
  await inspect(page, "document-page-places");
  await button(page, "Back").click();
  await see(page, "The quote appears 3 times on this page.");
});

test("a sheet closes when dragged far, and springs back from a nudge", async () => {
  const page = await openFinding(0);
  await button(page, "Page 1 of 3. Go to a page").click();
  const title = page.getByRole("heading", { name: "Go to a page" });
  async function drag(distance) {
    await title.hover();
    const { x, y } = await title.boundingBox();
    await page.mouse.move(x + 20, y + 5);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 5 + distance, { steps: 5 });
    await expect
      .poll(async () => (await title.boundingBox()).y)
      .toBeGreaterThan(y);
    await page.mouse.up();
    return y;
  }
  const rest = await drag(20);
  await expect.poll(async () => (await title.boundingBox()).y).toBe(rest);
  await drag(150);
  await page.getByRole("dialog").waitFor({ state: "detached" });
});
