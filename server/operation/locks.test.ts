// Each test fails when the row lock that it names is taken away.
import { describe, expect, onTestFinished, test } from "vitest";
import { lockCheck } from "../check-record/access";
import { isExtract, keepExtract } from "../documents/extracts";
import { removeExpiredDocuments } from "../documents/removal";
import { SYSTEM } from "../infra/actor";
import { openPostgres } from "../infra/database/postgres";
import { removeDueObjects } from "../infra/objects/removals";
import { DAY_MS } from "../infra/time";
import { fillAccount } from "../testing/fullAccount";
import { fileForm, newEmail, ok, startTestServer } from "../testing/harness";
import { aPicture } from "../testing/installation";
import { objectKeys } from "../testing/inventory";
import { overlap } from "../testing/races";
import { HAS_SERVICES, newDatabase } from "../testing/services";
import { refusal, serverSuite } from "../testing/suite";

describe.runIf(HAS_SERVICES)("overlapping calls", () => {
  const server = serverSuite();
  const upload = (bidder, check, request) => () =>
    bidder.call(
      "POST",
      `/checks/${check.id}/requests/${request.id}/documents`,
      fileForm(aPicture(), "a.jpg"),
    );

  test("the check's lock: the last two requests, fulfilled at once, start the check", async () => {
    const bidder = await server.signIn(newEmail());
    const check = await server.createCheck({ email: bidder.email });
    await overlap(
      server,
      upload(bidder, check, await server.requestDocument(check.id)),
      upload(bidder, check, await server.requestDocument(check.id)),
    );
    expect(await ok(bidder.call("GET", `/checks/${check.id}`))).toMatchObject({
      status: "being_checked",
    });
  });

  test("a tick's lock: an older tick does not replace one that is being stored", async () => {
    const bidder = await server.signIn(newEmail());
    const check = await server.createCheck({ email: bidder.email });
    const report = await server.publish(check.id);
    const tick = (fixed, updatedAt) => () =>
      bidder.call("PUT", `/findings/${report.findings[0].id}/tick`, {
        fixed,
        updatedAt,
      });
    const [, older] = await overlap(
      server,
      tick(true, "2020-01-02T00:00:00Z"),
      tick(false, "2020-01-01T00:00:00Z"),
    );
    expect(older.body.fixed).toBe(true);
    const { findings } = await ok(bidder.call("GET", `/reports/${report.id}`));
    expect(findings[0].tick.fixed).toBe(true);
  });

  test("the session's lock: of two copies of a session, used at once, the second ends it", async () => {
    const bidder = await server.signIn(newEmail());
    const refresh =
      ({ refreshToken }) =>
      () =>
        server.call("POST", "/auth/refresh", { refreshToken });
    const [, second] = await overlap(
      server,
      refresh(await ok(refresh(bidder)())),
      refresh(await ok(refresh(bidder)())),
    );
    expect(second).toMatchObject(refusal(401, "session_expired"));
  });

  test("the account's lock: a device that is being registered is deleted and counted", async () => {
    const bidder = await server.signIn(newEmail());
    const [, receipt] = await overlap(
      server,
      () =>
        bidder.call("POST", "/devices", { pushToken: "a", platform: "ios" }),
      () => bidder.call("DELETE", "/me"),
    );
    expect(receipt.body.deleted.devices).toBe(1);
  });

  test("the account's lock: a summary waits for a deletion that is being committed", async () => {
    const bidder = await server.signIn(newEmail());
    const { id } = await server.createCheck({ email: bidder.email });
    const [, summary] = await overlap(
      server,
      () => bidder.call("DELETE", `/checks/${id}`),
      () => bidder.call("GET", `/checks/${id}/holdings`),
    );
    expect(summary).toMatchObject(refusal(404, "not_found"));
    await expect
      .poll(async () => (await objectKeys(server.context)).join(), {
        timeout: 30_000,
      })
      .not.toContain(id);
  });

  test("the deletion's lock on its checks: a file that is being stored goes too", async () => {
    const before = await objectKeys(server.context);
    const { bidder, waiting } = await fillAccount(server);
    const [stored, receipt] = await overlap(
      server,
      upload(bidder, waiting.check, waiting.request),
      () => bidder.call("DELETE", "/me"),
    );
    expect([stored.status, receipt.body.deleted.documents]).toEqual([201, 4]);
    await expect
      .poll(() => objectKeys(server.context), { timeout: 30_000 })
      .toEqual(before);
  });

  test("the clean-up's lock on a check: an extract that is being kept as its file expires goes too", async () => {
    const { context, clock } = server;
    const { id: checkId } = await server.createCheck();
    const { id } = await server.attach(checkId, aPicture(), "a.jpg");
    await overlap(
      server,
      () => keepExtract(context, { id, checkId }, "words", "Garanția"),
      () => {
        clock.advance(91 * DAY_MS);
        return removeExpiredDocuments(context);
      },
    );
    await removeDueObjects(context);
    expect((await objectKeys(context)).filter(isExtract)).toEqual([]);
  });
});

describe.runIf(HAS_SERVICES)("a check that stays locked", () => {
  async function startWithTwoBidders(retryMs) {
    const database = openPostgres((await newDatabase()).DATABASE_URL, {
      idleInTransactionMs: 0,
      retryMs,
    });
    const server = await startTestServer({ parts: { database } });
    onTestFinished(server.close);
    const [held, other] = await Promise.all(
      [newEmail(), newEmail()].map(async (email) => {
        const { call } = await server.signIn(email);
        const { id } = await server.createCheck({ email });
        const { findings } = await server.publish(id);
        const tick = { fixed: true, updatedAt: "2020-01-01T00:00:00Z" };
        return {
          id,
          tick: () => call("PUT", `/findings/${findings[0].id}/tick`, tick),
        };
      }),
    );
    const whileLocked = (work) =>
      database.transaction((tx) => lockCheck(tx, SYSTEM, held.id).then(work));
    return { held, other, whileLocked };
  }

  test("holds up nobody else, however many wait for it", async () => {
    const { held, other, whileLocked } = await startWithTwoBidders(60_000);
    const waiting = await whileLocked(async () => {
      const ticks = Array.from({ length: 60 }, held.tick);
      for (let call = 0; call < 20; call++) await ok(other.tick());
      return ticks;
    });
    for (const tick of waiting) expect((await tick).status).toBe(200);
  });

  test("answers 503 in the end", async () => {
    const { held, whileLocked } = await startWithTwoBidders(500);
    expect(await whileLocked(held.tick)).toMatchObject(
      refusal(503, "unavailable"),
    );
  });
});
