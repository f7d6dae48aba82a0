// To install from a git URL, npm runs `prepare` and not `prepack`. It also runs it for each
// `npm install` and `npx bidcheck` in a checkout, where nothing is packed.
import { ROOT, run } from "./steps.js";

if (process.env.npm_config_local_prefix !== ROOT)
  run("node", ["scripts/build.js"]);
