import { randomUUID } from "node:crypto";
import { pipeline, type Readable } from "node:stream";
import type { FastifyRequest } from "fastify";
import type { Context } from "../infra/context";
import { createEncryptor } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { withNewObject } from "../infra/objects/removals";
import { onBehalfOf } from "../infra/workers/callers";
import { type JudgedFile, judgeFile } from "./judgeFile";
import type { StoredFile } from "./storedFile";
import {
  readUploadForm,
  refuseDeclaredOversize,
  type UploadForm,
} from "./uploadForm";

export type ReceivedFile = StoredFile & UploadForm & JudgedFile;

/**
 * The one way in for a file: streamed, encrypted and judged, then recorded by `commit`.
 * The object stays only if `commit` calls `keep` and its transaction commits.
 */
export async function receiveFile<T>(
  context: Context,
  request: FastifyRequest,
  { checkId, maxBytes }: { checkId: string; maxBytes: number },
  commit: (
    tx: Queries,
    file: ReceivedFile,
    keep: () => Promise<void>,
  ) => Promise<T>,
): Promise<T> {
  refuseDeclaredOversize(request, maxBytes);
  const asCaller = onBehalfOf(context, request);
  const storageKey = `files/${randomUUID()}`;
  const { cipher, header } = createEncryptor(
    await context.checkKeys.get(checkId),
    storageKey,
  );
  // The form hears of errors through the content and through `put`.
  const store = (content: Readable): Promise<void> =>
    context.objects.put(
      storageKey,
      pipeline(content, cipher, () => {}),
    );

  return withNewObject(context, storageKey, async (keep) => {
    const form = await readUploadForm(request, maxBytes, store);
    const stored = { ...form, checkId, storageKey, cipherHeader: header() };
    const file = {
      ...stored,
      ...(await judgeFile(asCaller, stored, form.fileName)),
    };
    return context.database.transaction((tx) =>
      commit(tx, file, () => keep(tx)),
    );
  });
}
