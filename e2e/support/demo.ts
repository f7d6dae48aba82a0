import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { clientFor } from "../../server/testing/client";
import { spawnServer } from "../../server/testing/process";
import { lastCodeIn, startSmtp } from "../../server/testing/smtp";

/** What `npm start` runs, in an empty folder. */
export async function startDemo() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "bidcheck-"));
  const smtp = await startSmtp();
  const { url, stop } = await spawnServer(
    { DATA_DIR, SMTP_URL: smtp.url, READ_AHEAD: undefined },
    ["demo"],
  );
  const token = readFileSync(join(DATA_DIR, "provider-token"), "utf8");
  return {
    ...clientFor(url, token.trim(), (email) => lastCodeIn(smtp.mails, email)),
    async close() {
      await stop();
      await smtp.close();
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}
