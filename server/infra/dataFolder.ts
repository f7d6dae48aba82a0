import { randomBytes } from "node:crypto";
import {
  chmodSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
// Pinned, because 1.6 crashes Node 20.
import locks from "fs-native-extensions";
import { OperatorError } from "./errors";
import type { Settings } from "./settings";

const SECRET_FILES = {
  masterKey: "master-key",
  providerToken: "provider-token",
} as const;
type SecretName = keyof typeof SECRET_FILES;

function createFolder(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true });
  // A folder that holds other things, such as /tmp, is not ours to close.
  if (readdirSync(dataDir).length === 0) chmodSync(dataDir, 0o700);
}

/** The operating system holds the lock, so it ends with the process, however that ends. */
export function lockDataFolder(dataDir: string): () => void {
  createFolder(dataDir);
  const file = openSync(join(dataDir, "lock"), "a");
  if (locks.tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new OperatorError(
    `Another process is using ${dataDir}. Stop it, or set another DATA_DIR.`,
  );
}

export function readSecret(
  settings: Settings,
  name: SecretName,
): string | undefined {
  const path = join(settings.dataDir, SECRET_FILES[name]);
  return (
    settings[name] ??
    (existsSync(path) ? readFileSync(path, "utf8").trim() : undefined)
  );
}

export function readOrCreateSecret(
  settings: Settings,
  name: SecretName,
): string {
  const known = readSecret(settings, name);
  if (known) return known;
  const secret = randomBytes(32).toString(
    name === "masterKey" ? "base64" : "hex",
  );
  createFolder(settings.dataDir);
  const path = join(settings.dataDir, SECRET_FILES[name]);
  writeFileSync(`${path}.part`, `${secret}\n`, { mode: 0o600, flush: true });
  renameSync(`${path}.part`, path);
  return secret;
}
