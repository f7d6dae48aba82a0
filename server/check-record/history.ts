import type {
  HistoryAction,
  HistoryPage,
} from "@bidcheck/contract/desk/history";
import { and, asc, eq, gt, isNull, type SQL } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import { requireSession } from "../auth/guards";
import { type Actor, nameOfActor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { HOUR_MS, later } from "../infra/time";
import { hasOwner, lockCheckIfThere } from "./access";
import { history } from "./tables";

const PAGE = 500;

export interface Deed {
  actor: Actor;
  checkId: string;
  action: HistoryAction;
  documentId?: string;
}

function idOfActor(actor: Actor): string | null {
  if (actor.kind === "bidder") return actor.userId;
  return actor.kind === "staff" ? actor.id : null;
}

/** For the transaction that makes the change, and has the check locked. A record kept by law has no history. */
export async function recordChange(
  { now }: Context,
  tx: Queries,
  { actor, ...deed }: Deed,
): Promise<void> {
  // An upload or a publish may have begun before its sender was removed.
  if (actor.kind === "staff") await requireSession(tx, actor.sessionId, now());
  if (!(await hasOwner(tx, deed.checkId))) return;
  await tx.insert(history).values({
    ...deed,
    id: timeOrderedId(),
    at: now(),
    actorKind: actor.kind,
    actorId: idOfActor(actor),
    actorName: nameOfActor(actor),
  });
}

async function isRepeat(
  { now }: Context,
  db: Queries,
  { actor, checkId, action, documentId }: Deed,
): Promise<boolean> {
  const actorId = idOfActor(actor);
  const same = and(
    eq(history.checkId, checkId),
    documentId
      ? eq(history.documentId, documentId)
      : isNull(history.documentId),
    eq(history.action, action),
    actorId ? eq(history.actorId, actorId) : eq(history.actorKind, actor.kind),
    actor.kind === "bidder"
      ? undefined
      : gt(history.at, later(now(), -HOUR_MS)),
  );
  return (await db.$count(history, same)) > 0;
}

/** As `recordChange`, but once an hour for one actor and file, and only once for a bidder. */
export async function recordUnlessRepeat(
  context: Context,
  tx: Queries,
  deed: Deed,
): Promise<void> {
  if (!(await isRepeat(context, tx, deed)))
    await recordChange(context, tx, deed);
}

/** Await it outside any transaction and before answering, so that nothing is read without a trace. */
export async function recordReading(
  context: Context,
  deed: Deed & { action: "document_read" | "searched" | "report_read" },
): Promise<void> {
  // Most readings are repeats, which need no lock.
  if (
    deed.actor.kind === "system" ||
    (await isRepeat(context, context.db, deed))
  )
    return;
  await context.database.transaction(async (tx) => {
    await lockCheckIfThere(tx, deed.checkId);
    await recordUnlessRepeat(context, tx, deed);
  });
}

/** The ids of the check's files that someone of this kind has read. */
export async function filesReadBy(
  db: Queries,
  checkId: string,
  kind: Actor["kind"],
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: history.documentId })
    .from(history)
    .where(
      and(
        eq(history.checkId, checkId),
        eq(history.action, "document_read"),
        eq(history.actorKind, kind),
      ),
    );
  return rows.flatMap(({ id }) => id ?? []);
}

export async function listHistory(
  db: Queries,
  checkId: string,
  after?: string,
): Promise<HistoryPage> {
  const isLater: SQL | undefined = after ? gt(history.id, after) : undefined;
  const rows = await db
    .select()
    .from(history)
    .where(and(eq(history.checkId, checkId), isLater))
    .orderBy(asc(history.id))
    .limit(PAGE + 1);
  const entries = rows.slice(0, PAGE).map((row) => ({
    id: row.id,
    at: row.at.toISOString(),
    actor: { kind: row.actorKind, name: row.actorName },
    action: row.action,
    documentId: row.documentId,
  }));
  return {
    entries,
    next: rows.length > PAGE ? (entries.at(-1)?.id ?? null) : null,
  };
}
