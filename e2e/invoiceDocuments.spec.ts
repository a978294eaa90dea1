import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { PHONE } from './support/environment';

test("a customer downloads the PDF from the invoice's page on a phone", async ({ page }) => {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', { name: 'Halden Foods' });
  const invoice = await manager.post('/invoices', {
    accountId: account.id,
    lines: [{ description: 'Workshop', qty: '2', unitPrice: '100', vatPct: '24' }],
  });
  await manager.post(`/invoices/${invoice.id}/send`, { recipientEmails: [] });
  const link = await manager.post(`/invoices/${invoice.id}/link`);
  await page.setViewportSize(PHONE);
  await page.goto(link.url);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download PDF' }).tap();

  expect((await download).suggestedFilename()).toBe('Invoice-INV-0001.pdf');
});
