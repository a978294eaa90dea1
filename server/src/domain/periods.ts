import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subMonths } from 'date-fns/subMonths';

/** Inclusive `YYYY-MM-DD` bounds. */
export interface DateRange {
  from: string;
  to: string;
}

const DATE_PATTERN = 'yyyy-MM-dd';

export function addDaysToDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), DATE_PATTERN);
}

/** The `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: format(endOfMonth(parseISO(month)), DATE_PATTERN) };
}

/** `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonthsUntil(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_value, index) =>
    format(subMonths(parseISO(lastMonth), monthCount - 1 - index), 'yyyy-MM'),
  );
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: string): DateRange {
  return {
    from: format(startOfISOWeek(parseISO(date)), DATE_PATTERN),
    to: format(endOfISOWeek(parseISO(date)), DATE_PATTERN),
  };
}

export function listDates({ from, to }: DateRange): string[] {
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map(day =>
    format(day, DATE_PATTERN),
  );
}
