import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createRefusal } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const ACCOUNT = { id: 'account-1', name: 'Halden Foods', currency: 'EUR', archived: false };
const CONTACT = {
  id: 'contact-1',
  accountId: ACCOUNT.id,
  name: 'Ingrid Moen',
  phone: '+358 40 555 0100',
};

function renderAccount(handlers = {}, role = 'manager') {
  return renderApp({
    path: 'accounts/account-1',
    role,
    handlers: {
      'GET /accounts/account-1': ACCOUNT,
      'GET /contacts': createPage([CONTACT]),
      ...handlers,
    },
  });
}

test('an edit sends only the changed field', async () => {
  const { server } = await renderAccount({ 'PATCH /accounts/account-1': ACCOUNT });

  await pressButton('Edit account');
  fireEvent.changeText(screen.getByLabelText('City'), 'Turku');
  await pressButton('Save');

  await screen.findByText('Account saved');
  expect(server.getRequests('PATCH /accounts/account-1')[0].body).toEqual({ city: 'Turku' });
});

test('a refused save keeps what was typed and marks the field', async () => {
  const refusal = createRefusal(400, 'invalid_input', [{ field: 'vatId', message: 'Invalid.' }]);
  await renderAccount({ 'PATCH /accounts/account-1': refusal });

  await pressButton('Edit account');
  fireEvent.changeText(screen.getByLabelText('VAT ID'), 'FI1');
  await pressButton('Save');

  expect(await screen.findByText('Check this value.')).toBeOnTheScreen();
  expect(screen.getByLabelText('VAT ID')).toHaveDisplayValue('FI1');
});

test('closing a changed form asks before discarding', async () => {
  await renderAccount();

  await pressButton('Edit account');
  fireEvent.changeText(screen.getByLabelText('City'), 'Turku');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("the call button dials the contact's number", async () => {
  const { device } = await renderAccount();

  await pressButton('Call Ingrid Moen');

  expect(device.sharing.openUrl).toHaveBeenCalledWith('tel:+358405550100');
});

test('a project member cannot edit an account', async () => {
  await renderAccount({}, 'member');

  await screen.findByRole('heading', { name: 'Halden Foods' });

  expect(screen.queryByRole('button', { name: 'Edit account' })).toBeNull();
});
