import { citedPages, openingPage } from "@bidcheck/contract";
import { expect, test } from "vitest";
import { placesOn } from "./highlight";

test("a quote is marked at each of its places, where it runs on, and on no other page", () => {
  const evidence = {
    verified: true,
    pageCount: 9,
    boxes: ["start"],
    otherPlaces: [["again"]],
    nextPageBoxes: ["rest"],
  };
  expect([3, 4, 5, 6].map((n) => placesOn({ page: 4, evidence }, n))).toEqual([
    [],
    [["start"], ["again"]],
    [["rest"]],
    [],
  ]);
});

test("an unverified page that the file lacks opens the nearest one", () => {
  const evidence = { verified: false, pageCount: 3 };
  expect(openingPage({ page: 40, evidence })).toBe(3);
  expect(openingPage({ page: null, evidence })).toBe(1);
});

test("a quote that runs on cites two pages, and one in a sheet none", () => {
  const evidence = { pageCount: 3, nextPageBoxes: [{}] };
  expect(citedPages({ page: 2, evidence })).toEqual([2, 3]);
  expect(citedPages({ page: 2, evidence: { pageCount: 0 } })).toEqual([]);
});
