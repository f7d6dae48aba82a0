import fc from "fast-check";
import { expect, test } from "vitest";
import { createQueue } from "./queue";

const OWNERS = ["bidder a", "bidder b", "bidder c", "check x", "check y"];

const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      owner: fc.constantFrom(...OWNERS),
      isLong: fc.boolean(),
    }),
  },
  { weight: 3, arbitrary: fc.record({ finish: fc.nat() }) },
  { weight: 1, arbitrary: fc.record({ abandon: fc.nat() }) },
);

const isGone = (job) => job.gone.signal.aborted;

/** Plays the steps and then finishes every job. The hooks see the jobs as they are at that moment. */
function play({ workers, room, steps }, { onStart, onFull, afterStep }) {
  const queue = createQueue(workers, room);
  const jobs = [];
  const those = (state) => jobs.filter((job) => job.state === state);
  const pick = (state, at) => those(state)[at % those(state).length];
  let starts = 0;

  function add({ owner, isLong }) {
    const isWaiting = owner.startsWith("bidder");
    const job = { owner, isWaiting, isLong: isLong || !isWaiting };
    Object.assign(job, { state: "waiting", cameAt: starts });
    job.gone = new AbortController();
    jobs.push(job);
    queue.add({
      caller: { owner, isWaiting, signal: job.gone.signal },
      isLong: job.isLong,
      start(worker, leave) {
        expect(job.state).toBe("waiting");
        onStart?.(job, worker, those, jobs);
        const startedAt = starts++;
        Object.assign(job, { state: "running", worker, leave, startedAt });
      },
      drop(reason) {
        expect(job.state).toBe("waiting");
        if (isGone(job)) expect(reason).toBe(job.gone.signal.reason);
        else onFull?.(job, those);
        job.state = "dropped";
      },
    });
  }

  function finish(job) {
    job.state = "done";
    job.leave();
  }

  for (const one of steps) {
    if (one.owner) add(one);
    else if ("finish" in one) {
      const job = pick("running", one.finish);
      if (job) finish(job);
    } else {
      pick("waiting", one.abandon)?.gone.abort();
    }
    afterStep?.(those);
  }
  while (those("running").length > 0) finish(those("running")[0]);
  expect(those("waiting")).toEqual([]);
}

function always(hooksFor) {
  const schedule = fc.record({
    workers: fc.integer({ min: 2, max: 4 }),
    room: fc.integer({ min: 1, max: 12 }),
    steps: fc.array(step, { minLength: 10, maxLength: 80, size: "max" }),
  });
  fc.assert(
    fc.property(schedule, (one) => play(one, hooksFor(one))),
    { seed: 20, numRuns: 200 },
  );
}

const of = (jobs, { owner }) => jobs.filter((job) => job.owner === owner);

test("a worker has one job, long work leaves one worker, and work without a caller never starts", () =>
  always(({ workers }) => ({
    onStart(job, worker, those) {
      expect(isGone(job)).toBe(false);
      expect(worker).toBeLessThan(workers);
      expect(those("running").map((one) => one.worker)).not.toContain(worker);
      if (job.isLong) expect(worker).toBeGreaterThan(0);
      const alike = of(those("running"), job).filter(
        ({ isLong }) => isLong === job.isLong,
      );
      expect(alike.length + 1).toBeLessThan(workers);
    },
  })));

test("a bidder's first brief job waits only for other brief work, and never beside a free worker", () =>
  always(({ workers }) => ({
    afterStep(those) {
      const running = those("running");
      const brief = running.filter(({ isLong }) => !isLong);
      for (const job of those("waiting")) {
        if (job.isLong || of(brief, job).length > 0) continue;
        expect(running).toHaveLength(workers);
        expect(brief).not.toEqual([]);
      }
    },
  })));

test("the provider's work never passes a bidder who has no worker", () =>
  always(() => ({
    onStart(job, _, those) {
      if (job.isWaiting) return;
      for (const other of those("waiting"))
        if (other.isWaiting)
          expect(of(those("running"), other)).not.toEqual([]);
    },
  })));

test("a bidder who has no worker is passed at most once by each other bidder", () =>
  always(() => ({
    onStart(job, _, those, jobs) {
      for (const other of those("waiting")) {
        const isUnserved = of(jobs, other).every(
          ({ startedAt }) => startedAt === undefined,
        );
        if (other.isLong || other.owner === job.owner || !isUnserved) continue;
        expect(
          of(jobs, job).filter(({ startedAt }) => startedAt >= other.cameAt),
        ).toEqual([]);
      }
    },
  })));

test("the queue is bounded, and only an owner with the most waiting is refused", () =>
  always(({ room }) => ({
    onFull(job, those) {
      const waiting = those("waiting");
      expect(waiting).toHaveLength(room + 1);
      expect(waiting.some(isGone)).toBe(false);
      expect(of(waiting, job).at(-1)).toBe(job);
      for (const other of waiting)
        expect(of(waiting, other).length).toBeLessThanOrEqual(
          of(waiting, job).length,
        );
    },
    afterStep: (those) =>
      expect(those("waiting").length).toBeLessThanOrEqual(room),
  })));

test("the last free worker is not for work ahead of need, nor for a second page", () => {
  const queue = createQueue(3, 10);
  const { signal } = new AbortController();
  const started = [];
  for (const owner of ["ahead", "greedy", "greedy", "more ahead", "other"]) {
    const isAhead = owner.endsWith("ahead");
    queue.add({
      caller: { owner, isWaiting: !isAhead, isAhead: () => isAhead, signal },
      isLong: isAhead,
      start: () => started.push(owner),
    });
  }
  expect(started).toEqual(["ahead", "greedy", "other"]);
});
