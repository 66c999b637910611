// Metro bundles every file that a library's index names, whether or not anything calls it.
const path = require("node:path");

/**
 * The parts of each library that this app never runs. Only an index names them, so each can be an
 * empty module. Take a part off the list before using it: until then its exports are undefined.
 */
const NEVER_RUN = {
  // The sheet alone uses these two, for a pan and a spring or timed slide.
  "react-native-gesture-handler": [
    "components/(GestureButtons|Pressable|Pressable/index|Text|touchables/index|Touchable/Touchable)",
  ],
  "react-native-reanimated": [
    "animation/(clamp|decay/index)",
    "component/PerformanceMonitor",
    "hook/use(AnimatedSensor|AnimatedKeyboard|FrameCallback)",
    "layoutReanimation/default(Animations|Transitions)/index",
    "screenTransition/index",
  ],
  "react-native-svg": ["xml", "elements/filters/\\w+"],
  zod: [
    "locales/index",
    "core/(compile|serialize|json-schema-generator)",
    "classic/(from-json-schema|deserialize)",
  ],
};

const LEFT_OUT = Object.entries(NEVER_RUN).map(
  ([library, parts]) => new RegExp(`/node_modules/${library}/.+/(${parts.join("|")})\\.[a-z.]+$`),
);

/** Called only under `__DEV__`, and brings semver with it. */
const VERSION_CHECK = "react-native-reanimated/scripts/validate-worklets-version";

function isNeverRun(file) {
  return LEFT_OUT.some((pattern) => pattern.test(file.replaceAll(path.sep, "/")));
}

/** @type {import("expo/metro-config").MetroConfig["resolver"]["resolveRequest"]} */
function slimResolver(context, name, platform) {
  if (name === VERSION_CHECK && !context.dev) return { type: "empty" };
  // Both builds of react-hook-form would come in: ours by `import`, and its resolvers' by `require`.
  const isESMImport = context.isESMImport || name === "react-hook-form";
  const resolved = context.resolveRequest({ ...context, isESMImport }, name, platform);
  return isNeverRun(resolved.filePath ?? "") ? { type: "empty" } : resolved;
}

module.exports = { isNeverRun, slimResolver };
