import { expect, test } from 'vitest';
import { createDeal } from '../../factories/deals.ts';
import { getPageText } from '../../factories/documents.ts';
import {
  createApprovedQuote,
  createPendingQuote,
  createSalesTeam,
  createSentQuote,
  getQuote,
} from '../../factories/quotes.ts';
import { createWorkspace, generateEmail, getBody, getErrorFields } from '../../support/clients.ts';
import { runJobs, setClock, smtp } from '../../support/testServer.ts';

test.each(['send', 'link'])('a pending quote refuses %s until it is approved', async action => {
  const { salesperson } = await createSalesTeam();
  const { id } = await createPendingQuote(salesperson);

  const response = await salesperson.post(`/quotes/${id}/${action}`);

  expect(response.body).toMatchObject({ status: 409, code: 'approval_required' });
});

test("a sent quote's mail carries its link and goes back to the deal's owner", async () => {
  const manager = await createWorkspace();
  const recipientEmail = generateEmail();
  await createSentQuote(manager, { recipientEmails: [recipientEmail] });

  await runJobs();

  const [mail] = smtp.getMailsTo(recipientEmail);
  expect(mail.text).toContain('/quote-links/');
  expect(mail.replyTo.text).toBe(manager.member.email);
});

test("replies go to the workspace when the deal's owner is deactivated", async () => {
  const { manager, salesperson } = await createSalesTeam();
  const { id: dealId } = await createDeal(salesperson);
  await getBody(manager.patch('/workspace', { billingEmail: 'office@firm.example' }));
  await getBody(manager.patch(`/members/${salesperson.member.id}`, { active: false }));
  const recipientEmail = generateEmail();
  await createSentQuote(manager, { dealId, recipientEmails: [recipientEmail] });

  await runJobs();

  expect(smtp.getMailsTo(recipientEmail)[0].replyTo.text).toBe('office@firm.example');
});

test('the mail stays waiting while SMTP is unavailable', async () => {
  const manager = await createWorkspace();
  const quote = await createSentQuote(manager, { recipientEmails: [generateEmail()] });
  smtp.isAvailable = false;

  await runJobs();

  expect((await getQuote(manager, quote)).mailStatus).toBe('waiting');
});

test('a quote that is withdrawn while its mail waits is not mailed', async () => {
  const manager = await createWorkspace();
  const recipientEmail = generateEmail();
  const { id } = await createSentQuote(manager, { recipientEmails: [recipientEmail] });
  await getBody(manager.post(`/quotes/${id}/withdraw`));

  await runJobs();

  expect(smtp.getMailsTo(recipientEmail)).toEqual([]);
});

test('mailing a sent quote again delivers it to the new address', async () => {
  const manager = await createWorkspace();
  const quote = await createSentQuote(manager);
  const recipientEmails = [generateEmail()];

  await manager.post(`/quotes/${quote.id}/mail`, { recipientEmails });
  await runJobs();

  expect(await getQuote(manager, quote)).toMatchObject({
    recipientEmails,
    mailStatus: 'delivered',
  });
});

test('sending after the validity date is refused', async () => {
  const manager = await createWorkspace();
  const { id } = await createApprovedQuote(manager, { validUntil: '2027-01-11' });
  setClock('2027-01-12T10:00:00.000Z');

  const response = await manager.post(`/quotes/${id}/send`, { recipientEmails: [] });

  expect(getErrorFields(response)).toEqual(['validUntil']);
});

test("a sent quote keeps the customer's details when the account changes", async () => {
  const manager = await createWorkspace();
  const quote = await createSentQuote(manager);

  await manager.patch(`/accounts/${quote.accountId}`, { name: 'Renamed' });

  expect((await getQuote(manager, quote)).buyer.name).toBe(quote.accountName);
});

test("a pending quote's document is watermarked as a draft", async () => {
  const manager = await createWorkspace();
  const { id } = await createPendingQuote(manager);

  const response = await manager.get(`/quotes/${id}/document`);

  expect(getPageText(response.text)).toContain('Draft');
});

test("an approved quote's document has no watermark", async () => {
  const manager = await createWorkspace();
  const { id } = await createApprovedQuote(manager);

  const response = await manager.get(`/quotes/${id}/document`);

  expect(getPageText(response.text)).not.toContain('Draft');
});
