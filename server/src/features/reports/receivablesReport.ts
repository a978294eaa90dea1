import type { Transaction } from '../../database/transaction.ts';
import type { DateRange } from '../../domain/periods.ts';
import { getEarlierDate, sumField } from './figures.ts';
import { listReceivables, type Receivable } from './invoiceQueries.ts';
import type { ReportColumn, ReportContent } from './schemas.ts';

const AGE_BUCKETS = [
  { key: 'current', label: 'Not due', title: 'Not yet due', maxDayCount: 0 },
  { key: '1-30', label: '1–30', title: '1–30 days overdue', maxDayCount: 30 },
  { key: '31-60', label: '31–60', title: '31–60 days overdue', maxDayCount: 60 },
  { key: '61-90', label: '61–90', title: '61–90 days overdue', maxDayCount: 90 },
  { key: 'over-90', label: '90+', title: 'Over 90 days overdue', maxDayCount: Infinity },
];

const COLUMNS: ReportColumn[] = [
  { key: 'name', label: 'Account', format: 'text' },
  { key: 'number', label: 'Invoice', format: 'text' },
  { key: 'dueDate', label: 'Due', format: 'date' },
  { key: 'overdueDays', label: 'Days late', format: 'number' },
  { key: 'balance', label: 'Balance', format: 'money', isPrimary: true, isSummed: true },
];

function getBucketKey({ overdueDayCount }: Receivable): string | undefined {
  return AGE_BUCKETS.find(bucket => overdueDayCount <= bucket.maxDayCount)?.key;
}

/** Shows the balances at the end of the period, or today while the period lasts. */
export async function buildReceivablesReport(
  transaction: Transaction,
  { to }: DateRange,
): Promise<ReportContent> {
  const invoices = await listReceivables(transaction, getEarlierDate(to, transaction.today));
  const sumBalances = (isIncluded: (invoice: Receivable) => boolean): string =>
    sumField(invoices.filter(isIncluded), 'balance', transaction.baseCurrency);

  return {
    metrics: [
      { label: 'Outstanding', format: 'money', value: sumBalances(() => true) },
      { label: 'Overdue', format: 'money', value: sumBalances(row => row.overdueDayCount > 0) },
      { label: 'Open invoices', format: 'number', value: String(invoices.length) },
    ],
    chart: {
      layout: 'stacked',
      title: 'By days overdue',
      format: 'money',
      series: ['Open balance'],
      bars: AGE_BUCKETS.map(bucket => ({
        ...bucket,
        values: [sumBalances(invoice => getBucketKey(invoice) === bucket.key)],
      })),
    },
    columns: COLUMNS,
    rows: invoices.map(invoice => ({
      barKey: getBucketKey(invoice),
      link: { type: 'invoice', id: invoice.id },
      cells: {
        name: invoice.accountName,
        number: invoice.number,
        dueDate: invoice.dueDate,
        overdueDays: invoice.overdueDayCount > 0 ? String(invoice.overdueDayCount) : null,
        balance: invoice.balance,
      },
    })),
  };
}
