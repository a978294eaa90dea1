import type { Transaction } from '../../database/transaction.ts';
import { getMonth, type DateRange } from '../../domain/periods.ts';
import {
  calculatePercent,
  createMonthBar,
  createRankingBars,
  listMonths,
  sumField,
} from './figures.ts';
import { listAccountIncome, listDocumentIncome } from './invoiceQueries.ts';
import type { ReportColumn, ReportContent, ReportRow } from './schemas.ts';

const AMOUNT_COLUMNS: ReportColumn[] = [
  { key: 'invoiced', label: 'Invoiced', format: 'money', isPrimary: true, isSummed: true },
  { key: 'paid', label: 'Paid', format: 'money', isSummed: true },
];

function sumIncome(
  items: Record<'invoiced' | 'paid', string | null>[],
  currency: string,
): [invoiced: string, paid: string] {
  return [sumField(items, 'invoiced', currency), sumField(items, 'paid', currency)];
}

function createMetrics([invoiced, paid]: [string, string]): ReportContent['metrics'] {
  return [
    { label: 'Invoiced', format: 'money', value: invoiced },
    { label: 'Paid', format: 'money', value: paid },
  ];
}

export async function buildMonthIncomeReport(
  transaction: Transaction,
  range: DateRange,
): Promise<ReportContent> {
  const currency = transaction.baseCurrency;
  const documents = await listDocumentIncome(transaction, range);
  return {
    metrics: createMetrics(sumIncome(documents, currency)),
    chart: {
      layout: 'grouped',
      title: 'By month',
      format: 'money',
      series: ['Invoiced', 'Paid'],
      bars: listMonths(range).map(month => {
        const monthDocuments = documents.filter(({ date }) => getMonth(date) === month);
        return createMonthBar(month, sumIncome(monthDocuments, currency));
      }),
    },
    columns: [
      { key: 'name', label: 'Account', format: 'text' },
      { key: 'document', label: 'Document', format: 'text' },
      { key: 'date', label: 'Date', format: 'date' },
      ...AMOUNT_COLUMNS,
    ],
    rows: documents.map(({ invoiceId, accountName, ...cells }) => ({
      barKey: getMonth(cells.date),
      link: { type: 'invoice', id: invoiceId },
      cells: { name: accountName, ...cells },
    })),
  };
}

export async function buildAccountIncomeReport(
  transaction: Transaction,
  range: DateRange,
): Promise<ReportContent> {
  const accounts = await listAccountIncome(transaction, range);
  const [invoiced, paid] = sumIncome(accounts, transaction.baseCurrency);
  const rows = accounts.map<ReportRow>(({ id, ...cells }) => ({
    link: { type: 'account', id },
    cells: { ...cells, share: calculatePercent(cells.invoiced, invoiced) },
  }));
  return {
    metrics: [
      ...createMetrics([invoiced, paid]),
      { label: 'Accounts', format: 'number', value: String(accounts.length) },
    ],
    chart: {
      layout: 'ranking',
      title: 'Most invoiced',
      format: 'money',
      series: ['Invoiced'],
      bars: createRankingBars(rows, 'invoiced'),
    },
    columns: [
      { key: 'name', label: 'Account', format: 'text' },
      { key: 'share', label: 'Share', format: 'percent' },
      ...AMOUNT_COLUMNS,
    ],
    rows,
  };
}
