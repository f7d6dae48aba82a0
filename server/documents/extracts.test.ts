import { expect, test } from "vitest";
import { removeDueObjects } from "../infra/objects/removals";
import { DAY_MS } from "../infra/time";
import { fillAccount } from "../testing/fullAccount";
import { ok } from "../testing/harness";
import { allObjects, allRows, objectKeys } from "../testing/inventory";
import { serverSuite } from "../testing/suite";
import { isExtract, keepExtract, readExtract } from "./extracts";
import { removeExpiredDocuments } from "./removal";

const server = serverSuite();
const stored = async () => {
  await removeDueObjects(server.context);
  return (await objectKeys(server.context)).filter(isExtract);
};

async function withExtract() {
  const { bidder, finished } = await fillAccount(server);
  const file = { id: finished.document.id, checkId: finished.check.id };
  const before = await stored();
  await keepExtract(server.context, file, "words of Anexa", "Garanția");
  const [key] = (await stored()).filter((one) => !before.includes(one));
  const read = async () =>
    (await readExtract(server.context, file, "words of Anexa"))?.toString();
  return { bidder, file, key, read };
}

test("an extract is read back by its name, which is as unreadable at rest as its value", async () => {
  const { file, key, read } = await withExtract();
  expect(await read()).toBe("Garanția");
  expect(await readExtract(server.context, file, "other")).toBeNull();
  expect((await allObjects(server.context))[key].includes("Garan")).toBe(false);
  expect(JSON.stringify(await allRows(server.context))).not.toContain("Anexa");

  await keepExtract(server.context, file, "words of Anexa", "new");
  expect(await read()).toBe("new");
  expect(await stored()).not.toContain(key);
});

test("a lost or damaged extract reads as absent, and can be kept again", async () => {
  const { file, key, read } = await withExtract();
  await server.context.objects.put(key, Buffer.alloc(40));
  expect(await read()).toBeUndefined();
  await server.context.objects.remove(key);
  expect(await read()).toBeUndefined();
  await keepExtract(server.context, file, "words of Anexa", "again");
  expect(await read()).toBe("again");
});

test.each([
  [
    "its owner's request",
    ({ bidder, file }) => ok(bidder.call("DELETE", `/documents/${file.id}`)),
  ],
  [
    "its check's deletion",
    ({ bidder, file }) => ok(bidder.call("DELETE", `/checks/${file.checkId}`)),
  ],
  [
    "90 days",
    () => {
      server.clock.advance(91 * DAY_MS);
      return removeExpiredDocuments(server.context);
    },
  ],
])(
  "after %s it is gone with its file, and no late one is kept",
  async (_, remove) => {
    const kept = await withExtract();
    await remove(kept);
    const left = await stored();
    expect(left).not.toContain(kept.key);
    expect(await kept.read()).toBeUndefined();
    await keepExtract(server.context, kept.file, "late", "Garanția");
    expect(await stored()).toEqual(left);
  },
);
