import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// The app's tick queue against the real server. It needs no browser.
export default defineConfig({
  resolve: {
    alias: { "@": fileURLToPath(new URL("../../mobile", import.meta.url)) },
  },
  test: { name: "sync", testTimeout: 300_000, hookTimeout: 120_000 },
});
