import { countDaysOff, type Availability } from '../../../server/src/domain/capacity.ts';
import type { GridDay } from './GridRow';
import { listWeekDates, type Week } from './weeks';

/** Sums `amounts` into the seven days of `week`. */
export function buildGridDays(
  week: Week,
  amounts: { date: string; minutes: number }[],
  timeOff: Availability['timeOff'] = [],
): GridDay[] {
  return listWeekDates(week).map(date => ({
    date,
    minutes: amounts.reduce((sum, amount) => sum + (amount.date === date ? amount.minutes : 0), 0),
    isOff: countDaysOff(timeOff, { start: date, end: date }) > 0,
  }));
}
