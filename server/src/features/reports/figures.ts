import Big from 'big.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundAmount, sumAmounts } from '../../domain/money.ts';
import { getMonth, listMonthsUntil, type DateRange } from '../../domain/periods.ts';
import { countMonthsBetween } from '../../domain/recurrence.ts';
import type { ReportBar, ReportRow } from './schemas.ts';

const RANKING_BAR_COUNT = 5;

export function listMonths({ from, to }: DateRange): string[] {
  return listMonthsUntil(getMonth(to), countMonthsBetween(from, to) + 1);
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

export function getEarlierDate(first: string, second: string): string {
  return first < second ? first : second;
}

export function compareByDate(first: { date: string }, second: { date: string }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/** Sums one decimal field of `items`, in which null counts as zero. */
export function sumField<Field extends string>(
  items: Record<Field, string | null>[],
  field: Field,
  currency: string,
): string {
  return roundAmount(sumAmounts(items.map(item => item[field] ?? '0')), currency);
}

export function sumMinutes<Field extends string>(
  items: Record<Field, number>[],
  field: Field,
): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}

export function convertToHours(minutes: number): string {
  return new Big(minutes).div(60).toFixed(2);
}

/** Null when `whole` is not positive. */
export function calculatePercent(part: Big.BigSource, whole: Big.BigSource): string | null {
  return new Big(whole).gt(0) ? new Big(part).times(100).div(whole).toFixed(1) : null;
}

export function createMonthBar(month: string, values: string[]): ReportBar {
  const date = parseISO(month);
  return { key: month, label: format(date, 'MMM'), title: format(date, 'MMMM yyyy'), values };
}

/** Bars for the rows with the highest values in `columnKey`, named by their `name` cells. */
export function createRankingBars(rows: ReportRow[], columnKey: string): ReportBar[] {
  return rows
    .filter(({ cells }) => Number(cells[columnKey]) !== 0)
    .sort((first, second) => Number(second.cells[columnKey]) - Number(first.cells[columnKey]))
    .slice(0, RANKING_BAR_COUNT)
    .map(({ link, cells }) => ({
      key: link?.id ?? '',
      label: cells.name ?? '',
      title: cells.name ?? '',
      values: [cells[columnKey] ?? '0'],
      link,
    }));
}
