// A job holds its worker while its file is fetched, so a download that is held back stands for long work.
import { get } from "node:http";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { findDocument } from "../documents/records";
import { SYSTEM } from "../infra/actor";
import { drawPdf, write } from "../reading/testing/fixtures";
import { aFinding, fileForm, newEmail, ok } from "../testing/harness";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const PAGES = 80;
const { bytes: bid } = await drawPdf(
  (document) => {
    write(document, aFinding().quote, 5, 5);
    for (let page = 2; page <= PAGES; page++) document.addPage();
  },
  { size: [400, 40] },
);

afterEach(() => vi.restoreAllMocks());

async function aBid() {
  const bidder = await server.signIn(newEmail());
  const check = await server.createCheck({ email: bidder.email });
  const { id } = await server.attach(check.id, bid, "Oferta.pdf");
  const path = (n) => `/documents/${id}/pages/${n}`;
  return {
    bidder,
    check,
    id,
    page: (n) => bidder.call("GET", path(n)),
    /** A call that `destroy` abandons. */
    open: (n) =>
      get(server.url + path(n), {
        headers: { authorization: `Bearer ${bidder.accessToken}` },
      }).on("error", () => {}),
  };
}

async function holdBack(bids) {
  const { objects, db, workers } = server.context;
  const rows = await Promise.all(
    bids.map(({ id }) => findDocument(db, SYSTEM, id)),
  );
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  onTestFinished(release);
  const read = objects.get;
  vi.spyOn(objects, "get").mockImplementation(async (key) => {
    if (rows.some(({ storageKey }) => storageKey === key)) await released;
    return read(key);
  });
  const { mock } = vi.spyOn(workers, "run");
  return {
    release,
    jobs: mock,
    asked: (count) => vi.waitUntil(() => mock.calls.length >= count, 20_000),
  };
}

test("a page and an upload are served while more reports are checked than there are workers", async () => {
  const reader = await aBid();
  const request = await server.requestDocument(reader.check.id);
  const bids = [];
  while (bids.length <= server.context.workers.limits.workers) {
    bids.push(await aBid());
  }
  const { release, asked } = await holdBack(bids);
  const published = bids.map(({ check }) => server.publish(check.id));
  await asked(bids.length);

  await ok(reader.page(1));
  await ok(
    reader.bidder.call(
      "POST",
      `/checks/${reader.check.id}/requests/${request.id}/documents`,
      fileForm(bid, "Cazier.pdf"),
    ),
  );
  release();
  for (const { findings } of await Promise.all(published))
    expect(findings[0].evidence.verified).toBe(true);
});

test("a bidder who fills the queue is told when to ask again, and nothing is drawn that they abandon", async () => {
  const [greedy, reader] = [await aBid(), await aBid()];
  const { release, asked, jobs } = await holdBack([greedy]);
  const answers = [];
  const calls = Array.from({ length: PAGES }, (_, at) =>
    greedy
      .open(at + 1)
      .on("response", ({ statusCode, headers }) =>
        answers.push([statusCode, headers["retry-after"]]),
      ),
  );
  await asked(PAGES);
  await expect.poll(() => answers).toContainEqual([503, "3"]);
  await ok(reader.page(1));

  for (const call of calls) call.destroy();
  const abandoned = [...server.context.workers.underWay.values()];
  await vi.waitUntil(
    () => abandoned.every(({ callers }) => callers.length === 0),
    20_000,
  );
  release();
  const outcomes = await Promise.allSettled(
    jobs.results.slice(0, PAGES).map(({ value }) => value),
  );
  expect(outcomes.filter(({ status }) => status === "fulfilled")).toEqual([]);
  await ok(greedy.page(1));
  expect(server.logs.join()).not.toContain("given up");
});

test("a page that two calls wait for is drawn once, also when the first of them goes", async () => {
  const shared = await aBid();
  const { release, asked, jobs } = await holdBack([shared]);
  const first = shared.open(1);
  await asked(1);
  const second = shared.page(1);
  const [work] = server.context.workers.underWay.values();
  await vi.waitUntil(() => work.callers.length === 2, 20_000);
  first.destroy();
  await vi.waitUntil(() => work.callers.length === 1, 20_000);
  release();
  await ok(second);
  expect(jobs.calls).toHaveLength(1);
});

test("a file that is deleted while its page waits in the queue is not drawn", async () => {
  const deleted = await aBid();
  const { release, asked } = await holdBack([deleted]);
  const { workers } = server.context.workers.limits;
  const running = Array.from({ length: workers }, (_, at) =>
    deleted.page(at + 2),
  );
  await asked(workers);
  const waiting = deleted.page(1);
  await asked(workers + 1);
  await ok(deleted.bidder.call("DELETE", `/documents/${deleted.id}`));
  release();
  expect(await waiting).toMatchObject(refusal(410, "removed"));
  await Promise.all(running);
});

test("report PDFs and the export's are their bidder's work, and only a large report's is long", async () => {
  const [{ bidder, check }, large] = [await aBid(), await aBid()];
  const unquoted = { quote: null, documentName: "Other.pdf" };
  const report = await server.publish(check.id, [unquoted]);
  const longReport = await server.publish(
    large.check.id,
    Array(30).fill({ ...unquoted, recommendation: "Corectați. ".repeat(900) }),
  );
  const { mock } = vi.spyOn(server.context.workers, "run");
  await ok(bidder.call("GET", `/reports/${report.id}/pdf`));
  await ok(bidder.call("GET", "/me/export"));
  await ok(large.bidder.call("GET", `/reports/${longReport.id}/pdf`));
  const [pdf, exported, long] = mock.calls.map(([, , , options]) => options);
  const brief = {
    isLong: false,
    caller: { owner: pdf.caller.owner, isWaiting: true },
  };
  expect([pdf, exported, long]).toMatchObject([brief, brief, { isLong: true }]);
  expect(long.caller.owner).not.toBe(pdf.caller.owner);
});
