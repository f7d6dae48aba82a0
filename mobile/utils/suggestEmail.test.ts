import { expect, test } from "vitest";
import { suggestEmail } from "./suggestEmail";

test.each([
  ["bids@gmial.com", "bids@gmail.com"],
  [" Bids@GMAIL.CON ", "bids@gmail.com"],
  ["bids@gmail.co", "bids@gmail.com"],
  ["bids@gmail,com", "bids@gmail.com"],
  ["bids@yahooo.com", "bids@yahoo.com"],
  ["bids+ro@outlok.com", "bids+ro@outlook.com"],
])("%j was probably meant as %j", (typed, meant) => {
  expect(suggestEmail(typed)).toBe(meant);
});

test.each([
  "bids@gmail.com",
  "bids@ymail.com",
  "bids@example.ro",
  "bids@hotmail.es",
  "bids@hotmail.ru",
  "bids@yahoo.no",
  "bids@",
  "gmial.com",
])("%j gets no suggestion", (typed) =>
  expect(suggestEmail(typed)).toBeUndefined(),
);
