import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    name: "server",
    // A worker loads the server once for all its files, so a test must undo what it changes in a module or in `process`.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
