import { expect, test } from "vitest";
import { locate, typed } from "../testing/typed";
import { locateQuotes } from "./locate";

test.each([
  ["produs non-conform", ["non conform"], ["conform", "produs non"]],
  ["☐ Da ☒ Nu", ["☐ Da", "☒ Nu"], ["Da ☒", "☐ Da ☒", "Da ☒ Nu", "Da"]],
  ["Mic ☐ Mare ☒", ["Mic ☐", "Mare ☒"], ["☐ Mare", "Mic"]],
  ["Insolvență? Da ☐ Nu ☒ (bifați)", ["Nu ☒"], ["Insolvență? Da", "☐ Nu"]],
  ["Varijante ☐ da ☒\nne", ["Varijante", "☒ ne"], ["Varijante ☐ da ☒"]],
  ["Tip: ☐ Mic ☒ Mare", ["☒ Mare"], ["Mic ☒", "Tip … Mic"]],
  ["Vrsta    ☒ Radovi    ☐ Dobra", ["☒ Radovi"], ["Radovi ☐"]],
  ["Tip ☐ Mic ☒ Mare", ["Tip ☐ Mic ☒ Mare"], ["Mic ☒", "☒ Mare"]],
  ["Acord\n☐ Da\n☒ Nu", ["☒ Nu", "Nu"], ["Da ☒", "Acord … Da"]],
  ["Acord\nDa ☐\nNu ☒", ["Da ☐", "Nu ☒"], ["Acord Da", "☐ Nu"]],
  ["❑ lapte praf\n❑ unt", ["lapte praf"], ["lapte praf ❑"]],
])(
  "a quote parts nothing that belongs together in %j",
  async (page, whole, cut) => {
    for (const quote of whole)
      expect((await locate(page, quote)).outcome, quote).toBe("found");
    for (const quote of cut) {
      const { outcome, reason, closest } = await locate(page, quote);
      expect([outcome, reason], quote).toEqual(["unreadable", "incomplete"]);
      expect((await locate(page, closest.text)).outcome, quote).toBe("found");
    }
  },
);

test.each([
  [
    "garantia este valabila 60 zile",
    { page: 1, text: "Garanția este valabilă 60 de zile" },
  ],
  ["rok isporuke je 15 dana", { page: 2, text: "Рок испоруке је 150 дана," }],
  ["Garantia … 90 de zile", { page: 1, text: "Garanția … 60 de zile" }],
  ["cu totul altceva", undefined],
])("the closest text to %j is offered as written", async (quote, closest) => {
  const pages = [
    "Garanția este\nvalabilă 60 de zile de azi",
    "Члан 2. Рок испоруке је 150 дана, најдуже",
  ];
  expect(await locate(pages, quote)).toEqual({
    outcome: "problem",
    reason: "not_found",
    foundOnPages: [],
    closest,
  });
});

test("a search looks closely only at pages that may hold the quote, and changes no word", async () => {
  const pages = Array.from({ length: 30 }, (_, index) =>
    typed(index === 19 ? "Prețul TOTAL" : "Altceva"),
  );
  const read = [];
  const skimPage = async (page) => pages[page - 1];
  const readPage = (page) => read.push(page) && skimPage(page);
  const [{ foundOnPages }] = await locateQuotes(
    { pageCount: 30, readPage, skimPage },
    [{ page: 3, quote: "pretul total" }],
  );
  expect([foundOnPages, read]).toEqual([[20], [3, 4, 20]]);
  expect(pages[19]).toEqual(typed("Prețul TOTAL"));
});
