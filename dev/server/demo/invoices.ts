import { parseISO } from 'date-fns';
import { roundAmount } from '../../../server/src/domain/money.ts';
import type { Invoice } from '../../../server/src/features/invoices/schemas.ts';
import type { UninvoicedWork } from '../../../server/src/features/uninvoicedWork/schemas.ts';
import type { DemoContext } from './context.ts';
import {
  HOURLY_PROJECT_NAMES,
  ONE_OFF_PLANS,
  RETAINER_PLAN,
  type InvoicePlan,
} from './invoicePlans.ts';

const FIRST_RUN_OFFSET = -345;
// Later invoices are in ONE_OFF_PLANS, so that every state occurs on any day of the month.
const LAST_RUN_OFFSET = -28;
const PAYMENT_DELAY_DAYS = [12, 14, 9, 17, 13];
const BILLING_TIME_UTC = '08:20:00Z';
const PLAN_INTERVAL_MILLISECONDS = 5000;

function planMonthlyRuns({ getDate }: DemoContext): InvoicePlan[] {
  const dayCount = LAST_RUN_OFFSET - FIRST_RUN_OFFSET + 1;
  return Array.from({ length: dayCount }, (_item, index) => FIRST_RUN_OFFSET + index)
    .filter(offset => getDate(offset).endsWith('-01'))
    .flatMap(issueOffset =>
      [RETAINER_PLAN, ...HOURLY_PROJECT_NAMES.map(projectName => ({ projectName }))].map(
        (plan): InvoicePlan => ({ ...plan, issueOffset, outcome: 'paid' }),
      ),
    );
}

/** Later plans get later times on the same day, and none is in the future. */
function setPlanClock(context: DemoContext, dayOffset: number, laterPlanCount: number): void {
  const time = Math.min(
    Date.now(),
    Date.parse(`${context.getDate(dayOffset)}T${BILLING_TIME_UTC}`),
  );
  context.setClock(new Date(time - laterPlanCount * PLAN_INTERVAL_MILLISECONDS));
}

/** Returns undefined when the project has no time to bill. */
async function createDraft(
  { clients, getDate, getId }: DemoContext,
  { projectName, issueOffset, line, instalmentAmount, untilOffset = issueOffset - 1 }: InvoicePlan,
): Promise<Invoice | undefined> {
  const projectId = getId(`project:${projectName}`);
  const until = getDate(untilOffset);
  const { accountId, timeEntries } = await clients.helmi.get<UninvoicedWork>(
    `/uninvoiced-work?projectId=${projectId}&until=${until}`,
  );
  if (instalmentAmount) {
    const instalments = [{ projectId, amount: instalmentAmount }];
    return clients.helmi.post<Invoice>('/invoices', { accountId, projectId, instalments });
  }
  if (!line && timeEntries.length === 0) {
    return undefined;
  }
  const periodStart = timeEntries[0]?.workDate;
  const content = line
    ? { lines: [{ ...line, qty: '1' }] }
    : { includeUninvoiced: true, groupBy: 'task', until, periodStart, periodEnd: until };
  return clients.helmi.post<Invoice>('/invoices', { accountId, projectId, ...content });
}

function getPaymentOffset({ getDate }: DemoContext, plan: InvoicePlan, index: number): number {
  if (plan.outcome === 'paid') {
    return plan.issueOffset + (PAYMENT_DELAY_DAYS[index % PAYMENT_DELAY_DAYS.length] ?? 0);
  }
  const monthStartOffset = 1 - parseISO(getDate(0)).getDate();
  return Math.max(monthStartOffset, -1 - (index % 4));
}

export async function seedInvoices(context: DemoContext): Promise<void> {
  const client = context.clients.helmi;
  const plans = [...planMonthlyRuns(context), ...ONE_OFF_PLANS].sort(
    (first, second) => first.issueOffset - second.issueOffset,
  );

  for (const [index, plan] of plans.entries()) {
    setPlanClock(context, plan.issueOffset, plans.length - index);
    const invoice = await createDraft(context, plan);
    if (!invoice || plan.outcome === 'draft') {
      continue;
    }
    const path = `/invoices/${invoice.id}`;
    const recipientEmails = plan.outcome === 'mailed' ? [invoice.buyer.billingEmail] : [];
    await client.post(`${path}/send`, { recipientEmails });

    if (plan.outcome === 'void') {
      await client.post(`${path}/void`);
    }
    if (['paid', 'paidThisMonth', 'partlyPaid'].includes(plan.outcome)) {
      const halfAmount = roundAmount(String(Number(invoice.total) / 2), invoice.currency);
      const amount = plan.outcome === 'partlyPaid' ? halfAmount : invoice.total;
      setPlanClock(context, getPaymentOffset(context, plan, index), 0);
      await client.post(`${path}/payments`, { amount });
    }
  }
}
