#!/usr/bin/env node
import "./nodeVersion.js";

// No static import and no await: an old Node would fail on them before the check above has run.
import("tsx/esm/api").then(({ register }) => {
  // No tsconfig: that of the folder we are started in is not ours.
  register({ tsconfig: false });
  return import("../server/cli/main.ts");
});
