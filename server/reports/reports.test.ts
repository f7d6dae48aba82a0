import { MAX_FINDINGS, reportSchema } from "@bidcheck/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY_MS } from "../infra/time";
import { writeBidPdf } from "../samples/bidPdf";
import { picture } from "../testing/files";
import { aFinding, fileForm, newEmail, ok } from "../testing/harness";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();

async function published(findings?) {
  const bidder = await server.signIn(newEmail());
  const check = await server.createCheck({
    email: bidder.email,
    tenderRef: "ЈН 12/2027",
  });
  const report = await server.publish(check.id, findings);
  return {
    bidder,
    check,
    report,
    read: (headers?) =>
      bidder.call("GET", `/reports/${report.id}`, undefined, headers),
    tick: (index, fixed, at, source?) =>
      bidder.call("PUT", `/findings/${report.findings[index].id}/tick`, {
        fixed,
        updatedAt: new Date(at).toISOString(),
        source,
      }),
  };
}

test("findings come back whole and in order, whatever their text", async () => {
  const quotes = [
    "<b>=1+1</b>",
    'a\nb\r\n"tick":null}\n,',
    "Ђачки \u2028 achiziţie 😀",
    "ă".repeat(10_000),
  ];
  const { read, report, tick } = await published([
    ...quotes.map((quote) => ({ quote })),
    { category: "in_order", page: null, quote: null },
  ]);
  const { unverified: _, ...stored } = report;
  expect(await ok(read())).toEqual(stored);
  await ok(tick(1, true, 1000));
  await ok(tick(4, true, 1000));
  const { findings, ...counts } = reportSchema.parse(await ok(read()));
  expect(findings.map(({ quote }) => quote)).toEqual([...quotes, null]);
  expect(findings.map((finding) => finding.tick?.fixed)).toEqual([
    undefined,
    true,
    undefined,
    undefined,
    true,
  ]);
  expect(counts).toMatchObject({
    countRejection: 4,
    countToCheck: 0,
    countInOrder: 1,
  });
});

test("a report holds from no findings to 5,000", async () => {
  expect((await ok((await published([])).read())).findings).toEqual([]);
  expect(
    (await ok((await published(Array(MAX_FINDINGS).fill({}))).read())).findings,
  ).toHaveLength(MAX_FINDINGS);
  await expect(published(Array(MAX_FINDINGS + 1).fill({}))).rejects.toThrow(
    "at most 5000 findings",
  );
  await expect(published([{}, { quote: "a".repeat(10_001) }])).rejects.toThrow(
    "findings.1.quote",
  );
});

test("the ETag holds until a tick is stored", async () => {
  const { read, tick } = await published();
  const unchanged = { "if-none-match": (await read()).headers.get("etag") };
  expect((await read(unchanged)).status).toBe(304);
  await ok(tick(0, true, 1000));
  const changed = await read(unchanged);
  expect([changed.status, changed.headers.get("cache-control")]).toEqual([
    200,
    "no-store",
  ]);
});

describe("ticks", () => {
  test("the later stamp wins, and a tie keeps what is stored", async () => {
    const { tick } = await published();
    const winner = await ok(tick(0, true, 2000, "web"));
    expect(winner).toMatchObject({ fixed: true, source: "web" });
    expect(await ok(tick(0, false, 1999))).toEqual(winner);
    expect(await ok(tick(0, false, 2000))).toEqual(winner);
    expect(await ok(tick(0, false, 2001))).toMatchObject({
      fixed: false,
      source: "app",
    });
  });

  test("a clock a year ahead does not beat the next change", async () => {
    const { tick } = await published();
    await ok(tick(0, true, Date.now() + 365 * DAY_MS));
    server.clock.advance(60_000);
    expect(await ok(tick(0, false, server.clock.now(), "web"))).toMatchObject({
      fixed: false,
    });
  });

  test("however they race, the latest stays and the open count agrees", async () => {
    const categories = [
      "rejection_risk",
      "to_check",
      "rejection_risk",
      "rejection_risk",
    ];
    const writes = fc.uniqueArray(
      fc.record({ index: fc.nat(3), fixed: fc.boolean(), at: fc.nat(1000) }),
      { selector: ({ at }) => at, maxLength: 12 },
    );
    await fc.assert(
      fc.asyncProperty(writes, async (all) => {
        const { tick, read, bidder } = await published(
          categories.map((category) => ({ category })),
        );
        await Promise.all(
          all.map(({ index, fixed, at }) => ok(tick(index, fixed, at))),
        );
        const expected = categories.map(
          (_, i) =>
            all.toSorted((a, b) => b.at - a.at).find(({ index }) => index === i)
              ?.fixed,
        );
        const report = await ok(read());
        expect(report.findings.map((finding) => finding.tick?.fixed)).toEqual(
          expected,
        );
        const [{ report: summary }] = (await ok(bidder.call("GET", "/checks")))
          .checks;
        expect(summary).toMatchObject({
          openRejection: [0, 2, 3].filter((i) => !expected[i]).length,
          openToCheck: expected[1] ? 0 : 1,
          tickVersion: report.tickVersion,
        });
      }),
      { seed: 2027, numRuns: 20 },
    );
  });
});

test("a refund withdraws the report, its ticks and its PDF", async () => {
  const { bidder, check, report, read, tick } = await published();
  const unchanged = { "if-none-match": (await read()).headers.get("etag") };
  expect(await server.refund(check.id)).toMatchObject({
    status: "refunded",
    report: null,
  });
  for (const call of [
    read(unchanged),
    tick(0, true, 1000),
    bidder.call("GET", `/reports/${report.id}/pdf`),
  ]) {
    expect(await call).toMatchObject(refusal(410, "refunded"));
  }
});

test("the PDF is generated until the provider supplies its own", async () => {
  const { bidder, report } = await published();
  const download = () => bidder.call("GET", `/reports/${report.id}/pdf`);
  const replace = (bytes) =>
    server.provider(
      "PUT",
      `/provider/reports/${report.id}/pdf`,
      fileForm(bytes, "raport.pdf"),
    );
  const { body, headers } = await download();
  expect(body.toString("latin1")).toMatch(/^%PDF-[\s\S]+%%EOF\s*$/);
  expect(decodeURIComponent(headers.get("content-disposition"))).toContain(
    "ЈН 12-2027.pdf",
  );

  expect(await replace(await picture("png"))).toMatchObject(
    refusal(415, "unsupported_type"),
  );
  for (const text of ["Prima versiune", "A doua versiune"]) {
    const own = Buffer.from(await writeBidPdf([text]));
    await ok(replace(own));
    expect(await ok(download())).toEqual(own);
  }
});

describe("quotes at publishing", async () => {
  const bid = await writeBidPdf([
    "Oferta este valabilă 90 de zile.",
    "Garanția de participare este de 12.500 lei.",
  ]);
  const right = {
    documentName: "Declarație.pdf",
    page: 2,
    quote: "garantia de participare este de 12.500 lei",
  };

  async function checkWith(files) {
    const { id } = await server.createCheck();
    const ids = [];
    for (const [name, bytes] of files)
      ids.push((await server.attach(id, bytes, name)).id);
    await server.start(id);
    const publish = (findings, query = "") =>
      server.provider("POST", `/provider/checks/${id}/report${query}`, {
        findings: findings.map((fields) => aFinding({ ...right, ...fields })),
      });
    return {
      ids,
      publish,
      status: async () =>
        (await ok(server.provider("GET", `/provider/checks/${id}`))).status,
    };
  }

  test("every mismatch is listed and nothing is published", async () => {
    const { publish, status } = await checkWith([
      ["Declarație.pdf", bid],
      ["dublu.pdf", bid],
      ["DUBLU.pdf", bid],
    ]);
    const { status: code, body } = await publish([
      {},
      { page: 1 },
      { quote: "garantia de participare este de 12.600 lei" },
      { page: 3 },
      { documentName: "alta.pdf" },
      { documentName: "dublu.pdf" },
      { documentId: crypto.randomUUID() },
      { quote: null, page: 9 },
    ]);
    expect(code).toBe(422);
    expect(
      body.problems.map(({ index, reason, foundOnPages }) => [
        index,
        reason,
        foundOnPages,
      ]),
    ).toEqual([
      [1, "wrong_page", [2]],
      [2, "not_found", []],
      [3, "page_out_of_range", [2]],
      [4, "unknown_document", []],
      [5, "ambiguous_document", []],
      [6, "unknown_document", []],
      [7, "page_out_of_range", []],
    ]);
    expect(await status()).toBe("being_checked");
  });

  test("only a quote that was found is marked verified", async () => {
    const { ids, publish, status } = await checkWith([
      ["Declarație.pdf", bid],
      ["poza.png", await picture("png")],
    ]);
    const findings = [
      { documentName: " DECLARAȚIE.PDF".normalize("NFD") },
      { documentName: "Oferta financiară", documentId: ids[0] },
      { quote: "text dintr-o ștampilă", unverified: true },
      { documentName: "poza.png", page: 1 },
      { documentName: "Declarația lipsă", page: null, quote: null },
    ];
    expect(await ok(publish(findings, "?dryRun=true"))).toEqual({
      findings: 5,
      verified: 2,
      unverified: [
        {
          index: 2,
          reason: "marked_unverified",
          reference: null,
          closest: null,
        },
        { index: 3, reason: "not_recognised", reference: null, closest: null },
      ],
    });
    expect((await publish(findings, "?dryrun=true")).status).toBe(400);
    expect(await status()).toBe("being_checked");

    const verified = {
      documentId: ids[0],
      verified: true,
      boxes: [{ x: expect.any(Number) }],
      pageCount: 2,
    };
    expect(
      (await ok(publish(findings))).findings.map(({ evidence }) => evidence),
    ).toMatchObject([
      verified,
      verified,
      { documentId: ids[0], verified: false, boxes: [] },
      { documentId: ids[1], verified: false, pageCount: 1 },
      null,
    ]);
  });
});
