// What a release stored must open whole for good. A failure here calls for a migration, not a new expectation.
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { open } from "node:fs/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { readExtract } from "../documents/extracts";
import { describeTables } from "../infra/database/catalog";
import { migrationLevelOf } from "../infra/database/migrations";
import { MARKER_OBJECT, writeMarker } from "../infra/installation";
import { removeDueObjects } from "../infra/objects/removals";
import { readSettings } from "../infra/settings";
import { readKeyring } from "../parts";
import { isOutdated } from "../reports/storedFindings";
import { reports } from "../reports/tables";
import {
  backupOf,
  everyRow,
  loseDatabase,
  newPlace,
  restoreAt,
  withServer,
} from "../testing/backups";
import { aFinding, ok, startTestServer } from "../testing/harness";
import { storedKeys, withStorage } from "../testing/installation";
import { withMigrationsUpTo } from "../testing/migrations";
import { openRelease, VERSIONS } from "../testing/releases";
import { refusal } from "../testing/suite";
import { openArchive } from "./archive";
import { advanceSequences, insertRows } from "./rows";

const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
const levelOfBackup = (path) =>
  JSON.parse(readFileSync(path, "latin1").split("\n")[0]).schema;

/** Puts the database and the objects as the backup's release left them: no later migration has run. */
async function unpackUnmigrated(env, backup) {
  const file = await open(backup);
  const archive = await openArchive(file, readKeyring(readSettings(env)));
  await withStorage(env, async ({ database, db, objects }) => {
    await withMigrationsUpTo(levelOfBackup(backup), database.migrate);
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

/** Recognised words, excerpts and pages. No answer shows their loss, since they would be made again. */
async function expectExtracts({ context }, { extracts = [] }) {
  for (const { file, name, sha256: expected } of extracts)
    expect(sha256((await readExtract(context, file, name)) ?? ""), name).toBe(
      expected,
    );
}

/** Every field that the release answered is the same. Later fields may join them. */
async function expectAnswers(server, { answers, sessions }) {
  for (const { as, path, ...expected } of answers) {
    const call = as === "provider" ? server.provider : server.as(sessions[as]);
    const { status, headers, body } = await call("GET", path);
    const content = Buffer.isBuffer(body)
      ? { type: headers.get("content-type"), sha256: sha256(body) }
      : body;
    expect({ status, body: content }, `${as} ${path}`).toMatchObject(expected);
  }
}

/** The installation goes on: old tokens, ticks, corrections and deletions work, and new rows find room. */
async function expectToWorkOn(server, { recording, contents }) {
  const { sessions, checkId, reportId } = recording;
  const { refreshToken } = sessions.bidder;
  const call = server.as(
    await ok(server.call("POST", "/auth/refresh", { refreshToken })),
  );
  const readReport = () => ok(call("GET", `/reports/${reportId}`));
  const ticksOf = ({ findings }) => findings.map(({ tick }) => tick?.fixed);
  const report = await readReport();
  await ok(
    call("PUT", `/findings/${report.findings[1].id}/tick`, {
      fixed: true,
      updatedAt: server.context.now().toISOString(),
    }),
  );
  expect(ticksOf(await readReport())).toEqual(ticksOf(report).with(1, true));

  const { revision, findings, withdrawn } = report;
  await server.correct(checkId, contents.uncitedQuotes, { revision });
  expect((await readReport()).findings).toMatchObject(
    contents.uncitedQuotes.map((_, at) => ({
      number: findings.length + withdrawn.length + at + 1,
      evidence: { verified: true },
    })),
  );

  await expect(server.createCheck({ orderRef: "BC-10011" })).rejects.toThrow(
    /order_exists/,
  );
  const again = await server.signIn("ponudjac@example.com");
  expect((await ok(again.call("GET", "/checks"))).checks).toHaveLength(1);

  for (const leaving of [call, again.call]) await ok(leaving("DELETE", "/me"));
  await removeDueObjects(server.context);
}

test("a correction checks 1.1's evidence again, and what nobody can see becomes unverified", async () => {
  const { restoredParts } = openRelease("1.1");
  const server = await startTestServer({ parts: await restoredParts() });
  onTestFinished(server.close);
  const { checks } = await ok(server.provider("GET", "/provider/checks"));
  for (const { id, report } of checks.filter(
    (one) => one.report && one.email,
  )) {
    const { body } = await server.provider(
      "GET",
      `/provider/checks/${id}/report`,
    );
    const open = body.findings.filter(
      (one) => one.category === "to_check" && !one.tick?.fixed,
    );
    expect(report.openToCheck).toBe(open.length);
  }

  const { id } = checks.find(({ orderRef }) => orderRef === "BC-11003");
  const before = await ok(
    server.provider("GET", `/provider/checks/${id}/report`),
  );
  // Upgraded once, and not at every read.
  const rows = await server.context.db.select().from(reports);
  expect(isOutdated(rows.find((row) => row.checkId === id))).toBe(false);
  const same = before.findings.map((finding) =>
    Object.fromEntries(
      ["number", ...Object.keys(aFinding())].map((field) => [
        field,
        finding[field],
      ]),
    ),
  );
  expect(await server.correct(id, same)).toMatchObject({
    revision: 2,
    changes: { changed: [] },
    unverified: [{ index: 0 }, { index: 2 }],
    findings: [false, true, false, true].map((verified) => ({
      tick: { fixed: true },
      evidence: { verified, ...(!verified && { boxes: [] }) },
    })),
  });
}, 120_000);

describe.each(VERSIONS)("release %s", { timeout: 300_000 }, (version) => {
  const release = openRelease(version);
  const { backup, recording, answerTo, clockAfterBackup } = release;
  const { sessions, answers, rowCounts, masterKey, reportId } = recording;
  const emptyPlace = async () => ({
    ...(await newPlace()),
    MASTER_KEY: masterKey,
  });
  const unmigratedPlace = async () =>
    unpackUnmigrated(await emptyPlace(), backup);
  const restoreThen = (env, path, options = {}) =>
    restoreAt(env, path, options, clockAfterBackup());
  const withServerThen = (env, use) =>
    withServer(env, use, { now: clockAfterBackup() });

  async function expectWhole(env) {
    await withServerThen(env, async (server) => {
      await expectExtracts(server, recording);
      await expectAnswers(server, recording);
      await expectToWorkOn(server, release);
    });
    expect(await storedKeys(env)).toEqual([MARKER_OBJECT]);
  }

  test("its database is migrated by the server, and is whole", async () => {
    await expectWhole(await unmigratedPlace());
  });

  test("a backup of its database migrates nothing, and restores whole into an empty one", async () => {
    const [env, fresh] = [await unmigratedPlace(), await emptyPlace()];
    const before = await everyRow(env);
    const path = await backupOf(env);
    expect(await everyRow(env)).toEqual(before);
    expect([
      levelOfBackup(path),
      await withStorage(env, ({ db }) => migrationLevelOf(db)),
    ]).toEqual([levelOfBackup(backup), levelOfBackup(backup)]);
    await restoreThen(fresh, path);
    await withServerThen(fresh, (server) => expectAnswers(server, recording));
  });

  test("its backup restores whole into an empty database", async () => {
    const env = await emptyPlace();
    expect(await restoreThen(env, backup)).toMatchObject({
      checks: rowCounts.checks,
      staysDeleted: { checks: 0, documents: 0 },
    });
    // Also the rows that no answer shows. The removal that was waiting has been done.
    const counts = { ...rowCounts, object_removals: 0 };
    for (const [table, rows] of Object.entries(await everyRow(env)))
      if (table in counts) expect(rows, table).toHaveLength(counts[table]);
    await expectWhole(env);
  });

  test("its backup restores over its database, and later restores bring back nothing that was deleted since", async () => {
    const upgraded = await unmigratedPlace();
    await restoreThen(upgraded, backup, { overwrite: true });
    const restored = await storedKeys(upgraded);
    const file = answers.find(
      ({ path, body }) => path.startsWith("/documents/") && body.sha256,
    );
    await withServerThen(upgraded, async (server) => {
      await expectAnswers(server, recording);
      await ok(server.as(sessions.second)("DELETE", "/me"));
      await ok(server.as(sessions.bidder)("DELETE", file.path));
      await removeDueObjects(server.context);
    });
    // Without pages drawn since, which a restore drops.
    const keys = (await storedKeys(upgraded)).filter((key) =>
      restored.includes(key),
    );

    async function expectToStayDeleted(env) {
      expect(await restoreThen(env, backup, { overwrite: true })).toMatchObject(
        {
          staysDeleted: { checks: 1, documents: 1 },
        },
      );
      expect(await storedKeys(env)).toEqual(keys);
      await withServerThen(env, async ({ signIn }) => {
        const left = await signIn("ponudjac@example.com");
        expect((await ok(left.call("GET", "/checks"))).checks).toEqual([]);
        const { call } = await signIn("ofertant@example.com");
        expect(await call("GET", file.path)).toMatchObject(
          refusal(410, "removed"),
        );
        const report = `/reports/${reportId}`;
        expect(await ok(call("GET", report))).toMatchObject({
          findings: answerTo(report).findings.map(({ tick }) => ({ tick })),
        });
      });
    }
    await expectToStayDeleted(upgraded);
    await expectToStayDeleted(await loseDatabase(upgraded));
  });
});
