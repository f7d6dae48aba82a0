import { pipeline, type Readable } from "node:stream";
import contentDisposition from "content-disposition";
import type { FastifyReply } from "fastify";
import pLimit from "p-limit";
import type { Context } from "../infra/context";
import { createDecryptor } from "../infra/crypto/cipher";
import { unavailable } from "../infra/errors";
import { openObject } from "../infra/objects/openObject";
import type { DocumentFile } from "../reading/reader";
import { findDocument, requirePresent } from "./records";
import type { DocumentRow } from "./tables";

/** An object encrypted under its check's key. */
export interface StoredFile {
  checkId: string;
  storageKey: string;
  cipherHeader: Uint8Array;
}

/** The stream fails at its end if the object was altered. `askAgain` is as for `openObject`. */
export async function openStoredFile(
  context: Context,
  file: StoredFile,
  askAgain: () => Promise<unknown> = async () => {},
): Promise<Readable> {
  const key = await context.checkKeys.get(file.checkId);
  const stored = await openObject(context, file.storageKey, askAgain);
  // The reader of the last stream hears of any error.
  return pipeline(
    stored,
    createDecryptor(key, file.storageKey, file.cipherHeader),
    () => {},
  );
}

export function openDocument(
  context: Context,
  row: DocumentRow,
): Promise<Readable> {
  return openStoredFile(context, row, async () =>
    requirePresent(
      await findDocument(context.db, "provider", row.id),
      context.now(),
    ),
  );
}

// PDFium needs a whole file in memory, so only a few are held at once.
const wholeFileTurn = pLimit(2);

export function withWholeFile<T>(
  context: Context,
  file: DocumentRow,
  use: (whole: DocumentFile) => Promise<T>,
): Promise<T> {
  return wholeFileTurn(async () => {
    const stream = await openDocument(context, file);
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
