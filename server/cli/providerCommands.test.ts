import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { writeBidPdf } from "../samples/bidPdf";
import { commandSuite } from "../testing/command";
import { signedEnvelope } from "../testing/envelopes";
import { aFinding, anOrder, ok } from "../testing/harness";
import { runBidcheck } from "../testing/process";
import { startSmtp } from "../testing/smtp";
import { serverSuite } from "../testing/suite";

const server = serverSuite();
const { folder, file, run, answerOf, atTerminal } = commandSuite(server);

test("an order is worked from creation to refund", {
  timeout: 120_000,
}, async () => {
  const order = anOrder({ submissionDeadline: "15.03.2027. 15:00" });
  const { id } = await answerOf(
    "create",
    file("order.json", `\ufeff${JSON.stringify(order)}\r\n`),
  );
  expect(
    await answerOf(
      "update",
      order.orderRef,
      file("fix.json", { tenderRef: "CN42" }),
    ),
  ).toMatchObject({
    tenderRef: "CN42",
    submissionDeadline: "2027-03-15T15:00:00+02:00",
  });
  const bid = file(
    "Ofertă tehnică.pdf",
    await writeBidPdf(["Cuprins", aFinding().quote]),
  );
  const [document] = await answerOf("attach", id, bid);
  expect(
    (await run("download", document.id, join(folder, "copy.pdf"))).code,
  ).toBe(0);
  expect(readFileSync(join(folder, "copy.pdf"))).toEqual(readFileSync(bid));
  await answerOf(
    "request",
    id,
    file("requests.json", [
      { label: "DUAE" },
      { label: "Cazier", note: "Recent" },
    ]),
  );
  await answerOf("start", id);

  const report = (fields) =>
    file("report.json", {
      findings: [
        aFinding({
          documentName: "Ofertă tehnică.pdf",
          title: "Garanție",
          ...fields,
        }),
      ],
    });
  expect((await run("publish", id, report({ page: 1 }))).stderr).toContain(
    "Finding 1 (Garanție): page: the quote is not on this page; found on page 2",
  );
  expect(
    (await run("publish", id, report({ category: "bad" }))).stderr,
  ).toMatch(/^Finding 1 \(Garanție\): category: /);
  expect(
    await answerOf("publish", id, report({ page: 2 }), "--dry-run"),
  ).toEqual({ findings: 1, verified: 1, unverified: [] });
  await answerOf(
    "replace-pdf",
    (await answerOf("publish", id, report({ page: "2" }))).id,
    bid,
  );
  await answerOf("replace-pdf", order.orderRef, bid);
  expect(await answerOf("list", "--status", "report_ready")).toMatchObject([
    { id },
  ]);
  await answerOf("refund", id);
  expect(await answerOf("show", id)).toMatchObject({
    status: "refunded",
    documentRequests: [{ label: "DUAE" }, { label: "Cazier" }],
  });

  await ok((await server.signIn(order.email)).call("DELETE", "/me"));
  expect(await answerOf("deletions", "--after", id)).toMatchObject([
    { id: document.id },
  ]);
});

test("a refused order is named with its field, the rest go in, and text stays text", async () => {
  const orders = [
    anOrder({ orderRef: "A\u001b[2J", submissionDeadline: "2027-03-15" }),
    anOrder({ tenderTitle: "B\u009b2J" }),
  ];
  const { code, stdout, stderr } = await run(
    "create",
    file("orders.json", orders),
  );
  expect(code).toBe(1);
  expect(stderr).toContain(
    "Order 1 (A\\u001b[2J): submissionDeadline: Has no time of day",
  );
  expect(stdout).not.toContain("\u009b");
  expect(JSON.parse(stdout)).toMatchObject([{ tenderTitle: "B\u009b2J" }]);
});

test.each([
  [["create", join(folder, "missing.json")], "Cannot read"],
  [["create", file("broken.json", "{,")], "is not valid JSON"],
  [
    ["create", file("wide.json", Buffer.from("\ufeff{}", "utf16le"))],
    "Save it as UTF-8",
  ],
  [["show", "ORD-1"], "bidcheck list"],
])("%j gets a clear error", async (args, message) => {
  const { code, stderr } = await run(...args);
  expect(code).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toContain("    at ");
});

test("when no server answers, the message names BIDCHECK_URL", async () => {
  const gone = await startSmtp();
  await gone.close();
  const { code, stderr } = await runBidcheck(
    { BIDCHECK_URL: `http://127.0.0.1:${gone.port}`, PROVIDER_TOKEN: "token" },
    ["list"],
  );
  expect([code, stderr]).toEqual([1, expect.stringContaining("BIDCHECK_URL")]);
});

test("an order reference may look like an id, and a request is closed by its label", {
  timeout: 60_000,
}, async () => {
  const { id, orderRef } = await server.createCheck({ orderRef: randomUUID() });
  for (const label of ["Garanție", "DUAE", "DUAE"])
    await server.requestDocument(id, { label });
  expect((await run("close", orderRef, "duae")).stderr).toContain("Several");
  const { documentRequests } = await answerOf(
    "close",
    orderRef,
    " garantie",
    "--json",
  );
  expect(documentRequests.map(({ open }) => open)).toEqual([false, true, true]);
});

// util-linux's script lends the command a terminal.
test.runIf(process.platform === "linux")(
  "a terminal gets tables, nearest deadline first, in which text stays text",
  {
    timeout: 60_000,
  },
  async () => {
    const create = (orderRef, year, fields = {}) =>
      server.createCheck({
        orderRef,
        submissionDeadline: `15.03.${year} 15:00`,
        ...fields,
      });
    await create("T-PASSED", 2020);
    await create("T-LATE", 2091);
    const soon = await create("T-SOON", 2090, {
      tenderTitle: "Расвета\u001b[2J\nT-FAKE",
    });
    await server.requestDocument(soon.id);
    const { id } = await server.attach(
      soon.id,
      await writeBidPdf(["a"]),
      "Oferta.pdf",
    );
    await ok(
      (await server.signIn(soon.email)).call("DELETE", `/documents/${id}`),
    );

    const list = await atTerminal("list");
    expect(list.match(/^T-\w+/gm)).toEqual(["T-SOON", "T-LATE", "T-PASSED"]);
    expect(list).toMatch(
      /T-SOON +2090-03-15 15:00 RO .*1 open request, 1 removed file/,
    );
    const shown = await atTerminal("show", "T-SOON");
    expect(shown).toMatch(/Cazier fiscal +Open/);
    expect(shown).toMatch(/Oferta\.pdf +Removed by the bidder/);
    expect(list + shown).not.toContain("\u001b");
  },
);

test.runIf(process.platform === "linux")(
  "a terminal gets a line for each change, and JSON if it asks",
  { timeout: 60_000 },
  async () => {
    const linesOf = async (...args) =>
      (await atTerminal(...args)).trimEnd().split("\r\n");
    const orders = ["L-1", "L-2\nL-3"].map((orderRef) =>
      anOrder({
        orderRef,
        email: "a@example.com",
        submissionDeadline: "15.03.2090, ora 15",
      }),
    );
    const facts =
      "Waiting, for a@example.com, due 2090-03-15 15:00 Bucharest time";
    expect(await linesOf("create", file("two.json", orders))).toEqual([
      `L-1: ${facts}`,
      `L-2 L-3: ${facts}`,
    ]);
    const altered = signedEnvelope(Buffer.from("signed"), {
      holding: await writeBidPdf(["a", "b"]),
    });
    expect(await linesOf("attach", "L-1", file("a.pdf.p7s", altered))).toEqual([
      expect.stringMatching(
        /^a.pdf.p7s: Stored, bid, 2 pages, 1 signature, CHANGED since signing, id \S{36}$/,
      ),
    ]);
    const request = ["request", "L-1", file("one.json", { label: "DUAE" })];
    expect(await linesOf(...request)).toEqual(["Requested: DUAE"]);
    expect(JSON.parse(await atTerminal(...request, "--json"))).toMatchObject({
      label: "DUAE",
    });
  },
);
