import { english } from "@bidcheck/catalogue/en";
import { serbianCyrillic } from "@bidcheck/catalogue/sr";
import { expect, test } from "vitest";
import { arrange } from "./arrange";

const listOf = (...findings) =>
  findings.map((fields, index) => ({
    number: index + 1,
    order: index,
    category: "to_check",
    title: "Titlu",
    documentName: "Oferta.pdf",
    page: null,
    quote: null,
    recommendation: "",
    ...fields,
  }));
const numbers = (findings, view, words = english) =>
  arrange(words, findings, "to_check", { search: "", ...view }).map(
    ({ number }) => number,
  );

test("By document counts the numbers in names, then the pages", () => {
  const findings = listOf(
    { documentName: "Anexa 11.pdf" },
    { documentName: "anexa 2.pdf", page: 10 },
    { documentName: "Anexa 2.pdf", page: 9 },
    { documentName: "Anexa 2.10.pdf" },
    { documentName: "Anexa 2.9.pdf" },
    { documentName: "Анекс 1.pdf" },
  );
  expect(numbers(findings, { byDocument: true })).toEqual([6, 3, 2, 5, 4, 1]);
});

test.each(["3", "#3", " nr. 3 ", "3.", "br 3", "No. 3"])(
  "%j finds finding 3 first",
  (search) => {
    const findings = listOf({ title: "Nr. 3, no br #3" }, {}, {});
    expect(numbers(findings, { search })).toEqual([3, 1]);
  },
);

test("a finding that holds its own number is listed once", () => {
  expect(numbers(listOf({ title: "Lot 1" }), { search: "1" })).toEqual([1]);
});

const ROWS = listOf(
  { number: 217, title: "Ђачка карта", page: 12 },
  { number: 21, title: "Ђачка екскурзија", page: 120 },
  {
    title: "Цена",
    documentName: "Цене.xlsx",
    evidence: { sheet: "Партија 1", cell: "F14" },
  },
  {
    title: "Рок",
    quote: "4 дана",
    references: [
      {
        documentName: "План.xlsx",
        evidence: { sheet: "Динамика", cell: "B7" },
      },
    ],
  },
);

test.each([
  ["217. Ђачка", [217]],
  ["217.djacka karta", [217]],
  ["br. 21 ђачка", [21]],
  ["217. Цена", []],
  ["217. Ђачка карта\nСтрана 12 · Oferta.pdf", [217]],
  ["страна 12", [217]],
  ["strana 120 ђачка", [21]],
  ["страна", []],
  ["12", []],
  ["партија", [3]],
  ["f14", [3]],
  ["Лист Партија 1, ћелија F14 · Цене.xlsx", [3]],
  ["'Партија 1'!F14", [3]],
  ["ћелија B7", [4]],
])("what a row shows is found: %j", (search, found) => {
  expect(numbers(ROWS, { search }, serbianCyrillic)).toEqual(found);
});

test("places are searched in the language of the moment", () => {
  expect(numbers(ROWS, { search: "cell F14" })).toEqual([3]);
  expect(numbers(ROWS, { search: "ћелија F14" }, serbianCyrillic)).toEqual([3]);
});

test("a number with words that are not its row's names no finding", () => {
  const findings = listOf({ quote: "2 zile" }, { quote: "60 de zile" });
  expect(numbers(findings, { search: "2 zile" })).toEqual([1]);
});
