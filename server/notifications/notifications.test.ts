import { randomBytes } from "node:crypto";
import { afterAll, describe, expect, test } from "vitest";
import { startLocalApns } from "../testing/apns";
import { newEmail, ok } from "../testing/harness";
import { serverSuite } from "../testing/suite";

const apns = await startLocalApns();
afterAll(apns.close);
const server = serverSuite({ parts: { push: apns.openChannel() } });

const count = async (from) =>
  (await server.context.db.execute(`select from ${from}`)).rows.length;
const settled = () =>
  expect
    .poll(
      () => count("pgboss.job where name = 'push' and state < 'completed'"),
      { timeout: 30_000 },
    )
    .toBe(0);

async function bidderWithCheck(pushToken = randomBytes(32).toString("hex")) {
  const bidder = await server.signIn(newEmail());
  expect(
    (await bidder.call("POST", "/devices", { pushToken, platform: "ios" }))
      .status,
  ).toBe(201);
  const { id: checkId } = await server.createCheck({ email: bidder.email });
  const events = async (query = "") =>
    (await ok(bidder.call("GET", `/notifications${query}`))).events;
  return { ...bidder, pushToken, checkId, events };
}

describe("the local gateway's events", () => {
  test("follow the status changes, oldest first, a refund once", async () => {
    const { checkId, events } = await bidderWithCheck();
    await server.requestDocument(checkId);
    await server.publish(checkId);
    await expect(server.requestDocument(checkId)).rejects.toThrow(
      "invalid_transition",
    );
    await server.refund(checkId);
    await server.refund(checkId);
    const all = await events();
    expect(all).toEqual(
      ["documents_needed", "report_ready", "refunded"].map((type) => ({
        id: expect.any(String),
        checkId,
        type,
      })),
    );
    expect(await events(`?after=${all[0].id}`)).toEqual(all.slice(1));
    expect(await (await bidderWithCheck()).events()).toEqual([]);
  });

  test("are not skipped by a reader who follows simultaneous changes", async () => {
    const { email, events } = await bidderWithCheck();
    const checks = await Promise.all(
      Array.from({ length: 12 }, () => server.createCheck({ email })),
    );
    const changes = Promise.all(checks.map(({ id }) => server.refund(id)));
    const seen = [];
    const follow = async () =>
      seen.push(
        ...(await events(seen.length ? `?after=${seen.at(-1).id}` : "")),
      );
    await expect.poll(follow, { interval: 1, timeout: 20_000 }).toBe(12);
    await changes;
  });
});

test("nothing is sent, then or later, for what happens while notifications are off", async () => {
  const { call, checkId, events, pushToken } = await bidderWithCheck();
  expect(await ok(call("PATCH", "/me", { pushEnabled: false }))).toMatchObject({
    pushEnabled: false,
  });
  await server.requestDocument(checkId);
  expect(await events()).toEqual([]);
  await ok(call("PATCH", "/me", { pushEnabled: true }));
  await server.refund(checkId);
  await settled();
  expect(await events()).toMatchObject([{ type: "refunded" }]);
  expect(apns.sentTo(pushToken)).toHaveLength(1);
});

describe("APNs", () => {
  test("gets the check id, the type and a fixed sentence, and nothing else", async () => {
    const { checkId, pushToken } = await bidderWithCheck();
    await server.publish(checkId);
    await settled();
    const [{ body, headers }] = apns.sentTo(pushToken);
    expect(body).toEqual({
      aps: { alert: "Raportul dumneavoastră este gata.", sound: "default" },
      body: { checkId, type: "report_ready" },
    });
    expect(headers).toMatchObject({
      "apns-topic": "example.bidchecker",
      "apns-push-type": "alert",
      authorization: expect.stringMatching(/^bearer /),
    });
    expect(await ok(server.call("GET", "/service"))).toMatchObject({
      push: "apns",
    });
  });

  test.each([
    [null, "Vaš izveštaj je spreman."],
    ["sr-Cyrl", "Ваш извештај је спреман."],
    ["en", "Your report is ready."],
  ])(
    "says it about a Serbian tender, to an account with language %s, as %j",
    async (language, alert) => {
      const { call, email, pushToken } = await bidderWithCheck();
      await ok(call("PATCH", "/me", { language }));
      await server.publish(
        (await server.createCheck({ email, country: "RS" })).id,
      );
      await settled();
      expect(apns.sentTo(pushToken)).toMatchObject([
        { body: { aps: { alert } } },
      ]);
    },
  );

  test.each([
    [503, "ServiceUnavailable", 3],
    [400, "BadDeviceToken", 2],
    [410, "Unregistered", 1],
  ])("after %i %s, two events make %i sends", async (status, reason, sends) => {
    const { checkId, pushToken } = await bidderWithCheck();
    apns.answers.set(pushToken, [[status, reason]]);
    for (const _ of [1, 2]) {
      await server.requestDocument(checkId);
      await settled();
    }
    expect(apns.sentTo(pushToken)).toHaveLength(sends);
    expect(server.logs.join()).not.toContain(pushToken);
  });

  test("a token has one owner, and ends with its session", async () => {
    const first = await bidderWithCheck();
    const second = await bidderWithCheck(first.pushToken);
    await server.requestDocument(first.checkId);
    await server.requestDocument(second.checkId);
    await settled();
    await ok(
      server.call("POST", "/auth/sign-out", {
        refreshToken: second.refreshToken,
      }),
    );
    await server.refund(second.checkId);
    await settled();
    expect(apns.sentTo(first.pushToken).map(({ body }) => body.body)).toEqual([
      { checkId: second.checkId, type: "documents_needed" },
    ]);
  });
});
