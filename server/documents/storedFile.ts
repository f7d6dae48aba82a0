import { pipeline, type Readable } from "node:stream";
import { nameInsideEnvelope } from "@bidcheck/contract";
import { and, eq } from "drizzle-orm";
import { type Actor, SYSTEM } from "../infra/actor";
import type { Context } from "../infra/context";
import { createDecryptor } from "../infra/crypto/cipher";
import type { Download } from "../infra/http/download";
import { openObject } from "../infra/objects/openObject";
import type { LentFile } from "../infra/workers/scratchFile";
import type { FileToRead } from "../reading/reading";
import {
  findDocumentToRead,
  findPresentDocument,
  isStillHeld,
  nameOf,
} from "./records";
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

/** A signed envelope as it came, unless the `document` inside is asked for. */
export async function downloadDocument(
  context: Context,
  actor: Actor,
  id: string,
  content: "original" | "document" = "original",
): Promise<Download> {
  const recheck = () => findPresentDocument(context, actor, id);
  const row = await findDocumentToRead(context, actor, id);
  const fileName = nameOf(await context.checkKeys.get(row.checkId), row);
  const { envelopeStorageKey: storageKey, envelopeCipherHeader: cipherHeader } =
    row;
  if (storageKey && cipherHeader && content === "original") {
    const envelope = { ...row, storageKey, cipherHeader };
    const body = await openStoredFile(context, envelope, recheck);
    return { body, mimeType: "application/pkcs7-mime", fileName, recheck };
  }
  return {
    body: await openStoredFile(context, row, recheck),
    mimeType: row.mimeType,
    fileName: storageKey ? nameInsideEnvelope(fileName) : fileName,
    recheck,
  };
}

/** The file as workers read it. Nothing is fetched until a job's turn has come. */
export function workingCopyOf(context: Context, row: DocumentRow): FileToRead {
  const { db, now, checkKeys, workingCopies } = context;
  const recheck = () => findPresentDocument(context, SYSTEM, row.id);
  const lend: LentFile = async (use) => {
    // It may have been deleted while the job waited.
    await recheck();
    const original = {
      storageKey: row.storageKey,
      sizeBytes: row.sizeBytes,
      checkKey: await checkKeys.get(row.checkId),
      open: () => openStoredFile(context, row, recheck),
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
