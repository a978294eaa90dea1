import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';

async function downloadWithButton(page, name) {
  const pendingDownload = page.waitForEvent('download');
  await tapButton(page, name);
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

async function createSentInvoice(manager, accountFields) {
  const account = await manager.post('/accounts', { name: 'Halden Foods', ...accountFields });
  const invoice = await manager.post('/invoices', {
    accountId: account.id,
    lines: [{ description: 'Workshop', qty: '2', unitPrice: '100', vatPct: '24' }],
  });
  return manager.post(`/invoices/${invoice.id}/send`, { recipientEmails: [] });
}

test('a searched list exports only the matching rows', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Halden Foods' });
  await manager.post('/accounts', { name: 'Kivi Bank' });
  await openApp(page, manager, '/accounts');
  await expect(getButton(page, /^Halden Foods/)).toBeVisible();
  await fillField(page, 'Search accounts', 'kivi');
  await expect(getButton(page, /^Halden Foods/)).toBeHidden();

  await tapButton(page, 'More actions');
  const { text } = await downloadWithButton(page, 'Export CSV');

  expect(text.trim().split('\r\n').slice(1)).toEqual([expect.stringMatching(/^Kivi Bank,/)]);
});

test('a finance user exports a period for the accountant', async ({ page }) => {
  const financeUser = await addMember(await createWorkspace(), 'finance');
  await openApp(page, financeUser, '/settings/export');

  const { name } = await downloadWithButton(page, 'Export period');

  expect(name).toMatch(/^accounting-\d{4}-\d\d-01-to-.*\.zip$/);
});

test('an invoice with complete details is shared as XML', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.patch('/workspace', { country: 'FI', vatId: 'FI12345671' });
  const invoice = await createSentInvoice(manager, { country: 'DE' });
  await openApp(page, manager, `/invoices/${invoice.id}`);

  await tapButton(page, 'Invoice actions');
  await tapButton(page, 'E-invoice');
  const { text } = await downloadWithButton(page, 'Share XML');

  expect(text).toContain('<cbc:PayableAmount currencyID="EUR">248.00<');
});

test('an invoice with incomplete details names the missing field', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.patch('/workspace', { country: 'FI', vatId: 'FI12345671' });
  const invoice = await createSentInvoice(manager, { country: null });
  await openApp(page, manager, `/invoices/${invoice.id}`);

  await tapButton(page, 'Invoice actions');
  await tapButton(page, 'E-invoice');

  await expect(getVisibleText(page, 'The customer’s country')).toBeVisible();
});
