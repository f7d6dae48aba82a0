import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import { eq, ne } from "drizzle-orm";
import { staff } from "../auth/tables";
import { type Actor, requireStaff } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { isAnyOf } from "../infra/database/sql";
import { lockCheck, requireLinked } from "./access";
import { recordChange } from "./history";
import { assignments } from "./tables";

/** By the check's id. */
export type Takers = Map<string, NonNullable<ProviderCheck["takenBy"]>>;

export async function takersOf(
  db: Queries,
  checkIds: string[],
): Promise<Takers> {
  const rows = await db
    .select({ checkId: assignments.checkId, id: staff.id, name: staff.name })
    .from(assignments)
    .innerJoin(staff, eq(staff.id, assignments.staffId))
    .where(isAnyOf(assignments.checkId, checkIds));
  return new Map(rows.map(({ checkId, ...taker }) => [checkId, taker]));
}

/** Also from a colleague, who may be away. It decides who is mailed, and bars nobody. */
export function takeCheck(
  context: Context,
  actor: Actor,
  checkId: string,
): Promise<void> {
  const staffId = requireStaff(actor).id;
  return context.database.transaction(async (tx) => {
    requireLinked(await lockCheck(tx, actor, checkId));
    const changed = await tx
      .insert(assignments)
      .values({ checkId, staffId })
      .onConflictDoUpdate({
        target: assignments.checkId,
        set: { staffId },
        setWhere: ne(assignments.staffId, staffId),
      })
      .returning();
    if (changed.length > 0)
      await recordChange(context, tx, {
        actor,
        checkId,
        action: "check_taken",
      });
  });
}

export function releaseCheck(
  context: Context,
  actor: Actor,
  checkId: string,
): Promise<void> {
  return context.database.transaction(async (tx) => {
    await lockCheck(tx, actor, checkId);
    const changed = await tx
      .delete(assignments)
      .where(eq(assignments.checkId, checkId))
      .returning();
    if (changed.length > 0)
      await recordChange(context, tx, {
        actor,
        checkId,
        action: "check_released",
      });
  });
}
