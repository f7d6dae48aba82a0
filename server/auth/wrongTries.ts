import { ApiError } from "../infra/errors";
import { DAY_MS, later } from "../infra/time";
import type { signInStates } from "./tables";

// The lower cap is per network, so that one stranger cannot lock a bidder out for the day.
export const WRONG_PER_DAY_FROM_ONE_NETWORK = 30;
const WRONG_PER_DAY = 100;

/** SQL over the row `state`: its wrong tries of the last day, as `at` and `network`. */
export function recentWrong(now: string): string {
  return `unnest(state.wrong_at, state.wrong_from) wrong (at, network) where at > ${now}::timestamptz - interval '24 hours'`;
}

/** SQL over the row `state`: whether this network may still try a code. */
export function mayTry(now: string, network: string): string {
  return `(select count(*) < ${WRONG_PER_DAY} and count(*) filter (where network = ${network}) < ${WRONG_PER_DAY_FROM_ONE_NETWORK} from ${recentWrong(now)})`;
}

export function rateLimited(
  now: Date,
  until: Date,
  detail: "codes" | "wrong_tries",
): ApiError {
  const retryAfterSeconds = Math.max(
    1,
    Math.ceil((until.getTime() - now.getTime()) / 1000),
  );
  return new ApiError(
    "rate_limited",
    `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
    { retryAfterSeconds, detail },
  );
}

/** When this network may try a code again. It is in the past if it may now. */
export function barredUntil(
  state: typeof signInStates.$inferSelect | undefined,
  networkHash: string,
): Date {
  const wrongAt = state?.wrongAt ?? [];
  const fromHere = wrongAt.filter(
    (_, index) => state?.wrongFrom[index] === networkHash,
  );
  const since = Math.max(
    Number(wrongAt.at(-WRONG_PER_DAY) ?? 0),
    Number(fromHere.at(-WRONG_PER_DAY_FROM_ONE_NETWORK) ?? 0),
  );
  return later(new Date(since), DAY_MS);
}
