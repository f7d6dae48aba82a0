import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { keysInUse } from "../backup/objectKeys";
import { objectRemovals } from "../infra/tables";
import { caller, fileForm, newEmail, ok } from "../testing/client";
import {
  aPicture,
  newDataDir,
  newMailbox,
  newSecrets,
  serve,
  storedKeys,
  withStorage,
} from "../testing/installation";
import { startObjectStorage, startPostgres } from "../testing/privateServices";
import { HAS_SERVICES, newBucket, newDatabase } from "../testing/services";
import { startSmtp } from "../testing/smtp";

vi.setConfig({ testTimeout: 600_000 });

const KILLS = 8;
const SOON = { timeout: 120_000, interval: 20 };
const CLEAR_503 = /^Answered 503: {"code":"(unavailable|mail_unavailable)"/;

const digest = (bytes) => createHash("sha256").update(bytes).digest("hex");

async function startMailbox() {
  let smtp = await startSmtp();
  const { url, mails, port } = smtp;
  return {
    url,
    mails,
    halt: () => smtp.close(),
    stop: () => smtp.close(),
    async resume() {
      smtp = await startSmtp(mails, port);
    },
  };
}

/** Each kind of work notes what a server has acknowledged. */
function createWork(bidder, findings) {
  const acknowledged = {
    ticks: new Map(),
    files: new Map(),
    reports: new Map(),
    sessions: [],
  };
  const as = (server) => caller(server.url, bidder.accessToken);
  let turn = 0;
  const kinds = {
    async tick(server) {
      const { id } = findings[turn++ % findings.length];
      const stamp = Date.now();
      const tick = {
        fixed: stamp % 2 === 0,
        updatedAt: new Date(stamp).toISOString(),
      };
      await ok(as(server)("PUT", `/findings/${id}/tick`, tick));
      acknowledged.ticks.set(
        id,
        Math.max(stamp, acknowledged.ticks.get(id) ?? 0),
      );
    },
    async upload(server) {
      const { id } = await server.createCheck({ email: bidder.email });
      const request = await server.requestDocument(id);
      const picture = aPicture(
        acknowledged.files.size % 20 ? 100_000 : 6_000_000,
      );
      const file = await ok(
        as(server)(
          "POST",
          `/checks/${id}/requests/${request.id}/documents`,
          fileForm(picture, "a.jpg"),
        ),
      );
      acknowledged.files.set(file.id, digest(picture));
    },
    async publish(server) {
      const { id } = await server.createCheck({ email: bidder.email });
      const report = await server.publish(id, Array(20).fill({}));
      acknowledged.reports.set(report.id, report.findings);
    },
    async signIn(server) {
      acknowledged.sessions.push((await server.signIn(newEmail())).accessToken);
    },
  };
  return { kinds, acknowledged };
}

function startLoad(kinds, servers) {
  const lanes = Object.keys(servers).flatMap((name) =>
    Object.keys(kinds).map((kind) => ({ name, kind, done: 0, refused: 0 })),
  );
  const unclear = [];
  let running = true;
  const loops = lanes.map(async (lane) => {
    while (running) {
      const server = servers[lane.name];
      try {
        await kinds[lane.kind](server);
        lane.done += 1;
      } catch (error) {
        if (CLEAR_503.test(error.message)) lane.refused += 1;
        else if (!(server.killed && error instanceof TypeError))
          unclear.push(
            `${lane.name} ${lane.kind}: ${error.message} ${error.cause ?? ""}`,
          );
      }
      // Paces the load. Nothing is waited for here.
      await sleep(lane.kind === "tick" ? 20 : 250);
    }
  });
  return {
    unclear,
    /** Waits until the count has risen in every lane that `which` picks. */
    async more(count, which = () => true) {
      const before = lanes.filter(which).map((lane) => [lane, lane[count]]);
      await vi.waitFor(
        () =>
          expect(
            before.filter(([lane, was]) => lane[count] === was),
            unclear.join("\n"),
          ).toEqual([]),
        SOON,
      );
    },
    async stop() {
      running = false;
      await Promise.all(loops);
    },
  };
}

/** Runs `strike` on two servers under load, and then looks for all that they have acknowledged. */
async function expectNothingLost({ postgres, storage, mailbox }, strike) {
  const env = {
    ...newDataDir(),
    ...newSecrets(),
    ...(await newDatabase(postgres?.url)),
    ...(await newBucket(storage?.url)),
    CODES_PER_IP_PER_HOUR: "1000000",
  };
  const start = () => serve(env, mailbox);
  const [steady, victim] = await Promise.all([start(), start()]);
  const servers = { steady, victim };
  const bidder = await steady.signIn(newEmail());
  const { id: checkId } = await steady.createCheck({ email: bidder.email });
  const ticked = await steady.publish(checkId, Array(50).fill({}));
  const { kinds, acknowledged } = createWork(bidder, ticked.findings);
  const load = startLoad(kinds, servers);
  onTestFinished(load.stop);

  await strike({ load, kinds, servers, start });
  await load.more("done");
  await load.stop();
  expect(load.unclear).toEqual([]);

  const get = (path) => ok(bidder.call("GET", path));
  const { findings } = await get(`/reports/${ticked.id}`);
  for (const [id, stamp] of acknowledged.ticks) {
    const { fixed, updatedAt } = findings.find((one) => one.id === id).tick;
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(stamp);
    expect(fixed).toBe(Date.parse(updatedAt) % 2 === 0);
  }
  expect((await get(`/checks/${checkId}`)).report.openRejection).toBe(
    findings.filter(({ tick }) => !tick?.fixed).length,
  );
  for (const [id, hash] of acknowledged.files)
    expect(digest(await get(`/documents/${id}`))).toBe(hash);
  for (const [id, published] of acknowledged.reports)
    expect((await get(`/reports/${id}`)).findings).toEqual(published);
  for (const token of acknowledged.sessions)
    await ok(caller(steady.url, token)("GET", "/me"));

  // No row lacks its object, and no object is forgotten.
  await withStorage(env, async ({ db }) => {
    const recorded = new Set(
      (await db.select().from(objectRemovals)).map(({ key }) => key),
    );
    const kept = (await storedKeys(env)).filter((key) => !recorded.has(key));
    expect(kept).toEqual(
      [...(await keysInUse(db)), "installation.json"].sort(),
    );
  });
  return steady;
}

async function restartEachService() {
  const [postgres, storage, mailbox] = await Promise.all(
    [startPostgres, startObjectStorage, startMailbox].map(async (start) => {
      const service = await start();
      onTestFinished(service.stop);
      return service;
    }),
  );
  const steady = await expectNothingLost(
    { postgres, storage, mailbox },
    async ({ load }) => {
      for (const [service, signal, struck] of [
        [postgres, "SIGQUIT", ["tick", "upload", "publish", "signIn"]],
        [storage, "SIGKILL", ["upload", "publish"]],
        [mailbox, undefined, ["signIn"]],
      ]) {
        await load.more("done");
        await service.halt(signal);
        await load.more("refused", ({ kind }) => struck.includes(kind));
        await load.more("done", ({ kind }) => !struck.includes(kind));
        await service.resume();
      }
    },
  );
  await postgres.halt();
  expect(await steady.stop(), steady.output().slice(-2000)).toBe(0);
}

async function killServers() {
  await expectNothingLost(
    { mailbox: await newMailbox() },
    async ({ load, kinds, servers, start }) => {
      await load.more("done");
      for (let kill = 0; kill < KILLS; kill++) {
        const next = start();
        // After each kind of work in turn, so that the others are caught at varying points.
        const last = Object.keys(kinds)[kill % Object.keys(kinds).length];
        await load.more(
          "done",
          ({ name, kind }) => name === "victim" && kind === last,
        );
        servers.victim.killed = true;
        await servers.victim.stop("SIGKILL");
        servers.victim = await next;
      }
    },
  );
}

// One test, since the helpers clean up after whichever test is running.
test.runIf(HAS_SERVICES)(
  "nothing acknowledged is lost to kills and restarts, and service returns by itself",
  () => Promise.all([restartEachService(), killServers()]),
);
