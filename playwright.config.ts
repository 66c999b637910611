import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE } from "./test/support/chromium";
import { INSIDE } from "./test/support/stand-in";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    locale: "en-US",
    // Not Kuwait's, so that any use of the phone's own zone shows.
    timezoneId: "Asia/Dhaka",
    geolocation: { ...INSIDE, accuracy: 12 },
    permissions: ["geolocation", "notifications"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
