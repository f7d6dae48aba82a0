import fc from "fast-check";
import { expect, test } from "vitest";
import {
  asPem,
  encryptedEnvelope,
  SIGNER,
  signedEnvelope,
} from "../../testing/envelopes";
import { unwrap } from "./unwrap";

const document = Buffer.from("%PDF-1.7 Garanția este valabilă 60 de zile");
const altered = Buffer.from(String(document).replace("60", "90"));
const whole = { document, signatures: [{ name: SIGNER, intact: true }] };
const inLayers = (count) =>
  count === 0
    ? document
    : signedEnvelope(inLayers(count - 1), { names: [`Semnatar ${count}`] });

test.each([
  {},
  { scheme: "rsa" },
  { scheme: "pss" },
  { attributes: false },
  { byKeyId: true },
  { pieceBytes: 7 },
])("signed with %o, a change of the document or the signature shows", (how) => {
  const envelope = signedEnvelope(document, how);
  expect(unwrap(envelope)).toEqual(whole);
  const broken = [{ name: SIGNER, intact: false }];
  expect(
    unwrap(signedEnvelope(document, { ...how, holding: altered })),
  ).toEqual({ document: altered, signatures: broken });
  envelope[envelope.length - 10] ^= 1;
  expect(unwrap(envelope)).toEqual({ document, signatures: broken });
});

test("PEM, bare base64 and padding at the end make no difference", () => {
  const envelope = signedEnvelope(document);
  for (const form of [
    asPem(envelope),
    `\ufeff\n${asPem(envelope)}`,
    envelope.toString("base64"),
    Buffer.concat([envelope, Buffer.alloc(100)]),
  ])
    expect(unwrap(Buffer.from(form))).toEqual(whole);
});

test("signers stand in the order of signing, each with their own certificate", () => {
  const names = ["Ștefan Exemplu", "Ђорђе Пример"];
  const namesIn = (envelope) =>
    unwrap(envelope).signatures.map(({ name, intact }) => intact && name);
  expect(namesIn(signedEnvelope(document, { names }))).toEqual(names);
  expect(namesIn(signedEnvelope(document, { names, byKeyId: true }))).toEqual(
    names,
  );
  expect(namesIn(inLayers(5))).toEqual(
    [1, 2, 3, 4, 5].map((layer) => `Semnatar ${layer}`),
  );
});

test("without a certificate only a change can be told", () => {
  const judged = (holding) =>
    unwrap(signedEnvelope(document, { certificates: false, holding }))
      .signatures;
  expect(judged(document)).toEqual([{ name: null, intact: null }]);
  expect(judged(altered)).toEqual([{ name: null, intact: false }]);
});

test("what cannot be opened says why", () => {
  expect(unwrap(signedEnvelope(document, { holding: null }))).toBe(
    "no_document",
  );
  expect(unwrap(signedEnvelope(encryptedEnvelope()))).toBe("encrypted");
  expect(unwrap(inLayers(6))).toBe("too_many_layers");
  expect(unwrap(signedEnvelope(document, { names: Array(21).fill("A") }))).toBe(
    "too_many_parts",
  );
});

const samples = [
  signedEnvelope(document),
  signedEnvelope(document, { pieceBytes: 7 }),
  inLayers(2),
];

test("an envelope that is cut off anywhere in its content is damaged", () => {
  // A stream's last six bytes only mark its end.
  for (const sample of samples)
    for (let length = 0; length < sample.length - 6; length++)
      expect(unwrap(sample.subarray(0, length)), `${length}`).toBe("damaged");
});

test("no mutation throws, or passes another document as intact", () => {
  const edit = fc.tuple(fc.nat(), fc.nat(2), fc.uint8Array({ maxLength: 2 }));
  fc.assert(
    fc.property(
      fc.constantFrom(...samples),
      fc.array(fc.noBias(edit), { minLength: 1, maxLength: 3 }),
      (sample, edits) => {
        const bytes = [...sample];
        for (const [at, dropped, added] of edits)
          bytes.splice(at % bytes.length, dropped, ...added);
        const opened = unwrap(Buffer.from(bytes));
        if (
          typeof opened !== "string" &&
          opened.signatures.some(({ intact }) => intact)
        )
          expect(opened.document).toEqual(document);
      },
    ),
    { seed: 25, numRuns: 1_000 },
  );
});
