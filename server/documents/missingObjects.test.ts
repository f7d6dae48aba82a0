import { expect, onTestFinished, test } from "vitest";
import { fillAccount } from "../testing/fullAccount";
import { ok } from "../testing/harness";
import { objectKeys } from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const LOST = "The object store lacks an object";

/** Lets `happen` run between the database's permission and the read of the object, which is then gone. */
function whileReading(prefix, happen) {
  const { objects } = server.context;
  const { get } = objects;
  onTestFinished(() => {
    objects.get = get;
  });
  objects.get = async (key) => {
    if (!key.startsWith(prefix)) return get(key);
    await ok(happen());
    return null;
  };
}

async function lose(key) {
  await server.context.objects.remove(key);
  server.context.checkKeys.forget(key);
}

async function expectUnavailable(bidder, paths) {
  for (const path of paths) {
    server.logs.length = 0;
    expect(await bidder.call("GET", path), path).toMatchObject(
      refusal(503, "unavailable"),
    );
    expect(server.logs.join(), path).toContain(LOST);
  }
}

test("a lost key is an outage with a log line, and never says that the check is gone", async () => {
  const { bidder, finished } = await fillAccount(server);
  const { check, report, document } = finished;
  await lose(`keys/${check.id}`);
  await expectUnavailable(bidder, [
    `/checks/${check.id}`,
    `/reports/${report.id}`,
    `/reports/${report.id}/pdf`,
    `/documents/${document.id}`,
    `/documents/${document.id}/pages/1`,
  ]);
});

test("so is a lost file or a lost PDF", async () => {
  const { bidder, finished, waiting } = await fillAccount(server);
  for (const key of await objectKeys(server.context))
    if (key.startsWith("files/")) await lose(key);
  await expectUnavailable(bidder, [
    `/reports/${finished.report.id}/pdf`,
    `/documents/${finished.document.id}`,
    `/documents/${waiting.document.id}/pages/1`,
  ]);
});

test.each([
  ["keys/", "finished", ({ check }) => `/checks/${check.id}`],
  ["keys/", "retained", ({ report }) => `/reports/${report.id}`],
  ["files/", "finished", ({ document }) => `/documents/${document.id}`],
  ["files/", "retained", ({ report }) => `/reports/${report.id}/pdf`],
])(
  "an object in %s of a %s check that is deleted meanwhile is not found",
  async (prefix, which, pathOf) => {
    const account = await fillAccount(server);
    const { call } = account.bidder;
    server.context.checkKeys.forget(`keys/${account[which].check.id}`);
    server.logs.length = 0;
    whileReading(prefix, () => call("DELETE", "/me"));
    expect(await call("GET", pathOf(account[which]))).toMatchObject(
      refusal(404, "not_found"),
    );
    expect(server.logs.join()).not.toContain(LOST);
  },
);

test("a file that is deleted meanwhile says so", async () => {
  const { bidder, finished } = await fillAccount(server);
  const path = `/documents/${finished.document.id}`;
  whileReading("files/", () => bidder.call("DELETE", path));
  expect(await bidder.call("GET", path)).toMatchObject(
    refusal(410, "removed", { reason: "request" }),
  );
});
