// Whatever is derived from a file: recognised words, excerpts, drawn pages. Each is an object under
// the check's key, not a database value, which an old copy of the database would keep readable.
import { randomUUID } from "node:crypto";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { lockCheckIfThere } from "../check-record/access";
import type { Context } from "../infra/context";
import { seal, unseal } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { isNotFound, unavailable } from "../infra/errors";
import { queueRemoval, withNewObject } from "../infra/objects/removals";
import { isStillHeld } from "./records";
import { type DocumentRow, documents, extracts } from "./tables";

type Source = Pick<DocumentRow, "id" | "checkId">;

const FOLDER = "extracts/";

/** Such an object can be made again, so its loss is no fault. */
export function isExtract(objectKey: string): boolean {
  return objectKey.startsWith(FOLDER);
}

function hashOf({ keyring }: Context, file: Source, name: string): string {
  return keyring.hash("extract", `${file.id}:${name}`);
}

function isNamed(file: Source, nameHash: string): SQL | undefined {
  return and(eq(extracts.documentId, file.id), eq(extracts.nameHash, nameHash));
}

/** Null if it was never kept, is lost, or its file is gone. Check access first, and call outside a transaction. */
export async function readExtract(
  context: Context,
  file: Source,
  name: string,
): Promise<Buffer | null> {
  const [row] = await context.db
    .select({ storageKey: extracts.storageKey })
    .from(extracts)
    .innerJoin(documents, eq(documents.id, extracts.documentId))
    .where(
      and(
        isNamed(file, hashOf(context, file, name)),
        isStillHeld(context.now()),
      ),
    );
  if (!row) return null;
  const key = await context.checkKeys.get(file.checkId);
  const stored = await context.objects.get(row.storageKey);
  if (!stored) return null;
  const chunks = await stored.toArray().catch((error: unknown) => {
    throw unavailable(error);
  });
  try {
    return unseal(key, row.storageKey, Buffer.concat(chunks));
  } catch {
    return null;
  }
}

/** Replaces what had that name. Keeps nothing if the file is gone by then. Call outside a transaction. */
export async function keepExtract(
  context: Context,
  file: Source,
  name: string,
  value: string | Uint8Array,
): Promise<void> {
  const key = await context.checkKeys
    .get(file.checkId)
    .catch((error: unknown) => {
      if (!isNotFound(error)) throw error;
    });
  if (!key) return;
  const nameHash = hashOf(context, file, name);
  const storageKey = FOLDER + randomUUID();
  await withNewObject(context, storageKey, async (keep) => {
    await context.objects.put(storageKey, seal(key, storageKey, value));
    await context.database.transaction(async (tx) => {
      await lockCheckIfThere(tx, file.checkId);
      const held = and(eq(documents.id, file.id), isStillHeld(context.now()));
      if ((await tx.$count(documents, held)) === 0) return;
      await remove(context, tx, isNamed(file, nameHash));
      await tx
        .insert(extracts)
        .values({ documentId: file.id, nameHash, storageKey });
      await keep(tx);
    });
  });
}

async function remove(
  context: Context,
  tx: Queries,
  which: SQL | undefined,
): Promise<void> {
  const removed = await tx.delete(extracts).where(which).returning();
  await queueRemoval(
    context,
    tx,
    removed.map(({ storageKey }) => storageKey),
  );
}

/** `ofFiles` is a condition on `documents`. Their checks are locked in `tx`. */
export async function removeExtracts(
  context: Context,
  tx: Queries,
  ofFiles: SQL,
): Promise<void> {
  const files = tx.select({ id: documents.id }).from(documents).where(ofFiles);
  await remove(context, tx, inArray(extracts.documentId, files));
}
