import { createHash, randomBytes } from "node:crypto";
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished } from "vitest";
import { readSettings } from "../infra/settings";
import { closeStorage, openDatabase, openObjectStore } from "../infra/storage";
import { clientFor } from "./client";
import { launchBidcheck, whenServing } from "./process";
import { lastCodeIn, startSmtp } from "./smtp";

// Everything made here ends with the test that made it.

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const newDataDir = () => ({ DATA_DIR: join(newFolder(), "data") });

export const newSecrets = () => ({
  MASTER_KEY: randomBytes(32).toString("base64"),
  PROVIDER_TOKEN: randomBytes(16).toString("hex"),
});

export async function newMailbox() {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  return smtp;
}

export function launchServer(env, args = ["serve"]) {
  const launched = launchBidcheck(env, args);
  onTestFinished(async () => void (await launched.stop("SIGKILL")));
  return launched;
}

/** The server must end at once, with one line. */
export async function expectRefusal(env, message) {
  const { exited, printed } = launchServer(env);
  expect(await exited).toBe(1);
  expect(printed.stderr).toMatch(message);
  expect(printed.stderr.trim().split("\n")).toHaveLength(1);
}

/** A server process and a client for it. `env` holds its PROVIDER_TOKEN. */
export async function serve(env, mailbox?) {
  const { url, mails } = mailbox ?? (await newMailbox());
  const server = await whenServing(launchServer({ SMTP_URL: url, ...env }));
  return {
    ...server,
    ...clientFor(server.url, env.PROVIDER_TOKEN, (email) =>
      lastCodeIn(mails, email),
    ),
  };
}

export async function withStorage(env, use) {
  const settings = readSettings(env);
  const storage = {
    objects: await openObjectStore(settings),
    database: await openDatabase(settings),
  };
  try {
    return await use({ ...storage, db: storage.database.db });
  } finally {
    await closeStorage(storage);
  }
}

export async function storedKeys(env) {
  const objects = await openObjectStore(readSettings(env));
  const keys = [];
  for await (const key of objects.keys()) keys.push(key);
  objects.close?.();
  return keys.sort();
}

/** Each file's hash by its path, or null without the folder. */
export function contentOf(folder) {
  if (!existsSync(folder)) return null;
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    files.map((path) => [
      path,
      createHash("sha256").update(readFileSync(path)).digest("hex"),
    ]),
  );
}

/** A file that passes as a picture, with bytes of its own. */
export const aPicture = (bytes = 2_000) =>
  Buffer.concat([Buffer.from("ffd8ffe0", "hex"), randomBytes(bytes)]);
