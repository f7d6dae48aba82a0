import { isFixed } from "@/services/ticks/overlay";
import { createTickQueue } from "@/services/ticks/queue";

const never = new Promise(() => {});

/** Lets everything run that waits for neither the network nor a timer. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/**
 * A phone or a browser tab around the app's real queue. Its calls wait in `world.packets` until the
 * test delivers or loses them, and its retries run only when the test says so.
 */
export function newDevice(world, report, storage = new Map()) {
  let app: { alive: boolean; retry?: () => void };

  const device = {
    storage,
    report,
    queue: undefined,
    online: true,
    storageFull: false,
    /** How far its clock is ahead of the server's. */
    skew: 0,
    /** How stale the server's time is by the time it arrives. */
    latency: 0,
    /** The app is killed just before this many more storage writes. */
    writesLeft: Number.POSITIVE_INFINITY,
    retryDelays: [],
    outdated: [],
    answers: [],

    get alive() {
      return app.alive;
    },
    retry: () => app.retry?.(),
    shows: (index) =>
      isFixed(device.report.findings[index], device.queue.changes.getState()),
    set: (index, fixed) =>
      device.queue.set(report.checkId, device.report.findings[index], fixed),

    async launch() {
      if (app) app.alive = false;
      app = { alive: true };
      device.writesLeft = Number.POSITIVE_INFINITY;
      device.queue = createTickQueue(partsFor(app));
      await device.queue.open();
      await settle();
    },
  };

  function partsFor(own) {
    const read =
      (step) =>
      async (...args) =>
        own.alive ? step(...args) : never;
    const write = (step) =>
      read((...args) => {
        if (--device.writesLeft > 0) return step(...args);
        own.alive = false;
        return never;
      });
    const connected = (step) =>
      read((...args) => {
        if (!device.online) throw new Error("Offline");
        return step(...args);
      });

    return {
      storage: {
        get: read((key) => storage.get(key) ?? null),
        entries: read(() => [...storage]),
        set: write((key, value) => {
          if (device.storageFull) throw new Error("Full");
          storage.set(key, value);
        }),
        remove: write((...keys) => keys.map((key) => storage.delete(key))),
      },
      transport: {
        serverTime: connected(() => ({
          now: world.now - device.latency,
          offset: -device.skew - device.latency,
        })),
        send: connected(
          (findingId, tick) =>
            new Promise((resolve, reject) => {
              const { id } = device.queue.changes.getState().get(findingId);
              const packet = {
                changeId: id,
                findingId,
                tick,
                sentAt: world.now,
                answer: (value) => own.alive && resolve(value),
                lose: () => own.alive && reject(new Error("Lost")),
              };
              world.packets.push(packet);
              world.sent.push(packet);
            }),
        ),
      },
      clock: {
        now: () => world.now + device.skew,
        later(run, ms) {
          if (ms < 1_000) return queueMicrotask(run);
          own.retry = run;
          device.retryDelays.push(ms);
          return () => delete own.retry;
        },
      },
      onAnswer: (_change, answer) => device.answers.push(answer),
      onOutdated: (checkId) => device.outdated.push(checkId),
    };
  }

  return device;
}
