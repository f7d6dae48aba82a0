import { afterEach, expect, test, vi } from "vitest";
import { REPORT_POLL_MS, SYNC_TIMEOUT_MS } from "@/constants/syncTimes";
import { createTickQueue } from "./queue";

afterEach(() => vi.useRealTimers());

/** When a tick made at 0 reaches the server, if each call begun before `backAt` fails after `failsAfter`. */
async function arrival(backAt, failsAfter) {
  vi.useFakeTimers({ now: 0 });
  const stored = new Map();
  let arrivedAt: number;
  const network = async () => {
    if (Date.now() >= backAt) return;
    await new Promise((_, reject) => setTimeout(reject, failsAfter));
  };
  const queue = createTickQueue({
    storage: {
      get: async (key) => stored.get(key) ?? null,
      entries: async () => [...stored],
      set: async (key, value) => void stored.set(key, value),
      remove: async (...keys) => keys.map((key) => stored.delete(key)),
    },
    transport: {
      serverTime: () => network().then(() => ({ now: Date.now(), offset: 0 })),
      async send(_id, tick) {
        arrivedAt = Date.now();
        return { ...tick, source: "app" };
      },
    },
    clock: {
      now: () => Date.now(),
      later(run, ms) {
        const timer = setTimeout(run, ms);
        return () => clearTimeout(timer);
      },
    },
    onAnswer() {},
    onOutdated() {},
  });
  await queue.open();
  await queue.set("check", { id: "finding", tick: null }, true);
  await vi.advanceTimersByTimeAsync(backAt + 60_000);
  return arrivedAt;
}

test.each([
  ["is refused at once", 0, 20_000],
  ["fails slowly", 4_000, 20_000],
  ["hangs", SYNC_TIMEOUT_MS, 20_000],
  ["hangs while the session is renewed", 20_000, 30_000],
])(
  "when a call %s, the other device's poll has the tick in time, whenever the connection returns",
  async (_, failsAfter, limit) => {
    for (let backAt = 150; backAt < 90_000; backAt += 1_000) {
      const sent = (await arrival(backAt, failsAfter)) - backAt;
      // The other device may be waiting for a poll that hangs as long.
      expect(Math.max(sent, failsAfter) + REPORT_POLL_MS).toBeLessThan(limit);
    }
  },
);
