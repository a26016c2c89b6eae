import { defineConfig } from "@playwright/test";
import { CHROMIUM } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  outputDir: process.env.E2E_OUTPUT_DIR ?? "test-results",
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: "America/Vancouver",
    locale: "en-CA",
    actionTimeout: 20_000,
    // Tests of the offline start allow it; elsewhere it would hide requests from `page.route`.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    launchOptions: CHROMIUM,
  },
});
