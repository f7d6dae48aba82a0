import { asc, eq, gt } from "drizzle-orm";
import { type Actor, nameOfActor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Keyring } from "../infra/crypto/keyring";
import type { Queries } from "../infra/database/database";
import { lockUntilCommit } from "../infra/database/sql";
import { invalidField } from "../infra/errors";
import type { DeletionList } from "../provider-api/schemas";
import { deletions } from "./tables";

const PAGE = 500;

interface Deleted {
  checks?: { id: string; orderRef: string }[];
  documents: { id: string; checkId: string }[];
}

export async function recordDeletions(
  { keyring, now }: Context,
  tx: Queries,
  actor: Actor,
  { checks = [], documents }: Deleted,
): Promise<void> {
  const deed = {
    deletedAt: now(),
    actorKind: actor.kind,
    actorName: nameOfActor(actor),
  };
  const rows = [
    ...checks.map(({ id, orderRef }) => ({
      id,
      kind: "check" as const,
      checkId: id,
      orderHash: keyring.hash("order", orderRef),
      ...deed,
    })),
    ...documents.map(({ id, checkId }) => ({
      id,
      kind: "document" as const,
      checkId,
      ...deed,
    })),
  ];
  // A provider who pages on from the last entry must not miss one that commits late.
  await lockUntilCommit(tx, "deletions");
  for (let start = 0; start < rows.length; start += PAGE) {
    await tx
      .insert(deletions)
      .values(rows.slice(start, start + PAGE))
      .onConflictDoNothing();
  }
}

export async function wasOrderDeleted(
  keyring: Keyring,
  db: Queries,
  orderRef: string,
): Promise<boolean> {
  return (
    (await db.$count(
      deletions,
      eq(deletions.orderHash, keyring.hash("order", orderRef)),
    )) > 0
  );
}

export async function listDeletions(
  { db }: Context,
  after?: string,
): Promise<DeletionList> {
  const [cursor] = after
    ? await db.select().from(deletions).where(eq(deletions.id, after))
    : [];
  if (after && !cursor)
    throw invalidField("after", "Must be the id of an entry in this list");
  const rows = await db
    .select()
    .from(deletions)
    .where(gt(deletions.position, cursor?.position ?? 0))
    .orderBy(asc(deletions.position))
    .limit(PAGE + 1);
  const page = rows.slice(0, PAGE).map((row) => ({
    id: row.id,
    kind: row.kind,
    checkId: row.checkId,
    deletedAt: row.deletedAt.toISOString(),
    actor: { kind: row.actorKind, name: row.actorName },
  }));
  return {
    deletions: page,
    next: rows.length > PAGE ? (page.at(-1)?.id ?? null) : null,
  };
}
