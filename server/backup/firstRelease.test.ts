// What release 1.0 stored must open whole for good. A failure here calls for a migration, not a new expectation.
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { open } from "node:fs/promises";
import { expect, test, vi } from "vitest";
import { describeTables } from "../infra/database/catalog";
import { migrationLevelOf } from "../infra/database/migrations";
import { MARKER_OBJECT, writeMarker } from "../infra/installation";
import { removeDueObjects } from "../infra/objects/removals";
import { readSettings } from "../infra/settings";
import { readKeyring } from "../parts";
import {
  backupOf,
  everyRow,
  loseDatabase,
  newPlace,
  restoreAt,
  withServer,
} from "../testing/backups";
import { ok } from "../testing/client";
import {
  clockAfterBackup,
  FIRST_BACKUP,
  recording,
} from "../testing/firstRelease";
import { storedKeys, withStorage } from "../testing/installation";
import { withFirstMigrationOnly } from "../testing/migrations";
import { refusal } from "../testing/suite";
import { openArchive } from "./archive";
import { advanceSequences, insertRows } from "./rows";

vi.setConfig({ testTimeout: 300_000 });

const { sessions, answers, rowCounts, masterKey, reportId } = recording;
const emptyPlace = async () => ({
  ...(await newPlace()),
  MASTER_KEY: masterKey,
});
const restoreThen = (env, path, options = {}) =>
  restoreAt(env, path, options, clockAfterBackup());
const withServerThen = (env, use) =>
  withServer(env, use, { now: clockAfterBackup() });
const levelOfBackup = (path) =>
  JSON.parse(readFileSync(path, "latin1").split("\n")[0]).schema;

/** The database and the objects as 1.0 left them: only the first migration has run. */
async function unmigratedPlace() {
  const env = await emptyPlace();
  const file = await open(FIRST_BACKUP);
  const archive = await openArchive(file, readKeyring(readSettings(env)));
  await withStorage(env, async ({ database, db, objects }) => {
    await withFirstMigrationOnly(database.migrate);
    const tables = await describeTables(db);
    const contents = [];
    for await (const { kind, name, read } of archive.frames()) {
      const table = tables.find((table) => table.name === name);
      if (kind === "rows") await insertRows(db, table, String(await read()));
      if (kind === "object") contents.push({ name, chunks: [] });
      if (kind === "data") contents.at(-1).chunks.push(await read());
    }
    await advanceSequences(db);
    for (const { name, chunks } of contents)
      await objects.put(name, Buffer.concat(chunks));
    await writeMarker(objects, archive.head.installation);
  });
  await file.close();
  return env;
}

/** Every field that 1.0 answered is the same. Later fields may join them. */
async function expectAnswersOf10(server) {
  for (const { as, path, ...expected } of answers) {
    const call = as === "provider" ? server.provider : server.as(sessions[as]);
    const { status, headers, body } = await call("GET", path);
    const content = Buffer.isBuffer(body)
      ? {
          type: headers.get("content-type"),
          sha256: createHash("sha256").update(body).digest("hex"),
        }
      : body;
    expect({ status, body: content }, `${as} ${path}`).toMatchObject(expected);
  }
}

/** The installation goes on: old tokens, ticks and deletions work, and new rows find room. */
async function expectToWorkOn(server) {
  const { refreshToken } = sessions.bidder;
  const call = server.as(
    await ok(server.call("POST", "/auth/refresh", { refreshToken })),
  );
  const ticks = async () =>
    (await ok(call("GET", `/reports/${reportId}`))).findings.map(
      ({ tick }) => tick?.fixed,
    );
  const { findings } = await ok(call("GET", `/reports/${reportId}`));
  await ok(
    call("PUT", `/findings/${findings[1].id}/tick`, {
      fixed: true,
      updatedAt: server.context.now().toISOString(),
    }),
  );
  expect(await ticks()).toEqual([undefined, true, undefined, true, undefined]);
  await expect(server.createCheck({ orderRef: "BC-10011" })).rejects.toThrow(
    /order_exists/,
  );
  const again = await server.signIn("ponudjac@example.com");
  expect((await ok(again.call("GET", "/checks"))).checks).toHaveLength(1);

  for (const leaving of [call, again.call]) await ok(leaving("DELETE", "/me"));
  await removeDueObjects(server.context);
}

async function expectWhole(env) {
  await withServerThen(env, async (server) => {
    await expectAnswersOf10(server);
    await expectToWorkOn(server);
  });
  expect(await storedKeys(env)).toEqual([MARKER_OBJECT]);
}

test("a 1.0 database is migrated by the server, and is whole", async () => {
  const env = await unmigratedPlace();
  await expectWhole(env);
});

test("a 1.0 backup restores whole into an empty database", async () => {
  const env = await emptyPlace();
  expect(await restoreThen(env, FIRST_BACKUP)).toMatchObject({
    checks: rowCounts.checks,
    staysDeleted: { checks: 0, documents: 0 },
  });
  // Also the rows that no answer shows. The removal that was waiting has been done.
  const counts = { ...rowCounts, object_removals: 0 };
  for (const [table, rows] of Object.entries(await everyRow(env)))
    if (table in counts) expect(rows, table).toHaveLength(counts[table]);
  await expectWhole(env);
});

test("a 1.0 backup restores over a database that is not migrated yet", async () => {
  const env = await unmigratedPlace();
  await restoreThen(env, FIRST_BACKUP, { overwrite: true });
  await expectWhole(env);
});

test("a backup of a database that is not migrated yet changes nothing, and is a 1.0 backup", async () => {
  const [env, fresh] = [await unmigratedPlace(), await emptyPlace()];
  const before = await everyRow(env);
  const path = await backupOf(env);
  expect(await everyRow(env)).toEqual(before);
  expect([
    levelOfBackup(path),
    await withStorage(env, ({ db }) => migrationLevelOf(db)),
  ]).toEqual([levelOfBackup(FIRST_BACKUP), levelOfBackup(FIRST_BACKUP)]);
  await restoreThen(fresh, path);
  await expectWhole(fresh);
});

test.each([
  ["over the installation", (env) => env],
  ["after the database was lost", loseDatabase],
])(
  "what was deleted after the upgrade stays deleted when the 1.0 backup is restored %s",
  async (_, target) => {
    const upgraded = await unmigratedPlace();
    const file = answers.find(
      ({ path, body }) => path.startsWith("/documents/") && body.sha256,
    );
    await withServerThen(upgraded, async ({ as, context }) => {
      await ok(as(sessions.second)("DELETE", "/me"));
      await ok(as(sessions.bidder)("DELETE", file.path));
      await removeDueObjects(context);
    });
    const keys = await storedKeys(upgraded);

    const env = await target(upgraded);
    expect(
      await restoreThen(env, FIRST_BACKUP, { overwrite: true }),
    ).toMatchObject({
      staysDeleted: { checks: 1, documents: 1 },
    });
    expect(await storedKeys(env)).toEqual(keys);
    await withServerThen(env, async ({ signIn }) => {
      const left = await signIn("ponudjac@example.com");
      expect((await ok(left.call("GET", "/checks"))).checks).toEqual([]);
      const { call } = await signIn("ofertant@example.com");
      expect(await call("GET", file.path)).toMatchObject(
        refusal(410, "removed"),
      );
      const { findings } = await ok(call("GET", `/reports/${reportId}`));
      expect(findings[3].tick).toMatchObject({ fixed: true, source: "web" });
    });
  },
);
