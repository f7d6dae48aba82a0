import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { MINUTE_MS } from "../infra/time";
import { caller, newEmail, ok } from "../testing/harness";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite();
const used = refusal(400, "code_expired");
const as = ({ accessToken }) => caller(server.url, accessToken);
const refresh = ({ refreshToken }) =>
  server.call("POST", "/auth/refresh", { refreshToken });

async function withCode() {
  const email = newEmail();
  await ok(server.call("POST", "/auth/code", { email }));
  const code = server.lastCode(email);
  const ownKey = randomUUID();
  const verify = (typed = code, key = ownKey) =>
    server.call(
      "POST",
      "/auth/verify",
      { email, code: typed },
      key ? { "idempotency-key": key } : {},
    );
  return {
    email,
    code,
    verify,
    wrong: code === "000000" ? "000001" : "000000",
  };
}

test("the same code and key sign in again, into the same session", async () => {
  const { verify } = await withCode();
  await ok(verify());
  server.clock.advance(9 * MINUTE_MS);
  const again = await ok(refresh(await ok(verify())));
  const { sessions } = await ok(as(again)("GET", "/me/sessions"));
  expect(sessions).toHaveLength(1);
  server.clock.advance(MINUTE_MS);
  expect(await verify()).toMatchObject(used);
});

test("anyone else finds the code used, and cannot spoil the repeat", async () => {
  const { verify, code, wrong } = await withCode();
  await ok(verify());
  for (const key of [null, "another", null, "another", null, "another"]) {
    expect(await verify(code, key)).toMatchObject(used);
    expect(await verify(wrong, key)).toMatchObject(used);
  }
  expect((await verify()).status).toBe(200);
});

test("a code that was right at the fifth try can be repeated", async () => {
  const { verify, wrong } = await withCode();
  for (let i = 0; i < 4; i++) await verify(wrong);
  await ok(verify());
  expect((await verify()).status).toBe(200);
});

test("the key alone gives no more than the five tries", async () => {
  const { verify, wrong } = await withCode();
  await ok(verify());
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => verify(wrong)),
  );
  expect(answers.flatMap(({ body }) => body.triesLeft ?? []).sort()).toEqual([
    1, 2, 3, 4,
  ]);
  expect(await verify()).toMatchObject(used);
});

test.each([
  [
    "a sign-out",
    ({ refreshToken }) =>
      server.call("POST", "/auth/sign-out", { refreshToken }),
  ],
  ["a deletion", (tokens) => as(tokens)("DELETE", "/me")],
])("there is no repeat after %s", async (_, end) => {
  const { verify } = await withCode();
  await ok(end(await ok(verify())));
  expect(await verify()).toMatchObject(used);
});

test("a new code ends the repeat, and the used one never opens it", async () => {
  const { verify, email, code } = await withCode();
  await ok(verify());
  while (server.lastCode(email) === code)
    await ok(server.call("POST", "/auth/code", { email }));
  expect(await verify()).toMatchObject(refusal(400, "code_incorrect"));
});

test("twenty at once with one key all get into one session; with twenty keys, one does", async () => {
  const twenty = (call) => Promise.all(Array.from({ length: 20 }, call));
  const first = await withCode();
  const answers = await twenty(() => ok(first.verify()));
  const { sessions } = await ok(as(answers[7])("GET", "/me/sessions"));
  expect(sessions).toHaveLength(1);

  const { verify, code } = await withCode();
  const rivals = await twenty(() => verify(code, randomUUID()));
  expect(rivals.filter(({ status }) => status === 200)).toHaveLength(1);
});
