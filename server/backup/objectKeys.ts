import { isNotNull, isNull, lte } from "drizzle-orm";
import { checks } from "../checks/tables";
import { documents } from "../documents/tables";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import type { Queries } from "../infra/database/database";
import { objectRemovals } from "../infra/tables";
import { reports } from "../reports/tables";

/** The objects that rows point to. */
export async function keysInUse(db: Queries): Promise<Set<string>> {
  const linked = await db
    .select({ id: checks.id })
    .from(checks)
    .where(isNotNull(checks.emailHash));
  const files = await db
    .select({ key: documents.storageKey })
    .from(documents)
    .where(isNull(documents.deletedAt));
  const pdfs = await db
    .select({ key: reports.pdfStorageKey })
    .from(reports)
    .where(isNotNull(reports.pdfStorageKey));
  return new Set([
    ...linked.map(({ id }) => keyObjectOf(id)),
    ...[...files, ...pdfs].flatMap(({ key }) => key ?? []),
  ]);
}

/** The objects that are deleted already, though the store may still hold them. */
export async function keysDueForRemoval(db: Queries): Promise<Set<string>> {
  const due = await db
    .select()
    .from(objectRemovals)
    .where(lte(objectRemovals.dueAt, new Date()));
  return new Set(due.map(({ key }) => key));
}
