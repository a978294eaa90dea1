import type { Transaction } from '../../database/transaction.ts';
import { getMonth, getMonthRange } from '../../domain/periods.ts';
import { getBillSummary } from '../bills/listQueries.ts';
import type { Expenditure, Payables } from './schemas.ts';

export async function getExpenditure(transaction: Transaction): Promise<Expenditure> {
  const month = getMonth(transaction.today);
  const { net, total, count } = await getBillSummary(transaction, getMonthRange(month));
  return { month, net, gross: total, billCount: count };
}

export async function getPayables(transaction: Transaction): Promise<Payables> {
  const { overdueCount, unreimbursedCount } = await getBillSummary(transaction, {
    status: 'unpaid',
  });
  return { overdueCount, unreimbursedCount };
}
