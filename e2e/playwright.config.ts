import { defineConfig } from "@playwright/test";
import { findBrowser, LOOPBACK_ONLY } from "../scripts/find-browser";
import { LANDSCAPE, OUTCROP } from "./support/places";

export default defineConfig({
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  webServer: {
    command: "npm start -- --port 0",
    cwd: "..",
    // With these Expo opens no browser, watches no file and downloads no debugger.
    env: { BROWSER: "none", CI: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    wait: { stdout: /(?<npm_start_url>http:\/\/localhost:\d+)\D/ },
    timeout: 180_000,
  },
  use: {
    launchOptions: { executablePath: findBrowser(), args: LOOPBACK_ONLY },
    actionTimeout: 20_000,
    viewport: LANDSCAPE,
    geolocation: OUTCROP,
    permissions: ["geolocation", "camera"],
    timezoneId: "America/Denver",
    locale: "en-GB",
    screenshot: "only-on-failure",
  },
});
