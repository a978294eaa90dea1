import path from 'node:path';
import { findChromium } from '../../server/src/documents/chromium.ts';
import { API_PORT, DATABASE_URL, PREVIEW_PORT, PREVIEW_URL } from './environment';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const BROWSER_OPTIONS = {
  baseURL: PREVIEW_URL,
  hasTouch: true,
  locale: 'en-US',
  actionTimeout: 15_000,
  launchOptions: { executablePath: findChromium(process.env.CHROMIUM_PATH) },
};

/** The development server on a database of its own, and a build of the preview. */
export function createWebServers({ hasDemoData }) {
  const outputOption = '--outDir ../../.cache/e2e';
  return [
    {
      command: `tsx dev/server/main.ts --reset ${hasDemoData ? '' : '--skip-demo'}`,
      cwd: PROJECT_DIRECTORY,
      url: `http://127.0.0.1:${API_PORT}/health`,
      env: { PORT: API_PORT, DATABASE_URL, LOG_LEVEL: 'silent' },
      timeout: 300_000,
    },
    {
      command: `vite build dev/preview ${outputOption} --emptyOutDir --logLevel error && vite preview dev/preview ${outputOption}`,
      cwd: PROJECT_DIRECTORY,
      url: PREVIEW_URL,
      env: { PORT: API_PORT, PREVIEW_PORT },
      timeout: 300_000,
    },
  ];
}
