import { mkdirSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { BIDCHECK } from "../testing/command";
import { launchServer, newFolder } from "../testing/installation";
import { launch, runBidcheck, whenServing } from "../testing/process";

const page = readFileSync(
  new URL("../../docs/provider.md", import.meta.url),
  "utf8",
);
const steps = [...page.matchAll(/^```sh\n(.*?)^```/gms)].map(
  ([, step]) => step,
);

test("every step of docs/provider.md works when pasted beside a running demo", {
  timeout: 600_000,
}, async () => {
  const folder = newFolder();
  mkdirSync(join(folder, "node_modules/.bin"), { recursive: true });
  symlinkSync(BIDCHECK, join(folder, "node_modules/.bin/bidcheck"));
  const DATA_DIR = join(folder, ".data");
  const { url } = await whenServing(launchServer({ DATA_DIR }, ["demo"]));
  const PORT = new URL(url).port;
  const env = {
    PATH: process.env.PATH,
    HOME: folder,
    PORT,
    npm_config_offline: "true",
    npm_config_update_notifier: "false",
  };

  for (const step of steps) {
    const { exited, printed } = launch("sh", ["-ec", step], {
      cwd: folder,
      env,
    });
    expect([await exited, printed.stderr], step).toEqual([0, ""]);
  }

  const saved = join(folder, "now.json");
  await runBidcheck({ DATA_DIR, PORT }, ["report", "ORD-1001", saved]);
  expect(JSON.parse(readFileSync(saved, "utf8"))).toMatchObject({
    revision: 2,
    findings: [
      { number: 1, recommendation: "Prelungiți garanția la 120 de zile." },
      { number: 3 },
    ],
  });
  expect(readFileSync(join(folder, "example/draft.pdf"), "latin1")).toMatch(
    /^%PDF/,
  );
});
