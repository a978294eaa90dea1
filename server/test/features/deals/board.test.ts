import { expect, test } from 'vitest';
import { createDeal, createWonDeal, listSalesStages } from '../../factories/deals.ts';
import { addMember, createWorkspace, getBody } from '../../support/clients.ts';

async function createDealsInOrder(client, titles) {
  const deals = [];
  for (const title of titles) {
    deals.push(await createDeal(client, { title }));
  }
  return deals;
}

async function listTitles(client, query) {
  const { items } = await getBody(client.get(`/deals?${query}`));
  return items.map(deal => deal.title);
}

test('dropping C between A and B shows A, C, B to another member', async () => {
  const manager = await createWorkspace();
  const sales = await addMember(manager, 'sales');
  const [{ stageId }, second, third] = await createDealsInOrder(manager, ['A', 'B', 'C']);

  await manager.post(`/deals/${third.id}/move`, { stageId, beforeId: second.id });

  expect(await listTitles(sales, `stageId=${stageId}`)).toEqual(['A', 'C', 'B']);
});

test("a stage's next page continues in card order", async () => {
  const manager = await createWorkspace();
  const [{ stageId }] = await createDealsInOrder(manager, ['A', 'B', 'C']);
  const { nextCursor } = await getBody(manager.get(`/deals?stageId=${stageId}&limit=2`));

  const titles = await listTitles(manager, `stageId=${stageId}&cursor=${nextCursor}`);

  expect(titles).toEqual(['C']);
});

test('moving a won deal is refused', async () => {
  const manager = await createWorkspace();
  const deal = await createWonDeal(manager);

  const response = await manager.post(`/deals/${deal.id}/move`, { stageId: deal.stageId });

  expect(response.body.code).toBe('invalid_status');
});

test('deleting a stage that holds deals without a destination is refused', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);

  const response = await manager.delete(`/stages/${deal.stageId}`);

  expect(response.body.code).toBe('record_in_use');
});

test("deleting a stage appends its deals to the destination's", async () => {
  const manager = await createWorkspace();
  const [source, target] = await listSalesStages(manager);
  await createDeal(manager, { title: 'Moved', stageId: source.id });
  await createDeal(manager, { title: 'Resident', stageId: target.id });

  await manager.delete(`/stages/${source.id}?moveToStageId=${target.id}`);

  expect(await listTitles(manager, `stageId=${target.id}`)).toEqual(['Resident', 'Moved']);
});
