import { expect, test } from "vitest";
import { DAY_MS, MINUTE_MS } from "../infra/time";
import { caller, newEmail, ok } from "../testing/harness";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const refresh = ({ refreshToken }) =>
  server.call("POST", "/auth/refresh", { refreshToken });
const me = ({ accessToken }) => caller(server.url, accessToken)("GET", "/me");
const expired = refusal(401, "session_expired");

test("access lasts 15 minutes and a refresh renews it", async () => {
  const session = await server.signIn(newEmail());
  server.clock.advance(14 * MINUTE_MS);
  expect(await ok(me(session))).toEqual({
    email: session.email,
    pushEnabled: true,
    language: null,
  });
  server.clock.advance(MINUTE_MS);
  expect(await me(session)).toMatchObject(refusal(401, "unauthorized"));
  expect((await me(await ok(refresh(session)))).status).toBe(200);
});

test("no token serves in another's place", async () => {
  const { accessToken, refreshToken, call } = await server.signIn(newEmail());
  expect((await me({ accessToken: refreshToken })).status).toBe(401);
  expect((await me({ accessToken: server.providerToken })).status).toBe(401);
  expect(await refresh({ refreshToken: accessToken })).toMatchObject(expired);
  expect((await call("GET", "/provider/checks")).status).toBe(401);
});

test("a lost reply costs nothing, even the next day", async () => {
  const first = await server.signIn(newEmail());
  await ok(refresh(first));
  server.clock.advance(DAY_MS);
  const second = await ok(refresh(first));
  expect((await me(await ok(refresh(second)))).status).toBe(200);
});

test("of simultaneous refreshes, any one answer can be kept", async () => {
  const first = await server.signIn(newEmail());
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => ok(refresh(first))),
  );
  expect((await refresh(answers[2])).status).toBe(200);
});

test("a token used after its successor ends that session alone", async () => {
  const first = await server.signIn(newEmail());
  const otherPhone = await server.signIn(first.email);
  const third = await ok(refresh(await ok(refresh(first))));
  expect(await refresh(first)).toMatchObject(expired);
  expect(await refresh(third)).toMatchObject(expired);
  expect((await me(third)).status).toBe(401);
  expect((await me(otherPhone)).status).toBe(200);
});

test("two holders cannot both go on from one token", async () => {
  const first = await server.signIn(newEmail());
  const [mine, copied] = [await ok(refresh(first)), await ok(refresh(first))];
  await ok(refresh(mine));
  expect(await refresh(copied)).toMatchObject(expired);
});

test("a session ends after 60 idle days, or 180 in all", async () => {
  const idle = await server.signIn(newEmail());
  let active = await server.signIn(newEmail());
  for (let round = 0; round < 3; round++) {
    server.clock.advance(59 * DAY_MS);
    active = await ok(refresh(active));
  }
  expect(await refresh(idle)).toMatchObject(expired);
  server.clock.advance(3 * DAY_MS);
  expect(await refresh(active)).toMatchObject(expired);
});

test("signing out takes effect at once and can be repeated", async () => {
  const session = await server.signIn(newEmail());
  const signOut = () =>
    server.call("POST", "/auth/sign-out", {
      refreshToken: session.refreshToken,
    });
  expect([(await signOut()).status, (await signOut()).status]).toEqual([
    204, 204,
  ]);
  expect((await me(session)).status).toBe(401);
  expect(await refresh(session)).toMatchObject(expired);
});
