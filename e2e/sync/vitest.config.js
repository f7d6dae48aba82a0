import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// The app's tick queue against the real server. It needs no browser.
// Suites start in the order of their names, and this long one should not come last.
export default defineConfig({
  resolve: {
    alias: { "@": fileURLToPath(new URL("../../mobile", import.meta.url)) },
  },
  test: { name: "e2e-sync", testTimeout: 300_000, hookTimeout: 120_000 },
});
