import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { ROOT, run, sourceFiles, whenChanged } from "./steps.js";

const COMPRESSIBLE = /\.(js|css|json|ttf|ico)$/;
const SHARED = [
  "package-lock.json",
  ...sourceFiles("catalogue"),
  ...sourceFiles("contract"),
];

/** Brotli's best level, its default, takes seconds: too long to spend on a request. */
function compress(folder) {
  for (const name of readdirSync(join(ROOT, folder), { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const path = join(ROOT, folder, name);
    writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path)));
  }
}

function build(name, workspace, output, shared) {
  whenChanged(
    `${output}/.built`,
    [...shared, ...sourceFiles(workspace)],
    () => {
      console.log(`Building ${name}…`);
      run("npm", ["run", "build:web", `--workspace=${workspace}`]);
      compress(output);
    },
  );
}

build(
  "the web app",
  "mobile",
  "mobile/dist/web",
  SHARED.filter((path) => !/\bdesk\b/.test(path)),
);
build("the desk", "desk", "desk/dist", SHARED);
