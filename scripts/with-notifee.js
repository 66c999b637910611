// What notifee needs of the Android project. It has no Expo plugin of its own.
const { cp } = require("node:fs/promises");
const path = require("node:path");
const { pathToFileURL } = require("node:url");
const { AndroidConfig, withDangerousMod, withPlugins } = require("expo/config-plugins");

const REPOSITORY = path.join(
  require.resolve("@notifee/react-native/package.json"),
  "../android/libs",
);

/** notifee adds its own repository too late for Expo, which runs Gradle with `--configure-on-demand`. */
const withRepository = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
  {
    propName: "android.extraMavenRepos",
    propValueGetter: () => JSON.stringify([{ url: pathToFileURL(REPOSITORY) }]),
  },
]);

/** The status bar draws only an icon's outline, which for the launcher's is a blank disc. */
const withIcon = (app) =>
  withDangerousMod(app, [
    "android",
    async (config) => {
      const { projectRoot, platformProjectRoot } = config.modRequest;
      await cp(
        path.join(projectRoot, "assets/notification-icon.xml"),
        path.join(platformProjectRoot, "app/src/main/res/drawable/notification_icon.xml"),
      );
      return config;
    },
  ]);

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (app) => withPlugins(app, [withRepository, withIcon]);
