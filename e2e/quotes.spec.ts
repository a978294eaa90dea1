import { expect, test } from '@playwright/test';
import { addMember, createWorkspace, generateEmail, waitForMail } from './support/api';
import { chooseOption, fillField, getVisibleText, openApp, tapButton } from './support/app';
import { PHONE } from './support/environment';

async function createDeal(user) {
  const account = await user.post('/accounts', { name: 'Halden Foods' });
  const [pipeline] = (await user.get('/pipelines?kind=sales')).items;
  const stageId = pipeline.stages[0].id;
  return user.post('/deals', { title: 'Loyalty programme', accountId: account.id, stageId });
}

async function createPendingQuote(user) {
  const deal = await createDeal(user);
  const lines = [{ description: 'Workshop', qty: '2', unitPrice: '100', vatPct: '24' }];
  const { id } = await user.post('/quotes', { dealId: deal.id, lines });
  return user.post(`/quotes/${id}/submit`);
}

async function createApprovedQuote(manager) {
  const { id, revision } = await createPendingQuote(manager);
  return manager.post(`/quotes/${id}/approve`, { revision });
}

async function fillLine(page) {
  await tapButton(page, 'Add line');
  await fillField(page, 'Description, line 1', 'Workshop');
  await fillField(page, 'Qty, line 1', '2');
  await fillField(page, 'Unit price, line 1', '100');
  await fillField(page, 'VAT %, line 1', '24');
}

test("a submitted quote of 2 × 100 at 24% totals 248 and is in the manager's inbox", async ({
  page,
}) => {
  const manager = await createWorkspace();
  const salesperson = await addMember(manager, 'sales', 'Sam Sales');
  const deal = await createDeal(salesperson);
  await openApp(page, salesperson, `/deals/${deal.id}`);
  await tapButton(page, 'Create quote');
  await fillLine(page);

  await tapButton(page, 'Submit for approval');
  await expect(getVisibleText(page, 'Waiting for a manager')).toBeVisible();
  await openApp(page, manager, '/quotes');

  await expect(page.getByRole('radio', { name: 'Needs approval 1' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Halden Foods, Q-0001/ })).toContainText(
    '€248.00',
  );
});

test('a salesperson who tries to send a pending quote reads that it needs approval', async ({
  page,
}) => {
  const salesperson = await addMember(await createWorkspace(), 'sales');
  const quote = await createPendingQuote(salesperson);
  await openApp(page, salesperson, `/quotes/${quote.id}`);

  await tapButton(page, 'Send');

  await expect(
    getVisibleText(page, 'This quote needs approval before it can be sent.'),
  ).toBeVisible();
});

test('a manager approves a quote in three taps from the bell', async ({ page }) => {
  const manager = await createWorkspace();
  await createPendingQuote(await addMember(manager, 'sales', 'Sam Sales'));
  await openApp(page, manager);

  await tapButton(page, /^Notifications/);
  await tapButton(page, /Sam Sales asks you to approve/);
  await tapButton(page, 'Approve');

  await expect(getVisibleText(page, 'Q-0001 approved')).toBeVisible();
});

test('a quote that changes while it is open must be reviewed again', async ({ page }) => {
  const manager = await createWorkspace();
  const { id } = await createPendingQuote(manager);
  await openApp(page, manager, `/quotes/${id}`);
  await expect(getVisibleText(page, 'Maria Manager asks for your approval')).toBeVisible();

  await manager.patch(`/quotes/${id}`, { coverLetter: 'Half price' });
  await manager.post(`/quotes/${id}/submit`);

  await expect(getVisibleText(page, 'This quote changed after you opened it')).toBeVisible();
});

test("a customer accepts a quote on a phone through the e-mail's link", async ({ page }) => {
  const manager = await createWorkspace();
  const quote = await createApprovedQuote(manager);
  const recipientEmail = generateEmail();
  await openApp(page, manager, `/quotes/${quote.id}`);
  await tapButton(page, 'Send');
  await fillField(page, 'To', recipientEmail);
  await tapButton(page, 'Send quote');
  const [url] = (await waitForMail(recipientEmail)).text.match(/http\S+\/quote-links\/\S+/);
  await page.setViewportSize(PHONE);
  await page.goto(url);

  await fillField(page, 'Your name', 'Ingrid Berg');
  await tapButton(page, 'Accept quote');

  await expect(page.getByText('Thank you, Ingrid Berg.')).toBeVisible();
  await openApp(page, manager, `/quotes/${quote.id}`);
  await expect(getVisibleText(page, 'Ingrid Berg accepted this quote')).toBeVisible();
});

test('a template made in Settings fills a new quote', async ({ page }) => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);
  await openApp(page, manager, '/quote-template-editor');
  await fillField(page, 'Name', 'Workshop');
  await fillField(page, 'Cover letter', 'Dear {customer}');
  await fillLine(page);
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, 'Template saved')).toBeVisible();
  await openApp(page, manager, `/quote-editor?dealId=${deal.id}`);

  await chooseOption(page, 'Template', 'Workshop');
  await tapButton(page, 'Save draft');

  await expect(getVisibleText(page, 'Quote Q-0001')).toBeVisible();
  await expect(getVisibleText(page, 'Dear Halden Foods')).toBeVisible();
  await expect(getVisibleText(page, '€248.00')).toBeVisible();
});

for (const [action, resource] of [
  ['Create order', 'orders'],
  ['Create invoice', 'invoices'],
]) {
  test(`"${action}" copies an approved quote's lines`, async ({ page }) => {
    const manager = await createWorkspace();
    const quote = await createApprovedQuote(manager);
    await openApp(page, manager, `/quotes/${quote.id}`);

    await tapButton(page, 'Quote actions');
    await tapButton(page, action);

    await expect(page).toHaveURL(new RegExp(`/${resource}/`));
    expect((await manager.get(`/${resource}`)).items).toMatchObject([{ total: '248.00' }]);
  });
}
