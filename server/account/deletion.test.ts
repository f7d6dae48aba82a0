import { describe, expect, test } from "vitest";
import { openMemoryDatabase } from "../stand-in/memoryDatabase";
import { fillAccount } from "../testing/fullAccount";
import {
  aFinding,
  anOrder,
  caller,
  fileForm,
  ok,
  startTestServer,
} from "../testing/harness";
import {
  allObjects,
  allRows,
  cleanedUp,
  objectKeys,
} from "../testing/inventory";
import { signInStaff } from "../testing/staff";
import { refusal, serverSuite } from "../testing/suite";

// Mailing the news would change rows between two comparisons.
const server = serverSuite({ env: { NOTIFY_BY_MAIL: "off" } });
const deleted = refusal(401, "account_deleted");

/** The rows that `after` has and `before` lacks, by table. */
function addedRows(before, after) {
  const entries = Object.entries(after).map(([table, rows]) => [
    table,
    rows
      .filter((row) => !before[table].includes(row))
      .map((row) => JSON.parse(row)),
  ]);
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}

test("deletion leaves only the listed traces, and another account as it was", async () => {
  await cleanedUp(server.context);
  const neighbour = await fillAccount(server);
  const reviewer = await signInStaff(server);
  const [rowsBefore, objectsBefore] = [
    await allRows(server.context),
    await allObjects(server.context),
  ];
  const { bidder, secrets, retained, finished, waiting } =
    await fillAccount(server);
  for (const { check } of [retained, finished]) {
    await ok(reviewer.call("POST", `/provider/checks/${check.id}/take`));
    expect((await server.search(check.id, secrets.quote)).hits).toHaveLength(1);
  }
  const emptyTables = Object.entries(
    await allRows(server.context, "public"),
  ).filter(([, rows]) => rows.length === 0);
  // A new table fails here until fillAccount gives it a row.
  expect(
    emptyTables.filter(([name]) => !/deletions|object_removals/.test(name)),
  ).toEqual([]);

  const kept = [
    {
      orderRef: retained.check.orderRef,
      until: retained.check.retainUntil,
      untilDay: expect.any(String),
    },
  ];
  expect(await ok(bidder.call("GET", "/me/holdings"))).toEqual({
    checks: 3,
    unfinishedChecks: 1,
    documents: 3,
    ticks: 2,
    retained: kept,
    version: expect.any(String),
    exportBytes: expect.any(Number),
    accountCreatedAt: expect.any(String),
  });
  expect(await ok(bidder.call("DELETE", "/me"))).toEqual({
    deleted: { checks: 3, documents: 3, ticks: 2, devices: 1 },
    retained: kept,
  });
  await cleanedUp(server.context);

  expect(await allObjects(server.context)).toEqual(objectsBefore);
  const rowsAfter = await allRows(server.context);
  const isOurs = ([table]) => table.startsWith("public.");
  const checkId = retained.check.id;
  expect(
    Object.fromEntries(
      Object.entries(addedRows(rowsBefore, rowsAfter)).filter(isOurs),
    ),
  ).toEqual({
    "public.checks": [
      expect.objectContaining({
        id: checkId,
        email_hash: null,
        sealed_email: null,
      }),
    ],
    "public.status_changes": Array(3).fill(
      expect.objectContaining({ check_id: checkId }),
    ),
    "public.reports": [
      expect.objectContaining({
        check_id: checkId,
        sealed_findings: null,
        pdf_storage_key: null,
      }),
    ],
    "public.deletions": Array(6).fill(expect.anything()),
    "public.sessions": [expect.objectContaining({ user_id: null })],
    "public.tokens": Array(2).fill(expect.anything()),
    "public.sign_in_states": [expect.objectContaining({ code_hash: null })],
    "public.network_allowances": [expect.anything()],
  });
  expect(
    Object.entries(addedRows(rowsAfter, rowsBefore))
      .filter(isOurs)
      .map(([table]) => table),
  ).toEqual(["public.network_allowances"]);
  const everything = JSON.stringify(rowsAfter) + server.logs.join();
  for (const trace of [
    ...Object.values(secrets),
    finished.check.orderRef,
    waiting.check.orderRef,
  ]) {
    expect(everything).not.toContain(trace);
    expect(everything).not.toContain(Buffer.from(trace).toString("hex"));
  }
  expect(
    await ok(
      neighbour.bidder.call(
        "GET",
        `/documents/${neighbour.finished.document.id}`,
      ),
    ),
  ).toEqual(neighbour.bid);
});

describe("after a deletion", () => {
  test("every old token says so, also once the address has a new, empty account", async () => {
    const { bidder, finished } = await fillAccount(server);
    const secondPhone = await server.signIn(bidder.email);
    await ok(server.call("POST", "/auth/code", { email: bidder.email }));
    const unusedCode = server.lastCode(bidder.email);
    const answers = await Promise.all([
      bidder.call("DELETE", "/me"),
      secondPhone.call("DELETE", "/me"),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect(
      server.mails.filter(
        ({ to, subject }) => to === bidder.email && !/^\d{6} /.test(subject),
      ),
    ).toHaveLength(1);
    expect(
      (
        await server.call("POST", "/auth/verify", {
          email: bidder.email,
          code: unusedCode,
        })
      ).status,
    ).toBe(400);

    const afresh = await server.signIn(bidder.email);
    expect(await ok(afresh.call("GET", "/me/holdings"))).toMatchObject({
      checks: 0,
      unfinishedChecks: 0,
      documents: 0,
      ticks: 0,
      retained: [],
    });
    expect(
      (await afresh.call("GET", `/documents/${finished.document.id}`)).status,
    ).toBe(404);
    expect(await secondPhone.call("GET", "/checks")).toMatchObject(deleted);
    expect(
      await server.call("POST", "/auth/refresh", {
        refreshToken: secondPhone.refreshToken,
      }),
    ).toMatchObject(deleted);
    await ok(server.call("POST", "/auth/code", { email: bidder.email }));
    expect(
      (await server.call("POST", "/auth/code", { email: bidder.email })).status,
    ).toBe(429);
  });

  test("the provider sees the bare record and the deleted ids, and cannot bring a check back", async () => {
    const { bidder, bid, retained, finished } = await fillAccount(server);
    const other = await fillAccount(server);
    await ok(other.bidder.call("DELETE", "/me"));
    const { deletions: earlier } = await ok(
      server.provider("GET", "/provider/deletions"),
    );
    await ok(bidder.call("DELETE", "/me"));

    const path = `/provider/checks/${retained.check.id}`;
    expect(await ok(server.provider("GET", path))).toMatchObject({
      email: null,
      documents: [],
      documentRequests: [],
      report: { countRejection: 1 },
    });
    expect(
      (await server.provider("GET", `/provider/checks/${finished.check.id}`))
        .status,
    ).toBe(404);
    expect(
      (
        await server.provider(
          "GET",
          `/provider/documents/${retained.document.id}`,
        )
      ).status,
    ).toBe(404);
    for (const { check } of [retained, finished]) {
      expect(
        await server.provider(
          "POST",
          "/provider/checks",
          anOrder({ email: bidder.email, orderRef: check.orderRef }),
        ),
      ).toMatchObject(refusal(409, "order_exists"));
    }
    for (const call of [
      server.provider("PATCH", path, { email: bidder.email }),
      server.provider("POST", `${path}/documents`, fileForm(bid, "a.pdf")),
      server.provider(
        "PUT",
        `/provider/reports/${retained.report.id}/pdf`,
        fileForm(bid, "a.pdf"),
      ),
    ]) {
      expect(await call).toMatchObject(refusal(409, "invalid_transition"));
    }
    expect(await server.refund(retained.check.id)).toMatchObject({
      status: "refunded",
    });

    const { deletions } = await ok(
      server.provider("GET", `/provider/deletions?after=${earlier.at(-1).id}`),
    );
    expect(deletions).toHaveLength(6);
    expect(deletions.map(({ id }) => id)).toEqual(
      expect.arrayContaining([
        retained.check.id,
        finished.check.id,
        finished.document.id,
      ]),
    );
  });
});

test.each([0, 1, 2, 4, 6])(
  "writes leave nothing when a deletion starts after %i of them have ended",
  async (ended) => {
    await cleanedUp(server.context);
    const objectsBefore = await objectKeys(server.context);
    const { bidder, bid, retained, waiting } = await fillAccount(server);
    const checking = await server.createCheck({ email: bidder.email });
    await server.start(checking.id);
    const writes = [
      bidder.call(
        "POST",
        `/checks/${waiting.check.id}/requests/${waiting.request.id}/documents`,
        fileForm(bid, "late.pdf"),
      ),
      bidder.call("PUT", `/findings/${retained.report.findings[0].id}/tick`, {
        fixed: false,
        updatedAt: new Date().toISOString(),
      }),
      bidder.call("POST", "/devices", { pushToken: "late", platform: "ios" }),
      server.provider("POST", `/provider/checks/${checking.id}/report`, {
        findings: [aFinding()],
      }),
      server.provider(
        "POST",
        `/provider/checks/${retained.check.id}/documents`,
        fileForm(bid, "late.pdf"),
      ),
      server.provider(
        "PUT",
        `/provider/reports/${retained.report.id}/pdf`,
        fileForm(bid, "late.pdf"),
      ),
      server.provider(
        "POST",
        "/provider/checks",
        anOrder({ email: bidder.email, orderRef: checking.orderRef }),
      ),
    ];
    const running = new Set(writes);
    for (const write of writes) write.finally(() => running.delete(write));
    while (running.size > writes.length - ended) await Promise.race(running);
    await ok(bidder.call("DELETE", "/me"));
    expect(
      (await Promise.all(writes)).filter(({ status }) => status >= 500),
    ).toEqual([]);
    await cleanedUp(server.context);

    expect(await objectKeys(server.context)).toEqual(objectsBefore);
    const mentions = Object.entries(
      await allRows(server.context, "public"),
    ).filter(([, rows]) =>
      [
        waiting.check.id,
        checking.id,
        checking.orderRef,
        retained.check.id,
        retained.report.id,
      ].some((id) => rows.join().includes(id)),
    );
    expect(mentions.map(([table]) => table).sort()).toEqual([
      "public.checks",
      "public.deletions",
      "public.reports",
      "public.status_changes",
    ]);
    expect(
      (await server.provider("GET", `/provider/checks/${checking.id}`)).status,
    ).toBe(404);
  },
);

test("when storage fails, access has ended and the clean-up finishes by itself", async () => {
  const { objects } = server.context;
  const { remove } = objects;
  const before = await objectKeys(server.context);
  const { bidder, finished } = await fillAccount(server);
  objects.remove = () => Promise.reject(new Error("Storage is down"));
  await ok(bidder.call("DELETE", "/me"));
  await expect
    .poll(() => server.logs.join(), { timeout: 10_000 })
    .toContain("will be tried again");
  expect(
    (
      await server.provider(
        "GET",
        `/provider/documents/${finished.document.id}`,
      )
    ).status,
  ).toBe(404);
  objects.remove = remove;
  await cleanedUp(server.context);
  expect(await objectKeys(server.context)).toEqual(before);
});

test("an earlier copy of the database, with the master key and today's store, opens no document or finding", async () => {
  const { bidder, retained, finished } = await fillAccount(server);
  const neighbour = await fillAccount(server);
  const copy = await allRows(server.context, "public");
  await ok(bidder.call("DELETE", "/me"));
  await cleanedUp(server.context);

  const database = await openMemoryDatabase();
  await database.db.execute("set session_replication_role = replica");
  for (const [table, rows] of Object.entries(copy)) {
    await database.run(
      {
        name: table,
        text: `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`,
      },
      [`[${rows}]`],
    );
  }
  const { masterKey, objects } = server.parts;
  const keysBefore = await objectKeys(server.context);
  const earlier = await startTestServer({
    parts: { database, masterKey, objects: { ...objects, close: undefined } },
  });
  try {
    const read = async ({ accessToken }, { report, document }) => {
      const call = caller(earlier.url, accessToken);
      const paths = [
        "/checks",
        `/reports/${report.id}`,
        `/reports/${report.id}/pdf`,
        `/documents/${document.id}`,
      ];
      return Promise.all(
        paths.map(async (path) => (await call("GET", path)).status),
      );
    };
    expect(await read(neighbour.bidder, neighbour.finished)).toEqual([
      200, 200, 200, 200,
    ]);
    for (const gone of [retained, finished])
      expect(await read(bidder, gone)).toEqual([200, 503, 503, 503]);
    expect(await objectKeys(server.context)).toEqual(keysBefore);
  } finally {
    await earlier.close();
  }
});
