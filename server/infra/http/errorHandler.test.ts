import { PassThrough } from "node:stream";
import { finished } from "node:stream/promises";
import Fastify from "fastify";
import { expect, onTestFinished, test, vi } from "vitest";
import { createLogger } from "../log";
import { createErrorHandler } from "./errorHandler";

test("a stream that ends early after a hang-up is not logged", async () => {
  const logs = [];
  const handler = vi.fn(
    createErrorHandler(createLogger({ write: (line) => logs.push(line) })),
  );
  const router = Fastify().setErrorHandler(handler);
  router.get("/", ({ socket }) => {
    socket.destroy();
    return finished(new PassThrough().destroy());
  });
  onTestFinished(() => router.close());
  await expect(
    fetch(await router.listen({ host: "127.0.0.1", port: 0 })),
  ).rejects.toThrow();
  await vi.waitUntil(() => handler.mock.calls.length > 0, 30_000);
  expect(logs).toEqual([]);
});
