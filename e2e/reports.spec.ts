import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { fillField, getButton, getVisibleText, openApp, tapButton } from './support/app';

test('an opening balance and a fixed cost give the closing balance', async ({ page }) => {
  const finance = await addMember(await createWorkspace(), 'finance');
  await openApp(page, finance, '/reports');

  await tapButton(page, /^Cash flow/);
  await tapButton(page, /^Opening balance and fixed costs/);
  await tapButton(page, /^Opening balance, Not entered/);
  await fillField(page, 'Balance', '10000');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await tapButton(page, 'Add fixed cost');
  await fillField(page, 'Name', 'Rent');
  await fillField(page, 'Amount a month', '1500');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await tapButton(page, 'Back');

  await expect(getVisibleText(page, '€1,000')).toBeVisible();
});

test('Export CSV shares the rows of the report', async ({ page }) => {
  const manager = await createWorkspace();
  await manager.post('/fixed-costs', { name: 'Rent', amount: '1500' });
  await openApp(page, manager, '/reports/cash-flow');

  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, 'Export CSV');

  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv.match(/^Rent,Fixed cost,,[\d-]+,-1500\.00,/gm)).toHaveLength(6);
});
