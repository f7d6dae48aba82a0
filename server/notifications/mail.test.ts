import { WORDS } from "@bidcheck/catalogue/server";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { jobHandlers } from "../housekeeping";
import { HOUR_MS } from "../infra/time";
import { createProviderClient } from "../provider-client/providerClient";
import { loadSamples } from "../samples/load";
import { newEmail, ok, startTestServer } from "../testing/harness";
import { ownMailServer, refuse } from "../testing/mailTrouble";
import { flushMail, hurryMail, newsTo } from "../testing/news";
import { smtpReply } from "../testing/smtp";
import { serverSuite } from "../testing/suite";
import { tellStaff } from "./staffMail";

// The orders here are Romanian, and no account sets a language.
const { news } = WORDS.ro.terms;
const PUBLIC_URL = "https://bids.example.com";
const server = serverSuite({ smtp: true, env: { PUBLIC_URL } });
const update = (id, fields) =>
  ok(server.provider("PATCH", `/provider/checks/${id}`, fields));

async function subjectsTo(email) {
  await flushMail(server);
  return newsTo(server, email).map(({ subject }) => subject);
}

/** Has the mail server answer `reply` for one address, and counts the tries. */
function refusing(email, reply) {
  const refusal = {
    tries: 0,
    end: () => (server.smtp.state.onRecipient = null),
  };
  server.smtp.state.onRecipient = (address) => {
    if (address !== email) return;
    refusal.tries++;
    throw smtpReply(reply);
  };
  onTestFinished(refusal.end);
  return refusal;
}

test("an address that never signed in gets one mail for three requests, with a link and nothing of the tender", {
  timeout: 90_000,
}, async () => {
  const check = await server.createCheck();
  for (const label of ["Cazier", "DUAE", "Garanție"])
    await server.requestDocument(check.id, { label });
  await expect
    .poll(() => newsTo(server, check.email), { timeout: 60_000 })
    .not.toEqual([]);

  expect(await subjectsTo(check.email)).toEqual([news.documents_needed]);
  const [{ text, html }] = newsTo(server, check.email);
  expect(text).toContain(`${PUBLIC_URL}/app/checks/${check.id}`);
  expect(text).toContain(WORDS.ro.mail.news.turnOff);
  const { rows } = await server.context.db.execute(
    "select data from pgboss.job where name = 'mail'",
  );
  expect(Object.keys(rows[0].data).sort()).toEqual(["checkId", "eventId"]);
  for (const secret of [check.orderRef, check.tenderTitle, "Cazier"])
    expect(text + html).not.toContain(secret);
  expect(server.logs.join()).not.toContain(check.email);
});

test("one mail tells each kind of news that still holds, and later news gets its own", async () => {
  const { id, email } = await server.createCheck();
  await server.requestDocument(id);
  await server.publish(id);
  await update(id, { submissionDeadline: "15.03.2090 15:00" });
  expect(await subjectsTo(email)).toEqual([news.deadline_changed]);
  const [{ text }] = newsTo(server, email);
  expect(text).toContain(news.report_ready);
  expect(text).not.toContain(news.documents_needed);

  await server.refund(id);
  expect((await subjectsTo(email)).slice(1)).toEqual([news.refunded]);
});

test("the switch stops mail that is waiting, and what it stopped is not made up for", async () => {
  const { email, call } = await server.signIn(newEmail());
  const { id } = await server.createCheck({ email });
  const turn = (pushEnabled) => ok(call("PATCH", "/me", { pushEnabled }));
  await server.requestDocument(id);
  await turn(false);
  expect(await subjectsTo(email)).toEqual([]);
  await server.requestDocument(id);
  server.clock.advance(1_000);
  await turn(true);
  expect(await subjectsTo(email)).toEqual([]);
  await server.refund(id);
  expect(await subjectsTo(email)).toEqual([news.refunded]);
});

test("a deletion ends the mail of its checks, and a new order starts afresh", async () => {
  const { email, call } = await server.signIn(newEmail());
  const gone = await server.createCheck({ email });
  const kept = await server.createCheck({ email, retainUntil: "2090-01-01" });
  for (const { id } of [gone, kept]) await server.requestDocument(id);
  await ok(call("DELETE", "/me"));
  await server.refund(kept.id);
  expect(await subjectsTo(email)).toEqual([]);

  await server.requestDocument((await server.createCheck({ email })).id);
  expect(await subjectsTo(email)).toEqual([news.documents_needed]);
});

test("a corrected address gets what is waiting, and the wrong one nothing more", async () => {
  const [wrong, right] = [newEmail(), newEmail()];
  const { id } = await server.createCheck({ email: wrong });
  await server.requestDocument(id);
  await update(id, { email: right });
  expect(await subjectsTo(right)).toEqual([news.documents_needed]);
  expect(await subjectsTo(wrong)).toEqual([]);
});

test("a passed deadline gets none", async () => {
  const { id, email } = await server.createCheck({
    submissionDeadline: "15.03.2020 15:00",
  });
  await server.requestDocument(id);
  expect(await subjectsTo(email)).toEqual([]);
});

test("the samples get none, also for a real address", {
  timeout: 120_000,
}, async () => {
  const email = newEmail();
  await loadSamples(createProviderClient(server.url, server.providerToken), {
    email,
    refPrefix: "REVIEW-",
  });
  const { call } = await server.signIn(email);
  expect((await ok(call("GET", "/notifications"))).events).not.toEqual([]);
  expect(await subjectsTo(email)).toEqual([]);
});

test("an outage is made up for, once", async () => {
  const { id, email } = await server.createCheck();
  const outage = refusing(email, "554 5.3.2 Not now");
  await server.requestDocument(id);
  await server.requestDocument(id);
  await flushMail(server, 1);
  await expect.poll(() => outage.tries, { timeout: 30_000 }).toBeGreaterThan(0);
  outage.end();
  expect(await subjectsTo(email)).toEqual([news.documents_needed]);
});

test("a mailbox that does not exist is tried once", async () => {
  const { id, email } = await server.createCheck();
  const refusal = refusing(email, "550 5.1.1 No such user");
  await server.requestDocument(id);
  await flushMail(server);
  expect(refusal.tries).toBe(1);
});

describe("a notice that meets trouble", () => {
  const inHours = (hours) =>
    new Date(Date.now() + hours * HOUR_MS).toISOString();
  const mailsTo = (email) => server.mails.filter(({ to }) => to === email);
  const idsTo = (email) => mailsTo(email).map(({ messageId }) => messageId);
  const greylist = refuse("451 4.7.1 Greylisted");

  /** Hurries the queue until the condition holds. */
  const hurryUntil = (condition) =>
    expect
      .poll(() => hurryMail(server).then(condition), { timeout: 30_000 })
      .toBe(true);

  async function withNews(fields = {}) {
    const check = await server.createCheck(fields);
    await server.requestDocument(check.id);
    return check;
  }

  /** Makes the change while the first try is being deferred, and lets later tries through. */
  async function whileDeferred(cause, change) {
    const onRecipient = vi
      .fn()
      .mockImplementationOnce(() => change().then(greylist));
    await ownMailServer(server, { onRecipient });
    await cause();
    await flushMail(server);
    expect(onRecipient).toHaveBeenCalled();
  }

  async function staffMember(checkId) {
    const member = await ok(
      server.provider("POST", "/provider/staff", {
        email: newEmail(),
        name: "Ana Pop",
        role: "reviewer",
      }),
    );
    const remove = () =>
      server.provider("DELETE", `/provider/staff/${member.id}`);
    onTestFinished(remove);
    await server.start(checkId);
    const { context } = server;
    const tell = () =>
      tellStaff(context, context.db, checkId, "documents_arrived");
    return { email: member.email, tell, remove };
  }

  test("logs in once after a 454, however many jobs run", async () => {
    const onLogin = vi.fn(refuse("454 4.7.0 Too many login attempts"));
    const smtp = await ownMailServer(server, { onLogin });
    const send = vi.spyOn(server.context.mailer, "send");
    const checks = [await withNews()];
    await hurryUntil(() => send.mock.calls.length > 1);
    checks.push(await withNews(), await withNews());
    await hurryUntil(() => send.mock.calls.length > 8);
    expect(onLogin).toHaveBeenCalledOnce();

    smtp.state.onLogin = undefined;
    await server.signIn(newEmail());
    for (const { email } of checks)
      expect(await subjectsTo(email)).toEqual([news.documents_needed]);
  });

  test("holds up no other, though ten recipients are deferred", async () => {
    const checks = await Promise.all(
      Array.from({ length: 12 }, () => server.createCheck()),
    );
    const deferred = new Set(checks.slice(0, 10).map(({ email }) => email));
    await ownMailServer(
      server,
      { onRecipient: (to) => deferred.has(to) && greylist() },
      { otherMs: 600_000 },
    );
    for (const { id } of checks) await server.requestDocument(id);
    const counts = () =>
      checks.map(({ email }) => mailsTo(email).length).join("");
    await hurryUntil(() => counts() === "000000000011");
    deferred.clear();
    await flushMail(server);
    expect(counts()).toBe("111111111111");
  });

  test.each([
    ["corrected", (id) => update(id, { email: newEmail() })],
    [
      "deleted",
      (id) => ok(server.provider("DELETE", `/provider/checks/${id}`)),
    ],
  ])("does not go to an address that was %s meanwhile", async (_, change) => {
    const { id, email } = await server.createCheck();
    await whileDeferred(
      () => server.requestDocument(id),
      () => change(id),
    );
    expect(await subjectsTo(email)).toEqual([]);
  });

  test("waits in the queue while no connection is free, and that is no failure", async () => {
    const stuck = [];
    const onMail = ({ subject }) =>
      subject === "Slow" && new Promise((go) => stuck.push(go));
    await ownMailServer(server, { onMail }, { turnMs: 10 });
    const { mailer } = server.context;
    for (const id of "12345")
      void mailer.send({
        id,
        to: newEmail(),
        language: "en",
        subject: "Slow",
        paragraphs: [],
      });
    const send = vi.spyOn(mailer, "send");
    const { id, email } = await withNews();
    await hurryUntil(() => stuck.length === 5 && send.mock.calls.length > 0);
    const right = newEmail();
    await update(id, { email: right });
    await hurryUntil(() => send.mock.lastCall[0].to === right);
    for (const go of stuck) go();
    expect(await subjectsTo(right)).toEqual([news.documents_needed]);
    expect(await subjectsTo(email)).toEqual([]);
    const history = await ok(
      server.provider("GET", `/provider/checks/${id}/history`),
    );
    expect(JSON.stringify(history)).not.toContain("mail_failed");
  });

  test.each([
    ["nothing changes", async () => {}, [news.deadline_near]],
    [
      "its deadline moves away",
      (id) => update(id, { submissionDeadline: inHours(500) }),
      [news.deadline_changed],
    ],
    ["nothing is open any more", (id) => server.start(id), []],
  ])("is a reminder only while that is true: %s", async (_, change, told) => {
    const { id, email } = await withNews({ submissionDeadline: inHours(100) });
    await update(id, { submissionDeadline: inHours(40) });
    const before = (await subjectsTo(email)).length;
    await whileDeferred(
      () => jobHandlers(server.context).sweep({}),
      () => change(id),
    );
    expect((await subjectsTo(email)).slice(before)).toEqual(told);
  });

  test.each([
    ["nothing changes", async () => {}, 1],
    ["the member is removed", (_id, member) => member.remove(), 0],
    ["the order is refunded", (id) => server.refund(id), 0],
  ])("goes to staff only while it is due: %s", async (_, change, count) => {
    const { id } = await server.createCheck();
    const member = await staffMember(id);
    await whileDeferred(member.tell, () => change(id, member));
    expect(mailsTo(member.email)).toHaveLength(count);
  });

  test("and is never confirmed goes three times, under one Message-ID: to a bidder, to staff and after a deletion", async () => {
    await ownMailServer(
      server,
      { onMail: (_mail, hangUp) => hangUp() },
      { repeatPausesMs: [0, 0] },
    );
    const [bidder, erased, checked] = [
      await withNews(),
      await server.createCheck(),
      await server.createCheck(),
    ];
    const member = await staffMember(checked.id);
    await member.tell();
    await ok(server.provider("DELETE", `/provider/checks/${erased.id}`));
    await hurryUntil((left) => left === 0 && idsTo(erased.email).length >= 3);
    const ids = [bidder, member, erased].map(({ email }) => idsTo(email));
    expect(ids).toEqual(ids.map(([first]) => [first, first, first]));
    expect(new Set(ids.flat()).size).toBe(3);
  });

  test("and has more to tell when it is repeated gets a new Message-ID", async () => {
    const { id, email } = await server.createCheck();
    const onMail = vi.fn().mockImplementationOnce(async (_mail, hangUp) => {
      await update(id, { submissionDeadline: inHours(500) });
      // So that the repeat, and not the news' own job, takes it on.
      await server.context.db.execute(
        "delete from pgboss.job where name = 'mail' and state = 'created'",
      );
      hangUp();
    });
    await ownMailServer(server, { onMail });
    await server.requestDocument(id);
    await flushMail(server);
    const [first, ...later] = mailsTo(email);
    const moved = later.find(
      ({ subject }) => subject === news.deadline_changed,
    );
    expect(moved.messageId).not.toBe(first.messageId);
  });
});

test("NOTIFY_BY_MAIL=off leaves the notification and sends no mail", async () => {
  const quiet = await startTestServer({
    smtp: true,
    env: { NOTIFY_BY_MAIL: "off" },
  });
  onTestFinished(quiet.close);
  const { id, email } = await quiet.createCheck();
  await quiet.requestDocument(id);
  await flushMail(quiet);
  expect(quiet.mails).toEqual([]);
  const { call } = await quiet.signIn(email);
  expect((await ok(call("GET", "/notifications"))).events).toHaveLength(1);
});
