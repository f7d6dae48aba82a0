import { randomUUID } from "node:crypto";
import { pipeline, type Readable } from "node:stream";
import { nameInsideEnvelope, type Signature } from "@bidcheck/contract";
import type { FastifyRequest } from "fastify";
import type { Context } from "../infra/context";
import { createEncryptor } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { withNewObject } from "../infra/objects/removals";
import { onBehalfOf } from "../infra/workers/callers";
import { jobsOf } from "../infra/workers/pool";
import { drainScratchFile } from "../infra/workers/scratchFile";
import type { unwrapFile } from "../reading/envelope/unwrap";
import { type JudgedFile, judgeFile, lent } from "./judgeFile";
import { refuseEnvelope, refuseEnvelopeContent, refuseFile } from "./refusals";
import type { StoredFile } from "./storedFile";
import {
  MAX_NAME_LENGTH,
  printable,
  readUploadForm,
  refuseDeclaredOversize,
  type UploadForm,
} from "./uploadForm";

/** Of a signed envelope, the stored and judged file is the document inside. */
export type ReceivedFile = StoredFile &
  UploadForm &
  JudgedFile & { envelope?: StoredFile & { signatures: Signature[] } };

interface NewFile {
  store(content: Readable): Promise<void>;
  /** Ask once it is stored. */
  stored(): StoredFile;
  keep(tx: Queries): Promise<void>;
}

const UNWRAP = new URL("../reading/envelope/unwrap.ts", import.meta.url);

async function withNewFile<T>(
  context: Context,
  checkId: string,
  use: (file: NewFile) => Promise<T>,
): Promise<T> {
  const storageKey = `files/${randomUUID()}`;
  const { cipher, header } = createEncryptor(
    await context.checkKeys.get(checkId),
    storageKey,
  );
  return withNewObject(context, storageKey, (keep) =>
    use({
      // The caller hears of errors through the content and through `put`.
      store: (content) =>
        context.objects.put(
          storageKey,
          pipeline(content, cipher, () => {}),
        ),
      stored: () => ({ checkId, storageKey, cipherHeader: header() }),
      keep,
    }),
  );
}

async function unwrapInto(
  context: Context,
  envelope: StoredFile,
  inner: NewFile,
): Promise<Signature[]> {
  const run = jobsOf<{ unwrapFile: typeof unwrapFile }>(
    context.workers,
    UNWRAP,
  );
  const opened = await run("unwrapFile", lent(context, envelope));
  if (typeof opened === "string") throw refuseEnvelope(opened);
  await drainScratchFile(opened.document, inner.store);
  return opened.signatures.map(({ name, intact }) => ({
    name: printable(name?.slice(0, MAX_NAME_LENGTH) ?? "") || null,
    intact,
  }));
}

/**
 * The one way in for a file: streamed, encrypted and judged, then recorded by `commit`.
 * Its objects stay only if `commit` calls `keep` and its transaction commits.
 */
export async function receiveFile<T>(
  context: Context,
  request: FastifyRequest,
  {
    checkId,
    maxBytes,
    opensEnvelopes,
  }: { checkId: string; maxBytes: number; opensEnvelopes?: boolean },
  commit: (
    tx: Queries,
    file: ReceivedFile,
    keep: () => Promise<void>,
  ) => Promise<T>,
): Promise<T> {
  refuseDeclaredOversize(request, maxBytes);
  const asCaller = onBehalfOf(context, request);
  const record = (file: ReceivedFile, objects: NewFile[]): Promise<T> =>
    context.database.transaction((tx) =>
      commit(tx, file, async () => {
        for (const { keep } of objects) await keep(tx);
      }),
    );

  return withNewFile(context, checkId, async (sent) => {
    const form = await readUploadForm(request, maxBytes, sent.store);
    const judged = await judgeFile(asCaller, sent.stored(), form.fileName);
    if (typeof judged !== "string")
      return record({ ...form, ...sent.stored(), ...judged }, [sent]);
    if (judged !== "signed_envelope" || !opensEnvelopes)
      throw refuseFile(judged);

    return withNewFile(context, checkId, async (inner) => {
      const signatures = await unwrapInto(asCaller, sent.stored(), inner);
      const name = nameInsideEnvelope(form.fileName);
      const content = await judgeFile(asCaller, inner.stored(), name);
      if (typeof content === "string") throw refuseEnvelopeContent(content);
      const envelope = { ...sent.stored(), signatures };
      return record({ ...form, ...inner.stored(), ...content, envelope }, [
        sent,
        inner,
      ]);
    });
  });
}
