import { WORDS } from "@bidcheck/catalogue/server";
import { expect, onTestFinished, test } from "vitest";
import { createProviderClient } from "../provider-client/providerClient";
import { loadSamples } from "../samples/load";
import { newEmail, ok, startTestServer } from "../testing/harness";
import { flushMail, newsTo } from "../testing/news";
import { smtpReply } from "../testing/smtp";
import { serverSuite } from "../testing/suite";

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
