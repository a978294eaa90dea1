import type { ScheduleWindow } from '../../api/schedule';
import { getWeekRange } from '../../../server/src/domain/periods.ts';

const WEEK_COUNT = 4;

/** The window that starts with the week of `date`. */
export function createScheduleWindow(date: string): ScheduleWindow {
  return { from: getWeekRange(date).from, weekCount: WEEK_COUNT };
}
