import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from '../../../src/domain/money.ts';
import { buildBill, createBill, createProjectBill } from '../../factories/bills.ts';
import { createProject } from '../../factories/projects.ts';
import { createWorkspace, getErrorFields } from '../../support/clients.ts';

function sumField(splits, field) {
  return sumAmounts(splits.map(split => split[field])).toFixed(2);
}

test('splits of 100 and 150 on a bill of 300 are refused, and nothing is stored', async () => {
  const manager = await createWorkspace();
  const splits = [{ amount: '100' }, { amount: '150' }];

  const response = await manager.post('/bills', buildBill({ splits }));

  expect(response.body.code).toBe('split_mismatch');
  expect(getErrorFields(response)).toEqual(['splits']);
  expect((await manager.get('/bills')).body.items).toEqual([]);
});

test('changing the amount without its splits is refused', async () => {
  const manager = await createWorkspace();
  const bill = await createProjectBill(manager, await createProject(manager));

  const response = await manager.patch(`/bills/${bill.id}`, { amount: '400' });

  expect(response.body.code).toBe('split_mismatch');
});

test('changing the VAT recalculates the net of the splits', async () => {
  const manager = await createWorkspace();
  const bill = await createProjectBill(manager, await createProject(manager), { amount: '124' });

  const response = await manager.patch(`/bills/${bill.id}`, { vatPct: '24' });

  expect(response.body.splits).toMatchObject([{ amount: '124.00', net: '100.00' }]);
});

test('an empty list removes the splits', async () => {
  const manager = await createWorkspace();
  const bill = await createProjectBill(manager, await createProject(manager));

  const response = await manager.patch(`/bills/${bill.id}`, { splits: [] });

  expect(response.body.splits).toEqual([]);
});

test('by default only a split on an hourly project is billable', async () => {
  const manager = await createWorkspace();
  const hourlyProject = await createProject(manager);
  const fixedProject = await createProject(manager, { billingType: 'fixed', fixedPrice: '1000' });
  const projectIds = [hourlyProject.id, fixedProject.id, null];

  const bill = await createBill(manager, {
    splits: projectIds.map(projectId => ({ projectId, amount: '100' })),
  });

  expect(bill.splits.map(split => split.billable)).toEqual([true, false, false]);
});

test('a project with a split cannot be deleted', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  await createProjectBill(manager, project);

  const response = await manager.delete(`/projects/${project.id}`);

  expect(response.body.code).toBe('record_in_use');
});

test('stored splits always sum to their bill, with and before VAT', async () => {
  const manager = await createWorkspace();
  const bill = await createBill(manager);
  const splitArbitrary = fc
    .integer({ min: 1, max: 100_000 })
    .map(cents => ({ amount: (cents / 100).toFixed(2) }));

  await fc.assert(
    fc.asyncProperty(
      fc.array(splitArbitrary, { minLength: 1, maxLength: 8 }),
      fc.constantFrom('0', '10', '14', '24', '25.5'),
      fc.boolean(),
      async (splits, vatPct, isExact) => {
        const amount = isExact ? sumField(splits, 'amount') : '300.00';

        await manager.patch(`/bills/${bill.id}`, { amount, vatPct, splits });

        const { body } = await manager.get(`/bills/${bill.id}`);
        const expectedSums = body.splits.length > 0 ? [body.amount, body.net] : ['0.00', '0.00'];
        expect([sumField(body.splits, 'amount'), sumField(body.splits, 'net')]).toEqual(
          expectedSums,
        );
      },
    ),
    { seed: 20270111, numRuns: 40 },
  );
});
