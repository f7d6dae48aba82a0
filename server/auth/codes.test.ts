import { afterEach, describe, expect, test } from "vitest";
import { HOUR_MS, MINUTE_MS } from "../infra/time";
import { caller, newEmail, ok } from "../testing/harness";
import { refusal, serverSuite } from "../testing/suite";
import { randomCode } from "./codes";

const server = serverSuite({
  smtp: true,
  env: { TRUST_PROXY: "1", CODES_PER_IP_PER_HOUR: "30" },
});
afterEach(() => {
  server.smtp.state.refusing = false;
  server.clock.advance(HOUR_MS);
});

const from = (ip = "192.0.2.1") => ({ "x-forwarded-for": ip });
const ask = (email, ip?) =>
  server.call("POST", "/auth/code", { email }, from(ip));
const verify = (email, code, ip?) =>
  server.call("POST", "/auth/verify", { email, code }, from(ip));
const barred = refusal(429, "rate_limited", { detail: "wrong_tries" });
const twenty = (call) => Promise.all(Array.from({ length: 20 }, call));
const otherThan = (code) => (code === "000000" ? "000001" : "000000");
const mailsTo = (email) => server.mails.filter(({ to }) => to === email);

async function withCode(email = newEmail(), ip?) {
  await ok(ask(email, ip));
  return { email, code: server.lastCode(email) };
}

async function guessWrong(email, times, ip) {
  for (let done = 0; done < times; done += 5) {
    const { code } = await withCode(email, ip);
    for (let i = done; i < Math.min(times, done + 5); i++)
      expect((await verify(email, otherThan(code), ip)).status).toBe(400);
    server.clock.advance(13 * MINUTE_MS);
  }
}

describe("a code", () => {
  test("is six digits, with its leading zeros", () => {
    const codes = Array.from({ length: 2000 }, () => randomCode(6));
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    expect(codes.some((code) => code.startsWith("0"))).toBe(true);
  });

  test("arrives as text and HTML with nothing remote, and works once", async () => {
    const { email, code } = await withCode();
    const [mail] = mailsTo(email);
    expect(mail.subject).toBe(`${code} is your Bid Checker sign-in code`);
    expect(mail.text).toContain(code);
    expect(mail.html).toContain(code);
    expect(mail.html).not.toMatch(/http|<img|<a /);
    expect((await verify(email, code)).status).toBe(200);
    expect(await verify(email, code)).toMatchObject(
      refusal(400, "code_expired"),
    );
  });

  test("belongs to the clean address, and to no other", async () => {
    await server.createCheck({ email: "  Ana.Pop@Example.COM " });
    await ok(ask("\u200bANA.pop@example.com\n"));
    const code = server.lastCode("ana.pop@example.com");
    expect(await verify("anapop@example.com", code)).toMatchObject(
      refusal(400, "code_expired"),
    );
    const { accessToken } = await ok(
      verify("ana.pop@example.com", ` ${code.slice(0, 3)}-${code.slice(3)}`),
    );
    const { checks } = await ok(
      server.call("GET", "/checks", undefined, {
        authorization: `Bearer ${accessToken}`,
      }),
    );
    expect(checks).toHaveLength(1);
  });

  test("reaches a .срб address, whose orders may be under either spelling", async () => {
    const encoded = "ponude@xn--80apmps.xn--90a3ac";
    await server.createCheck({ email: "Ponude@Фирма.СРБ" });
    await server.createCheck({ email: encoded });
    await ok(ask("ponude@фирма.срб"));
    const code = server.mails.at(-1).subject.slice(0, 6);
    const { accessToken } = await ok(verify(encoded, code));
    const { checks } = await ok(
      caller(server.url, accessToken)("GET", "/checks"),
    );
    expect(checks).toHaveLength(2);
  });

  test("is answered alike for addresses with and without orders", async () => {
    const customer = newEmail();
    await server.createCheck({ email: customer });
    expect(await ok(ask(customer))).toEqual(await ok(ask(newEmail())));
  });

  test("lasts ten minutes", async () => {
    const [early, late] = [await withCode(), await withCode()];
    server.clock.advance(9 * MINUTE_MS);
    expect((await verify(early.email, early.code)).status).toBe(200);
    server.clock.advance(MINUTE_MS);
    expect(await verify(late.email, late.code)).toMatchObject(
      refusal(400, "code_expired"),
    );
  });

  test("is replaced by the next one", async () => {
    const { email, code: first } = await withCode();
    let second = first;
    while (second === first) second = (await withCode(email)).code;
    expect(await verify(email, first)).toMatchObject(
      refusal(400, "code_incorrect", { triesLeft: 4 }),
    );
    expect((await verify(email, second)).status).toBe(200);
  });

  test("dies with the fifth wrong try, while a malformed one costs none", async () => {
    const { email, code } = await withCode();
    expect(await verify(email, "12345")).toMatchObject(
      refusal(400, "invalid_request", { field: "code" }),
    );
    for (const triesLeft of [4, 3, 2, 1]) {
      expect(await verify(email, otherThan(code))).toMatchObject(
        refusal(400, "code_incorrect", { triesLeft }),
      );
    }
    expect(await verify(email, otherThan(code))).toMatchObject(
      refusal(400, "too_many_failures"),
    );
    expect(await verify(email, code)).toMatchObject(
      refusal(400, "too_many_failures"),
    );
    expect((await verify(email, (await withCode(email)).code)).status).toBe(
      200,
    );
  });

  test("that cannot be mailed spends no allowance and leaves the earlier one valid", async () => {
    const { email, code } = await withCode();
    server.smtp.state.refusing = true;
    for (let i = 0; i < 31; i++)
      expect(await ask(email)).toMatchObject(refusal(503, "mail_unavailable"));
    server.smtp.state.refusing = false;
    expect((await verify(email, code)).status).toBe(200);
    for (let i = 0; i < 4; i++) await ok(ask(email));
    expect(server.logs.join()).not.toContain(email);
  });
});

describe("twenty at once", () => {
  test("wrong tries: five are compared", async () => {
    const { email, code } = await withCode();
    const answers = await twenty(() => verify(email, otherThan(code)));
    expect(answers.flatMap(({ body }) => body.triesLeft ?? []).sort()).toEqual([
      1, 2, 3, 4,
    ]);
    expect(
      answers.filter(({ body }) => body.code === "too_many_failures"),
    ).toHaveLength(16);
    const { rows } = await server.context.db.execute(
      `select tries from sign_in_states where email_hash = '${server.context.keyring.hash("address", email)}'`,
    );
    expect(rows).toEqual([{ tries: 5 }]);
  });

  test("right tries: one session", async () => {
    const { email, code } = await withCode();
    const answers = await twenty(() => verify(email, code));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test("requests: five mails", async () => {
    const email = newEmail();
    const answers = await twenty(() => ask(email));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(15);
    expect(mailsTo(email)).toHaveLength(5);
  });
});

describe("limits", () => {
  test("five codes in any hour, with the wait until the oldest lapses", async () => {
    const { email } = await withCode();
    server.clock.advance(40 * MINUTE_MS);
    for (let i = 0; i < 4; i++) await ok(ask(email));
    const refused = await ask(email);
    expect(refused).toMatchObject(refusal(429, "rate_limited"));
    expect(Math.ceil(refused.body.retryAfterSeconds / 60)).toBe(20);
    server.clock.advance(20 * MINUTE_MS);
    expect([(await ask(email)).status, (await ask(email)).status]).toEqual([
      200, 429,
    ]);
  });

  test("one network's codes are limited, an IPv6 /64 as one, whatever it claims before the proxy's entry", async () => {
    for (let i = 0; i < 30; i++)
      await ok(ask(newEmail(), `198.51.100.${i}, 2001:db8::${i + 1}`));
    expect(await ask(newEmail(), "2001:db8::ffff")).toMatchObject(
      refusal(429, "rate_limited"),
    );
    expect((await ask(newEmail(), "2001:db8:0:1::1")).status).toBe(200);
  });

  test.each([
    (port) => `192.0.2.77:${port}`,
    (port) => `[2001:db8:7::1]:${port}`,
    (port) => `[::ffff:192.0.2.78]:${port}`,
    (port) => `_hidden${port}`,
  ])("a port in X-Forwarded-For makes no new caller: %s", async (written) => {
    const answers = await Promise.all(
      Array.from({ length: 35 }, (_, i) =>
        ask(newEmail(), written(50_000 + i)),
      ),
    );
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(30);
    expect((await ask(newEmail(), "192.0.2.99:50000")).status).toBe(200);
  });

  test("30 wrong tries stop one network for a day, mails included, and not the bidder", async () => {
    const email = newEmail();
    await guessWrong(email, 30, "203.0.113.9");
    const sent = mailsTo(email).length;
    const refused = await twenty(() => ask(email, "203.0.113.9"));
    expect(refused).toMatchObject(Array(20).fill(barred));
    expect(Math.ceil(refused[0].body.retryAfterSeconds / 3600)).toBe(23);
    expect(mailsTo(email)).toHaveLength(sent);

    const { code } = await withCode(email);
    expect(await verify(email, code, "203.0.113.9")).toMatchObject(barred);
    expect((await verify(email, code)).status).toBe(200);
    server.clock.advance(23 * HOUR_MS);
    expect(
      (await verify(email, (await withCode(email)).code, "203.0.113.9")).status,
    ).toBe(200);
  });

  test("100 wrong tries stop everyone, and end no session", async () => {
    const { email, refreshToken } = await server.signIn(newEmail());
    server.clock.advance(HOUR_MS);
    for (const network of [1, 2, 3, 4])
      await guessWrong(email, 25, `203.0.113.${network}`);
    expect(await ask(email)).toMatchObject(barred);
    expect(await verify(email, "123456")).toMatchObject(barred);
    expect(
      (await server.call("POST", "/auth/refresh", { refreshToken })).status,
    ).toBe(200);
  });
});
