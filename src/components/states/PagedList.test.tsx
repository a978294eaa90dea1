import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createRefusal } from '../../testing/fakeServer';
import { renderApp } from '../../testing/renderApp';

const ACCOUNT = { id: 'account-1', name: 'Halden Foods', currency: 'EUR', archived: false };

test('a failed filter without cached rows shows the failure, not an empty list', async () => {
  const listAccounts = ({ query }) =>
    query.archived === 'true' ? createRefusal(503, 'unavailable') : createPage([ACCOUNT]);
  await renderApp({ path: 'accounts', handlers: { 'GET /accounts': listAccounts } });
  await screen.findByText('Halden Foods');

  fireEvent.press(screen.getByLabelText('Archived'));

  expect(await screen.findByText('Couldn’t load accounts')).toBeOnTheScreen();
});
