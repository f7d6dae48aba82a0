import type { ExpoConfig } from "expo/config";
import colors from "./constants/colors.json";
import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Bid Checker",
  slug: "bid-checker",
  version,
  platforms: ["ios", "web"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "com.example.bidchecker" },
  web: { output: "single", favicon: "./assets/icon.png" },
  experiments: { baseUrl: "/app" },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: colors.canvas,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
  ],
};

export default config;
