import { expect, test } from '@playwright/test';
import { createWorkspace, generateEmail, waitForMail } from './support/api';
import { fillField, getVisibleText, openApp, tapButton } from './support/app';
import { PHONE } from './support/environment';

/** A workspace with one draft of 248.00. */
async function createDraft() {
  const manager = await createWorkspace();
  const billingEmail = generateEmail();
  const account = await manager.post('/accounts', { name: 'Halden Foods', billingEmail });
  const invoice = await manager.post('/invoices', {
    accountId: account.id,
    lines: [{ description: 'Workshop', qty: '2', unitPrice: '100', vatPct: '24' }],
  });
  return { manager, billingEmail, path: `/invoices/${invoice.id}` };
}

async function openSentInvoice(page, paymentAmount?) {
  const { manager, path } = await createDraft();
  await manager.post(`${path}/send`, { recipientEmails: [] });
  if (paymentAmount) {
    await manager.post(`${path}/payments`, { amount: paymentAmount });
  }
  await openApp(page, manager, '/invoices');
}

test('a draft sent from a phone reaches the customer and shows as delivered', async ({ page }) => {
  const { manager, billingEmail } = await createDraft();
  await page.setViewportSize(PHONE);
  await openApp(page, manager, '/invoices');

  await tapButton(page, /^Halden Foods/);
  await tapButton(page, 'Send');
  await tapButton(page, 'Send invoice');

  expect((await waitForMail(billingEmail)).subject).toContain('INV-0001');
  await expect(getVisibleText(page, 'Delivered to')).toBeVisible();
});

test('while SMTP refuses, a sent invoice shows its mail as waiting until SMTP accepts', async ({
  page,
}) => {
  const { manager, billingEmail, path } = await createDraft();
  const deferralPath = `/dev/deferred-recipients/${billingEmail}`;
  await manager.post(deferralPath);
  await openApp(page, manager, path);

  await tapButton(page, 'Send');
  await tapButton(page, 'Send invoice');
  await expect
    .poll(async () => (await manager.get(deferralPath)).refusalCount, { timeout: 45_000 })
    .toBeGreaterThan(0);
  await expect(getVisibleText(page, 'The e-mail is waiting to go out')).toBeVisible();
  await manager.delete(deferralPath);

  expect((await waitForMail(billingEmail)).subject).toContain('INV-0001');
  await expect(getVisibleText(page, 'Delivered to')).toBeVisible();
});

test('a partial payment leaves the rest due', async ({ page }) => {
  await openSentInvoice(page);

  await tapButton(page, 'Record payment');
  await fillField(page, 'Amount (EUR)', '100');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, '€148.00 still due')).toBeVisible();
  await expect(getVisibleText(page, 'Partly paid')).toBeVisible();
});

test('raising a payment to the total settles the invoice', async ({ page }) => {
  await openSentInvoice(page, '100');

  await tapButton(page, /^Payment, /);
  await fillField(page, 'Amount (EUR)', '248');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Paid in full')).toBeVisible();
});

test('deleting the payment makes the invoice outstanding again', async ({ page }) => {
  await openSentInvoice(page, '248');

  await tapButton(page, /^Payment, /);
  await tapButton(page, 'Delete');
  await expect(page.getByText('The balance of INV-0001 becomes €248.00.')).toBeVisible();
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, '€248.00 outstanding')).toBeVisible();
});

test('a refund reopens a paid invoice', async ({ page }) => {
  await openSentInvoice(page, '248');
  await expect(getVisibleText(page, 'Paid in full')).toBeVisible();

  await tapButton(page, 'Invoice actions');
  await tapButton(page, 'Record refund');
  await fillField(page, 'Amount (EUR)', '48');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, '€48.00 still due')).toBeVisible();
});

test('a voided invoice is no longer outstanding', async ({ page }) => {
  await openSentInvoice(page);

  await tapButton(page, 'Invoice actions');
  await tapButton(page, 'Void invoice');
  await expect(page.getByText('Void INV-0001?')).toBeVisible();
  await tapButton(page, 'Void invoice');

  await expect(getVisibleText(page, '€0.00 outstanding')).toBeVisible();
});

test('deleting the only draft returns to the empty list', async ({ page }) => {
  const { manager } = await createDraft();
  await openApp(page, manager, '/invoices');

  await tapButton(page, 'Invoice actions');
  await tapButton(page, 'Delete draft');
  await tapButton(page, 'Delete');

  await expect(getVisibleText(page, 'No invoices yet')).toBeVisible();
});
