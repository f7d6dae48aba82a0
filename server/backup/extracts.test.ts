import { expect, test } from "vitest";
import { isExtract, keepExtract, readExtract } from "../documents/extracts";
import {
  aBidderWithReport,
  backupOf,
  newPlace,
  restoreAt,
  withServer,
} from "../testing/backups";
import { ok } from "../testing/client";
import { objectKeys } from "../testing/inventory";

test("a restore keeps a held file's extract, passes over a lost one, and leaves none that could outlive its file", async () => {
  const env = await newPlace();
  const extractKeys = async ({ context }) =>
    (await objectKeys(context)).filter(isExtract);
  const { account, file } = await withServer(env, async (server) => {
    const account = await aBidderWithReport(server);
    const file = { id: account.file.id, checkId: account.check.id };
    await keepExtract(server.context, file, "lost", "1");
    await server.context.objects.remove((await extractKeys(server))[0]);
    await keepExtract(server.context, file, "kept", "2");
    await keepExtract(
      server.context,
      { ...file, id: account.spare.id },
      "of a deleted file",
      "3",
    );
    return { account, file };
  });
  const backup = await backupOf(env);
  await withServer(env, async (server) => {
    await keepExtract(server.context, file, "newer", "4");
    await ok(server.as(account)("DELETE", `/documents/${account.spare.id}`));
  });

  await restoreAt(env, backup, { overwrite: true });
  await withServer(env, async (server) => {
    expect(await extractKeys(server)).toHaveLength(1);
    expect(String(await readExtract(server.context, file, "kept"))).toBe("2");
  });
});
