// Opens the files in release-1.0/.
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gunzipSync } from "node:zlib";
import { restore } from "../backup/restore";
import { readSettings } from "../infra/settings";
import { openDatabase, openObjectStore } from "../infra/storage";
import { DAY_MS } from "../infra/time";

const pathOf = (name) =>
  fileURLToPath(new URL(`release-1.0/${name}`, import.meta.url));

export const readDump = (name) =>
  JSON.parse(String(gunzipSync(readFileSync(pathOf(`${name}.json.gz`)))));

export const FIRST_BACKUP = pathOf("server.backup");
export const recording = readDump("recording");

/** A running clock that starts `ms` after the backup was made. */
export function clockAfterBackup(ms = 0) {
  const offset = Date.parse(recording.madeAt) + ms - Date.now();
  return () => new Date(Date.now() + offset);
}

/** The restored backup as parts for `startTestServer`, a day later, when its access tokens have run out. */
export async function restoredParts() {
  const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
  const { masterKey } = recording;
  const settings = readSettings({ DATA_DIR: folder, MASTER_KEY: masterKey });
  const now = clockAfterBackup(DAY_MS);
  await restore(settings, FIRST_BACKUP, {}, now);
  const database = await openDatabase(settings);
  const close = () =>
    database.close().finally(() => rmSync(folder, { recursive: true }));
  return {
    database: { ...database, close },
    objects: await openObjectStore(settings),
    masterKey: Buffer.from(masterKey, "base64"),
    now,
  };
}
