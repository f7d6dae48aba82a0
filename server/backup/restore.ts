import { open } from "node:fs/promises";
import { Readable } from "node:stream";
import { closeContext, createContext } from "../assemble";
import { noteMissingAddresses, noteNamed } from "../check-record/storeNotes";
import { checks } from "../check-record/tables";
import { isExtract } from "../documents/extracts";
import type { Context } from "../infra/context";
import type { Queries } from "../infra/database/database";
import {
  knownMigrationLevels,
  latestMigrationLevel,
} from "../infra/database/migrations";
import { OperatorError } from "../infra/errors";
import {
  type Marker,
  markerInDatabase,
  markerInStore,
  refuseNewerDatabase,
  writeMarker,
} from "../infra/installation";
import { isQueueInUse } from "../infra/jobs";
import { removeDueObjects } from "../infra/objects/removals";
import type { ObjectStore } from "../infra/objects/store";
import type { Settings } from "../infra/settings";
import { openDatabase, openObjectStore } from "../infra/storage";
import { partsOn, readKeyring } from "../parts";
import { type Archive, type Frame, openArchive } from "./archive";
import { keepingLaterChanges, recordUnusedObjects } from "./laterChanges";
import {
  adoptNotes,
  listHiddenOrders,
  putLostNotes,
  repeatRemovals,
} from "./notedChanges";
import { keysInUse, keysToRemove } from "./objectKeys";
import {
  dropUnprovenAccounts,
  type RepeatedDeletions,
  repeatDeletions,
} from "./repeatDeletions";
import { replaceRows } from "./replaceRows";
import {
  readStandings,
  type UndoneOrder,
  undoneBetween,
} from "./undoneChanges";

export interface RestoreOptions {
  overwrite?: boolean;
  storageLost?: boolean;
}

export interface RestoreSummary {
  backupOf: string;
  checks: number;
  staysDeleted: RepeatedDeletions;
  /** The orders that no bidder sees until their address is given again. */
  hidden: string[];
  undone: UndoneOrder[];
}

/** Reads all of it, so that damage is found before anything changes. Returns its objects' keys. */
async function verify({ head, frames }: Archive): Promise<Set<string>> {
  const keys = new Set<string>();
  for await (const { kind, name, read } of frames()) {
    await read();
    if (kind === "object") keys.add(name);
  }
  if (!knownMigrationLevels().includes(head.schema))
    throw new OperatorError(
      head.schema > latestMigrationLevel()
        ? `The backup was made by a newer version of bidcheck. Upgrade to ${head.version} or later, then restore it.`
        : `The backup has tables that no release had. Restore it with the build of ${head.version} that made it.`,
    );
  return keys;
}

function belongsToBackup(
  marker: Marker | undefined,
  { head }: Archive,
): boolean {
  if (!marker || marker.id === head.installation.id) return Boolean(marker);
  throw new OperatorError(
    "The database or the object store holds another installation. Restore into empty ones.",
  );
}

async function copyObjects(
  archive: Archive,
  objects: ObjectStore,
  isWanted: (key: string) => boolean,
): Promise<void> {
  async function* contentOf(frames: Frame[]): AsyncGenerator<Buffer> {
    for (const frame of frames) yield await frame.read();
  }
  let current: { key: string; data: Frame[] } | undefined;
  for await (const frame of archive.frames()) {
    if (frame.kind === "data") {
      current?.data.push(frame);
      continue;
    }
    if (current && isWanted(current.key))
      await objects.put(current.key, Readable.from(contentOf(current.data)));
    current =
      frame.kind === "object" ? { key: frame.name, data: [] } : undefined;
  }
}

async function listKeys(objects: ObjectStore): Promise<Set<string>> {
  const keys = new Set<string>();
  for await (const key of objects.keys()) keys.add(key);
  return keys;
}

/** Lost and deleted objects look alike when the database is older than the store, so the operator decides. */
async function refuseUnexplainedGaps(
  db: Queries,
  stored: Set<string>,
): Promise<void> {
  const missing = [...(await keysInUse(db))].filter(
    (key) => !stored.has(key) && !isExtract(key),
  );
  if (missing.length === 0) return;
  throw new OperatorError(
    `The object store lacks ${missing.length} of the database's objects. If it lost them, add --storage-lost. If the database is an older copy, restore into an empty one.`,
  );
}

async function restoreInto(
  context: Context,
  archive: Archive,
  inBackup: Set<string>,
  options: RestoreOptions,
): Promise<RestoreSummary> {
  const { database, db, objects } = context;
  const databaseSurvives = belongsToBackup(await markerInDatabase(db), archive);
  const storeSurvives = belongsToBackup(await markerInStore(objects), archive);
  // What such a store no longer holds was deleted, even if the record of that is lost.
  const storeIsWhole = storeSurvives && !options.storageLost;
  await refuseNewerDatabase(db);
  if (await isQueueInUse(db))
    throw new OperatorError(
      "A server is running on this database. Stop every server first.",
    );
  if (databaseSurvives && !options.overwrite && (await db.$count(checks)) > 0)
    throw new OperatorError(
      "The database holds checks. Add --overwrite to give up all that is newer than the backup.",
    );
  const stored = await listKeys(objects);
  if (databaseSurvives && storeIsWhole) await refuseUnexplainedGaps(db, stored);
  const isToCopy = (key: string): boolean =>
    !storeIsWhole && inBackup.has(key) && !stored.has(key);
  const isAvailable = (key: string): boolean =>
    stored.has(key) || isToCopy(key);

  await database.migrate();
  const outcome = await database.transaction(async (tx) => {
    const present = await readStandings(tx);
    const undone = await keepingLaterChanges(context, tx, async () => {
      await replaceRows(tx, archive, { keepAccounts: databaseSurvives });
      return undoneBetween(present, await readStandings(tx));
    });
    await adoptNotes(context, tx, stored, new Set(present.keys()));
    const staysDeleted = await repeatDeletions(
      context,
      tx,
      (key) => isAvailable(key) || noteNamed(key) !== null,
    );
    if (storeSurvives && !databaseSurvives) await dropUnprovenAccounts(tx);
    await recordUnusedObjects(context, tx, [
      // A store without our marker may hold somebody else's objects.
      ...(storeSurvives ? stored : []),
      ...[...inBackup].filter(isAvailable),
    ]);
    const due = await keysToRemove(tx, context.now());
    await copyObjects(
      archive,
      objects,
      (key) => isToCopy(key) && !due.has(key),
    );
    await putLostNotes(context, tx, isAvailable);
    await repeatRemovals(context, tx);
    return { staysDeleted, undone, hidden: await listHiddenOrders(tx) };
  });
  // Last, so that a half-filled store is never taken for a whole one.
  if (!storeSurvives) await writeMarker(objects, archive.head.installation);
  await noteMissingAddresses(context);
  await removeDueObjects(context);
  return {
    backupOf: archive.head.createdAt,
    checks: await db.$count(checks),
    ...outcome,
  };
}

export async function restore(
  settings: Settings,
  path: string,
  options: RestoreOptions,
  now: () => Date = () => new Date(),
): Promise<RestoreSummary> {
  const file = await open(path);
  try {
    const archive = await openArchive(file, readKeyring(settings));
    const inBackup = await verify(archive);
    const objects = await openObjectStore(settings, "restore");
    // Already here, because opening the embedded database may create it.
    belongsToBackup(await markerInStore(objects), archive);

    const storage = {
      objects,
      database: await openDatabase(settings, "restore"),
    };
    const context = createContext({
      ...partsOn(settings, storage, ""),
      now,
    });
    // No queue runs: the restore removes what is due itself.
    context.jobs.enqueue = async () => {};
    return await storage.database
      .exclusively(() => restoreInto(context, archive, inBackup, options))
      .finally(() => closeContext(context));
  } finally {
    await file.close();
  }
}
