import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import { addMonthsToDate } from '../server/src/domain/recurrence.ts';
import { formatDate } from '../src/utils/dates';
import { createWorkspace, generateEmail, waitForMail } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';
import { API_PORT, API_URL, DATABASE_URL } from './support/environment';

const LINE = { description: 'Retainer', qty: '2', unitPrice: '100', vatPct: '24' };

/** The scheduler only enqueues mail, so it never connects to SMTP_URL. */
function runScheduler() {
  return promisify(execFile)('npx', ['tsx', 'server/src/commands/runScheduler.ts'], {
    env: {
      ...process.env,
      DATABASE_URL,
      PUBLIC_URL: API_URL,
      SMTP_URL: `smtp://127.0.0.1:${API_PORT}`,
      MAIL_FROM: 'mail@millrace.example',
      FILE_STORAGE_DIRECTORY: tmpdir(),
    },
  });
}

async function createCustomer() {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', {
    name: 'Halden Foods',
    billingEmail: generateEmail(),
  });
  return { manager, account };
}

async function openInvoice(page, { isSent }) {
  const { manager, account } = await createCustomer();
  const invoice = await manager.post('/invoices', { accountId: account.id, lines: [LINE] });
  if (isSent) {
    await manager.post(`/invoices/${invoice.id}/send`, { recipientEmails: [] });
  }
  await openApp(page, manager, `/invoices/${invoice.id}`);
  return { manager, account };
}

async function chooseInvoiceAction(page, label) {
  await tapButton(page, 'Invoice actions');
  await tapButton(page, label);
}

test('acceptance check 11: a monthly invoice due today gets a draft and a run a month later', async ({
  page,
}) => {
  const { manager } = await openInvoice(page, { isSent: true });
  const today = new Date().toISOString().slice(0, 10);
  await chooseInvoiceAction(page, 'Repeat');
  await tapButton(page, /^Next draft: /);
  await tapButton(page, 'Today');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Repeats monthly')).toBeVisible();

  await runScheduler();

  const [source] = (await manager.get('/invoices?status=recurring')).items;
  expect(source.nextRun).toBe(addMonthsToDate(today, 1));
  await openApp(page, manager, '/invoices?status=draft');
  await expect(getVisibleText(page, '1 invoice')).toBeVisible();
  await expect(getVisibleText(page, 'Created by a recurring invoice')).toBeVisible();
  await expect(getVisibleText(page, formatDate(today))).toBeVisible();
});

test('a scheduled invoice shows its date and can go back to draft', async ({ page }) => {
  await openInvoice(page, { isSent: false });
  await chooseInvoiceAction(page, 'Schedule');
  await tapButton(page, 'Schedule invoice');
  await expect(page.getByText(/^Sends on 1 /)).toBeVisible();

  await tapButton(page, 'Back to draft');

  await expect(getButton(page, 'Edit draft')).toBeVisible();
});

test('a full credit note is mailed and marks the invoice as credited', async ({ page }) => {
  const { account } = await openInvoice(page, { isSent: true });

  await chooseInvoiceAction(page, 'Issue credit note');
  await fillField(page, 'Reason', 'Sent by mistake');
  await tapButton(page, 'Issue credit note');

  await expect(getVisibleText(page, 'Credited')).toBeVisible();
  expect((await waitForMail(account.billingEmail)).subject).toContain('Credit note INV-0002');
});

test('a credit of one line leaves the other line to pay', async ({ page }) => {
  const { manager, account } = await createCustomer();
  const lines = [
    { description: 'Workshop', qty: '1', unitPrice: '100', vatPct: '24' },
    { description: 'Handbook', qty: '1', unitPrice: '50', vatPct: '10' },
  ];
  const invoice = await manager.post('/invoices', { accountId: account.id, lines });
  await manager.post(`/invoices/${invoice.id}/send`, { recipientEmails: [] });
  await openApp(page, manager, `/invoices/${invoice.id}`);

  await chooseInvoiceAction(page, 'Issue credit note');
  await page.getByRole('radio', { name: 'Chosen lines' }).tap();
  await page.getByRole('checkbox', { name: 'Credit Handbook' }).tap();
  await expect(getVisibleText(page, 'Credits €55.00. Leaves €124.00 to pay.')).toBeVisible();
  await tapButton(page, 'Issue credit note');

  await expect(getVisibleText(page, 'Credit note INV-0002 issued')).toBeVisible();
  expect((await manager.get('/credit-notes')).items).toMatchObject([{ net: '50.00', vat: '5.00' }]);
});

test('a share of a fixed price becomes an instalment', async ({ page }) => {
  const { manager, account } = await createCustomer();
  await manager.post('/projects', {
    name: 'Webshop',
    accountId: account.id,
    billingType: 'fixed',
    fixedPrice: '30000',
  });
  await openApp(page, manager, `/new-invoice?accountId=${account.id}`);

  await page.getByRole('radio', { name: '30%' }).tap();
  await tapButton(page, 'Create invoice');

  await expect(getVisibleText(page, 'Webshop · Instalment, 30%')).toBeVisible();
});

test('"Ready to invoice" creates a draft for each account', async ({ page }) => {
  const manager = await createWorkspace();
  for (const name of ['Halden Foods', 'Kivi Lifts']) {
    const account = await manager.post('/accounts', { name });
    const project = await manager.post('/projects', {
      name,
      accountId: account.id,
      billRate: '80',
    });
    await manager.post('/time-entries', {
      projectId: project.id,
      start: '2025-01-06T08:00:00Z',
      end: '2025-01-06T09:00:00Z',
    });
  }
  await openApp(page, manager, '/ready-to-invoice');

  await tapButton(page, 'Create 2 drafts');

  await expect(getVisibleText(page, '2 invoices')).toBeVisible();
});

test('a credit note that was issued without mail can be mailed later', async ({ page }) => {
  const { manager, account } = await createCustomer();
  const invoice = await manager.post('/invoices', { accountId: account.id, lines: [LINE] });
  await manager.post(`/invoices/${invoice.id}/send`, { recipientEmails: [] });
  await manager.post(`/invoices/${invoice.id}/credit-notes`, {});
  await openApp(page, manager, `/invoices/${invoice.id}`);

  await tapButton(page, 'Actions for Credit note INV-0002');
  await tapButton(page, 'Send by e-mail');
  await tapButton(page, 'Send credit note');

  expect((await waitForMail(account.billingEmail)).subject).toContain('INV-0002');
});
