import { API_URL, PREVIEW_URL } from './environment';

/** Opens the app at `path`, as a device on which `user` has signed in. */
export async function openApp(page, user, path = '/') {
  const { token, member, workspace } = user;
  await page.goto(`${PREVIEW_URL}/blank.txt`);
  await page.evaluate(items => Object.assign(localStorage, items), {
    sessionToken: token,
    session: JSON.stringify({ serverUrl: API_URL, member, workspace }),
  });
  await page.goto(PREVIEW_URL + path);
}

/** Matches the whole accessible name, unless `name` is a regular expression. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope, name) {
  return getButton(scope, name).last().tap();
}

export function fillField(scope, label, text) {
  return scope.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Opens the picker labelled `label` and chooses `option`. */
export async function chooseOption(page, label, option) {
  await tapButton(page, new RegExp(`^${label}: `));
  await page.getByRole('radio', { name: option, exact: true }).last().tap();
}

/** Text on the top screen; screens beneath it stay mounted but hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function openSection(page, label) {
  return page.getByRole('link', { name: new RegExp(`^${label}`) }).tap();
}
