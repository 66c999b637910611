const NUMBER_DATA = /intl-numberformat.locale-data/;

module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // A phone needs each worklet's source as text too. A browser runs the function itself.
  plugins: api.caller((caller) => caller?.platform === "web")
    ? [["react-native-worklets/plugin", { omitNativeOnlyData: true }]]
    : [],
  // A function, because Metro also loads this for no file at all, which a pattern refuses.
  overrides: [
    { test: (file = "") => NUMBER_DATA.test(file), plugins: ["./scripts/dinar-only.js"] },
  ],
});
