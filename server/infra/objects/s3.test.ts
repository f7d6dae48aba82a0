import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setTimeout as pace } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { readSettings } from "../settings";
import { openObjectStore } from "../storage";
import { openS3Store } from "./s3";

const UNAVAILABLE = { body: { code: "unavailable" } };
const SOON = { timeout: 30_000 };
const content = randomBytes(24_000_000);

/** Settings for a bucket on loopback that answers as told. */
async function startBucket(answer, env = {}) {
  const server = createServer(answer).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close().closeAllConnections());
  return readSettings({
    S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
    S3_REGION: "eu-test",
    S3_BUCKET: "test",
    S3_ACCESS_KEY_ID: "test",
    S3_SECRET_ACCESS_KEY: "test",
    ...env,
  });
}

const openStore = async (answer, silenceMs?) =>
  openS3Store((await startBucket(answer)).s3, silenceMs);

/** It drops the connection of so many writes. */
async function openFlakyStore(failures) {
  const written = [];
  const store = await openStore(async (request, response) => {
    if (failures-- > 0)
      return request.once("data", () => request.socket.destroy());
    written.push(await buffer(request));
    response.end();
  });
  return { store, written };
}

test("a stream is sent again whole after a dropped connection", async () => {
  const { store, written } = await openFlakyStore(1);
  await store.put("files/one", Readable.from([content]));
  expect(written.map((bytes) => bytes.equals(content))).toEqual([true]);
});

test("a store that keeps failing is reported as unavailable", async () => {
  const { store } = await openFlakyStore(Number.POSITIVE_INFINITY);
  await expect(
    store.put("files/one", Readable.from([content])),
  ).rejects.toMatchObject(UNAVAILABLE);
});

test("a slow write and a reader that rests both outlast the limit on silence", async () => {
  const silenceMs = 2_000;
  const written = [];
  const store = await openStore(async (request, response) => {
    if (request.method !== "PUT") return response.end(content);
    let bytes = 0;
    for await (const { length } of request) {
      bytes += length;
      await pace((length / content.length) * silenceMs * 1.5);
    }
    written.push(bytes);
    response.end();
  }, silenceMs);
  const resting = await store.get("files/one");
  await once(resting, "readable");
  await store.put("files/two", Readable.from([content]));
  expect(written).toEqual([content.length]);
  expect((await buffer(resting)).equals(content)).toBe(true);
});

test("an object that is closed unread gives up its socket", async () => {
  let socket: unknown;
  const store = await openStore((request, response) => {
    ({ socket } = request);
    response.end(content);
  });
  (await store.get("files/one")).destroy();
  await expect.poll(() => socket.destroyed, SOON).toBe(true);
});

test.each(["stalls", "is cut"])(
  "an object that %s fails its reader",
  async (fault) => {
    let socket: unknown;
    const store = await openStore((request, response) => {
      ({ socket } = request);
      response.write("half");
    }, 1_000);
    const half = await store.get("files/one");
    if (fault === "is cut") await once(socket.end(), "close");
    await expect(buffer(half)).rejects.toMatchObject(UNAVAILABLE);
  },
);

test("calls in a queue do not each sit out a silence, and service returns", async () => {
  let held = 0;
  let paused = true;
  const store = await openStore(
    (_request, response) => (paused ? held++ : response.end()),
    500,
  );
  for (let call = 0; call < 10; call++)
    await expect(store.get("files/one")).rejects.toMatchObject(UNAVAILABLE);
  expect(held).toBeLessThan(3);
  paused = false;
  await vi.waitFor(() => store.remove("files/one"), SOON);
});

test("a call that hangs while the store answers others fails alone", async () => {
  const store = await openStore(
    ({ method }, response) => method === "GET" || response.end(),
    2_000,
  );
  let failure: unknown;
  store.get("files/one").catch((error) => {
    failure = error;
  });
  while (!failure) await pace(50).then(() => store.remove("files/two"));
  await store.remove("files/two");
  expect(failure).toMatchObject(UNAVAILABLE);
});

test("keys are listed over several pages", async () => {
  const store = await openStore(({ url }, response) => {
    const [key, more] = url.includes("continuation-token=next")
      ? ["b", ""]
      : ["a", "<NextContinuationToken>next</NextContinuationToken>"];
    response.end(
      `<ListBucketResult><Contents><Key>${key}</Key></Contents>${more}</ListBucketResult>`,
    );
  });
  expect(await Readable.from(store.keys()).toArray()).toEqual(["a", "b"]);
});

const DENIED = [403, "<Error><Code>AccessDenied</Code></Error>"];
const NO_BUCKET = [404, "<Error><Code>NoSuchBucket</Code></Error>"];
const VERSIONED = [
  200,
  "<VersioningConfiguration><Status>Suspended</Status></VersioningConfiguration>",
];

test.each([
  [DENIED, "", "serve", /AccessDenied.*S3_UNVERSIONED=confirmed/],
  [DENIED, "", "restore", /S3_UNVERSIONED=confirmed/],
  [DENIED, "confirmed", "serve", /^opened$/],
  [DENIED, "", "backup", /^opened$/],
  [VERSIONED, "confirmed", "serve", /has versioning/],
  [VERSIONED, "", "backup", /^opened$/],
  [NO_BUCKET, "confirmed", "serve", /cannot be read \(NoSuchBucket/],
])(
  "versioning answered with %j, S3_UNVERSIONED=%s, for %s: %s",
  async ([status, body], S3_UNVERSIONED, purpose, outcome) => {
    const settings = await startBucket(
      (_request, response) => response.writeHead(status).end(body),
      { S3_UNVERSIONED },
    );
    expect(
      await openObjectStore(settings, purpose).then(
        () => "opened",
        ({ message }) => message,
      ),
    ).toMatch(outcome);
  },
);
