import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PDF_DOWNLOAD_LIMIT } from '../../../src/documents/pdfDownload.ts';
import { buildLine, getPageText } from '../../factories/documents.ts';
import { createDraftDocument, createLinkedDocument } from '../../factories/invoiceDocuments.ts';
import { anonymous, createWorkspace, getBody } from '../../support/clients.ts';
import { extractPdfPages } from '../../support/pdf.ts';
import { dependencies, setClock } from '../../support/testServer.ts';

const ACCOUNT_NAME = '株式会社テスト';
const LINE_WORDS = ['Łódź', 'Привет', 'שלום', '₹'];
const MULTILINGUAL_INVOICE = {
  account: { name: ACCOUNT_NAME },
  lines: [buildLine({ description: LINE_WORDS.join(' ') })],
};

async function readPage(pagePath) {
  const response = await anonymous.get(pagePath);
  return getPageText(response.text);
}

async function readPdfPages(pagePath) {
  return extractPdfPages(await getBody(anonymous.get(`${pagePath}/pdf`).responseType('blob')));
}

test('a link shows the balance and the due date without a session', async () => {
  const { pagePath } = await createLinkedDocument();

  const text = await readPage(pagePath);

  expect(text).toContain('€100.00 to pay Payment is due on 25 Jan 2027.');
});

test('the page of a partly paid invoice deducts the payment', async () => {
  const { manager, invoicePath, pagePath } = await createLinkedDocument();
  await getBody(manager.post(`${invoicePath}/payments`, { date: '2027-01-11', amount: '40.00' }));

  const text = await readPage(pagePath);

  expect(text).toContain('Paid -€40.00 Balance due €60.00');
});

test('the page of a paid invoice says when it was settled', async () => {
  const { manager, invoicePath, pagePath } = await createLinkedDocument();
  await getBody(manager.post(`${invoicePath}/payments`, { date: '2027-01-11', amount: '100.00' }));

  const text = await readPage(pagePath);

  expect(text).toContain('Paid Settled on 11 Jan 2027.');
});

test('the page of an invoice past its due date says that it is overdue', async () => {
  const { pagePath } = await createLinkedDocument();
  setClock('2027-01-26T10:00:00.000Z');

  const text = await readPage(pagePath);

  expect(text).toContain('€100.00 overdue');
});

test('the page of a void invoice says that there is nothing to pay', async () => {
  const { manager, invoicePath, pagePath } = await createLinkedDocument();
  await getBody(manager.post(`${invoicePath}/void`));

  const text = await readPage(pagePath);

  expect(text).toContain('There is nothing to pay.');
});

test('a draft has no link', async () => {
  const { manager, invoicePath } = await createDraftDocument();

  const response = await manager.post(`${invoicePath}/link`);

  expect(response.body.code).toBe('invalid_status');
});

test("a link to another workspace's invoice is refused as not found", async () => {
  const { invoicePath } = await createLinkedDocument();
  const otherManager = await createWorkspace();

  const response = await otherManager.post(`${invoicePath}/link`);

  expect(response.status).toBe(404);
});

test("a link's token is not stored", async () => {
  const { manager, invoicePath } = await createLinkedDocument();

  const link = await getBody(
    manager.post(`${invoicePath}/link`).set('Idempotency-Key', randomUUID()),
  );

  const { rows } = await dependencies.pool.query(`
    SELECT invoice_links::text FROM invoice_links
    UNION ALL SELECT idempotency_keys::text FROM idempotency_keys`);
  expect(JSON.stringify(rows)).not.toContain(link.url.split('/').at(-1));
});

test('an unknown token gets a page that says what to do', async () => {
  const response = await anonymous.get('/invoice-links/unknown');

  expect(response.status).toBe(404);
  expect(getPageText(response.text)).toContain('ask the sender for a new link');
});

test('text in other scripts is on the page', async () => {
  const { pagePath } = await createLinkedDocument(MULTILINGUAL_INVOICE);

  const text = await readPage(pagePath);

  expect(text).toContain(ACCOUNT_NAME);
  expect(text).toContain(LINE_WORDS.join(' '));
});

// A character without a glyph in the installed fonts is absent from the extracted text.
test('text in other scripts has its glyphs in the PDF', async () => {
  const { pagePath } = await createLinkedDocument(MULTILINGUAL_INVOICE);

  const [text] = await readPdfPages(pagePath);

  const expectedCharacters = [...ACCOUNT_NAME, ...LINE_WORDS.join('')];
  expect([...text]).toEqual(expect.arrayContaining(expectedCharacters));
});

test('the PDF of 80 lines has every line, and the total on its last page', async () => {
  const lines = Array.from({ length: 80 }, (_, index) =>
    buildLine({ description: `Item ${index + 1}` }),
  );
  const { pagePath } = await createLinkedDocument({ lines });

  const pages = await readPdfPages(pagePath);

  expect(pages.join('\n').match(/Item \d+/g)).toEqual(lines.map(line => line.description));
  expect(pages.at(-1)).toContain('Total EUR €8,000.00');
});

test('a PDF download past the limit is refused', async () => {
  const { invoice, pagePath } = await createLinkedDocument();
  for (let count = 0; count < PDF_DOWNLOAD_LIMIT.maxCount; count += 1) {
    await dependencies.rateLimiter.consume(PDF_DOWNLOAD_LIMIT, invoice.id);
  }

  const response = await anonymous.get(`${pagePath}/pdf`);

  expect(response.status).toBe(429);
});

test('a note that does not fit below the total moves to the next page with it', async () => {
  const lines = Array.from({ length: 14 }, () => buildLine());
  const { pagePath } = await createLinkedDocument({ lines, note: 'Payment terms\n'.repeat(20) });

  const [, secondPage] = await readPdfPages(pagePath);

  expect(secondPage).toMatch(/Total EUR.*Payment terms/s);
});
