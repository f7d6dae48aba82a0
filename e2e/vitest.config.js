import { defineConfig } from "vitest/config";

// Runs the web export in mobile/dist/web, so build it first: npm run build:web -w mobile.
export default defineConfig({
  test: {
    name: "e2e",
    isolate: false,
    exclude: ["sync/**"],
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
