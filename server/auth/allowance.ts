import { CODES_PER_HOUR } from "@bidcheck/contract";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Queries, Statement } from "../infra/database/database";
import { HOUR_MS, later } from "../infra/time";
import { networkAllowances, signInStates } from "./tables";
import {
  barredUntil,
  mayTry,
  rateLimited,
  WRONG_PER_DAY_FROM_ONE_NETWORK,
} from "./wrongTries";

/** Who asks, as keyed hashes. */
export interface Caller {
  emailHash: string;
  networkHash: string;
}

/** SQL that gives a row unless the allowance is used up. */
function spendOne(
  key: string,
  now: string,
  limit: string,
  window: string,
): string {
  return `
    insert into network_allowances as allowance values (${key}, 1, ${now}::timestamptz + interval '${window}')
    on conflict (network_hash) do update set
      codes_sent = case when allowance.window_ends_at <= ${now} then 1 else allowance.codes_sent + 1 end,
      window_ends_at = case when allowance.window_ends_at <= ${now} then excluded.window_ends_at else allowance.window_ends_at end
    where allowance.window_ends_at <= ${now} or allowance.codes_sent < ${limit}
    returning 1`;
}

async function returnOne(db: Queries, key: string): Promise<void> {
  await db
    .update(networkAllowances)
    .set({ codesSent: sql`greatest(${networkAllowances.codesSent} - 1, 0)` })
    .where(eq(networkAllowances.networkHash, key));
}

async function renewalOf(db: Queries, key: string): Promise<Date | undefined> {
  const [allowance] = await db
    .select()
    .from(networkAllowances)
    .where(eq(networkAllowances.networkHash, key));
  return allowance?.windowEndsAt;
}

// $1 address, $2 network, $3 now, $4 the network's limit. The upserts lock their rows, so the limits hold across servers.
const RESERVE: Statement = {
  name: "reserve-code",
  text: `
    with network as (
      ${spendOne("$2", "$3", "$4::bigint", "1 hour")}
    ), address as (
      insert into sign_in_states as state (email_hash, sent_at, forget_at)
      select $1, array[$3], $3 + interval '1 hour' from network
      on conflict (email_hash) do update set
        sent_at = array(select at from unnest(state.sent_at) at where at > $3 - interval '1 hour') || $3,
        forget_at = greatest(state.forget_at, excluded.forget_at)
      where (select count(*) from unnest(state.sent_at) at where at > $3 - interval '1 hour') < ${CODES_PER_HOUR}
        and ${mayTry("$3", "$2")}
      returning 1
    )
    select exists(select from network) as network, exists(select from address) as address`,
};

const RETURN_TO_ADDRESS: Statement = {
  name: "return-code",
  text: `
    update sign_in_states
    set sent_at = sent_at[:array_position(sent_at, $2) - 1] || sent_at[array_position(sent_at, $2) + 1:]
    where email_hash = $1 and $2::timestamptz = any(sent_at)`,
};

interface Reservation {
  returnToAddress(): Promise<void>;
  returnToNetwork(): Promise<void>;
}

/** Spends one code of the address's and the network's hourly allowance, unless that code could not be tried. */
export async function reserveCode(
  { database, db, settings, now }: Context,
  { emailHash, networkHash }: Caller,
): Promise<Reservation> {
  const at = now();
  const returnToNetwork = () => returnOne(db, networkHash);

  const [granted] = await database.run<{ network: boolean; address: boolean }>(
    RESERVE,
    [emailHash, networkHash, at, settings.codesPerIpPerHour],
  );
  if (granted?.address) {
    return {
      returnToNetwork,
      async returnToAddress() {
        await database.run(RETURN_TO_ADDRESS, [emailHash, at]);
      },
    };
  }

  if (granted?.network) await returnToNetwork();
  const [state] = await db
    .select()
    .from(signInStates)
    .where(eq(signInStates.emailHash, emailHash));
  const barred = barredUntil(state, networkHash);
  if (barred > at) throw rateLimited(at, barred, "wrong_tries");
  if (granted?.network) {
    const oldest = state?.sentAt.at(-CODES_PER_HOUR) ?? at;
    throw rateLimited(at, later(oldest, HOUR_MS), "codes");
  }
  throw rateLimited(at, (await renewalOf(db, networkHash)) ?? at, "codes");
}

const RESERVE_TRY: Statement = {
  name: "reserve-try",
  text: spendOne(
    "$1",
    "$2",
    String(WRONG_PER_DAY_FROM_ONE_NETWORK),
    "24 hours",
  ),
};

/** Counts a try at a staff code against its network alone. Gives the function that takes it back. */
export async function reserveTry(
  { database, db, now }: Context,
  { networkHash }: Caller,
): Promise<() => Promise<void>> {
  const at = now();
  const key = `tries:${networkHash}`;
  const granted = await database.run(RESERVE_TRY, [key, at]);
  if (granted.length === 0)
    throw rateLimited(at, (await renewalOf(db, key)) ?? at, "wrong_tries");
  return () => returnOne(db, key);
}
