import { CODES_PER_HOUR } from "@bidcheck/contract";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../infra/context";
import type { Statement } from "../infra/database/database";
import { HOUR_MS, later } from "../infra/time";
import { networkAllowances, signInStates } from "./tables";
import { barredUntil, mayTry, rateLimited } from "./wrongTries";

/** Who asks, as keyed hashes. */
export interface Caller {
  emailHash: string;
  networkHash: string;
}

// $1 address, $2 network, $3 now, $4 the network's limit. The upserts lock their rows, so the limits hold across servers.
const RESERVE: Statement = {
  name: "reserve-code",
  text: `
    with network as (
      insert into network_allowances as allowance values ($2, 1, $3::timestamptz + interval '1 hour')
      on conflict (network_hash) do update set
        codes_sent = case when allowance.window_ends_at <= $3 then 1 else allowance.codes_sent + 1 end,
        window_ends_at = case when allowance.window_ends_at <= $3 then excluded.window_ends_at else allowance.window_ends_at end
      where allowance.window_ends_at <= $3 or allowance.codes_sent < $4::bigint
      returning 1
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
  const thisNetwork = eq(networkAllowances.networkHash, networkHash);
  const returnToNetwork = async (): Promise<void> => {
    await db
      .update(networkAllowances)
      .set({ codesSent: sql`greatest(${networkAllowances.codesSent} - 1, 0)` })
      .where(thisNetwork);
  };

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
  const [allowance] = await db
    .select()
    .from(networkAllowances)
    .where(thisNetwork);
  throw rateLimited(at, allowance?.windowEndsAt ?? at, "codes");
}
