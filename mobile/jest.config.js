const preset = require("jest-expo/ios/jest-preset");

const { watchPlugins: _, ...ios } = preset;
const [untransformed, ...alsoIgnored] = preset.transformIgnorePatterns;

module.exports = {
  ...ios,
  testMatch: ["**/*.ios.test.{js,ts,tsx}"],
  moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/ios/"],
  transformIgnorePatterns: [
    untransformed.replace(
      "(?!(",
      "(?!(ky|make-plural|p-limit|yocto-queue|nativewind|@shopify/flash-list|",
    ),
    ...alsoIgnored,
  ],
  globalSetup: "<rootDir>/testing/startStandIns.js",
  globalTeardown: "<rootDir>/testing/stopStandIns.js",
  setupFilesAfterEnv: [
    "<rootDir>/testing/loadOnce.js",
    "<rootDir>/testing/setup.js",
  ],
  // With an empty cache, a file's first test also compiles the whole app, while the web build runs.
  testTimeout: 600_000,
  maxWorkers: 2,
};
