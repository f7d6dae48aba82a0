import { once } from "node:events";
import {
  cpSync,
  existsSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { describe, expect, test, vi } from "vitest";
import { refuseUnsafeStart } from "../infra/settings";
import { embedded, withServer } from "../testing/backups";
import { fileForm, newEmail, ok } from "../testing/client";
import { copyEmptyDatabase } from "../testing/emptyDatabase";
import {
  aPicture,
  contentOf,
  expectRefusal,
  launchServer,
  newDataDir,
  newFolder,
  newSecrets,
  serve,
  storedKeys,
  withStorage,
} from "../testing/installation";
import { freePort } from "../testing/privateServices";

vi.setConfig({ testTimeout: 240_000 });
const SOON = { timeout: 60_000, interval: 5 };

describe("settings", () => {
  test("production names all that is missing, and writes nothing", async () => {
    const env = { ...newDataDir(), NODE_ENV: "production" };
    await expectRefusal(
      env,
      /DATABASE_URL, SMTP_URL, MAIL_FROM, MASTER_KEY, PROVIDER_TOKEN, TRUST_PROXY, S3_ENDPOINT.*STORAGE_COUNTRY, PROVIDER_NAME, SUPPORT_EMAIL/,
    );
    expect(existsSync(env.DATA_DIR)).toBe(false);
  });

  test("listening beyond loopback needs the same, and points to the stand-in", () => {
    for (const HOST of ["0.0.0.0", "::", "192.168.1.5"])
      expect(() => refuseUnsafeStart({ HOST })).toThrow(
        /DATABASE_URL.*HOST=0.0.0.0 npm run stand-in/,
      );
    for (const HOST of ["localhost", "::1", "127.0.0.1"])
      expect(() => refuseUnsafeStart({ HOST })).not.toThrow();
  });

  test("a fault in a setting is one line that names it", async () => {
    const file = join(newFolder(), "file");
    writeFileSync(file, "");
    const closed = `127.0.0.1:${await freePort()}`;
    const apns = { APNS_KEY_ID: "A", APNS_TEAM_ID: "B", APNS_TOPIC: "c" };
    const s3 = {
      S3_REGION: "eu",
      S3_BUCKET: "b",
      S3_ACCESS_KEY_ID: "a",
      S3_SECRET_ACCESS_KEY: "s",
    };
    for (const [env, message] of [
      [{ STORAGE_COUNTRY: "RS" }, /^STORAGE_COUNTRY: .*EU/],
      [
        { DATABASE_URL: `postgres://${closed}/none` },
        /ECONNREFUSED.*DATABASE_URL/,
      ],
      [{ ...s3, S3_ENDPOINT: `http://${closed}` }, /ECONNREFUSED.*S3_/],
      [{ ...apns, APNS_KEY_FILE: file }, /^APNS_KEY_FILE/],
      [{ DATA_DIR: file }, /^Cannot use .*ENOTDIR/],
    ]) {
      const folder = newDataDir();
      await expectRefusal({ ...folder, ...env }, message);
      expect(existsSync(folder.DATA_DIR)).toBe(false);
    }
  });
});

describe("a data folder", () => {
  test("survives kills during its first start and later, and admits one server", async () => {
    const env = { ...newDataDir(), PROVIDER_TOKEN: "token" };
    for (const sign of [
      "database.part/global",
      "master-key",
      "objects/installation.json",
    ]) {
      const starting = launchServer(env);
      await vi.waitUntil(() => existsSync(join(env.DATA_DIR, sign)), SOON);
      await starting.stop("SIGKILL");
    }
    const first = await serve(env);
    const { id } = await first.createCheck();
    expect(statSync(env.DATA_DIR).mode & 0o777).toBe(0o700);
    await expectRefusal(env, /Another process is using/);

    await first.stop("SIGKILL");
    const second = await serve(env);
    await ok(second.provider("GET", `/provider/checks/${id}`));
  });

  test("refuses what does not belong to it, and an empty or older database removes nothing", async () => {
    const env = embedded();
    const database = join(env.DATA_DIR, "database");
    const older = join(newFolder(), "database");
    await copyEmptyDatabase(env.DATA_DIR);
    await withServer(env, async () => {});
    cpSync(database, older, { recursive: true });
    await withServer(env, async ({ attach, createCheck }) =>
      attach((await createCheck()).id, aPicture(), "a.jpg"),
    );

    async function expectWrongKeysRefused() {
      const before = contentOf(env.DATA_DIR);
      await expectRefusal({ DATA_DIR: env.DATA_DIR }, /^Set MASTER_KEY/);
      await expectRefusal({ ...env, ...newSecrets() }, /^MASTER_KEY is not/);
      expect(contentOf(env.DATA_DIR)).toEqual(before);
    }
    await expectWrongKeysRefused();

    const other = newDataDir();
    cpSync(database, join(other.DATA_DIR, "database"), { recursive: true });
    await expectRefusal(other, /different installations/);
    expect(readdirSync(other.DATA_DIR).sort()).toEqual(["database", "lock"]);

    const keys = await storedKeys(env);
    expect(keys).toHaveLength(4);
    rmSync(database, { recursive: true });
    await expectWrongKeysRefused();
    await withServer(env, async () => {});
    rmSync(database, { recursive: true });
    cpSync(older, database, { recursive: true });
    await withServer(env, async () => {});
    expect(await storedKeys(env)).toEqual(keys);

    await withStorage(env, ({ db }) =>
      db.execute(
        sql`update drizzle.__drizzle_migrations set created_at = created_at + 1`,
      ),
    );
    await expectRefusal(env, /newer version/);
  });
});

test("shutdown lets a running upload finish", async () => {
  const env = { ...newDataDir(), ...newSecrets() };
  await copyEmptyDatabase(env.DATA_DIR);
  const server = await serve(env);
  const { id } = await server.createCheck({ email: newEmail() });
  const form = new Response(fileForm(aPicture(500_000), "a.jpg"));
  const body = Buffer.from(await form.arrayBuffer());
  const upload = request(`${server.url}/provider/checks/${id}/documents`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${env.PROVIDER_TOKEN}`,
      "content-type": form.headers.get("content-type"),
    },
  });
  upload.write(body.subarray(0, 100_000));
  await vi.waitUntil(
    () => existsSync(join(env.DATA_DIR, "objects/files")),
    SOON,
  );

  const stopped = server.stop();
  await vi.waitUntil(
    () =>
      fetch(`${server.url}/health`).then(
        () => false,
        () => true,
      ),
    SOON,
  );
  upload.end(body.subarray(100_000));
  const [answer] = await once(upload, "response");
  expect(await json(answer)).toMatchObject({ sizeBytes: 500_004 });
  expect(await stopped).toBe(0);
});

test("a demo that is stopped while it loads its samples finishes them first", async () => {
  const env = { ...newDataDir(), ...newSecrets() };
  await copyEmptyDatabase(env.DATA_DIR);
  const demo = launchServer(env, ["demo"]);
  await vi.waitUntil(
    () => existsSync(join(env.DATA_DIR, "objects/keys")),
    SOON,
  );
  expect(await demo.stop("SIGINT")).toBe(0);
  const { checks } = await ok(
    (await serve(env)).provider("GET", "/provider/checks"),
  );
  expect(new Set(checks.map(({ status }) => status)).size).toBe(4);
});
