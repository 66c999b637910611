// Stands for tailwind.css: the app's classes, compiled for the phone as Metro compiles them.
import { execFileSync } from "node:child_process";
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

const css = execFileSync(
  process.execPath,
  ["node_modules/tailwindcss/lib/cli.js", "--input", "src/theme/tailwind.css"],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: "pipe" },
);

injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
