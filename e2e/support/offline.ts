import { expect } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './environment';

/** Waits until the device has stored a response for each of `urls`. */
export async function waitForCachedUrls(page, urls) {
  const getMissingUrls = async () => {
    const keys = await page.evaluate(() => Object.keys(localStorage));
    return urls.filter(url => !keys.some(key => key.includes(`["${url}"`)));
  };
  await expect.poll(getMissingUrls, { timeout: 45_000 }).toEqual([]);
}

/** Waits until the device has stored the detail of an invoice, quote or order with `text`. */
export async function waitForStoredDocument(page, text) {
  const readShards = () =>
    page.evaluate(() =>
      Object.keys(localStorage)
        .filter(key => key.includes('|documents/'))
        .map(key => localStorage.getItem(key))
        .join(),
    );
  await expect
    .poll(async () => (await readShards()).includes(text), { timeout: 45_000 })
    .toBe(true);
}

/**
 * Starts the app at `path` without a connection. Unlike `context.setOffline`, this lets the
 * preview's own files load, as those of an installed app do.
 */
export async function restartOffline(page, path) {
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.goto(PREVIEW_URL + path);
}

/** Ends the outage that `restartOffline` began. */
export async function restoreConnection(page) {
  await page.unrouteAll();
  await page.evaluate(() => {
    delete navigator.onLine;
    window.dispatchEvent(new Event('online'));
  });
}
