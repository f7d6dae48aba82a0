import { errorBodySchema, MAX_JSON_BYTES } from "@bidcheck/contract";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { paragraph, writeDocx } from "./reading/testing/wordFiles";
import { fillAccount } from "./testing/fullAccount";
import {
  aFinding,
  anOrder,
  caller,
  fileForm,
  newEmail,
  ok,
} from "./testing/harness";
import { allRows } from "./testing/inventory";
import { signInStaff } from "./testing/staff";
import { serverSuite } from "./testing/suite";

// Mailing the news would change rows between two comparisons.
const server = serverSuite({ env: { NOTIFY_BY_MAIL: "off" } });
let routes = [];

beforeAll(async () => {
  const { paths } = await ok(server.call("GET", "/openapi.json"));
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      name: `${method.toUpperCase()} ${path}`,
      audience: operation.tags[0],
      operation,
    })),
  );
  expect(routes.length).toBeGreaterThan(30);
});

/** The route's path with the ids of this account's records. */
function pathInto({ finished, waiting, otherDevice, excerpted }, path) {
  const report = (path.endsWith("/excerpt") && excerpted) || finished.report;
  const ids = {
    checks: waiting.check.id,
    reports: report.id,
    findings: finished.report.findings[0].id,
    documents: finished.document.id,
    sessions: otherDevice?.id,
  };
  return path
    .replace(/(\w+)\/\{id\}/, (_, kind) => `${kind}/${ids[kind]}`)
    .replace("{findingId}", report.findings[0].id)
    .replace("{rid}", waiting.request.id)
    .replace("{n}", "1");
}

function validBody({ path, operation }, bid) {
  if (operation.description?.includes("multipart"))
    return fileForm(bid, "a.pdf", { more: true });
  return {
    "/auth/code": { email: newEmail() },
    "/auth/verify": { email: newEmail(), code: "000000" },
    "/findings/{id}/tick": {
      fixed: false,
      updatedAt: new Date().toISOString(),
    },
    "/devices": { pushToken: "abc", platform: "ios" },
    "/provider/checks": anOrder(),
    "/provider/checks/{id}/requests": { label: "a", note: "b" },
    "/provider/checks/{id}/report": { findings: [aFinding()] },
  }[operation.requestBody && path];
}

const ADMINS_ONLY = [
  "DELETE /provider/checks/{id}",
  "POST /provider/checks/{id}/refund",
  "GET /provider/staff",
  "POST /provider/staff",
  "DELETE /provider/staff/{id}",
];
const PERSONS_ONLY = ["GET /provider/me", "POST /provider/checks/{id}/take"];

test("every guarded route admits just the kinds of token that it is for", async () => {
  // One address in both roles, so that only the token can make the difference.
  const admin = await signInStaff(server, { role: "admin" });
  const reviewer = await signInStaff(server);
  const removed = await signInStaff(server, { role: "admin" });
  await ok(server.provider("DELETE", `/provider/staff/${removed.id}`));
  const bidder = await server.signIn(admin.email);
  const tokens = {
    none: undefined,
    bidder: bidder.accessToken,
    bidderRefresh: bidder.refreshToken,
    reviewer: reviewer.accessToken,
    admin: admin.accessToken,
    adminRefresh: admin.refreshToken,
    removed: removed.accessToken,
    integration: server.providerToken,
  };
  const admitted = {
    bidder: ["bidder"],
    provider: ["reviewer", "admin", "integration"],
  };
  function expected(kind, audience, name) {
    if (!admitted[audience].includes(kind)) return "unauthorized";
    if (kind === "reviewer" && ADMINS_ONLY.includes(name)) return "not_allowed";
    if (kind === "integration" && PERSONS_ONLY.includes(name))
      return "not_staff";
    return "admitted";
  }

  const endsAccount = ({ name }) => Number(name === "DELETE /me");
  for (const { name, path, method, audience, operation } of routes.toSorted(
    (a, b) => endsAccount(a) - endsAccount(b),
  )) {
    if (audience === "open") {
      expect(path).toMatch(/^\/(auth\/|health$|service$)/);
      continue;
    }
    expect(operation.security, name).toEqual([
      { [audience]: ADMINS_ONLY.includes(name) ? ["admin"] : [] },
    ]);
    const unknown = path
      .replace("{n}", "1")
      .replace(/\{\w+\}/g, crypto.randomUUID());
    for (const [kind, token] of Object.entries(tokens)) {
      const { status, body } = await caller(server.url, token)(method, unknown);
      expect(
        [401, 403].includes(status) ? body.code : "admitted",
        `${name} with ${kind}`,
      ).toBe(expected(kind, audience, name));
    }
  }
});

test("every bidder route with an id answers another user's id exactly like an unknown one", async () => {
  const [owner, stranger] = [
    await fillAccount(server),
    await fillAccount(server),
  ];
  const { call } = await server.signIn(owner.bidder.email);
  [owner.otherDevice] = (await ok(call("GET", "/me/sessions"))).sessions;
  const { id } = await server.createCheck({ email: owner.bidder.email });
  await server.attach(id, writeDocx(paragraph("Anexă")), "a.docx");
  owner.excerpted = await server.publish(id, [
    { documentName: "a.docx", quote: "Anexă" },
  ]);
  const unknown = await stranger.bidder.call(
    "GET",
    `/checks/${crypto.randomUUID()}`,
  );
  const withIds = routes.filter(
    ({ audience, path }) => audience === "bidder" && path.includes("{"),
  );
  const before = await allRows(server.context, "public");
  for (const route of withIds) {
    const theirs = pathInto(owner, route.path);
    const underOwnCheck = theirs.replace(
      owner.waiting.check.id,
      stranger.waiting.check.id,
    );
    for (const path of route.path.includes("{rid}")
      ? [theirs, underOwnCheck]
      : [theirs]) {
      const { status, body } = await stranger.bidder.call(
        route.method,
        path,
        validBody(route, owner.bid),
      );
      expect({ status, body }, route.path).toEqual({
        status: 404,
        body: unknown.body,
      });
    }
  }
  expect(await allRows(server.context, "public")).toEqual(before);

  // The same calls work for the owner, so the 404s were not of our making.
  for (const route of withIds.toSorted(
    (a, b) => Number(a.method === "DELETE") - Number(b.method === "DELETE"),
  )) {
    await ok(
      owner.bidder.call(
        route.method,
        pathInto(owner, route.path),
        validBody(route, owner.bid),
      ),
    );
  }
});

describe("bad input", () => {
  const awkward = fc.oneof(
    fc.constantFrom(
      "",
      " ",
      "\0",
      "\ud800",
      "'; drop table checks; --",
      "%",
      "../..",
      "__proto__",
      "0000-01-01T00:00:00Z",
      "9999-12-31T23:59:59-23:59",
      "2027-02-30 10:00",
      "a".repeat(5000),
      -1,
      0,
      1.5,
      2 ** 31,
      1e308,
      null,
      true,
      [],
      {},
    ),
    fc.string({ unit: "binary" }),
    fc.jsonValue({ maxDepth: 2 }),
    fc.uuid(),
  );
  const inUrl = awkward.map((value) =>
    encodeURIComponent(JSON.stringify(value).replace(/^"|"$/g, "")).replace(
      "%5Cu0000",
      "%00",
    ),
  );
  const oneFieldOff = (valid, fields) =>
    fc
      .tuple(fc.constantFrom("other", ...fields), awkward)
      .map(([field, value]) => ({ ...valid, [field]: value }));

  function bodies(route, bid) {
    const valid = validBody(route, bid);
    const fields = Object.keys(
      route.operation.requestBody?.content["application/json"].schema
        .properties ?? {},
    );
    const forms = fc
      .tuple(fc.oneof(fc.constant(bid), fc.uint8Array()), awkward, awkward)
      .map(([bytes, name, more]) =>
        fileForm(bytes, JSON.stringify(name), { more: JSON.stringify(more) }),
      );
    const findings = oneFieldOff(aFinding(), [
      ...Object.keys(aFinding()),
      "documentId",
      "unverified",
      "references",
      "at",
      "area",
    ]).map((finding) => ({ findings: [finding] }));
    const fitting =
      valid instanceof FormData
        ? forms
        : fields.includes("findings")
          ? findings
          : oneFieldOff(valid, fields);
    return fc.oneof(
      { arbitrary: fitting, weight: 6 },
      { arbitrary: awkward, weight: 1 },
      { arbitrary: forms, weight: 1 },
    );
  }

  test("on every route gets a clear answer, never a 500", {
    timeout: 180_000,
  }, async () => {
    const account = await fillAccount(server);
    const isDeletion = ({ method }) => Number(method === "DELETE");
    for (const route of routes.toSorted(
      (a, b) => isDeletion(a) - isDeletion(b) || a.path.localeCompare(b.path),
    )) {
      const call =
        route.audience === "provider" ? server.provider : account.bidder.call;
      const queryNames = (route.operation.parameters ?? [])
        .filter((parameter) => parameter.in === "query")
        .map(({ name }) => name);
      const path = fc.oneof(
        { arbitrary: fc.constant(pathInto(account, route.path)), weight: 4 },
        {
          arbitrary: inUrl.map((value) =>
            pathInto(account, route.path.replace(/\{\w+\}(?!.*\{)/, value)),
          ),
          weight: 1,
        },
        {
          arbitrary: fc
            .tuple(fc.constantFrom("other", ...queryNames), inUrl)
            .map(
              ([name, value]) =>
                `${pathInto(account, route.path)}?${name}=${value}`,
            ),
          weight: 1,
        },
      );
      const body =
        route.method === "GET"
          ? fc.constant(undefined)
          : bodies(route, account.bid);
      await fc.assert(
        fc.asyncProperty(path, body, async (url, content) => {
          const answer = await call(route.method, url, content);
          expect(answer.status).toBeLessThan(500);
          if (answer.status >= 400) errorBodySchema.parse(answer.body);
        }),
        {
          seed: 2027,
          numRuns: route.operation.requestBody ? 120 : 30,
          endOnFailure: true,
        },
      );
    }
  });

  test.each([
    ["broken JSON", "application/json", "{", 400],
    [
      "another encoding",
      "application/json",
      Buffer.from('{"email":"\xe3@example.com"}', "latin1"),
      400,
    ],
    ["a form", "application/x-www-form-urlencoded", "email=a", 400],
    [
      "a body past the limit",
      "application/json",
      " ".repeat(MAX_JSON_BYTES + 1),
      413,
    ],
    [
      "a byte-order mark",
      "application/json; charset=utf-8",
      '\ufeff{"email":"bom@example.com"}',
      200,
    ],
  ])("%s", async (_name, type, body, status) => {
    const response = await fetch(`${server.url}/auth/code`, {
      method: "POST",
      headers: { "content-type": type },
      body,
    });
    expect(response.status).toBe(status);
    expect(errorBodySchema.safeParse(await response.json()).success).toBe(
      status >= 400,
    );
  });

  test.each([
    "/nowhere",
    "/%zz",
    "/app/%00.js",
    "/app/..%2f..%2fpackage.json",
    "/app/missing.js",
  ])("the path %s", async (path) => {
    const { status, body } = await server.call("GET", path);
    expect([400, 404]).toContain(status);
    errorBodySchema.parse(body);
  });
});
