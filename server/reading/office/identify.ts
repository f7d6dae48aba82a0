// What a ZIP or an old Office container really holds.
import { ACCEPTED_TYPES } from "@bidcheck/contract";
import type { FileInPieces } from "../../infra/workers/scratchFile";
import {
  mainPartOf,
  openPackage,
  partName,
  piecesOf,
  TooLarge,
} from "./package";
import { attribute } from "./xml";

/** `cfb` is the container of Office before 2007. */
export type ContainerFormat = "zip" | "cfb";

/** `other_office` is a presentation, a template or a file with macros. */
export type Container =
  | "docx"
  | "xlsx"
  | "other_office"
  | "plain"
  | "encrypted"
  | "damaged"
  | "too_large";

/** Office wraps an encrypted file in its old container, as a stream of this name. */
const ENCRYPTED_STREAM = Buffer.from("EncryptedPackage\0", "utf16le");
const DIRECTORY_ENTRY_BYTES = 128;

function isEncrypted(file: FileInPieces): boolean {
  for (const piece of piecesOf(file)) {
    const bytes = Buffer.from(piece.buffer, piece.byteOffset, piece.length);
    for (let at = 0; at < bytes.length; at += DIRECTORY_ENTRY_BYTES)
      if (
        bytes[at] === ENCRYPTED_STREAM[0] &&
        ENCRYPTED_STREAM.equals(
          bytes.subarray(at, at + ENCRYPTED_STREAM.length),
        )
      )
        return true;
  }
  return false;
}

async function identifyZip(file: FileInPieces): Promise<Container> {
  const office = await openPackage(file);
  const typesPart = partName("[Content_Types].xml");
  if (!office.has(typesPart)) return "plain";
  await office.verify();
  const main = await mainPartOf(office);
  let own: string | undefined;
  let byExtension: string | undefined;
  await office.read(typesPart, {
    Override(node) {
      if (partName(attribute(node, "PartName") ?? "") === main)
        own = attribute(node, "ContentType");
    },
    Default(node) {
      if (main.endsWith(`.${attribute(node, "Extension")?.toLowerCase()}`))
        byExtension = attribute(node, "ContentType");
    },
  });
  const kinds = ["docx", "xlsx"] as const;
  const type = own ?? byExtension;
  return (
    kinds.find((kind) => type === `${ACCEPTED_TYPES[kind]}.main+xml`) ??
    "other_office"
  );
}

export async function identifyContainer(
  file: FileInPieces,
  format: ContainerFormat,
): Promise<Container> {
  if (format === "cfb") return isEncrypted(file) ? "encrypted" : "plain";
  return identifyZip(file).catch((error: unknown) =>
    error instanceof TooLarge ? "too_large" : "damaged",
  );
}
