import { expect, test } from 'vitest';
import { buildLine } from '../../factories/documents.ts';
import { listNotifications } from '../../factories/notifications.ts';
import {
  createPendingQuote,
  createQuote,
  createRejectedQuote,
  createSalesTeam,
  createSentQuote,
} from '../../factories/quotes.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';

test("a submitted quote of 2 × 100 at 24% is in the manager's inbox with a total of 248", async () => {
  const { manager, salesperson } = await createSalesTeam();
  const { id } = await createQuote(salesperson, { lines: [buildLine({ qty: '2', vatPct: '24' })] });

  await salesperson.post(`/quotes/${id}/submit`);

  const inbox = await getBody(manager.get('/quotes?status=pending'));
  expect(inbox.items).toMatchObject([{ id, status: 'pending', total: '248.00' }]);
});

test('submitting notifies the managers', async () => {
  const { manager, salesperson } = await createSalesTeam();

  const quote = await createPendingQuote(salesperson);

  expect(await listNotifications(manager)).toMatchObject([
    { kind: 'quoteSubmitted', targetId: quote.id },
  ]);
});

test.each([
  ['lines', { lines: [] }],
  ['validUntil', { validUntil: '2027-01-10' }],
])('submitting is refused when %s is unusable', async (field, fields) => {
  const manager = await createWorkspace();
  const { id } = await createQuote(manager, fields);

  const response = await manager.post(`/quotes/${id}/submit`);

  expect(getErrorFields(response)).toEqual([field]);
});

test('approving records the approver and the comment', async () => {
  const { manager, salesperson } = await createSalesTeam();
  const { id, revision } = await createPendingQuote(salesperson);

  const response = await manager.post(`/quotes/${id}/approve`, { revision, comment: 'Good' });

  expect(response.body).toMatchObject({
    status: 'approved',
    approverId: manager.member.id,
    comment: 'Good',
  });
});

test('approving a quote that was edited and submitted again is refused', async () => {
  const { manager, salesperson } = await createSalesTeam();
  const { id, revision } = await createPendingQuote(salesperson);
  await getBody(salesperson.patch(`/quotes/${id}`, { lines: [buildLine({ unitPrice: '1' })] }));
  await getBody(salesperson.post(`/quotes/${id}/submit`));

  const response = await manager.post(`/quotes/${id}/approve`, { revision });

  expect(response.body.code).toBe('revision_changed');
});

test('a draft cannot be approved', async () => {
  const manager = await createWorkspace();
  const { id, revision } = await createQuote(manager);

  const response = await manager.post(`/quotes/${id}/approve`, { revision });

  expect(response.body.code).toBe('invalid_status');
});

test('a rejection without a comment is refused', async () => {
  const manager = await createWorkspace();
  const { id, revision } = await createPendingQuote(manager);

  const response = await manager.post(`/quotes/${id}/reject`, { revision, comment: ' ' });

  expect(getErrorFields(response)).toEqual(['comment']);
});

test('a rejection notifies the salesperson with its comment', async () => {
  const { manager, salesperson } = await createSalesTeam();
  const { id, revision } = await createPendingQuote(salesperson);

  await manager.post(`/quotes/${id}/reject`, { revision, comment: 'Too cheap' });

  expect(await listNotifications(salesperson)).toMatchObject([
    { kind: 'quoteRejected', body: 'Too cheap' },
  ]);
});

test('the summary counts the quotes that wait for someone', async () => {
  const manager = await createWorkspace();
  await createQuote(manager);
  await createPendingQuote(manager);
  await createRejectedQuote(manager);
  await createSentQuote(manager);

  const response = await manager.get('/quotes/summary');

  expect(response.body).toEqual({
    pendingCount: 1,
    rejectedCount: 1,
    approvedCount: 0,
    openCount: 1,
    openNet: '100.00',
  });
});

test('a review does not notify a former salesperson who may no longer read quotes', async () => {
  const { manager, salesperson } = await createSalesTeam();
  const { id, revision } = await createPendingQuote(salesperson);
  await getBody(manager.patch(`/members/${salesperson.member.id}`, { role: 'member' }));

  await getBody(manager.post(`/quotes/${id}/reject`, { revision, comment: 'Charge 20% more' }));

  expect(await listNotifications(salesperson)).toEqual([]);
});
