import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { paragraph, writeDocx } from "../reading/testing/wordFiles";
import { caller, clientFor, ok } from "../testing/client";
import { fillAccount } from "../testing/fullAccount";
import { launch, whenServing } from "../testing/process";
import { HAS_SERVICES, newDatabase } from "../testing/services";
import { lastCodeIn, startSmtp } from "../testing/smtp";

const DYING_SERVER = fileURLToPath(
  new URL("../testing/dyingServer.ts", import.meta.url),
);

async function newInstallation(database = {}) {
  const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
  const temporary = join(folder, "temporary");
  mkdirSync(temporary);
  const smtp = await startSmtp();
  const env = {
    ...database,
    PORT: "0",
    READ_AHEAD: "off",
    DATA_DIR: folder,
    // So that the working copies are searched too.
    TMPDIR: temporary,
    SMTP_URL: smtp.url,
    PROVIDER_TOKEN: "provider",
  };
  const started = [];
  onTestFinished(async () => {
    await Promise.all([
      smtp.close(),
      ...started.map(({ stop }) => stop("SIGKILL")),
    ]);
    rmSync(folder, { recursive: true });
  });
  const filesIn = (path) =>
    readdirSync(join(folder, path), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
  return {
    filesIn,
    scratchFiles: () =>
      filesIn(".").filter((path) => path.endsWith(".scratch")),
    cleanedUp: () =>
      expect
        .poll(() => filesIn("objects"), { timeout: 30_000 })
        .toEqual([join(folder, "objects/installation.json")]),
    async start(killAtStep = 0) {
      const server = await whenServing(
        launch(
          process.execPath,
          ["--liftoff-only", "--import=tsx", DYING_SERVER],
          {
            env: { ...env, KILL_AT_STEP: killAtStep },
          },
        ),
      );
      started.push(server);
      return {
        ...server,
        ...clientFor(server.url, env.PROVIDER_TOKEN, (email) =>
          lastCodeIn(smtp.mails, email),
        ),
      };
    },
  };
}

test("neither the data folder's bytes nor the output hold an address, quote, file name or content", async () => {
  const { start, filesIn, scratchFiles, cleanedUp } = await newInstallation();
  const server = await start();
  const { bidder, secrets, finished } = await fillAccount(server);
  const pictures = filesIn("objects/extracts");
  const contract = await server.createCheck({ email: bidder.email });
  const text = paragraph(`${secrets.quote} ${secrets.content}`);
  await server.attach(contract.id, await writeDocx(text), "Contract.docx");
  const report = await server.publish(contract.id, [
    { documentName: "Contract.docx", page: null, quote: secrets.quote },
  ]);
  const excerpt = `/reports/${report.id}/findings/${report.findings[0].id}/excerpt`;
  expect(JSON.stringify(await ok(bidder.call("GET", excerpt)))).toContain(
    secrets.content,
  );
  const [excerpts] = filesIn("objects/extracts").filter(
    (path) => !pictures.includes(path),
  );
  expect([pictures.length, typeof excerpts]).toEqual([2, "string"]);
  expect(scratchFiles()).toHaveLength(3);
  for (const { id } of [contract, finished.check])
    expect((await server.search(id, secrets.quote)).hits).toHaveLength(1);
  const findAll = (texts) => {
    const haystacks = [
      ...filesIn(".").map((path) => readFileSync(path)),
      Buffer.from(server.output()),
    ];
    return texts.filter((text) =>
      haystacks.some((bytes) => bytes.includes(text)),
    );
  };
  const privateTexts = [
    ...Object.values(secrets),
    bidder.accessToken,
    bidder.refreshToken,
  ];
  // The order reference is stored plainly, which shows that the search can find things.
  expect(findAll([finished.check.orderRef, ...privateTexts])).toEqual([
    finished.check.orderRef,
  ]);

  await ok(bidder.call("GET", "/me/export"));
  await ok(bidder.call("DELETE", `/checks/${contract.id}`));
  await expect
    .poll(() => filesIn("objects").join(), { timeout: 30_000 })
    .not.toMatch(new RegExp(`${contract.id}|${excerpts}`));
  expect(findAll(privateTexts)).toEqual([]);

  await ok(bidder.call("DELETE", "/me"));
  await cleanedUp();
  await expect.poll(scratchFiles).toEqual([]);
  await server.stop();
  expect(findAll(privateTexts)).toEqual([]);
});

test.runIf(HAS_SERVICES)(
  "killed at any step of a deletion, the server comes back with the whole account or none",
  {
    timeout: 600_000,
  },
  async () => {
    const { start, filesIn, cleanedUp } = await newInstallation(
      await newDatabase(),
    );
    const outcomes = [];
    let server = await start(1);
    let account = await fillAccount(server);
    const call = (method, path) =>
      caller(server.url, account.bidder.accessToken)(method, path);
    const whole = await ok(call("GET", "/me/holdings"));
    const objectCount = filesIn("objects").length;

    for (
      let step = 1;
      outcomes.filter((outcome) => outcome === "none").length < 3;
      step++
    ) {
      await call("DELETE", "/me").catch(() => {});
      await expect
        .poll(
          () =>
            call("GET", "/health").then(
              () => "alive",
              () => "killed",
            ),
          { timeout: 20_000 },
        )
        .toBe("killed");
      await server.stop("SIGKILL");
      server = await start(step + 1);

      const { body } = await call("GET", "/me/holdings");
      if (body.code === "account_deleted") {
        outcomes.push("none");
        await cleanedUp();
        expect(
          (
            await server.provider(
              "GET",
              `/provider/checks/${account.finished.check.id}`,
            )
          ).status,
        ).toBe(404);
        account = await fillAccount(server);
      } else {
        outcomes.push("whole");
        expect(body).toEqual(whole);
        expect(filesIn("objects")).toHaveLength(objectCount);
        expect(
          await ok(call("GET", `/documents/${account.finished.document.id}`)),
        ).toEqual(account.bid);
        expect(
          (await ok(call("GET", `/reports/${account.retained.report.id}`)))
            .findings[0].tick.fixed,
        ).toBe(true);
      }
    }
    expect(outcomes.join()).toMatch(/^(whole,){10,}none,none,none$/);
  },
);
