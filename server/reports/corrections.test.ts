import { changeOf } from "@bidcheck/contract";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { documents } from "../documents/tables";
import { SYSTEM } from "../infra/actor";
import { writeBidPdf } from "../samples/bidPdf";
import { aFinding, fileForm, newEmail, ok } from "../testing/harness";
import { firstPageOf } from "../testing/pdfText";
import { overlap } from "../testing/races";
import { HAS_SERVICES } from "../testing/services";
import { historyOf, signInStaff } from "../testing/staff";
import { refusal, serverSuite } from "../testing/suite";
import { correctReport } from "./correct";
import { reports } from "./tables";

const server = serverSuite();
const bid = await writeBidPdf([
  aFinding().quote,
  "Prețul total este de 900 de lei",
]);
const OTHER_ADVICE = { recommendation: "Garanția rămâne de 20.000 de lei." };

async function published(findings, { withBid = false, ...order } = {}) {
  const bidder = await server.signIn(newEmail());
  const check = await server.createCheck({ email: bidder.email, ...order });
  const document =
    withBid && (await server.attach(check.id, bid, "Oferta.pdf"));
  const report = await server.publish(check.id, findings);
  const path = `/provider/checks/${check.id}/report`;
  return {
    bidder,
    check,
    document,
    report,
    path,
    correct: (drafts, fields = {}, query = "") =>
      server.provider("PUT", path + query, {
        revision: 1,
        findings: drafts.map((one) => aFinding(one)),
        ...fields,
      }),
    read: (headers?) =>
      bidder.call("GET", `/reports/${report.id}`, undefined, headers),
    summary: async () =>
      (await ok(bidder.call("GET", "/checks"))).checks[0].report,
    tick: (index) =>
      bidder.call("PUT", `/findings/${report.findings[index].id}/tick`, {
        fixed: true,
        updatedAt: new Date().toISOString(),
      }),
    notices: async () =>
      (await ok(bidder.call("GET", "/notifications"))).events.filter(
        ({ type }) => type === "report_corrected",
      ).length,
    sendOwnPdf: () =>
      ok(
        server.provider(
          "PUT",
          `/provider/reports/${report.id}/pdf`,
          fileForm(bid, "own.pdf"),
        ),
      ),
    pdf: () => ok(bidder.call("GET", `/reports/${report.id}/pdf`)),
  };
}

test.for([
  ["nothing", {}, true, null],
  ["its title", { title: "Alt titlu" }, true, null],
  ["its page", { page: 7 }, true, null],
  [
    "spacing, case of the file and composed letters",
    {
      documentName: " oferta.PDF",
      quote: `${aFinding().quote.normalize("NFD").replace(" ", "\r\n")} `,
    },
    true,
    null,
  ],
  ["its category", { category: "to_check" }, false, "changed"],
  ["its document", { documentName: "Anexa.pdf" }, false, "changed"],
  ["its quote", { quote: null }, false, "changed"],
  ["its recommendation", OTHER_ADVICE, false, "changed"],
  ["a typing mistake", { ...OTHER_ADVICE, keepTick: true }, true, "changed"],
])(
  "a finding that moves and changes %s",
  async ([, change, keepsTick, mark]) => {
    const { report, tick, correct, summary } = await published([{}, {}]);
    await ok(tick(0));
    const { findings } = await ok(
      correct([{ number: 2 }, { number: 1, ...change }]),
    );
    const finding = findings[1];
    expect(finding).toMatchObject({
      number: 1,
      order: 1,
      revision: mark ? 2 : 1,
    });
    expect(changeOf(finding)).toBe(mark);
    expect(finding.tick?.fixed ?? false).toBe(keepsTick);
    expect(finding.id === report.findings[0].id).toBe(keepsTick);
    expect((await tick(0)).status).toBe(keepsTick ? 200 : 404);
    expect((await summary()).openRejection).toBe(
      findings.filter((one) => one.category === "rejection_risk" && !one.tick)
        .length,
    );
  },
);

test("the bidder gets the new revision past the ETag, right counts and one notice", async () => {
  const { path, tick, read, correct, summary, notices, bidder, check } =
    await published([{}, { title: "Greșit" }, {}]);
  for (const index of [0, 1]) await ok(tick(index));
  const before = await read();
  expect(before.body).toMatchObject({
    revision: 1,
    revisedAt: null,
    note: null,
    withdrawn: [],
  });

  const { changes, unverified, pdfDropped, ...answer } = await ok(
    correct(
      [
        { category: "in_order" },
        { number: 1, category: "to_check", keepTick: true },
        { number: 3, ...OTHER_ADVICE },
      ],
      { note: " Износ је исправљен. " },
    ),
  );
  expect(changes).toEqual({
    added: [4],
    changed: [1, 3],
    ticksCleared: [3],
    withdrawn: [2],
  });
  expect(pdfDropped).toBe(false);
  expect(answer).toMatchObject({
    revision: 2,
    note: "Износ је исправљен.",
    withdrawn: [{ number: 2, title: "Greșit" }],
    publishedAt: before.body.publishedAt,
  });
  expect(answer.findings.map(changeOf)).toEqual(["new", "changed", "changed"]);
  expect(
    await ok(read({ "if-none-match": before.headers.get("etag") })),
  ).toEqual(answer);
  expect(await ok(server.provider("GET", path))).toEqual(answer);
  expect(await summary()).toMatchObject({
    revision: 2,
    revisedAt: answer.revisedAt,
    tickVersion: answer.tickVersion,
    countRejection: 1,
    countToCheck: 1,
    countInOrder: 1,
    openRejection: 1,
    openToCheck: 0,
  });
  expect(await tick(1)).toMatchObject(refusal(404, "not_found"));
  await ok(tick(0));
  expect((await summary()).openRejection).toBe(1);
  expect((await ok(bidder.call("GET", `/checks/${check.id}`))).status).toBe(
    "report_ready",
  );
  expect(await notices()).toBe(1);
});

test("a number is never used again, and marks and withdrawals outlast later corrections", async () => {
  const { correct } = await published([{}, {}, {}]);
  await ok(
    correct([{ number: 1, ...OTHER_ADVICE }, { number: 2 }], { note: "Prima" }),
  );
  const third = await ok(
    correct([{ number: 1, ...OTHER_ADVICE }, {}], { revision: 2 }),
  );
  expect(
    third.findings.map((one) => [one.number, one.revision, changeOf(one)]),
  ).toEqual([
    [1, 2, "changed"],
    [4, 3, "new"],
  ]);
  expect(third.withdrawn.map(({ number }) => number)).toEqual([2, 3]);
  expect(third.note).toBeNull();

  for (const [drafts, words] of [
    [[{}, { number: 3 }], "was withdrawn"],
    [[{}, { number: 9 }], "is not in the report"],
    [[{ number: 1 }, { number: 1 }], "given twice"],
    [[{}, { keepTick: true }], "needs the number"],
  ]) {
    expect(await correct(drafts, { revision: 3 })).toMatchObject({
      status: 400,
      body: {
        field: "findings.1.number",
        message: expect.stringContaining(words),
      },
    });
  }
});

test("a retry gets the first answer, and another reviewer's correction is refused", async () => {
  const { correct, notices, sendOwnPdf, pdf, summary } = await published([{}]);
  await sendOwnPdf();
  expect((await summary()).providerPdf).toBe(true);
  const mine = [{ number: 1, ...OTHER_ADVICE }, {}];
  const first = await ok(correct(mine));
  expect(first.pdfDropped).toBe(true);
  expect(await firstPageOf(await pdf())).toContain("Corrected on");

  await sendOwnPdf();
  expect(await ok(correct(mine))).toEqual(first);
  expect(await pdf()).toEqual(bid);
  for (const other of [
    correct([{ number: 1 }]),
    correct(mine, { note: "Alta" }),
    correct(mine, { revision: 3 }),
    correct([], {}, "?dryRun=true"),
  ])
    expect(await other).toMatchObject(refusal(409, "stale_revision"));
  expect(await notices()).toBe(1);
});

test("a correction that changes nothing leaves the report, its PDF and the bidder alone", async () => {
  const { correct, notices, sendOwnPdf, pdf } = await published([{}], {
    withBid: true,
  });
  await sendOwnPdf();
  expect(await ok(correct([{ number: 1 }]))).toMatchObject({
    revision: 1,
    pdfDropped: false,
  });
  expect(await pdf()).toEqual(bid);
  expect(await notices()).toBe(0);
  expect(
    await ok(correct([{ number: 1 }], { note: "Citiți anexa." })),
  ).toMatchObject({ revision: 2 });
});

test("a changed quote is checked, and an unchanged one keeps its evidence after its file is gone", async () => {
  const invented = { quote: "Aceste cuvinte lipsesc" };
  const { report, document, correct, read, bidder } = await published(
    [{}, { ...invented, unverified: true }],
    { withBid: true },
  );
  const carried = [
    { number: 2, ...invented },
    { number: 1, ...OTHER_ADVICE },
  ];
  expect(await correct([...carried, { quote: "Prețul total" }])).toMatchObject({
    status: 422,
    body: { problems: [{ index: 2, reason: "wrong_page", foundOnPages: [2] }] },
  });
  expect((await correct([{ number: 1, page: 2 }])).status).toBe(422);
  expect((await ok(read())).revision).toBe(1);

  await ok(bidder.call("DELETE", `/documents/${document.id}`));
  const { findings, unverified } = await ok(correct([...carried, {}]));
  expect(findings[1].evidence).toEqual(report.findings[0].evidence);
  expect(findings[1].evidence.verified).toBe(true);
  expect(unverified).toEqual([
    { index: 0, reason: "carried_over", reference: null, closest: null },
    { index: 2, reason: "file_removed", reference: null, closest: null },
  ]);
});

test("a dry run writes nothing, and gives the draft PDF when asked", async () => {
  const { correct, read, tick, notices, sendOwnPdf, pdf } = await published(
    [{ title: "Primul" }, {}],
    { withBid: true },
  );
  await ok(tick(0));
  await sendOwnPdf();
  const before = await ok(read());
  const drafts = [{ number: 1, title: "Primul" }];
  const { draftPdf, ...answer } = await ok(
    correct(drafts, { note: "Ciornă" }, "?dryRun=true&pdf=true"),
  );
  expect(answer).toEqual({
    findings: 1,
    verified: 1,
    unverified: [],
    pdfDropped: true,
    changes: { added: [], changed: [], ticksCleared: [], withdrawn: [2] },
  });
  expect(await firstPageOf(Buffer.from(draftPdf, "base64"))).toMatch(
    /DRAFT.*Ciornă.*Withdrawn.*1\. Primul Fixed/,
  );
  for (const query of ["?pdf=true", "?dryrun=true"])
    expect((await correct(drafts, {}, query)).status).toBe(400);
  expect([await ok(read()), await notices(), await pdf()]).toEqual([
    before,
    0,
    bid,
  ]);

  const { id } = await server.createCheck();
  await server.start(id);
  const first = await ok(
    server.provider(
      "POST",
      `/provider/checks/${id}/report?dryRun=true&pdf=true`,
      { findings: [aFinding()] },
    ),
  );
  expect(await firstPageOf(Buffer.from(first.draftPdf, "base64"))).toMatch(
    /DRAFT.*1\. Garanția/,
  );
});

test("a report names the staff member who published it, through corrections too", async () => {
  const { id } = await server.createCheck();
  await server.attach(id, bid, "Oferta.pdf");
  await server.start(id);
  const { call, name } = await signInStaff(server);
  await ok(
    call("POST", `/provider/checks/${id}/report`, { findings: [aFinding()] }),
  );
  expect((await server.correct(id, [])).reviewer).toBe(name);
  expect(
    (await historyOf(server, id)).map(({ action, actor }) => [
      action,
      actor.kind,
    ]),
  ).toEqual(
    expect.arrayContaining([
      ["document_read", "staff"],
      ["report_published", "staff"],
      ["report_corrected", "integration"],
    ]),
  );
});

test("quotes of a file that was removed while they were checked are not stored", async () => {
  const { check, document } = await published([], { withBid: true });
  const request = { revision: 1, note: null, findings: [aFinding()] };
  await expect(
    correctReport(server.context, SYSTEM, check.id, request, (tx) =>
      tx
        .update(documents)
        .set({ removalReason: "provider" })
        .where(eq(documents.id, document.id)),
    ),
  ).rejects.toThrow("has just been removed");
});

test("only a report that stands can be read back or corrected", async () => {
  const unpublished = `/provider/checks/${(await server.createCheck()).id}/report`;
  expect(await server.provider("GET", unpublished)).toMatchObject(
    refusal(404, "not_found"),
  );
  expect(
    await server.provider("PUT", unpublished, { revision: 1, findings: [] }),
  ).toMatchObject(refusal(409, "invalid_transition"));

  const { check, path, correct, bidder } = await published([{}]);
  expect(
    (await bidder.call("PUT", path, { revision: 1, findings: [] })).status,
  ).toBe(401);
  await server.refund(check.id);
  expect(await server.provider("GET", path)).toMatchObject(
    refusal(410, "refunded"),
  );
  expect(await correct([])).toMatchObject(refusal(409, "invalid_transition"));
});

test("a record kept by law holds no note and no withdrawn title", async () => {
  const { report, path, correct, bidder } = await published([{}], {
    retainUntil: "2099-01-01",
  });
  await ok(correct([], { note: "Din ofertă" }));
  await ok(bidder.call("DELETE", "/me"));
  const rows = await server.context.db.select().from(reports);
  expect(rows.find(({ id }) => id === report.id)).toMatchObject({
    sealedFindings: null,
    sealedCorrection: null,
    sealedReceipt: null,
  });
  expect(await server.provider("GET", path)).toMatchObject(
    refusal(404, "not_found"),
  );
  expect(await correct([], { note: "Din ofertă" })).toMatchObject(
    refusal(409, "invalid_transition"),
  );
});

describe.runIf(HAS_SERVICES)("overlapping calls", () => {
  test("of two reviewers, the second is refused", async () => {
    const { correct, read, notices } = await published([{}]);
    const [first, second] = await overlap(
      server,
      () => correct([{ number: 1, ...OTHER_ADVICE }]),
      () => correct([]),
    );
    expect(second).toMatchObject(refusal(409, "stale_revision"));
    expect((await ok(read())).findings).toEqual(first.body.findings);
    expect(await notices()).toBe(1);
  });

  test("a retry that overtakes its first try adds nothing", async () => {
    const { correct, notices } = await published([{}]);
    const send = () => ok(correct([{ number: 1 }, {}]));
    const [first, second] = await overlap(server, send, send);
    expect(second).toEqual(first);
    expect(await notices()).toBe(1);
  });

  test.for([
    ["unchanged", {}, 200, true, 1],
    ["changed", OTHER_ADVICE, 404, false, 2],
    [
      "moved with its tick",
      { category: "to_check", keepTick: true },
      200,
      true,
      1,
    ],
  ])(
    "a tick on a finding that is %s, in either order",
    async ([, change, lateStatus, fixed, open]) => {
      for (const tickFirst of [true, false]) {
        const { correct, tick, read, summary } = await published([{}]);
        const calls = [
          () => tick(0),
          () => ok(correct([{ number: 1, ...change }, {}])),
        ];
        const answers = await overlap(
          server,
          ...(tickFirst ? calls : calls.toReversed()),
        );
        expect(answers[tickFirst ? 0 : 1].status).toBe(
          tickFirst ? 200 : lateStatus,
        );
        expect((await ok(read())).findings[0].tick?.fixed ?? false).toBe(fixed);
        expect((await summary()).openRejection).toBe(open);
      }
    },
  );
});
