// Signed envelopes, written byte by byte so that they owe nothing to the library that reads them.
import { constants, generateKeyPairSync, hash, sign } from "node:crypto";

function node(tag, ...parts) {
  const size = parts.reduce((sum, part) => sum + part.length, 0);
  const digits = size.toString(16);
  const long = Buffer.from(digits.length % 2 ? `0${digits}` : digits, "hex");
  const length = size < 128 ? [size] : [0x80 + long.length, ...long];
  return Buffer.concat([Buffer.from([tag, ...length]), ...parts]);
}
const unsized = (tag, ...parts) =>
  Buffer.concat([Buffer.from([tag, 0x80]), ...parts, Buffer.alloc(2)]);
const sequence = (...parts) => node(0x30, ...parts);
const set = (...parts) => node(0x31, ...parts);
const octets = (bytes) => node(0x04, bytes);
const integer = (value) => node(0x02, Buffer.from([value]));
const id = (hex) => node(0x06, Buffer.from(hex, "hex"));
const pkcs = (hex) => id(`2a864886f70d01${hex}`);
const NOTHING = Buffer.alloc(0);
const SHA_256 = sequence(id("608648016503040201"));

const SCHEMES = {
  ecdsa: { type: "ec", algorithm: sequence(id("2a8648ce3d040302")) },
  rsa: { type: "rsa", algorithm: sequence(pkcs("010b")) },
  pss: {
    type: "rsa",
    algorithm: sequence(pkcs("010a")),
    padding: constants.RSA_PKCS1_PSS_PADDING,
  },
};
const keys = {};

function signerOf(
  content,
  name,
  serial,
  { scheme = "ecdsa", attributes = true, byKeyId = false },
) {
  const { type, algorithm, padding } = SCHEMES[scheme];
  keys[type] ??= generateKeyPairSync(type, {
    namedCurve: "P-256",
    modulusLength: 2048,
  });
  const { publicKey, privateKey } = keys[type];
  const signed = (bytes) => sign("sha256", bytes, { key: privateKey, padding });
  const subject = sequence(
    set(sequence(id("550403"), node(0x0c, Buffer.from(name)))),
  );
  const time = node(0x17, Buffer.from("260101000000Z"));
  const keyId = Buffer.alloc(8, serial);
  const facts = sequence(
    node(0xa0, integer(2)),
    integer(serial),
    algorithm,
    subject,
    sequence(time, time),
    subject,
    publicKey.export({ type: "spki", format: "der" }),
    node(0xa3, sequence(sequence(id("551d0e"), octets(octets(keyId))))),
  );
  const claims = [
    sequence(pkcs("0903"), set(pkcs("0701"))),
    sequence(pkcs("0904"), set(octets(hash("sha256", content, "buffer")))),
  ];
  return {
    certificate: sequence(
      facts,
      algorithm,
      node(0x03, Buffer.alloc(1), signed(facts)),
    ),
    info: sequence(
      integer(byKeyId ? 3 : 1),
      byKeyId ? node(0x80, keyId) : sequence(subject, integer(serial)),
      SHA_256,
      attributes ? node(0xa0, ...claims) : NOTHING,
      algorithm,
      octets(signed(attributes ? set(...claims) : content)),
    ),
  };
}

function inPieces(bytes, size) {
  const pieces = Array.from(
    { length: Math.ceil(bytes.length / size) },
    (_, at) => octets(bytes.subarray(at * size, (at + 1) * size)),
  );
  return unsized(0x24, Buffer.concat(pieces));
}

export const SIGNER = "Autoritatea Contractantă Exemplu";

/**
 * A .p7s around `content`. `holding` puts other bytes in its place after signing, or none if null.
 * `pieceBytes` writes it as a stream, without lengths.
 */
export function signedEnvelope(
  content,
  {
    names = [SIGNER],
    holding = content,
    pieceBytes = 0,
    certificates = true,
    ...signing
  } = {},
) {
  const signers = names.map((name, at) =>
    signerOf(content, name, at + 1, signing),
  );
  const around = pieceBytes ? unsized : node;
  const held = holding
    ? around(0xa0, pieceBytes ? inPieces(holding, pieceBytes) : octets(holding))
    : NOTHING;
  const signedData = around(
    0x30,
    integer(1),
    set(SHA_256),
    around(0x30, pkcs("0701"), held),
    certificates
      ? node(0xa0, ...signers.map(({ certificate }) => certificate))
      : NOTHING,
    set(...signers.map(({ info }) => info)),
  );
  return around(0x30, pkcs("0702"), around(0xa0, signedData));
}

/** Only its type is true to life. */
export const encryptedEnvelope = () =>
  sequence(pkcs("0703"), node(0xa0, sequence(integer(0), set())));

export const asPem = (envelope) =>
  Buffer.from(
    `-----BEGIN PKCS7-----\r\n${envelope.toString("base64").replace(/.{64}/g, "$&\r\n")}\r\n-----END PKCS7-----\r\n`,
  );
