import { closeSync, openSync } from "node:fs";
import { join } from "node:path";
import { createFolder } from "./dataFolder";
import { OperatorError } from "./errors";

/** The operating system holds the lock, so it ends with the process, however that ends. */
export async function lockDataFolder(dataDir: string): Promise<() => void> {
  // Loaded only here, as it has no build for Alpine. Pinned, because 1.6 crashes Node 20.
  const { default: locks } = await import("fs-native-extensions").catch(() => {
    throw new OperatorError(
      "The embedded database cannot lock its folder on this system, as on Alpine. Set DATABASE_URL, or use a system with glibc.",
    );
  });
  createFolder(dataDir);
  const file = openSync(join(dataDir, "lock"), "a");
  if (locks.tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new OperatorError(
    `Another process is using ${dataDir}. Stop it, or set another DATA_DIR.`,
  );
}
