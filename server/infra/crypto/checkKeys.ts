import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { LRUCache } from "lru-cache";
import { notFound } from "../errors";
import type { Logger } from "../log";
import { openObject } from "../objects/openObject";
import type { ObjectStore } from "../objects/store";
import { MINUTE_MS } from "../time";
import { KEY_BYTES } from "./cipher";
import type { Keyring } from "./keyring";

/** Each check's own key. It lives in the object store, so no database backup holds it. */
export interface CheckKeys {
  create(checkId: string): Promise<void>;
  /**
   * Ask only after the database has granted access: that is what ends access on every server at once.
   * Ask outside a transaction, as a missing key is looked up in the database.
   */
  get(checkId: string): Promise<Buffer>;
  forget(objectKey: string): void;
}

export function keyObjectOf(checkId: string): `keys/${string}` {
  return `keys/${checkId}`;
}

export function createCheckKeys(
  parts: { objects: ObjectStore; log: Logger },
  keyring: Keyring,
  isInUse: (checkId: string) => Promise<boolean>,
): CheckKeys {
  const recent = new LRUCache<string, Buffer>({
    max: 10_000,
    ttl: MINUTE_MS,
    ttlAutopurge: true,
  });
  return {
    async create(checkId) {
      const name = keyObjectOf(checkId);
      await parts.objects.put(name, keyring.seal(name, randomBytes(KEY_BYTES)));
    },
    async get(checkId) {
      const name = keyObjectOf(checkId);
      const known = recent.get(name);
      if (known) return known;
      const stored = await openObject(parts, name, async () => {
        if (!(await isInUse(checkId))) throw notFound();
      });
      const key = keyring.unseal(name, await buffer(stored));
      recent.set(name, key);
      return key;
    },
    forget: (objectKey) => void recent.delete(objectKey),
  };
}
