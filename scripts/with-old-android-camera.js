// On Android 9 and older, expo-image-picker opens the camera only with the storage permission.
const { withAndroidManifest } = require("expo/config-plugins");

const STORAGE = "android.permission.WRITE_EXTERNAL_STORAGE";
const ANDROID_9 = "28";

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (app) =>
  withAndroidManifest(app, (config) => {
    const { manifest } = config.modResults;
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== STORAGE),
      {
        $: {
          "android:name": STORAGE,
          "android:maxSdkVersion": ANDROID_9,
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ];
    return config;
  });
