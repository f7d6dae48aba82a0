import type { Readable } from "node:stream";

export interface ObjectStore {
  /** The object appears whole or not at all. */
  put(key: string, body: Readable | Uint8Array): Promise<void>;
  get(key: string): Promise<Readable | null>;
  /** Succeeds for a missing object too. */
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
  close?(): void;
}
