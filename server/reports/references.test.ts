import { citationsOf, isMarkedByReviewer } from "@bidcheck/contract";
import { expect, test } from "vitest";
import { writeBidPdf } from "../samples/bidPdf";
import { writeXlsx } from "../samples/workbook";
import { aFinding, fileForm, newEmail, ok } from "../testing/harness";
import { firstPageOf } from "../testing/pdfText";
import { refusal, serverSuite } from "../testing/suite";
import { findingsCiting, takeFileOutOfReport } from "./takeOut";

const server = serverSuite({
  env: { PROVIDER_NAME: "Verifica SRL", SUPPORT_EMAIL: "ajutor@example.com" },
});
const FILES = {
  "Oferta.pdf": await writeBidPdf([
    `${aFinding().quote}\n\nPlata în 60 de zile`,
    "Semnătura",
  ]),
  "Fișa de date.pdf": await writeBidPdf([
    "Cuprins",
    "Garanția de participare acoperă cel puțin 120 de zile de la depunere.",
  ]),
  "Ponuđač.xlsx": writeXlsx([
    {
      name: "Cene",
      rows: [
        ["Beton", "po dogovoru"],
        ["Pesak", "po dogovoru"],
      ],
    },
  ]),
  "Ponuđač.pdf": await writeBidPdf(["Izjava"]),
};
const requirement = {
  kind: "requirement",
  documentName: "Fișa de date.pdf",
  page: 2,
  quote: "cel puțin 120 de zile",
};
const also = {
  kind: "also",
  documentName: "Ponuđač.xlsx",
  page: null,
  quote: "po dogovoru",
};
const area = { x: 0.1, y: 0.7, width: 0.3, height: 0.1 };

async function started() {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email: bidder.email });
  const files = {};
  for (const [name, bytes] of Object.entries(FILES))
    files[name] = await server.attach(id, bytes, name);
  await server.start(id);
  const publish = (findings, fields = {}) =>
    server.provider("POST", `/provider/checks/${id}/report`, {
      findings: findings.map((one) => aFinding(one)),
      ...fields,
    });
  const tick = (finding) =>
    ok(
      bidder.call("PUT", `/findings/${finding.id}/tick`, {
        fixed: true,
        updatedAt: new Date().toISOString(),
      }),
    );
  return { id, files, publish, tick, get: (path) => bidder.call("GET", path) };
}

test("a reference is refused for all that a finding's own citation is", async () => {
  const { publish } = await started();
  const faults = [
    [{ page: 99 }, "page_out_of_range"],
    [{ page: 99, unverified: true }, "page_out_of_range"],
    [{ page: 1 }, "wrong_page"],
    [{ quote: "o propoziție inventată" }, "not_found"],
    [{ documentName: "Caiet.pdf" }, "unknown_document"],
    [{ documentName: "Fișa de date.docx" }, "unknown_document"],
    [{ documentName: "Ponudjac" }, "ambiguous_document"],
    [{ documentName: "Caiet.pdf", quote: null, area }, "unknown_document"],
    [{ page: null, quote: null, area }, "no_page_to_mark"],
    [{ ...also, area }, "no_page_to_mark"],
  ];
  const references = faults.map(([fault]) => ({ ...requirement, ...fault }));
  expect(
    await publish([
      { references },
      ...references.map(({ kind: _, ...own }) => own),
    ]),
  ).toMatchObject(
    refusal(422, "quote_mismatch", {
      problems: [
        ...faults.map(([, reason], reference) => ({
          index: 0,
          reference,
          reason,
        })),
        ...faults.map(([, reason], at) => ({
          index: at + 1,
          reference: null,
          reason,
        })),
      ],
    }),
  );
  for (const [fault, field] of [
    [{ references: Array(11).fill(requirement) }, "references"],
    [{ references: [{ ...also, kind: "other" }] }, "references.0.kind"],
    [{ area: { ...area, width: 0.95 } }, "area"],
    [{ area: { ...area, height: 0 } }, "area.height"],
    [{ at: { cell: "B2" } }, "at"],
  ])
    expect(await publish([fault])).toMatchObject(
      refusal(400, "invalid_request", { field: `findings.0.${field}` }),
    );
});

test("a near miss is refused with the closest text", async () => {
  const { publish } = await started();
  const quote = "Garanția participare acoperă cel puțin 120 de zile";
  const { body } = await publish([{ references: [{ ...requirement, quote }] }]);
  expect(body.problems).toMatchObject([
    {
      reason: "not_found",
      closest: {
        page: 2,
        text: expect.stringContaining("Garanția de participare"),
      },
    },
  ]);
});

test("a name without its diacritics or ending finds the one file that fits", async () => {
  const { publish, files } = await started();
  const { findings } = await ok(
    publish([
      {
        documentName: "oferta",
        references: [
          { ...requirement, documentName: "Fisa de date" },
          { ...also, documentName: "Ponudac.xlsx" },
        ],
      },
    ]),
  );
  expect(citationsOf(findings[0])).toMatchObject(
    Object.values(files)
      .slice(0, 3)
      .map(({ id }) => ({ evidence: { documentId: id, verified: true } })),
  );
});

test("`at` chooses the occurrence, in the excerpt too, and moving it keeps the tick", async () => {
  const { id, publish, tick, get } = await started();
  const placed = (y, cell) => ({
    quote: "60 de zile",
    at: { x: 0.28, y },
    references: [requirement, { ...also, at: { sheet: "Cene", cell } }],
  });
  const report = await ok(publish([placed(0, "B1")]));
  const [upper] = report.findings;
  const excerpt = (query) =>
    get(`/reports/${report.id}/findings/${upper.id}/excerpt${query}`);
  const markedRow = async () =>
    (await ok(excerpt("?reference=1"))).rows.find(({ cells }) =>
      cells.flat().some(({ marked }) => marked),
    ).number;
  expect(await markedRow()).toBe(1);
  for (const query of ["", "?reference=0", "?reference=2"])
    expect(await excerpt(query)).toMatchObject(refusal(404, "not_found"));

  await tick(upper);
  const [lower] = (
    await server.correct(id, [{ number: 1, ...placed(1, "B2") }])
  ).findings;
  expect(lower.evidence.boxes[0].y).toBeGreaterThan(upper.evidence.boxes[0].y);
  expect(lower).toMatchObject({
    tick: { fixed: true },
    previous: null,
    references: [{}, { evidence: { cell: "B2" } }],
  });
  expect(await markedRow()).toBe(2);
});

test("an area is the highlight where no quote is found, verifies nothing, and goes with its page", async () => {
  const { id, publish } = await started();
  const drafts = [{ quote: null }, { quote: "ștampilă", unverified: true }, {}];
  const { findings } = await ok(
    publish(drafts.map((one) => ({ ...one, area }))),
  );
  const marked = { area, evidence: { verified: false, boxes: [area] } };
  expect(findings).toMatchObject([
    marked,
    marked,
    { evidence: { verified: true } },
  ]);
  expect(findings.map(isMarkedByReviewer)).toEqual([true, true, false]);
  expect(findings[2].evidence.boxes).not.toEqual([area]);

  const corrected = await server.correct(id, [
    { number: 1, quote: null, page: 2 },
    { number: 2, quote: "ștampilă", area: null },
  ]);
  expect(
    corrected.findings.map((one) => [one.area, one.evidence.boxes]),
  ).toEqual(Array(2).fill([undefined, []]));
});

test("a changed reference is changed advice, and the earlier wording outlasts other corrections", async () => {
  const { id, publish, tick } = await started();
  const changes = [
    [],
    [requirement, also],
    [{ ...requirement, kind: "also" }],
    [{ ...requirement, quote: "120 de zile" }],
  ];
  const first = await ok(
    publish(
      changes.map(() => ({ references: [requirement] })),
      { summary: " Bine " },
    ),
  );
  for (const finding of first.findings) await tick(finding);
  const second = await server.correct(
    id,
    changes.map((references, at) => ({ number: at + 1, references })),
  );
  expect(second).toMatchObject({
    summary: "Bine",
    reviewer: null,
    findings: changes.map((references) => ({
      references,
      tick: null,
      previous: { quote: aFinding().quote, references: [requirement] },
    })),
  });
  const third = await server.correct(
    id,
    changes.map((_, at) => ({ number: at + 1 })),
    { revision: 2, summary: null },
  );
  expect([third.revision, third.summary, third.findings]).toEqual([
    3,
    null,
    second.findings,
  ]);
});

test("the PDF opens with the summary, and names the provider, each citation and the files", async () => {
  const { publish, get } = await started();
  const elsewhere = { ...also, documentName: "Anexa", unverified: true };
  const report = await ok(
    publish([{ references: [elsewhere, requirement] }], {
      summary: "Aproape gata.",
    }),
  );
  expect(await firstPageOf(await ok(get(`/reports/${report.id}/pdf`)))).toMatch(
    /Aproape gata\..*Verifica SRL.*ajutor@example\.com.*TENDER REQUIRES Fișa de date\.pdf · page 2 cel puțin 120 de zile YOUR BID SAYS.*po dogovoru The quote could not be checked.*RECOMMENDATION/,
  );
});

test("a file that is taken out leaves no name or quote in the report, and costs no tick", async () => {
  const { id, files, publish, tick, get } = await started();
  const { kind: _, ...own } = requirement;
  const told = `Vezi ${own.documentName}: ${own.quote}`;
  await ok(
    publish(
      [own, { references: [requirement] }, {}, { ...own, title: told }, {}],
      { summary: told },
    ),
  );
  const report = await server.correct(
    id,
    [
      { number: 1, ...own, area, recommendation: told },
      { number: 2, references: [] },
      { number: 3, references: [also, requirement] },
      { number: 5 },
    ],
    { note: told },
  );
  for (const finding of report.findings) await tick(finding);
  await ok(
    server.provider(
      "PUT",
      `/provider/reports/${report.id}/pdf`,
      fileForm(FILES["Oferta.pdf"], "own.pdf"),
    ),
  );

  const { context } = server;
  const [key, file] = [
    await context.checkKeys.get(id),
    files[own.documentName],
  ];
  const takeOut = () =>
    context.database.transaction((tx) =>
      takeFileOutOfReport(context, tx, key, id, file),
    );
  expect(await findingsCiting(context.db, key, id, file)).toEqual([1, 2, 3]);
  expect([await takeOut(), await takeOut()]).toEqual([[1, 2, 3], []]);

  const after = await ok(get(`/reports/${report.id}`));
  for (const gone of [own.documentName, own.quote, file.id, "area"])
    expect(JSON.stringify(after)).not.toContain(gone);
  expect(after.findings[2].references).toMatchObject([
    also,
    { kind: "requirement", fileRemoved: true },
  ]);
  expect(after.findings.map(({ revision }) => revision)).toEqual([3, 3, 3, 1]);
  expect((await ok(get(`/checks/${id}`))).report).toMatchObject({
    revision: 3,
    providerPdf: false,
    openRejection: 0,
  });

  const sentBack = after.findings.map(
    ({ number, documentName, page, quote, recommendation }) => ({
      number,
      documentName,
      page,
      quote,
      recommendation,
    }),
  );
  expect(await server.correct(id, sentBack, { revision: 3 })).toMatchObject(
    after,
  );
});
