import { describe, expect, test } from "vitest";
import { aFinding, anOrder, newEmail, ok } from "../testing/harness";
import { objectKeys } from "../testing/inventory";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const create = (order) => server.provider("POST", "/provider/checks", order);
const correct = (id, fields) =>
  server.provider("PATCH", `/provider/checks/${id}`, fields);

describe("an order", () => {
  test("keeps its text, and reaches its address alone", async () => {
    const tender = {
      country: "RS",
      tenderTitle: " Набавка <b>„ђачких”</b>  клупа'; -- ",
      authority: "Opština\nPrimer",
      tenderRef: "ЈН 12/2027",
    };
    const [owner, stranger] = [
      await server.signIn(newEmail()),
      await server.signIn(newEmail()),
    ];
    const { id } = await server.createCheck({
      ...tender,
      email: owner.email,
      submissionDeadline: "15.03.2027. 10:00",
    });

    const { checks } = await ok(owner.call("GET", "/checks"));
    expect(checks).toMatchObject([
      {
        ...tender,
        id,
        status: "waiting_for_documents",
        submissionDeadline: "2027-03-15T10:00:00+01:00",
        report: null,
      },
    ]);
    expect(
      await ok(owner.call("GET", `/checks/${id.toUpperCase()}`)),
    ).not.toHaveProperty("email");
    expect(await ok(stranger.call("GET", "/checks"))).toEqual({ checks: [] });
    expect(await stranger.call("GET", `/checks/${id}`)).toMatchObject(
      refusal(404, "not_found"),
    );
  });

  test("sent many times at once makes one check, one key and one note", async () => {
    const order = anOrder();
    const countObjects = async () => (await objectKeys(server.context)).length;
    const before = await countObjects();
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => create(order)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 200, 200, 201,
    ]);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(await countObjects()).toBe(before + 2);
    expect(await create({ ...order, email: newEmail() })).toMatchObject(
      refusal(409, "order_exists"),
    );
  });

  test.each([
    [{ submissionDeadline: "2027-03-15" }, "submissionDeadline"],
    [{ country: "BG" }, "country"],
    [{ email: "nobody" }, "email"],
    [{ tenderTitle: "x".repeat(1001) }, "tenderTitle"],
    [{ authority: undefined }, "authority"],
    [{ retainUntill: "2030-01-01" }, "retainUntill"],
  ])("with %j is refused, naming the field", async (fields, field) => {
    expect(await create(anOrder(fields))).toMatchObject(
      refusal(400, "invalid_request", { field }),
    );
  });

  test("can be corrected, and then moves to the new address", async () => {
    const [wrong, right] = [
      await server.signIn(newEmail()),
      await server.signIn(newEmail()),
    ];
    const { id } = await server.createCheck({
      email: wrong.email,
      estimatedReadyAt: "2027-03-01 10:00",
      retainUntil: "31.12.2031",
    });
    expect(await correct(id, { country: "RS" })).toMatchObject(
      refusal(400, "invalid_request", { field: "submissionDeadline" }),
    );
    expect(
      await ok(
        correct(id, {
          email: right.email,
          submissionDeadline: "2027-06-01 12:00",
          estimatedReadyAt: null,
        }),
      ),
    ).toMatchObject({
      email: right.email,
      submissionDeadline: "2027-06-01T12:00:00+03:00",
      estimatedReadyAt: null,
      retainUntil: "2031-12-31T21:59:59.000Z",
    });
    expect((await wrong.call("GET", `/checks/${id}`)).status).toBe(404);
    expect((await right.call("GET", `/checks/${id}`)).status).toBe(200);
  });
});

describe("status", () => {
  const actions = {
    requests: { label: "DUAE", note: "" },
    start: undefined,
    report: { findings: [aFinding()] },
    refund: undefined,
  };
  const act = (id, action) =>
    server.provider(
      "POST",
      `/provider/checks/${id}/${action}`,
      actions[action],
    );

  test.each([
    [[], ["requests", "start", "refund"]],
    [["start"], ["requests", "report", "refund"]],
    [["start", "report"], ["refund"]],
    [["refund"], ["refund"]],
  ])("after %j only %j are allowed", async (history, allowed) => {
    for (const action of Object.keys(actions)) {
      const { id } = await server.createCheck();
      for (const earlier of history) await ok(act(id, earlier));
      const { status, body } = await act(id, action);
      expect(status < 300 ? "done" : body.code, action).toBe(
        allowed.includes(action) ? "done" : "invalid_transition",
      );
    }
  });

  test("the timeline has each change once", async () => {
    const { id } = await server.createCheck();
    for (const action of [
      "requests",
      "requests",
      "start",
      "requests",
      "refund",
      "refund",
    ])
      await ok(act(id, action));
    const { timeline, documentRequests } = await ok(
      server.provider("GET", `/provider/checks/${id}`),
    );
    expect(timeline.map(({ status }) => status)).toEqual([
      "waiting_for_documents",
      "being_checked",
      "waiting_for_documents",
      "refunded",
    ]);
    expect(documentRequests).toMatchObject(
      Array(3).fill({ label: "DUAE", fulfilled: false }),
    );
  });
});

test("the provider pages through every check of a status", async () => {
  const created = await Promise.all(
    Array.from({ length: 205 }, () => server.createCheck()),
  );
  const first = await ok(
    server.provider("GET", "/provider/checks?status=waiting_for_documents"),
  );
  const second = await ok(
    server.provider(
      "GET",
      `/provider/checks?status=waiting_for_documents&after=${first.next}`,
    ),
  );
  const listed = [...first.checks, ...second.checks];
  expect([first.checks.length, second.next]).toEqual([200, null]);
  expect(listed).toEqual(expect.arrayContaining(created));
  expect(new Set(listed.map(({ status }) => status))).toEqual(
    new Set(["waiting_for_documents"]),
  );
});
