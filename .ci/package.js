// Uses the last commit in a fresh clone, then installed in empty folders from `npm pack` and from a git URL.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import { pathToFileURL } from "node:url";
import { ROOT } from "../scripts/steps.js";
import { clientFor, ok } from "../server/testing/client.ts";
import { launch, whenServing } from "../server/testing/process.ts";

const scratch = mkdtempSync(join(tmpdir(), "package-"));

function run(cwd, command, ...args) {
  return execFileSync(command, args, {
    cwd,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
}

function filesIn(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}

async function withServer(cwd, [command, ...args], use) {
  const server = await whenServing(
    launch(command, args, { cwd, env: { ...process.env, PORT: "0" } }),
  );
  try {
    const lastCode = async () => {
      // The answer may arrive before the printed mail.
      await new Promise((resolve) => setTimeout(resolve, 500));
      return /Subject: (\d{6})/.exec(server.output())?.[1];
    };
    const token = readFileSync(join(cwd, ".data/provider-token"), "utf8");
    await use(clientFor(server.url, token.trim(), lastCode));
  } finally {
    assert.equal(await server.stop(), 0, server.output());
  }
}

async function expectNoChecks(client) {
  assert.deepEqual(
    (await ok(client.provider("GET", "/provider/checks"))).checks,
    [],
  );
}

async function expectSamples(client) {
  const bidder = await client.signIn("bidder@example.com");
  const get = (path) => ok(bidder.call("GET", path));
  const { report } = (await get("/checks")).checks.find(
    (check) => check.report,
  );
  const { findings } = await get(`/reports/${report.id}`);
  const { evidence, page } = findings.find((one) => one.evidence?.verified);
  assert.ok(
    (await get(`/documents/${evidence.documentId}/pages/${page}`)).length >
      1000,
  );
  assert.match(String(await get(`/reports/${report.id}/pdf`)), /^%PDF/);
}

async function tryInstall(source, webFiles) {
  const folder = mkdtempSync(join(scratch, "install-"));
  run(folder, "npm", "init", "--yes");
  run(folder, "npm", "install", "--no-audit", "--no-fund", source);
  const unwanted = filesIn(join(folder, "node_modules/bidcheck")).filter(
    (path) =>
      /^(server|node_modules\/@bidcheck).*(\.test\.|testing\/|stand-in\/)/.test(
        path,
      ),
  );
  assert.deepEqual(unwanted, []);

  const bidcheck = join(folder, "node_modules/.bin/bidcheck");
  await withServer(folder, [bidcheck, "serve"], async (client) => {
    await expectNoChecks(client);
    assert.match(String(await ok(client.call("GET", "/"))), /<script/);
    assert.match(String(await ok(client.call("GET", "/desk/"))), /<script/);
    // Fonts lie under a path with node_modules in it, which packing may leave out.
    const installed = filesIn(
      join(folder, "node_modules/bidcheck/mobile/dist/web"),
    );
    assert.equal(installed.length, webFiles.length);
    for (const path of installed.filter((name) => !name.startsWith(".")))
      await ok(client.call("GET", `/app/${path}`));
  });
  await withServer(folder, [bidcheck, "demo"], expectSamples);
  console.log(`Installed and ran ${source}`);
}

try {
  const clone = join(scratch, "clone");
  mkdirSync(clone);
  run(clone, "git", "clone", "--quiet", ROOT, ".");
  await withServer(clone, ["npm", "run", "serve"], async (client) => {
    await expectNoChecks(client);
    const npx = ["env", `BIDCHECK_URL=${client.url}`, "npx"];
    assert.equal(run(clone, ...npx, "bidcheck", "list"), "[]\n");
    assert.ok(!existsSync(join(clone, "mobile/dist")), "Nothing is built yet");
  });
  const [{ filename }] = JSON.parse(run(clone, "npm", "pack", "--json"));
  await withServer(clone, ["npm", "start"], expectSamples);

  const webFiles = filesIn(join(clone, "mobile/dist/web"));
  await tryInstall(join(clone, filename), webFiles);
  await tryInstall(`git+${pathToFileURL(clone)}`, webFiles);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
