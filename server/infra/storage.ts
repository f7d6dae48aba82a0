import { join } from "node:path";
import type { Database } from "./database/database";
import { lockDataFolder } from "./folderLock";
import { createDiskStore } from "./objects/disk";
import type { ObjectStore } from "./objects/store";
import type { Settings } from "./settings";
import { MINUTE_MS } from "./time";

export interface Storage {
  database: Database;
  objects: ObjectStore;
}

// Only the drivers in use are loaded.

/** Nobody waits for these commands, and a short outage would waste hours of their work. */
const COMMAND_PATIENCE_MS = 2 * MINUTE_MS;

type Purpose = "serve" | "backup" | "restore";

/** Writes nothing. */
export async function openObjectStore(
  { s3, dataDir }: Settings,
  purpose: Purpose = "serve",
): Promise<ObjectStore> {
  if (!s3) return createDiskStore(join(dataDir, "objects"));
  const { openS3Store } = await import("./objects/s3");
  const store = openS3Store(
    s3,
    purpose === "serve" ? undefined : COMMAND_PATIENCE_MS,
  );
  // A backup is the way out of a bucket with versioning.
  if (purpose !== "backup") await store.refuseVersioning();
  return store;
}

/** Creates the embedded database where there is none. */
export async function openDatabase(
  { databaseUrl, dataDir }: Settings,
  purpose: Purpose = "serve",
): Promise<Database> {
  if (databaseUrl) {
    const { openPostgres, BACKUP_LIMITS } = await import("./database/postgres");
    return openPostgres(databaseUrl, purpose === "serve" ? {} : BACKUP_LIMITS);
  }
  // Two processes on one embedded database lose commits without a word.
  const unlock = await lockDataFolder(dataDir);
  const { openEmbeddedDatabase } = await import("./database/embedded");
  const database = await openEmbeddedDatabase(join(dataDir, "database"));
  return { ...database, close: () => database.close().finally(unlock) };
}

export async function closeStorage({
  database,
  objects,
}: Storage): Promise<void> {
  objects.close?.();
  await database.close();
}
