import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { openS3Store } from "./s3";

/** A bucket on loopback that drops the connection of so many writes. */
async function openFlakyStore(failures) {
  const written = [];
  const server = createServer(async (request, response) => {
    if (request.method === "GET")
      return response.end("<VersioningConfiguration/>");
    if (failures-- > 0)
      return request.once("data", () => request.socket.destroy());
    written.push(await buffer(request));
    response.end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const store = await openS3Store({
    endpoint: `http://127.0.0.1:${server.address().port}`,
    region: "eu-test",
    bucket: "test",
    accessKeyId: "test",
    secretAccessKey: "test",
  });
  onTestFinished(() => {
    store.close();
    server.close();
  });
  return { store, written };
}

const content = randomBytes(8_000_000);

test("a stream is sent again whole after a dropped connection", async () => {
  const { store, written } = await openFlakyStore(1);
  await store.put("files/one", Readable.from([content]));
  expect(written.map((bytes) => bytes.equals(content))).toEqual([true]);
});

test("a store that keeps failing is reported as unavailable", async () => {
  const { store } = await openFlakyStore(Number.POSITIVE_INFINITY);
  await expect(
    store.put("files/one", Readable.from([content])),
  ).rejects.toMatchObject({ body: { code: "unavailable" } });
});
