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
