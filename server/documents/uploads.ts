import {
  type DocumentRequest,
  type DocumentRole,
  MAX_ATTACHMENT_BYTES,
  MAX_FILES_PER_REQUEST,
  MAX_UPLOAD_BYTES,
  RETENTION_DAYS,
  type UploadedDocument,
} from "@bidcheck/contract";
import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { v7 as timeOrderedId } from "uuid";
import {
  findCheck,
  found,
  lockCheck,
  requireLinked,
} from "../check-record/access";
import { recordChange } from "../check-record/history";
import type { CheckRow } from "../check-record/tables";
import {
  endRequest,
  findRequest,
  presentRequest,
  requireWaiting,
} from "../check-status/requests";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import { seal } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { DAY_MS, later } from "../infra/time";
import { receiveFile } from "./intake";
import {
  countFilesOfRequest,
  findDocument,
  findEarlierUpload,
  presentDocument,
  recordFileChange,
  sealSignatures,
} from "./records";
import { type DocumentRow, documents } from "./tables";

async function fulfil(
  context: Context,
  tx: Queries,
  actor: Actor,
  check: CheckRow,
  requestId: string,
): Promise<void> {
  await recordChange(context, tx, {
    actor,
    checkId: check.id,
    action: "request_fulfilled",
  });
  await endRequest(context, tx, check, requestId, "fulfilled");
}

/** Without `rid`, the request that it answers, it is a file that came with the order. */
export async function addDocument(
  context: Context,
  request: FastifyRequest,
  actor: Actor,
  { id: checkId, rid: requestId }: { id: string; rid?: string },
): Promise<UploadedDocument> {
  const { db, keyring, checkKeys, now } = context;
  const idempotencyKey = request.headers["idempotency-key"];
  const idempotencyHash = idempotencyKey
    ? keyring.hash("upload", `${requestId ?? checkId}:${idempotencyKey}`)
    : null;

  /** Asked before the file is read, to refuse quickly, and again under the lock. Returns an earlier copy of this upload. */
  async function admit(
    queries: Queries,
    check: CheckRow,
  ): Promise<DocumentRow | undefined> {
    requireLinked(check);
    const asked = requestId && (await findRequest(queries, check, requestId));
    const earlier =
      idempotencyHash &&
      (await findEarlierUpload(queries, checkId, idempotencyHash, now()));
    if (earlier) return earlier;
    if (!asked) return;
    requireWaiting(check, asked);
    if (
      (await countFilesOfRequest(queries, asked.id, now())) >=
      MAX_FILES_PER_REQUEST
    ) {
      throw new ApiError(
        "too_many_files",
        `A request holds at most ${MAX_FILES_PER_REQUEST} files.`,
      );
    }
  }

  const repeated = await admit(db, await findCheck(db, actor, checkId));
  const key = await checkKeys.get(checkId);
  if (repeated) return presentDocument(key, repeated, now());

  const maxBytes = requestId ? MAX_UPLOAD_BYTES : MAX_ATTACHMENT_BYTES;
  const stored = await receiveFile(
    context,
    request,
    { checkId, maxBytes, opensEnvelopes: !requestId },
    async (tx, { fileName, more, role, envelope, ...file }, keep) => {
      const check = await lockCheck(tx, actor, checkId);
      const earlier = await admit(tx, check);
      if (earlier) return earlier;

      const id = timeOrderedId();
      const uploadedAt = now();
      const row = found(
        await tx
          .insert(documents)
          .values({
            ...file,
            id,
            requestId: requestId ?? null,
            idempotencyHash,
            sealedName: seal(key, id, fileName),
            role: requestId ? "bid" : role,
            envelopeStorageKey: envelope?.storageKey,
            envelopeCipherHeader: envelope?.cipherHeader,
            sealedSignatures:
              envelope && sealSignatures(key, id, envelope.signatures),
            uploadedAt,
            deleteAfter: later(uploadedAt, RETENTION_DAYS * DAY_MS),
          })
          .returning(),
      );
      await keep();
      await recordFileChange(context, tx, actor, "document_added", row);
      if (context.settings.readAhead)
        await context.jobs.enqueue(tx, "read-ahead", {
          documentId: row.id,
          firstPage: 1,
        });
      if (requestId && !more)
        await fulfil(context, tx, actor, check, requestId);
      return row;
    },
  );
  return presentDocument(key, stored, now());
}

/** Safe to repeat, whatever the status is by then. */
export async function completeRequest(
  context: Context,
  bidder: Bidder,
  checkId: string,
  requestId: string,
): Promise<DocumentRequest> {
  const row = await context.database.transaction(async (tx) => {
    const check = await lockCheck(tx, bidder, checkId);
    const request = await findRequest(tx, check, requestId);
    if (request.fulfilled) return request;
    requireWaiting(check, request);
    if ((await countFilesOfRequest(tx, requestId, context.now())) === 0) {
      throw new ApiError("no_files", "Send a file for this request first.");
    }
    await fulfil(context, tx, bidder, check, requestId);
    return { ...request, fulfilled: true };
  });
  return presentRequest(await context.checkKeys.get(checkId), row);
}

export async function changeRole(
  context: Context,
  actor: Actor,
  id: string,
  role: DocumentRole,
): Promise<UploadedDocument> {
  const { db, database, checkKeys, now } = context;
  const { checkId } = await findDocument(db, actor, id);
  const changed = await database.transaction(async (tx) => {
    await lockCheck(tx, actor, checkId);
    const row = await findDocument(tx, actor, id);
    if (row.role === role) return row;
    await tx.update(documents).set({ role }).where(eq(documents.id, id));
    await recordFileChange(context, tx, actor, "document_role_changed", row);
    return { ...row, role };
  });
  return presentDocument(await checkKeys.get(checkId), changed, now());
}
