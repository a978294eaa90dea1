import { getMonth, getMonthRange } from '../../../server/src/domain/periods.ts';
import { addMonthsToDate } from '../../../server/src/domain/recurrence.ts';
import type { Invoice, InvoiceListItem } from '../../../server/src/features/invoices/schemas.ts';
import type { UninvoicedWork } from '../../../server/src/features/uninvoicedWork/schemas.ts';
import type { DemoContext } from './context.ts';

const SCHEDULED_INSTALMENTS = [
  { monthCount: 1, amount: '14400' },
  { monthCount: 3, amount: '10800' },
];

function getMonthStart({ getDate }: DemoContext, monthCount: number): string {
  return addMonthsToDate(getMonthRange(getMonth(getDate(0))).from, monthCount);
}

async function getLatestInvoice(
  { clients, getId }: DemoContext,
  projectName: string,
  status: 'paid' | 'overdue',
): Promise<InvoiceListItem> {
  const { items } = await clients.helmi.get<{ items: InvoiceListItem[] }>(
    `/invoices?projectId=${getId(`project:${projectName}`)}&status=${status}&limit=1`,
  );
  if (!items[0]) {
    throw new Error(`Project "${projectName}" has no invoice with status "${status}".`);
  }
  return items[0];
}

async function scheduleInstalments(context: DemoContext): Promise<void> {
  const client = context.clients.helmi;
  const projectId = context.getId('project:Booking portal');
  const { accountId } = await client.get<UninvoicedWork>(`/uninvoiced-work?projectId=${projectId}`);
  for (const { monthCount, amount } of SCHEDULED_INSTALMENTS) {
    const instalments = [{ projectId, amount }];
    const draft = await client.post<Invoice>('/invoices', { accountId, projectId, instalments });
    await client.post(`/invoices/${draft.id}/schedule`, {
      issueDate: getMonthStart(context, monthCount),
    });
  }
}

export async function seedBilling(context: DemoContext): Promise<void> {
  const client = context.clients.helmi;
  await scheduleInstalments(context);

  const retainer = await getLatestInvoice(context, 'Website care', 'paid');
  await client.patch(`/invoices/${retainer.id}`, {
    recurrence: 'monthly',
    nextRun: getMonthStart(context, 1),
  });

  const paidInvoice = await getLatestInvoice(context, 'Webshop relaunch', 'paid');
  await client.post(`/invoices/${paidInvoice.id}/credit-notes`, {
    amount: '502',
    reason: 'Rework of the checkout, as agreed',
  });
  await client.post(`/invoices/${paidInvoice.id}/payments`, { amount: '-502' });
}
