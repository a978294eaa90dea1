import type { Transaction } from '../../database/transaction.ts';
import { getMonth, type DateRange } from '../../domain/periods.ts';
import { compareByDate, createMonthBar, sumField } from './figures.ts';
import { listForecastItems, sumForecastByMonth, type ForecastItem } from './forecastService.ts';
import type { ReportColumn, ReportContent, ReportLink, ReportRow } from './schemas.ts';

export const FORECAST_KIND_LABELS: Record<ForecastItem['kind'], string> = {
  scheduled: 'Scheduled invoice',
  draft: 'Recurring draft',
  recurring: 'Recurring invoice',
  uninvoiced: 'Uninvoiced work',
};

const COLUMNS: ReportColumn[] = [
  { key: 'name', label: 'Account', format: 'text' },
  { key: 'kind', label: 'Source', format: 'text' },
  { key: 'project', label: 'Project', format: 'text' },
  { key: 'date', label: 'Expected', format: 'date' },
  { key: 'net', label: 'Before VAT', format: 'money', isPrimary: true, isSummed: true },
];

export function getForecastLink({ kind, source }: ForecastItem): ReportLink {
  return { type: kind === 'uninvoiced' ? 'project' : 'invoice', id: source.id };
}

function createRow(item: ForecastItem): ReportRow {
  const { source, date, net } = item;
  const kind = FORECAST_KIND_LABELS[item.kind];
  return {
    barKey: getMonth(date),
    link: getForecastLink(item),
    cells: { name: source.accountName, kind, project: source.projectName, date, net },
  };
}

export async function buildForecastReport(
  transaction: Transaction,
  range: DateRange,
): Promise<ReportContent> {
  const currency = transaction.baseCurrency;
  const items = await listForecastItems(transaction, range);
  const months = sumForecastByMonth(items, range, currency);
  return {
    metrics: [
      { label: 'Expected', format: 'money', value: sumField(months, 'total', currency) },
      { label: 'Scheduled', format: 'money', value: sumField(months, 'scheduled', currency) },
      {
        label: 'Uninvoiced work',
        format: 'money',
        value: sumField(months, 'uninvoiced', currency),
      },
    ],
    chart: {
      layout: 'stacked',
      title: 'By month',
      format: 'money',
      series: ['Scheduled', 'Uninvoiced work'],
      bars: months.map(month => createMonthBar(month.month, [month.scheduled, month.uninvoiced])),
    },
    columns: COLUMNS,
    rows: items.sort(compareByDate).map(createRow),
  };
}
