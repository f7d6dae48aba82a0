import { expect, test, vi } from "vitest";
import { MARKER_OBJECT } from "../infra/installation";
import { removeDueObjects } from "../infra/objects/removals";
import { DAY_MS } from "../infra/time";
import {
  aBidderWithReport,
  backupOf,
  expectWhole,
  loseDatabase,
  newPlace,
  restoreAt,
  withServer,
} from "../testing/backups";
import { ok } from "../testing/client";
import { fillAccount } from "../testing/fullAccount";
import { startTestServer } from "../testing/harness";
import { storedKeys, withStorage } from "../testing/installation";
import { objectKeys } from "../testing/inventory";
import { keysInUse } from "./objectKeys";

vi.setConfig({ testTimeout: 300_000 });

const cleanUpAfter = (env, days) =>
  withServer(env, ({ context }) =>
    removeDueObjects({
      ...context,
      now: () => new Date(Date.now() + days * DAY_MS),
    }),
  );

/** A backup, a newer check with files, and then the loss of the database. */
async function loseNewerCheck() {
  const first = await newPlace();
  const account = await withServer(first, aBidderWithReport);
  const path = await backupOf(first);
  const inBackup = await storedKeys(first);
  const later = await withServer(first, aBidderWithReport);
  const newer = await backupOf(first);
  const all = await storedKeys(first);
  expect(all).toHaveLength(inBackup.length + 4);
  const env = await loseDatabase(first);
  return { env, account, path, inBackup, later, newer, all };
}

test("objects newer than the backup go 90 days after a restore into an empty database, and enter no backup", async () => {
  const { env, account, path, inBackup, all } = await loseNewerCheck();
  await restoreAt(env, path);

  const copy = await newPlace();
  await restoreAt(copy, await backupOf(env));
  expect(await storedKeys(copy)).toEqual(inBackup);

  await cleanUpAfter(env, 89);
  expect(await storedKeys(env)).toEqual(all);
  await cleanUpAfter(env, 90);
  expect(await storedKeys(env)).toEqual(inBackup);
  await withServer(env, async (server) => {
    const { call } = await server.signIn(account.email);
    await expectWhole(call, account);
    await ok(call("DELETE", "/me"));
    await removeDueObjects(server.context);
  });
  expect(await storedKeys(env)).toEqual([MARKER_OBJECT]);
});

test("the server alone removes none of them, and a newer backup takes them back", async () => {
  const { env, path, later, newer, all } = await loseNewerCheck();
  await cleanUpAfter(env, 365);
  expect(await storedKeys(env)).toEqual(all);

  await restoreAt(env, path);
  await restoreAt(env, newer, { overwrite: true });
  await cleanUpAfter(env, 91);
  expect(await storedKeys(env)).toEqual(all);
  await withServer(env, async (server) =>
    expectWhole((await server.signIn(later.email)).call, later),
  );
});

test("an object in the backup that no row points to goes too, and one in a store that was not ours stays", async () => {
  const [from, to] = [await newPlace(), await newPlace()];
  await withServer(from, aBidderWithReport);
  const used = await storedKeys(from);
  const put = (env, key) =>
    withStorage(env, ({ objects }) => objects.put(key, Buffer.from("bytes")));
  await put(from, "files/left-behind");
  await put(to, "somebody-elses");
  await restoreAt(to, await backupOf(from));
  await cleanUpAfter(to, 90);
  expect(await storedKeys(to)).toEqual([...used, "somebody-elses"]);
});

test("a row points to every object that the server stores, or a restore would have it removed", async ({
  onTestFinished,
}) => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await fillAccount(server);
  await removeDueObjects(server.context);
  expect(await objectKeys(server.context)).toEqual(
    [MARKER_OBJECT, ...(await keysInUse(server.context.db))].sort(),
  );
});
