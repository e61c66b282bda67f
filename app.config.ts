import type { ExpoConfig } from "expo/config";

import { BLOCKED_PERMISSIONS } from "./native/blocked-permissions";
import {
  androidFirebaseFile,
  hasFirebase,
  iosFirebaseFile,
} from "./native/firebase-files";
import packageJson from "./package.json";
import englishNativeTexts from "./src/i18n/native/en.json";

const IMAGE_DIRECTORY = "./src/assets/images";
const permissionTexts = englishNativeTexts.ios;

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
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  extra: { hasFirebase },
  plugins: [
    // The changes of the first plugin are applied last.
    "./native/disable-remote-push",
    "./native/exclude-documents-from-backup",
    [
      "expo-build-properties",
      {
        ios: {
          enableSceneSupport: true,
          useFrameworks: "static",
          forceStaticLinking: hasFirebase ? ["RNFBApp", "RNFBCrashlytics"] : [],
        },
      },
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
