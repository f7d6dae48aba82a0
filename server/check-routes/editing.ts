import { isDeepStrictEqual } from "node:util";
import type { Country, NotificationType } from "@bidcheck/contract";
import type { HistoryAction } from "@bidcheck/contract/desk/history";
import { eq } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import { found, lockCheck, requireLinked } from "../check-record/access";
import { nextUpdatedAt } from "../check-record/changeTime";
import { wasOrderDeleted } from "../check-record/deletionRecord";
import { recordChange } from "../check-record/history";
import { notingAddress } from "../check-record/storeNotes";
import { type CheckRow, checks, statusChanges } from "../check-record/tables";
import { readTenderTime } from "../check-record/tenderTime";
import { hasOpenRequest } from "../check-status/requests";
import { type Actor, requireAdmin } from "../infra/actor";
import type { Context } from "../infra/context";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import type { Keyring } from "../infra/crypto/keyring";
import type { Queries } from "../infra/database/database";
import { ApiError, invalidField } from "../infra/errors";
import { withNewObject } from "../infra/objects/removals";
import { forgetEventsOf, recordEvent } from "../notifications/events";
import type { CheckCorrection, NewCheck } from "../provider-api/schemas";

interface CheckEdit {
  deadlineMoved: boolean;
  ownerChanged: boolean;
}

async function whatIsWaiting(
  tx: Queries,
  check: CheckRow,
): Promise<NotificationType[]> {
  if (check.status === "report_ready") return ["report_ready"];
  return (await hasOpenRequest(tx, check.id)) ? ["documents_needed"] : [];
}

/** Tells the owner of a corrected check, which is locked in `tx`, what that means for them. */
async function announceChange(
  context: Context,
  tx: Queries,
  check: CheckRow,
  { deadlineMoved, ownerChanged }: CheckEdit,
): Promise<void> {
  // What the old address was told is no news for the new one.
  if (ownerChanged) await forgetEventsOf(tx, check.id);
  if (check.status === "refunded") return;

  const news = ownerChanged ? await whatIsWaiting(tx, check) : [];
  if (deadlineMoved) news.unshift("deadline_changed");
  for (const type of news) await recordEvent(context, tx, check, type);
}

function ownerColumns(
  keyring: Keyring,
  email: string,
): Pick<CheckRow, "emailHash" | "sealedEmail"> {
  return {
    emailHash: keyring.hash("address", email),
    sealedEmail: keyring.seal("address", email),
  };
}

/** Undefined leaves a column as it is, and null clears it. */
function optionalTimes(
  { estimatedReadyAt, retainUntil }: CheckCorrection,
  country: Country,
): Partial<CheckRow> {
  return {
    estimatedReadyAt:
      typeof estimatedReadyAt === "string"
        ? readTenderTime("estimatedReadyAt", estimatedReadyAt, country)
        : estimatedReadyAt,
    retainUntil:
      typeof retainUntil === "string"
        ? readTenderTime("retainUntil", retainUntil, country, true)
        : retainUntil,
  };
}

const OTHER_FIELDS = [
  "country",
  "tenderTitle",
  "authority",
  "tenderRef",
  "estimatedReadyAt",
  "retainUntil",
] as const;

function changesBetween(before: CheckRow, after: CheckRow): HistoryAction[] {
  const differs = (field: keyof CheckRow): boolean =>
    !isDeepStrictEqual(before[field], after[field]);
  const actions: HistoryAction[] = [];
  if (differs("emailHash")) actions.push("address_changed");
  if (differs("submissionDeadline")) actions.push("deadline_changed");
  if (OTHER_FIELDS.some(differs)) actions.push("check_corrected");
  return actions;
}

function orderExists(): ApiError {
  return new ApiError(
    "order_exists",
    "This orderRef belongs to another address, or its owner has deleted it.",
  );
}

/** Safe to repeat: the same order gives the same check. */
export async function createCheck(
  context: Context,
  actor: Actor,
  order: NewCheck,
): Promise<{ id: string; created: boolean }> {
  const { keyring, checkKeys, now } = context;
  const { email, estimatedReadyAt, retainUntil, ...tender } = order;
  const row = {
    ...tender,
    ...ownerColumns(keyring, email),
    ...optionalTimes({ estimatedReadyAt, retainUntil }, order.country),
    id: timeOrderedId(),
    submissionDeadline: readTenderTime(
      "submissionDeadline",
      order.submissionDeadline,
      order.country,
    ),
    status: "waiting_for_documents" as const,
    updatedAt: now(),
  };

  return withNewObject(context, keyObjectOf(row.id), async (keep) => {
    await checkKeys.create(row.id);
    return notingAddress(context, row, async (tx) => {
      const inserted = await tx
        .insert(checks)
        .values(row)
        .onConflictDoNothing()
        .returning({ id: checks.id });
      // After the insert, which waits for a deletion of the same order to commit.
      if (await wasOrderDeleted(keyring, tx, order.orderRef))
        throw orderExists();
      if (inserted.length === 0) {
        const [existing] = await tx
          .select()
          .from(checks)
          .where(eq(checks.orderRef, order.orderRef));
        if (existing?.emailHash !== row.emailHash) throw orderExists();
        return { id: existing.id, created: false };
      }
      await tx
        .insert(statusChanges)
        .values({ checkId: row.id, status: row.status, at: row.updatedAt });
      await recordChange(context, tx, {
        actor,
        checkId: row.id,
        action: "check_created",
      });
      await keep(tx);
      return { id: row.id, created: true };
    });
  });
}

export async function correctCheck(
  context: Context,
  actor: Actor,
  id: string,
  correction: CheckCorrection,
): Promise<void> {
  const { jobs, keyring, now } = context;
  const {
    email,
    submissionDeadline,
    estimatedReadyAt,
    retainUntil,
    ...tender
  } = correction;
  const owner = email ? ownerColumns(keyring, email) : null;
  const emailHash = owner?.emailHash ?? null;
  await notingAddress(context, { id, emailHash }, async (tx) => {
    const check = requireLinked(await lockCheck(tx, actor, id));
    const country = tender.country ?? check.country;
    if (country !== check.country && !submissionDeadline) {
      throw invalidField(
        "submissionDeadline",
        "Send it with a new country, whose clocks differ by an hour",
      );
    }
    const deadline = submissionDeadline
      ? readTenderTime("submissionDeadline", submissionDeadline, country)
      : check.submissionDeadline;
    const deadlineMoved =
      deadline.getTime() !== check.submissionDeadline.getTime();
    const ownerChanged = owner !== null && owner.emailHash !== check.emailHash;
    if (ownerChanged) requireAdmin(actor);

    const corrected = await tx
      .update(checks)
      .set({
        ...tender,
        ...owner,
        ...optionalTimes({ estimatedReadyAt, retainUntil }, country),
        submissionDeadline: deadline,
        ...(deadlineMoved && { previousDeadline: check.submissionDeadline }),
        ...((deadlineMoved || ownerChanged) && { reminded: false }),
        updatedAt: nextUpdatedAt(now()),
      })
      .where(eq(checks.id, id))
      .returning();
    for (const action of changesBetween(check, found(corrected)))
      await recordChange(context, tx, { actor, checkId: id, action });
    await announceChange(context, tx, found(corrected), {
      deadlineMoved,
      ownerChanged,
    });
  });
  if (owner) jobs.wake("remove-objects");
}
