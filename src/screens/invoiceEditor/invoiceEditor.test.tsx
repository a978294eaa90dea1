import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRefusal } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const PATCH_ROUTE = 'PATCH /invoices/invoice-1';
const ACCOUNT = {
  id: 'account-1',
  name: 'Halden Foods',
  defaultVatPct: null,
  vatExemptionReason: null,
};
const TIME_LINE = {
  id: 'line-1',
  description: 'Design',
  qty: '0.833333',
  unit: 'hour',
  unitPrice: '80',
  vatPct: '24',
  vatExemptionReason: null,
};
const DRAFT = {
  id: 'invoice-1',
  accountId: ACCOUNT.id,
  accountName: ACCOUNT.name,
  status: 'draft',
  currency: 'EUR',
  issueDate: null,
  dueDate: null,
  periodStart: null,
  periodEnd: null,
  note: '',
  lines: [{ ...TIME_LINE, timeEntryCount: 2 }],
};

// Saving is refused, so that the editor stays open.
function renderEditor(invoice = DRAFT) {
  return renderApp({
    path: 'invoices/invoice-1/edit',
    handlers: {
      'GET /invoices/invoice-1': invoice,
      'GET /accounts/account-1': ACCOUNT,
      [PATCH_ROUTE]: createRefusal(400, 'invalid_input', [
        { field: 'lines.0.unitPrice', message: 'Invalid.' },
      ]),
    },
  });
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('the total follows the typed quantity', async () => {
  await renderEditor();

  await fillField('Qty, line 1', '2:30');

  expect(await screen.findAllByText('€248.00')).not.toHaveLength(0);
});

test('saving keeps the id of a stored line and gives a new line the default VAT', async () => {
  const { server } = await renderEditor();

  await pressButton('Add line');
  await fillField('Description, line 2', 'Discount');
  await fillField('Unit price, line 2', '-50');
  await pressButton('Save draft');

  await waitFor(() => expect(server.getRequests(PATCH_ROUTE)).toHaveLength(1));
  expect(server.getRequests(PATCH_ROUTE)[0].body.lines).toEqual([
    TIME_LINE,
    {
      description: 'Discount',
      qty: '1',
      unit: 'piece',
      unitPrice: '-50',
      vatPct: '24',
      vatExemptionReason: null,
    },
  ]);
});

test('a refused save keeps what was typed and marks the field of the line', async () => {
  await renderEditor();

  await fillField('Unit price, line 1', '95');
  await pressButton('Save draft');

  expect(await screen.findByText('Check this value.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit price, line 1')).toHaveDisplayValue('95');
});

test('removing a time line says that saving releases its entries', async () => {
  await renderEditor();

  await pressButton('Remove line 1');

  expect(await screen.findByText(/Saving releases 2 time entries/)).toBeOnTheScreen();
});

test('a sent invoice does not open for editing', async () => {
  await renderEditor({ ...DRAFT, status: 'sent' });

  expect(await screen.findByText('This invoice is no longer a draft')).toBeOnTheScreen();
});
