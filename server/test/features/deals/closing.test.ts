import { expect, test } from 'vitest';
import {
  createDeal,
  createLostDeal,
  createWonDeal,
  listSalesStages,
} from '../../factories/deals.ts';
import { createApprovedQuote } from '../../factories/quotes.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';

test('winning a lead qualifies it', async () => {
  const manager = await createWorkspace();
  const lead = await createDeal(manager, { isLead: true });

  const response = await manager.post(`/deals/${lead.id}/win`);

  expect(response.body).toMatchObject({ status: 'won', isLead: false });
});

test('losing a deal with a blank reason is refused', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);

  const response = await manager.post(`/deals/${deal.id}/lose`, { lostReason: ' ' });

  expect(getErrorFields(response)).toEqual(['lostReason']);
});

test('winning a lost deal is refused', async () => {
  const manager = await createWorkspace();
  const deal = await createLostDeal(manager);

  const response = await manager.post(`/deals/${deal.id}/win`);

  expect(response.body.code).toBe('invalid_status');
});

test('reopening a lost deal clears its reason and closing date', async () => {
  const manager = await createWorkspace();
  const deal = await createLostDeal(manager);

  const response = await manager.post(`/deals/${deal.id}/reopen`);

  expect(response.body).toMatchObject({ status: 'open', lostReason: null, closedDate: null });
});

test('the history lists qualification, stage changes and the loss, newest first', async () => {
  const manager = await createWorkspace();
  const stages = await listSalesStages(manager);
  const path = `/deals/${(await createDeal(manager, { isLead: true })).id}`;
  await manager.patch(path, { isLead: false });
  await manager.post(`${path}/move`, { stageId: stages[2].id });
  await manager.post(`${path}/lose`, { lostReason: 'Price' });

  const response = await manager.get(`${path}/history`);

  expect(response.body.items).toMatchObject([
    { type: 'lost', lostReason: 'Price' },
    { type: 'moved', stageName: 'Proposal' },
    { type: 'qualified' },
    { type: 'created', stageName: 'Contacted' },
  ]);
});

test("a won deal without a quote becomes a fixed-price project at the deal's value", async () => {
  const manager = await createWorkspace();
  const deal = await createWonDeal(manager, { currency: 'USD', rateToBase: '0.8' });

  const response = await manager.post(`/deals/${deal.id}/project`, { billingType: 'fixed' });

  expect(response.body).toMatchObject({
    name: deal.title,
    accountId: deal.accountId,
    fixedPrice: '1000.00',
    currency: 'USD',
    rateToBase: '0.8',
  });
});

test('a won deal becomes an hourly project with the given bill rate', async () => {
  const manager = await createWorkspace();
  const deal = await createWonDeal(manager);

  const response = await manager.post(`/deals/${deal.id}/project`, { billRate: '80.50' });

  expect(response.body).toMatchObject({ billingType: 'hourly', billRate: '80.50' });
});

test("the bill rate is converted when the quote's currency differs from the deal's", async () => {
  const manager = await createWorkspace();
  const deal = await createWonDeal(manager);
  await createApprovedQuote(manager, { dealId: deal.id, currency: 'USD', rateToBase: '0.8' });

  const response = await manager.post(`/deals/${deal.id}/project`, { billRate: '80' });

  expect(response.body).toMatchObject({ currency: 'USD', billRate: '100.00' });
});

test('an open deal cannot become a project', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);

  const response = await manager.post(`/deals/${deal.id}/project`, {});

  expect(response.body.code).toBe('invalid_status');
});

test('a deal becomes a project only once', async () => {
  const manager = await createWorkspace();
  const deal = await createWonDeal(manager);
  await getBody(manager.post(`/deals/${deal.id}/project`, {}));

  const response = await manager.post(`/deals/${deal.id}/project`, {});

  expect(response.body.code).toBe('already_exists');
});
