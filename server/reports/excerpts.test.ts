import { afterEach, expect, test, vi } from "vitest";
import { isExtract } from "../documents/extracts";
import { removeDueObjects } from "../infra/objects/removals";
import { drawPdf, write } from "../reading/testing/fixtures";
import { paragraph, writeDocx } from "../reading/testing/wordFiles";
import { writeXlsx } from "../samples/workbook";
import { aFinding, newEmail, ok } from "../testing/harness";
import { objectKeys } from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";
import { prepareSources } from "./sources";
import { findings as findingRows } from "./tables";

const server = serverSuite();
const inWord = {
  documentName: "Contract.docx",
  page: 14,
  quote: "valabilă 60 de zile",
};
const inExcel = {
  documentName: "Deviz.xlsx",
  page: null,
  quote: "Beton | 1.234,50",
};

const { bytes: longBid } = await drawPdf(
  (document) => {
    for (let page = 2; page <= 252; page++)
      write(document.addPage(), `Pagina ${page}`, 5, 5);
  },
  { size: [400, 40] },
);
const onPage = (page) => ({ documentName: "Oferta.pdf", page, quote: null });

afterEach(() => {
  vi.restoreAllMocks();
  server.context.settings.readAhead = false;
});

async function checkWithFiles() {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email: bidder.email });
  const word = await server.attach(
    id,
    writeDocx(paragraph("Vecinul") + paragraph("Este valabilă 60 de zile.")),
    inWord.documentName,
  );
  await server.attach(
    id,
    writeXlsx([
      {
        name: "Deviz",
        rows: [
          ["Articol", "Preț"],
          ["Beton", [1234.5, "#,##0.00"]],
        ],
      },
    ]),
    inExcel.documentName,
  );
  return { bidder, id, word };
}

async function published(findings) {
  const check = await checkWithFiles();
  const report = await server.publish(check.id, findings);
  const path = (at) =>
    `/reports/${report.id}/findings/${report.findings[at].id}/excerpt`;
  return {
    ...check,
    report,
    path,
    get: (at, query = "") => check.bidder.call("GET", path(at) + query),
  };
}

async function extractKeys() {
  await removeDueObjects(server.context);
  return (await objectKeys(server.context)).filter(isExtract);
}

test("a quote in an Office file is verified, and its neighbours stay out of the report", async () => {
  const { report, bidder, get } = await published([inWord, inExcel]);
  const read = await ok(bidder.call("GET", `/reports/${report.id}`));
  expect(read.findings).toMatchObject([
    { page: 14, evidence: { verified: true, sheet: null, cell: null } },
    { evidence: { verified: true, sheet: "Deviz", cell: "A2" } },
  ]);
  expect(JSON.stringify(read)).not.toMatch(/Vecinul|Articol/);
  expect(JSON.stringify(await ok(get(0)))).toContain("Vecinul");
  expect(await ok(get(1))).toMatchObject({
    place: "sheet",
    rows: [{ kind: "header" }, { number: 2 }],
  });
});

test("a miss refuses the report, unless the finding is marked unverified", async () => {
  const { id, bidder } = await checkWithFiles();
  await server.start(id);
  const publish = (fields) =>
    server.provider("POST", `/provider/checks/${id}/report`, {
      findings: [inWord, inExcel].map((one) =>
        aFinding({ ...one, quote: "90 de zile", ...fields }),
      ),
    });
  expect(await publish()).toMatchObject(
    refusal(422, "quote_mismatch", {
      problems: [0, 1].map((index) => ({ index, reason: "not_found" })),
    }),
  );
  const report = await ok(publish({ unverified: true }));
  expect(
    await bidder.call(
      "GET",
      `/reports/${report.id}/findings/${report.findings[0].id}/excerpt`,
    ),
  ).toMatchObject(refusal(404, "not_found"));
});

test("a file is read once for all its excerpts, again if they are lost, and they go with it", async () => {
  const before = await extractKeys();
  const { get, bidder, word } = await published([
    inWord,
    { ...inWord, quote: "Vecinul" },
  ]);
  const first = await ok(get(0));
  const run = vi.spyOn(server.context.workers, "run");
  await ok(get(1));
  expect(run).not.toHaveBeenCalled();
  run.mockRestore();

  const [kept] = (await extractKeys()).filter((key) => !before.includes(key));
  await server.context.objects.remove(kept);
  expect(await ok(get(0))).toEqual(first);

  await ok(bidder.call("DELETE", `/documents/${word.id}`));
  expect(await get(0)).toMatchObject(refusal(410, "removed"));
  expect(await extractKeys()).toEqual(before);
});

test("an excerpt follows a correction, and is its owner's alone until a refund", async () => {
  const { id, get, path } = await published([inWord]);
  await ok(get(0, "?revision=1"));
  await server.correct(id, [
    { ...inWord, number: 1, keepTick: true, quote: "Vecinul" },
  ]);
  expect(await get(0, "?revision=1")).toMatchObject(refusal(404, "not_found"));
  expect((await ok(get(0, "?revision=2"))).rows[0].cells).toEqual([
    [{ text: "Vecinul", marked: true }],
  ]);

  const stranger = await server.signIn(newEmail());
  expect(await stranger.call("GET", path(0))).toMatchObject(
    refusal(404, "not_found"),
  );
  await server.refund(id);
  expect(await get(0)).toMatchObject(refusal(410, "refunded"));
});

test("a kept excerpt is found without its report, unless an earlier release published that", async () => {
  const { get } = await published([
    ...Array(60).fill(inWord),
    { ...inWord, quote: "Vecinul" },
  ]);
  const [first, last] = [await ok(get(0)), await ok(get(60))];
  expect(last).not.toEqual(first);
  const { mock } = vi.spyOn(server.context.database, "run");
  expect([await ok(get(59)), await ok(get(60))]).toEqual([first, last]);
  expect(mock.calls.map(([{ name }]) => name)).not.toContain("read-report");

  await server.context.db.update(findingRows).set({ excerptSources: null });
  expect(await ok(get(60))).toEqual(last);
});

async function whenPrepared() {
  const unfinished = {
    name: "unprepared",
    text: "select from pgboss.job where name = 'prepare-sources' and state < 'completed'",
  };
  await expect
    .poll(() => server.context.database.run(unfinished, []), {
      timeout: 60_000,
    })
    .toEqual([]);
}

test("what a report or its correction cites is ready before the bidder asks, and no other page replaces it", async () => {
  const { id, bidder } = await checkWithFiles();
  const bid = await server.attach(id, longBid, "Oferta.pdf");
  const page = (n) => ok(bidder.call("GET", `/documents/${bid.id}/pages/${n}`));
  server.context.settings.readAhead = true;
  const finding = { ...inWord, references: [{ kind: "also", ...onPage(1) }] };
  await server.publish(id, [finding, onPage(251)]);
  await whenPrepared();
  const report = await server.correct(id, [
    { ...finding, number: 1 },
    onPage(2),
  ]);
  await whenPrepared();
  await page(252);

  const run = vi.spyOn(server.context.workers, "run");
  const pictures = await Promise.all([1, 2, 251].map(page));
  expect(new Set(pictures.map((one) => one.toString("hex"))).size).toBe(3);
  const excerpt = `/reports/${report.id}/findings/${report.findings[0].id}/excerpt`;
  expect(JSON.stringify(await ok(bidder.call("GET", excerpt)))).toContain(
    "Vecinul",
  );
  expect(run).not.toHaveBeenCalled();
});

test("preparing goes past a fault, is handed on at shutdown, and stops at a removal, a correction, a refund or a deletion", async () => {
  const { context } = server;
  const { id: checkId, bidder, word } = await checkWithFiles();
  await server.attach(checkId, longBid, "Oferta.pdf");
  await server.publish(checkId, [onPage(1), inWord, onPage(2)]);
  const run = vi.spyOn(context.workers, "run");
  async function jobsFor(revision) {
    run.mockClear();
    await prepareSources(context, { checkId, revision, done: 0 });
    await whenPrepared();
    return run.mock.calls.map(([, name]) => name);
  }

  await ok(bidder.call("DELETE", `/documents/${word.id}`));
  run.mockRejectedValueOnce(new Error("The worker crashed"));
  expect(await jobsFor(1)).toEqual(["drawPage", "drawPage"]);

  const caller = { ...context.workers.caller, signal: AbortSignal.abort() };
  const closing = { ...context, workers: { ...context.workers, caller } };
  await prepareSources(closing, { checkId, revision: 1, done: 0 });
  context.jobs.wake("prepare-sources");
  await whenPrepared();
  expect(await jobsFor(1)).toEqual([]);

  await server.correct(checkId, [onPage(3)]);
  expect(await jobsFor(1)).toEqual([]);
  await server.refund(checkId);
  expect(await jobsFor(2)).toEqual([]);
  await ok(bidder.call("DELETE", `/checks/${checkId}`));
  expect(await jobsFor(2)).toEqual([]);
});
