import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { writeBidPdf } from "../samples/bidPdf";
import { aFinding, anOrder, ok } from "../testing/harness";
import { runBidcheck } from "../testing/process";
import { serverSuite } from "../testing/suite";

const server = serverSuite();
const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(
    join(folder, name),
    content instanceof Uint8Array || typeof content === "string"
      ? content
      : JSON.stringify(content),
  );
  return join(folder, name);
}

const run = (...args) =>
  runBidcheck(
    { BIDCHECK_URL: server.url, PROVIDER_TOKEN: server.providerToken },
    args,
  );

async function answerOf(...args) {
  const { code, stdout, stderr } = await run(...args);
  expect({ code, stderr }).toEqual({ code: 0, stderr: "" });
  return JSON.parse(stdout);
}

test("an order is worked from creation to refund", {
  timeout: 120_000,
}, async () => {
  const order = anOrder({ submissionDeadline: "15.03.2027. 15:00" });
  const { id } = await answerOf(
    "create",
    file("order.json", `\ufeff${JSON.stringify(order)}\r\n`),
  );
  expect(
    await answerOf("update", id, file("fix.json", { tenderRef: "CN42" })),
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
    (await answerOf("publish", id, report({ page: 2 }))).id,
    bid,
  );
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
