import { pipeline, type Readable } from "node:stream";
import contentDisposition from "content-disposition";
import { and, eq } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import type { Context } from "../infra/context";
import { createDecryptor } from "../infra/crypto/cipher";
import { openObject } from "../infra/objects/openObject";
import type { LentFile } from "../infra/workers/scratchFile";
import type { FileToRead } from "../reading/reading";
import { findDocument, isStillHeld, requirePresent } from "./records";
import { type DocumentRow, documents } from "./tables";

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

async function requireStillThere(
  { db, now }: Context,
  id: string,
): Promise<void> {
  requirePresent(await findDocument(db, "provider", id), now());
}

export function openDocument(
  context: Context,
  row: DocumentRow,
): Promise<Readable> {
  return openStoredFile(context, row, () => requireStillThere(context, row.id));
}

/** The file as workers read it. Nothing is fetched until a job's turn has come. */
export function workingCopyOf(context: Context, row: DocumentRow): FileToRead {
  const { db, now, checkKeys, workingCopies } = context;
  const lend: LentFile = async (use) => {
    // It may have been deleted while the job waited.
    await requireStillThere(context, row.id);
    const original = {
      storageKey: row.storageKey,
      sizeBytes: row.sizeBytes,
      checkKey: await checkKeys.get(row.checkId),
      open: () => openDocument(context, row),
      isHeld: async () =>
        (await db.$count(
          documents,
          and(eq(documents.id, row.id), isStillHeld(now())),
        )) > 0,
    };
    return workingCopies.lend(original, use);
  };
  return { mimeType: row.mimeType, lend };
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
