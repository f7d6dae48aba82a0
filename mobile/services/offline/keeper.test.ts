import fc from "fast-check";
import { expect, test } from "vitest";
import { createKeeper } from "./keeper";

const aMoment = () => new Promise((resolve) => setImmediate(resolve));

/** A report that cites these pages. The tens of a page's number are its document. */
function aDevice(pages) {
  const device = {
    pages,
    store: new Set(),
    /** What a page's download meets: a problem, or "full" for a store that drops it silently. */
    trouble: () => undefined,
    asked: [],
    atOnce: 0,
    mostAtOnce: 0,
    shown: [],
  };
  const partOf = (page) => ({
    kind: "page",
    key: String(page),
    documentId: String(Math.floor(page / 10)),
    storedSize: async () => (device.store.has(page) ? 100 : undefined),
    async download() {
      device.asked.push(page);
      device.mostAtOnce = Math.max(device.mostAtOnce, ++device.atOnce);
      await aMoment();
      device.atOnce -= 1;
      const trouble = device.trouble(page);
      if (!trouble) device.store.add(page);
      else if (trouble !== "full") throw trouble;
    },
  });
  const keeper = createKeeper({
    plan: async () => ({ parts: device.pages.map(partOf), leftOut: 0 }),
    onFailure: async (_, problem) => problem,
    show: (copy) =>
      device.shown.push({
        ...copy,
        whole: device.pages.every((page) => device.store.has(page)),
      }),
  });
  return Object.assign(device, keeper);
}

const upTo = (count) => Array.from({ length: count }, (_, page) => page);

test("it fetches only what is missing, two at a time, with size and progress", async () => {
  const device = aDevice(upTo(4));
  device.store.add(2);
  await device.retry();
  expect(device.asked).toEqual([0, 1, 3]);
  expect(device.mostAtOnce).toBe(2);
  expect(
    device.shown.map(({ state, progress, bytes }) => [state, progress, bytes]),
  ).toEqual([
    ["saving", 0.25, 100],
    ["saving", 0.5, 200],
    ["saving", 0.75, 300],
    ["saving", 1, 400],
    ["saved", 1, 400],
  ]);
});

test.each([
  ["connection", "connection"],
  ["full", "storage"],
])("after '%s' it stops asking until it is retried", async (trouble, state) => {
  const device = aDevice(upTo(40));
  device.trouble = () => trouble;
  await device.retry();
  await device.review();
  expect(device.shown.at(-1).state).toBe(state);
  expect(device.asked).toEqual([0, 1]);
});

test("a document that the server fails on is left after a few tries, and the others are saved", async () => {
  const device = aDevice(upTo(20));
  device.trouble = (page) => (page < 10 ? "server" : undefined);
  await device.retry();
  expect(device.shown.at(-1)).toMatchObject({ state: "server", progress: 0.5 });
  expect(device.asked.filter((page) => page < 10).length).toBeLessThan(5);
});

test("once ended it asks for and says nothing more", async () => {
  const device = aDevice(upTo(20));
  device.trouble = () => void device.end();
  await device.retry();
  expect(device.asked).toEqual([0, 1]);
  expect(device.shown).toHaveLength(1);
});

test("through corrections, evictions and failures it says 'saved' only of a whole copy, and gets there", async () => {
  const page = fc.nat(29);
  const step = fc.oneof(
    fc.record({ cites: fc.uniqueArray(page, { minLength: 1 }) }),
    fc.record({ evicts: page }),
    fc.record({ meets: fc.constantFrom("", "connection", "server", "full") }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(step, fc.nat(6))), async (steps) => {
      const device = aDevice(upTo(5));
      for (const [{ cites, evicts, meets }, moments] of steps) {
        device.pages = cites ?? device.pages;
        device.store.delete(evicts);
        if (meets !== undefined) device.trouble = () => meets;
        void (meets === undefined ? device.review() : device.retry());
        for (const _ of upTo(moments)) await aMoment();
      }
      device.trouble = () => undefined;
      await device.retry();
      expect(device.shown.at(-1)).toMatchObject({
        state: "saved",
        bytes: device.pages.length * 100,
      });
      expect(
        device.shown.filter(({ state, whole }) => state === "saved" && !whole),
      ).toEqual([]);
      expect(device.mostAtOnce).toBeLessThanOrEqual(2);
    }),
    { seed: 28, numRuns: 200 },
  );
});
