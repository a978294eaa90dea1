import { defineConfig } from '@playwright/test';
import { PHONE, TABLET } from '../support/environment';
import { BROWSER_OPTIONS, createWebServers, PROJECT_DIRECTORY } from '../support/servers';

const VIEWPORTS = {
  tablet: TABLET,
  portrait: { width: TABLET.height, height: TABLET.width },
  phone: PHONE,
};

const themedProjects = Object.entries(VIEWPORTS).flatMap(([name, viewport]) =>
  ['light', 'dark'].map(colorScheme => ({
    name: `${name}-${colorScheme}`,
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  outputDir: `${PROJECT_DIRECTORY}/test-results`,
  globalTeardown: '../support/teardown.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  reporter: 'dot',
  use: { ...BROWSER_OPTIONS, timezoneId: 'Europe/Helsinki' },
  projects: [
    ...themedProjects,
    { name: 'phone-large-text', use: { viewport: PHONE }, metadata: { textScale: 1.3 } },
  ],
  webServer: createWebServers({ hasDemoData: true }),
});
