import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createProviderClient } from "../../provider-client/providerClient";
import { writeBidPdf } from "../../samples/bidPdf";
import { scratchFiles } from "../../testing/command";
import { aFinding } from "../../testing/harness";
import { serverSuite } from "../../testing/suite";
import { saveReport } from "./save";
import { correct, publish } from "./send";

const server = serverSuite();
const { folder, file } = scratchFiles();
const pdf = await writeBidPdf(
  Array(2).fill(`${aFinding().quote}\n\nPlata în 60 de zile`),
);

beforeAll(() => {
  for (const stream of ["log", "error"])
    vi.spyOn(console, stream).mockImplementation(() => {});
});
afterAll(() => vi.restoreAllMocks());

async function started() {
  const { id } = await server.createCheck();
  const ids = [];
  for (const name of ["Oferta.pdf", "Anexa.pdf", "Anexa.pdf"])
    ids.push((await server.attach(id, pdf, name)).id);
  await server.start(id);
  const client = createProviderClient(server.url, server.providerToken);
  const call = { client, path: `/checks/${id}` };
  async function saved(extension) {
    const path = join(folder, `${randomUUID()}.${extension}`);
    await saveReport(call, path);
    return path;
  }
  return {
    id,
    ids,
    call,
    saved,
    read: () => client.json("GET", `${call.path}/report`),
  };
}

const citation = {
  documentName: fc.constantFrom("Oferta.pdf", "oferta ", "Anexa.pdf"),
  page: fc.integer({ min: 1, max: 2 }),
  quote: fc.constantFrom("60 de zile", " Plata\r\nîn ", null),
  unverified: fc.boolean(),
  at: fc.constantFrom(undefined, { x: 0.2, y: 1 }),
  area: fc.constantFrom(undefined, { x: 0, y: 0.5, width: 1, height: 0.1 }),
};
const reference = fc.record({
  kind: fc.constantFrom("requirement", "also"),
  ...citation,
});
const anyFindings = fc.array(
  fc.record({
    ...citation,
    references: fc.array(reference, { maxLength: 10 }),
  }),
  { minLength: 20, maxLength: 30 },
);

test("neither a saved file nor a program that knows only 1.1's fields drops anything", async () => {
  await fc.assert(
    fc.asyncProperty(anyFindings, async (drawn) => {
      const { id, ids, call, saved, read } = await started();
      const withId = (one) =>
        one.documentName === "Anexa.pdf"
          ? { ...one, documentId: ids[one.page] }
          : one;
      const findings = drawn.map((one) =>
        aFinding({ ...withId(one), references: one.references.map(withId) }),
      );
      await publish(call, file("new.json", findings), { summary: "Rezumat" });
      const before = await read();
      for (const extension of ["xlsx", "csv", "json"]) {
        await correct(call, await saved(extension), {});
        expect(await read()).toEqual(before);
      }
      const after = await server.correct(
        id,
        before.findings.map(({ number, documentName, page, quote }) => ({
          number,
          documentName,
          page,
          quote,
          title: "Nou",
        })),
      );
      expect([after.summary, after.findings]).toEqual([
        "Rezumat",
        before.findings.map((one) => ({ ...one, title: "Nou" })),
      ]);
    }),
    { seed: 25, numRuns: 3, endOnFailure: true },
  );
});

test("a sheet edits a finding's first requirement, and leaves its other references", async () => {
  const { call, saved, read } = await started();
  const cite = (kind, quote) => ({
    kind,
    documentName: "Oferta.pdf",
    page: 2,
    quote,
  });
  const references = [
    cite("also", "Plata"),
    cite("requirement", "în 60"),
    cite("requirement", "zile"),
  ];
  await publish(call, file("new.json", [aFinding({ references })]), {});
  const edit = async (from, to) =>
    correct(
      call,
      file(
        "edited.csv",
        readFileSync(await saved("csv"), "utf8").replace(from, to),
      ),
      {},
    );
  const quotes = async () =>
    (await read()).findings[0].references.map(({ quote }) => quote);

  await expect(edit("în 60", "Garanția valabilă 60 de zile")).rejects.toThrow(
    "Row 2, column J (Requirement quote): is nowhere in the document. The closest text, on page 2, is: Garanția este valabilă 60 de zile",
  );
  await expect(edit("Requirement page", "Notes")).rejects.toThrow(
    '"Requirement page" is missing',
  );
  await edit("în 60", "în 60 de");
  expect(await quotes()).toEqual(["Plata", "în 60 de", "zile"]);
  await edit(/Requirement/g, "Mine");
  expect((await read()).revision).toBe(2);
  await edit('"Oferta.pdf",2,"în 60 de"', ",,");
  expect(await quotes()).toEqual(["Plata", "zile"]);
});
