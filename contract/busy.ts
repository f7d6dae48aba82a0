import { SERVER_TIME_HEADER } from "./common";

/** After so much waiting, a busy server counts as a failure. */
const PATIENCE_SECONDS = 90;

interface Answer {
  status: number;
  headers: { get(name: string): string | null };
}

/** A proxy's `Retry-After` does not count: only our own says that the call did nothing. */
function secondsToWait({ status, headers }: Answer): number {
  const busy = status === 503 && headers.get(SERVER_TIME_HEADER);
  return busy ? Number(headers.get("retry-after")) : 0;
}

/** Asks again whenever a busy server says when to, and gives the last answer. */
export async function askWhileBusy<T extends Answer>(
  ask: () => Promise<T>,
  patience = PATIENCE_SECONDS,
): Promise<T> {
  const answer = await ask();
  const seconds = secondsToWait(answer);
  if (!(seconds > 0 && seconds <= patience)) return answer;
  await new Promise((resolve) => setTimeout(resolve, seconds * 1000));
  return askWhileBusy(ask, patience - seconds);
}
