import type { DateRange } from '../../../server/src/domain/periods.ts';
import type { ReportName } from '../../../server/src/domain/reports.ts';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatMoney, formatNumber } from '../../utils/numbers';
import { REPORT_CATALOG } from './reportCatalog';

export function formatReportValue(
  value: string | null | undefined,
  format: Schemas['ReportFormat'],
  currency: string,
): string {
  if (value === null || value === undefined) {
    return '–';
  }
  switch (format) {
    case 'money':
      return formatMoney(value, currency);
    case 'hours':
      return `${formatNumber(value)} h`;
    case 'percent':
      return `${formatNumber(value, 0)}%`;
    case 'number':
      return formatNumber(value);
    case 'date':
      return formatDate(value);
    case 'text':
      return value;
  }
}

export function describePeriod(name: ReportName, { from, to }: DateRange, today: string): string {
  return REPORT_CATALOG[name].isSnapshot
    ? `On ${formatDate(to < today ? to : today)}`
    : `${formatDate(from)} – ${formatDate(to)}`;
}
