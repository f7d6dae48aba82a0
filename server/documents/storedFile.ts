import { pipeline, type Readable } from "node:stream";
import contentDisposition from "content-disposition";
import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import type { Context } from "../infra/context";
import { createDecryptor } from "../infra/crypto/cipher";
import { notFound, unavailable } from "../infra/errors";

/** An object encrypted under its check's key. */
export interface StoredFile {
  checkId: string;
  storageKey: string;
  cipherHeader: Uint8Array;
}

/** The stream fails at its end if the object was altered. */
export async function openStoredFile(
  { objects, checkKeys }: Context,
  file: StoredFile,
): Promise<Readable> {
  const key = await checkKeys.get(file.checkId);
  const stored = await objects.get(file.storageKey);
  if (!stored) throw notFound();
  // The reader of the last stream hears of any error.
  return pipeline(
    stored,
    createDecryptor(key, file.storageKey, file.cipherHeader),
    () => {},
  );
}

// PDFium needs a whole file in memory, so only a few are held at once.
const wholeFileTurn = pLimit(2);

export function withWholeFile<T>(
  context: Context,
  file: StoredFile & { sizeBytes: number; mimeType: string },
  use: (whole: { bytes: Uint8Array; mimeType: string }) => Promise<T>,
): Promise<T> {
  return wholeFileTurn(async () => {
    const stream = await openStoredFile(context, file);
    const bytes = Buffer.alloc(file.sizeBytes);
    let filled = 0;
    try {
      for await (const chunk of stream)
        filled += (chunk as Buffer).copy(bytes, filled);
    } catch (error) {
      throw unavailable(error);
    }
    return use({ bytes, mimeType: file.mimeType });
  });
}

/** A stream goes without a length, so a failed integrity check at its end breaks the download visibly. */
export function sendDownload(
  reply: FastifyReply,
  body: Readable | Uint8Array,
  mimeType: string,
  fileName: string,
): FastifyReply {
  return reply
    .type(mimeType)
    .header(
      "content-disposition",
      contentDisposition(fileName.replace(/[/\\]/g, "-")),
    )
    .send(body);
}
