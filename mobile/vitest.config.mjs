import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// Pure logic only. What touches React Native is named *.ios.test.* and runs under Jest.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  test: {
    name: "mobile",
    exclude: [
      "**/*.ios.test.*",
      "**/node_modules/**",
      "dist/**",
      "ios/**",
      "ios-project/**",
    ],
  },
});
