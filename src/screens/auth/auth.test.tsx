import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSession, SERVER_URL } from '../../testing/fakeDevice';
import { createRefusal } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const INVITATION = { workspaceName: 'Test Studio', email: 'noor@firm.example', role: 'member' };

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function openInvitationLink(code, handlers = {}) {
  return renderApp({
    isSignedIn: false,
    path: `invitations?server=https%3A%2F%2Fother.example&code=${code}`,
    handlers,
  });
}

test('a refused sign-in shows the reason and keeps the address', async () => {
  await renderApp({
    isSignedIn: false,
    handlers: { 'POST /auth/login': createRefusal(401, 'invalid_credentials') },
  });

  await fillField('E-mail', 'maria@firm.example');
  await fillField('Password', 'incorrect');
  await pressButton('Sign in');

  expect(await screen.findByText('The e-mail address or password is wrong.')).toBeTruthy();
  expect(screen.getByDisplayValue('maria@firm.example')).toBeTruthy();
});

test('an address without a Millrace server is not stored', async () => {
  const { device } = await renderApp({
    isSignedIn: false,
    handlers: { 'GET /auth/options': '<html></html>' },
  });

  await pressButton(`Server: ${new URL(SERVER_URL).host}`);
  await fillField('Server address', 'www.firm.example');
  await pressButton('Connect');

  expect(await screen.findByText(/No Millrace server answered/)).toBeTruthy();
  expect(device.storage.items.has('preferences')).toBe(false);
});

test('an invitation link names its host and sends nothing before confirmation', async () => {
  const { server } = await openInvitationLink('AAAA-AAAA-AAAA');

  expect(await screen.findByText('Connect to other.example?')).toBeTruthy();
  expect(server.requests).toEqual([]);
});

test('a wrong invitation code shows its message once', async () => {
  const refusal = createRefusal(400, 'invalid_code', [{ field: 'code', message: 'Unknown code.' }]);
  await openInvitationLink('CCCC-CCCC-CCCC', { 'POST /auth/invitations/lookup': refusal });

  await pressButton('Continue');

  expect(await screen.findAllByText('This code is wrong, used or expired.')).toHaveLength(1);
});

test('accepting a linked invitation stores a session of the linked server', async () => {
  const { device } = await openInvitationLink('BBBB-BBBB-BBBB', {
    'POST /auth/invitations/lookup': INVITATION,
    'POST /auth/invitations/accept': createSession('member'),
  });

  await pressButton('Continue');
  await fillField('Your name', 'Noor Haddad');
  await fillField('Password', 'a long enough password');
  await pressButton('Join workspace');

  await waitFor(() =>
    expect(device.storage.items.get('session')).toContain('https://other.example'),
  );
});
