import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

// Not 8082, so the tests can run beside `npm run dev`.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 8083;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function findChromium(): string {
  try {
    return process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
  } catch {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testMatch: 'e2e/*.spec.ts' },
    {
      name: 'screens',
      testMatch: 'e2e/screens/*.spec.ts',
      // Spins and sheets then reach their final state sooner.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'screenshots', testMatch: 'readmeScreenshots.ts', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: {
    command: `npm run serve:preview -- --port ${PREVIEW_PORT}`,
    // Responds once the bundle is built.
    url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=false`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
