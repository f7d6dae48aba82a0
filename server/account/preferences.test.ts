import { expect, test } from "vitest";
import { newEmail, ok } from "../testing/harness";
import { serverSuite } from "../testing/suite";

const server = serverSuite();

test("language and notifications change alone or together", async () => {
  const email = newEmail();
  const { call } = await server.signIn(email);
  for (const [change, pushEnabled, language] of [
    [{ language: "sr-Cyrl" }, true, "sr-Cyrl"],
    [{ pushEnabled: false }, false, "sr-Cyrl"],
    [{ language: null }, false, null],
    [{ pushEnabled: true, language: "ro" }, true, "ro"],
  ]) {
    const me = { email, pushEnabled, language };
    expect(await ok(call("PATCH", "/me", change))).toEqual(me);
    expect(await ok(call("GET", "/me"))).toEqual(me);
  }
});

test.each([
  [{ language: "de" }, "language"],
  [{ langauge: "ro" }, "pushEnabled"],
  [{}, "pushEnabled"],
])("%j is refused", async (change, field) => {
  const { call } = await server.signIn(newEmail());
  expect(await call("PATCH", "/me", change)).toMatchObject({
    status: 400,
    body: { code: "invalid_request", field },
  });
});
