import { expect, test } from "vitest";
import { openingPage, placesOn } from "./highlight";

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
