import type { ExpoConfig } from "expo/config";

const APP_ID = "org.outcropnotebook.app";
const ACCENT = "#3C6EC8";

const config: ExpoConfig = {
  name: "Outcrop Notebook",
  slug: "outcrop-notebook",
  scheme: "outcrop-notebook",
  version: "0.2.1",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: ACCENT },
    // Android's backup would send the notebook to a cloud account, and gives up above 25 MB.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", favicon: "./assets/splash.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    // Without scene support, a build made with Xcode 27 crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#131313" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position places each record on the map. It stays on this device.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The location library links Core Motion, so iOS wants a reason although nothing asks.
        motionUsagePermission:
          "The notebook does not read your motion, and works the same if you refuse.",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera takes the outcrop photos that you attach to records.",
        photosPermission: "You can attach photos from your library to records.",
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};

export default config;
