import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { openEmbeddedDatabase } from "../infra/database/embedded";
import { withFirstMigrationOnly } from "../testing/migrations";

const [WAITING, CHECKING] = ["waiting_for_documents", "being_checked"];

// Each history is what happened under release 1.0, a minute apart.
const CASES = [
  ["", WAITING, []],
  ["ask A", WAITING, ["open"]],
  ["ask A, start", CHECKING, ["closed"]],
  ["ask A, start, wait, ask B", WAITING, ["closed", "open"]],
  ["ask A, start, wait, ask B, send B", CHECKING, ["closed", "fulfilled"]],
  ["ask A, ask B, send A, delete A", WAITING, ["open", "open"]],
  ["ask A, ask B, send A, delete A, send A", WAITING, ["fulfilled", "open"]],
  ["ask A, send A, start, delete A", CHECKING, ["closed"]],
  ["ask A, send A, start, delete A, wait, ask B", WAITING, ["closed", "open"]],
  ["ask A, send A, start, wait, ask B, delete A", WAITING, ["open", "open"]],
  ["ask A, send A, start, expire A", CHECKING, ["fulfilled"]],
];

async function record(run, history) {
  const id = randomUUID();
  const requests = { A: randomUUID(), B: randomUUID() };
  let minute = 0;
  const now = () => new Date(Date.UTC(2020, 0, 1, 0, minute));
  const move = async (status) => {
    await run("update checks set status = $2 where id = $1", id, status);
    await run(
      "insert into status_changes (check_id, status, at) values ($1, $2, $3)",
      id,
      status,
      now(),
    );
  };
  const remove = (reason) => (request) =>
    run(
      "update documents set deleted_at = $2, removal_reason = $3 where request_id = $1",
      request,
      now(),
      reason,
    );
  const steps = {
    start: () => move(CHECKING),
    wait: () => move(WAITING),
    ask: (request) =>
      run(
        "insert into document_requests (id, check_id, sealed_text, requested_at) values ($1, $2, '', $3)",
        request,
        id,
        now(),
      ),
    async send(request) {
      await run(
        "update document_requests set fulfilled = true where id = $1",
        request,
      );
      await run(
        `insert into documents (id, check_id, request_id, sealed_name, mime_type, size_bytes, page_count, storage_key, cipher_header, uploaded_at, delete_after)
         values (gen_random_uuid(), $1, $2, '', '', 1, 1, '', '', $3, $3)`,
        id,
        request,
        now(),
      );
    },
    delete: remove("request"),
    expire: remove("retention"),
  };
  await run(
    `insert into checks (id, order_ref, country, tender_title, authority, tender_ref, submission_deadline, status, updated_at)
     values ($1, $2, 'RO', '', '', '', now(), '', now())`,
    id,
    history,
  );
  await move(WAITING);
  for (const step of history.split(", ").filter(Boolean)) {
    const [name, request] = step.split(" ");
    minute += 1;
    await steps[name](requests[request]);
  }
  return id;
}

test("the requests of release 1.0 become open, closed or fulfilled by their history", async () => {
  const database = await openEmbeddedDatabase();
  onTestFinished(database.close);
  const run = (text, ...values) => database.run({ text }, values);
  await withFirstMigrationOnly(database.migrate);
  const ids = [];
  for (const [history] of CASES) ids.push(await record(run, history));
  await database.migrate();

  const migrated = [];
  for (const id of ids) {
    const [check] = await run("select * from checks where id = $1", id);
    const changes = await run(
      "select status from status_changes where check_id = $1 order by position",
      id,
    );
    expect(changes.at(-1).status).toBe(check.status);
    const requests = await run(
      `select case when fulfilled then 'fulfilled' when closed then 'closed' else 'open' end as state
       from document_requests where check_id = $1 order by requested_at`,
      id,
    );
    migrated.push([
      check.order_ref,
      check.status,
      requests.map(({ state }) => state),
    ]);
  }
  expect(migrated).toEqual(CASES);
});
