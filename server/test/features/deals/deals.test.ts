import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import { createDeal, listSalesStages } from '../../factories/deals.ts';
import { getDefaultPipeline } from '../../factories/projects.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';

test('a deal with only a title, account and stage is an open deal of its creator', async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager);
  const [stage] = await listSalesStages(manager);

  const response = await manager.post('/deals', {
    title: 'Webshop',
    accountId: account.id,
    stageId: stage.id,
  });

  expect(response.body).toMatchObject({
    status: 'open',
    isLead: false,
    value: '0.00',
    currency: 'EUR',
    ownerId: manager.member.id,
    pipelineId: stage.pipelineId,
  });
});

test('a deal in a project status is refused by stageId', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);
  const { stages } = await getDefaultPipeline(manager, 'project');

  const response = await manager.patch(`/deals/${deal.id}`, { stageId: stages[0].id });

  expect(getErrorFields(response)).toEqual(['stageId']);
});

test('a foreign currency without a known rate asks for one', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);

  const response = await manager.patch(`/deals/${deal.id}`, { currency: 'USD' });

  expect(response.body.code).toBe('exchange_rate_required');
});

test('editing the value keeps the stored exchange rate', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager, { currency: 'USD', rateToBase: '0.8' });

  const response = await manager.patch(`/deals/${deal.id}`, { value: '2000', currency: 'USD' });

  expect(response.body.rateToBase).toBe('0.8');
});

test('concurrent edits of different fields both survive', async () => {
  const manager = await createWorkspace();
  const sales = await addMember(manager, 'sales');
  const path = `/deals/${(await createDeal(manager)).id}`;

  await Promise.all([manager.patch(path, { value: '5' }), sales.patch(path, { title: 'Portal' })]);

  expect(await getBody(manager.get(path))).toMatchObject({ value: '5.00', title: 'Portal' });
});

test('a changed deal names the member who changed it last', async () => {
  const manager = await createWorkspace();
  const sales = await addMember(manager, 'sales', 'Jonas Berg');
  const deal = await createDeal(manager);

  const response = await sales.patch(`/deals/${deal.id}`, { value: '5' });

  expect(response.body.updatedByName).toBe('Jonas Berg');
});

test('a deactivated member cannot become the owner', async () => {
  const manager = await createWorkspace();
  const sales = await addMember(manager, 'sales');
  const deal = await createDeal(manager);
  await getBody(manager.patch(`/members/${sales.member.id}`, { active: false }));

  const response = await manager.patch(`/deals/${deal.id}`, { ownerId: sales.member.id });

  expect(getErrorFields(response)).toEqual(['ownerId']);
});

test("a deal's next activity is its earliest one that is not done", async () => {
  const manager = await createWorkspace();
  const { id: dealId } = await createDeal(manager);
  const activities = [
    { type: 'call', dueAt: '2027-03-01T09:00:00.000Z', done: true },
    { type: 'meeting', dueAt: '2027-03-09T09:00:00.000Z' },
    { type: 'demo', dueAt: '2027-03-05T09:00:00.000Z' },
  ];
  for (const activity of activities) {
    await getBody(manager.post('/activities', { ...activity, dealId }));
  }

  const response = await manager.get(`/deals/${dealId}`);

  expect(response.body).toMatchObject({
    nextActivityType: 'demo',
    nextActivityDueAt: '2027-03-05T09:00:00.000Z',
  });
});

test('a search finds deals by the name of their account', async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager, { name: 'Kivi Lifts' });
  const deal = await createDeal(manager, { accountId: account.id });
  await createDeal(manager);

  const response = await manager.get('/deals?search=kivi');

  expect(response.body.items.map(({ id }) => id)).toEqual([deal.id]);
});

test('paging through the list returns every deal once', async () => {
  const manager = await createWorkspace();
  const deals = await Promise.all([1, 2, 3].map(() => createDeal(manager)));

  const firstPage = await getBody(manager.get('/deals?limit=2'));
  const lastPage = await getBody(manager.get(`/deals?limit=2&cursor=${firstPage.nextCursor}`));

  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(deals.map(({ id }) => id).sort());
});

test('a project member receives no deals from /sync', async () => {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member');
  await createDeal(manager);

  const response = await member.get('/sync');

  expect(response.body.changedRows.deals ?? []).toEqual([]);
});
