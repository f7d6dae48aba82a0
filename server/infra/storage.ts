import { join } from "node:path";
import type { Database } from "./database/database";
import { lockDataFolder } from "./dataFolder";
import { createDiskStore } from "./objects/disk";
import type { ObjectStore } from "./objects/store";
import type { Settings } from "./settings";

async function openDatabase({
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

/** The database and object store that the settings name. Only the drivers in use are loaded. */
export async function openStorage(
  settings: Settings,
): Promise<{ database: Database; objects: ObjectStore }> {
  const objects = settings.s3
    ? await (await import("./objects/s3")).openS3Store(settings.s3)
    : createDiskStore(join(settings.dataDir, "objects"));
  return { database: await openDatabase(settings), objects };
}
