import { chromium, type Browser, type Page } from '@playwright/test';
import { findChromium } from '../../server/src/documents/chromium.ts';
import { TEST_PASSWORD } from '../server/demo/people.ts';

export const API_URL = `http://localhost:${process.env.PORT ?? 4000}`;
export const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT ?? 5173}`;

export const VIEWPORTS = {
  tablet: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
  phone: { width: 390, height: 844 },
};

export interface Device {
  viewport: keyof typeof VIEWPORTS;
  theme: 'light' | 'dark';
  /** The test login; null stays signed out. */
  email: string | null;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(process.env.CHROMIUM_PATH) });
}

async function getStoredSession(email: string): Promise<{ name: string; value: string }[]> {
  const response = await fetch(`${API_URL}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD }),
  });
  const { token, member, workspace } = JSON.parse(await response.text());
  return [
    { name: 'sessionToken', value: token },
    { name: 'session', value: JSON.stringify({ serverUrl: API_URL, member, workspace }) },
  ];
}

/** A page of the running preview that reports the app's console errors. */
export async function openDevice(
  browser: Browser,
  { viewport, theme, email }: Device,
): Promise<Page> {
  const localStorage = email ? await getStoredSession(email) : [];
  const page = await browser.newPage({
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS[viewport],
    colorScheme: theme,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Helsinki',
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
  });
  page.on('pageerror', error => console.error(`Page error: ${error.stack}`));
  page.on('console', message => {
    if (message.type() === 'error' || message.text().includes('unknown or invalid utility')) {
      console.error(`Console: ${message.text()}`);
    }
  });
  return page;
}
