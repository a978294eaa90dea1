import { API_URL, PREVIEW_URL } from '../support/environment';

const NAME_SUFFIX = ' of the Nordic and Baltic Wholesale Cooperative Association';
const NAME_KEY_PATTERN =
  /^(name|title|supplier|description|(account|project|member|author|assignee|submitter)Name|taskTitle)$/;

export function fillField(label, text) {
  return page => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export function scrollToText(text) {
  return page =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
      .evaluate(element => element.scrollIntoView());
}

async function reloadWithoutCache(page) {
  const url = page.url();
  await page.goto(`${PREVIEW_URL}/blank.txt`);
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => !key.startsWith('session'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.goto(url);
}

/** Reloads the screen with every API request under `pathPrefix` failing. */
export function failRequests(pathPrefix) {
  return async page => {
    await page.route(
      url => url.href.startsWith(API_URL + pathPrefix),
      route => route.abort(),
    );
    await reloadWithoutCache(page);
    await page.getByRole('button', { name: 'Try again' }).first().waitFor({ timeout: 30_000 });
  };
}

/** Reloads the screen with a long suffix on every name in the API's responses. */
export async function lengthenNames(page) {
  await page.route(`${API_URL}/**`, async route => {
    if (route.request().method() !== 'GET' || route.request().url().includes('/files/')) {
      await route.fallback();
      return;
    }
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      value && typeof value === 'string' && NAME_KEY_PATTERN.test(key)
        ? value + NAME_SUFFIX
        : value,
    );
    await route.fulfill({ response, json });
  });
  await reloadWithoutCache(page);
}
