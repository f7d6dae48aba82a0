// Adds sw.js to the web export in dist/web. Run it through `npm run build:web`.
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { getManifest } from "@serwist/build";
import { build } from "esbuild";

const EXPORT = "dist/web";

const { manifestEntries = [], warnings } = await getManifest({
  globDirectory: EXPORT,
  globPatterns: ["**/*"],
  // In place of the default, which would leave out the fonts under node_modules.
  globIgnores: ["sw.js", "metadata.json", "**/*.br"],
  // These come from the browser's cache, where the first screen has just put them.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));

// While servers are upgraded one by one, the shell could otherwise come from another release.
const files = manifestEntries.map((entry) => {
  const bytes = readFileSync(`${EXPORT}/${entry.url}`);
  const digest = createHash("sha256").update(bytes).digest("base64");
  return { ...entry, integrity: `sha256-${digest}` };
});

await build({
  entryPoints: ["service-worker/worker.ts"],
  outfile: `${EXPORT}/sw.js`,
  bundle: true,
  minify: true,
  target: "es2020",
  define: { OWN_FILES: JSON.stringify(files) },
});
