import { API_URL } from '../support/environment';
import { defineScene, goOffline } from './scene';

async function failAccountRequests(page) {
  await page.route(`${API_URL}/accounts?*archived=true*`, route => route.abort());
}

defineScene('sign-in', '/', [], 'signedOut');
defineScene('sign-in-invalid', '/', ['Sign in'], 'signedOut');
defineScene('create-workspace', '/', ['Create a workspace'], 'signedOut');
defineScene('invitation', '/', ['I have an invitation'], 'signedOut');
defineScene('forgot-password', '/', ['Forgot password'], 'signedOut');

defineScene('accounts', '/accounts');
defineScene('accounts-empty', '/accounts', [], 'newManager');
defineScene('accounts-failed', '/accounts', [failAccountRequests, 'Archived']);
defineScene('accounts-offline', '/accounts', [goOffline]);
defineScene('contacts', '/accounts', ['Contacts']);
defineScene('account', '/accounts', ['Halden Foods']);
defineScene('account-form-invalid', '/accounts', ['New account', 'Save']);
defineScene('account-actions', '/accounts', ['Halden Foods', 'Account actions']);
defineScene('account-archive-question', '/accounts', ['Halden Foods', 'Account actions', 'Delete']);
defineScene('account-picker', '/accounts', ['Halden Foods', 'Add contact', 'Account:']);

defineScene('not-allowed', '/invoices', [], 'elias');
defineScene('removed', '/accounts/00000000-0000-4000-8000-000000000000');
defineScene('pending-changes', '/pending-changes');
