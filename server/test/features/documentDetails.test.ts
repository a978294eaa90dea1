import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MAX_DETAIL_BATCH_SIZE } from '../../src/domain/limits.ts';
import { createInvoice, createPayment, createSentInvoice } from '../factories/invoices.ts';
import { createOrder } from '../factories/orders.ts';
import { createQuote } from '../factories/quotes.ts';
import { createWorkspace, getBody } from '../support/clients.ts';

async function getListedVersion(client, listPath) {
  return (await getBody(client.get(listPath))).items[0].version;
}

describe.each([
  { listPath: '/invoices', batchPath: '/invoice-details', createDocument: createInvoice },
  { listPath: '/quotes', batchPath: '/quote-details', createDocument: createQuote },
  { listPath: '/orders', batchPath: '/order-details', createDocument: createOrder },
])('$batchPath', ({ listPath, batchPath, createDocument }) => {
  test('returns each document as its own route does', async () => {
    const manager = await createWorkspace();
    const ids = [(await createDocument(manager)).id, (await createDocument(manager)).id].sort();
    const expected = await Promise.all(ids.map(id => getBody(manager.get(`${listPath}/${id}`))));

    const response = await manager.get(`${batchPath}?ids=${ids.join()}`);

    expect(response.body.items).toMatchObject(expected);
  });

  test("leaves out an unknown id and another workspace's", async () => {
    const manager = await createWorkspace();
    const otherDocument = await createDocument(await createWorkspace());

    const response = await manager.get(`${batchPath}?ids=${otherDocument.id},${randomUUID()}`);

    expect(response.body.items).toEqual([]);
  });

  test('refuses more ids than the limit', async () => {
    const manager = await createWorkspace();
    const ids = Array.from({ length: MAX_DETAIL_BATCH_SIZE + 1 }, () => randomUUID());

    const response = await manager.get(`${batchPath}?ids=${ids.join()}`);

    expect(response.body.code).toBe('invalid_input');
  });

  test("an edit of a line's text changes the version in the list", async () => {
    const manager = await createWorkspace();
    const document = await createDocument(manager);
    const initialVersion = await getListedVersion(manager, listPath);
    const [{ qty, unitPrice, vatPct }] = document.lines;
    const lines = [{ description: 'Renamed', qty, unitPrice, vatPct }];

    await getBody(manager.patch(`${listPath}/${document.id}`, { lines }));

    expect(await getListedVersion(manager, listPath)).not.toBe(initialVersion);
  });
});

test("an invoice's detail includes its payments", async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);
  const payment = await createPayment(manager, invoice, { amount: '10' });

  const response = await manager.get(`/invoice-details?ids=${invoice.id}`);

  expect(response.body.items[0].payments).toEqual([payment]);
});

test("an edit of a payment's note changes the invoice's version", async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);
  const payment = await createPayment(manager, invoice, { amount: '10' });
  const initialVersion = await getListedVersion(manager, '/invoices');

  await getBody(manager.patch(`/invoices/${invoice.id}/payments/${payment.id}`, { note: 'Cash' }));

  expect(await getListedVersion(manager, '/invoices')).not.toBe(initialVersion);
});
