// SQLSTATE classes for connection, rollback, resources and shutdown, two timeouts, then the system's own codes.
const OUTAGE_CODE =
  /^(08|40|53|57)[0-9A-Z]{3}$|^[25]5P03$|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Client was closed|Query read timeout)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "" } = error as { code?: string };
  return (
    OUTAGE_CODE.test(code) ||
    OUTAGE_MESSAGE.test(error.message) ||
    isDatabaseOutage(error.cause)
  );
}

export function isLockTimeout(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code, cause } = error as NodeJS.ErrnoException;
  // PostgreSQL may report a lock timeout that fires between two waits as a plain cancellation.
  return code === "55P03" || code === "57014" || isLockTimeout(cause);
}
