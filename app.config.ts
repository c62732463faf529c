import type { ExpoConfig } from "expo/config";
import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
} from "expo/config-plugins";

/** AsyncStorage holds 6 MB on Android by default, which years of session logs would exceed. */
const withLargerStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "64",
    });
    return gradleConfig;
  });

/** Reminders are local notifications, so the push entitlement of expo-notifications is removed. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });

const config: ExpoConfig = {
  name: "Passus",
  slug: "passus",
  scheme: "passus",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: "app.passus.latin",
    infoPlist: { ITSAppUsesNonExemptEncryption: false, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: "app.passus.latin",
    allowBackup: true,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-foreground.png",
      monochromeImage: "./assets/images/adaptive-monochrome.png",
      backgroundColor: "#2B6683",
    },
  },
  plugins: [
    "expo-router",
    "expo-asset",
    "expo-font",
    "expo-image",
    "expo-status-bar",
    ["expo-localization", { supportedLocales: ["en", "de"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: "#B5432E" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 180,
        backgroundColor: "#F3ECDD",
        dark: { backgroundColor: "#1D1813" },
      },
    ],
  ],
};

export default withoutPushEntitlement(withLargerStorage(config));
