import { defineConfig } from '@playwright/test';
import { findChromium } from './server/src/documents/chromium.ts';
import {
  API_PORT,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  TABLET,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  globalTeardown: './e2e/support/teardown.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: TABLET,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(process.env.CHROMIUM_PATH) },
  },
  webServer: [
    {
      command: 'tsx dev/server/main.ts --reset --skip-demo',
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: { PORT: API_PORT, DATABASE_URL, LOG_LEVEL: 'silent' },
      timeout: 120_000,
    },
    {
      command:
        'vite build dev/preview --outDir ../../.cache/e2e --emptyOutDir --logLevel error && vite preview dev/preview --outDir ../../.cache/e2e',
      url: PREVIEW_URL,
      env: { PORT: API_PORT, PREVIEW_PORT },
      timeout: 300_000,
    },
  ],
});
