// The files that this server has read lately, on its own disk, so that a further page needs no download.
import { createHmac, randomBytes } from "node:crypto";
import { rm } from "node:fs/promises";
import type { Readable } from "node:stream";
import { LRUCache } from "lru-cache";
import { CallerGone } from "../errors";
import { MINUTE_MS } from "../time";
import {
  removeScratchFilesBefore,
  type ScratchFile,
  writeScratchFile,
} from "./scratchFile";

const MAX_COPIES = 200;
const MAX_BYTES = 512 * 1024 * 1024;
const LIFETIME_MS = 15 * MINUTE_MS;
/** Longer than a copy's life and its last job together. */
const LEFT_BEHIND_MS = 20 * MINUTE_MS;
const REVIEW_MS = 30_000;

export interface Original {
  storageKey: string;
  sizeBytes: number;
  checkKey: Uint8Array;
  /** The stream must fail if the content was altered. */
  open(): Promise<Readable>;
  /** Asks the database, which is how a removal by another server is noticed. */
  isHeld(): Promise<boolean>;
}

export interface WorkingCopies {
  /** Ask only after the database has granted access. */
  lend<T>(
    original: Original,
    use: (file: ScratchFile) => Promise<T>,
  ): Promise<T>;
  forget(storageKey: string): void;
  /** Removes the copies of files that are gone, and what a killed server left. It also runs by itself. */
  review(): Promise<void>;
  close(): Promise<void>;
}

interface Copy {
  /** With the check's key it gives the copy's, which is not kept. */
  salt: Buffer;
  file: Promise<Omit<ScratchFile, "key">>;
  isHeld(): Promise<boolean>;
  /** Settles when the jobs that were given it have ended. */
  lastUse: Promise<unknown>;
}

function keyOf(checkKey: Uint8Array, salt: Buffer): Buffer {
  return createHmac("sha256", checkKey).update(salt).digest();
}

export function createWorkingCopies(maxBytes = MAX_BYTES): WorkingCopies {
  let removals: Promise<unknown> = Promise.resolve();
  const copies = new LRUCache<string, Copy>({
    max: MAX_COPIES,
    maxSize: maxBytes,
    ttl: LIFETIME_MS,
    ttlAutopurge: true,
    dispose({ file, lastUse }) {
      const removed = lastUse.then(async () => rm((await file).path));
      removals = Promise.allSettled([removals, removed]).then(() => {});
    },
  });

  function startCopy({ checkKey, open, isHeld }: Original): Copy {
    const salt = randomBytes(16);
    const file = open().then((content) =>
      writeScratchFile(content, keyOf(checkKey, salt)),
    );
    return { salt, file, isHeld, lastUse: Promise.resolve() };
  }

  async function review(): Promise<void> {
    for (const [storageKey, { isHeld }] of [...copies.entries()])
      if (!(await isHeld())) copies.delete(storageKey);
    await removeScratchFilesBefore(Date.now() - LEFT_BEHIND_MS);
    await removals;
  }

  // While the database is away, a copy's lifetime still ends it.
  const timer = setInterval(() => review().catch(() => {}), REVIEW_MS).unref();

  return {
    async lend(original, use) {
      const { storageKey, sizeBytes, checkKey } = original;
      const known = copies.get(storageKey);
      const copy = known ?? startCopy(original);
      const result = copy.file.then((file) =>
        use({ ...file, key: keyOf(checkKey, copy.salt) }),
      );
      copy.lastUse = Promise.allSettled([copy.lastUse, result]).then(() => {});
      if (!known)
        copies.set(storageKey, copy, {
          size: Math.min(Math.max(1, sizeBytes), maxBytes),
        });
      try {
        return await result;
      } catch (error) {
        // A full disk gets all its room back, and any other fault may be this copy's.
        if ((error as NodeJS.ErrnoException).code === "ENOSPC") copies.clear();
        else if (!(error instanceof CallerGone)) copies.delete(storageKey);
        throw error;
      }
    },
    forget: (storageKey) => void copies.delete(storageKey),
    review,
    async close() {
      clearInterval(timer);
      copies.clear();
      await removals;
    },
  };
}
