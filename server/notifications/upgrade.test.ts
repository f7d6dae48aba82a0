import { randomUUID } from "node:crypto";
import { WORDS } from "@bidcheck/catalogue/server";
import { expect, onTestFinished, test } from "vitest";
import { checks } from "../check-record/tables";
import { openEmbeddedDatabase } from "../infra/database/embedded";
import { ok, startTestServer } from "../testing/harness";
import { withFirstMigrationOnly } from "../testing/migrations";
import { flushMail } from "../testing/news";
import { openRelease } from "../testing/releases";

test("an upgrade from 1.0 mails no old event, also not along with a new one", {
  timeout: 120_000,
}, async () => {
  const server = await startTestServer({
    smtp: true,
    parts: await openRelease("1.0").restoredParts(),
  });
  onTestFinished(server.close);
  await server.context.db.execute("update users set push_enabled = true");
  const listed = await ok(
    server.provider("GET", "/provider/checks?status=report_ready"),
  );
  const owned = listed.checks.filter(({ email }) => email);
  for (const { id } of owned)
    await ok(
      server.provider("PATCH", `/provider/checks/${id}`, {
        submissionDeadline: "15.03.2090 15:00",
      }),
    );
  await flushMail(server);
  expect(owned.length).toBeGreaterThan(0);
  expect(server.mails).toHaveLength(owned.length);
  for (const { terms } of Object.values(WORDS))
    expect(server.mails.map(({ text }) => text).join()).not.toContain(
      terms.news.report_ready,
    );
});

test("the samples in a data folder of 1.0 are known as samples", {
  timeout: 120_000,
}, async () => {
  const { db, migrate, close } = await openEmbeddedDatabase();
  onTestFinished(close);
  await withFirstMigrationOnly(migrate);
  for (const [orderRef, tenderRef] of [
    ["BC-10467", "ЈН 12/27"],
    ["BC-10482", "A real tender"],
  ])
    await db.execute(
      `insert into checks (id, order_ref, tender_ref, country, tender_title, authority, submission_deadline, status, updated_at)
       values ('${randomUUID()}', '${orderRef}', '${tenderRef}', 'RS', 'T', 'A', now(), 'refunded', now())`,
    );
  await migrate();
  expect(await db.select().from(checks).orderBy(checks.orderRef)).toMatchObject(
    [{ sample: true }, { sample: false }],
  );
});
