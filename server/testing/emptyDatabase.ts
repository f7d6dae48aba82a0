import { randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdirSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { openEmbeddedDatabase } from "../infra/database/embedded";

// Under node_modules, so that it goes with the version of PGlite that made it.
const CACHE = fileURLToPath(
  new URL("../../node_modules/.cache", import.meta.url),
);
const TEMPLATE = join(CACHE, "empty-database");

/** Puts a database without tables into a data folder, many times faster than a server makes one. */
export async function copyEmptyDatabase(dataDir) {
  if (!existsSync(TEMPLATE)) {
    const made = join(CACHE, randomUUID());
    mkdirSync(CACHE, { recursive: true });
    await (await openEmbeddedDatabase(made)).close();
    // Another worker may have been quicker.
    if (existsSync(TEMPLATE)) rmSync(made, { recursive: true });
    else renameSync(made, TEMPLATE);
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  cpSync(TEMPLATE, join(dataDir, "database"), { recursive: true });
}
