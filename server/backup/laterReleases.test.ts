import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { TABLE_FATES } from "../account/tableFates";
import { rowsOf } from "../infra/database/catalog";
import {
  aBidderWithReport,
  backupOf,
  everyRow,
  expectWhole,
  newPlace,
  restoreAt,
  secrets,
  withServer,
} from "../testing/backups";
import { ok } from "../testing/client";
import { newDataDir, storedKeys, withStorage } from "../testing/installation";
import { withLaterMigration } from "../testing/migrations";

vi.setConfig({ testTimeout: 300_000 });

/** Written as drizzle-kit writes them. */
const NEXT_RELEASE = [
  `CREATE TYPE "public"."later_kind" AS ENUM('scan', 'sheet')`,
  `ALTER TABLE "checks" ADD COLUMN "later_kind" "later_kind" DEFAULT 'scan' NOT NULL`,
  `ALTER TABLE "checks" ADD COLUMN "later_lower" text GENERATED ALWAYS AS (lower("order_ref")) STORED`,
  `CREATE TABLE "a_later_one" ("id" bigserial PRIMARY KEY, "check_id" uuid REFERENCES "public"."checks" ON DELETE cascade,
    "user_id" uuid REFERENCES "public"."users" ON DELETE cascade, "text_storage_key" text)`,
  `INSERT INTO "a_later_one" ("check_id") SELECT "id" FROM "checks", generate_series(1, 2500)`,
  `CREATE TABLE "later_preferences" ("user_id" uuid REFERENCES "public"."users" ON DELETE cascade, "language" text)`,
];

const query = (env, text) =>
  withStorage(env, ({ db }) => rowsOf(db, sql.raw(text)));

test("the next release restores today's backup to what migrating would have made, and today's refuses the next one's", async () => {
  const [env, fresh] = [await newPlace(), await newPlace()];
  const account = await withServer(env, aBidderWithReport);
  const path = await backupOf(env);

  const newer = await withLaterMigration(NEXT_RELEASE, async () => {
    await withServer(env, async () => {});
    const migrated = await everyRow(env);
    expect(migrated.a_later_one).toHaveLength(2500);
    await restoreAt(fresh, path);
    expect(await everyRow(fresh)).toEqual(migrated);
    await query(fresh, "insert into a_later_one default values");
    await restoreAt(env, path, { overwrite: true });
    expect(await everyRow(env)).toEqual(migrated);
    await withServer(env, (server) => expectWhole(server.as(account), account));
    return backupOf(env);
  });

  const elsewhere = { ...secrets, ...newDataDir() };
  await expect(restoreAt(elsewhere, newer)).rejects.toThrow(
    /made by a newer version of bidcheck\. Upgrade to \d/,
  );
  expect(existsSync(elsewhere.DATA_DIR)).toBe(false);
});

test("later tables and objects need only their line among the fates", () =>
  withLaterMigration(NEXT_RELEASE, async () => {
    TABLE_FATES.later_preferences = ["kept", "follows"];
    onTestFinished(() => void delete TABLE_FATES.later_preferences);
    const [env, fresh] = [await newPlace(), await newPlace()];
    const key = `texts/${randomUUID()}`;
    const leaving = await withServer(env, async (server) => {
      const { check } = await aBidderWithReport(server);
      const { db, objects } = server.context;
      const leaving = await server.signIn("leaving@example.com");
      await objects.put(key, Buffer.from("text"));
      for (const statement of [
        `insert into a_later_one (check_id, text_storage_key) select '${check.id}', '${key}' from generate_series(1, 4500)`,
        `insert into a_later_one (check_id, user_id) select '${check.id}', id from users`,
        "insert into later_preferences select id, 'ro' from users",
      ])
        await db.execute(statement);
      return leaving;
    });
    const path = await backupOf(env);
    await restoreAt(fresh, path);
    expect(await everyRow(fresh)).toEqual(await everyRow(env));
    expect(await storedKeys(fresh)).toContain(key);

    // What hangs on an account stays as it is now.
    await withServer(env, async ({ as, context }) => {
      await ok(as(leaving)("DELETE", "/me"));
      await context.db.execute("update later_preferences set language = 'sr'");
    });
    const before = await everyRow(env);
    await restoreAt(env, path, { overwrite: true });
    expect(await everyRow(env)).toEqual(before);

    await withStorage(env, ({ objects }) => objects.remove(key));
    await expect(restoreAt(env, path, { overwrite: true })).rejects.toThrow(
      /lacks 1 of/,
    );
  }));

test("a migration that fails on the backup's rows leaves the installation as it was", async () => {
  const env = await newPlace();
  const { check } = await withServer(env, aBidderWithReport);
  const path = await backupOf(env);
  await withServer(env, aBidderWithReport);
  await query(env, `update checks set tender_ref = 'new'`);
  const refusingOldRows = [
    `ALTER TABLE "checks" ADD CHECK ("tender_ref" <> '${check.tenderRef}')`,
  ];
  const state = async () => [await everyRow(env), await storedKeys(env)];
  const before = await state();

  await withLaterMigration(refusingOldRows, async () => {
    await expect(restoreAt(env, path, { overwrite: true })).rejects.toThrow(
      /ADD CHECK/,
    );
  });
  expect(await state()).toEqual(before);
  expect(
    await query(env, "select from pg_namespace where nspname ~ 'restore'"),
  ).toEqual([]);
});
