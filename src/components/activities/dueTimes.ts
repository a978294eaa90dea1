import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import type { Activity } from '../../api/activities';
import { convertToDate } from '../../utils/dates';

// Due times are appointments, so they are entered and shown in the device's time zone.

const WORKDAY_START_TIME = '09:00';

export function getDueDate({ dueAt }: Pick<Activity, 'dueAt'>): string {
  return convertToDate(parseISO(dueAt));
}

export function isOverdue({ done, dueAt }: Pick<Activity, 'done' | 'dueAt'>, now: Date): boolean {
  return !done && parseISO(dueAt) < now;
}

/** `clockTime` is `HH:mm`. */
export function createDueInstant(date: string, clockTime: string): string {
  return parseISO(`${date}T${clockTime}`).toISOString();
}

/** The next full hour when `date` is today, else the start of that working day. */
export function suggestDueInstant(date: string, now: Date): string {
  return date === convertToDate(now)
    ? startOfHour(addHours(now, 1)).toISOString()
    : createDueInstant(date, WORKDAY_START_TIME);
}
