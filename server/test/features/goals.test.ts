import { expect, test } from 'vitest';
import { createDeal, createLostDeal, createWonDeal, listSalesStages } from '../factories/deals.ts';
import { createGoal } from '../factories/goals.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';
import { setClock } from '../support/testServer.ts';

async function listProspectTitles(client, goal) {
  const page = await getBody(client.get(`/goals/${goal.id}/prospects`));
  return page.items.map(prospect => prospect.title);
}

test('a value goal sums the won deals in the base currency', async () => {
  const manager = await createWorkspace();
  await createWonDeal(manager, { value: '1000' });
  await createWonDeal(manager, { value: '500', currency: 'USD', rateToBase: '0.9' });
  await createLostDeal(manager);
  await createDeal(manager);

  const goal = await createGoal(manager);

  expect(goal.achievedValue).toBe('1450.00');
});

test("a count goal counts only its member's won deals", async () => {
  const manager = await createWorkspace();
  await createWonDeal(manager);
  await createWonDeal(await addMember(manager, 'sales'));

  const goal = await createGoal(manager, { metric: 'dealsWon', targetValue: '5' });

  expect(goal.achievedValue).toBe('1');
});

test('a deal won on 31 January at 22:30 UTC counts in February in Helsinki', async () => {
  setClock('2027-01-31T22:30:00Z');
  const manager = await createWorkspace({ timeZone: 'Europe/Helsinki' });
  await createWonDeal(manager);

  const januaryGoal = await createGoal(manager);
  const februaryGoal = await createGoal(manager, { period: '2027-02' });

  expect([januaryGoal.achievedValue, februaryGoal.achievedValue]).toEqual(['0.00', '1000.00']);
});

test('a reopened deal no longer counts', async () => {
  const manager = await createWorkspace();
  const goal = await createGoal(manager);
  const deal = await createWonDeal(manager);

  await manager.post(`/deals/${deal.id}/reopen`);

  const response = await manager.get(`/goals/${goal.id}`);
  expect(response.body).toMatchObject({ achievedValue: '0.00', prospectValue: '1000.00' });
});

test('prospects leave out leads and deals that are expected after the month', async () => {
  const manager = await createWorkspace();
  const goal = await createGoal(manager);
  await createDeal(manager, { title: 'In time', expectedClose: '2027-01-31' });
  await createDeal(manager, { title: 'Too late', expectedClose: '2027-02-01' });
  await createDeal(manager, { title: 'Lead', isLead: true });

  expect(await listProspectTitles(manager, goal)).toEqual(['In time']);
});

test('prospects are ordered by probability-weighted value', async () => {
  const manager = await createWorkspace();
  const goal = await createGoal(manager);
  const stages = await listSalesStages(manager);
  await createDeal(manager, { title: 'Large', value: '5000' });
  await createDeal(manager, { title: 'Likely', value: '1000', stageId: stages[3].id });

  expect(await listProspectTitles(manager, goal)).toEqual(['Likely', 'Large']);
});

test('a past month has no prospects', async () => {
  const manager = await createWorkspace();
  const goal = await createGoal(manager, { period: '2026-12' });
  await createDeal(manager);

  expect(await listProspectTitles(manager, goal)).toEqual([]);
});

test('goals page from the latest month', async () => {
  const manager = await createWorkspace();
  const earlierGoal = await createGoal(manager, { period: '2026-12' });
  const laterGoal = await createGoal(manager);

  const firstPage = await getBody(manager.get('/goals?limit=1'));
  const secondPage = await getBody(manager.get(`/goals?cursor=${firstPage.nextCursor}`));

  expect([...firstPage.items, ...secondPage.items]).toEqual([laterGoal, earlierGoal]);
});

test('a second goal for the same member, month and metric is refused', async () => {
  const manager = await createWorkspace();
  const { memberId, period, metric } = await createGoal(manager);

  const response = await manager.post('/goals', { memberId, period, metric, targetValue: '1' });

  expect(response.body.code).toBe('already_exists');
});

test.each([
  ['wonValue', '0'],
  ['dealsWon', '2.5'],
])('a %s goal refuses the target %s', async (metric, targetValue) => {
  const manager = await createWorkspace();
  const goal = await createGoal(manager);

  const response = await manager.patch(`/goals/${goal.id}`, { metric, targetValue });

  expect(getErrorFields(response)).toEqual(['targetValue']);
});

test('copying a month adds the missing goals and keeps the existing ones', async () => {
  const manager = await createWorkspace();
  await createGoal(manager, { period: '2026-12', targetValue: '8000' });
  await createGoal(manager, { period: '2026-12', metric: 'dealsWon', targetValue: '3' });
  await createGoal(manager, { targetValue: '9000' });

  await manager.post('/goals/copy', { fromPeriod: '2026-12', toPeriod: '2027-01' });

  const response = await manager.get('/goals?period=2027-01');
  expect(response.body.items.map(goal => goal.targetValue)).toEqual(['3', '9000']);
});
