// Expo generates the Android and iOS projects here, in a scratch folder. That needs neither SDK.
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { devDependencies } from "../../../package.json";
import { TRANSLATIONS } from "../../../src/i18n/translations";

/** notifee's Android core comes compiled. These are from the manifest in its source, at this version. */
const NOTIFEE_CORE = {
  version: "9.1.8",
  permissions: [
    ...[
      "ACCESS_NETWORK_STATE",
      "ACCESS_NOTIFICATION_POLICY",
      "FOREGROUND_SERVICE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ].map((name) => ({ name })),
    { name: "BROADCAST_CLOSE_SYSTEM_DIALOGS", upTo: "30" },
  ],
};

const project = mkdtempSync(join(tmpdir(), "native-projects-"));
const read = (path: string) => readFileSync(resolve(project, path), "utf8");
const run = (command: string, cwd = ".") =>
  execFileSync(process.execPath, command.split(" "), {
    cwd,
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  }).toString();

function linkedLibraries(platform: string): string[] {
  const ask = (question: string) =>
    JSON.parse(run(`node_modules/expo/bin/autolinking ${question} --platform ${platform} --json`));
  return [
    ...ask("resolve").modules.map(({ packageName }) => packageName),
    ...Object.keys(ask("react-native-config").dependencies),
  ];
}

function permissionsIn(manifestPath: string) {
  return (read(manifestPath).match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
    name: /android:name="(?:android\.permission\.)?(.+?)"/.exec(tag)[1],
    upTo: /maxSdkVersion="(\d+)"/.exec(tag)?.[1],
    removed: tag.includes('tools:node="remove"'),
  }));
}

let linked: Record<string, string[]>;

beforeAll(() => {
  for (const path of ["package.json", "app.config.ts", "tsconfig.json", "assets", "scripts", "src"])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  run("scripts/prebuild.mjs", project);
  linked = { android: linkedLibraries("android"), ios: linkedLibraries("ios") };
});
afterAll(() => rmSync(project, { recursive: true }));

test("generating them leaves package.json as it was", () => {
  expect(read("package.json")).toBe(read(resolve("package.json")));
});

test.each(["android", "ios"])("every library with %s code is linked", (platform) => {
  const native = Object.keys(devDependencies).filter(
    (name) => name !== "jest-expo" && existsSync(`node_modules/${name}/${platform}`),
  );
  expect(native).toContain("@notifee/react-native");
  expect(native.filter((name) => !linked[platform].includes(name))).toEqual([]);
});

test("Android asks for exactly these permissions, the libraries' own merged in", () => {
  const fromLibraries = linked.android
    .map((name) => resolve("node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap(permissionsIn);
  const ours = permissionsIn("android/app/src/main/AndroidManifest.xml");
  const merged = new Map(
    [...NOTIFEE_CORE.permissions, ...fromLibraries, ...ours].map((entry) => [entry.name, entry]),
  );
  const asked = [...merged.values()]
    .filter(({ removed }) => !removed)
    .map(({ name, upTo }) => (upTo ? `${name} up to API ${upTo}` : name));

  expect(JSON.parse(read("node_modules/@notifee/react-native/package.json")).version).toBe(
    NOTIFEE_CORE.version,
  );
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "BROADCAST_CLOSE_SYSTEM_DIALOGS up to API 30",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
    "WAKE_LOCK",
    "WRITE_EXTERNAL_STORAGE up to API 28",
  ]);
});

test("iOS asks for the camera and for location in use, and does nothing in the background", () => {
  const plist = read("ios/DriverShifts/Info.plist");
  expect(plist.match(/\w+UsageDescription\w*|UIBackgroundModes/g)).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ]);
  expect(read("ios/DriverShifts.xcodeproj/project.pbxproj")).toContain(
    "Strip Local Network Keys for Release",
  );
  expect(read("ios/DriverShifts/DriverShifts.entitlements")).not.toContain("<key>");
});

test.each(LANGUAGES)("the system names the app, and iOS words its prompts, in %s", (language) => {
  const { appName, cameraPrompt, locationPrompt } = TRANSLATIONS[language]().system;
  expect(
    read(`ios/DriverShifts/Supporting/${language}.lproj/InfoPlist.strings`).split("\n"),
  ).toEqual([
    `"CFBundleDisplayName" = "${appName}";`,
    `"NSCameraUsageDescription" = "${cameraPrompt}";`,
    `"NSLocationWhenInUseUsageDescription" = "${locationPrompt}";`,
  ]);
  expect(read(`android/app/src/main/res/values-b+${language}/strings.xml`)).toContain(appName);
});

test("Android gets notifee's repository and the notification icon", () => {
  const [{ url }] = JSON.parse(
    /^android\.extraMavenRepos=(.+)/m.exec(read("android/gradle.properties"))[1],
  );
  expect(existsSync(new URL(`${url}/app/notifee/core/maven-metadata.xml`))).toBe(true);
  expect(read("android/app/src/main/res/drawable/notification_icon.xml")).toContain("<vector");
});

test("the picker still gives the camera a file in the folder from which the app recovers photos", () => {
  const source = "node_modules/expo-image-picker/android/src/main/java/expo/modules/imagepicker";
  expect(read(resolve(source, "ImagePickerConstants.kt"))).toContain(
    'CACHE_DIR_NAME = "ImagePicker"',
  );
});

test("Android's store may grow past its usual 6 MB", () => {
  expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=100$/m);
});

test("plain http is for Android's development build, and for a LAN on iOS", () => {
  expect(read("android/app/src/debug/AndroidManifest.xml")).toContain(
    'usesCleartextTraffic="true"',
  );
  expect(read("android/app/src/main/AndroidManifest.xml")).not.toContain("usesCleartextTraffic");
  expect(read("ios/DriverShifts/Info.plist")).toMatch(
    /ArbitraryLoads<\/key>\s*<false\/>\s*<key>NSAllowsLocalNetworking<\/key>\s*<true/,
  );
});

test.each(["", "http://192.168.1.20:3000"])(
  "a release is not bundled with %j as the server",
  (url) => {
    Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: url });
    expect(() =>
      run(
        "node_modules/expo/bin/cli export:embed --platform android --dev false --bundle-output dist/refused.bundle",
      ),
    ).toThrow("A release build needs EXPO_PUBLIC_SERVER_URL");
  },
);
