import { describe, expect, test } from "vitest";
import { jobHandlers } from "../housekeeping";
import { HOUR_MS } from "../infra/time";
import { newEmail, ok } from "../testing/harness";
import { serverSuite } from "../testing/suite";

const server = serverSuite();
const inHours = (hours) =>
  new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
const update = (id, fields) =>
  ok(server.provider("PATCH", `/provider/checks/${id}`, fields));
const sweep = () => jobHandlers(server.context).sweep({});

async function toldTo(email) {
  const { call } = await server.signIn(email);
  server.clock.advance(61_000);
  return (await ok(call("GET", "/notifications"))).events.map(
    ({ type }) => type,
  );
}

async function reminders(email) {
  await Promise.all([sweep(), sweep()]);
  return (await toldTo(email)).filter((type) => type === "deadline_near")
    .length;
}

test("a changed deadline is told once, and the check keeps the earlier one", async () => {
  const { id, email, previousDeadline } = await server.createCheck({
    submissionDeadline: "15.03.2090 15:00",
  });
  expect(previousDeadline).toBeNull();
  for (const submissionDeadline of ["10.03.2090 12:00", "2090-03-10T10:00:00Z"])
    await update(id, { submissionDeadline });
  expect(await update(id, { tenderRef: "CN2" })).toMatchObject({
    submissionDeadline: "2090-03-10T12:00:00+02:00",
    previousDeadline: "2090-03-15T15:00:00+02:00",
  });
  await server.refund(id);
  await update(id, { submissionDeadline: "11.03.2090 12:00" });
  expect(await toldTo(email)).toEqual(["deadline_changed", "refunded"]);
});

test.each([
  ["an open request", (id) => server.requestDocument(id), ["documents_needed"]],
  ["a report", (id) => server.publish(id), ["report_ready"]],
  ["no request", async () => {}, []],
  [
    "a request that was closed",
    (id) => server.requestDocument(id).then(() => server.start(id)),
    [],
  ],
])(
  "a corrected address hears what waits after %s",
  async (_, prepare, told) => {
    const { id } = await server.createCheck();
    await prepare(id);
    const email = newEmail();
    await update(id, { email });
    await update(id, { email: email.toUpperCase() });
    expect(await toldTo(email)).toEqual(told);
  },
);

describe("the reminder", () => {
  test("comes once in the last 48 hours, and again for a moved deadline", async () => {
    const { id, email } = await server.createCheck({
      submissionDeadline: inHours(49),
    });
    await server.requestDocument(id);
    expect(await reminders(email)).toBe(0);
    server.clock.advance(HOUR_MS);
    expect(await reminders(email)).toBe(1);
    await update(id, { tenderRef: "CN2" });
    expect(await reminders(email)).toBe(1);
    await update(id, { submissionDeadline: inHours(40) });
    expect(await reminders(email)).toBe(2);
  });

  const fixed = async (id, email) => {
    const { findings } = await server.publish(id);
    const { call } = await server.signIn(email);
    server.clock.advance(61_000);
    const tick = { fixed: true, updatedAt: inHours(0) };
    await ok(call("PUT", `/findings/${findings[0].id}/tick`, tick));
  };
  test.each([
    ["an open rejection risk", 1, (id) => server.publish(id)],
    ["a fixed one", 0, fixed],
    [
      "only items to check",
      0,
      (id) => server.publish(id, [{ category: "to_check" }]),
    ],
    ["no request", 0, async () => {}],
    [
      "a refunded report",
      0,
      (id) => server.publish(id).then(() => server.refund(id)),
    ],
    [
      "a refunded request",
      0,
      (id) => server.requestDocument(id).then(() => server.refund(id)),
    ],
  ])("for %s comes %i times", async (_, times, prepare) => {
    const { id, email } = await server.createCheck({
      submissionDeadline: inHours(60),
    });
    await prepare(id, email);
    server.clock.advance(13 * HOUR_MS);
    expect(await reminders(email)).toBe(times);
  });

  test("does not come after the deadline", async () => {
    const { id, email } = await server.createCheck({
      submissionDeadline: inHours(-1),
    });
    await server.requestDocument(id);
    expect(await reminders(email)).toBe(0);
  });
});

test("an order reference finds its check and no other", async () => {
  const { id } = await server.createCheck({ orderRef: "ЈН 7/27 & Ș" });
  const find = async (orderRef) =>
    (
      await ok(
        server.provider(
          "GET",
          `/provider/checks?${new URLSearchParams({ orderRef })}`,
        ),
      )
    ).checks;
  expect(await find(" ЈН 7/27 & S\u0326 ")).toMatchObject([{ id }]);
  expect(await find("ЈН%")).toEqual([]);
});
