import { describe, expect, test } from "vitest";
import { HOUR_MS, MINUTE_MS } from "../infra/time";
import { commandSuite } from "../testing/command";
import { caller, newEmail, ok } from "../testing/harness";
import { allRows } from "../testing/inventory";
import { signInStaff } from "../testing/staff";
import { refusal, serverSuite } from "../testing/suite";

const server = serverSuite({
  env: { TRUST_PROXY: "1", NOTIFY_BY_MAIL: "off" },
});
const { run, answerOf, atTerminal } = commandSuite(server);

const from = (ip = "192.0.2.1") => ({ "x-forwarded-for": ip });
const ask = (email, as = "staff") =>
  server.call("POST", "/auth/code", { email, as });
const codeFor = async (email, as?) =>
  (await ok(ask(email, as))) && server.lastCode(email);
const verify = (email, code, headers = from(), as = "staff") =>
  server.call("POST", "/auth/verify", { email, code, as }, headers);
const add = (fields = {}) =>
  server.provider("POST", "/provider/staff", {
    email: newEmail(),
    name: "Ana Pop",
    role: "reviewer",
    ...fields,
  });
const refresh = ({ refreshToken }) =>
  server.call("POST", "/auth/refresh", { refreshToken });
const WRONG = "0".repeat(12);
const UNAUTHORIZED = refusal(401, "unauthorized");

describe("signing in", () => {
  test("takes 12 digits, once, and a lost answer can be asked for again", async () => {
    const member = await ok(add());
    const code = await codeFor(member.email);
    expect(code).toMatch(/^\d{12}$/);
    expect(await verify(member.email, code.slice(6))).toMatchObject(
      refusal(400, "invalid_request", { field: "code" }),
    );
    const headers = { "idempotency-key": "k", "accept-language": "ro" };
    for (const typed of [code.replace(/\d{4}/g, "$& "), code]) {
      const { accessToken } = await ok(
        verify(member.email.toUpperCase(), typed, headers),
      );
      expect(
        await ok(caller(server.url, accessToken)("GET", "/provider/me")),
      ).toMatchObject({ ...member, language: "ro" });
    }
    expect(await verify(member.email, code)).toMatchObject(
      refusal(400, "code_expired"),
    );
    const kept = JSON.stringify([await allRows(server.context), server.logs]);
    for (const secret of [member.email, code])
      expect(kept).not.toContain(secret);
  });

  test("tells only the holder of a mailbox that it is not staff, again if the answer was lost", async () => {
    const [{ email }, stranger] = [await ok(add()), newEmail()];
    await codeFor(email);
    const code = await codeFor(stranger);
    expect((await verify(stranger, WRONG)).body).toEqual(
      (await verify(email, WRONG)).body,
    );
    const keyed = { ...from(), "idempotency-key": "one try" };
    for (const _ of ["first", "repeated"])
      expect(await verify(stranger, code, keyed)).toMatchObject(
        refusal(403, "not_staff"),
      );
    expect((await verify(stranger, WRONG, keyed)).body.code).toBe(
      "code_incorrect",
    );
    expect((await verify(stranger, code)).body.code).toBe("code_expired");
  });

  test("keeps codes, limits and sessions apart from the same address's as a bidder", async () => {
    const { email } = await ok(add());
    const code = await codeFor(email);
    const bidder = await server.signIn(email);
    for (let more = 0; more < 4; more++) await codeFor(email, "bidder");
    expect((await ask(email, "bidder")).status).toBe(429);

    const { accessToken } = await ok(verify(email, code));
    const ofBidder = server.lastCode(email);
    await codeFor(email);
    await ok(verify(email, ofBidder, from(), "bidder"));
    expect(
      (await ok(bidder.call("GET", "/me/sessions"))).sessions,
    ).toHaveLength(2);
    await ok(bidder.call("DELETE", "/me"));
    await ok(caller(server.url, accessToken)("GET", "/provider/me"));
  });

  test("bars a network that guesses, and neither the code nor its owner", async () => {
    const { email } = await ok(add());
    const code = await codeFor(email);
    for (const host of [1, 2, 3, 4]) {
      const guesser = from(`198.51.100.${host}`);
      const answers = await Promise.all(
        Array.from({ length: 32 }, () => verify(email, WRONG, guesser)),
      );
      expect(
        answers.filter(({ body }) => body.code === "code_incorrect"),
      ).toHaveLength(30);
      expect(await verify(email, code, guesser)).toMatchObject(
        refusal(429, "rate_limited", { detail: "wrong_tries" }),
      );
    }
    await ok(verify(email, code));
    server.clock.advance(24 * HOUR_MS);
    await ok(verify(email, await codeFor(email), from("198.51.100.1")));
  });

  test("lasts 12 hours, however it is refreshed, or until signing out", async () => {
    const [member, leaver] = [
      await signInStaff(server),
      await signInStaff(server),
    ];
    await ok(
      server.call("POST", "/auth/sign-out", {
        refreshToken: leaver.refreshToken,
      }),
    );
    expect(await leaver.call("GET", "/provider/me")).toMatchObject(
      UNAUTHORIZED,
    );

    server.clock.advance(12 * HOUR_MS - 5 * MINUTE_MS);
    const renewed = await ok(refresh(member));
    const calls = [member.call, caller(server.url, renewed.accessToken)];
    for (const call of calls) await ok(call("GET", "/provider/me"));
    server.clock.advance(5 * MINUTE_MS);
    for (const call of calls)
      expect(await call("GET", "/provider/me")).toMatchObject(UNAUTHORIZED);
    expect(await refresh(renewed)).toMatchObject(
      refusal(401, "session_expired"),
    );
  });
});

test("only an admin changes an order's address, and a new role holds at once", async () => {
  const { email, call } = await signInStaff(server);
  const check = await server.createCheck();
  const correct = (fields) =>
    call("PATCH", `/provider/checks/${check.id}`, fields);
  expect(await correct({ email, tenderRef: "A" })).toMatchObject(
    refusal(403, "not_allowed"),
  );
  expect(
    await ok(correct({ email: check.email, authority: "B" })),
  ).toMatchObject({
    email: check.email,
    tenderRef: check.tenderRef,
    authority: "B",
  });
  expect((await add({ email, role: "admin" })).status).toBe(200);
  await ok(correct({ email }));
});

test("removal ends sessions and a call under way, and adding again revives none", async () => {
  const member = await signInStaff(server);
  const code = await codeFor(member.email);
  const { id } = await server.createCheck();

  // The removal falls between the call's admission and its transaction.
  const { checkKeys } = server.context;
  const { get } = checkKeys;
  checkKeys.get = async (checkId) => {
    checkKeys.get = get;
    await ok(server.provider("DELETE", `/provider/staff/${member.id}`));
    return get(checkId);
  };
  expect(
    await member.call("POST", `/provider/checks/${id}/requests`, {
      label: "a",
    }),
  ).toMatchObject(UNAUTHORIZED);
  expect(
    (await ok(server.provider("GET", `/provider/checks/${id}`)))
      .documentRequests,
  ).toEqual([]);

  expect(await verify(member.email, code)).toMatchObject(
    refusal(403, "not_staff"),
  );
  expect((await add({ email: member.email })).status).toBe(201);
  expect(await member.call("GET", "/provider/me")).toMatchObject(UNAUTHORIZED);
  expect((await refresh(member)).status).toBe(401);
});

test("the commands add, list and remove a member, whose name stays in the history", {
  timeout: 120_000,
}, async () => {
  const member = await answerOf(
    "staff",
    "add",
    newEmail(),
    "Јелена",
    "Ђурић",
    "--role",
    "admin",
  );
  expect(member).toMatchObject({ name: "Јелена Ђурић", role: "admin" });
  expect(await atTerminal("staff", "list")).toMatch(
    new RegExp(`Јелена Ђурић +${member.email} +admin`),
  );
  const { id, orderRef } = await server.createCheck();
  const { call } = await signInStaff(server, member);
  await ok(call("POST", `/provider/checks/${id}/refund`));

  await answerOf("staff", "remove", ` ${member.email.toUpperCase()}`);
  expect(await call("GET", "/provider/me")).toMatchObject(UNAUTHORIZED);
  expect(await run("staff", "remove", member.email)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("No staff member has"),
  });
  expect(await atTerminal("history", orderRef)).toMatch(
    /\(token\) +check created\s+\S+ \S+ +Јелена Ђурић +check refunded/,
  );
});
