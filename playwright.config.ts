import { defineConfig } from '@playwright/test';
import { TABLET } from './e2e/support/environment';
import { BROWSER_OPTIONS, createWebServers } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  globalTeardown: './e2e/support/teardown.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...BROWSER_OPTIONS, viewport: TABLET, timezoneId: 'UTC', screenshot: 'only-on-failure' },
  webServer: createWebServers({ hasDemoData: false }),
});
