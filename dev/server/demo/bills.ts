import { readFile } from 'node:fs/promises';
import { addDays, lightFormat, parseISO } from 'date-fns';
import { getMonth, listMonthsUntil } from '../../../server/src/domain/periods.ts';
import { allocateAmount } from '../../../server/src/domain/splits.ts';
import { EXPENSES, MONTHLY_BILLS, SINGLE_BILLS, type CostPlan } from './billPlans.ts';
import type { DemoClient, DemoContext } from './context.ts';

const HISTORY_MONTH_COUNT = 12;
const PAYMENT_TERM_DAYS = 14;

function getDueDate(date: string): string {
  return lightFormat(addDays(parseISO(date), PAYMENT_TERM_DAYS), 'yyyy-MM-dd');
}

function buildCost({ getId }: DemoContext, plan: CostPlan): object {
  const { supplier, description, amount, vatPct = '25.5', currency = 'EUR', shares = [] } = plan;
  const percents = shares.map(([, percent]) => String(percent));
  const amounts = allocateAmount(amount, percents, currency);
  const splits = shares.map(([projectName], index) => ({
    projectId: projectName && getId(`project:${projectName}`),
    amount: amounts[index],
  }));
  return { supplier, description, amount, vatPct, currency, splits };
}

/** A bill is paid on its due date, unless that is in the future or it is left unpaid. */
async function recordBill(
  context: DemoContext,
  plan: CostPlan & { isUnpaid?: boolean },
  date: string,
): Promise<void> {
  const dueDate = getDueDate(date);
  const paidDate = dueDate < context.getDate(0) && !plan.isUnpaid ? dueDate : null;
  const bill = { ...buildCost(context, plan), kind: 'bill', date, dueDate, paidDate };
  await context.clients.helmi.post('/bills', bill);
}

async function seedMonthlyBills(context: DemoContext): Promise<void> {
  const today = context.getDate(0);
  for (const month of listMonthsUntil(getMonth(today), HISTORY_MONTH_COUNT)) {
    for (const plan of MONTHLY_BILLS) {
      const date = `${month}-${String(plan.day).padStart(2, '0')}`;
      if (date <= today) {
        await recordBill(context, plan, date);
      }
    }
  }
}

async function uploadReceipt(client: DemoClient, fileName: string): Promise<string> {
  const content = await readFile(new URL(`files/${fileName}`, import.meta.url));
  const file = await client.upload(fileName, new Blob([content], { type: 'image/png' }));
  return file.id;
}

async function seedExpenses(context: DemoContext): Promise<void> {
  const { clients, getDate } = context;
  for (const plan of EXPENSES) {
    const date = getDate(plan.dayOffset);
    const client = clients[plan.person];
    const receiptFileId = plan.receiptName && (await uploadReceipt(client, plan.receiptName));
    const expense = { ...buildCost(context, plan), kind: 'expense', date, receiptFileId };
    const { id } = await client.post('/bills', expense);
    const paidDate = getDueDate(date);
    if (paidDate < getDate(0)) {
      await clients.helmi.patch(`/bills/${id}`, { paidDate });
    }
  }
}

export async function seedBills(context: DemoContext): Promise<void> {
  await seedMonthlyBills(context);
  for (const plan of SINGLE_BILLS) {
    await recordBill(context, plan, context.getDate(plan.dayOffset));
  }
  await seedExpenses(context);
}
