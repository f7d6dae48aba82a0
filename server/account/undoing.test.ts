import { expect, test } from "vitest";
import { INTEGRATION } from "../infra/actor";
import { publishReport } from "../reports/publish";
import { writeBidPdf } from "../samples/bidPdf";
import { aDraftFinding, saveDraft } from "../testing/drafts";
import { signedEnvelope } from "../testing/envelopes";
import { fillAccount } from "../testing/fullAccount";
import { aFinding, fileForm, newEmail, ok } from "../testing/harness";
import { allRows, cleanedUp, objectKeys } from "../testing/inventory";
import { signInStaff } from "../testing/staff";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite({ env: { NOTIFY_BY_MAIL: "off" } });
const quote = "Prețul concurentului este 900 de lei";
const pdf = Buffer.from(await writeBidPdf([quote]));
const remove = ({ id }, query = "") =>
  server.provider("DELETE", `/provider/documents/${id}${query}`);
const recordOf = async ({ id }) =>
  (await ok(server.provider("GET", "/provider/deletions"))).deletions.find(
    (entry) => entry.id === id,
  );

test("a removed file goes with its name, its quotes and all that was made from it, whatever is repeated", async () => {
  const { call, email } = await server.signIn(newEmail());
  const { id, orderRef } = await server.createCheck({ email });
  const before = await objectKeys(server.context);
  const attach = () =>
    server.provider(
      "POST",
      `/provider/checks/${id}/documents`,
      fileForm(signedEnvelope(pdf), "Concurent.pdf.p7s"),
      { "idempotency-key": "once" },
    );
  const file = await ok(attach());
  const cited = { documentName: file.fileName, quote };
  await server.publish(id, [{ quote: null }, cited, cited]);
  const report = await server.correct(id, [
    { number: 1, quote: null },
    { number: 2, ...cited },
    { number: 3, quote: null },
  ]);
  expect(await ok(remove(file, "?dryRun=true"))).toEqual({
    citedBy: [2, 3],
    openedByBidder: false,
    fileName: file.fileName,
    orderRef,
  });
  expect(await remove(file, "?dryrun=true")).toMatchObject(
    refusal(400, "invalid_request"),
  );
  await ok(call("GET", `/documents/${file.id}/pages/1`));
  const { updatedAt } = await ok(call("GET", `/checks/${id}`));
  server.clock.advance(1_000);

  const atOnce = await Promise.all([remove(file), remove(file)]);
  for (const answer of [...atOnce, await remove(file)])
    expect(answer.body).toEqual({ citedBy: [2, 3], openedByBidder: true });
  expect(await attach()).toMatchObject(
    refusal(410, "removed", { reason: "provider" }),
  );
  const check = await ok(call("GET", `/checks/${id}`));
  expect(check).toMatchObject({ documents: [], report: { revision: 3 } });
  expect(check.updatedAt > updatedAt).toBe(true);
  expect(
    JSON.stringify(await ok(call("GET", `/reports/${report.id}`))),
  ).not.toMatch(/concurent/i);
  for (const answer of [
    await call("GET", `/documents/${file.id}/pages/1`),
    await remove({ id: report.id }),
  ])
    expect(answer).toMatchObject(refusal(404, "not_found"));
  expect(await recordOf(file)).toMatchObject({
    kind: "document",
    actor: { kind: "integration" },
  });
  await cleanedUp(server.context);
  expect(
    (await objectKeys(server.context)).filter((key) => !before.includes(key)),
  ).toEqual([expect.stringContaining(`notes/${id}.removed.${file.id}`)]);
});

test("a file that is removed while its quotes are being checked is not published", async () => {
  const { id } = await server.createCheck();
  const file = await server.attach(id, pdf, "Concurent.pdf");
  await server.start(id);
  const { context } = server;
  const database = {
    ...context.database,
    async transaction(work) {
      await ok(remove(file));
      return context.database.transaction(work);
    },
  };
  const findings = [
    aFinding({ documentName: file.fileName, quote, unverified: true }),
  ];
  await expect(
    publishReport({ ...context, database }, INTEGRATION, id, { findings }),
  ).rejects.toMatchObject({ body: { code: "removed" } });
});

test("a correction that was drafted before a removal brings none of the file back, and costs no tick", async () => {
  const { id } = await server.createCheck();
  const file = await server.attach(
    id,
    signedEnvelope(pdf),
    "Concurent.pdf.p7s",
  );
  const first = await server.publish(id, [
    { documentName: file.fileName, quote, recommendation: `Vezi „${quote}”` },
    { quote: null, recommendation: "Comparați cu Concurent.pdf." },
  ]);
  const path = `/provider/checks/${id}/draft`;
  const [citing, naming] = (await ok(server.provider("GET", path))).content
    .findings;
  await saveDraft(server.provider, id, {
    summary: "Am citit Concurent.pdf.p7s.",
    findings: [
      { ...citing, own: naming.own },
      naming,
      aDraftFinding(naming.own, { title: "Lipsește din Concurent.pdf" }),
    ],
  });

  await ok(remove(file));
  const { version } = await ok(server.provider("GET", path));
  await ok(server.provider("POST", `${path}/publish`, { version }));
  const report = await ok(
    server.provider("GET", `/provider/checks/${id}/report`),
  );
  expect(JSON.stringify(report).match(/concurent\S*/gi)).toBeNull();
  expect(report.findings).toHaveLength(3);
  expect(report.findings[1].id).toBe(first.findings[1].id);
});

test("a file that the bidder has deleted can still lose its name and quotes", async () => {
  const { call, email } = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email });
  const file = await server.attach(id, pdf, "Concurent.pdf");
  const report = await server.publish(id, [
    { documentName: file.fileName, quote },
  ]);
  await ok(call("DELETE", `/documents/${file.id}`));
  expect((await ok(remove(file))).citedBy).toEqual([1]);
  for (const path of [`/checks/${id}`, `/reports/${report.id}`])
    expect(JSON.stringify(await ok(call("GET", path)))).not.toMatch(
      /concurent/i,
    );
  expect((await recordOf(file)).actor).toEqual({ kind: "bidder", name: null });
});

test("a bidder's own upload stays listed as removed by the provider, and its request opens again", async () => {
  const { call, email } = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email });
  const request = await server.requestDocument(id);
  await server.requestDocument(id);
  const file = await ok(
    call(
      "POST",
      `/checks/${id}/requests/${request.id}/documents`,
      fileForm(pdf, "Cazier.pdf"),
    ),
  );
  for (const _twice of [1, 2])
    expect(await ok(remove(file))).toEqual({
      citedBy: [],
      openedByBidder: false,
    });
  expect(await ok(call("GET", `/checks/${id}`))).toMatchObject({
    documents: [{ fileName: "Cazier.pdf", removalReason: "provider" }],
    documentRequests: [{ fulfilled: false, open: true }, { open: true }],
  });
  expect(await call("GET", `/documents/${file.id}`)).toMatchObject(
    refusal(410, "removed", { reason: "provider" }),
  );
  const { entries } = await ok(
    server.provider("GET", `/provider/checks/${id}/history`),
  );
  expect(
    entries.filter(({ documentId }) => documentId === file.id),
  ).toMatchObject([
    { action: "document_added", actor: { kind: "bidder" } },
    { action: "document_removed", actor: { kind: "integration" } },
  ]);
});

test("only an admin erases a check, with the bidder's own receipt and mail, and the record names them", async () => {
  const { bidder, retained, finished } = await fillAccount(server);
  await ok(bidder.call("PATCH", "/me", { language: "en" }));
  const erase = ({ call }, { check }) =>
    call("DELETE", `/provider/checks/${check.id}`);
  const admin = await signInStaff(server, { role: "admin", name: "Admin" });
  expect(
    await erase(await signInStaff(server, { role: "reviewer" }), retained),
  ).toMatchObject(refusal(403, "not_allowed"));

  expect(await ok(erase(admin, retained))).toMatchObject({
    deleted: { checks: 1, documents: 1, ticks: 1 },
    retained: [{ orderRef: retained.check.orderRef }],
  });
  const mail = server.mails.at(-1);
  await ok(bidder.call("DELETE", `/checks/${finished.check.id}`));
  expect(mail).toMatchObject({
    to: bidder.email,
    subject: server.mails.at(-1).subject,
  });
  expect(JSON.stringify(mail)).toContain(retained.check.orderRef);
  expect((await recordOf(retained.check)).actor).toEqual({
    kind: "staff",
    name: "Admin",
  });
  expect((await ok(bidder.call("GET", "/checks"))).checks).toHaveLength(1);
  expect(await erase(admin, retained)).toMatchObject(
    refusal(409, "invalid_transition"),
  );

  await cleanedUp(server.context);
  const holding = Object.entries(await allRows(server.context, "public"))
    .filter(([, rows]) => rows.join().includes(retained.check.id))
    .map(([table]) => table.replace("public.", ""));
  expect(holding.sort()).toEqual([
    "checks",
    "deletions",
    "reports",
    "status_changes",
  ]);
  expect((await objectKeys(server.context)).join()).not.toContain(
    retained.check.id,
  );
});
