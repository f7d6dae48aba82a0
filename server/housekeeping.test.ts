import { expect, test } from "vitest";
import { jobHandlers } from "./housekeeping";
import { withNewObject } from "./infra/objects/removals";
import { DAY_MS, HOUR_MS } from "./infra/time";
import { fillAccount } from "./testing/fullAccount";
import { ok } from "./testing/harness";
import { allRows, objectKeys } from "./testing/inventory";
import { refusal, serverSuite } from "./testing/suite";

const server = serverSuite();
const runDailyJob = () => jobHandlers(server.context).daily({});
const rowsOf = async (table) =>
  (await allRows(server.context, "public"))[`public.${table}`].map((row) =>
    JSON.parse(row),
  );

test("the daily job is run at the start, so downtime does not skip it", async () => {
  const states = async () =>
    (
      await server.context.db.execute(
        "select state from pgboss.job where name = 'daily'",
      )
    ).rows;
  await expect
    .poll(states, { timeout: 10_000 })
    .toContainEqual({ state: "completed" });
});

test("a file is gone after 90 days, before and after the job, and its quote stays", async () => {
  const { bidder, finished, retained, waiting, secrets } =
    await fillAccount(server);
  const ids = [finished, retained, waiting].map(({ document }) => document.id);
  const fetchFile = () =>
    server.provider("GET", `/provider/documents/${finished.document.id}`);
  server.clock.advance(90 * DAY_MS - HOUR_MS);
  await runDailyJob();
  expect((await fetchFile()).status).toBe(200);

  server.clock.advance(HOUR_MS);
  const removed = refusal(410, "removed", { reason: "retention" });
  expect(await fetchFile()).toMatchObject(removed);
  await runDailyJob();
  expect(await fetchFile()).toMatchObject(removed);
  const documents = (await rowsOf("documents")).filter(({ id }) =>
    ids.includes(id),
  );
  expect(documents).toMatchObject(
    Array(3).fill({ deleted_at: expect.any(String) }),
  );
  const stored = await objectKeys(server.context);
  expect(
    documents.filter(({ storage_key }) => stored.includes(storage_key)),
  ).toEqual([]);

  const { call } = await server.signIn(bidder.email);
  expect(
    (await ok(call("GET", `/reports/${finished.report.id}`))).findings[0].quote,
  ).toBe(secrets.quote);
});

test("after a deletion the limits go in a day, the tokens when they expire, and the legal record on its date", async () => {
  await server.createCheck({ retainUntil: "2020-01-01" });
  const checksBefore = await rowsOf("checks");
  const { bidder, retained } = await fillAccount(server);
  const record = async () =>
    (await server.provider("GET", `/provider/checks/${retained.check.id}`))
      .status;
  await ok(bidder.call("DELETE", "/me"));
  server.clock.advance(DAY_MS);
  await runDailyJob();
  expect([
    await rowsOf("sign_in_states"),
    await rowsOf("network_allowances"),
  ]).toEqual([[], []]);
  expect(
    await server.call("POST", "/auth/refresh", {
      refreshToken: bidder.refreshToken,
    }),
  ).toMatchObject(refusal(401, "account_deleted"));

  server.clock.advance(60 * DAY_MS);
  await runDailyJob();
  expect([
    await rowsOf("sessions"),
    await rowsOf("tokens"),
    await record(),
  ]).toEqual([[], [], 200]);

  server.clock.advance(400 * DAY_MS);
  await runDailyJob();
  expect(await record()).toBe(404);
  expect(await rowsOf("checks")).toEqual(checksBefore);
});

test("an abandoned upload is removed, and an object that the database does not know is not", async () => {
  const { objects } = server.context;
  await objects.put("files/unknown", Buffer.from("x"));
  await new Promise((written) => {
    void withNewObject(
      server.context,
      "files/abandoned",
      () =>
        new Promise(() =>
          objects.put("files/abandoned", Buffer.from("x")).then(written),
        ),
    );
  });
  await runDailyJob();
  expect(await objectKeys(server.context)).toContain("files/abandoned");
  server.clock.advance(3 * HOUR_MS);
  await runDailyJob();
  const stored = await objectKeys(server.context);
  expect(stored).not.toContain("files/abandoned");
  expect(stored).toContain("files/unknown");
});
