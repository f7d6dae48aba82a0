import { findBrowser } from "../e2e/support/findBrowser.js";
import { run } from "./steps.js";

const browser = findBrowser();
const NO_BROWSER =
  "The browser suite was skipped: no Chromium or Chrome was found. Install one (Debian: apt-get install chromium), or set CHROME_PATH.";

if (!browser && process.env.REQUIRE_BROWSER) {
  console.error(NO_BROWSER);
  process.exit(1);
}

run("npm", ["run", "lint"]);
run("npm", ["run", "typecheck"]);
run("npm", ["test", "--workspace=mobile"]);
run("npm", ["run", "build"]);
run("npx", ["vitest", "run", ...(browser ? [] : ["--project=!e2e"])]);
if (!browser) console.log(NO_BROWSER);
