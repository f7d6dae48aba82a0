import type { SignedInDevice } from "@bidcheck/contract";
import { max } from "date-fns/max";
import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../infra/context";
import { notFound } from "../infra/errors";
import type { Bidder } from "../infra/http/routes";
import { later } from "../infra/time";
import { IDLE_MS, type Session } from "./sessions";
import { sessions } from "./tables";

/** A session in use is refreshed every 15 minutes. 1.0 noted that only by moving its end. */
function lastUse({ createdAt, refreshedAt, expiresAt }: Session): Date {
  return refreshedAt ?? max([createdAt, later(expiresAt, -IDLE_MS)]);
}

/** The caller's own first, then the most recently used. */
export async function listDevices(
  { db, now }: Context,
  { userId, sessionId }: Bidder,
): Promise<SignedInDevice[]> {
  const open = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, now())));
  return open
    .map((session) => {
      const current = session.id === sessionId;
      return {
        id: session.id,
        client: session.client,
        browser: session.browser,
        system: session.system,
        createdAt: session.createdAt.toISOString(),
        lastUsedAt: (current ? now() : lastUse(session)).toISOString(),
        current,
      };
    })
    .sort(
      (a, b) =>
        Number(b.current) - Number(a.current) ||
        b.lastUsedAt.localeCompare(a.lastUsedAt),
    );
}

export async function signOutDevice(
  { db }: Context,
  { userId }: Bidder,
  id: string,
): Promise<void> {
  const ended = await db
    .delete(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.userId, userId)))
    .returning({ id: sessions.id });
  if (ended.length === 0) throw notFound();
}
