import { tz } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The calendar date (`YYYY-MM-DD`) of `instant` in the IANA zone `timeZone`. */
export function getDateInTimeZone(instant: Date | string, timeZone: string): string {
  return lightFormat(tz(timeZone)(new Date(instant)), 'yyyy-MM-dd');
}
