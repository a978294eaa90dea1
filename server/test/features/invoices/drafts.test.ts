import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import {
  buildLine,
  createInvoice,
  createWorkspaceWithTime,
  getInvoice,
} from '../../factories/invoices.ts';
import { createExchangeRate } from '../../factories/rates.ts';
import { createWorkspace, getErrorFields } from '../../support/clients.ts';

test.each([
  {
    name: '3 lines of 1 × 10.10 at 24%',
    total: '37.56',
    rows: Array(3).fill(['1', '10.10', '24']),
  },
  { name: '0.5 × 2.01', total: '1.01', rows: [['0.5', '2.01', '0']] },
  { name: '1.5 × 33.33 at 24%', total: '62.00', rows: [['1.5', '33.33', '24']] },
  { name: '1.5 × 80.50 at 25.5%', total: '151.54', rows: [['1.5', '80.50', '25.5']] },
  {
    name: '2 × 100 and 1 × -50 at 24%',
    total: '186.00',
    rows: [
      ['2', '100', '24'],
      ['1', '-50', '24'],
    ],
  },
])('$name gives a total of $total', async ({ rows, total }) => {
  const manager = await createWorkspace();
  const lines = rows.map(([qty, unitPrice, vatPct]) => buildLine({ qty, unitPrice, vatPct }));

  const invoice = await createInvoice(manager, { lines });

  expect(invoice).toMatchObject({ status: 'draft', number: null, total, balance: total });
});

test('3 × 333 JPY at 10% is 1099, also after saving twice', async () => {
  const manager = await createWorkspace({ baseCurrency: 'JPY' });
  const lines = [buildLine({ qty: '3', unitPrice: '333', vatPct: '10' })];
  const invoice = await createInvoice(manager, { lines });

  await manager.patch(`/invoices/${invoice.id}`, { lines });
  await manager.patch(`/invoices/${invoice.id}`, { lines });

  expect([invoice.total, (await getInvoice(manager, invoice)).total]).toEqual(['1099', '1099']);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'saving an invoice three times in %s does not move its dates',
  async timeZone => {
    const manager = await createWorkspace({ timeZone });
    const dates = { issueDate: '2027-01-31', dueDate: '2027-02-28' };
    let invoice = await createInvoice(manager, dates);

    for (let saveCount = 0; saveCount < 3; saveCount++) {
      const { id, issueDate, dueDate } = invoice;
      invoice = (await manager.patch(`/invoices/${id}`, { issueDate, dueDate })).body;
    }

    expect(invoice).toMatchObject(dates);
  },
);

test("a line without a VAT rate takes the account's rate and reason", async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, {
    defaultVatPct: '0',
    vatExemptionReason: 'reverse_charge',
  });

  const invoice = await createInvoice(manager, {
    accountId: account.id,
    lines: [buildLine({ vatPct: undefined })],
  });

  expect(invoice.lines[0]).toMatchObject({ vatPct: '0', vatExemptionReason: 'reverse_charge' });
});

test('replacing the lines stores their order and the new total', async () => {
  const manager = await createWorkspace();
  const invoice = await createInvoice(manager);
  const lines = [buildLine({ description: 'Travel' }), buildLine({ id: invoice.lines[0].id })];

  const response = await manager.patch(`/invoices/${invoice.id}`, { lines });

  expect(response.body.lines.map(line => line.description)).toEqual(['Travel', 'Workshop']);
  expect(response.body.total).toBe('496.00');
});

test.each([
  { field: 'status', changes: { status: 'paid' } },
  { field: 'dueDate', changes: { issueDate: '2027-01-11', dueDate: '2027-01-10' } },
  { field: 'periodEnd', changes: { periodStart: '2027-01-11', periodEnd: '2027-01-10' } },
  { field: 'lines.0.qty', changes: { lines: [buildLine({ qty: 'two' })] } },
])('an invalid $field is refused by name', async ({ field, changes }) => {
  const manager = await createWorkspace();
  const invoice = await createInvoice(manager);

  const response = await manager.patch(`/invoices/${invoice.id}`, changes);

  expect(response.status).toBe(400);
  expect(getErrorFields(response)).toEqual([field]);
});

test("another account's project is refused", async () => {
  const { manager, project } = await createWorkspaceWithTime([]);
  const account = await createAccount(manager, { name: 'Kivi Lifts' });

  const response = await manager.post('/invoices', {
    accountId: account.id,
    projectId: project.id,
  });

  expect(getErrorFields(response)).toEqual(['projectId']);
});

test("a foreign invoice keeps the rate table's rate of the day it was created", async () => {
  const manager = await createWorkspace();
  await createExchangeRate(manager, { date: '2027-01-08', rateToBase: '0.90' });
  const invoice = await createInvoice(manager, { currency: 'USD' });
  await createExchangeRate(manager, { date: '2027-01-11', rateToBase: '0.95' });

  const response = await manager.patch(`/invoices/${invoice.id}`, { note: 'Thank you' });

  expect(response.body.rateToBase).toBe('0.90');
});

test('a foreign currency without a known rate asks for one', async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, { currency: 'USD' });

  const response = await manager.post('/invoices', { accountId: account.id });

  expect(response.body.code).toBe('exchange_rate_required');
  expect(getErrorFields(response)).toEqual(['rateToBase']);
});
