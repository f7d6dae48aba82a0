// Plain JavaScript on Node's own modules, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = dirname(dirname(fileURLToPath(import.meta.url)));
const NOT_SOURCE = /^(node_modules|dist|ios|testing|\..*|.*\.test\..*)$/;

/** @param {string} command @param {string[]} args */
export function run(command, args) {
  const { status } = spawnSync(command, args, { cwd: ROOT, stdio: "inherit" });
  if (status !== 0) process.exit(status || 1);
}

/** @param {string} folder @returns {string[]} */
export function sourceFiles(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = relative(ROOT, join(ROOT, folder, entry.name));
      return entry.isDirectory() ? sourceFiles(path) : [path];
    });
}

/**
 * Runs `step` unless the stamp it left shows that its inputs are unchanged.
 * @param {string} stamp @param {string[]} inputs @param {() => void} step
 */
export function whenChanged(stamp, inputs, step) {
  const hash = createHash("sha256");
  for (const input of inputs)
    hash.update(input).update(readFileSync(join(ROOT, input)));
  const digest = hash.digest("hex");
  const path = join(ROOT, stamp);
  if (existsSync(path) && readFileSync(path, "utf8") === digest) return;
  step();
  writeFileSync(path, digest);
}
