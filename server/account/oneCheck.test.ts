import { expect, onTestFinished, test, vi } from "vitest";
import { keyObjectOf } from "../infra/crypto/checkKeys";
import { DAY_MS, MINUTE_MS } from "../infra/time";
import { fillAccount } from "../testing/fullAccount";
import { inCall, newEmail, ok } from "../testing/harness";
import {
  allObjects,
  allRows,
  cleanedUp,
  objectKeys,
} from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const mailsTo = (email) =>
  server.mails.filter(
    ({ to, subject }) => to === email && /deleted|șterse|ștearsă/.test(subject),
  );

test("deleting checks one by one leaves only the listed traces, and the account's other check as it was", async () => {
  const email = newEmail();
  const other = await server.createCheck({ email });
  const otherReport = await server.publish(other.id);
  await cleanedUp(server.context);
  const objectsBefore = await allObjects(server.context);
  const { bidder, secrets, retained, finished, waiting } = await fillAccount(
    server,
    email,
  );

  const path = `/checks/${finished.check.id}`;
  const holdings = await ok(bidder.call("GET", `${path}/holdings`));
  expect(holdings).toMatchObject({
    checks: 1,
    documents: 1,
    ticks: 1,
    retained: [],
  });
  expect(
    await ok(bidder.call("DELETE", `${path}?seen=${holdings.version}`)),
  ).toEqual({
    deleted: { checks: 1, documents: 1, ticks: 1, devices: 0 },
    retained: [],
  });
  await cleanedUp(server.context);
  expect(await objectKeys(server.context)).not.toContain(
    keyObjectOf(finished.check.id),
  );
  await ok(bidder.call("GET", `/documents/${retained.document.id}`));

  expect(
    await ok(bidder.call("DELETE", `/checks/${retained.check.id}`)),
  ).toMatchObject({
    deleted: { checks: 1, documents: 1 },
    retained: [{ orderRef: retained.check.orderRef }],
  });
  await ok(bidder.call("DELETE", `/checks/${waiting.check.id}`));
  await cleanedUp(server.context);

  expect(await allObjects(server.context)).toEqual(objectsBefore);
  const rows = await allRows(server.context);
  const tablesNaming = ({ check, document, report = check, request }) =>
    Object.keys(rows)
      .filter(
        (table) =>
          table.startsWith("public.") &&
          [check, document, report, request].some(({ id }) =>
            rows[table].join().includes(id),
          ),
      )
      .sort();
  expect(tablesNaming(finished)).toEqual(["public.deletions"]);
  expect(tablesNaming(waiting)).toEqual(["public.deletions"]);
  expect(tablesNaming(retained)).toEqual([
    "public.checks",
    "public.deletions",
    "public.reports",
    "public.status_changes",
  ]);
  for (const table of ["public.checks", "public.reports"]) {
    const record = JSON.parse(
      rows[table].find((row) => row.includes(retained.check.id)),
    );
    const stillSet = Object.keys(record).filter(
      (column) => record[column] !== null,
    );
    expect(
      stillSet.filter((column) => /sealed|hash|storage_key/.test(column)),
    ).toEqual([]);
  }
  const everything = JSON.stringify(rows) + server.logs.join();
  for (const trace of [
    ...Object.values(secrets),
    finished.check.orderRef,
    waiting.check.orderRef,
  ]) {
    expect(everything).not.toContain(trace);
    expect(everything).not.toContain(Buffer.from(trace).toString("hex"));
  }

  expect((await ok(bidder.call("GET", "/checks"))).checks).toMatchObject([
    { id: other.id },
  ]);
  await ok(bidder.call("GET", `/reports/${otherReport.id}`));
  const { deletions } = await ok(server.provider("GET", "/provider/deletions"));
  expect(deletions.map(({ id }) => id)).toEqual(
    expect.arrayContaining([
      finished.check.id,
      finished.document.id,
      retained.check.id,
    ]),
  );
  expect(mailsTo(email)).toHaveLength(3);
});

test("someone else's check, and one that is deleted already, answer like an unknown one", async () => {
  const [owner, stranger] = [
    await server.signIn(newEmail()),
    await server.signIn(newEmail()),
  ];
  const { id } = await server.createCheck({
    email: owner.email,
    retainUntil: "2099-01-01",
  });
  const expectUnknownTo = async ({ call }) => {
    expect(await call("DELETE", `/checks/${id}`)).toMatchObject(
      refusal(404, "not_found"),
    );
    expect(await call("GET", `/checks/${id}/holdings`)).toMatchObject(
      refusal(404, "not_found"),
    );
  };
  await expectUnknownTo(stranger);
  await ok(owner.call("DELETE", `/checks/${id}`));
  await expectUnknownTo(owner);
});

test.each([
  ["a new order", ({ bidder }) => server.createCheck({ email: bidder.email })],
  [
    "a new file",
    ({ waiting, bid }) => server.attach(waiting.check.id, bid, "b.pdf"),
  ],
  [
    "a new report",
    ({ waiting, secrets }) =>
      server.publish(waiting.check.id, [
        { documentName: secrets.fileName, quote: secrets.quote },
      ]),
  ],
  [
    "a moved deadline",
    ({ waiting }) =>
      ok(
        server.provider("PATCH", `/provider/checks/${waiting.check.id}`, {
          submissionDeadline: new Date(Date.now() + 20 * DAY_MS).toISOString(),
        }),
      ),
  ],
])("%s since the summary stops the deletion", async (_, happen) => {
  const account = await fillAccount(server);
  const { call } = account.bidder;
  const { version } = await ok(call("GET", "/me/holdings"));
  await happen(account);
  expect(await call("DELETE", `/me?seen=${version}`)).toMatchObject(
    refusal(409, "summary_changed"),
  );
  const fresh = await ok(call("GET", "/me/holdings"));
  await ok(call("DELETE", `/me?seen=${fresh.version}`));
});

test("only ticks that are set count", async () => {
  const { email, call } = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email });
  const { findings } = await server.publish(id, [{}, {}, {}]);
  for (const [index, finding] of findings.entries()) {
    const tick = { fixed: index === 0, updatedAt: new Date().toISOString() };
    await ok(call("PUT", `/findings/${finding.id}/tick`, tick));
  }
  expect((await ok(call("GET", "/me/holdings"))).ticks).toBe(1);
  expect((await ok(call("DELETE", "/me"))).deleted.ticks).toBe(1);
});

test("the summary and the mail give a retention date as the tender's country has it", async () => {
  const { email, call } = await server.signIn(newEmail());
  await server.createCheck({ email, retainUntil: "2033-01-01T00:00:00+02:00" });
  expect((await ok(call("DELETE", "/me"))).retained).toMatchObject([
    { until: "2032-12-31T22:00:00.000Z", untilDay: "2033-01-01" },
  ]);
  expect(mailsTo(email)[0].paragraphs.join()).toContain("până la 1 ian 2033");
});

test("a deletion that comes, or gets its turn, after its sender's time is refused", async () => {
  const { bidder, finished } = await fillAccount(server);
  const before = await ok(bidder.call("GET", "/me/holdings"));
  const at = (time) => ({ "x-act-before": String(time) });
  const now = () => server.clock.now().getTime();
  const { database } = server.context;
  const { transaction } = database;
  const slowed = vi
    .spyOn(database, "transaction")
    .mockImplementation((work) => {
      const isCall = inCall.getStore();
      return transaction((tx) => {
        const askingForLocks = work(tx);
        if (isCall) server.clock.advance(2 * MINUTE_MS);
        return askingForLocks;
      });
    });
  onTestFinished(() => slowed.mockRestore());
  for (const path of [
    "/me",
    `/checks/${finished.check.id}`,
    `/documents/${finished.document.id}`,
  ]) {
    for (const msLeft of [-1, MINUTE_MS])
      expect(
        await bidder.call("DELETE", path, undefined, at(now() + msLeft)),
      ).toMatchObject(refusal(409, "too_late"));
  }
  expect(
    await bidder.call("DELETE", "/me", undefined, at("soon")),
  ).toMatchObject(refusal(400, "invalid_request"));
  expect(await ok(bidder.call("GET", "/me/holdings"))).toEqual(before);
  await ok(bidder.call("DELETE", "/me", undefined, at(now() + DAY_MS)));
});

test("deleting a file that is past its date does not claim a request", async () => {
  const { bidder, waiting } = await fillAccount(server);
  await server.context.db.execute(
    `update documents set delete_after = now() - interval '1 hour' where id = '${waiting.document.id}'`,
  );
  await ok(bidder.call("DELETE", `/documents/${waiting.document.id}`));
  const { documents } = await ok(
    bidder.call("GET", `/checks/${waiting.check.id}`),
  );
  expect(documents).toMatchObject([{ removalReason: "retention" }]);
});
