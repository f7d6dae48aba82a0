import sharp from "sharp";
import { afterEach, expect, test, vi } from "vitest";
import { isExtract } from "../documents/extracts";
import { removeDueObjects } from "../infra/objects/removals";
import { drawPdf, write } from "../reading/testing/fixtures";
import { rawPdf, textAt } from "../reading/testing/rawPdf";
import { scanOf } from "../reading/testing/scans";
import { aFinding, newEmail, ok } from "../testing/harness";
import { objectKeys } from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const QUOTE = "Garanția este valabilă";
const scan = await scanOf([`${QUOTE} 60 de zile de la data depunerii.`]);
const { bytes: bid } = await drawPdf(
  (document) => {
    write(document, "Oferta financiară", 30, 30);
    for (let page = 2; page <= 4; page++)
      document.addPage().image(scan, 0, 0, { width: 420 });
  },
  { size: [420, 160] },
);

afterEach(() => vi.restoreAllMocks());

async function checkWith(bytes, documentName) {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email: bidder.email });
  const file = await server.attach(id, bytes, documentName);
  await server.start(id);
  const jobs = vi.spyOn(server.context.workers, "run");
  return {
    bidder,
    file,
    recognitions: () =>
      jobs.mock.calls.filter(([, name]) => name === "recognise").length,
    publish: (findings, query = "?dryRun=true") =>
      server.provider("POST", `/provider/checks/${id}/report${query}`, {
        findings: findings.map((fields) =>
          aFinding({ documentName, quote: QUOTE, ...fields }),
        ),
      }),
  };
}

const extractKeys = async () =>
  (await objectKeys(server.context)).filter(isExtract);

function limit(name, value) {
  return vi
    .spyOn(server.context.workers.limits, name, "get")
    .mockReturnValue(value);
}

test("a photo is recognised once and turned upright, a miss is published unverified, and the words go with the file", async () => {
  const before = await extractKeys();
  const { bidder, file, publish, recognitions } = await checkWith(
    await sharp(scan).rotate(90).toBuffer(),
    "poza.jpg",
  );
  const findings = [
    { page: null, quote: `${QUOTE} 60 de zile` },
    { page: 1, quote: `${QUOTE} 90 de zile` },
  ];
  const unverified = [
    {
      index: 1,
      reason: "not_recognised",
      reference: null,
      closest: { page: 1, text: `${QUOTE} 60 de zile` },
    },
  ];
  const answers = await Promise.all([
    ok(publish(findings)),
    ok(publish(findings)),
  ]);
  expect(answers).toMatchObject(
    Array(2).fill({ findings: 2, verified: 1, unverified }),
  );

  const report = await ok(publish(findings, ""));
  expect(report).toMatchObject({
    unverified,
    findings: [
      {
        evidence: {
          verified: true,
          turns: 3,
          boxes: [{ y: expect.closeTo(0.07, 1) }],
        },
      },
      { evidence: { verified: false, turns: 3 } },
    ],
  });
  expect(JSON.stringify(report)).not.toContain("depunerii");
  expect(recognitions()).toBe(2);
  await removeDueObjects(server.context);
  expect(await extractKeys()).toHaveLength(before.length + 1);

  await ok(bidder.call("DELETE", `/documents/${file.id}`));
  await vi.waitFor(
    async () => expect(await extractKeys()).toEqual(before),
    20_000,
  );
});

test("a report with a mismatch is refused before any recognition, and so is a page past the end", async () => {
  const { publish, recognitions } = await checkWith(bid, "oferta.pdf");
  expect(
    await publish([{ page: 2 }, { page: 1 }, { page: 5, unverified: true }]),
  ).toMatchObject(
    refusal(422, "quote_mismatch", {
      problems: [
        { index: 1, reason: "not_found" },
        { index: 2, reason: "page_out_of_range" },
      ],
    }),
  );
  expect(recognitions()).toBe(0);
});

test("a dynamic form has no known end, so a page past its placeholder is published unverified", async () => {
  const form = rawPdf({
    content: textAt(40, 700, "Please wait"),
    form: "/XFA []",
    catalog: "/NeedsRendering true",
  });
  const { publish } = await checkWith(form.bytes, "duae.pdf");
  const findings = [
    { page: 3 },
    { page: 3, unverified: true },
    { page: 3, quote: null },
  ];
  expect((await ok(publish(findings, ""))).unverified).toMatchObject([
    { index: 0, reason: "dynamic_form", reference: null, closest: null },
    { index: 1, reason: "marked_unverified", reference: null, closest: null },
  ]);
});

test("a pass that runs out of time costs the page none of its earlier passes", async () => {
  const { publish, recognitions } = await checkWith(scan, "poza.jpg");
  await ok(publish([{ page: 1 }]));
  const findings = [{ page: 1 }, { page: 1, quote: "Alt text" }];

  const passLimit = limit("recognitionMs", 0);
  expect(await publish(findings)).toMatchObject(refusal(503, "unavailable"));
  expect(await ok(publish([{ page: 1 }]))).toMatchObject({ verified: 1 });
  passLimit.mockRestore();
  expect(await ok(publish(findings))).toMatchObject({ verified: 1 });
  // The quick pass once, and the thorough one twice.
  expect(recognitions()).toBe(3);
});

test("work that runs out of time is a 503 that keeps what it has read, and blames no page", async () => {
  const { publish, recognitions } = await checkWith(bid, "oferta.pdf");
  const findings = [{ page: 2 }, { page: 4 }];
  const unfinished = (pagesRead) =>
    refusal(503, "unavailable", { progress: { pagesRead, pagesToRead: 2 } });

  limit("recognitionRequestMs", 0);
  const pageLimit = limit("recognitionMs", 0);
  expect(await publish(findings)).toMatchObject(unfinished(0));
  pageLimit.mockRestore();
  expect(await publish(findings)).toMatchObject(unfinished(1));
  expect(await ok(publish(findings))).toEqual({
    findings: 2,
    verified: 2,
    unverified: [],
  });
  expect(recognitions()).toBe(3);
});

test("with time for one page, it is the first unread one that is tried and named", async () => {
  const { publish } = await checkWith(bid, "oferta.pdf");
  await ok(publish([{ page: 2 }, { page: 3 }]));

  limit("workers", 4);
  limit("recognitionRequestMs", 0);
  limit("recognitionMs", 0);
  // Page 3 has kept words to look through first, so page 4 is ready sooner.
  expect(
    await publish([{ page: 2 }, { page: 3, quote: "Alt text" }, { page: 4 }]),
  ).toMatchObject(
    refusal(503, "unavailable", {
      progress: { pagesRead: 1, pagesToRead: 3 },
      field: "findings.1.page",
    }),
  );
});
