// Generates android/ or ios/ from app.config.ts: `node scripts/prebuild.mjs android`.
import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

const [platform = "all"] = process.argv.slice(2);
const manifest = readFileSync("package.json");
const { status } = spawnSync(
  process.execPath,
  ["node_modules/expo/bin/cli", "prebuild", "--no-install", "--no-clean", "--platform", platform],
  { stdio: "inherit" },
);
// Expo adds itself and React Native to `dependencies`, which would install them with the server.
writeFileSync("package.json", manifest);
process.exit(status ?? 1);
