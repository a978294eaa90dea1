import Big from 'big.js';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits, roundAmount } from '../../domain/money.ts';
import { getMonth, getMonthRange, type DateRange } from '../../domain/periods.ts';
import { countMonthsBetween, listRunDates } from '../../domain/recurrence.ts';
import { getLaterDate, listMonths, sumField } from './figures.ts';
import {
  listPlannedInvoices,
  listRecurringInvoices,
  type ForecastSource,
} from './forecastQueries.ts';
import { listUnplannedWork } from './unplannedWorkService.ts';

/** An invoice that is expected to be issued on `date`. Amounts are in the base currency. */
export interface ForecastItem {
  kind: 'scheduled' | 'draft' | 'recurring' | 'uninvoiced';
  /** A project for the kind `uninvoiced`, else an invoice. */
  source: ForecastSource;
  date: string;
  net: string;
  total: string;
}

export interface ForecastMonth {
  month: string;
  scheduled: string;
  uninvoiced: string;
  total: string;
}

/** Returns the share at an index. The first shares take the minor units that do not divide. */
function divideEvenly(
  amount: string,
  shareCount: number,
  currency: string,
): (index: number) => Big {
  const fractionDigits = getFractionDigits(currency);
  const minorUnit = new Big(10).pow(-fractionDigits);
  const share = new Big(amount).div(shareCount).round(fractionDigits, Big.roundDown);
  const largerShareCount = new Big(amount).minus(share.times(shareCount)).div(minorUnit).toNumber();
  return index => (index < largerShareCount ? share.plus(minorUnit) : share);
}

async function listPlannedItems(transaction: Transaction): Promise<ForecastItem[]> {
  const { today } = transaction;
  const invoices = await listPlannedInvoices(transaction);
  return invoices.map(source => ({
    kind: source.isScheduled ? 'scheduled' : 'draft',
    source,
    date: source.isScheduled ? getLaterDate(source.issueDate ?? today, today) : today,
    net: source.net,
    total: source.total,
  }));
}

async function listRunItems(transaction: Transaction, lastDate: string): Promise<ForecastItem[]> {
  const invoices = await listRecurringInvoices(transaction);
  return invoices.flatMap(source =>
    listRunDates(source, lastDate).map(runDate => ({
      kind: 'recurring',
      source,
      date: getLaterDate(runDate, transaction.today),
      net: source.net,
      total: source.total,
    })),
  );
}

/** Each month's share of a project is expected to be invoiced on the last day of that month. */
async function listWorkItems(transaction: Transaction, lastDate: string): Promise<ForecastItem[]> {
  const { today, baseCurrency } = transaction;
  const monthEnds = listMonths({ from: today, to: lastDate }).map(month => getMonthRange(month).to);
  const projects = await listUnplannedWork(transaction);
  return projects.flatMap(source => {
    const monthCount = countMonthsBetween(today, getLaterDate(source.endDate ?? today, today)) + 1;
    const getShare = divideEvenly(source.net, monthCount, baseCurrency);
    const vatFactor = new Big(source.vatPct).div(100).plus(1);
    return monthEnds.slice(0, monthCount).map((date, index) => ({
      kind: 'uninvoiced',
      source,
      date,
      net: roundAmount(getShare(index), baseCurrency),
      total: roundAmount(getShare(index).times(vatFactor), baseCurrency),
    }));
  });
}

export async function listForecastItems(
  transaction: Transaction,
  { from, to }: DateRange,
): Promise<ForecastItem[]> {
  const itemLists = await Promise.all([
    listPlannedItems(transaction),
    listRunItems(transaction, to),
    listWorkItems(transaction, to),
  ]);
  return itemLists.flat().filter(({ date }) => date >= from && date <= to);
}

export function sumForecastByMonth(
  items: ForecastItem[],
  range: DateRange,
  currency: string,
): ForecastMonth[] {
  return listMonths(range).map(month => {
    const monthItems = items.filter(item => getMonth(item.date) === month);
    const workItems = monthItems.filter(item => item.kind === 'uninvoiced');
    const invoiceItems = monthItems.filter(item => item.kind !== 'uninvoiced');
    const uninvoiced = sumField(workItems, 'net', currency);
    const scheduled = sumField(invoiceItems, 'net', currency);
    const total = roundAmount(new Big(scheduled).plus(uninvoiced), currency);
    return { month, scheduled, uninvoiced, total };
  });
}
