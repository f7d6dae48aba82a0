import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { name: "ios-project", testTimeout: 180_000, hookTimeout: 180_000 },
});
