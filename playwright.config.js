import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./test/e2e/support/chromium.js";

const launchOptions = getChromiumLaunchOptions();
// A test's app is unloaded before V8's optimizing compilers repay their processor time.
launchOptions.args.push("--js-flags=--no-turbofan --no-maglev");

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/buildApp.js",
  // Node runs these sources as they are, so Babel need not transform them.
  build: { external: ["**/server/src/**", "**/domain/**"] },
  fullyParallel: true,
  // This is the longest stage of `npm test`, and one worker would leave a core idle at its end.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: "dot",
  use: {
    actionTimeout: 20_000,
    viewport: { width: 1280, height: 800 },
    // Not the test organization's zone, so that any use of the device's zone shows.
    timezoneId: "Europe/Lisbon",
    locale: "en-US",
    // Precaching the app in every test is slow. Tests that reload offline allow it.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    launchOptions,
  },
});
