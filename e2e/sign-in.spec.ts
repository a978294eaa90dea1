import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createWorkspace, generateEmail, waitForMail } from './support/api';
import {
  chooseOption,
  fillField,
  getButton,
  getVisibleText,
  openApp,
  tapButton,
} from './support/app';
import { PREVIEW_URL } from './support/environment';

async function receiveCode(email) {
  return (await waitForMail(email)).text.match(/^\w{4}-\w{4}-\w{4}$/m)[0];
}

async function signOut(page) {
  await tapButton(page, /^Sign out, /);
  await tapButton(page, 'Sign out');
}

async function signIn(page, email, password) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Sign in');
}

test('a new manager signs up, signs out and signs in again', async ({ page }) => {
  const email = generateEmail();
  const password = randomUUID();
  await page.goto(PREVIEW_URL);

  await tapButton(page, 'Create a workspace');
  await fillField(page, 'Company name', 'Fjord Works');
  await fillField(page, 'Your name', 'Maria Manager');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Create workspace');
  await tapButton(page, 'Your profile');
  await signOut(page);
  await signIn(page, email, password);

  await expect(getButton(page, 'Your profile')).toBeVisible();
});

test('a colleague joins with the mailed code and has the invited role', async ({ page }) => {
  const email = generateEmail();
  await openApp(page, await createWorkspace(), '/settings/members');

  await tapButton(page, 'Invite');
  await fillField(page, 'E-mail', email);
  await chooseOption(page, 'Role', 'Finance user');
  await tapButton(page, 'Send invitation');
  await expect(page.getByText(/^Finance user · Valid until/)).toBeVisible();
  await signOut(page);
  await tapButton(page, 'I have an invitation');
  await fillField(page, 'Invitation code', await receiveCode(email));
  await tapButton(page, 'Continue');
  await fillField(page, 'Your name', 'Helmi Aalto');
  await fillField(page, 'Password', randomUUID());
  await tapButton(page, 'Join workspace');
  await tapButton(page, 'Your profile');

  await expect(getVisibleText(page, 'Finance user')).toBeVisible();
});

test('a member resets a forgotten password with the mailed code', async ({ page }) => {
  const { member } = await createWorkspace();
  await page.goto(PREVIEW_URL);

  await fillField(page, 'E-mail', member.email);
  await tapButton(page, 'Forgot password?');
  await tapButton(page, 'Send code');
  await fillField(page, 'Code', await receiveCode(member.email));
  await fillField(page, 'New password', randomUUID());
  await tapButton(page, 'Set password and sign in');

  await expect(getButton(page, 'Your profile')).toBeVisible();
});
