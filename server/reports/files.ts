import { citationsOf, removalReasonOf } from "@bidcheck/contract";
import { and, asc, eq, sql } from "drizzle-orm";
import { nameOf } from "../documents/records";
import { type DocumentRow, documents } from "../documents/tables";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { ApiError } from "../infra/errors";
import type { CitableFile } from "./citations";
import type { StoredFinding } from "./storedFindings";

export type NamedFile = DocumentRow & CitableFile;

/** A file that the provider removed has no row, unless the bidder uploaded it. */
export const isCitable = sql`${documents.removalReason} is distinct from 'provider'`;

/** All that a check has or had, in the order of their arrival. */
export async function filesOfCheck(
  db: Queries,
  key: Uint8Array,
  checkId: string,
  now: Date,
): Promise<NamedFile[]> {
  const rows = await db
    .select()
    .from(documents)
    .where(and(eq(documents.checkId, checkId), isCitable))
    .orderBy(asc(documents.id));
  return rows.map((row) => ({
    ...row,
    fileName: nameOf(key, row),
    removalReason: removalReasonOf(row, now),
  }));
}

/** Under the check's lock: the provider may have removed a file while its quotes were being checked. */
export async function refuseRemovedFiles(
  tx: Queries,
  findings: StoredFinding[],
): Promise<void> {
  const cited = new Set(
    findings
      .flatMap(citationsOf)
      .flatMap(({ evidence }) => evidence?.documentId ?? []),
  );
  const left = and(isAnyOf(documents.id, [...cited]), isCitable);
  if ((await tx.$count(documents, left)) < cited.size)
    throw new ApiError(
      "removed",
      "Nothing was changed: a file that the findings cite has just been removed.",
      { reason: "provider" },
    );
}
