// The server runs with a small disk of its own, in a private mount namespace. That needs Linux.
import { spawnSync } from "node:child_process";
import { rmSync, statfsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { anOrder, clientFor, fileForm, ok } from "../testing/client";
import {
  aPicture,
  newDataDir,
  newFolder,
  newSecrets,
} from "../testing/installation";
import { BIDCHECK, launch, whenServing } from "../testing/process";
import { HAS_SERVICES, newBucket, newDatabase } from "../testing/services";

vi.setConfig({ testTimeout: 240_000 });

const MOUNT = 'mount -t tmpfs -o size=128m small "$0" && exec "$@"';
const onSmallDisk = (folder, ...command) => [
  ...["--map-root-user", "--mount", "sh", "-c", MOUNT, folder],
  ...command,
];
const CAN_MOUNT =
  spawnSync("unshare", onSmallDisk("/mnt", "true")).status === 0;

async function serveOnSmallDisk(settingsFor) {
  const disk = newFolder();
  const env = {
    PATH: process.env.PATH,
    PORT: "0",
    ...newSecrets(),
    ...(await settingsFor(disk)),
  };
  const launched = launch(
    "unshare",
    onSmallDisk(disk, process.execPath, BIDCHECK, "serve"),
    { env },
  );
  onTestFinished(async () => void (await launched.stop("SIGKILL")));
  const server = await whenServing(launched);
  const client = clientFor(server.url, env.PROVIDER_TOKEN);
  const { id } = await client.createCheck();
  const folder = `/proc/${server.pid}/root${disk}`;
  const filler = join(folder, "filler");
  return {
    ...server,
    order: () => client.provider("POST", "/provider/checks", anOrder()),
    upload: () =>
      client.provider(
        "POST",
        `/provider/checks/${id}/documents`,
        fileForm(aPicture(5_000_000), "a.jpg"),
      ),
    fill(leaveBytes) {
      rmSync(filler, { force: true });
      const { bavail, bsize } = statfsSync(folder);
      writeFileSync(filler, Buffer.alloc(bavail * bsize - leaveBytes));
    },
    makeRoom: () => rmSync(filler),
  };
}

async function expectOutage(server, call, route) {
  const logged = server.output().length;
  expect(await call()).toMatchObject({
    status: 503,
    body: { code: "unavailable" },
  });
  await expect
    .poll(() => server.output().slice(logged))
    .toMatch(new RegExp(`"route":"POST ${route}".*"code":"(ENOSPC|53100)"`));
}

const UPLOAD = "/provider/checks/:id/documents";

describe.runIf(CAN_MOUNT)("a full disk answers 503 and is logged", () => {
  test("in the data folder, until there is room again", async () => {
    const server = await serveOnSmallDisk((disk) => ({
      DATA_DIR: join(disk, "data"),
    }));
    server.fill(1_000_000);
    await expectOutage(server, server.upload, UPLOAD);
    // The half-written file has given its room back.
    await ok(server.order());
    server.fill(0);
    await expectOutage(server, server.order, "/provider/checks");

    server.makeRoom();
    await ok(server.upload());
    await ok(server.order());
    expect(await server.stop()).toBe(0);
  });

  test.runIf(HAS_SERVICES)("in TMPDIR, on the way to the bucket", async () => {
    const server = await serveOnSmallDisk(async (disk) => ({
      TMPDIR: disk,
      ...newDataDir(),
      ...(await newDatabase()),
      ...(await newBucket()),
    }));
    server.fill(1_000_000);
    await expectOutage(server, server.upload, UPLOAD);
    server.makeRoom();
    await ok(server.upload());
  });
});
