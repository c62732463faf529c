import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const PREVIEW_URL = "http://localhost:8081";

export default defineConfig({
  // The first page load waits for Metro's cold bundle.
  timeout: 900_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots" },
    { name: "bench", testDir: "test/bench" },
  ],
  webServer: {
    command: "npx expo start dev --port 8081 --no-dev --minify",
    url: PREVIEW_URL,
    timeout: 180_000,
    reuseExistingServer: true,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
