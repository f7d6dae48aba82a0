import { existsSync } from "node:fs";
import { getTableName, sql } from "drizzle-orm";
import { checks, deletions } from "../check-record/tables";
import { isExtract } from "../documents/extracts";
import { listTables } from "../infra/database/catalog";
import type { Queries } from "../infra/database/database";
import { migrationLevelOf } from "../infra/database/migrations";
import { OperatorError } from "../infra/errors";
import {
  identifyInstallation,
  MARKER_OBJECT,
  markerInDatabase,
  markerInStore,
  requireMasterKey,
} from "../infra/installation";
import type { ObjectStore } from "../infra/objects/store";
import type { Settings } from "../infra/settings";
import {
  closeStorage,
  openDatabase,
  openObjectStore,
  type Storage,
} from "../infra/storage";
import { VERSION } from "../infra/version";
import { readKeyring } from "../parts";
import { type AddFrame, writeArchive } from "./archive";
import { keysInUse, keysToRemove } from "./objectKeys";
import { readTable } from "./rows";

export interface BackupSummary {
  checks: number;
  objects: number;
  /** Objects that the database points to and the store has lost. */
  missingObjects: number;
}

const DELETIONS = getTableName(deletions);

async function addTable(
  add: AddFrame,
  tx: Queries,
  name: string,
): Promise<void> {
  for await (const rows of readTable(tx, name)) await add("rows", name, rows);
}

async function addObjects(
  add: AddFrame,
  objects: ObjectStore,
  unwanted: Set<string>,
): Promise<Set<string>> {
  const added = new Set<string>();
  for await (const key of objects.keys()) {
    if (key === MARKER_OBJECT || unwanted.has(key)) continue;
    const content = await objects.get(key);
    if (!content) continue;
    await add("object", key);
    for await (const chunk of content) await add("data", "", chunk);
    added.add(key);
  }
  return added;
}

/**
 * The rows come from one snapshot. Its objects were written before it, and one that goes while
 * we copy was deleted, so the record of deletions is read last and a restore applies it.
 */
async function addInstallation(
  add: AddFrame,
  { database, objects }: Storage,
): Promise<BackupSummary> {
  const snapshot = await database.transaction(async (tx) => {
    await tx.execute(
      sql`set transaction isolation level repeatable read, read only`,
    );
    for (const name of await listTables(tx))
      if (name !== DELETIONS) await addTable(add, tx, name);
    return {
      checks: await tx.$count(checks),
      inUse: await keysInUse(tx),
      toRemove: await keysToRemove(tx),
    };
  });
  const added = await addObjects(add, objects, snapshot.toRemove);
  await database.transaction((tx) => addTable(add, tx, DELETIONS));

  const missing = [...(await keysInUse(database.db))].filter(
    (key) => snapshot.inUse.has(key) && !added.has(key) && !isExtract(key),
  );
  return {
    checks: snapshot.checks,
    objects: added.size,
    missingObjects: missing.length,
  };
}

function noInstallation(): OperatorError {
  return new OperatorError(
    "There is no installation to back up. Check DATABASE_URL, DATA_DIR and the S3_ settings.",
  );
}

/** Migrates nothing: the backup holds the tables as the database has them, and names their level. */
export async function backUp(
  settings: Settings,
  path: string,
): Promise<BackupSummary> {
  if (existsSync(path)) throw new OperatorError(`${path} exists already.`);
  const objects = await openObjectStore(settings, "backup");
  const installation = await markerInStore(objects);
  if (!installation) throw noInstallation();
  const keyring = requireMasterKey(installation, readKeyring(settings));

  const storage = { objects, database: await openDatabase(settings, "backup") };
  try {
    const { db } = storage.database;
    await identifyInstallation(storage, keyring);
    if (!(await markerInDatabase(db))) throw noInstallation();
    const head = {
      version: VERSION,
      schema: await migrationLevelOf(db),
      createdAt: new Date().toISOString(),
      installation,
    };
    return await writeArchive(path, keyring, head, async (add) => {
      const summary = await addInstallation(add, storage);
      if ((await migrationLevelOf(db)) !== head.schema)
        throw new OperatorError(
          "A server migrated the database during the backup. Back up again.",
        );
      return summary;
    });
  } finally {
    await closeStorage(storage);
  }
}
