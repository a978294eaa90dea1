/** Inclusive `YYYY-MM-DD` bounds. */
export interface Period {
  start: string;
  end: string;
}

export const WORKING_DAYS_PER_WEEK = 5;

const DAYS_PER_WEEK = 7;
const DAY_MS = 86_400_000;
// A Monday before every supported date, so that indexes are never negative.
const EPOCH_MS = Date.parse('1900-01-01');

function getDayIndex(date: string): number {
  return (Date.parse(date) - EPOCH_MS) / DAY_MS;
}

/** Monday to Friday. */
export function isWorkingDay(date: string): boolean {
  return getDayIndex(date) % DAYS_PER_WEEK < WORKING_DAYS_PER_WEEK;
}

/** Numbers working days consecutively. A weekend date has the index of the next Monday. */
export function getWorkingDayIndex(date: string): number {
  const dayIndex = getDayIndex(date);
  const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
  const weekdayIndex = Math.min(dayIndex % DAYS_PER_WEEK, WORKING_DAYS_PER_WEEK);
  return weekIndex * WORKING_DAYS_PER_WEEK + weekdayIndex;
}

/** The index of the last working day on or before `date`. */
export function getLastWorkingDayIndex(date: string): number {
  return getWorkingDayIndex(date) - (isWorkingDay(date) ? 0 : 1);
}

/** The inverse of `getWorkingDayIndex`. */
export function getWorkingDate(workingDayIndex: number): string {
  const weekIndex = Math.floor(workingDayIndex / WORKING_DAYS_PER_WEEK);
  const dayIndex = weekIndex * DAYS_PER_WEEK + (workingDayIndex % WORKING_DAYS_PER_WEEK);
  return new Date(EPOCH_MS + dayIndex * DAY_MS).toISOString().slice(0, 10);
}

export function countWorkingDays({ start, end }: Period): number {
  return Math.max(0, getLastWorkingDayIndex(end) - getWorkingDayIndex(start) + 1);
}

export function listWorkingDates(period: Period): string[] {
  const firstIndex = getWorkingDayIndex(period.start);
  return Array.from({ length: countWorkingDays(period) }, (_value, offset) =>
    getWorkingDate(firstIndex + offset),
  );
}

export function containsDate({ start, end }: Period, date: string): boolean {
  return start <= date && date <= end;
}
