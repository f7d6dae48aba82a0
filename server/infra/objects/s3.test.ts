import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setTimeout as pace } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../settings";
import { openObjectStore } from "../storage";
import { openS3Store } from "./s3";

const UNAVAILABLE = { body: { code: "unavailable" } };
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

const openStore = async (answer, limits?) =>
  openS3Store((await startBucket(answer)).s3, limits);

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
  const store = await openStore(
    async (request, response) => {
      if (request.method !== "PUT") return response.end(content);
      let bytes = 0;
      for await (const { length } of request) {
        bytes += length;
        await pace((length / content.length) * silenceMs * 1.5);
      }
      written.push(bytes);
      response.end();
    },
    { quietMs: silenceMs, longestSilenceMs: 0 },
  );
  const resting = await store.get("files/one");
  await once(resting, "readable");
  await store.put("files/two", Readable.from([content]));
  expect(written).toEqual([content.length]);
  expect((await buffer(resting)).equals(content)).toBe(true);
});

test("an object that nobody reads gives up its socket", async () => {
  let socket: unknown;
  const store = await openStore(
    (request, response) => {
      ({ socket } = request);
      response.end(content);
    },
    { unreadMs: 50 },
  );
  const unread = await store.get("files/one");
  await expect.poll(() => socket.destroyed).toBe(true);
  await expect(buffer(unread)).rejects.toMatchObject(UNAVAILABLE);
});

test("after one silence, calls fail untried until the store answers", async () => {
  const held = [];
  let paused = true;
  const store = await openStore(
    (_request, response) => (paused ? held.push(response) : response.end()),
    { quietMs: 200, answerMs: 1_500, recheckMs: 20 },
  );
  for (let call = 0; call < 10; call++)
    await expect(store.get("files/one")).rejects.toMatchObject(UNAVAILABLE);
  await expect
    .poll(() => held.map(({ req }) => req.method))
    .toEqual(["GET", "HEAD", "HEAD"]);
  paused = false;
  held[2].end();
  await expect
    .poll(() => store.remove("files/one").then(() => "removed"))
    .toBe("removed");
});

test("a silent call goes on while the store answers others, but not for ever", async () => {
  const held = [];
  const answer = (request, response) => {
    held.push(response);
    if (request.method === "HEAD") response.end();
  };
  const patient = await openStore(answer, { quietMs: 100 });
  const removal = patient.remove("files/one");
  await expect.poll(() => held.length, { timeout: 30_000 }).toBeGreaterThan(3);
  held.find(({ req }) => req.method === "DELETE").end();
  await removal;

  const hasty = await openStore(answer, { quietMs: 20, longestSilenceMs: 100 });
  await expect(hasty.remove("files/one")).rejects.toMatchObject(UNAVAILABLE);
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
