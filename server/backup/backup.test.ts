import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test, vi } from "vitest";
import { readSettings } from "../infra/settings";
import {
  aBidderWithReport,
  backupOf,
  embedded,
  everyRow,
  expectWhole,
  loseDatabase,
  newPath,
  newPlace,
  restoreAt,
  secrets,
  withServer,
} from "../testing/backups";
import { newEmail, ok } from "../testing/client";
import {
  contentOf,
  newDataDir,
  newSecrets,
  storedKeys,
  withStorage,
} from "../testing/installation";
import { runBidcheck } from "../testing/process";
import { HAS_SERVICES, newBucket } from "../testing/services";
import { refusal } from "../testing/suite";
import { backUp } from "./backup";

vi.setConfig({ testTimeout: 300_000 });

test("the commands carry an embedded installation to new storage whole", async () => {
  const [from, fresh] = [embedded(), await newPlace()];
  const account = await withServer(from, (server) =>
    aBidderWithReport(server, {
      fileBytes: 6_000_000,
      tenderTitle: 'Școala "Ђ" \\ 1\'',
    }),
  );

  const path = newPath();
  const made = await runBidcheck(from, ["backup", path]);
  expect(JSON.parse(made.stdout)).toEqual({
    checks: 1,
    objects: 4,
    missingObjects: 0,
  });
  expect(await runBidcheck(from, ["backup", path])).toMatchObject({
    code: 1,
    stderr: `${path} exists already.\n`,
  });
  const bytes = readFileSync(path);
  for (const secret of [
    secrets.MASTER_KEY,
    Buffer.from(secrets.MASTER_KEY, "base64"),
    account.check.orderRef,
  ])
    expect(bytes.includes(secret)).toBe(false);

  expect(await runBidcheck(fresh, ["restore", path])).toMatchObject({
    code: 0,
    stderr: "",
  });
  expect(await everyRow(fresh)).toEqual(await everyRow(from));
  expect(await storedKeys(fresh)).toEqual(await storedKeys(from));
  await withServer(fresh, async (server) => {
    await expectWhole(server.as(account), account);
    await aBidderWithReport(server);
  });
});

test("a damaged or cut backup, a wrong key or another installation changes nothing", async () => {
  const env = await newPlace();
  await withServer(env, aBidderWithReport);
  const path = await backupOf(env);
  const good = readFileSync(path);
  const state = async () => [
    await everyRow(env),
    await storedKeys(env),
    contentOf(join(env.DATA_DIR, "objects")),
  ];
  const before = await state();

  for (
    let fromEnd = 1;
    fromEnd <= good.length;
    fromEnd += fromEnd < 50 ? 1 : 53
  ) {
    const at = good.length - fromEnd;
    for (const spoilt of [
      good.subarray(0, at),
      Buffer.from(good).fill(good[at] ^ 1, at, at + 1),
    ]) {
      writeFileSync(path, spoilt);
      await expect(restoreAt(env, path, { overwrite: true })).rejects.toThrow(
        /damaged|newer version|MASTER_KEY/,
      );
    }
  }
  writeFileSync(path, '{"bidcheckBackup":2}\n');
  await expect(restoreAt(env, path)).rejects.toThrow(/newer version/);
  expect(await state()).toEqual(before);

  writeFileSync(path, good);
  const elsewhere = newDataDir();
  await expect(restoreAt(elsewhere, path)).rejects.toThrow(/^Set MASTER_KEY/);
  await expect(
    restoreAt({ ...elsewhere, ...newSecrets() }, path),
  ).rejects.toThrow(/^MASTER_KEY is not/);
  await expect(backupOf(elsewhere)).rejects.toThrow(/no installation/);
  expect(existsSync(elsewhere.DATA_DIR)).toBe(false);

  const taken = await newPlace();
  await withServer(taken, async () => {});
  await expect(restoreAt(taken, path)).rejects.toThrow(/another installation/);
});

describe("what was deleted since the backup stays deleted", () => {
  async function deleteAfterBackup() {
    const env = await newPlace();
    const accounts = await withServer(env, async (server) => ({
      staying: await aBidderWithReport(server),
      leaving: await aBidderWithReport(server),
      retained: await aBidderWithReport(server, { retainUntil: "2099-01-01" }),
      empty: await server.signIn(newEmail()),
    }));
    const path = await backupOf(env);
    await withServer(env, async ({ as }) => {
      await ok(
        as(accounts.staying)(
          "DELETE",
          `/documents/${accounts.staying.spare.id}`,
        ),
      );
      for (const name of ["leaving", "retained", "empty"])
        await ok(as(accounts[name])("DELETE", "/me"));
      await vi.waitUntil(
        async () => (await storedKeys(env)).length === 4,
        30_000,
      );
    });
    return { env, path, accounts, keys: await storedKeys(env) };
  }

  async function expectStillDeleted(env, { accounts, keys }, sessionCode) {
    const { staying, leaving, retained, empty } = accounts;
    expect(await storedKeys(env)).toEqual(keys);
    await withServer(env, async (server) => {
      for (const account of [leaving, retained, empty]) {
        expect(await server.as(account)("GET", "/me")).toMatchObject(
          refusal(401, sessionCode),
        );
        const again = await server.signIn(account.email);
        expect(await ok(again.call("GET", "/checks"))).toEqual({ checks: [] });
      }
      const { call } = await server.signIn(staying.email);
      await expectWhole(call, staying);
      expect(await call("GET", `/documents/${staying.spare.id}`)).toMatchObject(
        refusal(410, "removed", { reason: "request" }),
      );
      expect(
        (await ok(server.provider("GET", "/provider/checks"))).checks,
      ).toMatchObject([
        { id: staying.check.id, email: staying.email },
        { id: retained.check.id, email: null },
      ]);
      expect(
        (await ok(server.provider("GET", "/provider/deletions"))).deletions,
      ).toHaveLength(7);
      await expect(
        server.createCheck({
          email: leaving.email,
          orderRef: leaving.check.orderRef,
        }),
      ).rejects.toThrow(/order_exists/);
    });
  }

  test("over the installation, and when its object store is lost", async () => {
    const story = await deleteAfterBackup();
    const { env, path } = story;
    await expect(restoreAt(env, path)).rejects.toThrow(/--overwrite/);
    expect(await restoreAt(env, path, { overwrite: true })).toMatchObject({
      checks: 2,
      staysDeleted: { checks: 2, documents: 1 },
    });
    await expectStillDeleted(env, story, "account_deleted");

    await withStorage(env, ({ objects }) => objects.remove(story.keys.at(-1)));
    expect(await backUp(readSettings(env), newPath())).toMatchObject({
      missingObjects: 1,
    });
    await expect(restoreAt(env, path, { overwrite: true })).rejects.toThrow(
      /--storage-lost/,
    );
    await restoreAt(env, path, { overwrite: true, storageLost: true });
    expect(await storedKeys(env)).toEqual(story.keys);

    rmSync(join(env.DATA_DIR, "objects"), { recursive: true, force: true });
    const emptyStore = { ...env, ...(await newBucket()) };
    await restoreAt(emptyStore, path, { overwrite: true });
    await expectStillDeleted(emptyStore, story, "account_deleted");
  });

  test("when the database is lost and the object store survives", async () => {
    const story = await deleteAfterBackup();
    const env = await loseDatabase(story.env);
    await restoreAt(env, story.path);
    expect(await everyRow(env)).toMatchObject({
      users: [expect.any(String)],
      sessions: [],
      tokens: [],
      sign_in_states: [],
    });
    await expectStillDeleted(env, story, "unauthorized");
  });
});

test("after a lost database a bidder signs in again, and has the same language and switch", async () => {
  const place = await newPlace();
  const chosen = { pushEnabled: false, language: "ro" };
  const bidder = await withServer(place, async (server) => {
    const bidder = await aBidderWithReport(server);
    await ok(bidder.call("PATCH", "/me", chosen));
    return bidder;
  });
  const path = await backupOf(place);
  const env = await loseDatabase(place);
  await restoreAt(env, path);
  await withServer(env, async ({ as, signIn }) => {
    expect(await as(bidder)("GET", "/me")).toMatchObject(
      refusal(401, "unauthorized"),
    );
    const { call } = await signIn(bidder.email);
    expect(await ok(call("GET", "/me"))).toMatchObject(chosen);
  });
});

test("a restore keeps a corrected address, and a newer backup undoes it", async () => {
  const env = await newPlace();
  const misaddressed = await withServer(env, aBidderWithReport);
  const older = await backupOf(env);
  const email = newEmail();
  const later = await withServer(env, async (server) => {
    await ok(
      server.provider("PATCH", `/provider/checks/${misaddressed.check.id}`, {
        email,
      }),
    );
    return aBidderWithReport(server);
  });
  const newer = await backupOf(env);

  await restoreAt(env, older, { overwrite: true });
  await withServer(env, async (server) => {
    expect(
      (await ok(server.provider("GET", "/provider/checks"))).checks,
    ).toMatchObject([{ id: misaddressed.check.id, email }]);
  });
  expect((await everyRow(env)).object_removals).toHaveLength(4);

  await restoreAt(env, newer, { overwrite: true });
  await withServer(env, (server) => expectWhole(server.as(later), later));
  expect((await everyRow(env)).object_removals).toEqual([]);
});

test.runIf(HAS_SERVICES)(
  "backups beside a busy server each restore to whole checks only",
  async () => {
    const env = await newPlace();
    const paths = await withServer(
      { ...env, CODES_PER_IP_PER_HOUR: "100000" },
      async (server) => {
        await aBidderWithReport(server);
        let busy = true;
        const traffic = [0, 1, 2].map(async () => {
          while (busy)
            await ok((await aBidderWithReport(server)).call("DELETE", "/me"));
        });
        const made = [];
        try {
          while (made.length < 6) made.push(await backupOf(env));
        } finally {
          busy = false;
          await Promise.all(traffic);
        }
        await expect(
          restoreAt(env, made[0], { overwrite: true }),
        ).rejects.toThrow(/Stop every server/);
        return made;
      },
    );

    for (const path of paths) {
      const copy = await newPlace();
      await restoreAt(copy, path);
      await withServer(copy, async ({ provider }) => {
        const { checks } = await ok(provider("GET", "/provider/checks"));
        expect(checks).not.toEqual([]);
        for (const { id } of checks) {
          const { documents, report, status } = await ok(
            provider("GET", `/provider/checks/${id}`),
          );
          expect(report !== null).toBe(status === "report_ready");
          for (const file of documents)
            await ok(provider("GET", `/provider/documents/${file.id}`));
        }
      });
    }
  },
);
