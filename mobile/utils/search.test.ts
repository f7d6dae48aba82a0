import { foldText } from "@bidcheck/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { holdsAll, searchable, searchWords } from "./search";

const finds = (typed, text) => holdsAll(searchable(text), searchWords(typed));

test.each([
  ["ponudac", "Понуђач"],
  ["ponudac", "Ponuđač"],
  ["ponudjac", "Ponuđač"],
  ["Понуђач", "ponudac"],
  ["jav", "odjava"],
  ["srl", "Alfa S.R.L."],
  ["s.r.l.", "Alfa SRL"],
  ["doo", "Бета д. о. о. Београд"],
  ["2-4", "paginile 2–4"],
  ["2–4", "paginile 2 - 4"],
  ['"Alfa"', "firma „Alfa”"],
  ["«alfa»", "firma 'Alfa'"],
  ["20000", "20.000 lei"],
  ["20.000", "20,000 lei"],
  ["lei  garantie ", "Garan\u00adție de 20 lei"],
])("%s finds %s", (typed, text) => {
  expect(finds(typed, text)).toBe(true);
});

test.each([
  ["2-4", "24 de luni"],
  ["alfa beta", "Alfa S.R.L."],
  ["(.*", "orice"],
])("%s does not find %s", (typed, text) => {
  expect(finds(typed, text)).toBe(false);
});

test("a text finds itself", () => {
  const unit = fc.constantFrom(..."dđjђDš24–-.„” sr");
  fc.assert(
    fc.property(fc.string({ unit }), (text) => finds(text, `(${text})`)),
    { seed: 15, numRuns: 500 },
  );
});

test("the folding that checks quotes still tells these apart", () => {
  expect(foldText("1.5")).not.toBe(foldText("15"));
  expect(foldText("đak")).not.toBe(foldText("dak"));
});
