import { rmSync } from "node:fs";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { startServer } from "../assemble";
import { backUp } from "../backup/backup";
import { restore } from "../backup/restore";
import { listTables, rowsOf } from "../infra/database/catalog";
import { readSettings } from "../infra/settings";
import { openParts } from "../parts";
import { caller, clientFor, newEmail, ok } from "./client";
import { copyEmptyDatabase } from "./emptyDatabase";
import {
  aPicture,
  newDataDir,
  newFolder,
  newSecrets,
  withStorage,
} from "./installation";
import { newBucket, newDatabase } from "./services";
import { lastCodeIn, mailerInto } from "./smtp";
import { borrowWorkers } from "./workers";

export const secrets = newSecrets();
// Without mailed news and reading ahead, whose jobs would change rows between two comparisons.
export const embedded = () => ({
  ...secrets,
  ...newDataDir(),
  PORT: "0",
  NOTIFY_BY_MAIL: "off",
  READ_AHEAD: "off",
});

async function withEmptyDatabase(env) {
  const database = await newDatabase();
  if (!database.DATABASE_URL) await copyEmptyDatabase(env.DATA_DIR);
  return { ...env, ...database };
}

export const newPlace = async () =>
  withEmptyDatabase({ ...embedded(), ...(await newBucket()) });
export const newPath = () => join(newFolder(), "backup");
export const restoreAt = (env, path, options = {}, now?) =>
  restore(readSettings(env), path, options, now);

export async function backupOf(env) {
  const path = newPath();
  expect(await backUp(readSettings(env), path)).toMatchObject({
    missingObjects: 0,
  });
  return path;
}

export async function withServer(env, use, parts = {}) {
  const mails = [];
  const server = await startServer({
    ...(await openParts(readSettings(env))),
    mailer: mailerInto(mails),
    workers: borrowWorkers(),
    ...parts,
  });
  const client = clientFor(server.url, env.PROVIDER_TOKEN, (email) =>
    lastCodeIn(mails, email),
  );
  try {
    return await use({
      ...client,
      context: server.context,
      as: ({ accessToken }) => caller(server.url, accessToken),
    });
  } finally {
    await server.close();
  }
}

/** A signed-in bidder with two files and a ticked report. */
export async function aBidderWithReport(
  server,
  { fileBytes = 2_000, ...order } = {},
) {
  const bidder = await server.signIn(newEmail());
  const check = await server.createCheck({ email: bidder.email, ...order });
  const picture = aPicture(fileBytes);
  const file = await server.attach(check.id, picture, "Понуда.jpg");
  const spare = await server.attach(check.id, aPicture(), "Anexă.jpg");
  const report = await server.publish(check.id, [
    { documentName: "Понуда.jpg" },
  ]);
  await ok(
    bidder.call("PUT", `/findings/${report.findings[0].id}/tick`, {
      fixed: true,
      updatedAt: new Date().toISOString(),
    }),
  );
  return { ...bidder, check, picture, file, spare, report };
}

export async function expectWhole(call, { report, file, picture }) {
  const { findings } = await ok(call("GET", `/reports/${report.id}`));
  expect(findings).toMatchObject([
    { quote: report.findings[0].quote, tick: { fixed: true } },
  ]);
  expect(picture.equals(await ok(call("GET", `/documents/${file.id}`)))).toBe(
    true,
  );
}

export function everyRow(env) {
  return withStorage(env, async ({ database }) =>
    database.transaction(async (tx) => {
      await tx.execute(sql`set local time zone 'UTC'`);
      const tables = {};
      for (const name of await listTables(tx))
        tables[name] = (
          await rowsOf(
            tx,
            sql`select one::text as row from ${sql.identifier(name)} one`,
          )
        )
          .map(({ row }) => row)
          .sort();
      return tables;
    }),
  );
}

export async function loseDatabase(env) {
  rmSync(join(env.DATA_DIR, "database"), { recursive: true, force: true });
  return withEmptyDatabase(env);
}
