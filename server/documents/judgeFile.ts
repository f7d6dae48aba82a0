// What a file is, by its content alone. Its name only helps to word a refusal.
import type { Readable } from "node:stream";
import {
  ACCEPTED_TYPES,
  extensionOf,
  type FileProblem,
  type FileRefusal,
  MAX_PDF_PAGES,
  PDF_TYPE,
  refusalOfExtension,
} from "@bidcheck/contract";
import { fileTypeFromBuffer } from "file-type";
import type { Context } from "../infra/context";
import { unavailable } from "../infra/errors";
import { type LentFile, lendOnce } from "../infra/workers/scratchFile";
import { asEnvelope } from "../reading/envelope/encoding";
import type { Container } from "../reading/office/identify";
import { readingIn } from "../reading/reading";
import { openStoredFile, type StoredFile } from "./storedFile";

export interface JudgedFile {
  mimeType: string;
  pageCount: number;
  problem: FileProblem | null;
}

/** Viewers look this far for a PDF's header. */
const PDF_HEADER_WITHIN = 1_024;
const HEAD_BYTES = 4_100;
const ZIP_START = "PK\x03\x04";

const CONTAINER_REFUSALS: Partial<Record<Container, FileRefusal>> = {
  encrypted: "encrypted",
  damaged: "damaged",
  too_large: "unzipped_too_large",
  other_office: "other_type",
};

async function headOf(stream: Readable): Promise<Buffer> {
  let head = Buffer.alloc(0);
  try {
    for await (const chunk of stream) {
      head = Buffer.concat([head, chunk]);
      if (head.length >= HEAD_BYTES) break;
    }
  } catch (error) {
    throw unavailable(error);
  }
  return head.subarray(0, HEAD_BYTES);
}

function hasPdfHeader(head: Buffer): boolean {
  const at = head.toString("latin1").search(/%PDF-[12]\.\d/);
  return at >= 0 && at <= PDF_HEADER_WITHIN;
}

/** No working copy is kept, since the file has no row yet and may be refused. */
export function lent(context: Context, file: StoredFile): LentFile {
  return lendOnce(() => openStoredFile(context, file));
}

async function judgePdf(
  context: Context,
  file: StoredFile,
): Promise<JudgedFile | FileRefusal> {
  const { pageCount, problem } = await readingIn(context.workers).inspect({
    mimeType: PDF_TYPE,
    lend: lent(context, file),
  });
  if (pageCount > MAX_PDF_PAGES) return "too_many_pages";
  // A dynamic form cannot be drawn here, but the reviewer's reader opens it.
  return {
    mimeType: PDF_TYPE,
    pageCount,
    problem: problem === "dynamic_form" ? null : problem,
  };
}

export async function judgeFile(
  context: Context,
  file: StoredFile,
  fileName: string,
): Promise<JudgedFile | FileRefusal> {
  const head = await headOf(await openStoredFile(context, file));
  // First, since an envelope holds its PDF's header near its start too.
  if (asEnvelope(head)) return "signed_envelope";
  const named = extensionOf(fileName);
  // Only a ZIP's end tells what it holds, and unzipping is for the workers.
  const seen = head.toString("latin1").startsWith(ZIP_START)
    ? "zip"
    : ((await fileTypeFromBuffer(head).catch(() => undefined))?.ext ?? "");
  if (seen === "pdf") return judgePdf(context, file);
  const picture = ACCEPTED_TYPES[seen];
  if (picture) return { mimeType: picture, pageCount: 1, problem: null };

  if (seen === "zip" || seen === "cfb") {
    const container = await readingIn(context.workers).identify(
      lent(context, file),
      seen,
    );
    const mimeType = ACCEPTED_TYPES[container];
    if (mimeType) return { mimeType, pageCount: 0, problem: null };
    const refusal = CONTAINER_REFUSALS[container];
    if (refusal) return refusal;
    // OpenDocument files are ZIPs too, and unpacking one would not help.
    return refusalOfExtension(named, seen);
  }

  if (seen === "" && hasPdfHeader(head)) {
    // Any text may mention a PDF's header, so this one must open.
    const pdf = await judgePdf(context, file);
    if (typeof pdf === "string" || pdf.problem !== "damaged") return pdf;
  }
  return refusalOfExtension(seen, named);
}
