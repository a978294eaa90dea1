import { expect, test } from 'vitest';
import { renderSalesDocument } from '../../src/documents/documentTemplate.ts';
import { html } from '../../src/documents/html.ts';
import { getPdfFileName } from '../../src/documents/salesDocument.ts';
import { buildLine, buildParty, buildSalesDocument, getPageText } from '../factories/documents.ts';

function renderText(fields, slots) {
  return getPageText(renderSalesDocument(buildSalesDocument(fields), slots));
}

test('markup in any text of the document stays text', () => {
  const markup = '"</style><marquee>';
  const party = buildParty({ name: markup, street: markup, city: markup, vatId: markup });
  const fields = [{ label: 'Your reference', value: markup }];

  const page = renderSalesDocument(
    buildSalesDocument({
      number: markup,
      logoDataUri: markup,
      seller: party,
      buyer: party,
      fields,
      paymentFields: fields,
      coverLetter: markup,
      note: markup,
      lines: [buildLine({ description: markup })],
    }),
  );

  expect(page).not.toContain('<marquee');
  expect(page).toContain('&quot;&lt;/style&gt;&lt;marquee&gt;');
});

test('three lines of 10.10 at 24% print a total of 37.56', () => {
  const line = buildLine({ unitPrice: '10.10', vatPct: '24' });

  const text = renderText({ lines: [line, line, line] });

  expect(text).toContain('Total EUR €37.56');
});

test('50 minutes at 80 print as 0:50 and 66.67', () => {
  const text = renderText({
    lines: [buildLine({ qty: '0.833333', unit: 'hour', unitPrice: '80' })],
  });

  expect(text).toContain('0:50 h €80.00 0% €66.67');
});

test('a unit price prints with all its decimals', () => {
  const text = renderText({ lines: [buildLine({ qty: '1000', unitPrice: '0.012345' })] });

  expect(text).toContain('€0.012345 0% €12.35');
});

test('a currency without a minor unit prints no decimals', () => {
  const lines = [buildLine({ qty: '3', unitPrice: '333', vatPct: '10' })];

  const text = renderText({ currency: 'JPY', lines });

  expect(text).toContain('Total JPY JP¥1,099 ');
});

test('each VAT rate is listed with its base', () => {
  const lines = [buildLine({ vatPct: '25.5' }), buildLine({ unitPrice: '50', vatPct: '10' })];

  const text = renderText({ lines });

  expect(text).toContain('VAT 25.5% of €100.00 €25.50 VAT 10% of €50.00 €5.00');
});

test('a reverse-charge line adds the statement that the customer accounts for VAT', () => {
  const text = renderText({ lines: [buildLine({ vatExemptionReason: 'reverse_charge' })] });

  expect(text).toContain('Reverse charge: the customer accounts for the VAT');
});

test('a quote shows its cover letter before the lines and the response form after them', () => {
  const responseForm = html`<button>Accept</button>`;

  const text = renderText({ title: 'Quote', coverLetter: 'Dear Ingrid' }, { responseForm });

  expect(text).toMatch(/Dear Ingrid.*Design.*Accept/);
});

test('a slash in the number does not reach the file name', () => {
  const document = buildSalesDocument({ number: '2027/0001' });

  expect(getPdfFileName(document)).toBe('Invoice-2027-0001.pdf');
});
