import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A "date" is a YYYY-MM-DD string and is never converted through a time zone.
// An "instant" is an ISO 8601 timestamp and is shown in the device's time zone.

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getDateInTimeZone(instant: Date | string, timeZone: string): string {
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  const [month, day, year] = dateFormat.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function convertToDate(localDate: Date): string {
  return format(localDate, 'yyyy-MM-dd');
}

/** Positive when `endDate` is later. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Formats a date, a month or an instant with a date-fns pattern; by default `11 Jan 2027`. */
export function formatDate(isoText: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(isoText), pattern);
}

/** `11 Jan`, with the year when it differs from that of `today`. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** `Today`, `Yesterday`, `Tomorrow` or `Mon 11 Jan`. */
export function formatRelativeDate(date: string, today: string): string {
  return (
    DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ??
    `${formatDate(date, 'EEE')} ${formatShortDate(date, today)}`
  );
}

/** `09:12` */
export function formatTime(instant: string): string {
  return formatDate(instant, 'HH:mm');
}

/** `Today 09:12` */
export function formatInstant(instant: string): string {
  const date = convertToDate(parseISO(instant));
  return `${formatRelativeDate(date, convertToDate(new Date()))} ${formatTime(instant)}`;
}
