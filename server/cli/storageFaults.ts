import { isDatabaseOutage } from "../infra/database/outage";
import { ApiError, OperatorError } from "../infra/errors";
import { isDiskFull } from "../infra/objects/fullDisk";

// SQLSTATEs of a wrong password, a wrong database name and a missing privilege.
const NO_ACCESS = /^(28...|3D000|42501)$/;

function explain(error: unknown): string | undefined {
  if (!(error instanceof Error) || error instanceof OperatorError) return;
  const {
    code = "",
    path,
    name,
  } = (error.cause ?? error) as NodeJS.ErrnoException;
  if (isDiskFull(error)) return "The disk is full. Make room, and try again.";
  if (path) return `Cannot use ${path} (${code}).`;
  if (error instanceof ApiError)
    return `The object store cannot be used (${code || name}). Check the S3_ settings.`;
  if (
    isDatabaseOutage(error) ||
    NO_ACCESS.test(code) ||
    /SSL|SASL|certificate/.test(error.message)
  )
    return `The database cannot be used (${code || error.message}). Check DATABASE_URL.`;
}

/** Turns trouble with the database, the object store or a folder into one line for the operator. */
export async function explainingStorageFaults<T>(
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const line = explain(error);
    throw line ? new OperatorError(line) : error;
  }
}
