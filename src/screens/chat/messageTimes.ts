import { parseISO } from 'date-fns/parseISO';
import {
  convertToDate,
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  formatShortDate,
  formatTime,
} from '../../utils/dates';

const DAYS_PER_WEEK = 7;

/** The date of `instant` in the device's time zone. */
export function getLocalDate(instant: string): string {
  return convertToDate(parseISO(instant));
}

/** `Today`, `Yesterday` or `Mon 11 Jan`. */
export function formatMessageDay(instant: string): string {
  return formatRelativeDate(getLocalDate(instant), convertToDate(new Date()));
}

/** `09:12` today, `Fri` within a week, else `4 Jan`. */
export function formatRecentTime(instant: string): string {
  const date = getLocalDate(instant);
  const today = convertToDate(new Date());
  if (date === today) {
    return formatTime(instant);
  }
  return countDaysBetween(date, today) < DAYS_PER_WEEK
    ? formatDate(date, 'EEE')
    : formatShortDate(date, today);
}
