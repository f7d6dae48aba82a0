import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { ROOT, run, sourceFiles, whenChanged } from "./steps.js";

const WEB_BUILD = join(ROOT, "mobile/dist/web");
const COMPRESSIBLE = /\.(js|css|json|ttf|ico)$/;

/** Brotli's best level, its default, takes seconds: too long to spend on a request. */
function compressBuild() {
  for (const name of readdirSync(WEB_BUILD, { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const path = join(WEB_BUILD, name);
    writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path)));
  }
}

const inputs = [
  "package-lock.json",
  ...sourceFiles("catalogue"),
  ...sourceFiles("contract"),
  ...sourceFiles("mobile"),
];

whenChanged("mobile/dist/web/.built", inputs, () => {
  console.log("Building the web app…");
  run("npm", ["run", "build:web", "--workspace=mobile"]);
  compressBuild();
});
