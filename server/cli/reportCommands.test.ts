import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { drawPdf } from "../reading/testing/fixtures";
import { scanOf } from "../reading/testing/scans";
import { writeBidPdf } from "../samples/bidPdf";
import { commandSuite } from "../testing/command";
import { aFinding, ok } from "../testing/harness";
import { serverSuite } from "../testing/suite";
import { writeCsv } from "./report/csv";
import { readXlsx, writeXlsx } from "./report/xlsx";

vi.setConfig({ testTimeout: 120_000 });

const server = serverSuite();
const { folder, file, run, answerOf } = commandSuite(server);
const bid = await writeBidPdf([aFinding().quote, "Preț total 248.500 lei"]);
const reportOf = (id) =>
  ok(server.provider("GET", `/provider/checks/${id}/report`));

/** A report whose findings are all ticked. Two of its files share a name. */
async function published() {
  const check = await server.createCheck();
  await server.attach(check.id, bid, "Oferta.pdf");
  const twin = await server.attach(check.id, bid, "Anexa.pdf");
  await server.attach(check.id, bid, "Anexa.pdf");
  const { findings } = await server.publish(check.id, [
    { title: "=HYPERLINK(1)", recommendation: " - Unu\r\n- Doi\u001b " },
    { quote: "Nu scrie nicăieri", unverified: true },
    { documentName: "Anexa.pdf", documentId: twin.id },
    { category: "to_check", documentName: "DUAE", page: null, quote: null },
  ]);
  const { call } = await server.signIn(check.email);
  const tick = { fixed: true, updatedAt: new Date().toISOString() };
  for (const { id } of findings)
    await ok(call("PUT", `/findings/${id}/tick`, tick));
  return check;
}

async function save({ orderRef }, extension) {
  const path = join(folder, `${orderRef}.${extension}`);
  expect((await run("report", orderRef, path)).code).toBe(0);
  return path;
}

/** The saved sheet as a record for each row, and the way back to a file. */
async function sheetOf(check) {
  const [sheet] = await readXlsx("", readFileSync(await save(check, "xlsx")));
  const [first, ...rows] = sheet.rows;
  const header = first.cells.map(({ text }) => text);
  const cellsOf = (records) => [
    header,
    ...records.map((record) => header.map((name) => record[name] ?? null)),
  ];
  return {
    rows: rows.map(({ cells }) =>
      Object.fromEntries(
        cells.map(({ column, text }) => [header[column - 1], text]),
      ),
    ),
    edited: async (records) =>
      file("edited.xlsx", await writeXlsx(cellsOf(records))),
  };
}

test.each(["xlsx", "csv", "json"])(
  "a report saved as %s is read back unchanged",
  async (extension) => {
    const check = await published();
    const before = await reportOf(check.id);
    const { stderr } = await run(
      "correct",
      check.orderRef,
      await save(check, extension),
    );
    expect(stderr).toMatch(
      /^[^\n]*Not verified: it was unverified before[^\n]*\n$/,
    );
    expect(await reportOf(check.id)).toEqual(before);
  },
);

test("an edited sheet changes, keeps, adds and withdraws, and is harmless twice", async () => {
  const check = await published();
  const { rows, edited } = await sheetOf(check);
  const path = await edited([
    { ...rows[0], Recommendation: "Altceva" },
    { ...rows[2], Quote: "Preț total", Page: 2, "Keep tick": "Da" },
    rows[1],
    {
      Category: "In order",
      Title: "Nou",
      "Document name": "DUAE",
      Recommendation: "Nimic",
    },
  ]);
  for (const _ of [1, 2])
    await answerOf("correct", check.orderRef, path, "--note", "Scuze");
  expect(await reportOf(check.id)).toMatchObject({
    revision: 2,
    note: "Scuze",
    withdrawn: [{ number: 4 }],
    findings: [
      { number: 1, tick: null },
      { number: 3, tick: { fixed: true }, evidence: { verified: true } },
      { number: 2, tick: { fixed: true } },
      { number: 5, tick: null },
    ],
  });
  expect(
    (await run("correct", check.orderRef, await edited(rows))).stderr,
  ).toMatch(/stale_revision.*bidcheck report/s);
});

test("a sheet without revision or numbers, or of another order, changes nothing", async () => {
  const [check, other] = [await published(), await published()];
  const { rows, edited } = await sheetOf(check);
  const refusalOf = async ({ orderRef }, fields) => {
    const { code, stderr } = await run(
      "correct",
      orderRef,
      await edited(rows.map((row) => ({ ...row, ...fields }))),
    );
    expect(code).toBe(1);
    return stderr;
  };
  expect(await refusalOf(check, { Revision: null })).toContain("no revision");
  expect(await refusalOf(check, { Number: null })).toContain(
    "no finding numbers",
  );
  expect(await refusalOf(other, { Title: "A" })).toContain(
    `sheet of order ${check.orderRef}`,
  );
  expect(
    (await refusalOf(check, { Number: 1 })).match(/\(Number\): Stands twice/g),
  ).toHaveLength(3);
  for (const { id } of [check, other])
    expect((await reportOf(id)).revision).toBe(1);
});

test("wrong fields and wrong quotes are named together, and nothing is published", async () => {
  const { id, orderRef } = await server.createCheck();
  await server.attach(id, bid, "Oferta.pdf");
  await server.start(id);
  expect(
    (await run("publish", orderRef, await save({ orderRef }, "xlsx"))).stderr,
  ).toContain("has no findings");

  const sheet = (...findings) =>
    file(
      "new.csv",
      writeCsv([
        Object.keys(aFinding()),
        ...findings.map((one) => Object.values(aFinding(one))),
      ]),
    );
  const { stderr } = await run(
    "publish",
    orderRef,
    sheet({ title: "" }, { page: 2 }, {}, { quote: "Alt text" }),
  );
  expect(stderr.trim().split("\n")).toEqual([
    "Row 2, column B (Title): Must not be empty",
    "Row 3, column D (Page): the quote is not on this page; found on page 1",
    "Row 5, column E (Quote): is nowhere in the document",
    "Nothing was changed.",
  ]);
  expect((await run("publish", orderRef, sheet({ title: "" }, {}))).code).toBe(
    1,
  );
  expect((await answerOf("show", orderRef)).status).toBe("being_checked");
});

test("scans that take several requests show progress, and a quote that is not recognised is named", async () => {
  const scan = await scanOf([`${aFinding().quote} de la data depunerii.`]);
  const { bytes } = await drawPdf(
    (document) =>
      document
        .image(scan, 0, 0, { width: 420 })
        .addPage()
        .image(scan, 0, 0, { width: 420 }),
    { size: [420, 160] },
  );
  const { id, orderRef } = await server.createCheck();
  await server.attach(id, bytes, "Oferta.pdf");
  await server.start(id);
  const report = file("scans.json", [
    aFinding(),
    aFinding({ title: "Alta", page: 2, quote: "Nu scrie nicăieri" }),
  ]);
  const { limits } = server.context.workers;
  const usual = { ...limits };
  onTestFinished(() => void Object.assign(limits, usual));

  Object.assign(limits, { recognitionRequestMs: 0, recognitionMs: 0 });
  const stuck = await run("publish", orderRef, report);
  expect(stuck.code).toBe(1);
  expect(stuck.stderr).toMatch(
    /Finding 1 .*page: reading this scan keeps failing/,
  );

  Object.assign(limits, usual, { recognitionRequestMs: 0 });
  const { code, stdout, stderr } = await run("publish", orderRef, report);
  expect([code, JSON.parse(stdout).revision]).toEqual([0, 1]);
  expect(stderr).toMatch(
    /^Reading scans: 1 of 2 pages\nFinding 2 \(Alta\): quote: Not verified: character recognition/,
  );
});
