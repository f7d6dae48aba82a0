import { PDF_TYPE } from "@bidcheck/contract";
import { expect, test } from "vitest";
import { writeBidPdf } from "../samples/bidPdf";
import {
  asPem,
  encryptedEnvelope,
  SIGNER,
  signedEnvelope,
} from "../testing/envelopes";
import { zipOf } from "../testing/files";
import { fileForm, newEmail, ok } from "../testing/harness";
import {
  allObjects,
  allRows,
  cleanedUp,
  objectKeys,
} from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const quote = "Garanția este valabilă 60 de zile";
const pdf = Buffer.from(await writeBidPdf([quote]));

async function aCheck() {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email: bidder.email });
  const request = await server.requestDocument(id);
  return {
    id,
    bidder,
    read: () => ok(bidder.call("GET", `/checks/${id}`)),
    attach: (...form) =>
      server.provider(
        "POST",
        `/provider/checks/${id}/documents`,
        fileForm(...form),
      ),
    send: (...form) =>
      bidder.call(
        "POST",
        `/checks/${id}/requests/${request.id}/documents`,
        fileForm(...form),
      ),
  };
}

test("the provider alone gives a file its role, and each change of a file moves the check's time", async () => {
  const { attach, send, read, bidder } = await aCheck();
  async function noticed(change) {
    const { updatedAt } = await read();
    server.clock.advance(1_000);
    const answer = await ok(change());
    expect((await read()).updatedAt > updatedAt).toBe(true);
    return answer;
  }
  expect((await ok(attach(pdf, "Oferta.pdf"))).role).toBe("bid");
  const file = await noticed(() =>
    attach(pdf, "Caiet.pdf", { role: "tender" }),
  );
  expect(file).toMatchObject({ role: "tender", signatures: [], pageCount: 1 });
  const setRole = (role) =>
    server.provider("PATCH", `/provider/documents/${file.id}`, { role });
  await noticed(() => setRole("bid"));
  expect((await read()).documents[1]).toEqual({ ...file, role: "bid" });
  await noticed(() => bidder.call("DELETE", `/documents/${file.id}`));

  for (const answer of [
    await setRole("annex"),
    await attach(pdf, "a.pdf", { role: "annex" }),
  ])
    expect(answer).toMatchObject(
      refusal(400, "invalid_request", { field: "role" }),
    );
  expect((await ok(send(pdf, "a.pdf", { role: "tender" }))).role).toBe("bid");
});

test("an envelope is read as its document, downloaded as it came, and leaves nothing when deleted", async () => {
  const { id, attach, read, bidder } = await aCheck();
  const before = await objectKeys(server.context);
  const envelope = asPem(
    signedEnvelope(signedEnvelope(pdf), { names: ["Second\u202e\n Signer"] }),
  );
  const file = await ok(attach(envelope, "Caiet.pdf.p7s.p7m"));
  expect(file).toMatchObject({
    fileName: "Caiet.pdf.p7s.p7m",
    mimeType: PDF_TYPE,
    sizeBytes: envelope.length,
    pageCount: 1,
    problem: null,
    signatures: [
      { name: SIGNER, intact: true },
      { name: "Second Signer", intact: true },
    ],
  });
  const path = `/documents/${file.id}`;
  const original = await bidder.call("GET", path);
  expect(original.body.equals(envelope)).toBe(true);
  expect(original.headers.get("content-type")).toBe("application/pkcs7-mime");
  const inside = await bidder.call("GET", `${path}?content=document`);
  expect(inside.body.equals(pdf)).toBe(true);
  expect(inside.headers.get("content-disposition")).toMatch(/Caiet\.pdf"?$/);
  await ok(bidder.call("GET", `${path}/pages/1`));
  expect((await ok(bidder.call("GET", "/me/export"))).includes(envelope)).toBe(
    true,
  );
  const { findings } = await server.publish(id, [
    { documentName: file.fileName, quote },
  ]);
  expect(findings[0].evidence.verified).toBe(true);

  const rows = JSON.stringify(await allRows(server.context));
  const objects = Buffer.concat(
    Object.values(await allObjects(server.context)),
  );
  for (const stored of [rows, objects.toString("hex"), server.logs.join()])
    expect(stored).not.toMatch(
      new RegExp(`Signer|${Buffer.from("Signer").toString("hex")}`),
    );

  await ok(bidder.call("DELETE", path));
  await cleanedUp(server.context);
  expect(await objectKeys(server.context)).toEqual(before);
  expect((await read()).documents[0].signatures).toEqual([]);
});

test.each([
  [
    "a.pdf.p7s",
    "no_document",
    /no document/,
    signedEnvelope(pdf, { holding: null }),
  ],
  [
    "a.pdf.p7s",
    "damaged",
    /envelope is damaged/,
    signedEnvelope(pdf).subarray(0, 900),
  ],
  ["a.p7s", "damaged", /envelope is damaged/, Buffer.from("<html>404</html>")],
  ["a.pdf.p7m", "encrypted", /is encrypted/, encryptedEnvelope()],
  [
    "a.zip.p7s",
    "archive",
    /holds an archive/,
    signedEnvelope(zipOf({ "a.pdf": pdf })),
  ],
  [
    "a.csv.p7s",
    "other_spreadsheet",
    /holds a spreadsheet/,
    signedEnvelope(Buffer.from("a,b")),
  ],
])(
  "%s is refused as %s, and not stored",
  async (name, detail, words, bytes) => {
    const { attach } = await aCheck();
    const before = await objectKeys(server.context);
    expect(await attach(bytes, name)).toMatchObject(
      refusal(415, "unsupported_type", {
        detail,
        message: expect.stringMatching(words),
      }),
    );
    expect(await objectKeys(server.context)).toEqual(before);
  },
);

test("a bidder's envelope is refused under any name, without calling its content a PDF", async () => {
  const { send } = await aCheck();
  for (const name of ["Formular.docx.p7s", "Formular.pdf"])
    expect(await send(signedEnvelope(pdf), name)).toMatchObject(
      refusal(415, "unsupported_type", {
        detail: "signed_envelope",
        message: expect.stringContaining("Send the document inside"),
      }),
    );
});
