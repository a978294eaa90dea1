import type { Transaction } from '../../database/transaction.ts';
import { getMonth, getMonthRange } from '../../domain/periods.ts';
import { getDefaultRange } from '../../domain/reports.ts';
import { getInvoiceSummary } from '../invoices/listQueries.ts';
import { sumField } from '../reports/figures.ts';
import {
  listForecastItems,
  sumForecastByMonth,
  type ForecastMonth,
} from '../reports/forecastService.ts';
import { listReadyAccounts } from '../uninvoicedWork/readyQueries.ts';
import { getLongestOverdueDayCount } from './queries.ts';
import type { ReadyToInvoice, Receivables, Revenue } from './schemas.ts';

export async function getRevenue(transaction: Transaction): Promise<Revenue> {
  const month = getMonth(transaction.today);
  const { from, to } = getMonthRange(month);
  const { net, total, count } = await getInvoiceSummary(transaction, {
    status: 'paid',
    paidFrom: from,
    paidTo: to,
  });
  return { month, net, gross: total, invoiceCount: count };
}

export async function getReceivables(transaction: Transaction): Promise<Receivables> {
  const { sent, overdue, draft } = (await getInvoiceSummary(transaction, {})).byStatus;
  return {
    outstanding: { balance: sent.balance, invoiceCount: sent.count },
    overdue: { balance: overdue.balance, invoiceCount: overdue.count },
    longestOverdueDayCount: await getLongestOverdueDayCount(transaction),
    draftCount: draft.count,
  };
}

export async function getReadyToInvoice(transaction: Transaction): Promise<ReadyToInvoice> {
  const rows = await listReadyAccounts(transaction, transaction.today);
  return {
    net: sumField(rows, 'baseNet', transaction.baseCurrency),
    accountCount: new Set(rows.map(row => row.accountId)).size,
  };
}

export async function getForecast(transaction: Transaction): Promise<ForecastMonth[]> {
  const range = getDefaultRange('forecast', transaction.today);
  const items = await listForecastItems(transaction, range);
  return sumForecastByMonth(items, range, transaction.baseCurrency);
}
