import { expect, test, vi } from "vitest";
import { aheadOfNeed, inTurn, shareWork } from "./callers";
import { createQueue } from "./queue";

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

test.each([
  [false, ["running", "publishing", "page"]],
  [true, ["running", "page", "publishing"]],
])(
  "work ahead of need goes last, unless someone asks for it: %s",
  async (isAskedFor, order) => {
    const queue = createQueue(1, 10);
    const underWay = new Map();
    const { signal } = new AbortController();
    const as = (owner) => ({
      workers: { underWay, caller: { owner, isWaiting: false, signal } },
    });
    const started = [];
    const ask = (context, name) =>
      shareWork(
        context,
        name,
        ({ workers: { caller } }) =>
          new Promise((resolve) =>
            queue.add({
              caller,
              isLong: true,
              start(_, leave) {
                started.push(name);
                setImmediate(() => resolve(leave()));
              },
            }),
          ),
      );
    await Promise.all([
      ask(as("check x"), "running"),
      ask(aheadOfNeed(as("")), "page"),
      ask(as("check y"), "publishing"),
      isAskedFor && ask(as("reviewer"), "page"),
    ]);
    expect(started).toEqual(order);
  },
);

test("an owner's burst runs a piece at a time, holds up nobody else, and skips what was given up", async () => {
  const started = [];
  const ask = (owner, name, signal = new AbortController().signal) =>
    inTurn({ workers: { caller: { owner, signal } } }, "download", () => {
      started.push(name);
      return new Promise((resolve) => setImmediate(resolve));
    });
  await Promise.allSettled([
    ask("greedy", "first"),
    ask("greedy", "given up", AbortSignal.abort()),
    ask("greedy", "second"),
    ask("other", "another's"),
  ]);
  expect(started).toEqual(["first", "another's", "second"]);
});
