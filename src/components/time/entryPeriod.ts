import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { getDateInTimeZone } from '../../utils/dates';
import { parseDuration } from '../../utils/durations';

// An entry's date and clock times are in the workspace's time zone, as its work date is.

const MILLISECONDS_PER_MINUTE = 60_000;

const timeFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The typed fields that determine an entry's start and end. */
export interface PeriodInput {
  mode: 'duration' | 'range';
  date: string;
  duration: string;
  startTime: string;
  endTime: string;
}

export interface Period {
  start: string;
  end: string | null;
}

/** `09:12` */
export function getTimeInTimeZone(instant: Date | string, timeZone: string): string {
  const timeFormat =
    timeFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  timeFormatsByTimeZone.set(timeZone, timeFormat);
  return timeFormat.format(new Date(instant));
}

/** Parses `9`, `930`, `9:30` or `9.30` into `HH:mm`. Returns null for other text. */
export function parseClockTime(text: string): string | null {
  const [, hours, minutes = '00'] =
    text.trim().match(/^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : null;
}

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const instant = new Date(timestamp);
  const date = getDateInTimeZone(instant, timeZone);
  return Date.parse(`${date}T${getTimeInTimeZone(instant, timeZone)}:00Z`) - timestamp;
}

function convertToInstant(date: string, clockTime: string, timeZone: string): string {
  const timestampInUtc = Date.parse(`${date}T${clockTime}:00Z`);
  // The offset is read twice because it can differ across a daylight saving change.
  const estimate = timestampInUtc - getUtcOffsetMs(timestampInUtc, timeZone);
  return new Date(timestampInUtc - getUtcOffsetMs(estimate, timeZone)).toISOString();
}

/** Null while the input is incomplete. An end time before the start time is on the next day. */
export function calculatePeriod(input: PeriodInput, timeZone: string): Period | null {
  const startTime = parseClockTime(input.startTime);
  if (!startTime) {
    return null;
  }
  const start = convertToInstant(input.date, startTime, timeZone);

  if (input.mode === 'duration') {
    const minutes = parseDuration(input.duration);
    const end = new Date(Date.parse(start) + (minutes ?? NaN) * MILLISECONDS_PER_MINUTE);
    return Number.isNaN(end.getTime()) ? null : { start, end: end.toISOString() };
  }

  const endTime = parseClockTime(input.endTime);
  if (!endTime) {
    return input.endTime.trim() ? null : { start, end: null };
  }
  const endDate = endTime < startTime ? addDaysToDate(input.date, 1) : input.date;
  return { start, end: convertToInstant(endDate, endTime, timeZone) };
}
