import { signOutTokenOf } from "@bidcheck/contract";
import { describe, expect, onTestFinished, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "../infra/time";
import { caller, newEmail, ok, startTestServer } from "../testing/harness";
import { openRelease } from "../testing/releases";
import { refusal, serverSuite } from "../testing/suite";
import { deviceKindOf } from "./deviceKind";
import { forgetExpiredSessions } from "./expiry";

const server = serverSuite();
const BROWSER = { "user-agent": "Mozilla/5.0 (Windows NT 10.0) Firefox/140.0" };
const refresh = ({ refreshToken }, on = server, headers = {}) =>
  on.call("POST", "/auth/refresh", { refreshToken }, headers);
const signOut = (signOutToken, on = server) =>
  on.call("POST", "/auth/sign-out", { signOutToken });
const devices = async ({ accessToken }, on = server) =>
  (await ok(caller(on.url, accessToken)("GET", "/me/sessions"))).sessions;

async function signInFromBrowser(email) {
  await ok(server.call("POST", "/auth/code", { email }));
  const code = server.lastCode(email);
  return ok(server.call("POST", "/auth/verify", { email, code }, BROWSER));
}

describe("a sign-out token", () => {
  test("grants nothing, and ends its session weeks and refreshes later", async () => {
    const session = await server.signIn(newEmail());
    const other = await server.signIn(session.email);
    const token = signOutTokenOf(session);
    expect((await caller(server.url, token)("GET", "/me")).status).toBe(401);
    expect((await refresh({ refreshToken: token })).status).toBe(401);

    const renewed = await ok(refresh(session));
    server.clock.advance(30 * DAY_MS);
    await forgetExpiredSessions(server.context);
    expect((await signOut(token)).status).toBe(204);
    expect((await refresh(renewed)).status).toBe(401);
    expect((await refresh(other)).status).toBe(200);
  });

  test("cannot be made from a session's id", async () => {
    const session = await server.signIn(newEmail());
    const [{ id }] = await devices(session);
    for (const guess of [id, `${id}.`, `${id}.${"A".repeat(43)}`, "ș.ș", ""])
      expect((await signOut(guess)).status).toBe(204);
    expect((await refresh(session)).status).toBe(200);
    expect(await signOut(undefined)).toMatchObject(
      refusal(400, "invalid_request"),
    );
  });
});

describe("signed-in devices", () => {
  test("are listed with their kind and times, the caller's first", async () => {
    const email = newEmail();
    const office = await signInFromBrowser(email);
    server.clock.advance(DAY_MS);
    await ok(refresh(office));
    server.clock.advance(DAY_MS);
    await server.signIn(newEmail());
    const [mine, left, ...more] = await devices(await server.signIn(email));
    expect([mine, left, more]).toMatchObject([
      { client: "app", browser: null, system: null, current: true },
      { client: "web", browser: "Firefox", system: "Windows", current: false },
      [],
    ]);
    const used = Date.parse(left.lastUsedAt) - Date.parse(left.createdAt);
    expect(Math.round(used / DAY_MS)).toBe(1);

    server.clock.advance(59 * DAY_MS + MINUTE_MS);
    const later = await devices(await server.signIn(email));
    expect(later.map(({ client }) => client)).toEqual(["app", "app"]);
  });

  const WEBKIT = "AppleWebKit/537.36 (KHTML, like Gecko)";
  const CHROME = `${WEBKIT} Chrome/140.0.0.0 Safari/537.36`;
  const IPHONE = `(iPhone; CPU iPhone OS 18_6 like Mac OS X) ${WEBKIT}`;
  test.each([
    ["Edge", "Windows", `(Windows NT 10.0; Win64) ${CHROME} Edg/140.0.0.0`],
    ["Chrome", "macOS", `(Macintosh; Intel Mac OS X 10_15_7) ${CHROME}`],
    ["Chrome", "Chrome OS", `(X11; CrOS x86_64 14541.0.0) ${CHROME}`],
    ["Safari", "iOS", `${IPHONE} Version/18.6 Mobile/15E148 Safari/604.1`],
    ["Chrome", "iOS", `${IPHONE} CriOS/140.0 Mobile/15E148 Safari/604.1`],
    [
      "Samsung Internet",
      "Android",
      `(Linux; Android 15; SM-S931B) SamsungBrowser/28.0 ${CHROME}`,
    ],
    [null, "Linux", "(X11; Linux x86_64) Laptop-of-Ana/1.0"],
    [null, null, ""],
  ])("are told apart as %s on %s", (browser, system, rest) => {
    expect(deviceKindOf(`Mozilla/5.0 ${rest}`)).toEqual({
      client: "web",
      browser,
      system,
    });
  });

  test("can be signed out at once, by their owner alone", async () => {
    const phone = await server.signIn(newEmail());
    const office = await signInFromBrowser(phone.email);
    const [, { id }] = await devices(phone);
    const end = ({ call }) => call("DELETE", `/me/sessions/${id}`);

    const stranger = await server.signIn(newEmail());
    expect(await end(stranger)).toMatchObject(refusal(404, "not_found"));
    expect(await devices(office)).toHaveLength(2);

    expect((await end(phone)).status).toBe(204);
    const asOffice = caller(server.url, office.accessToken);
    expect((await asOffice("GET", "/me")).status).toBe(401);
    expect((await refresh(office)).status).toBe(401);
    expect(await devices(phone)).toHaveLength(1);
  });

  test("cost an ordinary call no write, and store no version or IP address", async () => {
    const office = await signInFromBrowser(newEmail());
    const rows = async () =>
      (
        await server.context.db.execute(
          "select xmin::text, * from sessions order by id",
        )
      ).rows;
    const before = await rows();
    server.clock.advance(10 * MINUTE_MS);
    await devices(office);
    expect(await rows()).toEqual(before);
    expect(JSON.stringify(before)).not.toMatch(
      /Mozilla|Firefox\/|NT 10|127\.0\.0\.1/,
    );
  });
});

test("sessions from 1.0 are listed, and end by their lapsed access token", async () => {
  const { recording, restoredParts } = openRelease("1.0");
  const old = await startTestServer({ parts: await restoredParts() });
  onTestFinished(old.close);
  const { bidder, second } = recording.sessions;
  await forgetExpiredSessions(old.context);

  const listed = await devices(await ok(refresh(bidder, old, BROWSER)), old);
  expect(listed[0]).toMatchObject({
    client: "web",
    browser: "Firefox",
    current: true,
  });
  expect(listed[1]).toMatchObject({
    client: null,
    lastUsedAt: listed[1].createdAt,
  });

  const token = signOutTokenOf(second);
  expect((await caller(old.url, token)("GET", "/me")).status).toBe(401);
  await ok(signOut(token, old));
  expect((await refresh(second, old)).status).toBe(401);
});
