import { describe, expect, onTestFinished, test } from "vitest";
import { recordChange } from "../check-record/history";
import { SYSTEM } from "../infra/actor";
import { isRetrying } from "../infra/jobs";
import { writeBidPdf } from "../samples/bidPdf";
import { fileForm, newEmail, ok } from "../testing/harness";
import { flushMail } from "../testing/news";
import { historyOf, signInStaff } from "../testing/staff";
import { refusal, serverSuite } from "../testing/suite";

const PUBLIC_URL = "https://bids.example.com";
const server = serverSuite({ smtp: true, env: { PUBLIC_URL } });

async function newMember(fields?) {
  const member = await signInStaff(server, fields);
  const remove = () =>
    server.provider("DELETE", `/provider/staff/${member.id}`);
  onTestFinished(remove);
  return { ...member, remove };
}
const actionsOf = async (id) =>
  (await historyOf(server, id)).map(({ action }) => action);
const changesOf = async (id) =>
  (await actionsOf(id)).filter((action) => !action.startsWith("mail_"));

test("a check is taken, taken over and released, and is free once its taker is removed", async () => {
  const [ana, ion] = [
    await newMember({ name: "Ana" }),
    await newMember({ name: "Ion" }),
  ];
  const { id, email, orderRef } = await server.createCheck();
  const act = ({ call }, action) =>
    ok(call("POST", `/provider/checks/${id}/${action}`));
  const taker = async () =>
    (await ok(ana.call("GET", `/provider/checks?orderRef=${orderRef}`)))
      .checks[0].takenBy;

  for (const member of [ana, ana, ion]) await act(member, "take");
  expect(await taker()).toEqual({ id: ion.id, name: "Ion" });
  const bidder = await server.signIn(email);
  expect(await ok(bidder.call("GET", `/checks/${id}`))).not.toHaveProperty(
    "takenBy",
  );
  await ion.remove();
  expect(await taker()).toBeNull();
  await act(ana, "take");
  expect((await act(ana, "release")).takenBy).toBeNull();
  expect(await changesOf(id)).toEqual([
    "check_created",
    "check_taken",
    "check_taken",
    "check_taken",
    "check_released",
  ]);
});

test("all staff hear of the last fulfilled request, and only the taker of a deleted file", async () => {
  const [ana, ion] = [await newMember(), await newMember()];
  await ok(ion.call("PATCH", "/provider/me", { language: "ro" }));
  const { id, email, orderRef, tenderTitle } = await server.createCheck();
  const bidder = await server.signIn(email);
  const requests = [
    await server.requestDocument(id),
    await server.requestDocument(id),
  ];
  const form = fileForm(await writeBidPdf(["Preț"]), "Cazier.pdf");
  const send = (request) =>
    ok(
      bidder.call(
        "POST",
        `/checks/${id}/requests/${request.id}/documents`,
        form,
      ),
    );
  async function newStaffMails() {
    await flushMail(server);
    return server.mails
      .splice(0)
      .filter(({ subject }) => subject.includes(orderRef));
  }

  await send(requests[0]);
  expect(await newStaffMails()).toEqual([]);
  const file = await send(requests[1]);
  const mails = await newStaffMails();
  expect(mails.map(({ to }) => to).sort()).toEqual(
    [ana.email, ion.email].sort(),
  );
  for (const mail of mails) {
    expect(mail.text).toContain(`${PUBLIC_URL}/desk/checks/${id}\n`);
    for (const secret of [email, tenderTitle, "Cazier"])
      expect(JSON.stringify(mail)).not.toContain(secret);
  }

  await ok(ion.call("POST", `/provider/checks/${id}/take`));
  for (const _ of ["first", "repeated"])
    await bidder.call("DELETE", `/documents/${file.id}`);
  expect(await newStaffMails()).toMatchObject([
    {
      to: ion.email,
      subject: `Comanda ${orderRef}: ofertantul a șters un fișier`,
    },
  ]);
});

test("failing mail is reported until it goes out, and both are in the history", async () => {
  const failing = async () =>
    (await ok(server.provider("GET", "/provider/mail"))).failing;
  await flushMail(server);
  expect(await failing()).toBe(false);
  const { id } = await server.createCheck();
  server.smtp.state.refusing = true;
  await server.requestDocument(id);
  await expect
    .poll(() => flushMail(server, 1).then(() => actionsOf(id)), {
      timeout: 30_000,
    })
    .toContain("mail_failed");
  expect(await failing()).toBe(true);
  // Another server knows it only from the queue.
  await expect
    .poll(() => isRetrying(server.context.db, "mail"), { timeout: 30_000 })
    .toBe(true);

  server.smtp.state.refusing = false;
  await flushMail(server);
  expect(await failing()).toBe(false);
  expect((await actionsOf(id)).slice(2)).toEqual(["mail_failed", "mail_sent"]);
});

describe("the history", () => {
  test("names what a correction changed, and has no refused or repeated call", async () => {
    const { id } = await server.createCheck();
    const correct = (fields) =>
      server.provider("PATCH", `/provider/checks/${id}`, fields);
    const fields = {
      email: newEmail(),
      submissionDeadline: "2090-03-15 15:00",
      retainUntil: "2091-01-01",
    };
    expect((await correct({ ...fields, retainUntil: "soon" })).status).toBe(
      400,
    );
    for (const call of [() => ok(correct(fields)), () => server.refund(id)])
      await call().then(call);
    expect(await changesOf(id)).toEqual([
      "check_created",
      "address_changed",
      "deadline_changed",
      "check_corrected",
      "check_refunded",
    ]);
  });

  test("comes a page at a time", async () => {
    const { context } = server;
    const { id } = await server.createCheck();
    await context.database.transaction(async (tx) => {
      for (let count = 0; count < 500; count++)
        await recordChange(context, tx, {
          actor: SYSTEM,
          checkId: id,
          action: "mail_sent",
        });
    });
    const path = `/provider/checks/${id}/history`;
    const { entries, next } = await ok(server.provider("GET", path));
    expect(entries).toHaveLength(500);
    expect(
      await ok(server.provider("GET", `${path}?after=${next}`)),
    ).toMatchObject({
      entries: [{ actor: { kind: "system", name: null } }],
      next: null,
    });
  });
});

test("a typed time is read back as saving would read it", async () => {
  const read = (query) =>
    server.provider(
      "GET",
      `/provider/time?${new URLSearchParams({ country: "RS", ...query })}`,
    );
  const text = "15.07.2027. 10:00";
  const saved = await server.createCheck({
    country: "RS",
    submissionDeadline: text,
  });
  expect(await ok(read({ text }))).toEqual({ time: saved.submissionDeadline });
  expect(await read({ text: "15.07.2027." })).toMatchObject(
    refusal(400, "invalid_request", { field: "submissionDeadline" }),
  );
  expect(
    (await ok(read({ text: "15.07.2027.", field: "retainUntil" }))).time,
  ).toBe("2027-07-15T23:59:59+02:00");
});
