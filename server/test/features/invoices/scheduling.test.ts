import { expect, test } from 'vitest';
import { runScheduler } from '../../../src/features/scheduler/service.ts';
import {
  createInvoice,
  createSentInvoice,
  getInvoice,
  scheduleInvoice,
} from '../../factories/invoices.ts';
import { createWorkspace, generateEmail, getBody, getErrorFields } from '../../support/clients.ts';
import { dependencies, runJobs, setClock, smtp } from '../../support/testServer.ts';

async function createScheduledInvoice(manager, issueDate, recipientEmails = []) {
  return scheduleInvoice(manager, await createInvoice(manager), issueDate, recipientEmails);
}

test('a scheduled invoice has no number before its date', async () => {
  const manager = await createWorkspace();
  const invoice = await createScheduledInvoice(manager, '2027-01-12');

  await runScheduler(dependencies);

  expect(await getInvoice(manager, invoice)).toMatchObject({ status: 'scheduled', number: null });
});

test('a scheduled invoice is numbered and mailed on its date', async () => {
  const manager = await createWorkspace();
  const email = generateEmail();
  const invoice = await createScheduledInvoice(manager, '2027-02-01', [email]);

  setClock('2027-02-01T00:01Z');
  await runScheduler(dependencies);
  await runJobs();

  expect(await getInvoice(manager, invoice)).toMatchObject({
    status: 'sent',
    dueDate: '2027-02-15',
  });
  expect(smtp.getMailsTo(email)).toMatchObject([{ subject: 'Invoice INV-0001 from Test Studio' }]);
});

test('an invoice that fails does not stop the next one', async () => {
  const manager = await createWorkspace();
  const failingInvoice = await createScheduledInvoice(manager, '2027-01-12');
  const invoice = await createScheduledInvoice(manager, '2027-01-13');
  await dependencies.pool.query('DELETE FROM invoice_lines WHERE invoice_id = $1', [
    failingInvoice.id,
  ]);

  setClock('2027-01-13T08:00Z');
  const failureCount = await runScheduler(dependencies);

  expect(failureCount).toBe(1);
  expect((await getInvoice(manager, invoice)).number).toBe('INV-0001');
});

test('a date in the past cannot be scheduled', async () => {
  const manager = await createWorkspace();
  const invoice = await createInvoice(manager);

  const response = await manager.post(`/invoices/${invoice.id}/schedule`, {
    issueDate: '2027-01-10',
  });

  expect(getErrorFields(response)).toEqual(['issueDate']);
});

test('unscheduling returns the invoice to a draft without an issue date', async () => {
  const manager = await createWorkspace();
  const invoice = await createScheduledInvoice(manager, '2027-02-01');

  const response = await manager.post(`/invoices/${invoice.id}/unschedule`);

  expect(response.body).toMatchObject({ status: 'draft', issueDate: null });
});

test('a reminder names the overdue balance', async () => {
  const manager = await createWorkspace();
  const email = generateEmail();
  const invoice = await createSentInvoice(manager, { issueDate: '2026-12-01' });

  await getBody(manager.post(`/invoices/${invoice.id}/remind`, { recipientEmails: [email] }));
  await runJobs();

  const [mail] = smtp.getMailsTo(email);
  expect(mail.subject).toBe('Reminder: Invoice INV-0001 from Test Studio');
  expect(mail.text).toContain('€248.00 overdue');
});
