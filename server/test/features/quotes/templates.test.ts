import { expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import { createDeal } from '../../factories/deals.ts';
import { buildLine } from '../../factories/documents.ts';
import { createQuoteTemplate, getQuote } from '../../factories/quotes.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

async function createQuoteFromTemplate({ template = {}, account = {}, deal = {} }) {
  const manager = await createWorkspace();
  const { id: templateId } = await createQuoteTemplate(manager, {
    defaultLines: [buildLine({ vatPct: '24' })],
    ...template,
  });
  const { id: accountId } = await createAccount(manager, account);
  const { id: dealId } = await createDeal(manager, { accountId, ...deal });
  return { manager, quote: await getBody(manager.post('/quotes', { dealId, templateId })) };
}

test('a new workspace has one template', async () => {
  const manager = await createWorkspace();

  const response = await manager.get('/quote-templates');

  expect(response.body.items).toMatchObject([{ name: 'Standard quote' }]);
});

test("a quote takes the template's lines and validity period", async () => {
  const { quote } = await createQuoteFromTemplate({ template: { validityDays: 7 } });

  expect(quote).toMatchObject({ total: '124.00', validUntil: '2027-01-18' });
});

test('a quote fills in the known placeholders of the cover letter', async () => {
  const { quote } = await createQuoteFromTemplate({
    template: { coverLetter: '{customer}, {deal}, {sender}, {other}' },
    account: { name: 'Halden Foods' },
  });

  expect(quote.coverLetter).toBe('Halden Foods, Webshop, Maria Manager, {other}');
});

test("the account's own VAT replaces the template's", async () => {
  const account = { defaultVatPct: '0', vatExemptionReason: 'reverse_charge' };

  const { quote } = await createQuoteFromTemplate({ account });

  expect(quote.lines).toMatchObject([{ vat: '0.00', vatExemptionReason: 'reverse_charge' }]);
});

test("the template's prices are converted to the deal's currency", async () => {
  const { quote } = await createQuoteFromTemplate({ deal: { currency: 'USD', rateToBase: '0.8' } });

  expect(quote.net).toBe('125.00');
});

test('renaming a template keeps its lines', async () => {
  const manager = await createWorkspace();
  const { id, defaultLines } = await createQuoteTemplate(manager, { defaultLines: [buildLine()] });

  const response = await manager.patch(`/quote-templates/${id}`, { name: 'Audit' });

  expect(response.body).toMatchObject({ name: 'Audit', defaultLines });
});

test('deleting a template keeps the quotes made from it', async () => {
  const { manager, quote } = await createQuoteFromTemplate({});

  await manager.delete(`/quote-templates/${quote.templateId}`);

  expect(await getQuote(manager, quote)).toMatchObject({ templateId: null, total: '124.00' });
});
