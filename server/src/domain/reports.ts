import { getMonth, getMonthRange, type DateRange } from './periods.ts';
import { addMonthsToDate } from './recurrence.ts';

export const REPORT_NAMES = [
  'forecast',
  'cash-flow',
  'receivables',
  'income-by-month',
  'income-by-account',
  'profitability',
  'utilization',
  'payroll',
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export const REPORT_PAGE_SIZE = 25;
export const MAX_REPORT_MONTH_COUNT = 36;

/** Whole months, as inclusive offsets from the current one. */
export interface PeriodPreset {
  label: string;
  firstOffset: number;
  lastOffset: number;
}

function createPreset(label: string, firstOffset: number, lastOffset: number): PeriodPreset {
  return { label, firstOffset, lastOffset };
}

const THIS_MONTH = createPreset('This month', 0, 0);
const LAST_MONTH = createPreset('Last month', -1, -1);
const LAST_3_MONTHS = createPreset('Last 3 months', -2, 0);
const LAST_6_MONTHS = createPreset('Last 6 months', -5, 0);
const LAST_12_MONTHS = createPreset('Last 12 months', -11, 0);
const NEXT_6_MONTHS = createPreset('Next 6 months', 0, 5);
const NEXT_12_MONTHS = createPreset('Next 12 months', 0, 11);

/** The first preset of a report is its default period. */
export const PERIOD_PRESETS: Record<ReportName, [PeriodPreset, ...PeriodPreset[]]> = {
  forecast: [NEXT_6_MONTHS, NEXT_12_MONTHS],
  'cash-flow': [NEXT_6_MONTHS, NEXT_12_MONTHS, LAST_6_MONTHS],
  receivables: [createPreset('Today', 0, 0), createPreset('End of last month', -1, -1)],
  'income-by-month': [LAST_6_MONTHS, LAST_12_MONTHS],
  'income-by-account': [LAST_12_MONTHS, LAST_3_MONTHS, LAST_MONTH, THIS_MONTH],
  profitability: [LAST_12_MONTHS, LAST_3_MONTHS, THIS_MONTH],
  utilization: [THIS_MONTH, LAST_MONTH, LAST_3_MONTHS],
  payroll: [THIS_MONTH, LAST_MONTH],
};

export function getPresetRange(preset: PeriodPreset, today: string): DateRange {
  return {
    from: getMonthRange(getMonth(addMonthsToDate(today, preset.firstOffset))).from,
    to: getMonthRange(getMonth(addMonthsToDate(today, preset.lastOffset))).to,
  };
}

export function getDefaultRange(name: ReportName, today: string): DateRange {
  return getPresetRange(PERIOD_PRESETS[name][0], today);
}
