// Opens the folders release-*/, which hold what each release stored.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { restore } from "../backup/restore";
import { readSettings } from "../infra/settings";
import { openDatabase, openObjectStore } from "../infra/storage";
import { DAY_MS } from "../infra/time";
import { copyEmptyDatabase } from "./emptyDatabase";

export const VERSIONS = readdirSync(import.meta.dirname).flatMap(
  (name) => /^release-(.+)$/.exec(name)?.[1] ?? [],
);

export function openRelease(version) {
  const pathOf = (name) =>
    join(import.meta.dirname, `release-${version}`, name);
  const readDump = (name) =>
    JSON.parse(String(gunzipSync(readFileSync(pathOf(`${name}.json.gz`)))));
  const backup = pathOf("server.backup");
  const recording = readDump("recording");
  const contents = JSON.parse(readFileSync(pathOf("contents.json"), "utf8"));
  const answerTo = (path) =>
    recording.answers.find((one) => one.path === path).body;

  /** A running clock that starts `ms` after the backup was made. */
  function clockAfterBackup(ms = 0) {
    const offset = Date.parse(recording.madeAt) + ms - Date.now();
    return () => new Date(Date.now() + offset);
  }

  /** The restored backup as parts for `startTestServer`, a day later, when its access tokens have run out. */
  async function restoredParts() {
    const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
    await copyEmptyDatabase(folder);
    const { masterKey } = recording;
    const settings = readSettings({ DATA_DIR: folder, MASTER_KEY: masterKey });
    const now = clockAfterBackup(DAY_MS);
    await restore(settings, backup, {}, now);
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

  return {
    backup,
    recording,
    contents,
    answerTo,
    readDump,
    clockAfterBackup,
    restoredParts,
  };
}
