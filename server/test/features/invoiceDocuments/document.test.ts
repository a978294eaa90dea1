import { expect, test } from 'vitest';
import { getPageText } from '../../factories/documents.ts';
import { uploadFile } from '../../factories/files.ts';
import { createDraftDocument, createLinkedDocument } from '../../factories/invoiceDocuments.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

test('the document of a draft is watermarked', async () => {
  const { manager, invoicePath } = await createDraftDocument();

  const response = await manager.get(`${invoicePath}/document`);

  expect(getPageText(response.text)).toContain('Invoice Draft');
});

test('the document of a sent invoice shows its number and dates', async () => {
  const { manager, invoicePath } = await createLinkedDocument();

  const response = await manager.get(`${invoicePath}/document`);

  expect(getPageText(response.text)).toMatch(
    /Invoice INV-0001 From .*Issue date 11 Jan 2027 Due date 25 Jan 2027/,
  );
});

test("the document shows the workspace's bank details", async () => {
  const { manager, invoicePath } = await createDraftDocument();
  await getBody(manager.patch('/workspace', { iban: 'FI2112345600000785', bic: 'NDEAFIHH' }));

  const response = await manager.get(`${invoicePath}/document`);

  expect(getPageText(response.text)).toContain('IBAN FI21 1234 5600 0007 85 BIC NDEAFIHH');
});

test('the document embeds the logo as a data URI', async () => {
  const { manager, invoicePath } = await createDraftDocument();
  const content = Buffer.from(PNG_BASE64, 'base64');
  const logo = await uploadFile(manager, { name: 'logo.png', content, contentType: 'image/png' });
  await getBody(manager.patch('/workspace', { logoFileId: logo.id }));

  const response = await manager.get(`${invoicePath}/document`);

  expect(response.text).toContain(`src="data:image/png;base64,${PNG_BASE64}"`);
});

test("the document of another workspace's invoice is not found", async () => {
  const { invoicePath } = await createDraftDocument();
  const otherManager = await createWorkspace();

  const response = await otherManager.get(`${invoicePath}/document`);

  expect(response.status).toBe(404);
});
