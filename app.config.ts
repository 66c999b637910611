import "tsx/cjs";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { TRANSLATIONS } from "./src/i18n/translations";
import { PALETTES } from "./src/theme/palettes";

const APP_ID = "app.drivershifts.driver";
const english = TRANSLATIONS.en().system;

/** Libraries' own manifests ask for these, and the app needs none of them. */
const BLOCKED_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "ACTIVITY_RECOGNITION",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
];

const config: ExpoConfig = {
  name: english.appName,
  slug: "driver-shifts",
  scheme: "driver-shifts",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    LANGUAGES.map((language) => {
      const { appName, cameraPrompt, locationPrompt } = TRANSLATIONS[language]().system;
      const ios = {
        CFBundleDisplayName: appName,
        NSCameraUsageDescription: cameraPrompt,
        NSLocationWhenInUseUsageDescription: locationPrompt,
      };
      return [language, { ios, android: { app_name: appName } }];
    }),
  ),
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // A restored backup would bring another phone's outbox, without its keychain.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: PALETTES.dark.canvas },
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: english.locationPrompt,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: english.cameraPrompt,
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    "./scripts/with-old-android-camera.js",
    "./scripts/with-notifee.js",
    "./scripts/with-storage-room.js",
    ["expo-secure-store", { faceIDPermission: false }],
    // The app sets its own direction from the chosen language, which needs no restart.
    ["expo-localization", { supportsRTL: false, supportedLocales: [...LANGUAGES] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 200,
        backgroundColor: PALETTES.light.canvas,
        dark: { backgroundColor: PALETTES.dark.canvas },
      },
    ],
  ],
};

export default config;
