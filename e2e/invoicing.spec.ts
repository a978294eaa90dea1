import { expect, test } from '@playwright/test';
import { createWorkspace, generateEmail, waitForMail } from './support/api';
import { chooseOption, fillField, getVisibleText, openApp, tapButton } from './support/app';
import { PHONE } from './support/environment';

/** A project with 1 h of "Workshop" and 2 h of "Prototype". */
async function createProjectWithTime(projectFields = {}) {
  const manager = await createWorkspace();
  const account = await manager.post('/accounts', {
    name: 'Halden Foods',
    billingEmail: generateEmail(),
  });
  const project = await manager.post('/projects', {
    name: 'Loyalty pilot',
    accountId: account.id,
    billRate: '80',
    ...projectFields,
  });
  const addEntry = (note, start, end) =>
    manager.post('/time-entries', { projectId: project.id, note, start, end });
  await addEntry('Workshop', '2025-03-03T09:00:00Z', '2025-03-03T10:00:00Z');
  await addEntry('Prototype', '2025-03-04T09:00:00Z', '2025-03-04T11:00:00Z');
  return { manager, account, project, creatorPath: `/new-invoice?projectId=${project.id}` };
}

async function getEntriesByNote(manager) {
  const { items } = await manager.get('/time-entries');
  return Object.fromEntries(items.map(entry => [entry.note, entry]));
}

async function getOnlyInvoice(manager) {
  const { items } = await manager.get('/invoices');
  expect(items).toHaveLength(1);
  return manager.get(`/invoices/${items[0].id}`);
}

async function createDraft(page) {
  await tapButton(page, 'Create invoice');
  await expect(getVisibleText(page, 'Draft created')).toBeVisible();
}

test('acceptance check 8: 3 h at rate 80 become a line of 240, and the entries lock', async ({
  page,
}) => {
  const { manager, creatorPath } = await createProjectWithTime();
  await openApp(page, manager, creatorPath);

  await createDraft(page);

  const invoice = await getOnlyInvoice(manager);
  const { Workshop, Prototype } = await getEntriesByNote(manager);
  expect(invoice.lines).toMatchObject([{ net: '240.00', timeEntryCount: 2 }]);
  await expect(getVisibleText(page, '€240.00')).toBeVisible();
  await expect(manager.delete(`/time-entries/${Workshop.id}`)).rejects.toThrow('record_locked');
  await expect(manager.delete(`/time-entries/${Prototype.id}`)).rejects.toThrow('record_locked');
});

test("a project's hours are invoiced and mailed in four taps", async ({ page }) => {
  const { manager, account, project } = await createProjectWithTime();
  await openApp(page, manager, `/projects/${project.id}`);

  await tapButton(page, /^Invoice €/);
  await expect(getVisibleText(page, '3:00 h selected')).toBeVisible();
  await createDraft(page);
  await tapButton(page, 'Send');
  await tapButton(page, 'Send invoice');

  const mail = await waitForMail(account.billingEmail);
  expect(mail.attachmentNames).toEqual(['Invoice-INV-0001.pdf']);
});

test('an entry left for later stays billable and off the invoice', async ({ page }) => {
  const { manager, creatorPath } = await createProjectWithTime();
  await openApp(page, manager, creatorPath);

  await page.getByRole('checkbox', { name: 'Include Workshop' }).tap();
  await createDraft(page);

  const { Workshop } = await getEntriesByNote(manager);
  expect((await getOnlyInvoice(manager)).net).toBe('160.00');
  expect(Workshop).toMatchObject({ billable: true, invoiceId: null });
});

test('an entry marked "do not bill" leaves the creator as not billable', async ({ page }) => {
  const { manager, creatorPath } = await createProjectWithTime();
  await openApp(page, manager, creatorPath);

  await tapButton(page, 'Actions for Workshop');
  await tapButton(page, 'Do not bill');
  await expect(getVisibleText(page, 'Don’t bill 1:00 h?')).toBeVisible();
  await tapButton(page, 'Do not bill');

  await expect(getVisibleText(page, '2:00 h selected')).toBeVisible();
  expect((await getEntriesByNote(manager)).Workshop.billable).toBe(false);
});

test('the creator warns about time without a rate', async ({ page }) => {
  const { manager, creatorPath } = await createProjectWithTime({ billRate: null });

  await openApp(page, manager, creatorPath);

  await expect(page.getByText('3:00 h without a rate')).toBeVisible();
});

test('an empty invoice gets a line on a phone', async ({ page }) => {
  await page.setViewportSize(PHONE);
  const manager = await createWorkspace();
  await manager.post('/accounts', { name: 'Halden Foods' });
  await openApp(page, manager, '/new-invoice');

  await chooseOption(page, 'Account', 'Halden Foods');
  await tapButton(page, 'Create empty invoice');
  await fillField(page, 'Description, line 1', 'Workshop');
  await fillField(page, 'Qty, line 1', '1,5');
  await fillField(page, 'Unit price, line 1', '80,50');
  await fillField(page, 'VAT %, line 1', '25,5');
  await tapButton(page, 'Save draft');

  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  expect((await getOnlyInvoice(manager)).total).toBe('151.54');
});
