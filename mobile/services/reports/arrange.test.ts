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
const numbers = (findings, view) =>
  arrange(findings, "to_check", { search: "", ...view }).map(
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
