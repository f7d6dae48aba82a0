import { spawn } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { createInterface } from "node:readline";
import { findBrowser } from "../e2e/support/findBrowser.js";
import { ROOT, run } from "./steps.js";

const browser = findBrowser();
const NO_BROWSER =
  "The browser suite was skipped: no Chromium or Chrome was found. Install one (Debian: apt-get install chromium), or set CHROME_PATH.";

if (!browser && process.env.REQUIRE_BROWSER) {
  console.error(NO_BROWSER);
  process.exit(1);
}

const LANES = {
  jest: "npm test --workspace=mobile",
  vitest: `npm run build && npx vitest run ${browser ? "" : "'--project=!e2e'"}`,
  types: "npm run typecheck",
};

/** Prints each line under the lane's name, and resolves to its verdict. */
async function runLane(name, command) {
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    stdio: ["ignore", "pipe", "pipe"],
  });
  for (const input of [child.stdout, child.stderr])
    createInterface({ input }).on("line", (line) =>
      console.log(`${name.padEnd(6)} | ${line}`),
    );
  const [code] = await once(child, "close");
  if (code !== 0) process.exitCode = 1;
  return `${name} ${code === 0 ? "passed" : "FAILED"} at ${Math.round(process.uptime())} s`;
}

run("npm", ["run", "lint"]);
const verdicts = [];
for (const [name, command] of Object.entries(LANES)) {
  verdicts.push(runLane(name, command));
  // One lane is enough to fill a small machine.
  if (availableParallelism() < 4) await verdicts.at(-1);
}
console.log((await Promise.all(verdicts)).join("\n"));
if (!browser) console.log(NO_BROWSER);
