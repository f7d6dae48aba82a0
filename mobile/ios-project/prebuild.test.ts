import { execFile } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

const require = createRequire(import.meta.url);
const plist = require("@expo/plist").default;

const MOBILE = fileURLToPath(new URL("..", import.meta.url));
const INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "constants",
  "plugins",
];
const HTTPS = "https://bids.example.com";
const scratch = mkdtempSync(join(tmpdir(), "ios-project-"));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Generates the Xcode project in a copy, from the template inside the expo package. */
async function prebuild(env) {
  const cwd = mkdtempSync(join(scratch, "copy-"));
  for (const input of INPUTS) {
    cpSync(join(MOBILE, input), join(cwd, input), { recursive: true });
  }
  symlinkSync(join(MOBILE, "../node_modules"), join(cwd, "node_modules"));
  await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install", "-p", "ios"],
    {
      cwd,
      env: {
        PATH: process.env.PATH,
        HOME: scratch,
        TMPDIR: scratch,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...env,
      },
    },
  );
  const files = readdirSync(join(cwd, "ios"), { recursive: true });
  const read = (ending) =>
    readFileSync(
      join(
        cwd,
        "ios",
        files.find((file) => file.endsWith(ending)),
      ),
      "utf8",
    );
  return { read, readPlist: (ending) => plist.parse(read(ending)) };
}

describe.each([
  ["development", "Bid Checker Dev", "ro.provider.bids.dev"],
  ["preview", "Bid Checker Preview", "ro.provider.bids.preview"],
  ["production", "Bid Checker", "ro.provider.bids"],
])("the %s project", (variant, name, bundleId) => {
  const release = variant !== "development";
  let project: Awaited<ReturnType<typeof prebuild>>;
  let info: Record<string, unknown>;
  beforeAll(async () => {
    project = await prebuild({
      APP_VARIANT: variant,
      IOS_BUNDLE_ID: "ro.provider.bids",
      EXPO_PUBLIC_API_URL: release ? HTTPS : "http://192.168.1.20:8787",
    });
    info = project.readPlist("/Info.plist");
  });

  test("has its own name and bundle id", () => {
    expect(info.CFBundleDisplayName).toBe(name);
    expect(project.read("project.pbxproj")).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = "${bundleId}";`,
    );
  });

  test("declares its languages, and asks for the camera in each", () => {
    expect(info.CFBundleLocalizations).toEqual(["en", "ro", "sr", "sr-Latn"]);
    for (const [folder, words] of [
      ["ro", "folosește camera"],
      ["sr", "користи камеру"],
      ["sr-Latn", "koristi kameru"],
    ]) {
      expect(project.read(`/${folder}.lproj/InfoPlist.strings`)).toContain(
        `NSCameraUsageDescription = "Bid Checker ${words}`,
      );
    }
  });

  test("explains the camera and photos, and asks for nothing else", () => {
    const asked = Object.keys(info).filter((key) =>
      /UsageDescription|Bonjour|BackgroundModes|FileSharing/.test(key),
    );
    // The development launcher looks for Metro on the local network.
    const launcher = ["NSBonjourServices", "NSLocalNetworkUsageDescription"];
    expect(asked.sort()).toEqual(
      [
        "NSCameraUsageDescription",
        "NSPhotoLibraryUsageDescription",
        ...(release ? [] : launcher),
      ].sort(),
    );
    expect(info.NSCameraUsageDescription).toContain("signed form");
    expect(info.NSPhotoLibraryUsageDescription).toContain("that you choose");
  });

  test("is entitled to push, to an HTTPS server's links and to nothing else", () => {
    expect({ ...project.readPlist(".entitlements") }).toEqual({
      "aps-environment": release ? "production" : "development",
      ...(release && {
        "com.apple.developer.associated-domains": ["applinks:bids.example.com"],
      }),
    });
  });

  test("declares no tracking, in a manifest that is built into the app", () => {
    const manifest = project.readPlist("PrivacyInfo.xcprivacy");
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyTrackingDomains).toEqual([]);
    expect(
      manifest.NSPrivacyCollectedDataTypes.map(
        (type) => type.NSPrivacyCollectedDataTypeTracking,
      ),
    ).toEqual([false, false, false, false]);
    expect(project.read("project.pbxproj")).toContain(
      "PrivacyInfo.xcprivacy in Resources",
    );
  });

  test(release ? "allows HTTPS only" : "also allows the local network", () => {
    expect({ ...info.NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: !release,
    });
  });

  test("keeps saved bid data out of backups", () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(project.read("AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true/,
    );
  });

  test("keeps debug tables out of a release's bytecode, as the measured export does", () => {
    expect(project.read("project.pbxproj")).toContain(
      'SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/main.jsbundle.map";',
    );
  });

  test("uses scenes, and takes no code over the air", () => {
    expect(info.UIApplicationSceneManifest).toBeDefined();
    expect(project.readPlist("Expo.plist").EXUpdatesEnabled).toBe(false);
  });
});

test.each([
  [{ APP_VARIANT: "production" }, "https://"],
  [
    { APP_VARIANT: "preview", EXPO_PUBLIC_API_URL: "http://bids.example.com" },
    "https://",
  ],
  [{ APP_VARIANT: "prod", EXPO_PUBLIC_API_URL: HTTPS }, "must be one of"],
])("%o is refused", async (env, reason) => {
  await expect(prebuild(env)).rejects.toThrow(reason);
});
