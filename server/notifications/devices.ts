import { WORDS } from "@bidcheck/catalogue/server";
import { and, eq, gt, ne } from "drizzle-orm";
import { unauthorized } from "../auth/guards";
import { accountDeleted } from "../auth/sessions";
import { sessions, users } from "../auth/tables";
import { bidderLanguage } from "../check-record/bidderLanguage";
import { checks } from "../check-record/tables";
import type { Context } from "../infra/context";
import type { Bidder } from "../infra/http/routes";
import { devices, notificationEvents as events } from "./tables";

/** A token has one owner and a session one token: registering takes it from whoever had it. */
export function registerDevice(
  { database, keyring, now }: Context,
  { userId, sessionId }: Bidder,
  pushToken: string,
): Promise<void> {
  const tokenHash = keyring.hash("device", pushToken);
  const owner = { userId, sessionId, lastSeenAt: now() };
  return database.transaction(async (tx) => {
    const [user] = await tx
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for("key share");
    if (!user) throw accountDeleted();
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for("no key update");
    if (!session) throw unauthorized();

    await tx
      .delete(devices)
      .where(
        and(eq(devices.sessionId, sessionId), ne(devices.tokenHash, tokenHash)),
      );
    await tx
      .insert(devices)
      .values({
        ...owner,
        tokenHash,
        sealedToken: keyring.seal("device", pushToken),
        platform: "ios",
      })
      .onConflictDoUpdate({ target: devices.tokenHash, set: owner });
  });
}

/** Checks again that the device is still the check's owner's, as the job may run much later. */
export async function deliverPush(
  { db, keyring, push, log, now }: Context,
  eventId: string,
  deviceId: string,
): Promise<void> {
  const [target] = await db
    .select({
      event: events,
      sealedToken: devices.sealedToken,
      language: users.language,
      country: checks.country,
    })
    .from(events)
    .innerJoin(checks, eq(checks.id, events.checkId))
    .innerJoin(users, eq(users.emailHash, checks.emailHash))
    .innerJoin(devices, eq(devices.userId, users.id))
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(
      and(
        eq(events.id, eventId),
        eq(devices.id, deviceId),
        eq(users.pushEnabled, true),
        gt(sessions.expiresAt, now()),
      ),
    );
  if (!target || !push) return;

  const { terms } = WORDS[bidderLanguage(target.language, target.country)];
  const outcome = await push.send(
    keyring.unseal("device", target.sealedToken).toString(),
    target.event,
    terms.news[target.event.type],
  );
  if (outcome === "unregistered")
    await db.delete(devices).where(eq(devices.id, deviceId));
  if (outcome === "refused")
    log.warn(
      { deviceId },
      "APNs refused a device token. Check APNS_ENVIRONMENT and APNS_TOPIC.",
    );
}
