import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, findChromium, PREVIEW_PORT } from './e2e/support/environment';

const SCREENSHOT_FILES = 'screenshots/*.screens.ts';

export default defineConfig({
  testDir: 'e2e',
  // Tests share one server, and some of them set its clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
    },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    {
      name: 'light',
      testMatch: SCREENSHOT_FILES,
      use: { colorScheme: 'light', deviceScaleFactor: 2 },
    },
    {
      name: 'dark',
      testMatch: SCREENSHOT_FILES,
      use: { colorScheme: 'dark', deviceScaleFactor: 2 },
    },
    {
      name: 'narrow',
      testMatch: SCREENSHOT_FILES,
      use: { viewport: { width: 320, height: 693 }, deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'poetry -C server run python -m dev --scratch',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `http-server dev/dist -a 127.0.0.1 -p ${PREVIEW_PORT} --silent`,
      port: PREVIEW_PORT,
    },
  ],
});
