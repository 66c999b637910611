import { fileURLToPath } from "node:url";
import { defineProject } from "vitest/config";

export default defineProject({
  resolve: { alias: { "@": fileURLToPath(new URL("../../src", import.meta.url)) } },
  test: {
    name: "services",
    // Vitest does not pass `--mode` on to a project that has its own file.
    env: process.argv.includes("soak") ? { MODE: "soak" } : {},
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
