import { createWorkspace, generateEmail } from '../support/api';
import { openApp } from '../support/app';
import { defineScene, goOffline } from './scene';
import { fillField } from './steps';

const LONG_NAME = 'Nordic Association of Independent Bakeries and Confectioners, Helsinki branch';

async function openPendingInvitation(page) {
  const manager = await createWorkspace();
  await manager.post('/invitations', { email: generateEmail(), role: 'sales' });
  await openApp(page, manager, '/settings/members');
}

async function openPendingChanges(page) {
  await page
    .getByRole('button', { name: /^Offline/ })
    .first()
    .tap();
}

defineScene('server-address', '/', ['Server:'], 'signedOut');
defineScene(
  'invitation-wrong-code',
  '/invitations',
  [fillField('Invitation code', 'ABCD-EFGH-JKMN'), 'Continue'],
  'signedOut',
);
defineScene(
  'password-reset',
  '/reset-password',
  [fillField('E-mail', generateEmail()), 'Send code'],
  'signedOut',
);

defineScene('settings', '/settings');
defineScene('settings-as-member', '/settings', [], 'elias');
defineScene('settings-sign-out', '/settings', ['Sign out, ']);
defineScene('settings-profile-form', '/settings/profile', ['Edit your details']);
defineScene('settings-security', '/settings/security', [], 'newManager');
defineScene('settings-sign-in-deletion', '/settings/security', ['Delete my sign-in'], 'elias');
defineScene('settings-password-invalid', '/settings/security', ['Change password', 'Save']);

defineScene('settings-company', '/settings/company');
defineScene('settings-company-empty', '/settings/company', [], 'newManager');
defineScene('settings-company-form', '/settings/company', ['Edit company details']);
defineScene('settings-invoicing-form', '/settings/company', ['Edit invoicing']);
defineScene('settings-currency-form', '/settings/company', ['Edit currency']);
defineScene('settings-workspace-deletion', '/settings/company', ['Delete workspace']);

defineScene('settings-members', '/settings/members');
defineScene('settings-invitation-form', '/settings/members', ['Invite', 'Send invitation']);
defineScene('settings-invited', '/', [openPendingInvitation], 'signedOut');
defineScene('settings-repricing', '/settings/members', [
  'Actions for Elias',
  'Edit role',
  fillField('Bill rate', '120'),
]);
defineScene('settings-member-form', '/settings/members', ['Actions for Elias', 'Edit role']);
defineScene('settings-deactivation', '/settings/members', ['Actions for Jonas', 'Deactivate']);

defineScene('settings-integrations', '/settings/integrations');
defineScene('settings-integrations-no-match', '/settings/integrations', [
  fillField('Search apps', 'Abacus 9000'),
]);
defineScene('settings-reminders', '/settings/reminders');
defineScene('settings-not-allowed', '/settings/members', [], 'elias');
defineScene('settings-export', '/settings/export');

const ACCOUNT_CREATION_STEPS = [
  'New account',
  fillField('Name', LONG_NAME),
  'Save',
  openPendingChanges,
];
defineScene('pending-changes-waiting', '/accounts', [goOffline, ...ACCOUNT_CREATION_STEPS]);
