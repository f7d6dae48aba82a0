import { expect, test, vi } from "vitest";
import { shareWork } from "./callers";

/** The first caller goes, and then a second asks for the same work. */
function joinAbandoned(work) {
  const underWay = new Map();
  const ask = ({ signal }) =>
    shareWork({ workers: { underWay, caller: { signal } } }, "page 1", work);
  const first = new AbortController();
  const abandoned = ask(first);
  first.abort(new Error("Dropped"));
  return [abandoned, ask(new AbortController())];
}

test("a caller who joins abandoned work as it is being ended gets it done anew", async () => {
  const [abandoned, joined] = joinAbandoned(async ({ workers }) => {
    await null;
    workers.caller.signal.throwIfAborted();
    return "page";
  });
  await expect(abandoned).rejects.toThrow("Dropped");
  expect(await joined).toBe("page");
});

test("abandoned work that is finished all the same serves a caller who joins it", async () => {
  const work = vi.fn(async () => "words");
  expect(await joinAbandoned(work)[1]).toBe("words");
  expect(work).toHaveBeenCalledOnce();
});
