import type { Readable } from "node:stream";
import { unavailable } from "../errors";
import type { Logger } from "../log";
import type { ObjectStore } from "./store";

class MissingObject extends Error {}

/** Tells a store that has lost an object from one that does not answer. */
export function isMissingObject(error: unknown): boolean {
  return error instanceof Error && error.cause instanceof MissingObject;
}

/**
 * Only the database may say that something is gone, since the app then drops its copies.
 * For a missing object `askAgain` throws the database's refusal, if a deletion has just committed.
 */
export async function openObject(
  { objects, log }: { objects: ObjectStore; log: Logger },
  key: string,
  askAgain: () => Promise<unknown>,
): Promise<Readable> {
  const stored = await objects.get(key);
  if (stored) return stored;
  await askAgain();
  log.error({ object: key }, "The object store lacks an object that is in use");
  throw unavailable(new MissingObject());
}
