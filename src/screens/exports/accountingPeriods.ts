import { endOfQuarter } from 'date-fns/endOfQuarter';
import { parseISO } from 'date-fns/parseISO';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subQuarters } from 'date-fns/subQuarters';
import {
  addDaysToDate,
  getMonth,
  getMonthRange,
  type DateRange,
} from '../../../server/src/domain/periods.ts';
import { convertToDate } from '../../utils/dates';

export const PERIOD_OPTIONS = [
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastQuarter', label: 'Last quarter' },
  { value: 'lastYear', label: 'Last year' },
] as const;

type PeriodName = (typeof PERIOD_OPTIONS)[number]['value'];

export function getPeriod(name: PeriodName, today: string): DateRange {
  const thisMonth = getMonthRange(getMonth(today));
  switch (name) {
    case 'thisMonth':
      return thisMonth;
    case 'lastMonth':
      return getMonthRange(getMonth(addDaysToDate(thisMonth.from, -1)));
    case 'lastQuarter': {
      const day = subQuarters(parseISO(today), 1);
      return { from: convertToDate(startOfQuarter(day)), to: convertToDate(endOfQuarter(day)) };
    }
    case 'lastYear': {
      const year = parseISO(today).getFullYear() - 1;
      return { from: `${year}-01-01`, to: `${year}-12-31` };
    }
  }
}

export function getPeriodName({ from, to }: DateRange, today: string): PeriodName | 'custom' {
  const option = PERIOD_OPTIONS.find(({ value }) => {
    const period = getPeriod(value, today);
    return period.from === from && period.to === to;
  });
  return option?.value ?? 'custom';
}
