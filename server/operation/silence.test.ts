// A paused service keeps its connections and answers nothing. A call that the limits do not end fails
// its test by never being answered. The tests wait at the same time, so each takes `expect` and
// `onTestFinished` from its own context.
import { once } from "node:events";
import { get } from "node:http";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { describe, test, vi } from "vitest";
import { isDatabaseOutage } from "../infra/database/outage";
import { BACKUP_LIMITS, openPostgres } from "../infra/database/postgres";
import { openS3Store } from "../infra/objects/s3";
import { readSettings } from "../infra/settings";
import {
  anOrder,
  fileForm,
  newEmail,
  ok,
  startTestServer,
} from "../testing/harness";
import { aPicture } from "../testing/installation";
import { startObjectStorage, startPostgres } from "../testing/privateServices";
import { startRelay } from "../testing/relay";
import { HAS_SERVICES, newBucket, newDatabase } from "../testing/services";

vi.setConfig({ testTimeout: 240_000, hookTimeout: 120_000 });

const SOON = { timeout: 60_000 };
const DATABASE_LIMITS = {
  connectMs: 2_000,
  statementMs: 2_000,
  idleInTransactionMs: 2_000,
};

async function startOwn(start, onTestFinished) {
  const service = await start();
  onTestFinished(service.stop);
  return service;
}

/** The address with a relay in front. */
async function relayed(address, onTestFinished) {
  const url = new URL(address);
  const relay = await startRelay(url.port, onTestFinished);
  url.port = relay.port;
  return { relay, url: url.href };
}

async function bidderWithFile(server, bytes) {
  const bidder = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email: bidder.email });
  const request = await server.requestDocument(id);
  const upload = (content) =>
    bidder.call(
      "POST",
      `/checks/${id}/requests/${request.id}/documents`,
      fileForm(content, "a.jpg", { more: true }),
    );
  const file = await ok(upload(bytes));
  return { ...bidder, upload, path: `/documents/${file.id}` };
}

const order = (server) =>
  server.provider("POST", "/provider/checks", anOrder());
const statuses = async (calls) =>
  (await Promise.all(calls)).map(({ status }) => status);

describe.runIf(HAS_SERVICES).concurrent("PostgreSQL", () => {
  test("while it is paused every call answers 503, service returns, and the server can stop", async ({
    expect,
    onTestFinished,
  }) => {
    const postgres = await startOwn(startPostgres, onTestFinished);
    const database = openPostgres(postgres.url);
    const server = await startTestServer({ parts: { database } });
    const bidder = await bidderWithFile(server, aPicture());
    const everything = () =>
      statuses([
        server.call("GET", "/health"),
        order(server),
        bidder.upload(aPicture()),
        // More than the pool has connections.
        ...Array.from({ length: 20 }, () => bidder.call("GET", "/checks")),
      ]);
    await everything();

    postgres.pause();
    expect(new Set(await everything())).toEqual(new Set([503]));
    postgres.unpause();
    await expect
      .poll(async () => new Set(await everything()), SOON)
      .toEqual(new Set([200, 201]));

    postgres.pause();
    await server.close();
  });

  test("a query on a connection that died silently fails, and the next gets a new one", async ({
    expect,
    onTestFinished,
  }) => {
    const { DATABASE_URL } = await newDatabase();
    const { relay, url } = await relayed(DATABASE_URL, onTestFinished);
    const { db, close } = openPostgres(url, DATABASE_LIMITS);
    onTestFinished(close);
    await db.execute(sql`select 1`);
    relay.killSilently();
    await expect(db.execute(sql`select 1`)).rejects.toSatisfy(isDatabaseOutage);
    expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
  });

  test("a transaction that timed out is not handed to the next caller", async ({
    expect,
    onTestFinished,
  }) => {
    const postgres = await startOwn(startPostgres, onTestFinished);
    const { db, transaction, close } = openPostgres(postgres.url, {
      statementMs: 2_000,
    });
    onTestFinished(close);
    await db.execute(sql`create table written ()`);
    const backend = async () =>
      (await db.execute(sql`select pg_backend_pid() as pid`)).rows[0].pid;

    for (const pausedBefore of ["begin", "insert"]) {
      const pid = await backend();
      if (pausedBefore === "begin") postgres.pause();
      await expect(
        transaction((tx) => {
          postgres.pause();
          return tx.execute(sql`insert into written default values`);
        }).finally(postgres.unpause),
      ).rejects.toSatisfy(isDatabaseOutage);
      expect(await backend()).not.toBe(pid);
      expect((await db.execute(sql`select from written`)).rowCount).toBe(0);
    }
  });

  test("a call's statement is cancelled, while a start, a migration and a backup outlast the limits", async ({
    expect,
    onTestFinished,
  }) => {
    const { DATABASE_URL } = await newDatabase();
    const [first, second, backup] = [{}, {}, BACKUP_LIMITS].map((limits) =>
      openPostgres(DATABASE_URL, { ...DATABASE_LIMITS, ...limits }),
    );
    for (const { close } of [first, second, backup]) onTestFinished(close);
    await first.migrate();
    const long = (tx) => tx.execute(sql`select pg_sleep(3)`);
    let migration: unknown;
    await Promise.all([
      expect(long(first.db)).rejects.toSatisfy(isDatabaseOutage),
      first.exclusively(() => sleep(3_000)),
      second.exclusively(() => sleep(3_000)),
      backup.transaction(async (tx) => {
        await tx.execute(sql`lock drizzle.__drizzle_migrations`);
        migration = second.migrate();
        await long(tx);
        await sleep(3_000);
      }),
    ]);
    await migration;
  });
});

describe.runIf(HAS_SERVICES).concurrent("the bucket", () => {
  const openStore = async (endpoint) =>
    openS3Store(readSettings(await newBucket(endpoint)).s3);

  test("while it is paused the calls that need it answer 503, service returns, and the server can stop", async ({
    expect,
    onTestFinished,
  }) => {
    const storage = await startOwn(startObjectStorage, onTestFinished);
    const objects = await openStore(storage.url);
    const server = await startTestServer({ parts: { objects } });
    const bidder = await bidderWithFile(server, aPicture());
    await objects.put("large", aPicture(30_000_000));
    const halfRead = await objects.get("large");
    const everything = () =>
      statuses([
        order(server),
        bidder.upload(aPicture()),
        bidder.upload(aPicture(12_000_000)),
        bidder.call("GET", bidder.path),
        bidder.call("GET", "/checks"),
      ]);

    storage.pause();
    const [answers] = await Promise.all([
      everything(),
      expect(buffer(halfRead)).rejects.toMatchObject({
        body: { code: "unavailable" },
      }),
    ]);
    expect(answers).toEqual([503, 503, 503, 503, 200]);
    storage.unpause();
    await expect.poll(everything, SOON).toEqual([201, 201, 201, 200, 200]);

    storage.pause();
    expect((await order(server)).status).toBe(503);
    await server.close();
  });

  test("60 slow downloads hold up nothing, and an abandoned one frees its socket", async ({
    expect,
    onTestFinished,
  }) => {
    const { relay, url } = await relayed(
      process.env.TEST_S3_ENDPOINT,
      onTestFinished,
    );
    const objects = await openStore(url);
    const server = await startTestServer({ parts: { objects } });
    onTestFinished(server.close);
    const picture = aPicture(20_000_000);
    const bidder = await bidderWithFile(server, picture);
    const headers = { authorization: `Bearer ${bidder.accessToken}` };
    const open = (path) =>
      get(server.url + path, { headers, agent: false }).on("error", () => {});

    const [kept, ...abandoned] = await Promise.all(
      Array.from(
        { length: 60 },
        async () => (await once(open(bidder.path), "response"))[0],
      ),
    );
    expect(relay.open()).toBeGreaterThanOrEqual(60);
    const { id } = await ok(order(server));
    await ok(bidder.upload(aPicture()));
    await server.publish(id);

    for (const download of abandoned) download.destroy();
    // These go before their answer has begun.
    for (let n = 0; n < 20; n++) {
      const download = open(bidder.path);
      await once(download, "finish");
      download.destroy();
    }
    expect((await buffer(kept)).equals(picture)).toBe(true);
    // A few stay, idle, for the next calls.
    await expect.poll(relay.open, SOON).toBeLessThan(5);
  });
});
