import fc from "fast-check";
import { expect, test } from "vitest";
import { pendingIn } from "@/services/ticks/change";
import { settle } from "./device";
import { worldSuite } from "./world";

const SCHEDULES = 500;
const FINDINGS = 2;
// Longer than any latency, so that the order of two steps can be told from their stamps.
const STEP_MS = 10;
const HOUR = 3_600_000;

const world = worldSuite();

const skew = fc.constantFrom(0, 90, -HOUR, HOUR, 8_760 * HOUR, -8_760 * HOUR);
const WEIGHTS = {
  toggle: 6,
  deliver: 3,
  delayReply: 1,
  loseReply: 2,
  duplicate: 1,
  straggler: 2,
  retry: 2,
  refresh: 1,
  switchNetwork: 2,
  restart: 1,
  killAtWrite: 1,
  setClock: 1,
  correct: 1,
};
const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, n]) => Array(n).fill(kind)),
  ),
  who: fc.nat(2),
  pick: fc.nat(11),
  skew,
});
const schedule = fc.record({
  phones: fc.array(fc.record({ skew, latency: fc.nat(3) }), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(step, { minLength: 8, maxLength: 28, size: "max" }),
});

const take = (list, pick) => list.splice(pick % (list.length || 1), 1)[0];
const sendsOf = ({ id }) => world.sent.filter((call) => call.changeId === id);
const stampOf = (intent) => Date.parse(sendsOf(intent)[0]?.tick.updatedAt);

const otherAdvice = () => ({ recommendation: `Sfatul de la ${world.now}` });
/** What a reviewer does to one finding, and whether a tick on it still counts afterwards. */
const CORRECTIONS = [
  [() => ({ title: `Titlul de la ${world.now}` }), true],
  [() => ({ ...otherAdvice(), keepTick: true }), true],
  [
    ({ category }) => ({
      category: category === "to_check" ? "rejection_risk" : "to_check",
      keepTick: true,
    }),
    true,
  ],
  [otherAdvice, false],
  [otherAdvice, false],
  [() => ({ number: null }), false],
];

/** Corrects one finding, and turns the list around. */
async function correct(report, pick) {
  const { checkId, revision, findings } = await world.load(report);
  const [change, keepsTick] = CORRECTIONS[Math.floor(pick / FINDINGS)];
  const drafts = findings.map(
    ({ number, category, title, recommendation }) => ({
      number,
      category,
      title,
      recommendation,
    }),
  );
  const index = pick % FINDINGS;
  Object.assign(drafts[index], change(drafts[index]));
  const corrected = await world.server.correct(checkId, drafts.toReversed(), {
    revision,
  });
  corrected.findings.toReversed().forEach(({ id, tick }, at) => {
    const kept = keepsTick || at !== index;
    expect(id === findings[at].id).toBe(kept);
    expect(tick).toEqual(kept ? findings[at].tick : null);
  });
}

/** Plays a schedule, then mends the network. Returns what the users did, oldest first. */
async function play(devices, steps, report) {
  const intents = [];
  /** Replies, copies and reports that are still on their way. */
  const stragglers = [];

  const onPacket = (handle) => (_device, pick) => {
    const packet = take(world.packets, pick);
    return packet && handle(packet);
  };
  const actions = {
    toggle(device, pick) {
      const index = pick % FINDINGS;
      const { id: findingId, tick: seen } = device.report.findings[index];
      const fixed = !device.shows(index);
      const stored = device.set(index, fixed);
      expect(device.shows(index)).toBe(fixed);
      const { id } = device.queue.changes.getState().get(findingId);
      const intent = { id, device, findingId, fixed, seen, at: world.now };
      void stored.then(() => intents.push(intent));
    },
    deliver: onPacket(async (call) => call.answer(await world.reach(call))),
    delayReply: onPacket(async (call) => {
      const reply = await world.reach(call);
      stragglers.push(() => call.answer(reply));
    }),
    loseReply: onPacket((call) => world.reach(call).then(call.lose)),
    // The sender times out and tries again, while its first copy may still arrive.
    duplicate: onPacket((call) => {
      call.lose();
      stragglers.push(() => world.reach(call));
    }),
    straggler: (_device, pick) => take(stragglers, pick)?.(),
    retry: (device) => void device.retry(),
    async refresh(device, pick) {
      const loaded = await world.load(report);
      const arrive = () => {
        if (loaded.tickVersion > device.report.tickVersion) {
          device.report = loaded;
        }
      };
      if (pick % 2) arrive();
      else stragglers.push(arrive);
    },
    switchNetwork(device) {
      device.online = !device.online;
      if (device.online) void device.queue.flush();
    },
    correct: (_device, pick) => correct(report, pick),
    restart: (device) => device.launch(),
    killAtWrite(device, pick) {
      device.writesLeft = 1 + (pick % 3);
    },
    setClock(device, _pick, to) {
      device.skew = to;
      for (const intent of intents) {
        if (intent.device === device && !stampOf(intent)) intent.blurred = true;
      }
    },
  };

  for (const { kind, who, pick, skew } of steps) {
    world.now += STEP_MS;
    await actions[kind](devices[who], pick, skew);
    await settle();
    for (const device of devices) if (!device.alive) await device.launch();
  }

  world.now += STEP_MS;
  for (const device of devices) {
    device.online = true;
    device.writesLeft = Number.POSITIVE_INFINITY;
  }
  await world.deliverAll();
  for (const arrive of stragglers) await arrive();
  await world.deliverAll();
  for (const device of devices) void device.retry();
  await world.deliverAll();
  return intents;
}

function expectNothingLost(intents, devices, { id, tick }, before) {
  const onFinding = intents.filter((intent) => intent.findingId === id);
  for (const device of devices) {
    const last = onFinding.findLast((intent) => intent.device === device);
    if (!last) continue;
    expect(sendsOf(last)).not.toEqual([]);
    expect(Date.parse(tick.updatedAt)).toBeGreaterThanOrEqual(stampOf(last));
  }
  if (onFinding.length === 0) {
    // Above all, no tick on the old advice has closed the new.
    const earlier = before.findings.find((finding) => finding.id === id);
    return expect(tick).toEqual(earlier?.tick ?? null);
  }
  const winners = world.sent.filter(
    (call) => call.findingId === id && call.tick.updatedAt === tick.updatedAt,
  );
  expect(winners.map((call) => call.tick.fixed)).toContain(tick.fixed);
  // Unless a clock was changed under an unsent tick, the last one in real time wins.
  if (!onFinding.some((intent) => intent.blurred)) {
    expect(tick.fixed).toBe(onFinding.at(-1).fixed);
  }
}

function expectSoundStamp(intent) {
  const [first, ...retries] = sendsOf(intent);
  if (!first) return;
  for (const retry of retries) expect(retry.tick).toEqual(first.tick);
  expect(stampOf(intent)).toBeLessThanOrEqual(first.sentAt);
  const seenAt = intent.seen ? Date.parse(intent.seen.updatedAt) : 0;
  expect(stampOf(intent)).toBeGreaterThan(seenAt);
}

test("three devices converge through lost replies, duplicates, restarts, wrong clocks and corrections", async () => {
  let report = await world.publish(FINDINGS);
  let resent = 0;
  let onOldAdvice = 0;
  await fc.assert(
    fc.asyncProperty(schedule, async ({ phones, steps }) => {
      world.forgetCalls();
      const devices = [];
      for (const clock of phones) {
        devices.push(Object.assign(await world.device(report), clock));
      }
      const intents = await play(devices, steps, report);
      const before = report;
      report = await world.load(report);

      for (const device of devices) {
        expect(pendingIn(device.queue.changes.getState())).toEqual([]);
        device.report = report;
      }
      report.findings.forEach((finding, index) => {
        expectNothingLost(intents, devices, finding, before);
        for (const device of devices) {
          expect(device.shows(index)).toBe(finding.tick?.fixed ?? false);
        }
      });
      const open = report.findings.filter(
        ({ category, tick }) => category === "rejection_risk" && !tick?.fixed,
      );
      expect((await world.summary(report)).openRejection).toBe(open.length);
      intents.forEach(expectSoundStamp);
      onOldAdvice += intents.filter(
        ({ findingId }) => !report.findings.some(({ id }) => id === findingId),
      ).length;
      resent += intents.filter((intent) => sendsOf(intent).length > 1).length;
    }),
    { seed: 20_270_106, numRuns: SCHEDULES },
  );
  // The schedules did reach the hard part.
  expect(resent).toBeGreaterThan(SCHEDULES / 2);
  expect(onOldAdvice).toBeGreaterThan(SCHEDULES / 5);
});
