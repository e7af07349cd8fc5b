import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, PREVIEW_URL } from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

// Chromium scales text only when it emulates a phone.
const LARGE_TEXT_ON_SMALL_PHONE = {
  viewport: { width: 360, height: 740 },
  isMobile: true,
  fontScale: 1.3,
};
const SCREENSHOT_VARIANTS = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'ar-light': { language: 'ar', colorScheme: 'light' },
  'en-dark-large': { language: 'en', colorScheme: 'dark', ...LARGE_TEXT_ON_SMALL_PHONE },
  'ar-dark-large': { language: 'ar', colorScheme: 'dark', ...LARGE_TEXT_ON_SMALL_PHONE },
};

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use,
    })),
  ],
  webServer: {
    command: 'npm run export:preview && npm run dev -- --reset --exported',
    url: `http://127.0.0.1:${API_PORT}/health/live`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    env: {
      API_PORT: String(API_PORT),
      DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql:///rifqa_e2e',
      REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/1',
    },
  },
});
