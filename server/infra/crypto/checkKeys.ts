import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { LRUCache } from "lru-cache";
import { notFound } from "../errors";
import type { ObjectStore } from "../objects/store";
import { MINUTE_MS } from "../time";
import { KEY_BYTES } from "./cipher";
import type { Keyring } from "./keyring";

/** Each check's own key. It lives in the object store, so no database backup holds it. */
export interface CheckKeys {
  create(checkId: string): Promise<void>;
  /** Ask only after the database has granted access: that is what ends access on every server at once. */
  get(checkId: string): Promise<Buffer>;
  forget(objectKey: string): void;
}

export function keyObjectOf(checkId: string): `keys/${string}` {
  return `keys/${checkId}`;
}

export function createCheckKeys(
  objects: ObjectStore,
  keyring: Keyring,
): CheckKeys {
  const recent = new LRUCache<string, Buffer>({
    max: 10_000,
    ttl: MINUTE_MS,
    ttlAutopurge: true,
  });
  return {
    async create(checkId) {
      const name = keyObjectOf(checkId);
      await objects.put(name, keyring.seal(name, randomBytes(KEY_BYTES)));
    },
    async get(checkId) {
      const name = keyObjectOf(checkId);
      const known = recent.get(name);
      if (known) return known;
      const stored = await objects.get(name);
      if (!stored) throw notFound();
      const key = keyring.unseal(name, await buffer(stored));
      recent.set(name, key);
      return key;
    },
    forget: (objectKey) => void recent.delete(objectKey),
  };
}
