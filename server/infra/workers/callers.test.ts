import { expect, test } from "vitest";
import { shareWork } from "./callers";

test("a caller who joins abandoned work as it is being ended gets it done anew", async () => {
  const underWay = new Map();
  const contextOf = (gone) => ({
    workers: { underWay, caller: { hasGone: () => gone } },
  });
  const work = async ({ workers }) => {
    if (workers.caller.hasGone()) throw new Error("Dropped");
    return "page";
  };
  const abandoned = shareWork(contextOf(true), "page 1", work);
  const joined = shareWork(contextOf(false), "page 1", work);
  await expect(abandoned).rejects.toThrow("Dropped");
  expect(await joined).toBe("page");
});
