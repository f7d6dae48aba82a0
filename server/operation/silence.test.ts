// A paused service keeps its connections and answers nothing. The limits are short here, and a call
// that they do not end fails its test by never being answered.
import { once } from "node:events";
import { get } from "node:http";
import { buffer } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { isDatabaseOutage } from "../infra/database/outage";
import { openPostgres } from "../infra/database/postgres";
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
const DATABASE_LIMITS = { quietMs: 100, answerMs: 2_000 };

async function startOwn(start) {
  const service = await start();
  onTestFinished(service.stop);
  return service;
}

/** The address with a relay in front. */
async function relayed(address) {
  const url = new URL(address);
  const relay = await startRelay(url.port);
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

describe.runIf(HAS_SERVICES)("PostgreSQL", () => {
  test("while it is paused every call answers 503, service returns, and the server can stop", async () => {
    const postgres = await startOwn(startPostgres);
    const database = openPostgres(postgres.url, DATABASE_LIMITS);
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

  test("a query on a connection that died silently fails, and the next gets a new one", async () => {
    const { relay, url } = await relayed((await newDatabase()).DATABASE_URL);
    const { db, close } = openPostgres(url, DATABASE_LIMITS);
    onTestFinished(close);
    await db.execute(sql`select 1`);
    relay.killSilently();
    await expect(db.execute(sql`select 1`)).rejects.toSatisfy(isDatabaseOutage);
    expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
  });

  test("a query, and a wait for its lock, may outlast every limit", async () => {
    const { DATABASE_URL } = await newDatabase();
    const servers = [1, 2].map(() =>
      openPostgres(DATABASE_URL, DATABASE_LIMITS),
    );
    onTestFinished(async () => {
      for (const server of servers) await server.close();
    });
    const long = (tx) => tx.execute(sql`select pg_sleep(3)`);
    const results = await Promise.all([
      servers[0].transaction(long),
      ...servers.map(({ exclusively, db }) => exclusively(() => long(db))),
    ]);
    expect(results.map(({ rowCount }) => rowCount)).toEqual([1, 1, 1]);
  });
});

describe.runIf(HAS_SERVICES)("the bucket", () => {
  const openStore = async (endpoint, limits?) =>
    openS3Store(readSettings(await newBucket(endpoint)).s3, limits);

  test("while it is paused the calls that need it answer 503, service returns, and the server can stop", async () => {
    const storage = await startOwn(startObjectStorage);
    const objects = await openStore(storage.url, {
      quietMs: 100,
      answerMs: 2_000,
      recheckMs: 100,
    });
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

  test("60 slow downloads hold up nothing, and an abandoned one frees its socket", async () => {
    const { relay, url } = await relayed(process.env.TEST_S3_ENDPOINT);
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
