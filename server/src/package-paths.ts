import { fileURLToPath } from "node:url";

// This file is one folder below server/ both as source and as built, so the same paths serve both.
function inServerFolder(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const MIGRATIONS_FOLDER = inServerFolder("migrations");
export const ASSETS_FOLDER = inServerFolder("assets");
export const WEB_APP_FOLDER = inServerFolder("../dist/web");
export const DEMO_BAR_SCRIPT = inServerFolder("dist/demo-bar.js");
