import { expect, test } from 'vitest';
import { createEInvoice, getUblText } from '../../factories/eInvoices.ts';
import { buildLine, createInvoice } from '../../factories/invoices.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';

const LINE_WITH_HALF_CENT_VAT = buildLine({ qty: '1', unitPrice: '1', vatPct: '25.5' });

test('missing details refuse the XML and name each field', async () => {
  const { manager, invoicePath } = await createEInvoice({
    seller: { country: null, vatId: null },
    buyer: { country: null },
  });

  const response = await manager.get(`${invoicePath}/ubl`);

  expect(response.body.code).toBe('details_incomplete');
  expect(getErrorFields(response)).toEqual(['seller.country', 'seller.vatId', 'buyer.country']);
});

test('a VAT id without a country prefix counts as missing', async () => {
  const { manager, invoicePath } = await createEInvoice({ seller: { vatId: '1234567-1' } });

  const check = await getBody(manager.get(`${invoicePath}/ubl-check`));

  expect(check).toEqual({ isReady: false, missingFields: ['seller.vatId'], vatMismatches: [] });
});

test("reverse charge requires the buyer's VAT id", async () => {
  const { manager, invoicePath } = await createEInvoice({
    buyer: { vatId: null },
    lines: [buildLine({ vatPct: '0', vatExemptionReason: 'reverse_charge' })],
  });

  const check = await getBody(manager.get(`${invoicePath}/ubl-check`));

  expect(check.missingFields).toEqual(['buyer.vatId']);
});

test('a required field that is entered after sending completes the XML', async () => {
  const { manager, invoicePath } = await createEInvoice({ seller: { vatId: null } });

  await getBody(manager.patch('/workspace', { vatId: 'FI76543210' }));

  expect(await getUblText(manager, invoicePath)).toContain('FI76543210');
});

test('a field that is changed after sending keeps its sent value', async () => {
  const { manager, invoicePath } = await createEInvoice({ seller: { vatId: 'FI12345671' } });

  await getBody(manager.patch('/workspace', { vatId: 'FI76543210' }));

  expect(await getUblText(manager, invoicePath)).toContain('FI12345671');
});

test('per-line VAT that is 0.99 from the VAT of the sum is accepted', async () => {
  const { manager, invoicePath } = await createEInvoice({
    lines: Array(199).fill(LINE_WITH_HALF_CENT_VAT),
  });

  const check = await getBody(manager.get(`${invoicePath}/ubl-check`));

  expect(check.isReady).toBe(true);
});

test('per-line VAT that is 1.00 from the VAT of the sum refuses the XML', async () => {
  const { manager, invoicePath } = await createEInvoice({
    lines: Array(200).fill(LINE_WITH_HALF_CENT_VAT),
  });

  const response = await manager.get(`${invoicePath}/ubl`);

  expect(response.body.code).toBe('vat_mismatch');
  expect(response.body.detail).toMatch(/52\.00.*51\.00/);
});

test('a draft has no XML', async () => {
  const manager = await createWorkspace();
  const draft = await createInvoice(manager);

  const response = await manager.get(`/invoices/${draft.id}/ubl`);

  expect(response.body.code).toBe('invalid_status');
});

test('a void invoice has no XML', async () => {
  const { manager, invoicePath } = await createEInvoice();
  await getBody(manager.post(`${invoicePath}/void`));

  const response = await manager.get(`${invoicePath}/ubl`);

  expect(response.body.code).toBe('invalid_status');
});
