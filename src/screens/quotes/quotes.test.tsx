import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const DOCUMENT_HTML = '<h1>Quote</h1>';
const QUOTE = {
  id: 'quote-1',
  number: 'Q-0001',
  accountName: 'Halden Foods',
  dealTitle: 'Loyalty programme',
  revision: 1,
  validUntil: '2199-01-01',
  submitterName: 'Sam Sales',
  currency: 'EUR',
  total: '0.00',
  seller: { name: 'Test Studio' },
  buyer: { name: 'Halden Foods' },
  lines: [],
};

function openQuote(status, role = 'manager') {
  return renderApp({
    path: 'quotes/quote-1',
    role,
    handlers: {
      'GET /quotes/quote-1': { ...QUOTE, status },
      'GET /quotes/quote-1/document': DOCUMENT_HTML,
    },
  });
}

test('rejecting without a comment asks for one', async () => {
  await openQuote('pending');

  await pressButton('Reject');

  expect(await screen.findByText('Say what should change.')).toBeOnTheScreen();
});

test('a salesperson is not offered the approval of a pending quote', async () => {
  await openQuote('pending', 'sales');

  await screen.findByText('Waiting for a manager');

  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a pending quote cannot be printed', async () => {
  await openQuote('pending');

  await pressButton('Quote actions');

  expect(await screen.findByRole('button', { name: 'Print' })).toBeDisabled();
});

test("printing an approved quote passes the server's document to the device", async () => {
  const { device } = await openQuote('approved');

  await pressButton('Quote actions');
  await pressButton('Print');

  await waitFor(() => expect(device.sharing.printHtml).toHaveBeenCalledWith(DOCUMENT_HTML));
});
