// Under Jest, the phone's code runs as Android and as iOS, with only the native modules faked.

/** Published only as ES modules or as source. */
const UNBUILT = [
  "@?expo",
  "@?react-native",
  "@formatjs",
  "@gorhom",
  "@rn-primitives",
  "p-limit",
  "standard-navigation",
  "uqr",
  "yocto-queue",
];

function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    testMatch: ["<rootDir>/test/native/*.test.ts", `<rootDir>/test/native/${platform}/*.test.ts`],
    resolver: "<rootDir>/test/native/support/resolver.js",
    setupFiles: ["<rootDir>/test/native/fakes/install.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/new-phone.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNBUILT.join("|")})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/native/support/styles.ts",
      "^lucide-react-native/icons/(.*)":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    // A test can move the clock on, and real sockets still answer.
    fakeTimers: {
      advanceTimers: true,
      doNotFake: ["Intl", "nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    phone("android"),
    phone("ios"),
    { displayName: "build", roots: ["<rootDir>/test/native/build"] },
  ],
};
