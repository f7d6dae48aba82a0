import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // By default Vitest leaves a core free, though most tests wait for other processes.
    maxWorkers: "100%",
    projects: [
      "catalogue",
      "contract",
      "scripts",
      "desk/vite.config.js",
      "server/vitest.config.js",
      "mobile/vitest.config.mjs",
      "mobile/ios-project/vitest.config.mjs",
      "e2e/vitest.config.js",
      "e2e/sync/vitest.config.js",
    ],
  },
});
