import { execFileSync, spawnSync } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { GetObjectCommand, PutObjectCommand } from "@aws-sdk/client-s3";
import pg from "pg";
import { launch } from "./process";
import { newBucket, S3_CREDENTIALS, s3Client } from "./services";

const DEBIAN_POSTGRES = "/usr/lib/postgresql";
const NOBODY = { uid: 65534, gid: 65534 };
const START_MS = 90_000;

function findProgram(name, moreFolders = []) {
  const path = [...process.env.PATH.split(delimiter), ...moreFolders]
    .map((folder) => join(folder, name))
    .find(existsSync);
  if (!path) throw new Error(`${name} is not on PATH. Install it first.`);
  return path;
}

// Below the range of outgoing connections, so that a port is still free after a restart.
let nextPort = randomInt(10_000, 31_000);

/** Never the same one twice, since a service takes several before it listens on any. */
export async function freePort(): Promise<number> {
  const port = nextPort++;
  const probe = createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch {
    return freePort();
  }
  await once(probe.close(), "close");
  return port;
}

/** `halt` keeps the data and the address for `resume`; `pause` keeps the connections too; `stop` removes the data. */
async function startService({ leftovers, start, probe, haltSignal }) {
  let running: ReturnType<typeof launch>;
  const halt = (signal = haltSignal) => running.stop(signal);
  async function resume() {
    running = start();
    const deadline = Date.now() + START_MS;
    for (;;) {
      try {
        return await probe();
      } catch (cause) {
        if (running.child.exitCode === null && Date.now() < deadline) {
          await sleep(100);
          continue;
        }
        await halt("SIGKILL");
        throw new Error(`It did not start:\n${running.output()}`, { cause });
      }
    }
  }
  let paused = [];
  function pause() {
    const { pid } = running.child;
    // The parent first, so that it starts no more children.
    process.kill(pid, "SIGSTOP");
    const children = spawnSync("pgrep", ["-P", pid], { encoding: "utf8" });
    paused = [...(children.stdout.match(/\d+/g) ?? []).map(Number), pid];
    for (const id of paused) process.kill(id, "SIGSTOP");
  }
  function unpause() {
    for (const id of paused.splice(0)) process.kill(id, "SIGCONT");
  }
  await resume();
  return {
    halt,
    resume,
    pause,
    unpause,
    async stop() {
      unpause();
      await halt();
      for (const path of leftovers)
        rmSync(path, { recursive: true, force: true });
    },
  };
}

/** A PostgreSQL of our own on loopback, with its default durability. */
export async function startPostgres() {
  const debianFolders = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES).map((version) =>
        join(DEBIAN_POSTGRES, version, "bin"),
      )
    : [];
  const folder = mkdtempSync(join(tmpdir(), "postgres-"));
  // PostgreSQL refuses to run as root.
  const user = process.getuid() === 0 ? NOBODY : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  execFileSync(
    findProgram("initdb", debianFolders),
    [
      "-D",
      folder,
      "-U",
      "postgres",
      "-A",
      "trust",
      "-E",
      "UTF8",
      "--no-locale",
      "--no-sync",
    ],
    { ...options, stdio: "pipe" },
  );

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const args = [
    "-D",
    folder,
    "-h",
    "127.0.0.1",
    "-p",
    port,
    "-k",
    "",
    "-N",
    "300",
  ];
  const service = await startService({
    leftovers: [folder],
    start: () => launch(findProgram("postgres", debianFolders), args, options),
    async probe() {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    },
    haltSignal: "SIGINT",
  });
  return { url, ...service };
}

/** A SeaweedFS of our own on loopback. `url` is its S3 endpoint. */
export async function startObjectStorage() {
  const folder = mkdtempSync(join(tmpdir(), "seaweedfs-"));
  const { accessKeyId: accessKey, secretAccessKey: secretKey } = S3_CREDENTIALS;
  const identities = [
    {
      name: "test",
      credentials: [{ accessKey, secretKey }],
      actions: ["Admin"],
    },
  ];
  writeFileSync(join(folder, "s3.json"), JSON.stringify({ identities }));

  const flags = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.electionTimeout": "1s",
    "master.volumeSizeLimitMB": 256,
    // Each bucket takes volumes of its own.
    "volume.max": 10_000,
    "volume.minFreeSpace": "100MiB",
    "volume.preStopSeconds": 0,
    s3: true,
    "s3.config": join(folder, "s3.json"),
    "s3.port.iceberg": 0,
  };
  const sockets = [];
  for (const part of ["master", "volume", "filer", "s3"]) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
    // It puts these in /tmp whatever it is told.
    sockets.push(
      `/tmp/seaweedfs-${part}-${flags[`${part}.port`]}.sock`,
      `/tmp/seaweedfs-${part}-grpc-${flags[`${part}.port.grpc`]}.sock`,
    );
  }
  const args = Object.entries(flags).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const url = `http://127.0.0.1:${flags["s3.port"]}`;

  const service = await startService({
    leftovers: [folder, ...sockets],
    start: () =>
      launch(findProgram("weed"), ["server", ...args], { cwd: folder }),
    async probe() {
      const object = { Bucket: (await newBucket(url)).S3_BUCKET, Key: "probe" };
      const client = s3Client(url);
      await client.send(new PutObjectCommand({ ...object, Body: "probe" }));
      await client.send(new GetObjectCommand(object));
      client.destroy();
    },
    haltSignal: "SIGKILL",
  });
  return { url, ...service };
}
