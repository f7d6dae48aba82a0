// A tick must reach another device within 30 s of the connection's return. docs/sync.md adds these up.

/** For a tick's calls and for a poll, which may hang as the signal returns. */
export const SYNC_TIMEOUT_MS = 10_000;
export const FIRST_RETRY_MS = 1_000;
/** Counted from the start of the failed try, so that it overlaps a timeout. */
export const LONGEST_RETRY_MS = 10_000;
export const REPORT_POLL_MS = 8_000;
