import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { MIGRATIONS } from "../infra/database/database";
import { newFolder } from "./installation";

/** Runs `work` as another release would: `change` gets the journal's entries and returns that release's. */
async function withMigrations(change, work) {
  const { migrationsFolder } = MIGRATIONS;
  const folder = newFolder();
  cpSync(migrationsFolder, folder, { recursive: true });
  const path = join(folder, "meta/_journal.json");
  const { entries } = JSON.parse(readFileSync(path, "utf8"));
  writeFileSync(path, JSON.stringify({ entries: change(entries, folder) }));
  MIGRATIONS.migrationsFolder = folder;
  try {
    return await work();
  } finally {
    MIGRATIONS.migrationsFolder = migrationsFolder;
  }
}

export const withFirstMigrationOnly = (work) =>
  withMigrations((entries) => entries.slice(0, 1), work);

export const withMigrationsUpTo = (level, work) =>
  withMigrations(
    (entries) => entries.filter(({ when }) => when <= level),
    work,
  );

export const withLaterMigration = (statements, work) =>
  withMigrations((entries, folder) => {
    const text = statements.join(";--> statement-breakpoint\n");
    writeFileSync(join(folder, "later.sql"), text);
    return [...entries, { tag: "later", when: entries.at(-1).when + 1 }];
  }, work);
