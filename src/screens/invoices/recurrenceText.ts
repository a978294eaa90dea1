import {
  addMonthsToDate,
  listRunDates,
  type RecurrenceState,
} from '../../../server/src/domain/recurrence.ts';
import type { Invoice } from '../../api/invoices';

const SHOWN_RUN_COUNT = 3;
// Holds SHOWN_RUN_COUNT runs of the longest period.
const LOOKAHEAD_MONTH_COUNT = 12;

export function listNextRuns(state: RecurrenceState): string[] {
  const lastDate = state.nextRun && addMonthsToDate(state.nextRun, LOOKAHEAD_MONTH_COUNT);
  return lastDate ? listRunDates(state, lastDate).slice(0, SHOWN_RUN_COUNT) : [];
}

/** Time, costs and instalments are billed once, so a run copies only the other lines. */
export function listRepeatedLines({ lines }: Invoice): Invoice['lines'] {
  return lines.filter(line => line.kind === 'manual');
}
