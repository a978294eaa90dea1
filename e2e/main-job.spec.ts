import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { generateEmail, waitForMail } from './support/api';
import {
  chooseOption,
  fillField,
  getButton,
  getVisibleText,
  openSection,
  tapButton,
} from './support/app';

const TRACKED_MILLISECONDS = 90 * 60_000;

test('a new firm tracks time, invoices it and sees the payment as revenue', async ({ page }) => {
  test.slow();
  const billingEmail = generateEmail();
  // The device starts in the past, so that it agrees with the server once the timer has run.
  await page.clock.install({ time: Date.now() - TRACKED_MILLISECONDS });

  await test.step('create a workspace', async () => {
    await page.goto('/');
    await tapButton(page, 'Create a workspace');
    await fillField(page, 'Company name', 'Fjord Works');
    await fillField(page, 'Your name', 'Maria Manager');
    await fillField(page, 'E-mail', generateEmail());
    await fillField(page, 'Password', randomUUID());
    await tapButton(page, 'Create workspace');

    await expect(getButton(page, 'Revenue this month, €0, No paid invoices yet')).toBeVisible();
  });

  await test.step('add an account', async () => {
    await tapButton(page, /^Add an account/);
    await fillField(page, 'Name', 'Halden Foods');
    await fillField(page, 'Billing e-mail', billingEmail);
    await fillField(page, 'VAT rate', '25');
    await tapButton(page, 'Save');

    await expect(getVisibleText(page, '1 of 7 steps done')).toBeVisible();
  });

  await test.step('add a project', async () => {
    await tapButton(page, /^Add first project/);
    await fillField(page, 'Name', 'Loyalty pilot');
    await chooseOption(page, 'Account', 'Halden Foods');
    await fillField(page, 'Hourly rate', '80');
    await tapButton(page, 'Create project');

    await expect(page.getByRole('heading', { name: 'Loyalty pilot' })).toBeVisible();
  });

  await test.step('run the timer for 90 minutes', async () => {
    await openSection(page, 'Dashboard');
    await tapButton(page, 'Choose what to track');
    await tapButton(page, /^Loyalty pilot/);
    await expect(getButton(page, 'Stop timer')).toBeVisible();
    await page.clock.fastForward(TRACKED_MILLISECONDS);
    await tapButton(page, 'Stop timer');

    await expect(getButton(page, /^€120 is ready to invoice/)).toBeVisible();
  });

  await test.step('invoice the time and send the invoice', async () => {
    await openSection(page, 'Projects');
    await tapButton(page, /^Loyalty pilot/);
    await tapButton(page, 'Invoice €120');
    await expect(getVisibleText(page, '1:30 h selected')).toBeVisible();
    await tapButton(page, 'Create invoice');
    await tapButton(page, 'Send');
    await tapButton(page, 'Send invoice');

    await expect(getVisibleText(page, 'Invoice INV-0001')).toBeVisible();
    await expect(getVisibleText(page, '€150.00')).toBeVisible();
  });

  await test.step("the customer receives the PDF and the link to the invoice's page", async () => {
    const mail = await waitForMail(billingEmail);
    const customerPage = await page.context().newPage();
    await customerPage.goto(mail.text.match(/http\S+\/invoice-links\/[\w-]+/)[0]);

    expect(mail.attachmentNames).toEqual(['Invoice-INV-0001.pdf']);
    await expect(customerPage.locator('body')).toContainText('Loyalty pilot');
    await expect(customerPage.locator('body')).toContainText('150.00');
    await customerPage.close();
  });

  await test.step('record the payment', async () => {
    await tapButton(page, 'Record payment');
    await tapButton(page, 'Save');

    await expect(getVisibleText(page, 'Paid in full')).toBeVisible();
  });

  await test.step('the dashboard shows the revenue and opens its invoice', async () => {
    await openSection(page, 'Dashboard');
    await expect(getVisibleText(page, 'Nothing to invoice yet')).toBeVisible();
    await tapButton(page, 'Revenue this month, €120, €150 with VAT');

    await expect(getButton(page, /^Halden Foods.*INV-0001/)).toBeVisible();
  });
});
