import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import {
  paragraph,
  run,
  tableRow,
  writeDocx,
} from "../server/reading/testing/wordFiles";
import { writeXlsx } from "../server/samples/workbook";
import { ok } from "../server/testing/client";
import {
  button,
  cutOffApi,
  expectAccessible,
  foreground,
  inspect,
  screenshot,
  see,
  shown,
  storedFileKeys,
} from "./support/page";
import { publishReport, row } from "./support/report";
import { browserSuite } from "./support/suite";

const suite = browserSuite();
const MONEY = '#,##0.00 "lei"';

const contract = writeDocx(
  [
    "Art. 6. Executantul răspunde pentru calitatea materialelor puse în operă.",
    "Art. 7. Garanția de bună execuție se constituie în cinci zile și este valabilă 60 de zile de la recepția <b>lucrărilor</b>.",
    run("Члан 8. Наручилац задржава право да наплати ") +
      run("120.000 динара", "<w:strike/>") +
      run(" 90.000 динара."),
  ]
    .map((text) => paragraph(text))
    .join("") +
    `<w:tbl>${tableRow(["Услов", "Понуђено"])}${tableRow(["Рок испоруке добара наручиоцу", "15 дана"])}${tableRow(["Подизвођач", "☐ Да ☒ Не"])}</w:tbl>`,
);
const estimate = writeXlsx([
  {
    name: "Deviz",
    rows: [
      [
        "Denumirea lucrării",
        "U.M.",
        "Cantitate",
        "Preț unitar",
        "Valoare fără TVA",
      ],
      ...Array.from({ length: 300 }, (_, at) => [
        `Tencuială decorativă la fațada ${at + 2}`,
        "mp",
        40,
        [at + 900.5, MONEY],
        [40 * (at + 900.5), MONEY],
      ]),
    ],
  },
]);

const publish = () =>
  publishReport(
    suite.server,
    [
      {
        title: "Valoare greșită",
        documentName: "Deviz.xlsx",
        page: null,
        quote: "44.620,00 lei",
      },
      { documentName: "Contract.docx", page: 3, quote: "valabilă 60 de zile" },
      {
        documentName: "Contract.docx",
        page: null,
        quote: "добара наручиоцу | 15 дана",
      },
      { documentName: "Contract.docx", quote: "în ștampilă", unverified: true },
    ],
    { files: { "Contract.docx": contract, "Deviz.xlsx": estimate } },
  );

const marks = (page: Page) =>
  page.getByTestId("highlight").filter({ visible: true });

test("a finding in a spreadsheet names its cell, and opens on it under the header row", async () => {
  const page = await suite.open((await publish()).atReport);
  await see(page, "Sheet Deviz, cell E217 · Deviz.xlsx");
  await row(page, "Valoare greșită").click();
  await see(page, "Quote found in cell E217");
  await see(page, "Valoare fără TVA");
  expect(await marks(page).allTextContents()).toEqual(["44.620,00 lei"]);
  await marks(page).evaluate((mark) =>
    mark.closest("[tabindex='0']").scrollIntoView(),
  );
  await expect
    .poll(async () => {
      const { x, width } = await marks(page).boundingBox();
      return x > 0 && x + width < 390;
    })
    .toBe(true);
  await screenshot(page, "excerpt-sheet");
  await expectAccessible(page);

  const widthOfAmount = async () => (await marks(page).boundingBox()).width;
  const usual = await widthOfAmount();
  await page.evaluate(() => {
    document.documentElement.style.fontSize = "200%";
  });
  // The columns grow with the text, so the amount stays on one line.
  await expect.poll(widthOfAmount).toBeGreaterThan(1.9 * usual);
  await page.evaluate(() => {
    document.documentElement.style.fontSize = "";
  });

  await page.setViewportSize({ width: 1440, height: 900 });
  await page
    .getByRole("region", { name: "Document" })
    .getByText("Valoare fără TVA")
    .waitFor();
  await screenshot(page, "excerpt-laptop");
});

test("a quote in a Word file shows among its neighbours, as text", async () => {
  const { atFinding } = await publish();
  const page = await suite.open(atFinding(1));
  await see(page, "Наручилац задржава право");
  await see(page, "recepția <b>lucrărilor</b>");
  expect(await marks(page).allTextContents()).toEqual(["valabilă 60 de zile"]);
  expect(await page.getByTestId("struck").textContent()).toBe("120.000 динара");
  await marks(page).scrollIntoViewIfNeeded();
  await inspect(page, "excerpt-paragraph");

  await button(page, "Next finding").click();
  await see(page, "☐ Да ☒ Не");
  expect(await marks(page).allTextContents()).toEqual([
    "добара наручиоцу",
    "15 дана",
  ]);
  await shown(page, "☐ Да ☒ Не").scrollIntoViewIfNeeded();
  await screenshot(page, "excerpt-row");

  await button(page, "Next finding").click();
  await see(page, "could not be checked");
  expect(await marks(page).count()).toBe(0);
  await screenshot(page, "excerpt-unverified");
});

test("an excerpt that was seen opens offline, and leaves the device with its file", async () => {
  const { atFinding, call, documents } = await publish();
  const page = await suite.open(atFinding(1));
  await see(page, "Наручилац задржава право");
  const reconnect = await cutOffApi(page);
  await button(page, "Next finding").click();
  await see(page, "The excerpt needs a connection the first time.");
  await screenshot(page, "excerpt-offline");
  await button(page, "Previous finding").click();
  await page.reload();
  await see(page, "Наручилац задржава право");

  await ok(call("DELETE", `/documents/${documents["Contract.docx"].id}`));
  await reconnect();
  await foreground(page);
  await see(page, "Removed at your request");
  expect(await shown(page, "Наручилац задржава право").count()).toBe(0);
  await expect.poll(() => storedFileKeys(page)).toEqual([]);
});

test("an excerpt leaves the device with its check", async () => {
  const { atFinding, call } = await publish();
  const page = await suite.open(atFinding(1));
  await see(page, "Наручилац задржава право");
  await expect.poll(() => storedFileKeys(page)).not.toEqual([]);
  const { checks } = await ok(call("GET", "/checks"));
  await ok(call("DELETE", `/checks/${checks[0].id}`));
  await foreground(page);
  await expect.poll(() => storedFileKeys(page)).toEqual([]);
  expect(await shown(page, "Наручилац задржава право").count()).toBe(0);
});
