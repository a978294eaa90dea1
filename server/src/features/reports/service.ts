import type { Transaction } from '../../database/transaction.ts';
import { roundAmount, sumAmounts } from '../../domain/money.ts';
import type { DateRange } from '../../domain/periods.ts';
import { countMonthsBetween } from '../../domain/recurrence.ts';
import { getDefaultRange, MAX_REPORT_MONTH_COUNT, type ReportName } from '../../domain/reports.ts';
import { InvalidFieldError } from '../../errors.ts';
import type { CsvColumn } from '../../http/csv.ts';
import { buildCashFlowReport } from './cashFlowReport.ts';
import { buildForecastReport } from './forecastReport.ts';
import { buildAccountIncomeReport, buildMonthIncomeReport } from './incomeReports.ts';
import { buildPayrollReport } from './payrollReport.ts';
import { buildProfitabilityReport } from './profitabilityReport.ts';
import { buildReceivablesReport } from './receivablesReport.ts';
import type {
  Report,
  ReportColumn,
  ReportContent,
  ReportFilter,
  ReportQuery,
  ReportRow,
} from './schemas.ts';
import { buildUtilizationReport } from './utilizationReport.ts';

type ReportBuilder = (transaction: Transaction, range: DateRange) => Promise<ReportContent>;

const REPORT_BUILDERS: Record<ReportName, ReportBuilder> = {
  forecast: buildForecastReport,
  'cash-flow': buildCashFlowReport,
  receivables: buildReceivablesReport,
  'income-by-month': buildMonthIncomeReport,
  'income-by-account': buildAccountIncomeReport,
  profitability: buildProfitabilityReport,
  utilization: buildUtilizationReport,
  payroll: buildPayrollReport,
};

function resolveRange(name: ReportName, filter: ReportFilter, today: string): DateRange {
  const defaultRange = getDefaultRange(name, today);
  const { from = defaultRange.from, to = defaultRange.to } = filter;
  if (to < from) {
    throw new InvalidFieldError('to', `Expected a date on or after from (${from}).`);
  }
  if (countMonthsBetween(from, to) >= MAX_REPORT_MONTH_COUNT) {
    throw new InvalidFieldError('to', `Expected at most ${MAX_REPORT_MONTH_COUNT} months.`);
  }
  return { from, to };
}

function sumColumn({ key, format }: ReportColumn, rows: ReportRow[], currency: string): string {
  const sum = sumAmounts(rows.map(row => row.cells[key] ?? '0'));
  return format === 'money' ? roundAmount(sum, currency) : sum.toFixed();
}

/** With every row that matches `filter`. */
export async function buildReport(
  transaction: Transaction,
  name: ReportName,
  filter: ReportFilter,
): Promise<ReportContent & DateRange> {
  const range = resolveRange(name, filter, transaction.today);
  const content = await REPORT_BUILDERS[name](transaction, range);
  const rows = content.rows.filter(row => !filter.barKey || row.barKey === filter.barKey);
  return { ...range, ...content, rows };
}

export async function getReportPage(
  transaction: Transaction,
  name: ReportName,
  { offset, limit, ...filter }: ReportQuery,
): Promise<Report> {
  const { rows, ...report } = await buildReport(transaction, name, filter);
  const totals = report.columns
    .filter(column => column.isSummed)
    .map(column => [column.key, sumColumn(column, rows, transaction.baseCurrency)] as const);
  return {
    ...report,
    rows: rows.slice(offset, offset + limit),
    rowCount: rows.length,
    totals: Object.fromEntries(totals),
  };
}

export function createCsvColumn(column: ReportColumn, currency: string): CsvColumn<ReportRow> {
  return {
    header: column.format === 'money' ? `${column.label} (${currency})` : column.label,
    isNumeric: column.format !== 'text',
    getValue: row => row.cells[column.key],
  };
}
