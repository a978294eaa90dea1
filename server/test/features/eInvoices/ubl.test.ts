import { expect, test } from 'vitest';
import { createEInvoice, getUbl, getUblText } from '../../factories/eInvoices.ts';
import { buildLine, createCreditNote } from '../../factories/invoices.ts';

function listVatBreakdowns(ubl) {
  return [ubl['cac:TaxTotal']['cac:TaxSubtotal']].flat().map(subtotal => ({
    code: subtotal['cac:TaxCategory']['cbc:ID'],
    vatPct: subtotal['cac:TaxCategory']['cbc:Percent'],
    reason: subtotal['cac:TaxCategory']['cbc:TaxExemptionReason'],
    net: subtotal['cbc:TaxableAmount']['#'],
    vat: subtotal['cbc:TaxAmount']['#'],
  }));
}

test('a sent invoice has its number, dates, bank account and total in the XML', async () => {
  const { manager, invoicePath } = await createEInvoice();

  const ubl = await getUbl(manager, invoicePath);

  expect(ubl).toMatchObject({
    '@xmlns': 'urn:oasis:names:specification:ubl:schema:xsd:Invoice-2',
    'cbc:CustomizationID': 'urn:cen.eu:en16931:2017',
    'cbc:ID': 'INV-0001',
    'cbc:IssueDate': '2027-01-11',
    'cbc:DueDate': '2027-01-25',
    'cbc:InvoiceTypeCode': '380',
    'cac:PaymentMeans': { 'cac:PayeeFinancialAccount': { 'cbc:ID': 'FI2112345600000785' } },
    'cac:LegalMonetaryTotal': { 'cbc:PayableAmount': { '@currencyID': 'EUR', '#': '248.00' } },
  });
});

test('mixed rates give one VAT breakdown per rate', async () => {
  const { manager, invoicePath } = await createEInvoice({
    lines: [
      buildLine({ vatPct: '25.5' }),
      buildLine({ vatPct: '14' }),
      buildLine({ vatPct: '14.0' }),
    ],
  });

  const ubl = await getUbl(manager, invoicePath);

  expect(listVatBreakdowns(ubl)).toEqual([
    { code: 'S', vatPct: '25.5', net: '200.00', vat: '51.00' },
    { code: 'S', vatPct: '14', net: '400.00', vat: '56.00' },
  ]);
});

test.each([
  { vatExemptionReason: 'reverse_charge', code: 'AE', reason: 'Reverse charge' },
  { vatExemptionReason: 'exempt', code: 'E', reason: 'Exempt from VAT' },
  { vatExemptionReason: null, code: 'Z', reason: undefined },
])('a 0% line with reason $vatExemptionReason has category $code', async testCase => {
  const { vatExemptionReason, code, reason } = testCase;
  const { manager, invoicePath } = await createEInvoice({
    lines: [buildLine({ vatPct: '0', vatExemptionReason })],
  });

  const ubl = await getUbl(manager, invoicePath);

  expect(listVatBreakdowns(ubl)).toEqual([
    { code, reason, vatPct: '0', net: '200.00', vat: '0.00' },
  ]);
});

test('a discount line has a negative quantity and a positive price', async () => {
  const { manager, invoicePath } = await createEInvoice({
    lines: [buildLine(), buildLine({ qty: '1', unitPrice: '-20' })],
  });

  const ubl = await getUbl(manager, invoicePath);

  expect(ubl['cac:InvoiceLine'][1]).toMatchObject({
    'cbc:InvoicedQuantity': { '#': '-1' },
    'cbc:LineExtensionAmount': { '#': '-20.00' },
    'cac:Price': { 'cbc:PriceAmount': { '#': '20' } },
  });
});

test('hours keep their 6 decimals', async () => {
  const { manager, invoicePath } = await createEInvoice({
    lines: [buildLine({ qty: '0.333333', unit: 'hour' })],
  });

  const ubl = await getUbl(manager, invoicePath);

  expect(ubl['cac:InvoiceLine']['cbc:InvoicedQuantity']).toEqual({
    '@unitCode': 'HUR',
    '#': '0.333333',
  });
});

test("150 small lines have the invoice's per-line VAT, not the VAT of their sum", async () => {
  const { manager, invoice, invoicePath } = await createEInvoice({
    lines: Array(150).fill(buildLine({ qty: '1', unitPrice: '1', vatPct: '25.5' })),
  });

  const ubl = await getUbl(manager, invoicePath);

  expect(invoice.vat).toBe('39.00');
  expect(listVatBreakdowns(ubl)).toMatchObject([{ net: '150.00', vat: '39.00' }]);
});

test('a credit note refers to its invoice and has positive amounts', async () => {
  const { manager, invoice } = await createEInvoice();
  const creditNote = await createCreditNote(manager, invoice, { amount: '124.00' });

  const ubl = await getUbl(manager, `/credit-notes/${creditNote.id}`);

  expect(ubl).toMatchObject({
    'cbc:ID': 'INV-0002',
    'cbc:CreditNoteTypeCode': '381',
    'cac:BillingReference': { 'cac:InvoiceDocumentReference': { 'cbc:ID': 'INV-0001' } },
    'cac:LegalMonetaryTotal': { 'cbc:PayableAmount': { '#': '124.00' } },
    'cac:CreditNoteLine': { 'cbc:CreditedQuantity': { '#': '1' } },
  });
});

test('markup and entities in a name stay text', async () => {
  const { manager, invoicePath } = await createEInvoice({
    buyer: { name: 'A & B &amp; <C> &#38;' },
  });

  const xml = await getUblText(manager, invoicePath);

  expect(xml).toContain('>A &amp; B &amp;amp; &lt;C&gt; &amp;#38;<');
});

test('a control character that XML forbids is replaced', async () => {
  const { manager, invoicePath } = await createEInvoice({
    lines: [buildLine({ description: 'A\u000BB' })],
  });

  const xml = await getUblText(manager, invoicePath);

  expect(xml).toContain('<cbc:Name>A\uFFFDB</cbc:Name>');
});

test('a note that resembles a subject code is given a valid one', async () => {
  const { manager, invoicePath } = await createEInvoice({ note: 'Tickets #12 #13' });

  const ubl = await getUbl(manager, invoicePath);

  expect(ubl['cbc:Note']).toBe('#AAI#Tickets #12 #13');
});
