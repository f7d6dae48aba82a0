import { expect, test } from "vitest";
import lock from "../../package-lock.json";
import { faultsIn, trackersIn } from "./releaseRules";

const OURS = "/mobile/utils/dates.ts";

test("no dependency is for analytics, advertising or crash reports", () => {
  expect(trackersIn(Object.keys(lock.packages))).toEqual([]);
});

test.each([
  "@sentry/react-native",
  "@react-native-firebase/app",
  "@segment/sovran-react-native",
  "posthog-react-native",
  "react-native-google-mobile-ads",
  "expo-tracking-transparency",
  "expo-insights",
])("%s would be refused, however deep it lies", (name) => {
  const paths = ["node_modules/zod", `node_modules/a/node_modules/${name}`];
  expect(trackersIn(paths)).toEqual([name]);
});

test.each([
  "checks.toSorted(byDeadline)",
  "Object.groupBy(findings, category)",
  "new Intl.PluralRules('ro')",
  "signal.throwIfAborted()",
  "crypto.randomUUID()",
  "fetch(url + '/stand-in/faults')",
  "fetch('https://exp.host/--/api/v2/push')",
])("%s is refused in code, and let pass in a comment", (text) => {
  expect(faultsIn({ path: OURS, text })).toHaveLength(1);
  expect(faultsIn({ path: OURS, text: `  // ${text}` })).toEqual([]);
});

test.each([
  "/server/auth/codes.ts",
  "/mobile/testing/phone.js",
  "/contract/rules.test.ts",
  "/node_modules/@testing-library/react-native/build/index.js",
])("%s is refused in a release", (path) => {
  expect(faultsIn({ path, text: "" })).toHaveLength(1);
});
