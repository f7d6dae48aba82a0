import { join } from "node:path";
import type { Database } from "./database/database";
import { lockDataFolder } from "./dataFolder";
import { createDiskStore } from "./objects/disk";
import type { ObjectStore } from "./objects/store";
import type { Settings } from "./settings";

export interface Storage {
  database: Database;
  objects: ObjectStore;
}

// Only the drivers in use are loaded.

/** Writes nothing. */
export async function openObjectStore({
  s3,
  dataDir,
}: Settings): Promise<ObjectStore> {
  return s3
    ? (await import("./objects/s3")).openS3Store(s3)
    : createDiskStore(join(dataDir, "objects"));
}

/** Creates the embedded database where there is none. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Settings): Promise<Database> {
  if (databaseUrl)
    return (await import("./database/postgres")).openPostgres(databaseUrl);
  // Two processes on one embedded database lose commits without a word.
  const unlock = lockDataFolder(dataDir);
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
