import { contestedKey } from "@bidcheck/contract/desk/mergeDrafts";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { drafts } from "../check-record/tables";
import { writeBidPdf } from "../samples/bidPdf";
import { aFinding, ok } from "../testing/client";
import { aDraftFinding, saveDraft } from "../testing/drafts";
import { historyOf } from "../testing/staff";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const QUOTE = "Termenul de execuție este de 75 de zile";
const BID = await writeBidPdf([aFinding().quote, QUOTE]);

async function drafted(order = {}) {
  const { id, email } = await server.createCheck(order);
  const file = await server.attach(id, BID, "Oferta.pdf");
  await server.start(id);
  const path = `/provider/checks/${id}/draft`;
  const finding = aDraftFinding({
    documentId: file.id,
    documentName: file.fileName,
    page: 2,
    quote: QUOTE,
  });
  const save = (change) => saveDraft(server.provider, id, change);
  return {
    id,
    email,
    file,
    path,
    finding,
    save,
    draft: await save({ findings: [finding] }),
    read: () => ok(server.provider("GET", path)),
    post: (action, body) => server.provider("POST", `${path}/${action}`, body),
    rows: () =>
      server.context.db.select().from(drafts).where(eq(drafts.checkId, id)),
  };
}

test("a draft is sealed, out of its bidder's reach, and in the history once an hour", async () => {
  const { id, email, path, save, post, rows } = await drafted();
  const draft = await save({ summary: "Un risc." });
  expect(Buffer.from((await rows())[0].sealed).includes("75 de zile")).toBe(
    false,
  );
  const bidder = await server.signIn(email);
  expect((await bidder.call("GET", path)).status).toBe(401);

  expect(await ok(post("discard", draft))).toMatchObject({
    stored: false,
    content: { findings: [] },
  });
  const actions = (await historyOf(server, id)).map(({ action }) => action);
  expect(actions.filter((action) => action.startsWith("draft"))).toEqual([
    "draft_saved",
    "draft_discarded",
  ]);
});

test("of two saves of one version only one counts, and nothing acts on an old version", async () => {
  const { path, draft, read, post } = await drafted();
  const answers = await Promise.all(
    ["Ana", "Ion"].map((summary) =>
      server.provider("PUT", path, {
        ...draft,
        content: { ...draft.content, summary },
      }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  for (const action of ["preview", "publish", "discard"])
    expect(await post(action, draft)).toMatchObject(
      refusal(409, "stale_revision"),
    );
  expect(await read()).toEqual(
    answers.find(({ status }) => status === 200).body,
  );
});

test("citations are judged one by one, and a wrong or unfinished draft stays unpublished", async () => {
  const { finding, save, post, rows } = await drafted();
  const { own } = finding;
  const wrong = { ...own, page: 1 };
  const citations = [{ ...own, quote: QUOTE.repeat(300) }, own, wrong];
  expect((await ok(post("citations", { citations }))).verdicts).toMatchObject([
    { evidence: null },
    { evidence: { verified: true }, problem: null },
    { problem: "wrong_page", foundOnPages: [2] },
  ]);
  for (const [fields, status] of [
    [{ own: wrong }, 422],
    [{ title: " " }, 400],
    [{ contested: true }, 400],
    [{ own: { ...own, unconfirmed: { words: [], turns: 0, aspect: 1 } } }, 400],
  ]) {
    const draft = await save({ findings: [{ ...finding, ...fields }] });
    expect((await post("publish", draft)).status).toBe(status);
  }
  expect(await rows()).toHaveLength(1);
});

test("publishing ends the draft, and a correction starts from the report and names the ticks that it costs", async () => {
  const { id, email, finding, save, post, rows } = await drafted();
  const findings = [
    finding,
    { ...finding, key: "risk", category: "rejection_risk" },
    { ...finding, key: "gone", deleted: true },
  ];
  const { content, revision } = await ok(
    post("publish", await save({ findings, summary: "Un risc." })),
  );
  expect([revision, await rows()]).toEqual([1, []]);
  const report = await ok(
    server.provider("GET", `/provider/checks/${id}/report`),
  );
  expect(report).toMatchObject({
    summary: "Un risc.",
    findings: [{ category: "rejection_risk" }, { category: "to_check" }],
  });
  expect(await ok(post("publish", await save({})))).toMatchObject({
    revision: 1,
    stored: false,
  });

  const bidder = await server.signIn(email);
  await ok(
    bidder.call("PUT", `/findings/${report.findings[1].id}/tick`, {
      fixed: true,
      updatedAt: new Date().toISOString(),
    }),
  );
  const draft = await save({
    findings: content.findings.map((one) => ({
      ...one,
      recommendation: "Alt sfat.",
    })),
  });
  expect(await ok(post("preview", draft))).toMatchObject({
    reworded: [1, 2],
    ticksLost: [2],
    draftPdf: expect.stringMatching(/^JVBER/),
  });
  expect(await ok(post("publish", draft))).toMatchObject({
    revision: 2,
    stored: false,
  });
});

test("a report that the command publishes meanwhile is merged in, and said so", async () => {
  const { id, draft, finding, read, post, save } = await drafted();
  await ok(
    server.provider("POST", `/provider/checks/${id}/report`, {
      findings: [aFinding()],
    }),
  );
  expect(await post("publish", draft)).toMatchObject(
    refusal(409, "stale_revision"),
  );
  expect(await read()).toMatchObject({
    revision: 1,
    overtaken: true,
    content: { findings: [{ number: 1 }, finding] },
  });
  expect(await save({})).toMatchObject({ overtaken: false });
});

test("a refund or a deletion ends the draft for good, also under legal retention", async () => {
  const [refunded, erased] = [
    await drafted(),
    await drafted({ retainUntil: "2099-01-01" }),
  ];
  await server.refund(refunded.id);
  await ok(server.provider("DELETE", `/provider/checks/${erased.id}`));
  for (const [{ path, draft, rows }, status] of [
    [refunded, 410],
    [erased, 404],
  ]) {
    expect((await server.provider("PUT", path, draft)).status).toBe(status);
    expect(await rows()).toEqual([]);
  }
});

test("a removed file leaves the draft, and a tab that still holds its words cannot bring them back", async () => {
  const { file, finding, save, read } = await drafted();
  const { content } = await save({
    findings: [{ ...finding, recommendation: `Ștergeți „${QUOTE}”.` }],
  });
  await ok(server.provider("DELETE", `/provider/documents/${file.id}`));
  for (const draft of [await read(), await save(content)]) {
    expect(JSON.stringify(draft)).not.toMatch(/75 de zile|Oferta\.pdf/);
    expect(draft.content.findings).toMatchObject([{ title: finding.title }]);
  }
});

test("a removed file's published quote also leaves the contested version of its finding", async () => {
  const { file, draft, post, save, read } = await drafted();
  await ok(post("publish", draft));
  const mine = {
    key: contestedKey("1", "2"),
    contested: true,
    recommendation: `Ștergeți „${QUOTE}”.`,
  };
  await save({ findings: [aDraftFinding({}, mine)] });
  await ok(server.provider("DELETE", `/provider/documents/${file.id}`));
  expect((await read()).content.findings).toMatchObject([
    { recommendation: "Ștergeți „—”." },
  ]);
});
