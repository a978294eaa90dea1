import { expect, test } from 'vitest';
import { createCreditNote, sendInvoice } from '../../factories/invoices.ts';
import { createConfirmedOrder } from '../../factories/orders.ts';
import { createApprovedQuote, createQuote } from '../../factories/quotes.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

test("an invoice from an approved quote has the quote's account and total", async () => {
  const manager = await createWorkspace();
  const { id: quoteId, accountId, total } = await createApprovedQuote(manager);

  const response = await manager.post('/invoices', { quoteId });

  expect(response.body).toMatchObject({ status: 'draft', quoteId, accountId, total });
});

test('a draft quote cannot be invoiced', async () => {
  const manager = await createWorkspace();
  const quote = await createQuote(manager);

  const response = await manager.post('/invoices', { quoteId: quote.id });

  expect(response.body.code).toBe('approval_required');
});

test("an invoice from a confirmed order has the order's account and total", async () => {
  const manager = await createWorkspace();
  const { id: orderId, accountId, total } = await createConfirmedOrder(manager);

  const response = await manager.post('/invoices', { orderId });

  expect(response.body).toMatchObject({ orderId, accountId, total });
});

test('an order that has an invoice cannot be invoiced again', async () => {
  const manager = await createWorkspace();
  const { id: orderId } = await createConfirmedOrder(manager);
  await getBody(manager.post('/invoices', { orderId }));

  const response = await manager.post('/invoices', { orderId });

  expect(response.body.code).toBe('already_exists');
});

test('an order whose invoice is fully credited can be invoiced again', async () => {
  const manager = await createWorkspace();
  const { id: orderId } = await createConfirmedOrder(manager);
  const draft = await getBody(manager.post('/invoices', { orderId }));
  await createCreditNote(manager, await sendInvoice(manager, draft));

  const response = await manager.post('/invoices', { orderId });

  expect(response.status).toBe(201);
});

test("an invoice from an order is linked to the order's quote", async () => {
  const manager = await createWorkspace();
  const { id: quoteId, dealId } = await createApprovedQuote(manager);
  const { id: orderId } = await createConfirmedOrder(manager, { quoteId, dealId });

  const response = await manager.post('/invoices', { orderId });

  expect(response.body).toMatchObject({ orderId, quoteId });
});
