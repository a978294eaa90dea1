import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../testing/fakeServer';
import { renderApp } from '../../testing/renderApp';

const DOCUMENT_HTML = '<h1>Invoice</h1>';
const LINK_URL = 'https://millrace.example/invoice-links/token';
const INVOICE = {
  id: 'invoice-1',
  accountName: 'Halden Foods',
  number: '2027/0001',
  status: 'sent',
  issueDate: '2027-01-11',
  dueDate: '2027-01-25',
  currency: 'EUR',
  rateToBase: '1',
  total: '0.00',
  balance: '0.00',
  creditedTotal: '0',
  seller: { name: 'Test Studio' },
  buyer: { name: 'Halden Foods' },
  lines: [],
};

/** Runs an action from the invoice's menu and returns the device's sharing services. */
async function runMenuAction(name) {
  const { device } = await renderApp({
    path: 'invoices/invoice-1',
    handlers: {
      'GET /invoices/invoice-1': INVOICE,
      'GET /invoices/invoice-1/events': { items: [] },
      'GET /invoices/invoice-1/payments': createPage([]),
      'GET /invoices/invoice-1/document': DOCUMENT_HTML,
      'POST /invoices/invoice-1/link': { url: LINK_URL },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Invoice actions' }));
  fireEvent.press(await screen.findByRole('button', { name }));
  return device.sharing;
}

test("printing passes the server's document to the device", async () => {
  const { printHtml } = await runMenuAction('Print');

  await waitFor(() => expect(printHtml).toHaveBeenCalledWith(DOCUMENT_HTML));
});

test('a shared PDF is named after the invoice, without the slash of its number', async () => {
  const { sharePdf } = await runMenuAction('Share PDF');

  await waitFor(() => expect(sharePdf).toHaveBeenCalledWith(DOCUMENT_HTML, 'Invoice-2027-0001'));
});

test('sharing a link passes the new address to the device', async () => {
  const { shareLink } = await runMenuAction('Share link');

  await waitFor(() => expect(shareLink).toHaveBeenCalledWith(LINK_URL, 'Invoice 2027/0001'));
});
