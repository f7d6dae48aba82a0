import { randomBytes } from "node:crypto";
import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import type { Settings } from "./settings";

const SECRET_FILES = {
  masterKey: "master-key",
  providerToken: "provider-token",
} as const;
type SecretName = keyof typeof SECRET_FILES;

export function createFolder(dataDir: string): void {
  mkdirSync(dataDir, { recursive: true });
  // A folder that holds other things, such as /tmp, is not ours to close.
  if (readdirSync(dataDir).length === 0) chmodSync(dataDir, 0o700);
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
