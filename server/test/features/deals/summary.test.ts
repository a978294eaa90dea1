import { expect, test } from 'vitest';
import {
  createDeal,
  createLostDeal,
  createWonDeal,
  listSalesStages,
} from '../../factories/deals.ts';
import { addMember, createWorkspace } from '../../support/clients.ts';

test('deals of 1000 at 20% and 2000 at 50% have a pipeline value of 1200', async () => {
  const manager = await createWorkspace();
  const stages = await listSalesStages(manager);
  await createDeal(manager, { value: '1000', stageId: stages[1].id });
  await createDeal(manager, { value: '2000', stageId: stages[2].id });

  const response = await manager.get('/pipeline-summary');

  expect(response.body).toMatchObject({ dealCount: 2, total: '3000.00', value: '1200.00' });
});

test('leads and closed deals are left out of the pipeline value', async () => {
  const manager = await createWorkspace();
  await createDeal(manager, { isLead: true });
  await createWonDeal(manager);
  await createLostDeal(manager);

  const response = await manager.get('/pipeline-summary');

  expect(response.body).toMatchObject({ dealCount: 0, leadCount: 1, value: '0.00' });
});

test('the pipeline value is rounded once, not per stage', async () => {
  const manager = await createWorkspace();
  const stages = await listSalesStages(manager);
  await createDeal(manager, { value: '0.04', stageId: stages[0].id });
  await createDeal(manager, { value: '0.02', stageId: stages[1].id });

  const response = await manager.get('/pipeline-summary');

  expect(response.body.value).toBe('0.01');
});

test('a foreign deal counts at its stored rate', async () => {
  const manager = await createWorkspace();
  await createDeal(manager, { value: '1000', currency: 'USD', rateToBase: '0.8' });

  const response = await manager.get('/pipeline-summary');

  expect(response.body.stages[0]).toMatchObject({ total: '800.00', value: '80.00' });
});

test("an owner filter sums only that member's deals", async () => {
  const manager = await createWorkspace();
  const sales = await addMember(manager, 'sales');
  await createDeal(manager, { value: '100' });
  await createDeal(sales, { value: '200' });

  const response = await manager.get(`/pipeline-summary?ownerId=${sales.member.id}`);

  expect(response.body.total).toBe('200.00');
});

test('a deal counts as won in the month of its closing date only', async () => {
  const manager = await createWorkspace();
  const { closedDate } = await createWonDeal(manager);
  const path = '/pipeline-summary?status=won&closedMonth=';

  const sameMonth = await manager.get(path + closedDate.slice(0, 7));
  const otherMonth = await manager.get(`${path}2020-01`);

  expect([sameMonth.body.total, otherMonth.body.total]).toEqual(['1000.00', '0.00']);
});
