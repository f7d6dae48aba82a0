import { randomUUID } from "node:crypto";
import { text } from "node:stream/consumers";
import * as z from "zod";
import type { Keyring } from "./crypto/keyring";
import { hasTable } from "./database/catalog";
import type { Queries } from "./database/database";
import { latestMigrationLevel, migrationLevelOf } from "./database/migrations";
import { OperatorError } from "./errors";
import type { ObjectStore } from "./objects/store";
import type { Storage } from "./storage";
import { installation } from "./tables";

export const markerSchema = z.object({ id: z.uuid(), keyCheck: z.string() });
export type Marker = z.infer<typeof markerSchema>;

export const MARKER_OBJECT = "installation.json";

export async function markerInDatabase(
  db: Queries,
): Promise<Marker | undefined> {
  if (!(await hasTable(db, "installation"))) return undefined;
  // Only the columns of the first release, since this runs before any migration.
  const { id, keyCheck } = installation;
  return (await db.select({ id, keyCheck }).from(installation))[0];
}

export async function markerInStore(
  objects: ObjectStore,
): Promise<Marker | undefined> {
  const stored = await objects.get(MARKER_OBJECT);
  if (!stored) return undefined;
  const content = await text(stored);
  try {
    return markerSchema.parse(JSON.parse(content));
  } catch {
    throw new OperatorError(
      `${MARKER_OBJECT} in the object store is damaged. Restore a backup into an empty store.`,
    );
  }
}

export function writeMarker(
  objects: ObjectStore,
  marker: Marker,
): Promise<void> {
  return objects.put(MARKER_OBJECT, Buffer.from(JSON.stringify(marker)));
}

export function requireMasterKey(
  { id, keyCheck }: Marker,
  keyring: Keyring | undefined,
): Keyring {
  if (keyring?.hash("installation", id) === keyCheck) return keyring;
  throw new OperatorError(
    keyring
      ? "MASTER_KEY is not the key that this installation's data is encrypted with."
      : "Set MASTER_KEY to the key that this installation's data is encrypted with.",
  );
}

export async function refuseNewerDatabase(db: Queries): Promise<void> {
  if ((await migrationLevelOf(db)) > latestMigrationLevel())
    throw new OperatorError(
      "The database was upgraded by a newer version of bidcheck. Run that version.",
    );
}

/** Only reads, and refuses parts that do not belong together. A new installation has no marker. */
export async function identifyInstallation(
  { database: { db }, objects }: Storage,
  keyring: Keyring | undefined,
): Promise<Marker | undefined> {
  const inDatabase = await markerInDatabase(db);
  const inStore = await markerInStore(objects);
  if (inDatabase && inDatabase.id !== inStore?.id) {
    throw new OperatorError(
      "The database and the object store belong to different installations. Check DATABASE_URL, DATA_DIR and the S3_ settings.",
    );
  }
  if (inStore) requireMasterKey(inStore, keyring);
  await refuseNewerDatabase(db);
  return inStore;
}

export function prepareInstallation(
  storage: Storage,
  keyring: Keyring,
): Promise<void> {
  const { database, objects } = storage;
  return database.exclusively(async () => {
    const known = await identifyInstallation(storage, keyring);
    const id = known?.id ?? randomUUID();
    const marker = { id, keyCheck: keyring.hash("installation", id) };
    // The store first: a kill in between leaves an empty database, which adopts the store's marker.
    if (!known) await writeMarker(objects, marker);
    await database.migrate();
    await database.db.insert(installation).values(marker).onConflictDoNothing();
  });
}
