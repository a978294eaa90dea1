import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createRefusal, NO_RESPONSE } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const MEMBER = {
  id: 'member-2',
  name: 'Elias Varga',
  email: 'elias@firm.example',
  role: 'member',
  jobTitle: null,
  billRate: '80.00',
  hourlyCost: null,
  hoursPerDay: '8',
  active: true,
};

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('a project member who opens the company settings is not allowed', async () => {
  await renderApp({ path: 'settings/company', role: 'member' });

  expect(await screen.findByText('Not allowed')).toBeTruthy();
});

test('a changed rate can reprice time from a date', async () => {
  const { server } = await renderApp({
    path: 'settings/members',
    handlers: {
      'GET /members': createPage([MEMBER]),
      'GET /invitations': createPage([]),
      'PATCH /members/member-2': MEMBER,
      'POST /time-entries/reprice': { updatedCount: 2 },
    },
  });

  await pressButton(/^Elias Varga/);
  await fillField('Bill rate', '100');
  await pressButton(/^Reprice uninvoiced time from/);
  await pressButton('Today');
  await pressButton('Save');

  expect(await screen.findByText('Saved, and 2 time entries repriced')).toBeTruthy();
  expect(server.getRequests('PATCH /members/member-2')[0].body).toEqual({ billRate: '100' });
});

test('an incorrect current password is named as the reason', async () => {
  const refusal = createRefusal(400, 'invalid_input', [{ field: 'currentPassword' }]);
  await renderApp({ path: 'settings/security', handlers: { 'POST /auth/password': refusal } });

  await pressButton(/^Change password/);
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'a long enough password');
  await pressButton('Save');

  expect(await screen.findByText('That isn’t your current password.')).toBeTruthy();
});

test('signing out without a server removes the token', async () => {
  const { device } = await renderApp({
    path: 'settings',
    handlers: { 'POST /auth/logout': NO_RESPONSE },
  });

  await pressButton(/^Sign out, /);
  fireEvent.press(await screen.findByLabelText('Sign out'));

  expect(await screen.findByText('Welcome back.')).toBeTruthy();
  expect(device.secureStorage.items.size).toBe(0);
});
