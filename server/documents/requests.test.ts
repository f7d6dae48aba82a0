import fc from "fast-check";
import { expect, test } from "vitest";
import { drawPdf, write } from "../reading/testing/fixtures";
import { picture } from "../testing/files";
import { fileForm, newEmail, ok } from "../testing/harness";
import { refusal, serverSuite } from "../testing/suite";
import { removeExpiredDocuments } from "./removal";

const server = serverSuite();
const png = await picture("png");
const OPEN = { open: true, fulfilled: false, closed: false };
const FULFILLED = { open: false, fulfilled: true, closed: false };
const CLOSED = { open: false, fulfilled: false, closed: true };

async function newCheck(signedIn?) {
  const bidder = signedIn ?? (await server.signIn(newEmail()));
  const { id } = await server.createCheck({ email: bidder.email });
  const path = `/checks/${id}`;
  return {
    id,
    ask: async () => (await server.requestDocument(id)).id,
    send: (rid, { bytes = png, more = false, key = undefined } = {}) =>
      bidder.call(
        "POST",
        `${path}/requests/${rid}/documents`,
        fileForm(bytes, "f", { more }),
        key && { "idempotency-key": key },
      ),
    complete: (rid) => bidder.call("POST", `${path}/requests/${rid}/complete`),
    close: (rid) =>
      server.provider("DELETE", `/provider${path}/requests/${rid}`),
    remove: (file) => ok(bidder.call("DELETE", `/documents/${file.id}`)),
    read: () => ok(server.provider("GET", `/provider${path}`)),
    async expect(status, documentRequests) {
      for (const read of [this.read(), ok(bidder.call("GET", path))])
        expect(await read).toMatchObject({ status, documentRequests });
    },
  };
}

test("deleting a request's last file opens it again while the check waits", async () => {
  const check = await newCheck();
  const [a, b] = [await check.ask(), await check.ask()];
  const first = await ok(check.send(a, { more: true }));
  const second = await ok(check.send(a));
  await check.remove(first);
  await check.expect("waiting_for_documents", [FULFILLED, OPEN]);
  await check.remove(second);
  await ok(check.send(b));
  await check.expect("waiting_for_documents", [OPEN, FULFILLED]);
  await ok(check.send(a));
  await check.expect("being_checked", [FULFILLED, FULFILLED]);
});

test("once the check has moved on, the request is only no longer fulfilled", async () => {
  const check = await newCheck();
  const a = await check.ask();
  await check.remove(await ok(check.send(a)));
  await check.expect("being_checked", [CLOSED]);
  expect(await check.complete(a)).toMatchObject(refusal(409, "not_waiting"));
  await ok(check.send(await check.ask()));
  await check.expect("being_checked", [CLOSED, FULFILLED]);
});

test("a request that start passed over takes no file and holds nothing up", async () => {
  const check = await newCheck();
  const a = await check.ask();
  await server.start(check.id);
  const b = await check.ask();
  await check.expect("waiting_for_documents", [CLOSED, OPEN]);
  expect(await check.send(a)).toMatchObject(refusal(409, "not_waiting"));
  await ok(check.send(b));
  await check.expect("being_checked", [CLOSED, FULFILLED]);
});

test("the provider closes requests for good, and the last one starts the check", async () => {
  const [check, other] = [await newCheck(), await newCheck()];
  const [a, b] = [await check.ask(), await check.ask()];
  expect(await other.close(a)).toMatchObject(refusal(404, "not_found"));
  const file = await ok(check.send(a));
  expect((await check.close(a)).status).toBe(204);
  await check.expect("waiting_for_documents", [
    { ...FULFILLED, closed: true },
    OPEN,
  ]);
  await check.remove(file);
  await check.expect("waiting_for_documents", [CLOSED, OPEN]);
  for (const _ of [1, 2]) expect((await check.close(b)).status).toBe(204);
  await check.expect("being_checked", [CLOSED, CLOSED]);
});

test("the key of a deleted file answers 410, and a new key sends it", async () => {
  const check = await newCheck();
  const a = await check.ask();
  await check.remove(await ok(check.send(a, { more: true, key: "one" })));
  expect(await check.send(a, { key: "one" })).toMatchObject(
    refusal(410, "removed", { reason: "request" }),
  );
  expect(await ok(check.send(a, { key: "two" }))).toMatchObject({
    deletedAt: null,
  });
});

test("an upload says whether its PDF is locked or cut off", async () => {
  const check = await newCheck();
  const a = await check.ask();
  const draw = (options?) =>
    drawPdf((page) => write(page, "Cazier fiscal", 50, 50), options);
  const whole = (await draw()).bytes;
  const files = [
    [whole, null],
    [png, null],
    [(await draw({ ownerPassword: "x" })).bytes, null],
    [(await draw({ userPassword: "x" })).bytes, "locked"],
    [whole.subarray(0, whole.length / 2), "damaged"],
  ];
  for (const [bytes, problem] of files)
    expect(await ok(check.send(a, { bytes, more: true }))).toMatchObject({
      problem,
    });
  expect((await check.read()).documents).toMatchObject(
    files.map(([, problem]) => ({ problem })),
  );
});

test("a change that nothing announces moves the check's time on, also when the clock has gone back", async () => {
  const check = await newCheck();
  const [a, b] = [await check.ask(), await check.ask()];
  // It stays open, so that no move of the status does the work.
  await check.ask();
  async function noticed(change) {
    const { updatedAt } = await check.read();
    server.clock.advance(-1_000);
    const answer = await change();
    expect((await check.read()).updatedAt > updatedAt, `${change}`).toBe(true);
    return answer;
  }
  await ok(check.send(a, { more: true }));
  await noticed(() => ok(check.complete(a)));
  await noticed(() => ok(check.close(b)));
  const file = await noticed(() => server.attach(check.id, png, "Anexa.png"));
  await noticed(() => check.remove(file));
  await noticed(() =>
    ok(
      server.provider("PATCH", `/provider/checks/${check.id}`, {
        tenderRef: "2",
      }),
    ),
  );
  const report = await noticed(() => server.publish(check.id, []));
  await noticed(() => server.correct(check.id, [{ page: null, quote: null }]));
  const own = fileForm((await drawPdf(() => {})).bytes, "own.pdf");
  await noticed(() =>
    ok(server.provider("PUT", `/provider/reports/${report.id}/pdf`, own)),
  );
  const afterRetention = new Date(+server.clock.now() + 91 * 86_400_000);
  await noticed(() =>
    removeExpiredDocuments({ ...server.context, now: () => afterRetention }),
  );
});

test("after any steps, a fulfilled request has a file, a check waits exactly while one is open, and its time moves with every change", async () => {
  const bidder = await server.signIn(newEmail());
  const step = fc.tuple(
    fc.constantFrom(
      "ask",
      "send",
      "more",
      "complete",
      "close",
      "remove",
      "start",
    ),
    fc.nat(5),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 14 }),
      async (steps) => {
        const check = await newCheck(bidder);
        await check.ask();
        let now = await check.read();
        for (const [action, n] of steps) {
          const rid = now.documentRequests[n % now.documentRequests.length].id;
          const file = now.documents[n % now.documents.length];
          await {
            ask: check.ask,
            send: () => check.send(rid),
            more: () => check.send(rid, { more: true }),
            complete: () => check.complete(rid),
            close: () => check.close(rid),
            remove: () => file && check.remove(file),
            start: () =>
              server.provider("POST", `/provider/checks/${check.id}/start`),
          }[action]();
          const before = now;
          now = await check.read();
          if (now.updatedAt <= before.updatedAt) expect(now).toEqual(before);
          const held = now.documents
            .filter(({ deletedAt }) => !deletedAt)
            .map(({ requestId }) => requestId);
          for (const { id, fulfilled } of now.documentRequests)
            if (fulfilled) expect(held).toContain(id);
          expect(now.documentRequests.some(({ open }) => open)).toBe(
            now.status === "waiting_for_documents",
          );
        }
      },
    ),
    { seed: 18, numRuns: 20 },
  );
});
