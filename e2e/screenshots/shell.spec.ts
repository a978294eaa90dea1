import { createWorkspace, generateEmail, waitForMail } from '../support/api';
import { fillField, openApp, tapButton } from '../support/app';
import { defineScene, goOffline } from './scene';
import { failRequests } from './steps';

async function enterInvitationCode(page) {
  const email = generateEmail();
  await (await createWorkspace()).post('/invitations', { email, role: 'sales' });
  const [, code] = (await waitForMail(email)).text.match(/\/invitations\/([\w-]+)/);
  await fillField(page, 'Invitation code', code);
}

/** Opens Pending changes with an offline edit of an account that was deleted meanwhile. */
async function openRefusedChange(page) {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, manager, `/accounts/${account.id}`);
  await tapButton(page, 'Edit account');
  await goOffline(page);
  await manager.delete(`/accounts/${account.id}`);
  await fillField(page, 'City', 'Turku');
  await tapButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.context().setOffline(false);
  await tapButton(page, /couldn’t be saved/);
}

defineScene('sign-in', '/', [], 'signedOut');
defineScene('sign-in-invalid', '/', ['Sign in'], 'signedOut');
defineScene('create-workspace', '/', ['Create a workspace'], 'signedOut');
defineScene('invitation', '/', ['I have an invitation'], 'signedOut');
defineScene('invitation-join', '/invitations', [enterInvitationCode, 'Continue'], 'signedOut');
defineScene('forgot-password', '/', ['Forgot password'], 'signedOut');

defineScene('accounts', '/accounts');
defineScene('accounts-empty', '/accounts', [], 'newManager');
defineScene('accounts-failed', '/accounts', [failRequests('/accounts')]);
defineScene('accounts-offline', '/accounts', [goOffline]);
defineScene('contacts', '/accounts', ['Contacts']);
defineScene('account', '/accounts', ['Halden Foods']);
defineScene('account-as-member', '/accounts', ['Halden Foods'], 'elias');
defineScene('account-form-invalid', '/accounts', ['New account', 'Save']);
defineScene('account-actions', '/accounts', ['Halden Foods', 'Account actions']);
defineScene('account-archive-question', '/accounts', ['Halden Foods', 'Account actions', 'Delete']);
defineScene('contact-as-member', '/accounts', ['Halden Foods', 'Ingrid Moen'], 'elias');
defineScene('contact-form', '/accounts', ['Halden Foods', 'Add contact']);
defineScene('account-picker', '/accounts', ['Halden Foods', 'Add contact', 'Account:']);

defineScene('not-allowed', '/invoices', [], 'elias');
defineScene('removed', '/accounts/00000000-0000-4000-8000-000000000000');
defineScene('pending-changes', '/pending-changes');
defineScene('pending-changes-refused', '/', [openRefusedChange], 'signedOut');
