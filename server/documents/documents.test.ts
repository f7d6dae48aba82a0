import { request as httpRequest } from "node:http";
import { MAX_PDF_PAGES, MAX_UPLOAD_BYTES } from "@bidcheck/contract";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { noteNamed } from "../check-record/storeNotes";
import { paragraph, writeDocx } from "../reading/testing/wordFiles";
import { writeBidPdf } from "../samples/bidPdf";
import { pdfOfSize, picture } from "../testing/files";
import { fileForm, newEmail, ok } from "../testing/harness";
import { allObjects, objectKeys } from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const png = await picture("png");

async function waitingCheck() {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email: bidder.email });
  const path = `/checks/${id}/requests/${(await server.requestDocument(id)).id}`;
  return {
    id,
    bidder,
    path,
    send: (bytes, name = "scan.png", fields = {}, headers = {}) =>
      bidder.call(
        "POST",
        `${path}/documents`,
        fileForm(bytes, name, fields),
        headers,
      ),
    complete: () => bidder.call("POST", `${path}/complete`),
    detail: () => ok(bidder.call("GET", `/checks/${id}`)),
  };
}

async function expectNothingStored(check, attempt) {
  const before = await objectKeys(server.context);
  await attempt();
  await expect.poll(() => objectKeys(server.context)).toEqual(before);
  expect(await check.detail()).toMatchObject({
    documents: [],
    documentRequests: [{ fulfilled: false }],
  });
}

describe("size", () => {
  test("exactly 25 MB is accepted and comes back intact", async () => {
    const { send, bidder } = await waitingCheck();
    const bytes = pdfOfSize(MAX_UPLOAD_BYTES);
    const { id, sizeBytes } = await ok(send(bytes, "mare.pdf"));
    expect(sizeBytes).toBe(26_214_400);
    expect(
      (await ok(bidder.call("GET", `/documents/${id}`))).equals(bytes),
    ).toBe(true);
  });

  test.each([MAX_UPLOAD_BYTES + 1, 30 * 1024 * 1024])(
    "%i bytes are refused",
    async (size) => {
      const check = await waitingCheck();
      await expectNothingStored(check, async () =>
        expect(await check.send(pdfOfSize(size))).toMatchObject(
          refusal(413, "file_too_large"),
        ),
      );
    },
  );

  test("the provider may attach more", async () => {
    const { id } = await server.createCheck();
    expect(
      await server.attach(id, pdfOfSize(MAX_UPLOAD_BYTES + 1), "dosar.pdf"),
    ).toMatchObject({ requestId: null });
  });

  test("an empty file and a PDF of too many pages are refused", async () => {
    const check = await waitingCheck();
    await expectNothingStored(check, async () => {
      expect(await check.send(Buffer.alloc(0))).toMatchObject(
        refusal(400, "empty_file"),
      );
      const { body } = await check.send(
        await writeBidPdf(Array(MAX_PDF_PAGES + 1).fill("x")),
      );
      expect(body.detail).toBe("too_many_pages");
    });
  });

  test("a connection dropped halfway stores nothing, and is not logged as our fault", async () => {
    const logged = server.logs.length;
    const check = await waitingCheck();
    const staged = async () =>
      (await server.context.db.execute("select from object_removals")).rows
        .length;
    await expectNothingStored(check, async () => {
      const upload = httpRequest(`${server.url}${check.path}/documents`, {
        method: "POST",
        headers: {
          authorization: `Bearer ${check.bidder.accessToken}`,
          "content-type": "multipart/form-data; boundary=b",
        },
      }).on("error", () => {});
      upload.write(
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n',
      );
      await new Promise((written) =>
        upload.write(pdfOfSize(7_000_000), written),
      );
      await expect.poll(staged).toBe(1);
      upload.destroy();
      await expect.poll(staged, { timeout: 10_000 }).toBe(0);
    });
    expect(server.logs.slice(logged)).toEqual([]);
  });
});

test.each([
  "Понуда бр. 1.pdf",
  "garanție 100%.PDF",
  "Declarație.pdf".normalize("NFD"),
  '../../etc/a\\b "c".pdf',
])("the name %s stays text", async (name) => {
  const { send, bidder } = await waitingCheck();
  const { id, fileName } = await ok(send(png, name));
  expect(fileName).toBe(name.normalize("NFC"));
  const { body, headers } = await bidder.call("GET", `/documents/${id}`);
  expect(body).toEqual(png);
  expect(headers.get("content-disposition")).toMatch(
    /^attachment; filename=[^/]+$/,
  );
  expect(
    (await objectKeys(server.context)).filter(
      (key) =>
        !/^(\w+\/[0-9a-f-]{36}|installation.json)$/.test(key) &&
        !noteNamed(key),
    ),
  ).toEqual([]);
});

describe("a request", () => {
  test("stays open while more follows, and the last one starts the check", async () => {
    const check = await waitingCheck();
    const other = await server.requestDocument(check.id);
    expect(await check.complete()).toMatchObject(refusal(409, "no_files"));
    await ok(check.send(png, "1.png", { more: true }));
    expect((await check.detail()).documentRequests).toMatchObject([
      { fulfilled: false },
      { fulfilled: false },
    ]);
    expect(await ok(check.complete())).toMatchObject({ fulfilled: true });
    expect((await check.detail()).status).toBe("waiting_for_documents");

    await ok(
      check.bidder.call(
        "POST",
        `/checks/${check.id}/requests/${other.id}/documents`,
        fileForm(png, "2.png"),
      ),
    );
    expect((await check.detail()).status).toBe("being_checked");
    expect((await check.complete()).status).toBe(200);
    expect(await check.send(png)).toMatchObject(refusal(409, "not_waiting"));
  });

  test("takes a repeated upload once, whatever the status is by then", async () => {
    const check = await waitingCheck();
    const again = () =>
      ok(check.send(png, "a.png", {}, { "idempotency-key": "one" }));
    const answers = [
      ...(await Promise.all([again(), again(), again()])),
      await again(),
    ];
    expect((await check.detail()).documents).toEqual([answers[0]]);
    expect(answers).toEqual(Array(4).fill(answers[0]));
  });

  test("holds 20 files however they race, not counting deleted ones", async () => {
    const { send, bidder } = await waitingCheck();
    const answers = await Promise.all(
      Array.from({ length: 23 }, () => send(png, "a.png", { more: true })),
    );
    expect(
      answers.filter(({ body }) => body.code === "too_many_files"),
    ).toHaveLength(3);
    await ok(
      bidder.call(
        "DELETE",
        `/documents/${answers.find(({ status }) => status === 201).body.id}`,
      ),
    );
    expect((await send(png)).status).toBe(201);
  });
});

test("a deleted file answers 410 to everyone, leaves the store and is reported to the provider", async () => {
  const { send, bidder, detail, id: checkId } = await waitingCheck();
  const before = await objectKeys(server.context);
  const { id } = await ok(send(png));
  for (const _ of [1, 2])
    expect((await bidder.call("DELETE", `/documents/${id}`)).status).toBe(204);

  const removed = refusal(410, "removed", { reason: "request" });
  expect(await bidder.call("GET", `/documents/${id}`)).toMatchObject(removed);
  expect(await bidder.call("GET", `/documents/${id}/pages/1`)).toMatchObject(
    removed,
  );
  expect(
    await server.provider("GET", `/provider/documents/${id}`),
  ).toMatchObject(removed);
  expect((await detail()).documents).toMatchObject([
    { deletedAt: expect.any(String), removalReason: "request" },
  ]);
  expect(
    (await ok(server.provider("GET", "/provider/deletions"))).deletions,
  ).toContainEqual({
    id,
    kind: "document",
    checkId,
    deletedAt: expect.any(String),
    actor: { kind: "bidder", name: null },
  });
  await expect
    .poll(
      async () =>
        (await objectKeys(server.context)).filter(
          (key) => !before.includes(key),
        ),
      { timeout: 10_000 },
    )
    .toEqual([]);
});

test("pages are drawn where they exist", async () => {
  const { bidder, id } = await waitingCheck();
  const page = async (bytes, n) =>
    bidder.call(
      "GET",
      `/documents/${(await server.attach(id, bytes, "f")).id}/pages/${n}`,
    );
  const bid = await writeBidPdf(["Prima", "A doua"]);
  const { width, height } = await sharp(await ok(page(bid, 2))).metadata();
  expect(height / width).toBeCloseTo(Math.SQRT2, 1);
  expect((await page(png, 1)).status).toBe(200);
  for (const [bytes, n] of [
    [bid, 3],
    [bid, 0],
    [png, 2],
    [pdfOfSize(500), 1],
    [writeDocx(paragraph("Oferta")), 1],
  ]) {
    expect(await page(bytes, n)).toMatchObject(refusal(404, "not_found"));
  }
});

test("an object altered in the store is never delivered as whole", async () => {
  const { send, bidder } = await waitingCheck();
  const before = await objectKeys(server.context);
  const { id } = await ok(send(png));
  const key = (await objectKeys(server.context)).find(
    (one) => !before.includes(one),
  );
  const { [key]: stored } = await allObjects(server.context);
  stored[20] ^= 1;
  await server.context.objects.put(key, stored);
  await expect(ok(bidder.call("GET", `/documents/${id}`))).rejects.toThrow();
});
