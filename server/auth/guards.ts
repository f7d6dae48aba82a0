import { and, eq, gt, isNotNull, or } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { INTEGRATION, requireAdmin, type StaffActor } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Queries, Statement } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { ADMIN_ONLY, type Bidder, type Recheck } from "../infra/http/routes";
import { accountDeleted } from "./sessions";
import { sessions } from "./tables";

/** Admits a call. The recheck is of its session, since a download may outlast its access token. */
type Guard = (request: FastifyRequest) => Promise<Recheck>;

export function unauthorized(): ApiError {
  return new ApiError(
    "unauthorized",
    "The token is missing, wrong or no longer valid.",
  );
}

function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? "",
  )?.[1];
  if (!token) throw unauthorized();
  return token;
}

const FIND_BIDDER: Statement = {
  name: "find-bidder",
  text: `
    select 'bidder' as kind, sessions.id as "sessionId", users.id as "userId", users.email_hash as "emailHash",
      users.sealed_email as "sealedEmail", users.push_enabled as "pushEnabled", users.language
    from tokens
    join sessions on sessions.id = tokens.session_id
    left join users on users.id = sessions.user_id
    where tokens.hash = $1 and tokens.expires_at > $2`,
};

const FIND_STAFF: Statement = {
  name: "find-staff",
  text: `
    select 'staff' as kind, sessions.id as "sessionId", staff.id, staff.name, staff.role
    from tokens
    join sessions on sessions.id = tokens.session_id
    join staff on staff.id = sessions.staff_id
    where tokens.hash = $1 and tokens.expires_at > $2`,
};

export async function requireSession(
  db: Queries,
  id: string,
  now: Date,
): Promise<void> {
  const lasting = and(
    eq(sessions.id, id),
    or(isNotNull(sessions.userId), isNotNull(sessions.staffId)),
    gt(sessions.expiresAt, now),
  );
  if ((await db.$count(sessions, lasting)) === 0) throw unauthorized();
}

/** Asks the database on every call, so that an ended session ends at once on every server. */
export function bidderGuard({ database, db, keyring, now }: Context): Guard {
  return async (request) => {
    const [found] = await database.run<Bidder | { userId: null }>(FIND_BIDDER, [
      keyring.hash("access", bearerToken(request)),
      now(),
    ]);
    if (!found) throw unauthorized();
    if (found.userId === null) throw accountDeleted();
    request.bidder = found;
    request.actor = found;
    return () => requireSession(db, found.sessionId, now());
  };
}

export function providerGuard({
  database,
  db,
  keyring,
  providerToken,
  now,
}: Context): Guard {
  // Comparing keyed hashes tells a caller nothing through its timing.
  const expected = keyring.hash("provider", providerToken);
  return async (request) => {
    const token = bearerToken(request);
    if (keyring.hash("provider", token) === expected) {
      request.actor = INTEGRATION;
      // The token holds for as long as the server runs.
      return async () => {};
    }
    const [member] = await database.run<StaffActor>(FIND_STAFF, [
      keyring.hash("staff-access", token),
      now(),
    ]);
    if (!member) throw unauthorized();
    if (request.routeOptions.schema?.security === ADMIN_ONLY.security)
      requireAdmin(member);
    request.actor = member;
    return () => requireSession(db, member.sessionId, now());
  };
}
