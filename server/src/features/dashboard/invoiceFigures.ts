import type { Transaction } from '../../database/transaction.ts';
import { getMonth, getMonthRange, listMonthsUntil } from '../../domain/periods.ts';
import { getInvoiceSummary } from '../invoices/listQueries.ts';
import type { Receivables, Revenue } from './schemas.ts';

const REVENUE_MONTH_COUNT = 6;

async function getRevenue(transaction: Transaction, month: string): Promise<Revenue> {
  const { from, to } = getMonthRange(month);
  const { net, total, count } = await getInvoiceSummary(transaction, {
    status: 'paid',
    paidFrom: from,
    paidTo: to,
  });
  return { month, net, gross: total, invoiceCount: count };
}

export async function listRevenueByMonth(transaction: Transaction): Promise<Revenue[]> {
  const revenues: Revenue[] = [];
  for (const month of listMonthsUntil(getMonth(transaction.today), REVENUE_MONTH_COUNT)) {
    revenues.push(await getRevenue(transaction, month));
  }
  return revenues;
}

export async function getReceivables(transaction: Transaction): Promise<Receivables> {
  const { sent, overdue, draft } = (await getInvoiceSummary(transaction, {})).byStatus;
  return {
    outstanding: { balance: sent.balance, invoiceCount: sent.count },
    overdue: { balance: overdue.balance, invoiceCount: overdue.count },
    draftCount: draft.count,
  };
}
