// Takes the document out of a signed envelope (CMS, RFC 5652). It runs in a worker.
import { randomBytes } from "node:crypto";
import { Readable } from "node:stream";
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ENVELOPE_LAYERS,
  MAX_SIGNERS_PER_LAYER,
  type Signature,
} from "@bidcheck/contract";
import {
  type AsnType,
  Constructed,
  fromBER,
  ObjectIdentifier,
  OctetString,
} from "asn1js";
import { Certificate, ContentInfo, SignerInfo } from "pkijs";
import { KEY_BYTES } from "../../infra/crypto/cipher";
import {
  readScratchFile,
  type ScratchFile,
  writeScratchFile,
} from "../../infra/workers/scratchFile";
import { asEnvelope } from "./encoding";
import { judgeSigner } from "./signers";

export type EnvelopeFault =
  | "no_document"
  | "damaged"
  | "encrypted"
  | "too_many_layers"
  | "too_many_parts";

export interface Unwrapped<Document> {
  document: Document;
  /** In the order of signing: the innermost layer's first. */
  signatures: Signature[];
}

const ENCRYPTED_TYPES = [
  ContentInfo.ENVELOPED_DATA,
  ContentInfo.ENCRYPTED_DATA,
  // Authenticated and enveloped.
  "1.2.840.113549.1.9.16.1.23",
];
/** Room for 100 MB in pieces of 1 KB, or for long revocation lists, within a worker's memory. */
const MAX_NODES = 500_000;
const UNIVERSAL = 1;

function membersOf(node?: AsnType): AsnType[] {
  if (node instanceof Constructed) return node.valueBlock.value;
  throw new Error("Not a structure");
}

function piecesOf(node?: AsnType): Uint8Array[] {
  if (!(node instanceof OctetString)) throw new Error("Not bytes");
  return node.idBlock.isConstructed
    ? node.valueBlock.value.flatMap(piecesOf)
    : [node.valueBlock.valueHexView];
}

// Not through `SignedData` of pkijs, which spends seconds on revocation lists that we never read.
function openLayer(envelope: Buffer): Unwrapped<Buffer> | EnvelopeFault {
  const { offset, result } = fromBER(envelope, {
    maxNodes: MAX_NODES,
    maxContentLength: MAX_ATTACHMENT_BYTES,
    parseEmbedded: false,
    copyInput: false,
  });
  if (offset < 0)
    return /node count/i.test(result.error) ? "too_many_parts" : "damaged";
  const [type, body] = membersOf(result);
  const typeId = type instanceof ObjectIdentifier ? type.getValue() : "";
  if (ENCRYPTED_TYPES.includes(typeId)) return "encrypted";
  if (typeId !== ContentInfo.SIGNED_DATA) return "no_document";

  const [, , encapsulated, ...rest] = membersOf(membersOf(body)[0]);
  const signers = membersOf(rest.pop());
  const [, content] = membersOf(encapsulated);
  const document = Buffer.concat(
    content ? piecesOf(membersOf(content)[0]) : [],
  );
  if (document.length === 0) return "no_document";
  if (signers.length === 0) return "damaged";
  if (signers.length > MAX_SIGNERS_PER_LAYER) return "too_many_parts";
  const certificates = rest
    .filter(({ idBlock }) => idBlock.tagNumber === 0)
    .flatMap(membersOf)
    .filter(({ idBlock }) => idBlock.tagClass === UNIVERSAL)
    .map((schema) => new Certificate({ schema }));
  const signatures = signers.map((schema) =>
    judgeSigner(document, new SignerInfo({ schema }), certificates),
  );
  return { document, signatures };
}

export function unwrap(file: Buffer): Unwrapped<Buffer> | EnvelopeFault {
  const signatures: Signature[] = [];
  let envelope = asEnvelope(file);
  if (!envelope) return "damaged";
  try {
    for (let count = 0; count < MAX_ENVELOPE_LAYERS; count++) {
      const layer = openLayer(envelope);
      if (typeof layer === "string") return layer;
      signatures.unshift(...layer.signatures);
      envelope = asEnvelope(layer.document);
      if (!envelope) return { document: layer.document, signatures };
    }
  } catch {
    return "damaged";
  }
  return "too_many_layers";
}

/** The document comes back as a scratch file, so that the server never holds it whole. The caller removes it. */
export async function unwrapFile(
  file: ScratchFile,
): Promise<Unwrapped<ScratchFile> | EnvelopeFault> {
  const opened = await readScratchFile(file, async (pieces) => {
    const { buffer, byteOffset, length } = pieces.read(0, pieces.length);
    return unwrap(Buffer.from(buffer, byteOffset, length));
  });
  if (typeof opened === "string") return opened;
  const key = randomBytes(KEY_BYTES);
  const written = await writeScratchFile(Readable.from([opened.document]), key);
  return { ...opened, document: { ...written, key } };
}
