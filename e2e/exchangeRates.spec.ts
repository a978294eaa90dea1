import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { chooseOption, fillField, getButton, openApp, tapButton } from './support/app';

function getRateField(page, currency) {
  return page.getByRole('textbox', { name: `Exchange rate (EUR for 1 ${currency})` });
}

async function openFormWithUsdRate(page) {
  const manager = await createWorkspace();
  const { date } = await manager.get('/rates');
  await manager.post('/exchange-rates', { currency: 'USD', date, rateToBase: '0.9' });
  await openApp(page, manager, '/project-form');
}

test('a manager adds a rate to the table', async ({ page }) => {
  await openApp(page, await createWorkspace(), '/exchange-rates');

  await tapButton(page, 'Add first rate');
  await fillField(page, 'Rate', '0.8');
  await tapButton(page, 'Save');

  await expect(getButton(page, '1 USD, 1 EUR = 1.25 USD')).toContainText('0.8 EUR');
});

test("choosing a foreign currency fills in the table's rate", async ({ page }) => {
  await openFormWithUsdRate(page);

  await chooseOption(page, 'Currency', 'USD');

  await expect(getRateField(page, 'USD')).toHaveValue('0.9');
});

test('changing to a currency without a rate clears the rate and asks for one', async ({ page }) => {
  await openFormWithUsdRate(page);
  await chooseOption(page, 'Currency', 'USD');
  await expect(getRateField(page, 'USD')).toHaveValue('0.9');

  await chooseOption(page, 'Currency', 'GBP');

  await expect(getRateField(page, 'GBP')).toHaveValue('');
  await expect(page.getByText(/^There is no GBP rate/)).toBeVisible();
});
