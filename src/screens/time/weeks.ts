import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { convertToDate, countDaysBetween, formatShortDate } from '../../utils/dates';

export interface Week {
  /** Monday. */
  from: string;
  /** Sunday. */
  to: string;
}

const WEEK_NAMES_BY_DAY_OFFSET: Record<number, string> = {
  [-7]: 'Last week',
  0: 'This week',
  7: 'Next week',
};

export function getWeek(date: string): Week {
  const from = convertToDate(startOfISOWeek(parseISO(date)));
  return { from, to: addDaysToDate(from, 6) };
}

/** `week` and the week before it. */
export function includePreviousWeek(week: Week): Week {
  return { from: addDaysToDate(week.from, -7), to: week.to };
}

export function listWeekDates({ from }: Week): string[] {
  return Array.from({ length: 7 }, (_item, dayOffset) => addDaysToDate(from, dayOffset));
}

export function formatDateRange({ from, to }: Partial<Week>, today: string): string {
  if (from && to) {
    return `${formatShortDate(from, today)} – ${formatShortDate(to, today)}`;
  }
  if (from) {
    return `From ${formatShortDate(from, today)}`;
  }
  return to ? `Until ${formatShortDate(to, today)}` : 'All time';
}

export function formatWeek(week: Week, today: string): string {
  const dayOffset = countDaysBetween(getWeek(today).from, week.from);
  return WEEK_NAMES_BY_DAY_OFFSET[dayOffset] ?? formatDateRange(week, today);
}
