import { checkStatusSchema, citationsOf, timeLeft } from "@bidcheck/contract";
import { beforeAll, expect, test } from "vitest";
import { createProviderClient } from "../provider-client/providerClient";
import { ok } from "../testing/harness";
import { serverSuite } from "../testing/suite";
import { writeBidPdf } from "./bidPdf";
import { loadSamples, SAMPLE_EMAIL } from "./load";

const server = serverSuite();
let loadedAt: number;
let get: (path: string) => ReturnType<typeof ok>;

beforeAll(async () => {
  await loadSamples(createProviderClient(server.url, server.providerToken));
  loadedAt = Date.now();
  const bidder = await server.signIn(SAMPLE_EMAIL);
  get = (path) => ok(bidder.call("GET", path));
});

test("the samples show every status, an urgent report and a passed deadline", async () => {
  const { checks } = await get("/checks");
  expect(new Set(checks.map((check) => check.status))).toEqual(
    new Set(checkStatusSchema.options),
  );
  expect(
    checks
      .filter((check) => check.report)
      .map((check) => timeLeft(check, loadedAt)),
  ).toEqual(
    expect.arrayContaining([
      { kind: "days", days: 2, urgent: true },
      { kind: "passed", urgent: false },
    ]),
  );
  for (const check of checks)
    expect(check.submissionDeadline).toMatch(/T(10|12|15):00:00/);

  const waiting = checks.find(
    (check) => check.status === "waiting_for_documents",
  );
  expect((await get(`/checks/${waiting.id}`)).documentRequests).toHaveLength(2);
  const { documents } = await get(
    `/checks/${checks.find(({ orderRef }) => orderRef === "BC-10482").id}`,
  );
  expect(documents.map(({ role }) => role)).toEqual(["bid", "bid", "tender"]);
});

test("every sample quote is verified on a page that can be shown", async () => {
  const { checks } = await get("/checks");
  const reports = await Promise.all(
    checks
      .filter((check) => check.report)
      .map((check) => get(`/reports/${check.report.id}`)),
  );
  const findings = reports.flatMap((report) => report.findings);
  const quoted = findings
    .flatMap(citationsOf)
    .filter(({ quote }) => quote !== null);

  expect(findings.filter(({ area }) => area)).toMatchObject([{ quote: null }]);
  expect(quoted.map(({ kind }) => kind)).toContain("requirement");
  expect(quoted.filter(({ evidence }) => !evidence.verified)).toEqual([]);
  expect(quoted.flatMap(({ evidence }) => evidence.cell ?? [])).toEqual(["A7"]);
  expect(
    quoted.find(({ documentName }) => documentName.endsWith(".jpg")).evidence
      .boxes,
  ).not.toEqual([]);
  const { evidence, page } = quoted.find(
    (finding) => finding.evidence.nextPageBoxes.length > 0,
  );
  const image = await get(
    `/documents/${evidence.documentId}/pages/${page + 1}`,
  );
  expect(image.toString("hex", 0, 2)).toBe("ffd8");
});

test("a generated bid refuses text that would run off its page", async () => {
  await expect(async () =>
    writeBidPdf(["scurt", "lung ".repeat(2000)]),
  ).rejects.toThrow("Page 2");
});
