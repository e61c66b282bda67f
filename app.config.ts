import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";
import englishNativeTexts from "./src/i18n/native/en.json";

const IMAGE_DIRECTORY = "./src/assets/images";
const permissionTexts = englishNativeTexts.ios;

const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
// Firebase's config plugins fail without both files.
const hasFirebase = Boolean(iosFirebaseFile && androidFirebaseFile);
const firebasePlugins: NonNullable<ExpoConfig["plugins"]> = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];

const config: ExpoConfig = {
  name: "Muruna",
  slug: "muruna",
  scheme: "muruna",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  locales: {
    en: "./src/i18n/native/en.json",
    ar: "./src/i18n/native/ar.json",
  },
  ios: {
    bundleIdentifier: "app.muruna",
    googleServicesFile: iosFirebaseFile,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: "app.muruna",
    allowBackup: false,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: "#F0A732",
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  extra: { hasFirebase },
  plugins: [
    [
      "expo-build-properties",
      { ios: { enableSceneSupport: true, useFrameworks: "static" } },
    ],
    [
      "expo-splash-screen",
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: "#F6F4F1",
        dark: { backgroundColor: "#0E0D0D" },
      },
    ],
    // The root view sets the direction, so I18nManager.isRTL must stay false.
    ["expo-localization", { supportsRTL: false }],
    ["expo-sqlite", { useSQLCipher: true }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      "expo-notifications",
      { icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: "#F0A732" },
    ],
    "@react-native-community/datetimepicker",
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

export default config;
