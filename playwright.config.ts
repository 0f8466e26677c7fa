import { defineConfig, type Project } from "@playwright/test";

import { findChromium } from "./dev/scripts/prerequisites";
import { PREVIEW_URL } from "./e2e/support/urls";

function createScreenshotProject(
  locale: string,
  colorScheme: "light" | "dark",
  viewport: { width: number; height: number },
): Project {
  return {
    name: `screenshots-${locale}`,
    testMatch: "*.screenshots.ts",
    use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
  };
}

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

export default defineConfig({
  testDir: "e2e",
  outputDir: ".output/playwright",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: Boolean(process.env.CI),
  // Gestures depend on timing. The report lists a test that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts", use: { locale: "en", viewport: REGULAR_PHONE } },
    createScreenshotProject("en", "light", REGULAR_PHONE),
    createScreenshotProject("de", "dark", REGULAR_PHONE),
    createScreenshotProject("hu", "light", SMALL_PHONE),
  ],
  // With E2E_API_URL and E2E_PREVIEW_URL, the tests use servers that are already running.
  webServer: process.env.E2E_API_URL
    ? undefined
    : {
        command: "tsx dev/scripts/startTestServers.ts",
        url: PREVIEW_URL,
        timeout: 600_000,
        gracefulShutdown: { signal: "SIGINT", timeout: 15_000 },
      },
});
