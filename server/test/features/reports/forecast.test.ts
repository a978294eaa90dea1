import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from '../../../src/domain/money.ts';
import { addMonthsToDate } from '../../../src/domain/recurrence.ts';
import { createProjectBill } from '../../factories/bills.ts';
import {
  buildLine,
  createInvoice,
  createRecurringDraft,
  createRecurringInvoice,
  createSentInvoice,
  createWorkspaceWithTime,
  invoiceProject,
  scheduleInvoice,
} from '../../factories/invoices.ts';
import { createProject } from '../../factories/projects.ts';
import { getReport, listBarValues } from '../../factories/reports.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

const ZERO = '0.00';

async function listAmounts(client, field) {
  const { forecast } = await getBody(client.get('/dashboard'));
  return forecast.map(month => month[field]);
}

test('work on a project without an end counts in this month', async () => {
  const { manager } = await createWorkspaceWithTime([60, 120]);

  const amounts = await listAmounts(manager, 'uninvoiced');

  expect(amounts).toEqual(['240.00', ZERO, ZERO, ZERO, ZERO, ZERO]);
});

test('work is spread evenly until the end month, to the cent', async () => {
  const { manager } = await createWorkspaceWithTime([60], { billRate: '100', end: '2027-03-05' });

  const amounts = await listAmounts(manager, 'uninvoiced');

  expect(amounts).toEqual(['33.34', '33.33', '33.33', ZERO, ZERO, ZERO]);
});

test('work on a project whose end has passed counts in this month', async () => {
  const { manager } = await createWorkspaceWithTime([60], {
    start: '2026-01-01',
    end: '2026-06-30',
  });

  const [amount] = await listAmounts(manager, 'uninvoiced');

  expect(amount).toBe('80.00');
});

test('work on a finished project is left out', async () => {
  const { manager, project } = await createWorkspaceWithTime([60]);
  await getBody(manager.patch(`/projects/${project.id}`, { status: 'done' }));

  const [amount] = await listAmounts(manager, 'total');

  expect(amount).toBe(ZERO);
});

test('100 h at 150 USD and rate 0.80 count as 12,000 EUR', async () => {
  const projectFields = { currency: 'USD', rateToBase: '0.80', billRate: '150' };
  const { manager } = await createWorkspaceWithTime(Array(10).fill(600), projectFields);

  const [amount] = await listAmounts(manager, 'total');

  expect(amount).toBe('12000.00');
});

test('a billable split counts before VAT', async () => {
  const { manager, project } = await createWorkspaceWithTime([]);
  await createProjectBill(manager, project, { amount: '124.00', vatPct: '24' });

  const [amount] = await listAmounts(manager, 'uninvoiced');

  expect(amount).toBe('100.00');
});

test('a fixed price of 30,000 with a deposit of 9,000 leaves 21,000', async () => {
  const { manager, project } = await createWorkspaceWithTime([], {
    billingType: 'fixed',
    fixedPrice: '30000',
  });
  const lines = [buildLine({ qty: '1', unitPrice: '9000' })];
  await createSentInvoice(manager, { accountId: project.accountId, projectId: project.id, lines });

  const [amount] = await listAmounts(manager, 'uninvoiced');

  expect(amount).toBe('21000.00');
});

test.each([
  ['with an end date', '2027-03-31', ['600.00', '200.00', '200.00', ZERO, ZERO, ZERO]],
  ['without an end date', null, [ZERO, ...Array(5).fill('200.00')]],
])('a fixed price billed by a recurrence %s counts once', async (_, endDate, expectedAmounts) => {
  const manager = await createWorkspace();
  const project = await createProject(manager, { billingType: 'fixed', fixedPrice: '1200' });
  await createRecurringInvoice(manager, {
    accountId: project.accountId,
    projectId: project.id,
    recurrenceEndDate: endDate,
  });

  const amounts = await listAmounts(manager, 'total');

  expect(amounts).toEqual(expectedAmounts);
});

test('work on a draft still counts as uninvoiced', async () => {
  const { manager, project } = await createWorkspaceWithTime([60]);
  await invoiceProject(manager, project);

  const [amount] = await listAmounts(manager, 'uninvoiced');

  expect(amount).toBe('80.00');
});

test('work on a scheduled invoice counts once, in the month of issue', async () => {
  const { manager, project } = await createWorkspaceWithTime([60]);
  await scheduleInvoice(manager, await invoiceProject(manager, project), '2027-02-15');

  const amounts = await listAmounts(manager, 'total');

  expect(amounts).toEqual([ZERO, '80.00', ZERO, ZERO, ZERO, ZERO]);
});

test('a quarterly recurrence counts in the month of each run', async () => {
  const manager = await createWorkspace();
  await createRecurringInvoice(manager, { recurrence: 'quarterly' });

  const amounts = await listAmounts(manager, 'scheduled');

  expect(amounts).toEqual([ZERO, '200.00', ZERO, ZERO, '200.00', ZERO]);
});

test("a recurrence's unsent draft counts in this month", async () => {
  const manager = await createWorkspace();
  await createRecurringDraft(manager);

  const [amount] = await listAmounts(manager, 'scheduled');

  expect(amount).toBe('200.00');
});

test('the months of any forecast sum to its inputs', { timeout: 60_000 }, async () => {
  const inputArbitrary = fc.record({
    isScheduled: fc.boolean(),
    amount: fc.integer({ min: 1, max: 99_999_999 }).map(cents => (cents / 100).toFixed(2)),
    date: fc.integer({ min: 0, max: 23 }).map(offset => addMonthsToDate('2027-01-31', offset)),
  });

  async function createInput(manager, { isScheduled, amount, date }) {
    if (isScheduled) {
      const lines = [buildLine({ qty: '1', unitPrice: amount })];
      await scheduleInvoice(manager, await createInvoice(manager, { lines }), date);
    } else {
      await createProject(manager, { billingType: 'fixed', fixedPrice: amount, end: date });
    }
  }

  const property = fc.asyncProperty(fc.array(inputArbitrary, { maxLength: 6 }), async inputs => {
    const manager = await createWorkspace();
    for (const input of inputs) {
      await createInput(manager, input);
    }

    const report = await getReport(manager, 'forecast', { to: '2028-12-31' });

    const expectedSum = sumAmounts(inputs.map(input => input.amount)).toFixed(2);
    expect(sumAmounts(listBarValues(report).flat()).toFixed(2)).toBe(expectedSum);
  });
  await fc.assert(property, { seed: 2027, numRuns: 15 });
});
