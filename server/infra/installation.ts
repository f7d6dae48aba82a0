import { randomUUID } from "node:crypto";
import { json } from "node:stream/consumers";
import type { Keyring } from "./crypto/keyring";
import type { Database } from "./database/database";
import { OperatorError } from "./errors";
import type { ObjectStore } from "./objects/store";
import { installation } from "./tables";

export type Marker = typeof installation.$inferSelect;

export const MARKER_OBJECT = "installation.json";

async function markerInDatabase(
  database: Database,
): Promise<Marker | undefined> {
  const [table] = await database.run<{ exists: boolean }>(
    {
      name: "installation-table",
      text: "select to_regclass('installation') is not null as exists",
    },
    [],
  );
  return table?.exists
    ? (await database.db.select().from(installation))[0]
    : undefined;
}

async function markerInStore(
  objects: ObjectStore,
): Promise<Marker | undefined> {
  const stored = await objects.get(MARKER_OBJECT);
  return stored ? ((await json(stored)) as Marker) : undefined;
}

/** Refuses parts that do not belong together before writing anything, then migrates. */
export function prepareInstallation(
  database: Database,
  objects: ObjectStore,
  keyring: Keyring,
): Promise<void> {
  return database.exclusively(async () => {
    const inDatabase = await markerInDatabase(database);
    const inStore = await markerInStore(objects);
    if (inDatabase && inDatabase.id !== inStore?.id) {
      throw new OperatorError(
        "The database and the object store belong to different installations. Check DATABASE_URL, DATA_DIR and the S3_ settings.",
      );
    }
    const id = inStore?.id ?? randomUUID();
    const marker = { id, keyCheck: keyring.hash("installation", id) };
    if (inStore && inStore.keyCheck !== marker.keyCheck) {
      throw new OperatorError(
        "MASTER_KEY is not the key that this installation's data is encrypted with.",
      );
    }

    // The store first: a kill in between leaves an empty database, which adopts the store's marker.
    if (!inStore)
      await objects.put(MARKER_OBJECT, Buffer.from(JSON.stringify(marker)));
    await database.migrate();
    if (!inDatabase) await database.db.insert(installation).values(marker);
  });
}
