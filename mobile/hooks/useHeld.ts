import { useState } from "react";

/**
 * Follows `latest`, but while `holding` stays at the value it had. It catches up once for each new
 * `resetKey`, and for each call of the function that it returns.
 */
export function useHeld<T>(
  latest: T,
  holding: boolean,
  resetKey?: unknown,
): [T, () => void] {
  const [held, setHeld] = useState<{ value: T; resetKey: unknown }>();
  const current = held && Object.is(held.resetKey, resetKey);
  if (holding && !current) setHeld({ value: latest, resetKey });
  if (!holding && held) setHeld(undefined);
  const catchUp = (): void => setHeld(undefined);
  return [holding && current ? held.value : latest, catchUp];
}
