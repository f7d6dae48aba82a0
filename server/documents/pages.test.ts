import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { afterEach, expect, test, vi } from "vitest";
import { SYSTEM } from "../infra/actor";
import { removeDueObjects } from "../infra/objects/removals";
import { DAY_MS } from "../infra/time";
import { drawPdf, write } from "../reading/testing/fixtures";
import { newEmail, ok } from "../testing/harness";
import { allObjects, objectKeys } from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";
import { isExtract } from "./extracts";
import { findDocument } from "./records";
import { removeExpiredDocuments } from "./removal";

const server = serverSuite();
const { bytes: bid } = await drawPdf(
  (document) => {
    for (let page = 2; page <= 251; page++)
      write(document.addPage(), `Pagina ${page}`, 5, 5);
  },
  { size: [400, 40] },
);

afterEach(() => vi.restoreAllMocks());

async function aBid() {
  const { context } = server;
  const bidder = await server.signIn(newEmail());
  const check = await server.createCheck({ email: bidder.email });
  const { id } = await server.attach(check.id, bid, "Oferta.pdf");
  const { storageKey } = await findDocument(context.db, SYSTEM, id);
  const before = await objectKeys(context);
  const copies = new Set();
  const { lend } = context.workingCopies;
  vi.spyOn(context.workingCopies, "lend").mockImplementation((file, use) =>
    lend(file, (copy) => {
      copies.add(copy.path);
      return use(copy);
    }),
  );
  const get = vi.spyOn(context.objects, "get");
  return {
    bidder,
    check,
    id,
    storageKey,
    page: (n) => bidder.call("GET", `/documents/${id}/pages/${n}`),
    copies: () => [...copies].filter(existsSync),
    downloads: () => get.mock.calls.filter(([key]) => key === storageKey),
    async pictures() {
      await removeDueObjects(context);
      const keys = await objectKeys(context);
      return keys.filter((key) => isExtract(key) && !before.includes(key));
    },
  };
}

test("a file is fetched once for all its pages, and each page is drawn once, for its owner alone", async () => {
  const { id, page, downloads, copies, pictures } = await aBid();
  const run = vi.spyOn(server.context.workers, "run");
  const first = await ok(page(2));
  expect(await ok(page(3))).not.toEqual(first);
  expect(await ok(page("2?size=large"))).not.toEqual(first);
  expect(await page(2)).toMatchObject({ status: 200, body: first });
  expect([downloads().length, run.mock.calls.length]).toEqual([1, 3]);

  const stranger = await server.signIn(newEmail());
  expect(await stranger.call("GET", `/documents/${id}/pages/2`)).toMatchObject(
    refusal(404, "not_found"),
  );
  expect(readFileSync(copies()[0]).includes("%PDF")).toBe(false);
  const objects = await allObjects(server.context);
  for (const key of await pictures())
    expect(objects[key].includes(first.subarray(0, 40))).toBe(false);
});

test("pages that share a place replace each other, and never pass for each other", async () => {
  const { page, pictures } = await aBid();
  const first = await ok(page(1));
  expect(await ok(page(251))).not.toEqual(first);
  expect(await ok(page(1))).toEqual(first);
  expect(await pictures()).toHaveLength(1);
});

test("a page is still sent when it cannot be kept", async () => {
  const { page, pictures } = await aBid();
  vi.spyOn(server.context.objects, "put").mockRejectedValue(new Error("Full"));
  await ok(page(1));
  expect(await pictures()).toEqual([]);
});

test("an altered file is not drawn, and neither is an altered copy, which is then made again", async () => {
  const { page, storageKey, copies, pictures } = await aBid();
  const { objects } = server.context;
  const altered = (bytes) => Buffer.from(bytes.with(100, bytes[100] ^ 1));
  const stored = (await allObjects(server.context))[storageKey];
  await objects.put(storageKey, altered(stored));
  expect(await page(1)).toMatchObject(refusal(503, "unavailable"));
  expect(await pictures()).toEqual([]);

  await objects.put(storageKey, stored);
  await ok(page(1));
  const [copy] = copies();
  writeFileSync(copy, altered(readFileSync(copy)));
  expect(await page(2)).toMatchObject(refusal(503, "unavailable"));
  await ok(page(2));
});

const REMOVALS = {
  "a request": ({ bidder, id }) =>
    ok(bidder.call("DELETE", `/documents/${id}`)),
  "its check": ({ bidder, check }) =>
    ok(bidder.call("DELETE", `/checks/${check.id}`)),
  "its account": ({ bidder }) => ok(bidder.call("DELETE", "/me")),
  "90 days"() {
    server.clock.advance(91 * DAY_MS);
    return removeExpiredDocuments(server.context);
  },
};

test.each(
  Object.keys(REMOVALS).flatMap((cause) => [
    [cause, "this server"],
    [cause, "another server"],
  ]),
)(
  "the copy and the pictures go with a file that goes with %s, on %s",
  async (cause, where) => {
    const kept = await aBid();
    const { workingCopies } = server.context;
    await ok(kept.page(1));
    await workingCopies.review();
    expect(kept.copies()).toHaveLength(1);
    // Another server's removal reaches this one only through the database.
    if (where === "another server")
      vi.spyOn(workingCopies, "forget").mockReturnValue();

    await REMOVALS[cause](kept);
    for (const n of [1, 2])
      expect([401, 404, 410]).toContain((await kept.page(n)).status);
    expect(await kept.pictures()).toEqual([]);
    if (where === "another server") await workingCopies.review();
    await expect.poll(kept.copies).toEqual([]);
  },
);
