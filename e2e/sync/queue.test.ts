import { expect, test } from "vitest";
import { pendingIn } from "@/services/ticks/change";
import { settle } from "./device";
import { worldSuite } from "./world";

const HOUR = 3_600_000;
const world = worldSuite();

const onServer = async (report) =>
  (await world.load(report)).findings.map(({ tick }) => tick?.fixed);
const pending = (device) => pendingIn(device.queue.changes.getState());

async function change(device, index, fixed) {
  world.now += 10;
  await device.set(index, fixed);
  await settle();
}

test("a tick is stored with its stamp before it is sent, and survives a kill during the call", async () => {
  const report = await world.publish(1);
  const phone = await world.device(report);
  await change(phone, 0, true);
  const [lost] = world.packets.splice(0);
  expect([...phone.storage.values()].map(JSON.parse)).toMatchObject([
    { fixed: true, stamp: Date.parse(lost.tick.updatedAt) },
  ]);

  phone.online = false;
  await phone.launch();
  expect(phone.shows(0)).toBe(true);
  phone.online = true;
  phone.retry();
  await world.deliverAll();
  expect(await onServer(report)).toEqual([true]);
  expect(pending(phone)).toEqual([]);
});

test("an untick during the tick's call never flickers, whatever report lands in between", async () => {
  const report = await world.publish(1);
  const phone = await world.device(report);
  await change(phone, 0, true);
  await change(phone, 0, false);
  const shown = new Set();
  phone.queue.changes.subscribe(() => shown.add(phone.shows(0)));

  const call = world.packets.shift();
  const reply = await world.reach(call);
  phone.report = await world.load(report);
  expect(phone.report.findings[0].tick.fixed).toBe(true);
  shown.add(phone.shows(0));
  call.answer(reply);
  await world.deliverAll();

  expect([...shown]).toEqual([false]);
  expect(await onServer(report)).toEqual([false]);
});

test("a phone a year ahead ticks, and the web's untick a minute later wins, also over a retry", async () => {
  const report = await world.publish(1);
  const phone = await world.device(report);
  phone.skew = 8_760 * HOUR;
  await change(phone, 0, true);
  const call = world.packets.shift();
  await world.reach(call).then(call.lose);

  world.now += 60_000;
  await change(await world.device(await world.load(report)), 0, false);
  await world.deliverAll();
  world.now += 1_000;
  phone.retry();
  await world.deliverAll();

  expect(await onServer(report)).toEqual([false]);
  expect(phone.shows(0)).toBe(false);
});

test.each([
  ["stays slow", -HOUR],
  ["is put right before it is back online", 0],
])(
  "a phone an hour slow undoes the web's tick, when it %s",
  async (_, skew) => {
    const report = await world.publish(1);
    await change(await world.device(report), 0, true);
    await world.deliverAll();

    const phone = await world.device(await world.load(report));
    Object.assign(phone, { skew: -HOUR, online: false });
    await change(phone, 0, false);
    Object.assign(phone, { skew, online: true });
    phone.retry();
    await world.deliverAll();
    expect(await onServer(report)).toEqual([false]);
  },
);

test("an untick in the very millisecond of the tick is sent again until it wins", async () => {
  const report = await world.publish(1);
  const phone = await world.device(report);
  await change(phone, 0, true);
  await world.deliverAll();
  await phone.set(0, false);
  await world.deliverAll();
  expect(phone.shows(0)).toBe(false);

  world.now += 1_000;
  phone.retry();
  await world.deliverAll();
  expect(await onServer(report)).toEqual([false]);
});

test("ticks that get 404 or 410 are dropped, and the rest still go", async () => {
  const [report, refunded] = [await world.publish(1), await world.publish(1)];
  const phone = await world.device(report);
  phone.online = false;
  const unknown = { id: crypto.randomUUID(), tick: null };
  await phone.queue.set("unknown", unknown, true);
  await phone.queue.set(refunded.checkId, refunded.findings[0], true);
  await change(phone, 0, true);
  await world.server.refund(refunded.checkId);

  phone.online = true;
  phone.retry();
  await world.deliverAll();
  expect(await onServer(report)).toEqual([true]);
  expect(phone.storage.size).toBe(1);
  expect(phone.outdated).toEqual(["unknown", refunded.checkId]);
});

test("ticks that always fail do not hold up the others", async () => {
  const report = await world.publish(6);
  const phone = await world.device(report);
  phone.online = false;
  for (const index of report.findings.keys()) await change(phone, index, true);
  const failing = report.findings.slice(0, 4).map(({ id }) => id);

  phone.online = true;
  for (let round = 0; round < 2; round++) {
    phone.retry();
    for (await settle(); world.packets.length > 0; await settle()) {
      const call = world.packets.shift();
      if (failing.includes(call.findingId)) call.lose();
      else call.answer(await world.reach(call));
    }
  }
  expect((await onServer(report)).slice(4)).toEqual([true, true]);
  expect(pending(phone)).toHaveLength(4);
});

test("retries back off to ten seconds", async () => {
  const phone = await world.device(await world.publish(1));
  phone.online = false;
  await change(phone, 0, true);
  for (let round = 0; round < 5; round++) await phone.retry();
  expect(phone.retryDelays).toEqual([1e3, 2e3, 4e3, 8e3, 10e3, 10e3]);
});

test("one tab's late answer leaves another tab's newer untick in place", async () => {
  const report = await world.publish(1);
  const first = await world.device(report);
  const second = await world.device(report, first.storage);
  second.online = false;
  await change(first, 0, true);
  await change(second, 0, false);
  await world.deliverAll();

  // The second tab is closed by now.
  first.retry();
  await world.deliverAll();
  expect(await onServer(report)).toEqual([false]);
});

test("a tick that storage refuses is reported, shown and sent all the same", async () => {
  const report = await world.publish(1);
  const phone = await world.device(report);
  phone.storageFull = true;
  expect(await phone.set(0, true)).toBe(false);
  await world.deliverAll();
  await phone.queue.flush();
  expect(phone.shows(0)).toBe(true);
  expect(await onServer(report)).toEqual([true]);
});

test("an answer that arrives after sign-out writes nothing", async () => {
  const phone = await world.device(await world.publish(1));
  await change(phone, 0, true);
  await phone.queue.close({ keepPending: false });
  await world.deliverAll();
  expect([phone.storage.size, phone.answers]).toEqual([0, []]);
});
