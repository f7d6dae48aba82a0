// A draft quotes the bid, so all of it is sealed under the check's key.
import { randomUUID } from "node:crypto";
import type { DraftContent } from "@bidcheck/contract/desk/drafts";
import { eq } from "drizzle-orm";
import { found } from "../check-record/access";
import { checks, drafts } from "../check-record/tables";
import { seal, unseal } from "../infra/crypto/cipher";
import type { Queries } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { reports } from "../reports/tables";

export interface StoredDraft {
  content: DraftContent;
  /** The report's revision that the content grew from, and what that said. */
  revision: number;
  origin: DraftContent;
  savedBy: string | null;
}

const ownerOf = (checkId: string): string => `${checkId}/draft`;

export async function readStored(
  db: Queries,
  key: Uint8Array,
  checkId: string,
): Promise<StoredDraft | undefined> {
  const [row] = await db
    .select()
    .from(drafts)
    .where(eq(drafts.checkId, checkId));
  return row && JSON.parse(String(unseal(key, ownerOf(checkId), row.sealed)));
}

export async function writeStored(
  tx: Queries,
  key: Uint8Array,
  checkId: string,
  draft: StoredDraft,
): Promise<void> {
  const row = {
    checkId,
    saveId: randomUUID(),
    sealed: seal(key, ownerOf(checkId), JSON.stringify(draft)),
  };
  await tx
    .insert(drafts)
    .values(row)
    .onConflictDoUpdate({ target: drafts.checkId, set: row });
}

export async function versionOf(db: Queries, checkId: string): Promise<string> {
  const { revision, saveId } = found(
    await db
      .select({ revision: reports.revision, saveId: drafts.saveId })
      .from(checks)
      .leftJoin(reports, eq(reports.checkId, checks.id))
      .leftJoin(drafts, eq(drafts.checkId, checks.id))
      .where(eq(checks.id, checkId)),
  );
  return `${revision ?? 0}.${saveId ?? "none"}`;
}

export function requireVersion(current: string, expected: string): void {
  if (current === expected) return;
  throw new ApiError(
    "stale_revision",
    "Nothing was changed: the draft or its report has changed since this version. Read the draft again.",
  );
}

/** The check is locked in `tx`. */
export async function deleteStored(
  tx: Queries,
  checkId: string,
  version: string,
): Promise<void> {
  requireVersion(await versionOf(tx, checkId), version);
  await tx.delete(drafts).where(eq(drafts.checkId, checkId));
}
