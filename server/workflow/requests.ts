import type { DocumentRequest } from "@bidcheck/contract";
import type { NewRequest } from "@bidcheck/contract/provider";
import { and, eq } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import { findCheck, found, lockCheck, requireLinked } from "../checks/access";
import {
  type CheckRow,
  documentRequests,
  type RequestRow,
} from "../checks/tables";
import type { Context } from "../infra/context";
import { seal, unseal } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { moveCheck } from "./moves";

export function presentRequest(
  key: Uint8Array,
  row: RequestRow,
): DocumentRequest {
  const text = JSON.parse(
    unseal(key, row.id, row.sealedText).toString(),
  ) as NewRequest;
  return {
    id: row.id,
    ...text,
    fulfilled: row.fulfilled,
    requestedAt: row.requestedAt.toISOString(),
  };
}

export async function requestDocument(
  context: Context,
  checkId: string,
  text: NewRequest,
): Promise<DocumentRequest> {
  requireLinked(await findCheck(context.db, "provider", checkId));
  const key = await context.checkKeys.get(checkId);
  const id = timeOrderedId();
  const row = {
    id,
    checkId,
    sealedText: seal(key, id, JSON.stringify(text)),
    fulfilled: false,
    requestedAt: context.now(),
  };
  await context.database.transaction(async (tx) => {
    await moveCheck(
      context,
      tx,
      await lockCheck(tx, "provider", checkId),
      "waiting_for_documents",
    );
    await tx.insert(documentRequests).values(row);
  });
  return presentRequest(key, row);
}

export async function findRequest(
  db: Queries,
  check: CheckRow,
  id: string,
): Promise<RequestRow> {
  return found(
    await db
      .select()
      .from(documentRequests)
      .where(
        and(
          eq(documentRequests.id, id),
          eq(documentRequests.checkId, check.id),
        ),
      ),
  );
}

export function requireWaiting(check: CheckRow): void {
  if (check.status !== "waiting_for_documents") {
    throw new ApiError(
      "not_waiting",
      "This check is no longer waiting for documents.",
    );
  }
}

/** Fulfilling the last open request starts the check. `check` is locked in `tx`. */
export async function fulfilRequest(
  context: Context,
  tx: Queries,
  check: CheckRow,
  id: string,
): Promise<void> {
  await tx
    .update(documentRequests)
    .set({ fulfilled: true })
    .where(eq(documentRequests.id, id));
  const open = await tx.$count(
    documentRequests,
    and(
      eq(documentRequests.checkId, check.id),
      eq(documentRequests.fulfilled, false),
    ),
  );
  if (open === 0) await moveCheck(context, tx, check, "being_checked");
}
