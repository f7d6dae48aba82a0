import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { rowsOf } from "../infra/database/catalog";
import { caller, newEmail, ok } from "../testing/client";
import { STALLING_BYTES, stalledDownload } from "../testing/downloads";
import { startTestServer } from "../testing/harness";
import {
  aPicture,
  newDataDir,
  newMailbox,
  newSecrets,
  serve,
  storedKeys,
  withStorage,
} from "../testing/installation";
import { HAS_SERVICES, newBucket, newDatabase } from "../testing/services";
import { historyOf, signInStaff } from "../testing/staff";
import { refusal } from "../testing/suite";

vi.setConfig({ testTimeout: 180_000 });
const SOON = { timeout: 60_000, interval: 200 };

const newStorage = async () => ({
  ...(await newDatabase()),
  ...(await newBucket()),
});

/** Both start at the same moment, on storage that is still empty. */
async function startTwo(settings = {}) {
  const env = {
    ...newDataDir(),
    ...newSecrets(),
    ...(await newStorage()),
    ...settings,
  };
  const mailbox = await newMailbox();
  const servers = await Promise.all([serve(env, mailbox), serve(env, mailbox)]);
  const onBoth = (count, call) =>
    Promise.all(
      Array.from({ length: count }, (_, index) => call(servers[index % 2])),
    );
  return { env, servers, onBoth, mails: mailbox.mails };
}

const tally = (answers) =>
  answers.reduce((counts, { status, body }) => {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
    return counts;
  }, {});

describe.runIf(HAS_SERVICES)(
  "two servers on one PostgreSQL and one bucket",
  () => {
    test("a server that freezes inside a tick loses the check's lock, and the tick", async () => {
      const {
        env,
        servers: [frozen, steady],
      } = await startTwo();
      const { email, accessToken } = await steady.signIn(newEmail());
      const { id } = await steady.createCheck({ email });
      const { findings } = await steady.publish(id);
      let stamp = Date.parse("2020-01-01");
      const tick = async ({ url }) =>
        (
          await caller(url, accessToken)(
            "PUT",
            `/findings/${findings[0].id}/tick`,
            { fixed: true, updatedAt: new Date(++stamp).toISOString() },
          )
        ).status;
      const interrupted = (async () => {
        let status = 200;
        while (status === 200) status = await tick(frozen);
        return status;
      })();

      await withStorage(env, ({ db }) =>
        vi.waitUntil(
          async () => {
            process.kill(frozen.pid, "SIGSTOP");
            // Its last statement has at least two more behind it, so no commit can be on its way.
            const caught = await rowsOf(
              db,
              sql`select from pg_stat_activity where datname = current_database() and state = 'idle in transaction' and query like '%"ticks"%'`,
            );
            if (caught.length === 0) process.kill(frozen.pid, "SIGCONT");
            return caught.length > 0;
          },
          { ...SOON, interval: 20 },
        ),
      );
      const many = async () =>
        new Set(await Promise.all(Array(30).fill(steady).map(tick)));
      await expect.poll(many, SOON).toEqual(new Set([200]));

      process.kill(frozen.pid, "SIGCONT");
      expect([await interrupted, await tick(frozen)]).toEqual([503, 200]);
    });

    test("simultaneous first starts migrate once, and the daily job runs once", async () => {
      const { env, servers } = await startTwo();
      await withStorage(env, async ({ db }) => {
        const times = (query) =>
          rowsOf(db, sql`select distinct count(*)::int as times ${query}`);
        expect(
          await times(sql`from drizzle.__drizzle_migrations group by hash`),
        ).toEqual([{ times: 1 }]);
        expect(await times(sql`from installation`)).toEqual([{ times: 1 }]);
        await vi.waitFor(async () => {
          expect(
            await rowsOf(
              db,
              sql`select distinct state, retry_count from pgboss.job where name = 'daily'`,
            ),
          ).toEqual([{ state: "completed", retry_count: 0 }]);
        }, SOON);
        expect(
          await times(
            sql`from pgboss.job where name = 'daily' group by singleton_on`,
          ),
        ).toEqual([{ times: 1 }]);
      });
      for (const server of servers)
        expect(server.output()).toBe(`Open ${server.url}/app/\n`);
    });

    test("a code from one is verified by the other, and the limits hold across both", async () => {
      const { servers, onBoth, mails } = await startTwo({
        CODES_PER_IP_PER_HOUR: "30",
      });
      const [one, other] = servers;
      const askCode = (email) => (server) =>
        server.call("POST", "/auth/code", { email: email ?? newEmail() });
      const verify = (email, code) => (server) =>
        server.call("POST", "/auth/verify", { email, code });

      const email = newEmail();
      await ok(askCode(email)(one));
      await ok(verify(email, one.lastCode(email))(other));
      await ok(askCode(email)(other));
      expect(
        tally(await onBoth(20, verify(email, one.lastCode(email)))),
      ).toEqual({ 200: 1, code_expired: 19 });

      await ok(askCode(email)(one));
      const wrong = one.lastCode(email) === "000000" ? "000001" : "000000";
      expect(tally(await onBoth(20, verify(email, wrong)))).toEqual({
        code_incorrect: 4,
        too_many_failures: 16,
      });

      expect(tally(await onBoth(20, askCode(email)))).toEqual({
        200: 2,
        rate_limited: 18,
      });
      expect(tally(await onBoth(40, askCode(null)))).toEqual({
        200: 25,
        rate_limited: 15,
      });
      expect(mails).toHaveLength(30);
    });

    test("removing a staff member on one ends their access and download on the other", async () => {
      const {
        servers: [one, other],
        onBoth,
      } = await startTwo();
      const { id: staffId, accessToken } = await signInStaff(one);
      const { id } = await one.createCheck();
      const file = await one.attach(id, aPicture(STALLING_BYTES), "a.jpg");
      const path = `/provider/documents/${file.id}`;
      const stalled = await onBoth(4, ({ url }) =>
        stalledDownload(url + path, accessToken),
      );

      await ok(one.provider("DELETE", `/provider/staff/${staffId}`));
      expect(await caller(other.url, accessToken)("GET", path)).toMatchObject(
        refusal(401, "unauthorized"),
      );
      for (const response of stalled)
        await expect(buffer(response)).rejects.toThrow();
      const entries = await historyOf(other, id);
      expect(
        entries.filter(({ actor }) => actor.kind === "staff"),
      ).toMatchObject([{ action: "document_read", documentId: file.id }]);
    });

    test("a deletion on one ends access on the other at once, and its stalled downloads", async () => {
      const { env, servers } = await startTwo();
      const [one, other] = servers;
      const bidder = await one.signIn(newEmail());
      const { id } = await one.createCheck({ email: bidder.email });
      const file = await one.attach(id, aPicture(STALLING_BYTES), "a.jpg");
      const report = await other.publish(id, [{ documentName: "a.jpg" }]);
      const paths = [
        `/checks/${id}`,
        `/documents/${file.id}`,
        `/reports/${report.id}`,
      ];
      const onOther = caller(other.url, bidder.accessToken);
      // Now the other server has the check's key in its memory.
      for (const path of paths) await ok(onOther("GET", path));

      const stallOnOther = ({ accessToken }) =>
        Promise.all(
          ["/me/export", paths[1]].map((path) =>
            stalledDownload(other.url + path, accessToken),
          ),
        );
      const { refreshToken, ...laptop } = await one.signIn(bidder.email);
      const [ofLaptop, ofPhone] = await Promise.all(
        [laptop, bidder].map(stallOnOther),
      );
      await ok(one.call("POST", "/auth/sign-out", { refreshToken }));
      for (const response of ofLaptop)
        await expect(buffer(response)).rejects.toThrow();

      await ok(bidder.call("DELETE", "/me"));
      for (const response of ofPhone)
        await expect(buffer(response)).rejects.toThrow();
      for (const path of paths)
        expect(await onOther("GET", path)).toMatchObject(
          refusal(401, "account_deleted"),
        );
      expect(
        await other.provider("GET", `/provider/documents/${file.id}`),
      ).toMatchObject(refusal(404, "not_found"));
      await expect
        .poll(() => storedKeys(env), SOON)
        .toEqual(["installation.json"]);
    });

    // In this process, where the push channel can be one that records.
    test("each notification is sent once", async () => {
      const sent = [];
      const push = {
        async send(_token, { checkId }) {
          sent.push(checkId);
          return "sent";
        },
        async close() {},
      };
      const options = {
        env: await newStorage(),
        parts: { masterKey: randomBytes(32), push },
      };
      const servers = await Promise.all([
        startTestServer(options),
        startTestServer(options),
      ]);
      onTestFinished(
        async () =>
          void (await Promise.all(servers.map((server) => server.close()))),
      );

      const bidder = await servers[0].signIn(newEmail());
      await ok(
        bidder.call("POST", "/devices", {
          pushToken: "ab".repeat(32),
          platform: "ios",
        }),
      );
      const ids = await Promise.all(
        Array.from({ length: 30 }, async (_, index) => {
          const { id } = await servers[index % 2].createCheck({
            email: bidder.email,
          });
          await Promise.all(servers.map((server) => server.refund(id)));
          return id;
        }),
      );
      const unfinished = sql`select from pgboss.job where name = 'push' and state <> 'completed'`;
      await expect
        .poll(() => rowsOf(servers[0].context.db, unfinished), SOON)
        .toEqual([]);
      expect(sent.sort()).toEqual(ids.sort());
    });
  },
);
