import { expect, test } from "vitest";
import { ApiError } from "../infra/errors";
import { carryingOn } from "./carryingOn";

function answering(...pagesRead) {
  return async () => {
    if (pagesRead.length === 0) return "published";
    const progress = { pagesRead: pagesRead.shift(), pagesToRead: 9 };
    throw new ApiError("unavailable", "Still reading", { progress });
  };
}

test("a call is repeated while pages get read, and given up when none do", async () => {
  const shown = [];
  const show = ({ pagesRead }) => shown.push(pagesRead);
  expect(await carryingOn(answering(0, 2, 2, 2, 5), show)).toBe("published");
  expect(shown).toEqual([0, 2, 2, 2, 5]);
  await expect(carryingOn(answering(2, 2, 2, 2), show)).rejects.toThrow(
    "Still reading",
  );
});
