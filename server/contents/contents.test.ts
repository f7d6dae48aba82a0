import sharp from "sharp";
import { afterEach, beforeAll, expect, test, vi } from "vitest";
import { isExtract } from "../documents/extracts";
import { SYSTEM } from "../infra/actor";
import { drawPdf, write } from "../reading/testing/fixtures";
import { scanOf } from "../reading/testing/scans";
import { paragraph, writeDocx } from "../reading/testing/wordFiles";
import { checkCitations } from "../reports/evidence";
import { writeXlsx } from "../samples/workbook";
import { ok, startTestServer } from "../testing/harness";
import {
  allObjects,
  allRows,
  cleanedUp,
  objectKeys,
} from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";
import { readAhead } from "./readAhead";

const server = serverSuite();
const BIDDER = "bids@example.com";
const QUOTE = "Garanția este valabilă 60 de zile";
const scan = await scanOf([`${QUOTE} de la data depunerii.`]);

let bidder: Awaited<ReturnType<typeof server.signIn>>;
beforeAll(async () => {
  bidder = await server.signIn(BIDDER);
});

afterEach(() => {
  vi.restoreAllMocks();
  server.context.settings.readAhead = false;
});

/** Each page is a list of [text, x, y]. */
async function pdfOf(pages) {
  const { bytes } = await drawPdf(
    (document) => {
      for (const [at, texts] of pages.entries()) {
        if (at > 0) document.addPage();
        for (const text of texts) write(document, ...text);
      }
    },
    { size: [400, 200] },
  );
  return bytes;
}

async function checkWith(files, on = server) {
  const { id } = await on.createCheck({ email: BIDDER });
  const ids = [];
  for (const bytes of files)
    ids.push((await on.attach(id, bytes, `File ${ids.length}`)).id);
  return [id, ...ids];
}

const pageOf = (id, rest) =>
  server.provider("GET", `/provider/documents/${id}/pages/${rest}`);

function watchJobs(on = server) {
  const run = vi.spyOn(on.context.workers, "run");
  return () => run.mock.calls.map(([, name]) => name);
}

async function verifiedOf(checkId, documentId, quotes) {
  const report = await server.publish(
    checkId,
    quotes.map((quote) => ({ documentId, documentName: "File 0", quote })),
  );
  return report.findings.map(({ evidence }) => evidence.verified);
}

test("a page has its picture and its words as written, and a quote may follow each of their orders", async () => {
  const table = [
    ["понуде", 40, 54],
    ["1.250,00", 200, 54],
    ["Garanția", 40, 40],
    ["Preț", 200, 40],
  ];
  const [checkId, id] = await checkWith([await pdfOf([table])]);
  const picture = await sharp(await ok(pageOf(id, 1))).metadata();
  const { words, orders, ...page } = await ok(pageOf(id, "1/words"));
  expect(page).toEqual({
    recognised: false,
    turns: 0,
    aspect: picture.width / picture.height,
  });
  expect(words).toMatchObject(
    table.map(([text, x, y]) => ({
      text,
      box: { x: expect.closeTo(x / 400, 1), y: expect.closeTo(y / 200, 1) },
    })),
  );
  const quotes = orders.map((order) =>
    order.map((at) => words[at].text).join(" "),
  );
  expect(quotes).toEqual([
    "Garanția Preț понуде 1.250,00",
    "Garanția понуде Preț 1.250,00",
  ]);
  expect(await pageOf(id, "2/words")).toMatchObject(
    refusal(404, "not_found", { detail: "no_such_page" }),
  );

  await server.search(checkId, "cuvântcăutat");
  const { entries } = await ok(
    server.provider("GET", `/provider/checks/${checkId}/history`),
  );
  expect(entries.slice(-2)).toMatchObject([
    { action: "document_read", documentId: id },
    { action: "searched" },
  ]);
  expect(
    JSON.stringify([await allRows(server.context), server.logs]),
  ).not.toContain("cuv");
  expect(await verifiedOf(checkId, id, quotes)).toEqual([true, true]);
});

test("a garbled text layer offers recognised words", async () => {
  const [, id] = await checkWith([
    await pdfOf([[["Garanþia este valabilã de la data depunerii", 30, 30]]]),
  ]);
  const { recognised, words } = await ok(pageOf(id, "1/words"));
  expect(recognised).toBe(true);
  expect(words.map(({ text }) => text).join(" ")).toMatch(
    /^[^þ]+ de la data depunerii$/,
  );
});

test("a search has files of every kind read, says so until they are, and names what it cannot read", async () => {
  const pages = Array.from({ length: 27 }, (_, at) => [
    [at === 26 ? "Рок ГАРАНЦИЈЕ је кратак" : "da ".repeat(10), 40, 40],
  ]);
  const [checkId, pdf, docx, xlsx, broken] = await checkWith([
    await pdfOf(pages),
    await writeDocx(
      paragraph("Contract") + paragraph("Se cere garanția bancară"),
    ),
    await writeXlsx([
      { name: "Deviz", rows: [["Poziția"], ["Lot", "Bez garancije"]] },
    ]),
    Buffer.from("%PDF-1.7\nnothing"),
  ]);
  expect(
    await ok(
      server.provider("GET", `/provider/checks/${checkId}/search?q=garan`),
    ),
  ).toMatchObject({
    complete: false,
    progress: { pagesRead: 0, pagesToRead: 30 },
  });
  expect(await server.search(checkId, "garan")).toMatchObject({
    hits: [
      {
        documentId: pdf,
        page: 27,
        text: "Рок ГАРАНЦИЈЕ је кратак",
        boxes: [{ y: expect.closeTo(0.2, 1) }],
      },
      { documentId: docx, page: null, at: { block: 1 } },
      { documentId: xlsx, page: null, at: { sheet: "Deviz", cell: "B2" } },
    ],
    more: false,
    unreadable: [broken],
  });
  const { hits, more } = await server.search(checkId, "da");
  expect([hits.length, more]).toEqual([200, true]);
});

test("a scan is read from the moment it arrives and never again, and its words go with it", async () => {
  const extractKeys = async () => {
    await cleanedUp(server.context);
    return (await objectKeys(server.context)).filter(isExtract);
  };
  const before = await extractKeys();
  server.context.settings.readAhead = true;
  const jobs = watchJobs();
  const [checkId, id] = await checkWith([
    await sharp(scan).rotate(270).toBuffer(),
  ]);
  await expect.poll(jobs, { timeout: 60_000 }).toContain("recognise");

  const page = await ok(pageOf(id, "1/words"));
  expect(page).toMatchObject({
    recognised: true,
    turns: 1,
    aspect: expect.closeTo(160 / 420),
  });
  expect((await server.search(checkId, "valab")).hits).toMatchObject([
    { page: 1, boxes: [page.words[2].box] },
  ]);
  expect(await verifiedOf(checkId, id, [QUOTE, "90 de zile"])).toEqual([
    true,
    false,
  ]);
  expect(jobs().filter((name) => name === "recognise")).toHaveLength(2);
  expect(Object.values(await allObjects(server.context)).join()).not.toContain(
    "depunerii",
  );

  await ok(bidder.call("DELETE", `/documents/${id}`));
  expect(await extractKeys()).toEqual(before);
});

test("quotes are checked against what was read ahead, with the same outcome", async () => {
  const { bytes } = await drawPdf((document) => {
    write(document, QUOTE, 40, 40);
    write(document, "Prețul este ferm", 40, 100);
    document.rect(30, 90, 300, 40).fill("white");
  });
  const [checkId, id] = await checkWith([bytes]);
  const citations = [QUOTE, "Prețul este ferm", "valabilă 90 de zile"].map(
    (quote) => ({ documentId: id, documentName: "File 0", page: 1, quote }),
  );
  const check = () =>
    checkCitations(server.context, SYSTEM, checkId, citations);
  const fromFile = await check();
  expect(fromFile.map(({ evidence }) => evidence.verified)).toEqual([
    true,
    false,
    false,
  ]);

  await server.search(checkId, "zile");
  const { mock } = vi.spyOn(server.context.workers, "run");
  expect(await check()).toEqual(fromFile);
  const [, , args] = mock.calls.find(([, name]) => name === "locateQuotes");
  expect([...args.at(-1).keys()]).toEqual([1]);
});

test("reading ahead stops at a refund or a removal, and a search does not wait for it", async () => {
  const [checkId, refunded, removed] = await checkWith([scan, scan]);
  const jobs = watchJobs();
  await ok(bidder.call("DELETE", `/documents/${removed}`));
  await readAhead(server.context, removed, 1);
  await server.refund(checkId);
  await readAhead(server.context, refunded, 1);
  expect(
    await ok(server.provider("GET", `/provider/checks/${checkId}/search?q=a`)),
  ).toMatchObject({ complete: true, unreadable: [refunded] });
  expect(jobs()).toEqual([]);
});

test("a page that keeps running out of time is named, and not tried for ever", async () => {
  const [checkId, id] = await checkWith([scan]);
  for (const limit of ["recognitionMs", "stepMs"])
    vi.spyOn(server.context.workers.limits, limit, "get").mockReturnValue(0);
  for (let tries = 0; tries < 3; tries++)
    await expect(readAhead(server.context, id, 1)).rejects.toThrow();
  expect((await server.search(checkId, "zile")).unreadable).toEqual([id]);
});

test("shutdown does not wait for a page, and the next start carries on", async () => {
  const first = await startTestServer({ env: { READ_AHEAD: "on" } });
  const { database, objects, masterKey } = first.parts;
  const jobs = watchJobs(first);
  const [checkId, id] = await checkWith([scan], first);
  await expect.poll(jobs, { timeout: 60_000 }).toContain("recognise");
  for (const part of [database, objects].filter(({ close }) => close))
    vi.spyOn(part, "close").mockResolvedValueOnce();
  await first.close();
  const kept = async () => (await objectKeys({ objects })).filter(isExtract);
  expect(await kept()).toEqual([]);
  expect(first.logs.join()).not.toContain("failed");

  const second = await startTestServer({
    parts: { database, objects, masterKey },
  });
  try {
    await expect.poll(kept, { timeout: 40_000 }).not.toEqual([]);
    expect((await second.search(checkId, "zile")).hits).toMatchObject([
      { documentId: id },
    ]);
  } finally {
    await second.close();
  }
});
