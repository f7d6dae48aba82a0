import { and, eq, isNotNull, type SQL } from "drizzle-orm";
import { type Actor, SYSTEM } from "../infra/actor";
import type { Queries } from "../infra/database/database";
import { ApiError, notFound } from "../infra/errors";
import { type CheckRow, checks } from "./tables";

/** In place of an address's hash, so no bidder reaches the check. A restore sets it where the address is out of date. */
export const ADDRESS_NEEDED = "address needed";

/** The provider reaches every check, a bidder only those of their address. */
export function visibleTo(actor: Actor): SQL | undefined {
  return actor.kind === "bidder"
    ? eq(checks.emailHash, actor.emailHash)
    : undefined;
}

export function found<Row>([row]: (Row | undefined)[]): Row {
  if (!row) throw notFound();
  return row;
}

export async function findCheck(
  db: Queries,
  actor: Actor,
  id: string,
): Promise<CheckRow> {
  return found(
    await db
      .select()
      .from(checks)
      .where(and(eq(checks.id, id), visibleTo(actor))),
  );
}

/** Every write to a check starts here, and so does deletion: one of the two waits and sees the other's result. */
export async function lockCheck(
  tx: Queries,
  actor: Actor,
  id: string,
): Promise<CheckRow> {
  return found([await lockCheckIfThere(tx, id, actor)]);
}

/** The same for the server's own work, to which a deleted check is no error. */
export async function lockCheckIfThere(
  tx: Queries,
  id: string,
  actor: Actor = SYSTEM,
): Promise<CheckRow | undefined> {
  const reachable = and(eq(checks.id, id), visibleTo(actor));
  return (await tx.select().from(checks).where(reachable).for("update"))[0];
}

/** Undefined once its owner has deleted it, also where a record is kept by law. */
export async function findOwnedCheck(
  db: Queries,
  id: string,
): Promise<CheckRow | undefined> {
  const owned = and(eq(checks.id, id), isNotNull(checks.emailHash));
  return (await db.select().from(checks).where(owned))[0];
}

export async function hasOwner(db: Queries, id: string): Promise<boolean> {
  return (await findOwnedCheck(db, id)) !== undefined;
}

export function requireLinked(check: CheckRow): CheckRow {
  if (check.emailHash) return check;
  throw new ApiError(
    "invalid_transition",
    "This check was deleted. The record kept by law takes only a refund.",
  );
}
