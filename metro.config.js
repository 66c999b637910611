const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { slimResolver } = require("./scripts/slim-resolver");

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = slimResolver;
// The address is compiled in, and Metro's cache would otherwise keep an earlier one.
config.cacheVersion += serverUrl;

config.transformer.getTransformOptions = async (_entries, { dev, platform }) => {
  // `expo export` only proves that the bundles build: nothing installs them on a phone.
  const isRelease = !dev && platform !== "web" && !process.argv.includes("export");
  if (isRelease && !serverUrl.startsWith("https://"))
    throw new Error("A release build needs EXPO_PUBLIC_SERVER_URL, starting with https://.");
  return {
    transform: {
      // Expo's own import transform gives every export a getter, which is half a megabyte of bytecode.
      experimentalImportSupport: false,
      // A module runs when it is first used, so the first screen does not wait for the others.
      inlineRequires: true,
    },
  };
};

module.exports = withNativeWind(config, {
  input: "src/theme/tailwind.css",
  configPath: "tailwind.config.ts",
  inlineRem: 16,
});
