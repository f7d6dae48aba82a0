import { useEffect, useReducer } from "react";
import { serverNow } from "@/lib/serverClock";
import { onForeground } from "@/services/signals";

/**
 * The time, rendering anew on each whole minute (or other step) and on foreground. It is the
 * server's by default, since a phone set to the wrong day must not move a deadline.
 */
export function useNow(stepMs = 60_000, clock = serverNow): number {
  const [, advance] = useReducer((count: number) => count + 1, 0);
  useEffect(() => onForeground(advance), []);
  useEffect(() => {
    const timer = setTimeout(advance, stepMs - (clock() % stepMs));
    return () => clearTimeout(timer);
  });
  return clock();
}
