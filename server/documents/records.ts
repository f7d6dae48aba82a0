import {
  RETENTION_DAYS,
  type RemovalReason,
  removalReasonOf,
  type Signature,
  type UploadedDocument,
} from "@bidcheck/contract";
import { and, eq, gt, isNull, type SQL } from "drizzle-orm";
import { found, visibleTo } from "../check-record/access";
import { markChanged } from "../check-record/changeTime";
import {
  type Deed,
  recordChange,
  recordReading,
} from "../check-record/history";
import { checks, storeNotes } from "../check-record/tables";
import type { Actor } from "../infra/actor";
import type { Context } from "../infra/context";
import { seal, unseal } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { type DocumentRow, documents } from "./tables";

/** The files for which `removalReasonOf` is null. */
export function isStillHeld(now: Date): SQL | undefined {
  return and(isNull(documents.deletedAt), gt(documents.deleteAfter, now));
}

export function nameOf(key: Uint8Array, row: DocumentRow): string {
  return unseal(key, row.id, row.sealedName).toString();
}

export function sealSignatures(
  key: Uint8Array,
  id: string,
  signatures: Signature[],
): Buffer {
  return seal(key, `${id}/signatures`, JSON.stringify(signatures));
}

function signaturesOf(
  key: Uint8Array,
  { id, sealedSignatures }: DocumentRow,
): Signature[] {
  if (!sealedSignatures) return [];
  return JSON.parse(String(unseal(key, `${id}/signatures`, sealedSignatures)));
}

export function presentDocument(
  key: Uint8Array,
  row: DocumentRow,
  now: Date,
): UploadedDocument {
  const removalReason = removalReasonOf(row, now);
  return {
    id: row.id,
    requestId: row.requestId,
    fileName: nameOf(key, row),
    role: row.role,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    pageCount: row.pageCount,
    signatures: signaturesOf(key, row),
    problem: row.problem,
    uploadedAt: row.uploadedAt.toISOString(),
    deleteAfter: row.deleteAfter.toISOString(),
    deletedAt:
      removalReason && (row.deletedAt ?? row.deleteAfter).toISOString(),
    removalReason,
  };
}

export async function findDocument(
  db: Queries,
  actor: Actor,
  id: string,
): Promise<DocumentRow> {
  const rows = await db
    .select({ document: documents })
    .from(documents)
    .innerJoin(checks, eq(checks.id, documents.checkId))
    .where(and(eq(documents.id, id), visibleTo(actor)));
  return found(rows).document;
}

const REMOVALS: Record<RemovalReason, string> = {
  retention: `Removed after ${RETENTION_DAYS} days.`,
  request: "Removed at its owner's request.",
  provider: "Removed by the provider.",
  other: "Removed.",
};

function removed(reason: RemovalReason): ApiError {
  return new ApiError("removed", REMOVALS[reason], { reason });
}

function requirePresent(row: DocumentRow, now: Date): DocumentRow {
  const reason = removalReasonOf(row, now);
  if (reason) throw removed(reason);
  return row;
}

/** The file that an upload with this key made. A repeat never brings back one that is gone. */
export async function findEarlierUpload(
  db: Queries,
  checkId: string,
  idempotencyHash: string,
  now: Date,
): Promise<DocumentRow | undefined> {
  const [row] = await db
    .select()
    .from(documents)
    .where(eq(documents.idempotencyHash, idempotencyHash));
  if (row) return requirePresent(row, now);
  const itsRemoval = and(
    eq(storeNotes.checkId, checkId),
    eq(storeNotes.idempotencyHash, idempotencyHash),
  );
  if ((await db.$count(storeNotes, itsRemoval)) > 0) throw removed("provider");
}

export async function findPresentDocument(
  { db, now }: Context,
  actor: Actor,
  id: string,
): Promise<DocumentRow> {
  return requirePresent(await findDocument(db, actor, id), now());
}

/** As `findPresentDocument`, for a caller who is about to be shown its content. */
export async function findDocumentToRead(
  context: Context,
  actor: Actor,
  id: string,
): Promise<DocumentRow> {
  const row = await findPresentDocument(context, actor, id);
  await recordReading(context, {
    actor,
    checkId: row.checkId,
    action: "document_read",
    documentId: row.id,
  });
  return row;
}

/** The check is locked in `tx`. */
export async function recordFileChange(
  context: Context,
  tx: Queries,
  actor: Actor,
  action: Deed["action"],
  { id: documentId, checkId }: DocumentRow,
): Promise<void> {
  await markChanged(tx, [checkId], context.now());
  await recordChange(context, tx, { actor, checkId, action, documentId });
}

export async function countFilesOfRequest(
  db: Queries,
  requestId: string,
  now: Date,
): Promise<number> {
  return await db.$count(
    documents,
    and(eq(documents.requestId, requestId), isStillHeld(now)),
  );
}
