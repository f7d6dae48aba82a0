import {
  NOTIFICATION_DAYS,
  type NotificationEvent,
  type NotificationType,
} from "@bidcheck/contract";
import { and, asc, eq, gt, gte, isNull, lte, max, or } from "drizzle-orm";
import { v7 as timeOrderedId } from "uuid";
import { users } from "../auth/tables";
import { type CheckRow, checks } from "../check-record/tables";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import { lockUntilCommit } from "../infra/database/sql";
import type { Bidder } from "../infra/http/routes";
import { DAY_MS, later } from "../infra/time";
import { MAIL_GATHERING_SECONDS } from "./mail";
import { devices, notificationEvents as events } from "./tables";

const KEPT_MS = NOTIFICATION_DAYS * DAY_MS;

/** In the transaction of the change, which has locked the check, so there is never one without the other. */
export async function recordEvent(
  { jobs, push, settings, now }: Context,
  tx: Queries,
  { id: checkId, emailHash }: CheckRow,
  type: NotificationType,
): Promise<void> {
  if (!emailHash) return;
  await lockUntilCommit(tx, `events:${emailHash}`);
  const [latest] = await tx
    .select({ sentAt: max(events.sentAt) })
    .from(events)
    .innerJoin(checks, eq(checks.id, events.checkId))
    .where(eq(checks.emailHash, emailHash));
  const msecs = Math.max(now().getTime(), Number(latest?.sentAt ?? 0) + 1);
  const eventId = timeOrderedId({ msecs });
  await tx.insert(events).values({
    id: eventId,
    checkId,
    type,
    sentAt: new Date(msecs),
    awaitsMail: settings.notifyByMail,
  });
  if (settings.notifyByMail)
    await jobs.enqueue(
      tx,
      "mail",
      { checkId, eventId },
      MAIL_GATHERING_SECONDS,
    );
  if (!push) return;

  // A job per device, so that a retry for one does not repeat on the others.
  const targets = await tx
    .select({ deviceId: devices.id })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(and(eq(users.emailHash, emailHash), eq(users.pushEnabled, true)));
  for (const { deviceId } of targets)
    await jobs.enqueue(tx, "push", { eventId, deviceId });
}

export async function listEvents(
  { db }: Context,
  bidder: Bidder,
  after?: string,
): Promise<NotificationEvent[]> {
  if (!bidder.pushEnabled) return [];
  return db
    .select({ id: events.id, checkId: events.checkId, type: events.type })
    .from(events)
    .innerJoin(checks, eq(checks.id, events.checkId))
    .innerJoin(users, eq(users.emailHash, checks.emailHash))
    .where(
      and(
        eq(users.id, bidder.userId),
        or(
          isNull(users.pushResumedAt),
          gte(events.sentAt, users.pushResumedAt),
        ),
        after ? gt(events.id, after) : undefined,
      ),
    )
    .orderBy(asc(events.id));
}

export async function forgetEventsOf(
  tx: Queries,
  checkId: string,
): Promise<void> {
  await tx.delete(events).where(eq(events.checkId, checkId));
}

export async function forgetOldEvents({ db, now }: Context): Promise<void> {
  await db.delete(events).where(lte(events.sentAt, later(now(), -KEPT_MS)));
}
