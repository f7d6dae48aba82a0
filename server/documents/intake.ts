import { randomUUID } from "node:crypto";
import { pipeline, type Readable } from "node:stream";
import {
  ACCEPTED_TYPES,
  extensionOf,
  type FileProblem,
  MAX_PDF_PAGES,
  PDF_TYPE,
  unsupportedTypeMessage,
} from "@bidcheck/contract";
import type { FastifyRequest } from "fastify";
import { fileTypeFromStream } from "file-type";
import pLimit from "p-limit";
import type { Context } from "../infra/context";
import { createEncryptor } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { ApiError, unavailable } from "../infra/errors";
import { withNewObject } from "../infra/objects/removals";
import { readingIn } from "../reading/reading";
import { openStoredFile, type StoredFile } from "./storedFile";
import {
  readUploadForm,
  refuseDeclaredOversize,
  type UploadForm,
} from "./uploadForm";

export interface ReceivedFile extends StoredFile, UploadForm {
  mimeType: string;
  pageCount: number;
  problem: FileProblem | null;
}

/** By content. A DOCX or XLSX may show what it is only at its end, so the stored file is read back. */
async function judgeType(
  context: Context,
  file: StoredFile,
  fileName: string,
): Promise<string> {
  const stream = await openStoredFile(context, file);
  try {
    const detected = await fileTypeFromStream(stream).catch(() => undefined);
    if (stream.errored) throw unavailable(stream.errored);
    const accepted = ACCEPTED_TYPES[detected?.ext ?? ""];
    if (accepted) return accepted;
    throw new ApiError(
      "unsupported_type",
      unsupportedTypeMessage(detected?.ext ?? "", extensionOf(fileName)),
    );
  } finally {
    stream.destroy();
  }
}

// One at a time, so that a rush of uploads starts one PDF worker and leaves the others to readers.
const countingTurn = pLimit(1);

async function inspectFile(
  context: Context,
  file: Omit<ReceivedFile, "pageCount" | "problem">,
): Promise<Pick<ReceivedFile, "pageCount" | "problem">> {
  if (file.mimeType !== PDF_TYPE)
    return {
      pageCount: file.mimeType.startsWith("image/") ? 1 : 0,
      problem: null,
    };
  const { pageCount, problem } = await countingTurn(async () =>
    readingIn(context.workers)
      .inspect(await openStoredFile(context, file), file.mimeType)
      .catch((error: unknown) => {
        throw error instanceof ApiError ? error : unavailable(error);
      }),
  );
  if (pageCount > MAX_PDF_PAGES) {
    throw new ApiError(
      "file_too_large",
      `The PDF has ${pageCount} pages and the limit is ${MAX_PDF_PAGES}. Split it.`,
    );
  }
  // A dynamic form cannot be drawn here, but the reviewer's reader opens it.
  return { pageCount, problem: problem === "dynamic_form" ? null : problem };
}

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
    const typed = {
      ...stored,
      mimeType: await judgeType(context, stored, form.fileName),
    };
    const file = { ...typed, ...(await inspectFile(context, typed)) };
    return context.database.transaction((tx) =>
      commit(tx, file, () => keep(tx)),
    );
  });
}
