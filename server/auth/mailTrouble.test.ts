import { afterEach, describe, expect, test, vi } from "vitest";
import { HOUR_MS } from "../infra/time";
import { newEmail, ok } from "../testing/harness";
import { never, ownMailServer, refuse } from "../testing/mailTrouble";
import { smtpReply } from "../testing/smtp";
import { refusal, serverSuite } from "../testing/suite";
import { codeMail } from "./codes";

const server = serverSuite({
  smtp: true,
  env: { CODES_PER_IP_PER_HOUR: "60" },
});
afterEach(() => server.clock.advance(HOUR_MS));

const ask = (email = newEmail()) =>
  server.call("POST", "/auth/code", { email });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const notice = (to) => ({
  to,
  language: "en",
  subject: "News",
  paragraphs: ["Open the app."],
});

const mailServer = (state, limits?) => ownMailServer(server, state, limits);

describe("a mail that was taken and not confirmed", () => {
  test.each([
    ["the answer is late", { codeConfirmationMs: 20 }],
    ["the line goes dead", { silenceMs: 1_000, codeConfirmationMs: 60_000 }],
  ])("has a working code and spends allowance: %s", async (_, limits) => {
    await mailServer({ onMail: never }, limits);
    const email = newEmail();
    await times(4, () => ok(ask(email)));
    await ok(ask(email));
    const mails = () => server.mails.filter(({ to }) => to === email);
    await expect.poll(mails).toHaveLength(5);
    expect(await ask(email)).toMatchObject(refusal(429, "rate_limited"));
    const answers = [];
    for (const { subject } of mails().reverse()) {
      const code = subject.slice(0, 6);
      answers.push(await server.call("POST", "/auth/verify", { email, code }));
    }
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test("differs from one that was refused after its last line", async () => {
    await mailServer({ onMail: refuse("554 5.7.1 Looks like spam") });
    expect(await ask()).toMatchObject(refusal(503, "mail_unavailable"));
  });
});

describe("a refusal", () => {
  test("of the mailbox spends the network's allowance, and is logged without the address", async () => {
    const email = newEmail();
    await mailServer({
      onRecipient: refuse(`550 5.1.1 <${email}>: no such user`),
    });
    for (let i = 0; i < 60; i++)
      expect(await ask(email)).toMatchObject(refusal(400, "address_refused"));
    expect(await ask(email)).toMatchObject(refusal(429, "rate_limited"));
    expect(JSON.parse(server.logs.at(-1)).smtp).toMatchObject({
      command: "RCPT TO",
      reply: 550,
      status: "5.1.1",
    });
    expect(server.logs.join()).not.toContain(email);
  });

  test.each([
    ["onRecipient", "550 No such user here", "address_refused"],
    ["onRecipient", "553 5.1.2 Unknown domain", "address_refused"],
    ["onRecipient", "550 5.2.1 The account is inactive", "address_refused"],
    ["onRecipient", "550 5.4.1 Recipient address rejected", "address_refused"],
    ["onRecipient", "554 5.4.14 Hop count exceeded", "mail_unavailable"],
    ["onRecipient", "552 5.2.2 Over quota", "mail_unavailable"],
    ["onSender", "550 5.2.1 The account is inactive", "mail_unavailable"],
    ["onRecipient", "550 5.7.1 Relay denied", "mail_unavailable"],
    ["onRecipient", "550 relay not permitted", "mail_unavailable"],
    ["onRecipient", "553 5.1.8 Domain not found", "mail_unavailable"],
    [
      "onRecipient",
      "550 5.1.0 Sender address rejected: User unknown",
      "mail_unavailable",
    ],
    ["onRecipient", "452 4.2.2 Mailbox full", "mail_unavailable"],
    ["onSender", "550 5.1.1 No such user", "mail_unavailable"],
  ])("at %s with %s is %s", async (step, line, code) => {
    await mailServer({ [step]: refuse(line) });
    expect((await ask()).body.code).toBe(code);
  });

  test("of the login is met twice by a code, and the next code tries afresh", async () => {
    const onLogin = vi.fn(refuse("454 4.7.0 Too many login attempts"));
    const smtp = await mailServer({ onLogin });
    expect(await ask()).toMatchObject(refusal(503, "mail_unavailable"));
    expect(onLogin).toHaveBeenCalledTimes(2);
    smtp.state.onLogin = undefined;
    expect((await ask()).status).toBe(200);
    const mail = { ...notice(newEmail()), id: "1" };
    expect(await server.context.mailer.send(mail)).toBe("sent");
  });
});

describe("a mail server that allows three", () => {
  function threeConnections() {
    const open = new Set();
    return {
      onConnect({ id }) {
        if (open.size === 3) throw smtpReply("421 4.7.0 Too many connections");
        open.add(id);
      },
      onClose: ({ id }) => open.delete(id),
    };
  }
  function threeSends() {
    let sending = 0;
    return {
      onSender() {
        if (sending === 3) throw smtpReply("432 4.3.2 Too many at once");
        sending++;
      },
      onMail: () => void sending--,
    };
  }

  test.each([
    ["connections", threeConnections],
    ["sends", threeSends],
  ])(
    "%s at once gets every sign-in through, with one mail each",
    async (_, limit) => {
      await mailServer(limit());
      const before = server.mails.length;
      await times(24, () => server.signIn(newEmail()));
      expect(server.mails.length - before).toBe(24);
    },
  );
});

describe("a mail server that hangs", () => {
  test.each(["onConnect", "onRecipient"])(
    "at %s answers all of 60 requests with 503 within the limit, and spends nothing",
    async (step) => {
      // Were the limit per connection, the silence would have to end first.
      const smtp = await mailServer(
        { [step]: never },
        { codeMs: 1_000, silenceMs: 600_000 },
      );
      expect(await times(60, () => ask())).toMatchObject(
        Array(60).fill(refusal(503, "mail_unavailable")),
      );
      smtp.state[step] = undefined;
      expect((await ask()).status).toBe(200);
    },
  );

  test("or stays busy, is given up on", async () => {
    await mailServer({ onSender: refuse("451 4.3.0 Later") }, { codeMs: 300 });
    expect(await ask()).toMatchObject(refusal(503, "mail_unavailable"));
  });
});

test("a code passes 50 notices that are stuck", async () => {
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  await mailServer({ onMail: ({ subject }) => subject === "News" && released });
  const { mailer } = server.context;
  const notices = times(50, () => mailer.send(notice(newEmail())));
  expect(await mailer.send(codeMail(newEmail(), "123456", "en"))).toBe("sent");
  release();
  expect(await notices).toEqual(Array(50).fill("sent"));
});
