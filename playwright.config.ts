import { defineConfig } from "@playwright/test";
import { findChromium } from "./tests/e2e/support/chromium";

export default defineConfig({
  testDir: "tests/e2e",
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    // Installing it compiles the whole app again. Files that start the app offline allow it.
    serviceWorkers: "block",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
