import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createRefusal } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const LINE = {
  id: 'line-1',
  description: 'Workshop',
  qty: '2',
  unit: 'piece',
  unitPrice: '100',
  vatPct: '24',
  vatExemptionReason: null,
  net: '200.00',
  vat: '48.00',
  timeEntryCount: 0,
};
const INVOICE = {
  id: 'invoice-1',
  accountId: 'account-1',
  accountName: 'Halden Foods',
  number: 'INV-0001',
  status: 'sent',
  issueDate: '2027-01-11',
  dueDate: '2027-01-25',
  overdueDayCount: 0,
  paymentTermDays: 14,
  currency: 'EUR',
  rateToBase: '1',
  net: '200.00',
  vat: '48.00',
  total: '248.00',
  balance: '248.00',
  creditedTotal: '0',
  recurrence: 'none',
  nextRun: null,
  recurrenceEndDate: null,
  seller: { name: 'Test Studio' },
  buyer: { name: 'Halden Foods', billingEmail: 'billing@halden.example' },
  latestMail: null,
  lines: [LINE],
};
const CONTACT = { id: 'contact-1', name: 'Ingrid Moen', email: 'ingrid@halden.example' };
const DRAFT = { number: null, status: 'draft', issueDate: null, dueDate: null };
const SEND_ROUTE = 'POST /invoices/invoice-1/send';
const PAYMENT_ROUTE = 'POST /invoices/invoice-1/payments';

function renderInvoice(fields = {}, handlers = {}, role = 'manager') {
  return renderApp({
    path: 'invoices/invoice-1',
    role,
    handlers: {
      'GET /invoices/invoice-1': { ...INVOICE, ...fields },
      'GET /invoices/invoice-1/events': { items: [] },
      'GET /invoices/invoice-1/payments': createPage([]),
      'GET /contacts': createPage([CONTACT]),
      ...handlers,
    },
  });
}

/** Presses the button `name` and waits until its dialog has loaded the account's contacts. */
async function openMailDialog(name) {
  await pressButton(name);
  await screen.findByRole('button', { name: CONTACT.name });
}

test("sending a draft mails it to the account's billing address by default", async () => {
  const { server } = await renderInvoice(DRAFT, { [SEND_ROUTE]: INVOICE });

  await openMailDialog('Send');
  await pressButton('Send invoice');

  await screen.findByText('Invoice INV-0001 sent');
  expect(server.getRequests(SEND_ROUTE)[0].body).toEqual({
    recipientEmails: ['billing@halden.example'],
  });
});

test('an invalid recipient is named and nothing is sent', async () => {
  const { server } = await renderInvoice(DRAFT);

  await openMailDialog('Send');
  fireEvent.changeText(screen.getByLabelText('To'), 'billing@halden.example, ingrid');
  await pressButton('Send invoice');

  expect(await screen.findByText('“ingrid” isn’t a valid e-mail address.')).toBeOnTheScreen();
  expect(server.getRequests(SEND_ROUTE)).toEqual([]);
});

test('a partial payment shows what remains before it is saved', async () => {
  await renderInvoice();

  await pressButton('Record payment');
  fireEvent.changeText(screen.getByLabelText('Amount (EUR)'), '100');

  expect(await screen.findByText('Leaves €148.00 to pay.')).toBeOnTheScreen();
});

test('a refused payment keeps the typed amount', async () => {
  await renderInvoice({}, { [PAYMENT_ROUTE]: createRefusal(409, 'invalid_status') });

  await pressButton('Record payment');
  fireEvent.changeText(screen.getByLabelText('Amount (EUR)'), '100');
  await pressButton('Save');

  expect(await screen.findByText(/changed in the meantime/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount (EUR)')).toHaveDisplayValue('100');
});

test('an invoice whose mail is not yet delivered shows that it is waiting', async () => {
  await renderInvoice({
    latestMail: { status: 'waiting', recipientEmails: ['billing@halden.example'] },
  });

  expect(await screen.findByText('The e-mail is waiting to go out')).toBeOnTheScreen();
});

test('a credit for less than the total sends that amount', async () => {
  const route = 'POST /invoices/invoice-1/credit-notes';
  const { server } = await renderInvoice({}, { [route]: { number: 'INV-0002' } });

  await pressButton('Invoice actions');
  await openMailDialog('Issue credit note');
  fireEvent.changeText(screen.getByLabelText('Amount with VAT (EUR)'), '62');
  await pressButton('Issue credit note');

  await screen.findByText('Credit note INV-0002 issued');
  expect(server.getRequests(route)[0].body.amount).toBe('62');
});

test('a credit of lines without a chosen line is refused in the form', async () => {
  await renderInvoice({ total: '496.00', lines: [LINE, { ...LINE, id: 'line-2' }] });
  await pressButton('Invoice actions');
  await openMailDialog('Issue credit note');

  fireEvent.press(screen.getByRole('radio', { name: 'Chosen lines' }));
  await pressButton('Issue credit note');

  expect(await screen.findByText(/^Choose lines that add up/)).toBeOnTheScreen();
});

test('a failed mail offers to mail the invoice again', async () => {
  await renderInvoice({
    latestMail: { status: 'failed', recipientEmails: ['old@halden.example'] },
  });

  await openMailDialog('E-mail again');

  expect(screen.getByLabelText('To')).toHaveDisplayValue('old@halden.example');
});

test('a salesperson cannot record a payment', async () => {
  await renderInvoice({}, {}, 'sales');

  await screen.findByRole('heading', { name: 'Invoice INV-0001' });

  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
});

test('the paidMonth parameter lists the invoices paid in that month', async () => {
  const { server } = await renderApp({
    path: 'invoices?paidMonth=2027-02',
    handlers: { 'GET /invoices': createPage([INVOICE]), 'GET /credit-notes': createPage([]) },
  });

  await screen.findByText('Halden Foods');

  expect(server.getRequests('GET /invoices').map(request => request.query)).toContainEqual(
    expect.objectContaining({ paidFrom: '2027-02-01', paidTo: '2027-02-28' }),
  );
});
