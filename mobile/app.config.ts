import colors from "@bidcheck/contract/colors.json";
import type { ExpoConfig } from "expo/config";
import { require as requireTs } from "tsx/cjs/api";
import { version } from "./package.json";

const NAME = "Bid Checker";

/** Each has its own bundle id, so all three fit on one phone. */
const VARIANTS = new Map([
  ["development", { name: `${NAME} Dev`, suffix: ".dev", release: false }],
  ["preview", { name: `${NAME} Preview`, suffix: ".preview", release: true }],
  ["production", { name: NAME, suffix: "", release: true }],
]);

const { APP_VARIANT, IOS_BUNDLE_ID, IOS_BUILD_NUMBER, EXPO_PUBLIC_API_URL } =
  process.env;

const variant = VARIANTS.get(APP_VARIANT || "development");
if (!variant) {
  throw new Error(
    `APP_VARIANT must be one of: ${[...VARIANTS.keys()].join(", ")}.`,
  );
}
const { name, suffix, release } = variant;
const httpsServer = EXPO_PUBLIC_API_URL?.match(/^https:\/\/\S+$/)?.[0];
if (release && !httpsServer) {
  throw new Error(
    `A ${APP_VARIANT} build needs EXPO_PUBLIC_API_URL set to the server's https:// address.`,
  );
}

// Expo compiles this file alone, and not the TypeScript that it imports.
const { WORDS }: typeof import("@bidcheck/catalogue/server") = requireTs(
  "@bidcheck/catalogue/server",
  __filename,
);
const { camera: cameraPermission, photos: photosPermission } =
  WORDS.en.permissions;
/** iOS tells the app only of languages that it declares, and calls Cyrillic Serbian "sr". */
const locales = Object.fromEntries(
  Object.values(WORDS).map(({ language, permissions }) => [
    language.replace("-Cyrl", ""),
    {
      ios: {
        NSCameraUsageDescription: permissions.camera,
        NSPhotoLibraryUsageDescription: permissions.photos,
      },
    },
  ]),
);

const COLLECTED = [
  "EmailAddress",
  "PhotosorVideos",
  "OtherUserContent",
  "DeviceID",
];
/** Apple's reason codes, as React Native and the Expo modules declare them. */
const API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1", "85F4.1"],
};

const config: ExpoConfig = {
  name,
  slug: "bid-checker",
  version,
  platforms: ["ios", "web"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  locales,
  ios: {
    bundleIdentifier: (IOS_BUNDLE_ID || "com.example.bidchecker") + suffix,
    buildNumber: IOS_BUILD_NUMBER || "1",
    associatedDomains: httpsServer
      ? [`applinks:${new URL(httpsServer).host}`]
      : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleLocalizations: Object.keys(locales),
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !release,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          "NSPrivacyCollectedDataTypePurposeAppFunctionality",
        ],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  web: { name: NAME, output: "single", favicon: "./assets/icon.png" },
  experiments: { baseUrl: "/app" },
  plugins: [
    // Expo applies changes in reverse, so this one has the last word.
    ...(release ? ["./plugins/withoutDevLauncherKeys"] : []),
    "./plugins/withoutBackups",
    "./plugins/withSeparateSourceMap",
    ["expo-dev-client", { addGeneratedScheme: !release }],
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: colors.canvas,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      {
        cameraPermission,
        microphonePermission: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      { cameraPermission, photosPermission, microphonePermission: false },
    ],
    ["expo-notifications", { mode: release ? "production" : "development" }],
  ],
};

export default config;
