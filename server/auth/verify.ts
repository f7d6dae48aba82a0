import { type Tokens, TRIES_PER_CODE } from "@bidcheck/contract";
import { eq } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Statement } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { DAY_MS, later } from "../infra/time";
import { type Caller, rateLimited } from "./allowance";
import { hashCode, identifyCaller } from "./codes";
import { issueTokens } from "./sessions";
import { signInStates } from "./tables";

// The lower cap is per network, so that one stranger cannot lock a bidder out for the day.
const WRONG_PER_DAY_FROM_ONE_NETWORK = 30;
const WRONG_PER_DAY = 100;

const RECENT_WRONG = `unnest(wrong_at, wrong_from) wrong (at, network) where at > $4::timestamptz - interval '24 hours'`;

// Comparing and counting are one update, so simultaneous tries take turns on the row.
// $1 address, $2 code, $3 network, $4 now, $5 sealed address, $6 session end, $7 access token, $8 its end, $9 refresh token.
const JUDGE_TRY: Statement = {
  name: "judge-try",
  text: `
    with attempt as (
      update sign_in_states set
        tries = tries + 1,
        code_hash = nullif(code_hash, $2),
        wrong_at = array(select at from ${RECENT_WRONG}) || case when code_hash <> $2 then array[$4] end,
        wrong_from = array(select network from ${RECENT_WRONG}) || case when code_hash <> $2 then array[$3::text] end,
        forget_at = case when code_hash <> $2 then $4 + interval '24 hours' else forget_at end
      where email_hash = $1 and code_hash is not null and code_expires_at > $4 and tries < ${TRIES_PER_CODE}
        and (select count(*) < ${WRONG_PER_DAY} and count(*) filter (where network = $3) < ${WRONG_PER_DAY_FROM_ONE_NETWORK} from ${RECENT_WRONG})
      returning code_hash is null as matched, tries
    ), account as (
      insert into users (email_hash, sealed_email, created_at) select $1, $5, $4 from attempt where matched
      on conflict (email_hash) do update set sealed_email = users.sealed_email
      returning id
    ), session as (
      insert into sessions (user_id, created_at, expires_at) select id, $4, $6 from account returning id
    ), issued as (
      insert into tokens (hash, session_id, expires_at)
      select token.hash, session.id, token.expires_at
      from session, (values ($7::text, $8::timestamptz), ($9::text, null)) token (hash, expires_at)
    )
    select matched, tries from attempt`,
};

function tooManyFailures(): ApiError {
  return new ApiError(
    "too_many_failures",
    "Too many wrong tries. Send a new code.",
  );
}

async function whyNotCompared(
  { db }: Context,
  caller: Caller,
  at: Date,
): Promise<ApiError> {
  const [state] = await db
    .select()
    .from(signInStates)
    .where(eq(signInStates.emailHash, caller.emailHash));
  if (state?.codeHash && state.tries >= TRIES_PER_CODE)
    return tooManyFailures();

  const wrongAt = state?.wrongAt ?? [];
  const wrongFromHere = wrongAt.filter(
    (_, index) => state?.wrongFrom[index] === caller.networkHash,
  );
  const cappedSince = Math.max(
    Number(wrongAt.at(-WRONG_PER_DAY) ?? 0),
    Number(wrongFromHere.at(-WRONG_PER_DAY_FROM_ONE_NETWORK) ?? 0),
  );
  const cappedUntil = later(new Date(cappedSince), DAY_MS);
  return cappedUntil > at
    ? rateLimited(at, cappedUntil)
    : new ApiError("code_expired", "Code expired, send a new one.");
}

export async function verifyCode(
  context: Context,
  email: string,
  code: string,
  ip: string,
): Promise<Tokens> {
  const { database, keyring, now } = context;
  const at = now();
  const caller = identifyCaller(keyring, email, ip);
  const issued = issueTokens(keyring, at, at);
  const [attempt] = await database.run<{ matched: boolean; tries: number }>(
    JUDGE_TRY,
    [
      caller.emailHash,
      hashCode(keyring, email, code),
      caller.networkHash,
      at,
      keyring.seal("address", email),
      issued.sessionExpiresAt,
      issued.accessHash,
      issued.accessExpiresAt,
      issued.refreshHash,
    ],
  );
  if (!attempt) throw await whyNotCompared(context, caller, at);
  if (attempt.matched) return issued.tokens;
  const triesLeft = TRIES_PER_CODE - attempt.tries;
  throw triesLeft > 0
    ? new ApiError("code_incorrect", "Code incorrect.", { triesLeft })
    : tooManyFailures();
}
