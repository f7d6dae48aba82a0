import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { afterAll, expect } from "vitest";
import { launch, runBidcheck } from "./process";

export const BIDCHECK = fileURLToPath(
  new URL("../../bin/bidcheck.js", import.meta.url),
);

/** A folder for one test file. `file` saves bytes or text as they are, and anything else as JSON. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), "bidcheck-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  function file(name, content) {
    const isRaw = content instanceof Uint8Array || typeof content === "string";
    writeFileSync(
      join(folder, name),
      isRaw ? content : JSON.stringify(content),
    );
    return join(folder, name);
  }
  return { folder, file };
}

/** The real `bidcheck` command against a `serverSuite`. */
export function commandSuite(server) {
  const env = () => ({
    BIDCHECK_URL: server.url,
    PROVIDER_TOKEN: server.providerToken,
  });
  const run = (...args) => runBidcheck(env(), args);
  /** At a terminal, where `keys` answers a question. */
  async function typing(keys, ...args) {
    const line = [process.execPath, BIDCHECK, ...args].map(
      (word) => `'${word}'`,
    );
    const { child, exited, output } = launch(
      "script",
      ["-qec", line.join(" "), "/dev/null"],
      {
        env: { PATH: process.env.PATH, ...env() },
        stdio: "pipe",
      },
    );
    child.stdout.on(
      "data",
      () => output().endsWith("[y/N] ") && child.stdin.write(keys),
    );
    return { code: await exited, output: output() };
  }
  return {
    ...scratchFiles(),
    run,
    async answerOf(...args) {
      const { code, stdout, stderr } = await run(...args);
      expect(code, stderr).toBe(0);
      return JSON.parse(stdout);
    },
    typing,
    async atTerminal(...args) {
      const { code, output } = await typing("", ...args);
      expect(code, output).toBe(0);
      return output;
    },
  };
}
