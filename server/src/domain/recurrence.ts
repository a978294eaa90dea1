import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const RECURRENCES = ['none', 'monthly', 'quarterly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export const PERIOD_MONTH_COUNTS = { monthly: 1, quarterly: 3 } as const;

/** `nextRun` and `recurrenceAnchorDate` are null exactly when `recurrence` is `none`. */
export interface RecurrenceState {
  recurrence: Recurrence;
  nextRun: string | null;
  recurrenceAnchorDate: string | null;
  recurrenceEndDate: string | null;
}

export const NO_RECURRENCE: RecurrenceState = {
  recurrence: 'none',
  nextRun: null,
  recurrenceAnchorDate: null,
  recurrenceEndDate: null,
};

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function countMonthsBetween(startDate: string, endDate: string): number {
  return differenceInCalendarMonths(parseISO(endDate), parseISO(startDate));
}

/** The state after the run on `nextRun`. */
export function advanceRecurrence(state: RecurrenceState): RecurrenceState {
  const { recurrence, nextRun, recurrenceAnchorDate, recurrenceEndDate } = state;
  if (recurrence === 'none' || !nextRun || !recurrenceAnchorDate) {
    return NO_RECURRENCE;
  }
  // Derived from the anchor, not the previous run: 28 February must not move runs off the 31st.
  const monthCount =
    countMonthsBetween(recurrenceAnchorDate, nextRun) + PERIOD_MONTH_COUNTS[recurrence];
  const followingRun = addMonthsToDate(recurrenceAnchorDate, monthCount);
  return recurrenceEndDate && followingRun > recurrenceEndDate
    ? NO_RECURRENCE
    : { recurrence, nextRun: followingRun, recurrenceAnchorDate, recurrenceEndDate };
}

/** The remaining runs on or before `lastDate`. */
export function listRunDates(initialState: RecurrenceState, lastDate: string): string[] {
  const runDates: string[] = [];
  let state = initialState;
  while (state.nextRun && state.nextRun <= lastDate) {
    runDates.push(state.nextRun);
    state = advanceRecurrence(state);
  }
  return runDates;
}

/** The first date on or after `earliestDate` that is one or more periods after `anchorDate`. */
export function findFirstRun(
  recurrence: Exclude<Recurrence, 'none'>,
  anchorDate: string,
  earliestDate: string,
): string {
  let monthCount: number = PERIOD_MONTH_COUNTS[recurrence];
  while (addMonthsToDate(anchorDate, monthCount) < earliestDate) {
    monthCount += PERIOD_MONTH_COUNTS[recurrence];
  }
  return addMonthsToDate(anchorDate, monthCount);
}
