import fc from "fast-check";
import { expect, test } from "vitest";
import { hitsIn, indexWords, patternOf } from "./wordIndex";

async function found(text, query) {
  const [index] = await indexWords([[{ text, at: { block: 0 } }]]);
  const pattern = patternOf(query);
  return (pattern ? hitsIn(index, pattern, 100) : []).map(({ text, marked }) =>
    text.slice(marked.start, marked.end),
  );
}

test.each([
  ["GARANŢIE și „garanția”", "garant", ["GARANŢIE", "„garanția”"]],
  ["Понуђач и ponuđači", "ponudac", ["Понуђач", "ponuđači"]],
  ["Понуђач и ponuđači", "ponudjač", ["Понуђач", "ponuđači"]],
  ["rok važenja", "важ", ["važenja"]],
  ["oferta neconformă", "conform", []],
  ["o garanție de participare", "garan de part", ["garanție de participare"]],
  ["garanție de participare", "garan part", []],
  ["un subcon- tractant nou", "subcontractant", ["subcon- tractant"]],
  ["1.250,00 sau 15 250 sau 31.250", "1.250", ["1.250,00"]],
  ["Alfa SRL", "s.r.l.", ["SRL"]],
  ["(a+) .*", ".*", []],
])("in %j, %j finds %j", async (text, query, words) => {
  expect(await found(text, query)).toEqual(words);
});

test("a query that fits in countless ways until its last word comes to an end", async () => {
  expect(await found("đ ".repeat(99), `${"d ".repeat(99)}x`)).toEqual([]);
});

test("any run of words finds itself, whatever signs it holds", async () => {
  const word = fc.stringMatching(/^[(„[]?[adjșĐжЉ17]{1,6}[-.*\\|+?)]?$/);
  await fc.assert(
    fc.asyncProperty(
      fc.array(word, { minLength: 1 }),
      fc.nat(),
      async (words, at) => {
        const run = words.slice(at % words.length).slice(0, 3);
        expect(await found(words.join(" "), run.join(" "))).not.toEqual([]);
      },
    ),
    { seed: 27 },
  );
});
