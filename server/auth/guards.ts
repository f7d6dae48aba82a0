import type { FastifyRequest } from "fastify";
import { INTEGRATION } from "../infra/actor";
import type { Context } from "../infra/context";
import type { Statement } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import type { Bidder, Recheck } from "../infra/http/routes";
import { accountDeleted } from "./sessions";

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

const FIND_SESSION: Statement = {
  name: "find-session",
  text: "select id from sessions where id = $1 and user_id is not null and expires_at > $2",
};

/** Asks the database on every call, so that an ended session ends at once on every server. */
export function bidderGuard({ database, keyring, now }: Context): Guard {
  return async (request) => {
    const [found] = await database.run<Bidder | { userId: null }>(FIND_BIDDER, [
      keyring.hash("access", bearerToken(request)),
      now(),
    ]);
    if (!found) throw unauthorized();
    if (found.userId === null) throw accountDeleted();
    request.bidder = found;
    request.actor = found;
    return async () => {
      const rows = await database.run(FIND_SESSION, [found.sessionId, now()]);
      if (rows.length === 0) throw unauthorized();
    };
  };
}

export function providerGuard({ keyring, providerToken }: Context): Guard {
  // Comparing keyed hashes tells a caller nothing through its timing.
  const expected = keyring.hash("provider", providerToken);
  return async (request) => {
    if (keyring.hash("provider", bearerToken(request)) !== expected)
      throw unauthorized();
    request.actor = INTEGRATION;
    // The token holds for as long as the server runs.
    return async () => {};
  };
}
