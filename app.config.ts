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

/** The manifest merger would add these from the template and from libraries. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-network: reading the IP address.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store: biometric authentication.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications: push messages, the install referrer and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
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
    // The plugin's backup rules include only shared preferences, which omits AsyncStorage's database.
    // A restored token cannot be decrypted, and expo-secure-store discards it.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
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
