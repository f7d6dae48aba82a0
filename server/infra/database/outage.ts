// SQLSTATE classes for connection, rollback, resources and shutdown, then the system's own codes.
const OUTAGE_CODE =
  /^(08|40|53|57)[0-9A-Z]{3}$|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Client was closed)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "" } = error as { code?: string };
  return (
    OUTAGE_CODE.test(code) ||
    OUTAGE_MESSAGE.test(error.message) ||
    isDatabaseOutage(error.cause)
  );
}
