import { rmSync } from "node:fs";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { jobHandlers } from "../housekeeping";
import {
  aBidderWithReport,
  backupOf,
  expectWhole,
  loseDatabase,
  newPlace,
  restoreAt,
  withServer,
} from "../testing/backups";
import { newEmail, ok } from "../testing/client";
import { cleanedUp, objectKeys } from "../testing/inventory";
import { newBucket } from "../testing/services";
import { signInStaff } from "../testing/staff";
import { refusal } from "../testing/suite";

vi.setConfig({ testTimeout: 300_000 });

const pathOf = ({ check }) => `/provider/checks/${check.id}`;
const notesIn = async (context) =>
  (await objectKeys(context)).filter((key) => key.startsWith("notes/"));

/** A backup, and then all that a restore must not take back unnoticed. */
async function changeAfterBackup(env) {
  const story = await withServer(env, async (server) => {
    const { context } = server;
    const made = {
      moved: await aBidderWithReport(server, { orderRef: "A" }),
      mistaken: await aBidderWithReport(server, { orderRef: "B" }),
      refunded: await aBidderWithReport(server, { orderRef: "C" }),
      leaver: await signInStaff(server),
      stayer: await signInStaff(server),
      rightAddress: newEmail(),
    };
    // As an earlier release left them.
    await context.db.execute("delete from store_notes");
    for (const key of await notesIn(context)) await context.objects.remove(key);
    return made;
  });
  const path = await backupOf(env);
  const history = await withServer(env, async (server) => {
    const { provider, context } = server;
    await jobHandlers(context).sweep({});
    await cleanedUp(context);
    expect(await notesIn(context)).toHaveLength(3);
    await ok(
      provider("PATCH", pathOf(story.moved), { email: story.rightAddress }),
    );
    await ok(
      provider("DELETE", `/provider/documents/${story.mistaken.file.id}`),
    );
    await ok(provider("DELETE", `/provider/staff/${story.leaver.id}`));
    await ok(
      provider("PATCH", pathOf(story.refunded), {
        submissionDeadline: "2040-03-15 15:00",
      }),
    );
    await server.correct(story.refunded.check.id, [{ number: 1, quote: null }]);
    await server.refund(story.refunded.check.id);
    await server.createCheck({ orderRef: "D" });
    await cleanedUp(context);
    return ok(provider("GET", `${pathOf(story.refunded)}/history`));
  });
  return { ...story, path, history };
}

async function expectClosed(server, { moved, mistaken, leaver }) {
  const wrong = await server.signIn(moved.email);
  expect(await ok(wrong.call("GET", "/checks"))).toEqual({ checks: [] });
  for (const path of [
    `/documents/${moved.file.id}`,
    `/reports/${moved.report.id}`,
  ])
    expect(await wrong.call("GET", path)).toMatchObject(
      refusal(404, "not_found"),
    );
  const { call } = await server.signIn(mistaken.email);
  const shown = JSON.stringify([
    await ok(call("GET", `/checks/${mistaken.check.id}`)),
    await ok(call("GET", `/reports/${mistaken.report.id}`)),
  ]);
  expect(shown).toContain(mistaken.spare.fileName);
  for (const trace of [
    mistaken.file.fileName,
    mistaken.report.findings[0].quote,
  ])
    expect(shown).not.toContain(trace);
  expect((await server.as(leaver)("GET", "/provider/checks")).status).toBe(401);
}

test("whichever part survives, a restore reopens no access and says what it undid", async () => {
  let env = await newPlace();
  const story = await changeAfterBackup(env);
  const { path, moved, stayer, rightAddress } = story;
  const expectAsBefore = () =>
    withServer(env, async (server) => {
      await expectClosed(server, story);
      await expectWhole((await server.signIn(rightAddress)).call, moved);
      expect(
        await ok(server.as(stayer)("GET", `${pathOf(story.refunded)}/history`)),
      ).toEqual(story.history);
    });

  expect(await restoreAt(env, path, { overwrite: true })).toMatchObject({
    hidden: [],
    undone: [
      { orderRef: "C", changes: ["refund", "correction", "deadline"] },
      { orderRef: "D", changes: ["order"] },
    ],
  });
  await expectAsBefore();

  rmSync(join(env.DATA_DIR, "objects"), { recursive: true, force: true });
  env = { ...env, ...(await newBucket()) };
  await restoreAt(env, path, { overwrite: true });
  await expectAsBefore();

  env = await loseDatabase(env);
  for (const options of [{}, { overwrite: true }])
    expect(await restoreAt(env, path, options)).toMatchObject({
      hidden: ["A"],
      undone: [],
    });
  await withServer(env, async (server) => {
    const { provider } = server;
    await expectClosed(server, story);
    expect((await server.as(stayer)("GET", "/provider/checks")).status).toBe(
      401,
    );
    expect(await ok(provider("GET", "/provider/staff"))).toEqual({ staff: [] });
    expect(await ok(provider("GET", pathOf(moved)))).toMatchObject({
      email: null,
      addressNeeded: true,
      documents: [{}, {}],
    });
    expect(
      await ok(provider("PATCH", pathOf(moved), { email: rightAddress })),
    ).toMatchObject({ addressNeeded: false });
    await expectWhole((await server.signIn(rightAddress)).call, moved);
    await cleanedUp(server.context);
    expect(
      (await notesIn(server.context)).filter((key) =>
        key.includes(moved.check.id),
      ),
    ).toHaveLength(1);
  });
});
