import { expect, test } from "vitest";
import { MINUTE_MS } from "../infra/time";
import { paragraph, writeDocx } from "../reading/testing/wordFiles";
import { writeBidPdf } from "../samples/bidPdf";
import { fillAccount } from "../testing/fullAccount";
import { aFinding, anOrder, fileForm, ok } from "../testing/harness";
import { historyOf, signInStaff } from "../testing/staff";
import { serverSuite } from "../testing/suite";
import { history } from "./tables";

const server = serverSuite({ env: { NOTIFY_BY_MAIL: "off" } });

const TOUCHES_NO_CHECK =
  /^\/(auth\/|health|service|devices|notifications|me$|me\/(sessions|holdings)|provider\/(staff|me|mail|time|deletions))/;

test("every route that touches a check records what it should, under its caller", async () => {
  const { paths } = await ok(server.call("GET", "/openapi.json"));
  const untried = new Set(
    Object.entries(paths)
      .filter(([path]) => !TOUCHES_NO_CHECK.test(path))
      .flatMap(([path, methods]) =>
        Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
      ),
  );
  const admin = await signInStaff(server, { role: "admin" });
  const order = anOrder({ retainUntil: "2090-01-01" });
  const bidder = await server.signIn(order.email);
  const ids = { n: 1 };

  async function step(route, actions, body?) {
    untried.delete(route.split("?")[0]);
    const [method, path] = route
      .replace(/(\w+)\/\{id\}/, "$1/{$1}")
      .replace(/\{(\w+)\}/g, (_, name) => ids[name])
      .split(" ");
    const [{ call }, actor] = path.startsWith("/provider")
      ? [admin, { kind: "staff", name: admin.name }]
      : [bidder, { kind: "bidder", name: null }];
    // So that no reading counts as a repeat.
    await server.context.db.delete(history);
    const answer = await ok(call(method, path, body));
    ids.checks ??= answer.id;
    expect
      .soft(await historyOf(server, ids.checks), route)
      .toMatchObject(actions.map((action) => ({ action, actor })));
    return answer;
  }
  const CHECK = "/provider/checks/{id}";
  const READ = ["document_read"];
  const pdf = fileForm(await writeBidPdf(["Preț"]), "a.pdf", { more: true });
  const docx = fileForm(writeDocx(paragraph("Anexă")), "a.docx");
  const finding = aFinding({ documentName: "a.docx", quote: "Anexă" });

  await step("POST /provider/checks", ["check_created"], order);
  await step(`PATCH ${CHECK}`, ["check_corrected"], { tenderRef: "CN2" });
  await step(`POST ${CHECK}/take`, ["check_taken"]);
  await step(`POST ${CHECK}/release`, ["check_released"]);
  const attached = await step(
    `POST ${CHECK}/documents`,
    ["document_added"],
    docx,
  );
  ids.documents = attached.id;
  await step("PATCH /provider/documents/{id}", ["document_role_changed"], {
    role: "tender",
  });
  await step("GET /provider/documents/{id}/text", READ);

  ids.rid = (
    await step(`POST ${CHECK}/requests`, ["document_requested"], { label: "a" })
  ).id;
  ids.documents = (
    await step(
      "POST /checks/{id}/requests/{rid}/documents",
      ["document_added"],
      pdf,
    )
  ).id;
  await step("POST /checks/{id}/requests/{rid}/complete", [
    "request_fulfilled",
  ]);
  await step(`DELETE ${CHECK}/requests/{rid}`, ["request_closed"]);
  await server.requestDocument(ids.checks);
  await step(`POST ${CHECK}/start`, ["check_started"]);
  for (const path of ["/documents/{id}", "/documents/{id}/pages/{n}"])
    for (const prefix of ["", "/provider"])
      await step(`GET ${prefix}${path}`, READ);
  await step("GET /provider/documents/{id}/pages/{n}/words", READ);
  await step(`GET ${CHECK}/search?q=anexa`, ["searched"]);

  await step(`POST ${CHECK}/report?dryRun=true`, READ, { findings: [finding] });
  const report = await step(
    `POST ${CHECK}/report`,
    [...READ, "report_published"],
    { findings: [finding] },
  );
  ids.reports = report.id;
  ids.findings = ids.findingId = report.findings[0].id;
  await step(`GET ${CHECK}/report`, ["report_read"]);
  await step("PUT /provider/reports/{id}/pdf", ["report_pdf_replaced"], pdf);
  await step("GET /reports/{id}/findings/{findingId}/excerpt", READ);
  await step("GET /me/export", [...READ, ...READ]);
  await step("PUT /findings/{id}/tick", [], {
    fixed: true,
    updatedAt: new Date().toISOString(),
  });
  for (const path of [
    ...["/checks", "/checks/{id}", "/checks/{id}/holdings"],
    ...["/reports/{id}", "/reports/{id}/pdf", "/provider/checks"],
    ...[CHECK, `${CHECK}/history`, `${CHECK}/draft/version`],
  ])
    await step(`GET ${path}`, []);
  await step(`PUT ${CHECK}/report`, [...READ, "report_corrected"], {
    revision: 1,
    findings: [aFinding({ documentName: "a.pdf", quote: "Preț" })],
  });

  async function saveDraft(summary) {
    const { version, content } = await step(`GET ${CHECK}/draft`, [
      "report_read",
    ]);
    await step(`POST ${CHECK}/draft/citations`, READ, {
      citations: [content.findings[0].own],
    });
    const saved = await step(`PUT ${CHECK}/draft`, ["draft_saved"], {
      version,
      content: { ...content, summary },
    });
    return { version: saved.version };
  }
  await step(
    `POST ${CHECK}/draft/discard`,
    ["draft_discarded"],
    await saveDraft("a"),
  );
  const draft = await saveDraft("b");
  await step(`POST ${CHECK}/draft/preview`, ["report_read"], draft);
  await step(`POST ${CHECK}/draft/publish`, ["report_corrected"], draft);

  await step("DELETE /documents/{id}", ["document_removed"]);
  ids.documents = attached.id;
  await step("DELETE /provider/documents/{id}", ["document_removed"]);
  await step(`POST ${CHECK}/refund`, ["check_refunded"]);
  // The last test has these two.
  expect([...untried].sort()).toEqual([
    "DELETE /checks/{id}",
    `DELETE ${CHECK}`,
  ]);
});

test("a reading counts once an hour for one reader and file, and once in all for the bidder", async () => {
  const { id, email } = await server.createCheck();
  const bid = await writeBidPdf(["Preț"]);
  const files = [
    await server.attach(id, bid, "a.pdf"),
    await server.attach(id, bid, "b.pdf"),
  ];
  const readers = [
    server.provider,
    (await signInStaff(server)).call,
    (await signInStaff(server)).call,
  ];
  async function readingsAfter(minutes) {
    server.clock.advance(minutes * MINUTE_MS);
    const bidder = await server.signIn(email);
    const calls = [...files, ...files].flatMap((file) => [
      bidder.call("GET", `/documents/${file.id}`),
      ...readers.map((call) => call("GET", `/provider/documents/${file.id}`)),
    ]);
    await Promise.all(calls.map(ok));
    return (await historyOf(server, id)).filter(
      ({ action }) => action === "document_read",
    ).length;
  }
  expect(await readingsAfter(0)).toBe(8);
  expect(await readingsAfter(55)).toBe(8);
  expect(await readingsAfter(5)).toBe(14);
});

test("the history holds nothing of the bid, and goes with the check even where its record is kept", async () => {
  const { bidder, secrets, retained, finished } = await fillAccount(server);
  const stored = async () =>
    JSON.stringify(await server.context.db.select().from(history));
  const checkIds = [retained.check.id, finished.check.id];
  const before = await stored();
  for (const id of checkIds) expect(before).toContain(id);
  for (const secret of Object.values(secrets))
    expect(before).not.toContain(secret);

  const { call, name } = await signInStaff(server, { role: "admin" });
  await ok(call("DELETE", `/provider/checks/${retained.check.id}`));
  await server.refund(retained.check.id);
  await ok(bidder.call("DELETE", `/checks/${finished.check.id}`));
  for (const id of checkIds) expect(await stored()).not.toContain(id);
  const { deletions } = await ok(call("GET", "/provider/deletions"));
  expect(deletions.filter(({ id }) => checkIds.includes(id))).toMatchObject([
    { actor: { kind: "staff", name } },
    { actor: { kind: "bidder", name: null } },
  ]);
});
