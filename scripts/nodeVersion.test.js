import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { ROOT } from "./steps.js";

const { engines } = JSON.parse(readFileSync(join(ROOT, "package.json")));

test.each(["bin/bidcheck.js", "scripts/install.js"])(
  "%s names the versions that work, in one line, to a Node that cannot",
  (entry) => {
    const { status, stderr } = spawnSync(
      process.execPath,
      ["--no-experimental-require-module", entry, "--if-missing"],
      { cwd: ROOT, encoding: "utf8" },
    );
    expect(status).toBe(1);
    expect(stderr.trim().split("\n")).toHaveLength(1);
    for (const version of engines.node.match(/[\d.]+/g))
      expect(stderr).toContain(`Node ${version}`);
  },
);
