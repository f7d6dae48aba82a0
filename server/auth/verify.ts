import { randomUUID } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import { type Tokens, TRIES_PER_CODE } from "@bidcheck/contract";
import { eq } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Statement } from "../infra/database/database";
import { ApiError } from "../infra/errors";
import { askedLanguage } from "../infra/language";
import { type Caller, reserveTry } from "./allowance";
import { hashCode, identifyCaller } from "./codes";
import { deviceKindOf } from "./deviceKind";
import type { Applicant, SignInAs } from "./rules";
import { issueTokens, reissueTokens } from "./sessions";
import { signInStates, staff } from "./tables";
import { barredUntil, mayTry, rateLimited, recentWrong } from "./wrongTries";

export interface Try extends Applicant {
  code: string;
  headers: IncomingHttpHeaders;
  idempotencyKey?: string;
}

// A used code is still compared for the key that used it, and wrong tries count as before.
const RIGHT = "coalesce(code_hash, used_code_hash) = $2";

// Comparing and counting are one update, so simultaneous tries take turns on the row.
// $1 address, $2 code, $3 client, $4 now, $5 what a first sign-in stores, $6 session end,
// $7 access token, $8 its end, $9 refresh token, $10 session, $11 idempotency key,
// $12 browser, $13 system, and for a bidder $14 network.
function judgeTry(parts: {
  counting: string;
  limits: string;
  account: string;
  holder: string;
}): string {
  return `
    with attempt as (
      update sign_in_states as state set ${parts.counting}
        code_hash = nullif(code_hash, $2),
        used_code_hash = case when code_hash = $2 then $2 else used_code_hash end,
        used_with_key_hash = case when code_hash = $2 then $11::text else used_with_key_hash end,
        session_id = case when code_hash = $2 then $10::uuid else session_id end
      where email_hash = $1 and (code_hash is not null or used_with_key_hash = $11)
        and code_expires_at > $4 ${parts.limits}
      returning case when used_code_hash = $2 then session_id end as session_id, tries
    ), account as (${parts.account} returning id
    ), session as (
      insert into sessions (id, ${parts.holder}, client, browser, system, created_at, expires_at)
      select $10, id, $3, $12, $13, $4, $6 from account returning id
    ), issued as (
      insert into tokens (hash, session_id, expires_at)
      select token.hash, session.id, token.expires_at
      from session, (values ($7::text, $8::timestamptz), ($9::text, null)) token (hash, expires_at)
    )
    select session_id as "sessionId", tries, exists(select from session) as admitted from attempt`;
}

const JUDGE_TRY: Record<SignInAs, Statement> = {
  bidder: {
    name: "judge-try",
    text: judgeTry({
      counting: `
        tries = tries + case when ${RIGHT} then 0 else 1 end,
        wrong_at = array(select at from ${recentWrong("$4")}) || case when not ${RIGHT} then array[$4] end,
        wrong_from = array(select network from ${recentWrong("$4")}) || case when not ${RIGHT} then array[$14::text] end,
        forget_at = case when ${RIGHT} then forget_at else $4 + interval '24 hours' end,`,
      limits: `and tries < ${TRIES_PER_CODE} and ${mayTry("$4", "$14")}`,
      account: `
        insert into users (email_hash, sealed_email, created_at) select $1, $5, $4 from attempt where session_id = $10
        on conflict (email_hash) do update set sealed_email = users.sealed_email`,
      holder: "user_id",
    }),
  },
  // Their wrong tries cancel no code, and only `reserveTry` limits them.
  staff: {
    name: "judge-staff-try",
    text: judgeTry({
      counting: "",
      limits: "",
      account:
        "update staff set language = coalesce(language, $5) from attempt where email_hash = $1 and session_id = $10",
      holder: "staff_id",
    }),
  },
};

function tooManyFailures(): ApiError {
  return new ApiError(
    "too_many_failures",
    "Too many wrong tries. Send a new code.",
  );
}

function codeExpired(): ApiError {
  return new ApiError("code_expired", "Code expired, send a new one.");
}

function notStaff(): ApiError {
  return new ApiError(
    "not_staff",
    "This address is not on the staff list. Ask an admin to add it.",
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
  const until = barredUntil(state, caller.networkHash);
  if (until > at) return rateLimited(at, until, "wrong_tries");
  return state?.codeHash && state.tries >= TRIES_PER_CODE
    ? tooManyFailures()
    : codeExpired();
}

export async function verifyCode(
  context: Context,
  { code, headers, idempotencyKey, ...applicant }: Try,
): Promise<Tokens> {
  const { database, db, keyring, now } = context;
  const at = now();
  const { as, email } = applicant;
  const isStaff = as === "staff";
  const caller = identifyCaller(keyring, applicant);
  const returnTry = isStaff ? await reserveTry(context, caller) : null;
  const { client, browser, system } = deviceKindOf(headers["user-agent"]);
  const session = { id: randomUUID(), createdAt: at };
  const issued = issueTokens(keyring, at, session, as);
  const [attempt] = await database.run<{
    sessionId: string | null;
    tries: number;
    admitted: boolean;
  }>(JUDGE_TRY[as], [
    caller.emailHash,
    hashCode(keyring, email, code),
    client,
    at,
    isStaff ? askedLanguage(headers) : keyring.seal("address", email),
    issued.sessionExpiresAt,
    issued.accessHash,
    issued.accessExpiresAt,
    issued.refreshHash,
    session.id,
    idempotencyKey ? keyring.hash("repeat", idempotencyKey) : null,
    browser,
    system,
    ...(isStaff ? [] : [caller.networkHash]),
  ]);
  const wasWrong = attempt?.sessionId === null;
  if (returnTry && !wasWrong) await returnTry();
  if (!attempt) throw await whyNotCompared(context, caller, at);
  if (attempt.admitted) return issued.tokens;
  if (attempt.sessionId === session.id) throw notStaff();
  if (attempt.sessionId) {
    const again = await reissueTokens(context, attempt.sessionId);
    if (again) return again;
    const onStaffList = eq(staff.emailHash, caller.emailHash);
    throw isStaff && (await db.$count(staff, onStaffList)) === 0
      ? notStaff()
      : codeExpired();
  }
  if (isStaff) throw new ApiError("code_incorrect", "Code incorrect.");
  const triesLeft = TRIES_PER_CODE - attempt.tries;
  throw triesLeft > 0
    ? new ApiError("code_incorrect", "Code incorrect.", { triesLeft })
    : tooManyFailures();
}
