import { expect, test } from "vitest";
import { commandSuite } from "../testing/command";
import { ok } from "../testing/harness";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite({ smtp: true });
const { run } = commandSuite(server);
const email = "review@example.com";

test("a reviewer gets the samples through a real mail, and again after deleting them", {
  timeout: 120_000,
}, async () => {
  for (const typed of [" Review@Example.com", email]) {
    const { code, stdout, stderr } = await run("samples", typed);
    expect(code, stderr).toBe(0);
    expect(stdout).toContain(email);
    expect(
      await server.call("POST", "/auth/verify", { email, code: "123456" }),
    ).toMatchObject(refusal(400, "code_expired"));

    const { call } = await server.signIn(email);
    const { checks } = await ok(call("GET", "/checks"));
    expect(new Set(checks.map(({ status }) => status)).size).toBe(4);
    for (const { orderRef } of checks) expect(orderRef).toMatch(/^SAMPLE-/);
    await ok(call("DELETE", "/me"));
  }
});

test("a bad address is explained", async () => {
  const { code, stderr } = await run("samples", "app review@example.com");
  expect([code, stderr]).toEqual([1, expect.stringContaining("no spaces")]);
});
