// Who signed, and whether the content is still what they signed. Nothing here asks whether a
// certificate is genuine, valid or revoked.
import { constants, createPublicKey, hash, verify } from "node:crypto";
import type { Signature } from "@bidcheck/contract";
import {
  type Certificate,
  IssuerAndSerialNumber,
  type SignerInfo,
} from "pkijs";

const DIGESTS: Record<string, string> = {
  "1.3.14.3.2.26": "sha1",
  "2.16.840.1.101.3.4.2.1": "sha256",
  "2.16.840.1.101.3.4.2.2": "sha384",
  "2.16.840.1.101.3.4.2.3": "sha512",
  "2.16.840.1.101.3.4.2.4": "sha224",
};
const RSA_PSS = "1.2.840.113549.1.1.10";
const MESSAGE_DIGEST = "1.2.840.113549.1.9.4";
const KEY_IDENTIFIER = "2.5.29.14";
const COMMON_NAME = "2.5.4.3";
const ORGANISATION = "2.5.4.10";

function isOf({ sid }: SignerInfo, certificate: Certificate): boolean {
  if (sid instanceof IssuerAndSerialNumber)
    return (
      certificate.serialNumber.isEqual(sid.serialNumber) &&
      certificate.issuer.isEqual(sid.issuer)
    );
  const own = certificate.extensions?.find(
    ({ extnID }) => extnID === KEY_IDENTIFIER,
  )?.parsedValue?.valueBlock.valueHexView;
  const wanted = sid.valueBlock.valueHexView;
  return Boolean(own && wanted) && Buffer.compare(own, wanted) === 0;
}

function nameIn({ subject }: Certificate): string | null {
  const part = (id: string): string | undefined =>
    subject.typesAndValues.find(({ type }) => type === id)?.value.valueBlock
      .value;
  const name = part(COMMON_NAME) ?? part(ORGANISATION);
  return typeof name === "string" ? name : null;
}

// With node:crypto, since the `verify` of pkijs rejects some good signatures.
function isIntact(
  content: Uint8Array,
  { digestAlgorithm, signedAttrs, signatureAlgorithm, signature }: SignerInfo,
  certificate?: Certificate,
): boolean | null {
  const digest = DIGESTS[digestAlgorithm.algorithmId];
  if (!digest) return null;
  if (signedAttrs) {
    const signed = signedAttrs.attributes.find(
      ({ type }) => type === MESSAGE_DIGEST,
    );
    if (!signed) return null;
    if (
      !hash(digest, content, "buffer").equals(
        signed.values[0].valueBlock.valueHexView,
      )
    )
      return false;
  }
  if (!certificate) return null;
  const key = createPublicKey({
    key: Buffer.from(certificate.subjectPublicKeyInfo.toSchema().toBER()),
    format: "der",
    type: "spki",
  });
  const isPss = signatureAlgorithm.algorithmId === RSA_PSS;
  return verify(
    key.asymmetricKeyType === "ed25519" ? null : digest,
    signedAttrs ? new Uint8Array(signedAttrs.encodedValue) : content,
    { key, ...(isPss && { padding: constants.RSA_PKCS1_PSS_PADDING }) },
    signature.valueBlock.valueHexView,
  );
}

export function judgeSigner(
  content: Uint8Array,
  signer: SignerInfo,
  certificates: Certificate[],
): Signature {
  const certificate = certificates.find((one) => isOf(signer, one));
  const name = certificate ? nameIn(certificate) : null;
  try {
    return { name, intact: isIntact(content, signer, certificate) };
  } catch {
    // A kind of key that node:crypto does not know.
    return { name, intact: null };
  }
}
