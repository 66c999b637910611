import { defaultExclude, defineProject } from "vitest/config";

export default defineProject({
  // Tests lie outside tsconfig.json, and some declare modules of their own.
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    name: "server",
    exclude: [
      ...defaultExclude,
      ...(process.env.TEST_DATABASE_URL ? [] : ["**/*.postgres.test.ts"]),
    ],
    // Vitest does not pass --mode on to a project that has its own file.
    env: process.argv.includes("soak") ? { MODE: "soak" } : {},
    // Lets the files that one worker runs share a PGlite, which takes seconds to start.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
