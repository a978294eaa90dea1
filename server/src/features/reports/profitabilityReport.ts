import Big from 'big.js';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount } from '../../domain/money.ts';
import type { DateRange } from '../../domain/periods.ts';
import { calculatePercent, createRankingBars, sumField } from './figures.ts';
import { listProjectProfits } from './profitabilityQueries.ts';
import type { ReportColumn, ReportContent, ReportRow } from './schemas.ts';

const COLUMNS: ReportColumn[] = [
  { key: 'name', label: 'Project', format: 'text' },
  { key: 'accountName', label: 'Account', format: 'text' },
  { key: 'invoiced', label: 'Invoiced', format: 'money', isSummed: true },
  { key: 'uninvoiced', label: 'To invoice', format: 'money', isSummed: true },
  { key: 'cost', label: 'Cost', format: 'money', isSummed: true },
  { key: 'margin', label: 'Margin', format: 'money', isPrimary: true, isSummed: true },
  { key: 'marginPct', label: 'Margin %', format: 'percent' },
];

export async function buildProfitabilityReport(
  transaction: Transaction,
  range: DateRange,
): Promise<ReportContent> {
  const currency = transaction.baseCurrency;
  const projects = await listProjectProfits(transaction, range);
  const rows = projects.map<ReportRow>(({ id, ...cells }) => ({
    link: { type: 'project', id },
    cells: {
      ...cells,
      marginPct: calculatePercent(cells.margin, new Big(cells.invoiced).plus(cells.uninvoiced)),
    },
  }));
  const cost = sumField(projects, 'cost', currency);
  const margin = sumField(projects, 'margin', currency);
  const income = roundAmount(new Big(margin).plus(cost), currency);

  return {
    metrics: [
      { label: 'Margin', format: 'money', value: margin },
      { label: 'Margin %', format: 'percent', value: calculatePercent(margin, income) },
      { label: 'Income', format: 'money', value: income },
      { label: 'Cost', format: 'money', value: cost },
    ],
    chart: {
      layout: 'ranking',
      title: 'Highest margins',
      format: 'money',
      series: ['Margin'],
      bars: createRankingBars(rows, 'margin'),
    },
    columns: COLUMNS,
    rows,
  };
}
