import { defineConfig } from "rolldown";

export default defineConfig([
  {
    input: { cli: "server/src/cli/main.ts", "stand-in": "server/src/stand-in/main.ts" },
    platform: "node",
    tsconfig: "server/tsconfig.json",
    // Every package but the domain, which is not published, and the compiler's decorator helpers.
    external: /^(?!@driver-shifts\/|@oxc-project\/|[A-Za-z]:)[@a-z]/,
    output: {
      dir: "server/dist",
      cleanDir: true,
      entryFileNames: "[name].mjs",
      chunkFileNames: "[name]-[hash].mjs",
    },
  },
  {
    input: "demo-bar/main.ts",
    platform: "browser",
    output: { file: "server/dist/demo-bar.js", minify: true },
  },
]);
