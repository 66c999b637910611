const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

const TESTS = ["test/**", "e2e/**", "*/test/**"];

/** Each layer of the app, with the layers above it, which it may not import. */
const ABOVE = {
  "src/components": ["app", "src/providers"],
  "src/hooks": ["app", "src/providers", "src/components"],
  "src/store": ["app", "src/providers", "src/components", "src/hooks"],
  "src/services": ["app", "src/providers", "src/components", "src/hooks", "src/store"],
  app: ["server", "demo-bar"],
  src: ["server", "demo-bar"],
  "server/src": ["app", "src"],
  domain: ["app", "src", "server"],
};

const NATIVE_MODULES =
  "^(expo-(constants|crypto|file-system|font|haptics|image-manipulator|image-picker|localization|location|print|secure-store|sharing|splash-screen|system-ui)|@notifee/|@react-native-(async-storage|community)/)";

module.exports = defineConfig([
  {
    ignores: [
      "**/dist",
      ".expo",
      "android",
      "ios",
      "data",
      "demo-data",
      "test-results",
      "playwright-report",
    ],
  },
  expo,
  prettier,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      // tsc checks these, and far faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        { zones: Object.entries(ABOVE).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["domain/src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^(?!\\.|zod$)", message: "The domain does no I/O and needs only zod." },
          ],
        },
      ],
    },
  },
  {
    files: ["app/**", "src/**"],
    ignores: ["src/services/device/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: NATIVE_MODULES, message: "Only services/device touches a native module." },
            {
              regex: "^lucide-react-native$",
              allowTypeImports: true,
              message:
                "Import each icon from lucide-react-native/icons/<name>: the index adds 2.6 MB.",
            },
          ],
        },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "JSXText[value=/\\w/]", message: "Text goes through a translation key." },
        {
          selector:
            "JSXAttribute[name.name='className'] Literal[value=/(^|[ :])-?([mp][lr]-|left-|right-|text-(left|right)|(border|rounded)-[tb]?[lr]\\b)/]",
          message: "Lay out with start and end, so that Arabic and Urdu mirror.",
        },
      ],
    },
  },
]);
